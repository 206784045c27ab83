import { sql } from 'kysely';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { entityNames } from '@logbook/core/entities/entities';
import { TAGS_MAX } from '@logbook/core/entities/fields';
import { PULL_PAGE_ROWS, PUSH_MAX_ROWS } from '@logbook/core/protocol/limits';
import { FIRST_CURSOR } from '@logbook/core/protocol/sync';
import { caller } from '../../testing/caller';
import { edited, fullStamps, largestView, sample } from '../../testing/rows';
import { startTestServer, type TestServer } from '../../testing/server';
import { push } from './push';
import { TAGS_KEPT } from './tags';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

async function newAccount(on = server) {
  const { token, userId } = await on.signIn();
  return { userId, ...caller(on, token) };
}
const attempts = (length: number) => Array.from({ length }, () => sample('attempts'));

describe('push and pull', () => {
  test('a row of every entity comes back as it was sent', async () => {
    const account = await newAccount();
    const rows = entityNames.map((entity) => sample(entity));
    const { body } = await account.push(rows);
    expect(body).toMatchObject({ refused: [], revisions: { before: 0, after: rows.length } });
    expect(await account.pullAll()).toEqual({
      rows,
      cursor: { revision: rows.length, tag: body.tag },
    });
  });

  test('a pull brings only what changed, and a repeated push changes nothing', async () => {
    const account = await newAccount();
    const [kept, changed] = attempts(2);
    await account.push([kept, changed]);
    const { cursor } = await account.pullAll();
    const rated = edited(changed, { quality: 1 });
    const { tag } = (await account.push([kept, rated])).body;
    const repeat = await account.push([kept, rated]);
    expect(repeat.body).toMatchObject({
      tag,
      previousTag: tag,
      revisions: { before: 3, after: 3 },
      refused: [],
    });
    expect((await account.pullAll(cursor)).rows).toEqual([rated]);
  });

  test.each([1, 2, 3, 7])('pages of %i miss and repeat nothing, across gaps', async (limit) => {
    const account = await newAccount();
    const rows = entityNames.map((entity) => sample(entity));
    const edits = rows.map((row, index) => (index % 3 ? edited(row, {}) : row));
    await account.push(rows);
    await account.push(edits);
    const pulled = (await account.pullAll(FIRST_CURSOR, limit)).rows;
    expect(pulled).toHaveLength(edits.length);
    expect(pulled).toEqual(expect.arrayContaining(edits));
  });

  test('a full page ends short of the latest revision', async () => {
    const account = await newAccount();
    for (let sent = 0; sent <= PULL_PAGE_ROWS; sent += 200) await account.push(attempts(200));
    const { rows, cursor, latest } = (await account.pull()).body;
    expect([rows.attempts.length, cursor.revision, latest]).toEqual([5000, 5000, 5200]);
  });

  test('a push reads the rows that it names, not the whole account', async () => {
    const { userId, push: send } = await newAccount();
    for (let sent = 0; sent < 3000; sent += 200) await send(attempts(200));
    const read = await server.database.as({ userId }, async (tx) => {
      const soFar = sql<{ rows: number }>`select seq_tup_read + idx_tup_fetch as rows
        from pg_stat_xact_user_tables where relname = 'attempts'`;
      const before = await soFar.execute(tx);
      await push(
        tx,
        { userId, rev: 0, tag: null },
        { rows: attempts(200), tag: null },
        server.context.settings,
      );
      return (await soFar.execute(tx)).rows[0].rows - before.rows[0].rows;
    });
    expect(read).toBeLessThan(200);
  });

  test('a reader misses nothing while eight writers push at once', async () => {
    const account = await newAccount();
    const batches = Array.from({ length: 8 }, () => Array.from({ length: 8 }, () => attempts(3)));
    let writing = true;
    const writers = Promise.all(
      batches.map(async (own) => {
        for (const batch of own) expect((await account.push(batch)).status).toBe(200);
      }),
    ).finally(() => (writing = false));
    const seen = [];
    for (let cursor = FIRST_CURSOR, last = false; !last;) {
      last = !writing;
      const pulled = await account.pullAll(cursor);
      seen.push(...pulled.rows.map(({ row }) => row.id));
      cursor = pulled.cursor;
    }
    await writers;
    const sent = batches.flat(2).map(({ row }) => row.id);
    expect(seen.sort()).toEqual(sent.sort());
  });
});

