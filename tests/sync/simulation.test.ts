import * as mergeOrder from '@logbook/core/entities/mergeOrder';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { commands } from './simulation/commands';
import { simulate } from './simulation/simulate';
import { useServer } from './support/server';

vi.mock('@logbook/core/entities/mergeOrder', { spy: true });

const FIRST_SEED = Number(process.env.SYNC_FIRST_SEED ?? 1);
const SEEDS = Number(process.env.SYNC_SEEDS ?? 10);
const MOST_TRIES = 80;

const server = useServer();

describe('devices on a bad network converge and keep every attempt', () => {
  const untried = new Set([...commands.map(({ name }) => name), 'restart', 'server restore']);

  async function run(seed) {
    for (const name of await simulate(await server.newAccount(), seed)) untried.delete(name);
    // The spies would otherwise keep every call of a thousand seeds.
    vi.clearAllMocks();
  }

  it.each(Array.from({ length: SEEDS }, (_, index) => FIRST_SEED + index))('seed %i', run);

  it.runIf(SEEDS > 1)('further seeds, until every command has taken effect', async () => {
    for (let seed = 1; untried.size > 0 && seed <= MOST_TRIES; seed++) await run(-seed);
    expect([...untried]).toEqual([]);
  });
});

describe.runIf(SEEDS > 1)('the simulation fails when', () => {
  async function firstFailure({ distort = (service) => service, rewriteSql } = {}) {
    for (let seed = 1; seed <= MOST_TRIES; seed++) {
      const account = await server.newAccount();
      const service = { ...account.service, ...distort(account.service) };
      const error = await simulate({ ...account, service }, seed, rewriteSql).then(
        () => null,
        (thrown) => thrown,
      );
      if (error) return error.name;
    }
    return null;
  }

  it('a pull goes by time and not by revision', async () => {
    const distort = (service) => {
      const newestAt = new Map();
      async function pull(since, limit) {
        const page = await service.pull(since, limit);
        const seen = newestAt.get(since.revision) ?? 0;
        const stamps = Object.values(page.rows).flatMap((rows) => rows.map(([, stamp]) => stamp));
        newestAt.set(page.cursor.revision, Math.max(seen, ...stamps));
        const later = Object.entries(page.rows).map(([entity, rows]) => [
          entity,
          rows.filter(([, stamp]) => stamp > seen),
        ]);
        return { ...page, rows: Object.fromEntries(later) };
      }
      return { pull };
    };
    expect(await firstFailure({ distort })).toBe('AssertionError');
  });

  it('an edit is stamped with the clock alone', async () => {
    const nextStamp = vi.mocked(mergeOrder.nextStamp).mockImplementation((now) => now);
    onTestFinished(() => nextStamp.mockReset());
    expect(await firstFailure()).toBe('AssertionError');
  });

  it('a row edited during its push is marked as synced', async () => {
    const rewriteSql = (statement) =>
      statement.replace(
        '(id, updatedAt) IN (SELECT value ->> 0, value ->> 1',
        'id IN (SELECT value ->> 0',
      );
    expect(await firstFailure({ rewriteSql })).toBe('AssertionError');
  });

  it('a restored server is told by revisions and not by tags', async () => {
    const distort = (service) => ({
      push: (rows) => service.push(rows, null),
      pull: (since, limit) => service.pull({ ...since, tag: null }, limit),
    });
    expect(await firstFailure({ distort })).toBe('AssertionError');
  });
});
