import { compareIds } from '../collections';
import type { Attempt } from '../entities/entities';

export function compareAttempts(a: Attempt, b: Attempt): number {
  return a.at - b.at || compareIds(a, b);
}
