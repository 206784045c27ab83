import type { ProblemHistory } from '@logbook/core/problems/history';
import { useState } from 'react';

interface Ticks {
  goneIds: string[];
  /** Those that the climber unticked, as opposed to those that were never ticked. */
  stillUpIds: string[];
  change: (ids: string[], gone: boolean) => void;
}

/** Which problems are ticked as gone: what the climber says, and otherwise what is presumed. */
export function useTicks(
  problems: ProblemHistory[],
  presumedGone: (history: ProblemHistory) => boolean,
): Ticks {
  const [said, setSaid] = useState<ReadonlyMap<string, boolean>>(new Map());
  return {
    goneIds: problems
      .filter((history) => said.get(history.problem.id) ?? presumedGone(history))
      .map(({ problem }) => problem.id),
    stillUpIds: problems.map(({ problem }) => problem.id).filter((id) => said.get(id) === false),
    change: (ids, gone) => setSaid(new Map([...said, ...ids.map((id) => [id, gone] as const)])),
  };
}
