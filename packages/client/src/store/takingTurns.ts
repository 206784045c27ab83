type InTurn = <T>(work: () => Promise<T>, options?: { shared: boolean }) => Promise<T>;

/**
 * Returns a function that runs each piece of work after those before it have settled.
 * Shared pieces that follow one another take one turn together.
 */
export function takingTurns(): InTurn {
  let everything: Promise<void> = Promise.resolve();
  let lastUnshared = everything;
  return (work, { shared } = { shared: false }) => {
    const result = (shared ? lastUnshared : everything).then(work);
    everything = Promise.allSettled([everything, result]).then(() => undefined);
    if (!shared) lastUnshared = everything;
    return result;
  };
}
