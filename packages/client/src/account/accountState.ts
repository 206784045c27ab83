import type { Logbook } from '../store/Logbook';
import type { Entry } from './catalogue';
import type { Connection } from './connection';
import type { Offer } from './offers';

export interface Opened {
  entry: Entry;
  logbook: Logbook;
  /** Null for the logbook that has no account. */
  connection: Connection | null;
}

/** What the app shows. A `notice` says what happened on the way there. */
export type AccountState =
  | { phase: 'starting' | 'switching' }
  | { phase: 'failed'; error: unknown }
  | { phase: 'signedOut'; notice: string | null }
  | { phase: 'firstSync'; connection: Connection }
  | { phase: 'offering'; connection: Connection; offer: Offer }
  | { phase: 'open'; opened: Opened; notice: string | null };

export const notices = {
  deleted: 'Your account and its logbook have been deleted.',
  deletedElsewhere: 'This account was deleted, so its logbook has been erased from this device.',
  kept: 'Your logbook is kept on this device. It will sync when you next use that account here.',
  notMoved: 'The logbook wasn’t moved, and nothing is lost. Free some storage and try in Settings.',
  notErased: 'The logbook couldn’t be erased from this device yet. The app will try at each start.',
};
