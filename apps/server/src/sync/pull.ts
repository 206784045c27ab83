import { entitiesAt } from '@logbook/core/entities/columns';
import type { EntityName } from '@logbook/core/entities/entities';
import { ServiceError } from '@logbook/core/protocol/errors';
import { servedVersion } from '@logbook/core/protocol/schemaVersion';
import type { Cursor } from '@logbook/core/protocol/sync';
import type { Account } from '../auth/tokens';
import { sqlName } from '../database/entityColumns';
import { prepared, type Prepared } from '../database/prepared';
import type { Tx } from '../database/tables';
import { packedRow } from './entityTables';
import { pageEnd } from './pageEnd';
import { checkTag } from './tags';

function packedRows(entity: EntityName, version: number): string {
  return `(
    select '"${entity}":[' || string_agg(${packedRow(entity, version)}, ',') || ']'
    from ${sqlName(entity)} where user_id = $1 and rev > $2::bigint and rev <= $3::bigint)`;
}

interface Page extends Cursor {
  latest: number;
  rows: string;
}

type ReadPage = Prepared<[userId: string, after: number, upTo: number], Page>;

const pageReaders: Partial<Record<number, ReadPage>> = {};

// One statement, so that the rows, the cursor and the tag are of one moment. Each row has its own
// revision, so a page is a range of them. Postgres writes the JSON, and it goes out unparsed.
function pageReader(version: number): ReadPage {
  return (pageReaders[version] ??= prepared(`
    select tag, latest, revision, concat_ws(',', ${entitiesAt(version)
      .map((entity) => packedRows(entity, version))
      .join()}) as rows
    from (
      select tag, rev as latest, least(rev, $3::bigint) as revision from users where user_id = $1
    ) as page`));
}

/** The JSON text of a `PullReply`. */
export async function pull(
  tx: Tx,
  account: Account,
  since: Cursor & { limit: number; schemaVersion?: number },
): Promise<string> {
  const readPage = pageReader(servedVersion(since));
  await checkTag(tx, account, since.tag);
  if (since.revision > account.rev) throw new ServiceError('server_restored');
  const upTo = Math.min(since.revision + since.limit, account.rev);
  const end = await pageEnd(tx, account.userId, since.revision, upTo);
  const [page] =
    since.revision === account.rev
      ? [{ rows: '', revision: account.rev, tag: account.tag, latest: account.rev }]
      : await readPage(tx, account.userId, since.revision, end);
  if (!page) throw new ServiceError('unauthorized');
  const { rows, revision, tag, latest } = page;
  const { schemaVersion } = since;
  const envelope = JSON.stringify({ schemaVersion, cursor: { revision, tag }, latest });
  return `${envelope.slice(0, -1)},"rows":{${rows}}}`;
}
