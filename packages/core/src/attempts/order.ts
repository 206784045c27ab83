import { compareIds } from '../collections';
import type { Attempt } from '../entities/entities';

type Timed = Pick<Attempt, 'at' | 'id'>;

export function compareAttempts(a: Timed, b: Timed): number {
  return a.at - b.at || compareIds(a, b);
}