describe('merging', () => {
  const open = sample('sessions');
  const at = (offset: number, changes = {}) =>
    edited(open, { updatedAt: open.row.updatedAt + offset, ...changes });
  const ended = { state: 'ended', endedAt: 5 };

  test.each([
    ['a later edit wins', at(2, { startedAt: 1 }), at(1)],
    ['a later end wins', at(9, ended), at(1)],
    ['deleted beats a later ended', at(1, { deleted: true }), at(9, ended)],
  ])('%s, in either order and within one push', async (_, winner, loser) => {
    for (const pushes of [[[winner], [loser]], [[loser], [winner]], [[winner, loser, winner]]]) {
      const account = await newAccount();
      for (const rows of pushes) expect((await account.push(rows)).body.refused).toEqual([]);
      expect((await account.pullAll()).rows).toEqual([winner]);
    }
  });

  test('a row that the server combined is left for the device to pull', async () => {
    const account = await newAccount();
    await account.push([at(9)]);
    const { revisions, tag } = (await account.push([at(1, ended), sample('attempts')])).body;
    expect(revisions).toEqual({ before: 1, after: 2 });
    const { rows } = await account.pullAll({ revision: revisions.after, tag });
    expect(rows).toMatchObject([{ row: { ...ended, updatedAt: at(9).row.updatedAt } }]);
  });

  test('a row with no stamps edits the fields that it carries, and no others', async () => {
    const account = await newAccount();
    const { entity, row } = sample('problems', { position: 'left', secondHoldColor: 'Pink' });
    const edit = { id: row.id, updatedAt: row.updatedAt + 1, deleted: false };
    const changes = { label: 'Arête', position: null };
    const partial = { entity, row: { ...edit, ...changes } };
    expect((await account.push([partial])).body.refused).toHaveLength(1);
    await account.push([{ entity, row }, partial]);
    const [pulled] = (await account.pullAll()).rows;
    expect(pulled.row).toEqual({ ...row, ...edit, ...changes, stamps: expect.anything() });
  });

  test('a tombstone keeps no text, even if the device sent some', async () => {
    const account = await newAccount();
    await account.push([sample('problems', { deleted: true }), sample('gyms', { deleted: true })]);
    expect((await server.backup(account.userId)).json).not.toMatch(/heel|Dyno|Mint|crimpy|Kletter/);
  });
});

test('bad rows are refused one by one, and block nothing', async () => {
  const account = await newAccount();
  const good = sample('attempts');
  const bad = [
    sample('problems', { note: 'a\0b' }),
    sample('gyms', { name: 'half \ud83e' }),
    sample('attempts', { quality: 6 }),
    sample('attempts', { at: 1e300 }),
    sample('problems', { setDate: '2027-02-30' }),
    edited(sample('attempts'), { fromANewerApp: true }),
    edited(sample('attempts'), { userId: account.userId }),
    { entity: 'users', row: good.row },
    { entity: 'attempts' },
    null,
  ];
  const { status, body } = await account.push([...bad, good]);
  expect(status).toBe(200);
  expect(body.refused).toEqual(bad.map((_, index) => ({ index, reason: expect.any(String) })));
  expect(body.refused[0].reason).toBe('note: This has a character that can’t be stored');
  expect((await account.pullAll()).rows).toEqual([good]);
});

describe('a restored server', () => {
  test('answers 409 to a tag that it lost, even once its revision has caught up', async () => {
    const account = await newAccount();
    const before = (await account.push(attempts(1))).body.tag;
    const backup = await server.backup(account.userId);
    await account.push(attempts(1));
    const { cursor } = await account.pullAll();
    await server.restore(backup);
    expect((await account.pull({ ...cursor, tag: before })).status).toBe(409);

    expect((await account.push(attempts(5), before)).status).toBe(200);
    expect((await account.pull(cursor)).body.code).toBe('server_restored');
    expect((await account.push(attempts(1), cursor.tag)).status).toBe(409);
    expect((await account.pullAll({ revision: 0, tag: before })).rows).toHaveLength(6);
  });

  test('old tags are pruned, and recent ones kept', async () => {
    const { userId, push } = await newAccount();
    const skipTo = (pushes: number) =>
      server.database.as({ userId }, (tx) => tx.updateTable('users').set({ pushes }).execute());
    const old = (await push(attempts(1))).body.tag;
    await skipTo(100);
    const recent = (await push(attempts(1))).body.tag;
    await skipTo(TAGS_KEPT + 99);
    await push(attempts(1));
    expect([(await push([], old)).status, (await push([], recent)).status]).toEqual([409, 200]);
  });
});

describe('limits', () => {
  test('a push of too many rows is refused whole', async () => {
    const account = await newAccount();
    const { status, body } = await account.push(attempts(PUSH_MAX_ROWS + 1));
    expect([status, body.message]).toEqual([413, 'A push holds 200 rows at most']);
    expect((await account.pullAll()).rows).toEqual([]);
  });

  const tags = Array.from({ length: TAGS_MAX }, (_, index) => `tag ${index}`);
  test.each([
    ['most bytes', largestView],
    ['most values', () => sample('problems', { tags, stamps: fullStamps('problems') })],
  ])('a full batch of the rows with the %s fits', async (_, largest) => {
    const rows = Array.from({ length: PUSH_MAX_ROWS }, largest);
    expect((await (await newAccount()).push(rows)).body.refused).toEqual([]);
  });

  test('a full account takes no new row, and can still edit and delete', async () => {
    const small = await startTestServer({ database: server.database, env: { MAX_ROWS: '2' } });
    const account = await newAccount(small);
    const [first, second, third] = attempts(3);
    await account.push([first, second]);
    const { status, body } = await account.push([third]);
    expect([status, body.code]).toEqual([413, 'quota_exceeded']);
    const changes = [edited(first, { quality: 2 }), edited(second, { deleted: true })];
    await account.push(changes);
    expect((await account.pullAll()).rows).toEqual(expect.arrayContaining(changes));
    await small.close();
  });
});
