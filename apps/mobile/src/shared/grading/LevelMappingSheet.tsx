import type { LevelInUse } from '@logbook/client/grading/systems';
import type { GradeLevel } from '@logbook/core/entities/entities';
import { closestLevel, targetLevels } from '@logbook/core/grades/closestLevel';
import type { LevelInput } from '@logbook/core/grades/systemInput';
import { dotted } from '@logbook/core/problems/naming';
import { plural } from '@logbook/core/text/plural';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/ui/Button';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { LevelChips } from './LevelChips';
import { LevelChoiceRow } from './LevelChoiceRow';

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
  /** Shown below the levels. */
  children?: ReactNode;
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
  children,
}: LevelMappingSheetProps): ReactNode {
  const [picked, setPicked] = useState<Record<string, string>>({});
  const [openId, setOpenId] = useState(inUse.length === 1 ? inUse[0]?.level.id : undefined);
  const targets = targetLevels(
    inUse.map(({ level }) => level),
    newLevels,
  );
  const rows = inUse.flatMap(({ level, problemCount }) => {
    const target =
      targets.find(({ label }) => label === picked[level.id]) ??
      closestLevel(level, oldLevels, targets);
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
      <Text>Past sessions and charts will show these problems with their new grades too.</Text>
      <View>
        {rows.map(({ level, problemCount, target }) => (
          <LevelChoiceRow
            key={level.id}
            level={level}
            detail={dotted(
              plural(problemCount, 'problem'),
              !newLevels.includes(target) && 'Joins the new system, unranked',
            )}
            choice={target.label}
            spoken={`${level.label} becomes ${target.label}`}
            open={openId === level.id}
            onToggle={() => setOpenId(openId === level.id ? undefined : level.id)}
          >
            <LevelChips
              levels={targets}
              isSelected={(option) => option === target}
              onPress={({ label }) => {
                setPicked({ ...picked, [level.id]: label });
                if (rows.length > 1) setOpenId(undefined);
              }}
            />
          </LevelChoiceRow>
        ))}
      </View>
      {children}
    </Sheet>
  );
}
