type WithLock = <T>(work: () => Promise<T>, options?: { shared: boolean }) => Promise<T>;

/** A fair lock: work starts in order of arrival, and neighbouring shared holders run together. */
export function readWriteLock(): WithLock {
  let everything: Promise<void> = Promise.resolve();
  let lastExclusive = everything;
  return (work, { shared } = { shared: false }) => {
    const result = (shared ? lastExclusive : everything).then(work);
    everything = Promise.allSettled([everything, result]).then(() => undefined);
    if (!shared) lastExclusive = everything;
    return result;
  };
}
