import type { LevelOnTheWall } from '@logbook/client/gyms/changeSystem';
import type { GradeLevel } from '@logbook/core/entities/entities';
import { closestLevel } from '@logbook/core/grades/closestLevel';
import { plural } from '@logbook/core/text/plural';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { LevelChips } from '@/shared/grading/LevelChips';
import { Button } from '@/ui/Button';
import { Chip } from '@/ui/Chip';
import { Dot } from '@/ui/Dot';
import { ListRow } from '@/ui/ListRow';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { space } from '@/ui/theme';
import type { SystemChoice } from './systemChoices';

interface LevelMappingSheetProps {
  onTheWall: LevelOnTheWall[];
  /** All levels of the old system, in order. */
  oldLevels: GradeLevel[];
  newSystem: SystemChoice;
  onConfirm: (labelByOldLevel: Record<string, string>) => void;
  onClose: () => void;
}

/** Asks which new level each level of a gym's active problems becomes, offering the closest. */
export function LevelMappingSheet({
  onTheWall,
  oldLevels,
  newSystem,
  onConfirm,
  onClose,
}: LevelMappingSheetProps): ReactNode {
  const [picked, setPicked] = useState<Record<string, string>>({});
  const [openId, setOpenId] = useState<string | null>(null);
  const rows = onTheWall.flatMap(({ level, problemCount }) => {
    const target =
      newSystem.levels.find(({ label }) => label === picked[level.id]) ??
      closestLevel(level, oldLevels, newSystem.levels);
    return target ? [{ level, problemCount, target }] : [];
  });
  const confirm = (): void =>
    onConfirm(Object.fromEntries(rows.map(({ level, target }) => [level.id, target.label])));
  return (
    <Sheet
      title="What does each level become?"
      onClose={onClose}
      footer={<Button large kind="primary" label="Change system" onPress={confirm} />}
    >
      <Text tone="muted">
        The problems on the wall move to {newSystem.name}. Archived ones keep their level until you
        restore them.
      </Text>
      <View>
        {rows.map(({ level, problemCount, target }) => (
          <View key={level.id}>
            <ListRow
              title={level.label}
              detail={plural(problemCount, 'problem')}
              leading={<Dot color={level.colorHex} size={24} />}
              action={
                <View style={styles.target}>
                  <Chip
                    icon={ArrowRight}
                    label={target.label}
                    aria-label={`${level.label} becomes ${target.label}`}
                    aria-expanded={openId === level.id}
                    onPress={() => setOpenId(openId === level.id ? null : level.id)}
                  />
                </View>
              }
            />
            {openId === level.id && (
              <View style={styles.options}>
                <LevelChips
                  levels={newSystem.levels}
                  isSelected={(option) => option === target}
                  onPress={({ label }) => {
                    setPicked({ ...picked, [level.id]: label });
                    setOpenId(null);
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

const styles = StyleSheet.create({
  target: { maxWidth: '50%' },
  options: { paddingVertical: space.sm },
});
