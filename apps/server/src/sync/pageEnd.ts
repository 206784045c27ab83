import { columnsOf } from '@logbook/core/entities/columns';
import { entityNames, type EntityName } from '@logbook/core/entities/entities';
import { KB } from '@logbook/core/protocol/limits';
import { sqlName } from '../database/entityColumns';
import { prepared } from '../database/prepared';
import type { Tx } from '../database/tables';

/** A page ends once one entity's long rows have this much text. JSON may make it six times that. */
const TEXT_MAX_BYTES = 256 * KB;
/** A row with less text and stamps than this isn't counted. Most are such. */
const LONG_ROW_BYTES = 128;
/** So few of even the largest rows make a megabyte, so an everyday pull measures nothing. */
const FEW_ROWS = 20;

function firstPastLimit(entity: EntityName): string {
  const textBytes = columnsOf(entity)
    .filter(({ kind }) => ['text', 'list', 'json'].includes(kind))
    .map(({ name }) => `coalesce(octet_length(${sqlName(name)}::text), 0)`)
    .join(' + ');
  return `(
    select rev from (
      select rev, sum(${textBytes}) over (order by rev rows unbounded preceding) as total
      from ${sqlName(entity)}
      where user_id = $1 and rev > $2::bigint and rev <= $3::bigint and rev > 0
        and ${textBytes} > ${LONG_ROW_BYTES}
    ) as measured where total > ${TEXT_MAX_BYTES} order by rev limit 1)`;
}

const findEnd = prepared<[userId: string, after: number, upTo: number], { revision: number }>(
  `select least($3::bigint, ${entityNames.map(firstPastLimit).join()}) as revision
   from users where user_id = $1`,
);

/** The revision at which a page ends: `upTo`, or an earlier one if its rows are large. */
export async function pageEnd(
  tx: Tx,
  userId: string,
  after: number,
  upTo: number,
): Promise<number> {
  if (upTo - after <= FEW_ROWS) return upTo;
  const [end] = await findEnd(tx, userId, after, upTo);
  return end?.revision ?? upTo;
}
