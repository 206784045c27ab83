import { isSend } from '../attempts/sends';
import type { Attempt } from '../entities/entities';

export interface Tally {
  attempts: number;
  sends: number;
  fails: number;
  /** Whole per cent. */
  sendRate: number;
}

export function tally(attempts: Attempt[]): Tally {
  const sends = attempts.filter(isSend).length;
  return {
    attempts: attempts.length,
    sends,
    fails: attempts.length - sends,
    sendRate: attempts.length === 0 ? 0 : Math.round((100 * sends) / attempts.length),
  };
}
