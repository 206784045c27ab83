import { byId, sorted } from '@logbook/core/collections';
import { entityNames, type EntityName, type Row } from '@logbook/core/entities/entities';
import { keysFrom, keysTo, parentId, type ForeignKey } from '@logbook/core/entities/foreignKeys';
import { tombstone } from '@logbook/core/entities/tombstone';
import type { Reader } from '../store/Reader';
import { isInUse } from '../store/references';
import { IN_LIST } from '../store/sql';
import type { Writer } from '../store/Writer';
import { repaired } from './mergeIncoming';
import { parentsToCheck, type RepairScope } from './repairScope';
import { loadSuccessors, type Successor } from './successors';

/** One repair's progress. Each row that it writes can make orphans of others. */
interface Search {
  parentIds: Set<string> | 'all';
  writes: number;
  revived: Map<EntityName, number>;
}

const isOptional = (parent: EntityName): number => Number(keysTo(parent, 'setNull').length > 0);

/** Ordered so that a child's own fate is known before it is allowed to bring a parent back. */
const PARENTS = sorted(
  entityNames.filter((entity) => keysTo(entity).length > 0).reverse(),
  (a, b) => isOptional(a) - isOptional(b),
);

/** SQL that is true of a child whose parent went along with an owner of both, as an area with its gym. */
function lostWithOwner({ child, column, parent }: ForeignKey): string {
  const owners = keysFrom(child, 'cascade').map((key) => key.parent);
  const shared = keysFrom(parent, 'cascade').find((key) => owners.includes(key.parent));
  if (!shared) return 'false';
  return `EXISTS (SELECT 1 FROM ${parent} JOIN ${shared.parent} AS owner
    ON owner.id = ${parent}.${shared.column} WHERE ${parent}.id = ${child}.${column} AND owner.deleted)`;
}

/** SQL that is true of a live child that brings its deleted parent back. */
function needsParent(key: ForeignKey): string {
  switch (key.onDelete) {
    case 'cascade':
      return isInUse(key.child);
    case 'restrict':
      return 'true';
    case 'setNull':
      return lostWithOwner(key);
    case 'separate':
      return 'false';
  }
}

async function store(tx: Writer, search: Search, entity: EntityName, rows: Row[]): Promise<void> {
  await tx.put(entity, rows);
  search.writes += rows.length;
  if (search.parentIds === 'all') return;
  for (const id of parentsToCheck(entity, rows)) search.parentIds.add(id);
}

async function loadDeletedIds(
  db: Reader,
  entity: EntityName,
  among: Search['parentIds'],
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

/** An orphan follows its parent if that has come back, and otherwise obeys its foreign key. */
function withoutDeletedParent(orphan: Row, key: ForeignKey, parent: Row | null | undefined): Row[] {
  const { child, column, onDelete } = key;
  if (parent) return [repaired(child, orphan, { [column]: parent.id })];
  if (onDelete === 'setNull') return [repaired(child, orphan, { [column]: null })];
  return onDelete === 'cascade' ? [repaired(child, tombstone(child, orphan), {})] : [];
}

async function repairChildrenOf(tx: Writer, search: Search, parent: EntityName): Promise<void> {
  const deletedIds = await loadDeletedIds(tx, parent, search.parentIds);
  if (deletedIds.length === 0) return;
  const loadOrphans = ({ child, column }: ForeignKey, condition: string): Promise<Row[]> =>
    tx.live(child, `${column} ${IN_LIST} AND ${condition}`, [JSON.stringify(deletedIds)]);
  const parentIds = (rows: Row[], key: ForeignKey): string[] =>
    rows.flatMap((row) => parentId(row, key) ?? []);
  for (const key of keysTo(parent)) {
    await revive(tx, search, parent, parentIds(await loadOrphans(key, needsParent(key)), key));
  }
  for (const key of keysTo(parent)) {
    const orphans = await loadOrphans(key, 'true');
    const successors = await loadSuccessors(tx, parent, parentIds(orphans, key));
    const rows = orphans.flatMap((row) =>
      withoutDeletedParent(row, key, successors.get(parentId(row, key) ?? '')?.live),
    );
    await store(tx, search, key.child, rows);
  }
}

/** Leaves no live row under a deleted parent. Returns how many rows of each entity came back. */
export async function repairOrphans(
  tx: Writer,
  parentIds: RepairScope['parentIds'],
): Promise<Map<EntityName, number>> {
  const search: Search = {
    parentIds: parentIds === 'all' ? parentIds : new Set(parentIds),
    writes: 0,
    revived: new Map(),
  };
  do {
    search.writes = 0;
    for (const parent of PARENTS) await repairChildrenOf(tx, search, parent);
  } while (search.writes > 0);
  return search.revived;
}
