import { CompiledQuery } from 'kysely';
import { ServiceError } from '@logbook/core/protocol/errors';
import type { Cursor, PullReply } from '@logbook/core/protocol/sync';
import type { Account } from '../auth/tokens';
import type { Tx } from '../database/tables';
import { entityTables, type EntityTable } from './entityTables';
import { checkTag } from './tags';

const CHANGED = 'user_id = $1 and rev > 0 and rev > $2::bigint';

function packedRows({ entity, name, columns }: EntityTable): string {
  const values = columns.map(({ sqlName }) => sqlName).join();
  return `(
    select '"${entity}":[' || string_agg(json_build_array(${values})::text, ',') || ']'
    from ${name} where ${CHANGED} and rev <= page.revision)`;
}

const nextRevisions = entityTables
  .map(({ name }) => `(select rev from ${name} where ${CHANGED} order by rev limit $3::bigint)`)
  .join(' union all ');

// One statement, so that the rows, the cursor and the tag are of one moment. Postgres writes the
// JSON, and it goes out unparsed.
const PAGE = `
  with page as materialized (
    select tag, rev as latest, case when rev - $2::bigint <= $3::bigint then rev else coalesce(
      (select rev from (${nextRevisions}) as changed order by rev offset $3::bigint - 1 limit 1),
      rev) end as revision
    from users where user_id = $1)
  select tag, latest, revision, concat_ws(',', ${entityTables.map(packedRows).join()}) as rows
  from page`;

interface Page extends Cursor {
  latest: number;
  rows: string;
}

async function readPage(tx: Tx, userId: string, since: number, limit: number): Promise<Page> {
  const { rows } = await tx.executeQuery<Page>(CompiledQuery.raw(PAGE, [userId, since, limit]));
  if (!rows[0]) throw new ServiceError('unauthorized');
  return rows[0];
}

/** The JSON text of a `PullReply`. */
export async function pull(
  tx: Tx,
  account: Account,
  since: Cursor & { limit: number },
): Promise<string> {
  await checkTag(tx, account, since.tag);
  if (since.revision > account.rev) throw new ServiceError('server_restored');
  const { rows, revision, tag, latest } =
    since.revision === account.rev
      ? { rows: '', revision: account.rev, tag: account.tag, latest: account.rev }
      : await readPage(tx, account.userId, since.revision, since.limit);
  const cursor: PullReply['cursor'] = { revision, tag };
  return `{"cursor":${JSON.stringify(cursor)},"latest":${latest},"rows":{${rows}}}`;
}
