import type { Sql } from '@logbook/client/store/sql';
import { openAsync } from '@op-engineering/op-sqlite';

/** Opens a SQLite file by name. Only op-sqlite's async calls exist on the web as well. */
export async function openSql(name: string): Promise<Sql> {
  const database = await openAsync({ name });
  return {
    execute: async (statement, params) => (await database.execute(statement, params)).rows,
    close: () => database.closeAsync(),
  };
}
