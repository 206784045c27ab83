import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { columnsOf } from '@logbook/core/entities/columns';
import { entityNames } from '@logbook/core/entities/entities';
import { API_ROOT, paths } from '@logbook/core/protocol/paths';
import { caller } from '../../testing/caller';
import { fillAccount } from '../../testing/fullAccount';
import { edited, jpeg } from '../../testing/rows';
import { startTestServer, type TestServer } from '../../testing/server';
import { sqlName, sqlType } from './entityColumns';
import { accountTables, DIRECTORY_TABLES } from './catalog';
import type { Scope } from './Database';
import { migrate } from './migrate';

let server: TestServer;
let tables: string[];
beforeAll(async () => {
  server = await startTestServer();
  tables = [...DIRECTORY_TABLES, ...(await accountTables(server.database.connection.admin))];
});
afterAll(() => server.close());

const ownedTables = () => tables.filter((table) => table !== 'server_identity');

async function fullAccount() {
  const credentials = await server.signIn();
  return { ...credentials, ...(await fillAccount(server, credentials.token)) };
}
const run = (scope: Scope, text: string) =>
  server.database.as(
    scope,
    async (tx) => (await sql.raw<Record<string, unknown>>(text).execute(tx)).rows,
  );
async function tablesWithRows(scope: Scope) {
  const counts = await Promise.all(tables.map((table) => run(scope, `select from ${table}`)));
  return tables.filter((_, index) => counts[index].length > 0);
}

describe('the schema', () => {
  test('every table forces row-level security, and is known to backups', async () => {
    const found = await run(
      {},
      `select relname, relrowsecurity and relforcerowsecurity as guarded from pg_class
       where relkind = 'r' and relnamespace = current_schema()::regnamespace
         and relname not like 'kysely%' order by relname`,
    );
    expect(found).toEqual(tables.toSorted().map((relname) => ({ relname, guarded: true })));
  });

  test.each(entityNames)('%s has the columns of its entity', async (entity) => {
    const found = await run(
      {},
      `select attname, replace(atttypid::regtype::text, 'integer', 'bigint') as type, attnotnull
       from pg_attribute where attrelid = '${sqlName(entity)}'::regclass and attnum > 0 and not attisdropped`,
    );
    const describe = (values: unknown[]) => values.join(' ');
    expect(found.map(Object.values).map(describe).sort()).toEqual(
      [
        'user_id uuid true',
        'rev bigint true',
        ...columnsOf(entity).map((one) =>
          describe([sqlName(one.name), sqlType(one), !one.nullable]),
        ),
      ].sort(),
    );
  });

  test('a database from a newer server is refused', async () => {
    const { admin } = server.database.connection;
    await sql`insert into kysely_migration values ('9999-future', '2999-01-01')`.execute(admin);
    await expect(migrate(admin)).rejects.toThrow('newer version of the server');
    await sql`delete from kysely_migration where name = '9999-future'`.execute(admin);
  });
});

describe('a query with no user_id filter', () => {
  test('reads only its own account, in every table', async () => {
    const [{ userId }, gone] = [await fullAccount(), await fullAccount(), await fullAccount()];
    await gone.call('DELETE', paths.account);
    for (const table of ownedTables()) {
      const owners = await run({ userId }, `select distinct user_id from ${table}`);
      expect(owners, table).toEqual(table === 'deleted_accounts' ? [] : [{ user_id: userId }]);
    }
  });

  test('reads nothing when signed out, and no logbook as the operator or a mailbox', async () => {
    const { email } = await fullAccount();
    expect(await tablesWithRows({})).toEqual([]);
    expect(await tablesWithRows({ email })).toEqual(['mailboxes']);
    expect(DIRECTORY_TABLES).toEqual(
      expect.arrayContaining(await tablesWithRows({ operator: true })),
    );
  });

  test('writes and deletes only its own account, in every table', async () => {
    const [{ userId }, other] = [await fullAccount(), await fullAccount()];
    const before = await server.backup(other.userId);
    for (const table of ownedTables().toReversed()) {
      const [own] = await run({ userId }, `select to_jsonb(t) as row from ${table} t`);
      const row = JSON.stringify({ deleted_at: 1, ...(own?.row as object), user_id: other.userId });
      const insert = sql`insert into ${sql.id(table)}
        select * from json_populate_record(null::${sql.id(table)}, ${row}::json)
        on conflict do nothing`;
      await expect(server.database.as({ userId }, (tx) => insert.execute(tx))).rejects.toThrow(
        'violates row-level security',
      );
      await run({ userId }, `delete from ${table}`);
    }
    expect(await tablesWithRows({ userId })).toEqual([]);
    expect(await server.backup(other.userId)).toEqual(before);
  });
});

