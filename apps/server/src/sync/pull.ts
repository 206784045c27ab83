import { ServiceError } from '@logbook/core/protocol/errors';
import type { Cursor, PullReply } from '@logbook/core/protocol/sync';
import type { Account } from '../auth/tokens';
import { prepared } from '../database/prepared';
import type { Tx } from '../database/tables';
import { entityTables, type EntityTable } from './entityTables';
import { checkTag } from './tags';

function packedRows({ entity, name, columns }: EntityTable): string {
  const values = columns.map(({ sqlName }) => sqlName).join();
  return `(
    select '"${entity}":[' || string_agg(json_build_array(${values})::text, ',') || ']'
    from ${name} where user_id = $1 and rev > $2::bigint and rev <= $3::bigint)`;
}

interface Page extends Cursor {
  latest: number;
  rows: string;
}

// One statement, so that the rows, the cursor and the tag are of one moment. Each row has its own
// revision, so a page is a range of them. Postgres writes the JSON, and it goes out unparsed.
const readPage = prepared<[userId: string, after: number, upTo: number], Page>(`
  select tag, latest, revision, concat_ws(',', ${entityTables.map(packedRows).join()}) as rows
  from (
    select tag, rev as latest, least(rev, $3::bigint) as revision from users where user_id = $1
  ) as page`);

/** The JSON text of a `PullReply`. */
export async function pull(
  tx: Tx,
  account: Account,
  since: Cursor & { limit: number },
): Promise<string> {
  await checkTag(tx, account, since.tag);
  if (since.revision > account.rev) throw new ServiceError('server_restored');
  const [page] =
    since.revision === account.rev
      ? [{ rows: '', revision: account.rev, tag: account.tag, latest: account.rev }]
      : await readPage(tx, account.userId, since.revision, since.revision + since.limit);
  if (!page) throw new ServiceError('unauthorized');
  const { rows, revision, tag, latest } = page;
  const cursor: PullReply['cursor'] = { revision, tag };
  return `{"cursor":${JSON.stringify(cursor)},"latest":${latest},"rows":{${rows}}}`;
}
