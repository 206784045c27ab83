import { loadGradeHistories } from '@logbook/client/problems/histories';
import { knownProblems } from '@logbook/core/deck/drafting';
import { swatchHex } from '@logbook/core/grades/swatches';
import type { PlacedProblem, ProblemHistory } from '@logbook/core/problems/history';
import { dotted, holdsName, problemName } from '@logbook/core/problems/naming';
import { plural } from '@logbook/core/text/plural';
import type { ReactNode } from 'react';
import { useLogbookQuery } from '@/shared/logbook/useLogbookQuery';
import { Chip } from '@/ui/Chip';
import { ChipRow } from '@/ui/ChipRow';

/** More than anyone scrolls through between goes. The Problems tab has the rest. */
const MOST_SHOWN = 60;

interface KnownProblemsProps {
  draft: PlacedProblem;
  onPick: (history: ProblemHistory) => void;
}

/** Above a draft: the problems of its grade that are in the logbook already. */
export function KnownProblems({
  draft: { problem, level, area },
  onPick,
}: KnownProblemsProps): ReactNode {
  const problems = useLogbookQuery(loadGradeHistories, problem.gymId, level.id) ?? [];
  const known = knownProblems(problems, level.id, area?.id ?? null).slice(0, MOST_SHOWN);
  return (
    <ChipRow>
      <Chip selected label={`New ${level.label}`} aria-hidden tabIndex={-1} />
      {known.map((history) => {
        const { id, holdColor, label } = history.problem;
        const goes = plural(history.stats.attemptCount, 'attempt');
        return (
          <Chip
            key={id}
            dot={swatchHex(holdColor)}
            label={dotted(history.area?.name, label) || (holdsName(holdColor) ?? goes)}
            aria-label={dotted(problemName(history), holdsName(holdColor), goes)}
            onPress={() => onPick(history)}
          />
        );
      })}
    </ChipRow>
  );
}
