import { ServiceError } from '@logbook/core/protocol/errors';

/**
 * A service behind a bad connection. `whileInFlight` runs while a request or its reply is on the way,
 * and `strays` collects requests that the network will deliver again later.
 */
export function unreliable(service, { dice, whileInFlight, strays }) {
  const inFlight = [];

  async function carry(deliver) {
    if (dice.chance(0.05)) throw new ServiceError('offline');
    await whileInFlight();
    const reply = await deliver();
    await whileInFlight();
    if (dice.chance(0.08)) throw new ServiceError('timeout');
    return reply;
  }

  function call(deliver) {
    const reply = carry(deliver);
    inFlight.push(reply);
    return reply;
  }

  return {
    pull: (since, limit) => call(() => service.pull(since, dice.pick([4, 15, limit, limit]))),
    push: (rows, tag) =>
      call(async () => {
        if (dice.chance(0.1)) strays.push(() => service.push(rows, tag));
        if (dice.chance(0.85)) return service.push(rows, tag);
        // What the server is left with when a long push breaks off between two batches.
        await service.push(rows.slice(0, dice.below(rows.length)), tag);
        throw new ServiceError('offline');
      }),
    /** A round that fails can leave a request for the next page behind. */
    drained: () => Promise.allSettled(inFlight),
  };
}
