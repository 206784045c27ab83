import {
  equivalentsOf,
  gradeAt,
  isFontGrade,
  type GradeScale,
} from '@logbook/core/grades/equivalents';
import { useState, type ReactNode } from 'react';
import { ListRow } from '@/ui/ListRow';
import { EquivalentsSheet } from './EquivalentsSheet';
import type { EditableLevel } from './useLevels';

/** Says what range of V or Font grades a system's ranked levels span, and opens their editor. */
export function EquivalentsRow({ levels }: { levels: EditableLevel[] }): ReactNode {
  const [open, setOpen] = useState(false);
  const [chosenScale, setScale] = useState<GradeScale | null>(null);
  const usesFont = levels.some(({ label, equivalent }) => isFontGrade(equivalent ?? label));
  const scale = chosenScale ?? (usesFont ? 'Font' : 'V');
  const grades = equivalentsOf(levels).map((one) => one && gradeAt(one.difficulty, scale));
  return (
    <>
      <ListRow
        chevron
        title="V or Font equivalents"
        detail={
          grades.length > 0 && grades.every(Boolean)
            ? `From ${grades[0]} to ${grades.at(-1)}`
            : 'Optional. With them, Progress can compare your gyms.'
        }
        onPress={() => setOpen(true)}
      />
      {open && (
        <EquivalentsSheet
          levels={levels}
          scale={scale}
          onScale={setScale}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
