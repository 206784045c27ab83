import { SCHEMA_VERSION, columnsAt } from '../entities/columns';
import type { EntityName, Row } from '../entities/entities';
import {
  OTHER_FIELDS,
  baseTime,
  fieldGroupsOf,
  stampOf,
  valuesIn,
  withStamps,
  type FieldGroup,
} from '../entities/stamps';

/** The one that is greater by the first measure in which they differ. */
function greater<T>(a: T, b: T, measures: ((one: T) => boolean | number | string)[]): T {
  const decisive = measures.find((measure) => measure(a) !== measure(b));
  return decisive && decisive(b) > decisive(a) ? b : a;
}

const hasEnded = (row: Row): boolean => 'state' in row && row.state === 'ended';

// A list of keys also fixes their order, and the stamps' keys are columns too.
function canonical(entity: EntityName, row: object, version = SCHEMA_VERSION): string {
  return JSON.stringify(row, [OTHER_FIELDS, ...columnsAt(entity, version).map(({ name }) => name)]);
}

/** Whether an app of a schema version, by default today's, would see no difference. */
export function isSameRow(entity: EntityName, a: object, b: object, version?: number): boolean {
  return canonical(entity, a, version) === canonical(entity, b, version);
}

/** The version whose values a merge takes for one field. A tie goes by value, alike everywhere. */
function laterEdit<R extends Row>(group: FieldGroup, a: R, b: R): R {
  const holdsState = group.columns.some(({ name }) => name === 'state');
  return greater(a, b, [
    (row) => holdsState && hasEnded(row),
    (row) => stampOf(row, group)[0] ?? 0,
    (row) => JSON.stringify([valuesIn(row, group), stampOf(row, group)]),
  ]);
}

/**
 * The one merge of two versions of a row: each field takes its later edit, and deleting and ending
 * are final. It is commutative, associative and idempotent, so the order of arrival doesn't matter.
 */
export function mergeRows<R extends Row>(entity: EntityName, a: R, b: R): R {
  if (a.deleted || b.deleted) {
    return greater(a, b, [
      (row) => row.deleted,
      hasEnded,
      (row) => row.updatedAt,
      (row) => canonical(entity, row),
    ]);
  }
  const merged: Record<string, unknown> = { ...a, updatedAt: Math.max(a.updatedAt, b.updatedAt) };
  const sources = new Map(fieldGroupsOf(entity).map((group) => [group, laterEdit(group, a, b)]));
  for (const [{ columns }, source] of sources) {
    for (const { name } of columns) merged[name] = source[name as keyof R];
  }
  const base = Math.max(baseTime(a), baseTime(b));
  return withStamps(entity, merged as R, base, (group) => stampOf(sources.get(group) ?? a, group));
}
