import { z } from 'zod';

export const BACKUP_FORMAT = 'bouldering-logbook server backup';

/** A backup is gzipped lines of JSON: this header, then batches, parents before children. */
export const backupHeader = z.object({ format: z.literal(BACKUP_FORMAT), schema: z.string() });

/** Rows of one table, and of one account where the table has an owner. */
export const backupBatch = z.object({
  table: z.string(),
  userId: z.string().nullable(),
  rows: z.array(z.record(z.string(), z.unknown())).min(1),
});
