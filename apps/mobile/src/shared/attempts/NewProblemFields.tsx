import type { Area, GradeLevel } from '@logbook/core/entities/entities';
import type { PlacedProblem } from '@logbook/core/problems/history';
import { newProblem, type ProblemDraft } from '@logbook/core/problems/newProblem';
import { useState, type ReactNode } from 'react';
import { Button } from '@/ui/Button';
import { CheckRow } from '@/ui/CheckRow';
import { Chip } from '@/ui/Chip';
import { ChipGrid } from '@/ui/ChipRow';
import { Field } from '@/ui/Field';
import { HoldColorSwatches } from '../problems/HoldColorSwatches';

interface NewProblemFieldsProps {
  gymId: string;
  at: number;
  level: GradeLevel;
  areas: Area[];
  onPick: (choice: { target: ProblemDraft; placed: PlacedProblem }) => void;
}

/** Describes a problem that isn't in the logbook yet. It is stored with its attempt. */
export function NewProblemFields({
  gymId,
  at,
  level,
  areas,
  onPick,
}: NewProblemFieldsProps): ReactNode {
  const [area, setArea] = useState<Area | null>(null);
  const [holdColor, setHoldColor] = useState<string | null>(null);
  const [onTheWall, setOnTheWall] = useState(true);
  const pick = (): void => {
    const target: ProblemDraft = {
      gymId,
      gradeLevelId: level.id,
      areaId: area?.id ?? null,
      holdColor,
      status: onTheWall ? 'active' : 'archived',
    };
    const problem = {
      ...newProblem(target, at),
      id: '',
      updatedAt: at,
      deleted: false,
      stamps: null,
    };
    onPick({ target, placed: { problem, level, area } });
  };
  return (
    <>
      {areas.length > 0 && (
        <Field label="Area">
          <ChipGrid>
            {areas.map((each) => (
              <Chip
                key={each.id}
                label={each.name}
                selected={each.id === area?.id}
                onPress={() => setArea(each.id === area?.id ? null : each)}
              />
            ))}
          </ChipGrid>
        </Field>
      )}
      <Field label="Hold colour">
        <ChipGrid>
          <HoldColorSwatches value={holdColor} onChange={setHoldColor} />
        </ChipGrid>
      </Field>
      <CheckRow title="Still on the wall" checked={onTheWall} onChange={setOnTheWall} />
      <Button large kind="primary" label="Continue" onPress={pick} />
    </>
  );
}