describe('the routes', () => {
  test('all but sign-in need a real token', async () => {
    const { userId, token, photo } = await fullAccount();
    const other = await server.signIn();
    const spec = (await caller(server).call('GET', `${API_ROOT}/openapi.json`)).body;
    const bodies = {
      [paths.push]: { rows: [], tag: null },
      [paths.pull]: { revision: 0, tag: null },
    };
    const open = [];
    for (const [path, methods] of Object.entries<object>(spec.paths)) {
      for (const [method, { security }] of Object.entries(methods)) {
        if (!security || path === paths.signOut) {
          open.push(path);
          continue;
        }
        const [secret, othersSecret] = [token, other.token].map((whole) => whole.split('.')[1]);
        for (const bad of [
          undefined,
          userId,
          `${userId}.${othersSecret}`,
          `${randomUUID()}.${secret}`,
        ]) {
          const body = method === 'put' ? jpeg() : bodies[path as keyof typeof bodies];
          const address = path.includes('{') ? photo : path;
          const { status } = await caller(server, bad).call(method.toUpperCase(), address, body);
          expect(status, `${method} ${path}`).toBe(401);
        }
      }
    }
    const { requestCode, verifyCode, signInWithPassword, setPassword, proveServer, signOut } =
      paths;
    expect(open).toEqual([
      requestCode,
      verifyCode,
      signInWithPassword,
      setPassword,
      proveServer,
      signOut,
    ]);
  });

  test('another account sees nothing, and its use of the same ids changes nothing', async () => {
    const owner = await fullAccount();
    const before = await server.backup(owner.userId);
    const other = caller(server, (await server.signIn()).token);
    expect((await other.pullAll()).rows).toEqual([]);
    expect((await other.call('GET', owner.photo)).status).toBe(404);
    expect((await other.call('PUT', owner.photo, jpeg(9))).status).toBe(404);
    expect((await other.call('GET', paths.missingPhotos)).body).toEqual({ files: [] });
    const tombstones = owner.rows.map((row) => edited(row, { deleted: true }));
    expect((await other.push(tombstones)).body.refused).toEqual([]);
    expect(await server.backup(owner.userId)).toEqual(before);
  });

  test('deleting an account leaves only its id, which tells its other devices', async () => {
    const account = await fullAccount();
    const { email, userId } = account;
    const otherDevice = caller(server, (await server.signIn(email)).token);
    expect((await account.call('DELETE', paths.account)).status).toBe(204);
    expect(await tablesWithRows({ userId, email })).toEqual(['deleted_accounts']);
    expect(server.logs.join()).toContain(`"deletedUserId":"${userId}"`);

    const again = await server.signIn(email);
    expect(again.userId).not.toBe(userId);
    expect((await caller(server, again.token).pullAll()).rows).toEqual([]);
    const replies = [otherDevice.pull(), otherDevice.push([]), otherDevice.post(paths.renew)];
    expect((await Promise.all(replies)).map(({ status }) => status)).toEqual([410, 410, 410]);
  });

  test('an account that is merely missing gets 401, never 410', async () => {
    const account = await fullAccount();
    await run({ userId: account.userId }, 'delete from users');
    expect((await account.pull()).status).toBe(401);
  });
});
