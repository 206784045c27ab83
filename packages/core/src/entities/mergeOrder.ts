/** The fields that decide which of two versions of a row is kept. */
export interface Version {
  deleted: boolean;
  updatedAt: number;
  state?: 'open' | 'ended';
}

/**
 * The one merge order: deleted beats live, ended beats open, then the later edit.
 * A tie is false, so the server keeps its own version and a device takes the server's.
 */
export function beats(challenger: Version, holder: Version): boolean {
  if (challenger.deleted !== holder.deleted) return challenger.deleted;
  if (challenger.state !== holder.state) return challenger.state === 'ended';
  return challenger.updatedAt > holder.updatedAt;
}

/** An edit beats the version it was made from, even on a slow clock. */
export function nextStamp(now: number, previous: Version): number {
  return Math.max(now, previous.updatedAt + 1);
}
