import type { Status } from '../views/definition';
import type { ProblemStats } from './history';

/** The one word for how far the climber has got with a problem. */
export function sendStatus({ sent, flashed }: ProblemStats): Exclude<Status, 'archived'> {
  if (flashed) return 'flashed';
  return sent ? 'sent' : 'unsent';
}
