import { DatabaseSync, type StatementSync } from 'node:sqlite';
import type { Sql } from '../src/store/sql';

/** The SQL port on Node's own SQLite, for tests, scripts and benchmarks. */
export function nodeSql(path = ':memory:'): Sql {
  const database = new DatabaseSync(path);
  const prepared = new Map<string, StatementSync>();
  return {
    async execute(text, params = []) {
      const statement = prepared.get(text) ?? database.prepare(text);
      prepared.set(text, statement);
      return statement.all(...params).map((row) => ({ ...row }));
    },
    async close() {
      database.close();
    },
  };
}
