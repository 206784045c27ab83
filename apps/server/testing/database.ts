import { randomBytes } from 'node:crypto';
import { Client } from 'pg';
import type { Connection } from '../src/database/Database';
import { cachedEmptyDatabase } from '../src/database/emptyDatabase';
import { startPglite } from '../src/database/pglite';
import { connectToPostgres } from '../src/database/postgres';

/** A superuser's address. With it, tests run on PostgreSQL, each server in a database of its own. */
export const { TEST_DATABASE_URL } = process.env;

export async function runSql(url: string, ...statements: string[]): Promise<void> {
  const client = new Client(url);
  await client.connect();
  try {
    for (const statement of statements) await client.query(statement);
  } finally {
    await client.end();
  }
}

/** An empty database whose owner, unless given more rights, can do nothing but create tables in it. */
export async function createPostgresDatabase(rights = '') {
  const admin = TEST_DATABASE_URL!;
  const name = `test_${randomBytes(6).toString('hex')}`;
  await runSql(
    admin,
    `create role ${name} login password '${name}' ${rights}`,
    `create database ${name} owner ${name}`,
  );
  const superuserUrl = Object.assign(new URL(admin), { pathname: name }).href;
  return {
    url: Object.assign(new URL(superuserUrl), { username: name, password: name }).href,
    superuserUrl,
    drop: () => runSql(admin, `drop database ${name} with (force)`, `drop role ${name}`),
  };
}

/** An empty database that is gone once it is closed. */
export async function connectForTest(rights?: string): Promise<Connection & { url?: string }> {
  if (!TEST_DATABASE_URL) return startPglite({ tarball: await cachedEmptyDatabase() });
  const { url, drop } = await createPostgresDatabase(rights);
  const connection = connectToPostgres(url, 10);
  return { ...connection, url, close: () => connection.close().then(drop) };
}
