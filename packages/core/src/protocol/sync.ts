import { z } from 'zod';
import type { EntityName, Row } from '../entities/entities';
import { FIRST_SCHEMA_VERSION } from '../entities/since';
import { PULL_PAGE_ROWS } from './limits';
import { packedRows } from './packedRows';

export type PushedRow = { [E in EntityName]: { entity: E; row: Row<E> } }[EntityName];

const revision = z.int().min(0);

/** The mark that a push left on the server. Null until the device has seen one. */
const tag = z
  .string()
  .regex(/^[\w.-]{1,64}$/)
  .nullable();

/** The shape of a call's rows. A reply repeats it. Without it, they have the first version's. */
const versioned = z.object({ schemaVersion: z.int().min(FIRST_SCHEMA_VERSION).optional() });

export const pushRequest = versioned.extend({
  tag,
  // Checked one by one, so that a bad row is refused alone.
  rows: z.array(z.unknown().meta({ description: '{ entity, row }' })),
});

export const pushReply = versioned.extend({
  /** The account's newest, whether or not this push stored anything. */
  tag,
  /** The account's newest just before. It links the replies to pushes that were sent together. */
  previousTag: tag,
  /** The range of the rows that were stored just as sent. A cursor at `before` may move to `after`. */
  revisions: z.object({ before: revision, after: revision }),
  /** By position in the push. Every other row has been merged into the server's version. */
  refused: z.array(z.object({ index: z.int().min(0), reason: z.string() })),
});
export type PushReply = z.infer<typeof pushReply>;

export const cursor = z.object({ revision, tag });
export type Cursor = z.infer<typeof cursor>;

export const FIRST_CURSOR: Cursor = { revision: 0, tag: null };

export const pullRequest = cursor.extend({
  ...versioned.shape,
  limit: z.int().min(1).max(PULL_PAGE_ROWS).default(PULL_PAGE_ROWS),
});

export const pullReply = versioned.extend({
  /** An entity with no change is left out. */
  rows: packedRows,
  /** Where the next pull starts. Commit it together with the rows. */
  cursor,
  /** The account's newest revision. The pull is complete when the cursor has reached it. */
  latest: revision,
});
export type PullReply = z.infer<typeof pullReply>;

/**
 * One account's rows on the server. Both methods reject with a `ServiceError`, and are safe to
 * repeat. Both take the tag of the last reply, whether to a push or a pull, and reject with
 * `server_restored` if the server doesn't know it.
 */
export interface SyncService {
  /** Stores up to `PUSH_MAX_ROWS` rows in one transaction. */
  push(rows: readonly PushedRow[], tag: Cursor['tag']): Promise<PushReply>;
  /** The rows changed after the cursor, up to `limit`, which is `PULL_PAGE_ROWS` or fewer. */
  pull(since: Cursor, limit?: number): Promise<PullReply>;
}
