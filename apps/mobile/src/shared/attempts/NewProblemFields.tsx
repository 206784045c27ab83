import type { GymLayout } from '@logbook/client/gyms/currentGym';
import type { GradeLevel } from '@logbook/core/entities/entities';
import type { PlacedProblem } from '@logbook/core/problems/history';
import type { ProblemDraft } from '@logbook/core/problems/newProblem';
import { gradeOnly, unstoredProblem } from '@logbook/core/sessions/sessionDraft';
import { useState, type ReactNode } from 'react';
import { Button } from '@/ui/Button';
import { CheckRow } from '@/ui/CheckRow';
import { DescriptionFields } from './DescriptionFields';

interface NewProblemFieldsProps {
  layout: GymLayout;
  level: GradeLevel;
  onPick: (choice: { target: ProblemDraft; placed: PlacedProblem }) => void;
}

/** Describes a problem that isn't in the logbook yet. It is stored with its attempt. */
export function NewProblemFields({ layout, level, onPick }: NewProblemFieldsProps): ReactNode {
  const [described, setDescribed] = useState(gradeOnly(level.id));
  const [onTheWall, setOnTheWall] = useState(true);
  const pick = (): void => {
    const status = onTheWall ? 'active' : 'archived';
    const target: ProblemDraft = { ...described, gymId: layout.gym.id, status };
    const area = layout.areas.find(({ id }) => id === described.areaId) ?? null;
    onPick({ target, placed: { problem: unstoredProblem(target), level, area } });
  };
  return (
    <>
      <DescriptionFields layout={layout} value={described} onChange={setDescribed} />
      <CheckRow title="Still on the wall" checked={onTheWall} onChange={setOnTheWall} />
      <Button large kind="primary" label="Continue" onPress={pick} />
    </>
  );
}
