import { swatchHex } from '@logbook/core/grades/swatches';
import Lock from 'lucide-react-native/icons/lock';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import { FormTextField } from '@/shared/forms/FormTextField';
import { Dot } from '@/ui/Dot';
import { IconButton } from '@/ui/IconButton';
import { DragHandle } from '@/ui/SortableList';
import { Text } from '@/ui/Text';
import { TARGET, space, useColors } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';
import type { SystemValues } from './levelDrafts';
import type { EditableLevel } from './useLevels';

interface LevelRowProps {
  form: UseFormReturn<SystemValues>;
  level: EditableLevel;
  onOpen: () => void;
}

export function LevelRow({ form, level, onOpen }: LevelRowProps): ReactNode {
  const colors = useColors();
  const [blocked, setBlocked] = useState(false);
  const { index, name, unranked, protection } = level;
  const moves = [
    { name: 'moveUp', label: 'Move up', run: level.moveUp },
    { name: 'moveDown', label: 'Move down', run: level.moveDown },
  ].filter(({ run }) => run);
  const onAction = ({ nativeEvent }: AccessibilityActionEvent): void =>
    moves.find((move) => move.name === nativeEvent.actionName)?.run?.();
  const followLabel = (label: string): void => {
    const colorHex = swatchHex(label);
    if (colorHex && level.colorFollowsLabel) level.change({ colorHex });
  };
  return (
    <View style={styles.level}>
      <View style={styles.row}>
        <DragHandle testID={`drag-level-${index + 1}`} fixed={unranked} />
        <Touchable
          aria-label={`Colour and rank of ${name}`}
          accessibilityActions={moves.map(({ name, label }) => ({ name, label }))}
          onAccessibilityAction={onAction}
          onPress={onOpen}
          style={styles.target}
        >
          <Dot color={level.colorHex} size={30} />
        </Touchable>
        <View style={styles.label}>
          <FormTextField
            form={form}
            name={`levels.${index}.label`}
            label={`Level ${index + 1}`}
            hideLabel
            placeholder="Label"
            hint={unranked ? 'Unranked' : undefined}
            onChange={({ nativeEvent }) => followLabel(nativeEvent.text)}
          />
        </View>
        <IconButton
          icon={protection ? Lock : Trash}
          label={`Delete ${name}`}
          color={colors.muted}
          onPress={protection ? () => setBlocked(true) : level.remove}
          style={styles.target}
        />
      </View>
      {blocked && protection && (
        <Text variant="caption" tone="danger" role="alert" style={styles.explanation}>
          {protection}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  level: { gap: space.xs },
  row: { flexDirection: 'row', alignItems: 'flex-start' },
  target: { width: TARGET, height: 48, alignItems: 'center', justifyContent: 'center' },
  label: { flex: 1, marginLeft: space.xs },
  explanation: { marginHorizontal: space.md },
});
