import { byId } from '@logbook/core/collections';
import { entityNames, type EntityName } from '@logbook/core/entities/entities';
import { beats } from '@logbook/core/entities/mergeOrder';
import { packRows, unpackRows, type PackedRow } from '@logbook/core/protocol/packedRows';
import type { Cursor, PullReply } from '@logbook/core/protocol/sync';
import type { Reader } from '../store/Reader';
import { tables } from '../store/tables';
import type { Writer } from '../store/Writer';
import { cursorSlot, loadCursor, loadHasPulled } from './bookmarks';
import { readAhead } from './readAhead';
import { markHandled, type Round } from './round';
import { keepTextOfDeleted } from './settle/lostText';
import { notePulled } from './settle/unsettled';
import { UNSYNCED, loadUnsyncedEntities } from './unsynced';

/** A swipe may have to wait for one page to commit, so pages are smaller once the app is in use. */
const FIRST_PAGE_ROWS = 2500;
const BACKGROUND_PAGE_ROWS = 1000;
const WEAK_SIGNAL_PAGE_ROWS = 200;

export interface PullOptions {
  /** Called with the share done, from 0 to 1, during a pull of more than one page. */
  onProgress?: (share: number) => void;
  /** Move little at a time: a call that always takes longer than the timeout would never arrive. */
  weakSignal?: boolean;
}

/** Leaves out the rows that lose to a change made here. A tie goes to the server. */
async function withoutLosers(
  db: Reader,
  entity: EntityName,
  packed: PackedRow[],
): Promise<PackedRow[]> {
  const pulled = unpackRows(entity, packed);
  const ours = byId(
    await db.stored(entity, `id IN (SELECT value FROM json_each(?)) AND +${UNSYNCED}`, [
      JSON.stringify(pulled.map(({ id }) => id)),
    ]),
  );
  const winners = pulled.filter((row) => {
    const own = ours.get(row.id);
    return !own || !beats(own, row);
  });
  return packRows(entity, winners);
}

/** A page with each entity's rows as `upsert` takes them, made while the one before is stored. */
type Page = PullReply & { encoded: [EntityName, string][] };

function encode(page: PullReply): Page {
  const entities = entityNames.filter((entity) => page.rows[entity]);
  return {
    ...page,
    encoded: entities.map((entity) => [entity, JSON.stringify(page.rows[entity])]),
  };
}

async function storePage(tx: Writer, { rows, encoded, cursor }: Page): Promise<void> {
  const contested = await loadUnsyncedEntities(tx);
  await keepTextOfDeleted(tx, rows);
  for (const [entity, all] of encoded) {
    const pulled = rows[entity] ?? [];
    const kept = contested.includes(entity) ? await withoutLosers(tx, entity, pulled) : pulled;
    const json = kept.length === pulled.length ? all : JSON.stringify(kept);
    await tx.sql.execute(tables[entity].upsert, [tx.userId, 'synced', json]);
    tx.change.visible ||= kept.length > 0;
  }
  await notePulled(tx, rows);
  await tx.remember(cursorSlot, cursor);
}

function isSameCursor(a: Cursor, b: Cursor): boolean {
  return a.revision === b.revision && a.tag === b.tag;
}

/** Pulls until the device has all that the server has, fetching each page as the last is stored. */
export async function pullAll(
  round: Round,
  { onProgress, weakSignal }: PullOptions,
): Promise<void> {
  const usual = (await round.read(loadHasPulled)) ? BACKGROUND_PAGE_ROWS : FIRST_PAGE_ROWS;
  const limit = weakSignal ? WEAK_SIGNAL_PAGE_ROWS : usual;
  const start = await round.read(loadCursor);
  const pull = (since: Cursor): Promise<Page> => round.pull(since, limit).then(encode);
  const pageAfter = readAhead(pull, limit);
  let page = await pull(start);
  if (isSameCursor(page.cursor, start)) return;
  while (page.cursor.revision < page.latest) {
    const next = markHandled(pageAfter(page));
    await round.write(storePage, page);
    onProgress?.(page.cursor.revision / page.latest);
    page = await next;
  }
  await round.write(storePage, page);
}
