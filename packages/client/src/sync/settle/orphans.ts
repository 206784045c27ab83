import { byId } from '@logbook/core/collections';
import type { EntityName, Row } from '@logbook/core/entities/entities';
import { tombstone } from '@logbook/core/entities/tombstone';
import type { Reader } from '../../store/Reader';
import type { Writer } from '../../store/Writer';
import { loadSuccessors, type Successor } from '../successors';
import { amend } from './amend';
import { families, type Link } from './families';
import { suspectsOf, type Unsettled } from './unsettled';

/** One settling's progress. Each row that it writes can make suspects of others. */
interface Search {
  suspects: Set<string> | 'all';
  writes: number;
  revived: Map<EntityName, number>;
}

const IN_LIST = 'IN (SELECT value FROM json_each(?))';

function parentIdOf(row: Record<string, unknown>, { column }: Link): string {
  return row[column] as string;
}

async function store(tx: Writer, search: Search, entity: EntityName, rows: Row[]): Promise<void> {
  await tx.put(entity, rows);
  search.writes += rows.length;
  if (search.suspects === 'all') return;
  for (const row of rows) for (const id of suspectsOf(entity, row)) search.suspects.add(id);
}

async function loadDeletedIds(
  db: Reader,
  entity: EntityName,
  among: Search['suspects'],
): Promise<string[]> {
  const select = `SELECT id FROM ${entity} WHERE deleted = 1`;
  const rows = await (among === 'all'
    ? db.sql.execute(select)
    : db.sql.execute(`${select} AND id ${IN_LIST}`, [JSON.stringify(Array.from(among))]));
  return rows.map(({ id }) => id as string);
}

/** Brings deleted rows back under their derived ids, unless they are back already. */
async function revive(
  tx: Writer,
  search: Search,
  entity: EntityName,
  ids: string[],
): Promise<void> {
  const successors = Array.from((await loadSuccessors(tx, entity, ids)).values());
  const missing = Array.from(byId(successors.filter(({ live }) => !live)).values());
  // With the tombstone's stamp, every device writes the same row and any later edit beats it.
  const rows = missing.flatMap(({ id, tombstone: last }) =>
    last ? [{ ...last, id, deleted: false }] : [],
  );
  if (rows.length === 0) return;
  await store(tx, search, entity, rows);
  search.revived.set(entity, (search.revived.get(entity) ?? 0) + rows.length);
  if (entity === 'gradingSystems') await reviveLevels(tx, search, missing);
}

/** A system is no use without levels, so those that were deleted with it come back with it. */
async function reviveLevels(
  tx: Writer,
  search: Search,
  systems: Successor<EntityName>[],
): Promise<void> {
  for (const { tombstone: system } of systems) {
    if (!system) continue;
    const levels = await tx.stored(
      'gradeLevels',
      'deleted = 1 AND systemId = ? AND updatedAt >= ?',
      [system.id, system.updatedAt],
    );
    await revive(
      tx,
      search,
      'gradeLevels',
      levels.map(({ id }) => id),
    );
  }
}

function rehome(orphan: Row, link: Link, parent: Row | null | undefined): Row[] {
  if (parent) return [amend(orphan, { [link.column]: parent.id })];
  if (link.otherwise === 'unlink') return [amend(orphan, { [link.column]: null })];
  return link.otherwise === 'remove' ? [amend(tombstone(link.child, orphan), {})] : [];
}

async function settleFamily(
  tx: Writer,
  search: Search,
  { parent, links }: (typeof families)[number],
): Promise<void> {
  const deletedIds = await loadDeletedIds(tx, parent, search.suspects);
  if (deletedIds.length === 0) return;
  const loadOrphans = ({ child, column }: Link, condition: string): Promise<Row[]> =>
    tx.live(child, `${column} ${IN_LIST} AND ${condition}`, [JSON.stringify(deletedIds)]);
  for (const link of links) {
    const needy = link.revivesIf ? await loadOrphans(link, link.revivesIf) : [];
    const parentIds = needy.map((row) => parentIdOf(row, link));
    await revive(tx, search, parent, parentIds);
  }
  for (const link of links) {
    const orphans = await loadOrphans(link, 'true');
    const parentIds = orphans.map((row) => parentIdOf(row, link));
    const successors = await loadSuccessors(tx, parent, parentIds);
    const rehomed = orphans.flatMap((row) =>
      rehome(row, link, successors.get(parentIdOf(row, link))?.live),
    );
    await store(tx, search, link.child, rehomed);
  }
}

/** Leaves no live row under a deleted parent. Returns how many rows of each entity came back. */
export async function settleOrphans(
  tx: Writer,
  suspects: Unsettled['suspects'],
): Promise<Map<EntityName, number>> {
  const search: Search = {
    suspects: suspects === 'all' ? suspects : new Set(suspects),
    writes: 0,
    revived: new Map(),
  };
  do {
    search.writes = 0;
    for (const family of families) await settleFamily(tx, search, family);
  } while (search.writes > 0);
  return search.revived;
}
