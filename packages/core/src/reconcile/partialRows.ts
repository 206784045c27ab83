import { isSameValue } from '../changes';
import { defaultsOf, hasDefault } from '../entities/columns';
import type { EntityName, Row } from '../entities/entities';
import { NEVER_WRITTEN, baseTime, fieldGroupsOf, stampOf, withStamps } from '../entities/stamps';
import { tombstone } from '../entities/tombstone';

/** A row that may leave fields out, as a push does. */
export type PartialRow = Pick<Row, 'id' | 'updatedAt' | 'deleted'> & Record<string, unknown>;

/** Leaves out what was never written, so that a row costs no more for the fields it doesn't use. */
export function withoutUnwritten(entity: EntityName, row: Row): PartialRow {
  const unwritten = fieldGroupsOf(entity)
    .filter((group) => group.columns.every(hasDefault))
    .filter((group) => isSameValue(stampOf(row, group), NEVER_WRITTEN))
    .flatMap(({ columns }) => columns.map(({ name }) => name));
  if (row.stamps === null) unwritten.push('stamps');
  const written = Object.entries(row).filter(([name]) => !unwritten.includes(name));
  return Object.fromEntries(written) as PartialRow;
}

/**
 * The whole row that a partial one stands for. What it leaves out counts as never written, so a
 * merge keeps the held value. With no stamps, it edits every field it carries at its `updatedAt`.
 */
export function completeRow(entity: EntityName, partial: PartialRow, held?: Row): Row {
  const row = { ...(held ?? defaultsOf(entity)), stamps: null, ...partial } as Row;
  if (row.deleted) return tombstone(entity, row);
  return withStamps(entity, row, baseTime(row), (group) => {
    if (!group.columns.some(({ name }) => name in partial)) return NEVER_WRITTEN;
    return 'stamps' in partial ? stampOf(row, group) : [row.updatedAt];
  });
}
