import type { LevelInUse } from '@logbook/client/grading/systems';
import type { GradeLevel } from '@logbook/core/entities/entities';
import { closestLevel } from '@logbook/core/grades/closestLevel';
import type { LevelInput } from '@logbook/core/grades/systemInput';
import { plural } from '@logbook/core/text/plural';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/ui/Button';
import { Chip } from '@/ui/Chip';
import { ChipGrid } from '@/ui/ChipRow';
import { Dot } from '@/ui/Dot';
import { ListRow } from '@/ui/ListRow';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { space } from '@/ui/theme';
import { LevelChips } from './LevelChips';

interface LevelMappingSheetProps {
  inUse: LevelInUse[];
  /** All levels of the old system, in order. */
  oldLevels: GradeLevel[];
  newLevels: LevelInput[];
  explanation: string;
  /** The label of the button. */
  action: string;
  onConfirm: (labelByOldLevel: Record<string, string>) => void;
  onClose: () => void;
}

/** Asks which level of a new system each old level becomes, offering the closest. */
export function LevelMappingSheet({
  inUse,
  oldLevels,
  newLevels,
  explanation,
  action,
  onConfirm,
  onClose,
}: LevelMappingSheetProps): ReactNode {
  const [picked, setPicked] = useState<Record<string, string>>({});
  const [openId, setOpenId] = useState(inUse.length === 1 ? inUse[0]?.level.id : undefined);
  const rows = inUse.flatMap(({ level, problemCount }) => {
    const target =
      newLevels.find(({ label }) => label === picked[level.id]) ??
      closestLevel(level, oldLevels, newLevels);
    return target ? [{ level, problemCount, target }] : [];
  });
  const confirm = (): void =>
    onConfirm(Object.fromEntries(rows.map(({ level, target }) => [level.id, target.label])));
  return (
    <Sheet
      title="Choose the new grades"
      onClose={onClose}
      footer={<Button large kind="primary" label={action} onPress={confirm} />}
    >
      <Text tone="muted">{explanation}</Text>
      <View>
        {rows.map(({ level, problemCount, target }) => (
          <View key={level.id}>
            <ListRow
              title={level.label}
              detail={plural(problemCount, 'problem')}
              leading={<Dot color={level.colorHex} size={24} />}
              action={
                <ChipGrid>
                  <Chip
                    icon={ArrowRight}
                    label={target.label}
                    aria-label={`${level.label} becomes ${target.label}`}
                    aria-expanded={openId === level.id}
                    onPress={() => setOpenId(openId === level.id ? undefined : level.id)}
                  />
                </ChipGrid>
              }
            />
            {openId === level.id && (
              <View style={styles.options}>
                <LevelChips
                  levels={newLevels}
                  isSelected={(option) => option === target}
                  onPress={({ label }) => {
                    setPicked({ ...picked, [level.id]: label });
                    if (rows.length > 1) setOpenId(undefined);
                  }}
                />
              </View>
            )}
          </View>
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ options: { paddingVertical: space.sm } });
