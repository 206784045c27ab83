export type SqlValue = string | number | Uint8Array | null;

/** SQL for "is any of", with the values as one JSON parameter. */
export const IN_LIST = 'IN (SELECT value FROM json_each(?))';

/** One connection to one SQLite file. Each call runs a single statement. */
export interface Sql {
  execute(statement: string, params?: SqlValue[]): Promise<Record<string, unknown>[]>;
  close(): Promise<void>;
  /** Gives the path of a second file for photos' bytes, on a platform that keeps them apart. */
  photoStorePath?: () => Promise<string>;
}

export async function inTransaction<T>(sql: Sql, work: () => Promise<T>): Promise<T> {
  await sql.execute('BEGIN IMMEDIATE');
  try {
    const result = await work();
    await sql.execute('COMMIT');
    return result;
  } catch (error) {
    // After a full disk or an I/O error SQLite has rolled back already, and refuses to again.
    await sql.execute('ROLLBACK').catch(() => undefined);
    throw error;
  }
}
