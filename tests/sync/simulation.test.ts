import { stampEdit } from '@logbook/core/entities/stamps';
import { mergeRows } from '@logbook/core/reconcile/mergeRows';
import { describe, expect, it, vi } from 'vitest';
import { commands } from './simulation/commands';
import { simulate } from './simulation/simulate';
import { useServer } from './support/server';

vi.mock('@logbook/core/entities/stamps', { spy: true });
vi.mock('@logbook/core/reconcile/mergeRows', { spy: true });

const FIRST_SEED = Number(process.env.SYNC_FIRST_SEED ?? 1);
const SEEDS = Number(process.env.SYNC_SEEDS ?? 10);
const MOST_TRIES = 80;

const server = useServer();

describe('devices on a bad network converge and keep every attempt', () => {
  const untried = new Set([
    ...commands.map(({ name }) => name),
    'restart',
    'server restore',
    'upgrade',
  ]);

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
  /** A seed counts only if it fails with the fault and passes without it. */
  async function firstFailure({ distort = () => ({}), rewriteSql, spy, faulty }) {
    for (let seed = 1; seed <= MOST_TRIES; seed++) {
      const account = await server.newAccount();
      const service = { ...account.service, ...distort(account.service) };
      spy?.mockImplementation(faulty);
      const error = await simulate({ ...account, service }, seed, rewriteSql).then(
        () => null,
        (thrown) => thrown,
      );
      spy?.mockReset();
      if (!error) continue;
      await simulate(await server.newAccount(), seed);
      return error.name;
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
    const faulty = (entity, before, after, now) => ({ ...after, updatedAt: now, stamps: null });
    expect(await firstFailure({ spy: stampEdit, faulty })).toBe('AssertionError');
  });

  it('rows are merged whole and not by field', async () => {
    const weight = (row) => row.deleted * 2e13 + (row.state === 'ended') * 1e13 + row.updatedAt;
    const faulty = (entity, a, b) => (weight(b) > weight(a) ? b : a);
    expect(await firstFailure({ spy: mergeRows, faulty })).toBe('AssertionError');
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
