import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { sql } from 'kysely';
import { describe, expect, test, vi } from 'vitest';
import { prepare } from '../src/database/open';
import { connectToPostgres } from '../src/database/postgres';
import { caller } from '../testing/caller';
import { createPostgresDatabase, runSql, TEST_DATABASE_URL } from '../testing/database';
import { fillAccount } from '../testing/fullAccount';
import { runCommand } from '../testing/process';
import { sample } from '../testing/rows';
import { newStorage, signIn, startFor } from './storage';

describe.runIf(TEST_DATABASE_URL)('on PostgreSQL', () => {
  test.for(['', 'superuser', 'bypassrls createrole'])(
    'two servers start together and share accounts, under row-level security, with the rights “%s”',
    async (rights, context) => {
      const { url, drop } = await createPostgresDatabase(rights);
      context.onTestFinished(drop);
      const [one, two] = await Promise.all(
        [1, 2].map(() => startFor(context, { DATABASE_URL: url })),
      );
      const { token } = await signIn(one, 'climber@example.com', two);
      const { rows } = await fillAccount(one, token);
      expect((await caller(two, token).pullAll()).rows).toEqual(rows);

      const { userId } = await signIn(one, 'other@example.com');
      const connection = connectToPostgres(url, 1);
      context.onTestFinished(connection.close);
      const database = await prepare(connection);
      const seen = await database.as({ userId }, (tx) => sql`select from problems`.execute(tx));
      expect(seen.rows).toEqual([]);
    },
  );

  test('the server outlives the loss of its database, and says so meanwhile', async (context) => {
    const storage = await newStorage('PostgreSQL', context);
    const name = new URL(storage.DATABASE_URL).username;
    const server = await startFor(context, storage);
    const account = caller(server, (await signIn(server, 'climber@example.com')).token);
    const statuses = async () => [
      (await account.call('GET', '/health')).status,
      (await account.pull()).status,
    ];
    await runSql(
      TEST_DATABASE_URL!,
      `alter role ${name} nologin`,
      `select pg_terminate_backend(pid, 60000) from pg_stat_activity where usename = '${name}'`,
    );
    expect(await statuses()).toEqual([503, 500]);
    const { output } = await runCommand(storage).ended;
    expect(output).toMatch(/^Can’t connect to DATABASE_URL: .*\n$/);
    await runSql(TEST_DATABASE_URL!, `alter role ${name} login`);
    await vi.waitFor(async () => expect(await statuses()).toEqual([200, 200]), 60_000);
  });

  test('a connection dropped silently in mid-push jams neither the pool nor the account', async (context) => {
    const url = new URL((await newStorage('PostgreSQL', context)).DATABASE_URL);
    const port = Number(url.port);
    const sockets: Socket[] = [];
    const relay = createServer((near) => {
      const far = connect(port, '127.0.0.1');
      sockets.push(...[near, far].map((socket) => socket.on('error', () => {})));
      let dropped = false;
      near.on('data', (bytes) => (dropped ||= bytes.includes('Last words')) || far.write(bytes));
      far.on('data', (bytes) => dropped || near.write(bytes));
    });
    await once(relay.listen(0, '127.0.0.1'), 'listening');
    context.onTestFinished(() => {
      relay.close();
      for (const socket of sockets) socket.destroy();
    });
    url.port = String((relay.address() as AddressInfo).port);
    const server = await startFor(context, { DATABASE_URL: url.href, DATABASE_POOL_SIZE: '1' });
    const account = caller(server, (await signIn(server, 'climber@example.com')).token);
    expect((await account.push([sample('gyms', { name: 'Last words' })])).status).toBe(500);
    expect((await account.push([sample('gyms')])).status).toBe(200);
  });

  test('a pg_dump is restored, and after-restore revokes its tokens', async (context) => {
    const [old, fresh] = [await createPostgresDatabase(), await createPostgresDatabase()];
    context.onTestFinished(() => fresh.drop().then(old.drop));
    const server = await startFor(context, { DATABASE_URL: old.url });
    const { token, email } = await signIn(server, 'climber@example.com');
    const { rows } = await fillAccount(server, token);

    const input = execFileSync('pg_dump', ['--format=custom', old.superuserUrl]);
    execFileSync('pg_restore', ['--no-owner', '--no-acl', '--dbname', fresh.url], { input });
    const storage = { DATABASE_URL: fresh.url };
    expect((await runCommand(storage, ['after-restore']).ended).status).toBe(0);
    const restored = await startFor(context, storage);
    expect((await caller(restored, token).pull()).status).toBe(401);
    const device = caller(restored, (await signIn(restored, email)).token);
    expect((await device.pullAll()).rows).toEqual(rows);
  });
});
