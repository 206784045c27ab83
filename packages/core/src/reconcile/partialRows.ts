import { isSameValue } from '../changes';
import { defaultsOf } from '../entities/columns';
import type { EntityName, Row } from '../entities/entities';
import { NEVER_WRITTEN, baseTime, fieldGroupsOf, stampOf, withStamps } from '../entities/stamps';
import { tombstone } from '../entities/tombstone';

/** A row that may leave fields out, as a push does. */
export type PartialRow = Pick<Row, 'id' | 'updatedAt' | 'deleted'> & Record<string, unknown>;

/** Leaves out what was never written, so that a row costs no more for the fields it doesn't use. */
export function withoutUnwritten(entity: EntityName, row: Row): PartialRow {
  const unwritten = row.stamps === null ? ['stamps'] : [];
  for (const group of fieldGroupsOf(entity)) {
    if (!group.isOptional || !isSameValue(stampOf(row, group), NEVER_WRITTEN)) continue;
    for (const { name } of group.columns) unwritten.push(name);
  }
  const written: Record<string, unknown> = {};
  for (const name in row) if (!unwritten.includes(name)) written[name] = row[name as keyof Row];
  return written as PartialRow;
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
