import type { LevelInUse } from '@logbook/client/grading/systems';
import type { GradeLevel } from '@logbook/core/entities/entities';
import { sumOf } from '@logbook/core/numbers';
import { plural } from '@logbook/core/text/plural';
import type { ReactNode } from 'react';
import { LevelMappingSheet } from '@/shared/grading/LevelMappingSheet';
import { Button } from '@/ui/Button';
import { ButtonRow } from '@/ui/ButtonRow';
import { Field } from '@/ui/Field';
import type { GymValues } from './gymValues';
import type { SystemChoice } from './systemChoices';

interface ChangeSystemSheetProps {
  onTheWall: LevelInUse[];
  oldLevels: GradeLevel[];
  to: SystemChoice;
  onConfirm: (answer: Pick<GymValues, 'levelMapping' | 'archiveWall'>) => void;
  onClose: () => void;
}

/** Asks what a change of system does to the problems on the wall, and so to past sessions. */
export function ChangeSystemSheet({
  onTheWall,
  oldLevels,
  to,
  onConfirm,
  onClose,
}: ChangeSystemSheetProps): ReactNode {
  const count = sumOf(onTheWall, ({ problemCount }) => problemCount);
  const problems = plural(count, 'problem');
  return (
    <LevelMappingSheet
      inUse={onTheWall}
      oldLevels={oldLevels}
      newLevels={to.levels}
      explanation={`This moves the ${problems} on the wall to ${to.name}. Archived problems keep their grades.`}
      action="Change system"
      onConfirm={(levelMapping) => onConfirm({ levelMapping, archiveWall: false })}
      onClose={onClose}
    >
      <Field label="Or leave past sessions as they are">
        <ButtonRow>
          <Button
            label={`Archive ${problems} and change`}
            onPress={() => onConfirm({ levelMapping: {}, archiveWall: true })}
          />
        </ButtonRow>
      </Field>
    </LevelMappingSheet>
  );
}
