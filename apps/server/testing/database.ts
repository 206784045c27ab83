import { randomBytes } from 'node:crypto';
import { Client } from 'pg';
import type { Connection } from '../src/database/Database';
import { cachedEmptyDatabase } from '../src/database/emptyDatabase';
import { startPglite } from '../src/database/pglite';
import { connectToPostgres } from '../src/database/postgres';

/** A superuser's address. With it, tests run on PostgreSQL, each server in a database of its own. */
export const { TEST_DATABASE_URL } = process.env;

/** With the same for the workers of a Citus cluster, of which that is the coordinator. */
export const CITUS_WORKERS = process.env.TEST_CITUS_WORKERS?.split(',') ?? [];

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
  const nodes = [...CITUS_WORKERS, TEST_DATABASE_URL!];
  const name = `test_${randomBytes(6).toString('hex')}`;
  const on = (node: string) => Object.assign(new URL(node), { pathname: name }).href;
  for (const node of nodes) {
    await runSql(
      node,
      `create role ${name} login password '${name}' ${rights}`,
      `create database ${name} owner ${name}`,
    );
    if (CITUS_WORKERS.length > 0) await runSql(on(node), 'create extension citus');
  }
  const superuserUrl = on(TEST_DATABASE_URL!);
  for (const { hostname, port } of CITUS_WORKERS.map((worker) => new URL(worker))) {
    await runSql(superuserUrl, `select citus_add_node('${hostname}', ${port})`);
  }
  return {
    url: Object.assign(new URL(superuserUrl), { username: name, password: name }).href,
    superuserUrl,
    async drop() {
      for (const node of nodes.toReversed()) {
        await runSql(node, `drop database ${name} with (force)`, `drop role ${name}`);
      }
    },
  };
}

/** An empty database that is gone once it is closed. */
export async function connectForTest(rights?: string): Promise<Connection & { url?: string }> {
  if (!TEST_DATABASE_URL) return startPglite({ tarball: await cachedEmptyDatabase() });
  const { url, drop } = await createPostgresDatabase(rights);
  const connection = connectToPostgres(url, 10);
  return { ...connection, url, close: () => connection.close().then(drop) };
}
