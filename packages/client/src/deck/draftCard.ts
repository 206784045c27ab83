import { newRow } from '@logbook/core/entities/columns';
import { problemStats, type PlacedProblem } from '@logbook/core/problems/history';
import { newProblem } from '@logbook/core/problems/newProblem';
import type { LogbookPorts } from '../store/ports';
import type { Card } from './deck';
import type { Draft } from './drafting';

/** A draft as the card that it becomes when it is logged. */
export function draftCard(
  draft: Draft,
  placed: Pick<PlacedProblem, 'level' | 'area' | 'pin'>,
  { clock, newId }: Pick<LogbookPorts, 'clock' | 'newId'>,
): Card {
  const now = clock();
  const problem = newRow('problems', newProblem(draft.fields, now), newId(), now);
  return { ...placed, problem, attempts: [], stats: problemStats(problem, []), draft };
}
