import { v7 } from 'uuid';

/** UUIDv7s that rise even within one millisecond, so rows made together sort as they were made. */
export function idSource(clock: () => number, randomBytes: () => Uint8Array): () => string {
  let msecs = 0;
  let seq = 0;
  return () => {
    const now = clock();
    seq = now > msecs ? 0 : seq + 1;
    msecs = Math.max(now, msecs);
    return v7({ msecs, seq, random: randomBytes() });
  };
}
