import { isSameValue } from '../changes';
import { columnsOf, hasDefault, perEntity, type Column } from './columns';
import { jointFields, storeColumns, type EntityName, type Row } from './entities';
import { STAMP_HISTORY_MAX } from './fields';

/** A field, or fields that merge as one. It is stamped under the name of the first. */
export interface FieldGroup {
  name: string;
  columns: Column[];
  /** The climber types it, so its stamp also lists the versions that it was written over. */
  isTypedText: boolean;
  /** All of its columns have defaults. */
  isOptional: boolean;
}

/** When a field was written and then, for typed text, when the versions before it were. */
export type Stamp = number[];

type Values = Record<string, unknown>;

const TYPED_TEXT = ['name', 'label', 'note', 'tags'];

/** The key of the stamp that holds for every field with none of its own. */
export const OTHER_FIELDS = '*';

export const NEVER_WRITTEN: Stamp = [0];

export const fieldGroupsOf = perEntity((entity): FieldGroup[] => {
  const joint: string[][] = jointFields[entity] ?? [];
  const fields = columnsOf(entity).filter(({ name }) => !storeColumns.some((own) => own === name));
  return fields.flatMap(({ name }) => {
    const names = joint.find((group) => group.includes(name)) ?? [name];
    const columns = fields.filter((column) => names.includes(column.name));
    const [isTypedText, isOptional] = [TYPED_TEXT.includes(name), columns.every(hasDefault)];
    return names[0] === name ? [{ name, columns, isTypedText, isOptional }] : [];
  });
});

export function valuesIn(row: Values, { columns }: FieldGroup): unknown[] {
  return columns.map(({ name }) => row[name]);
}

/** When the fields that have no stamp of their own were written. */
export function baseTime(row: Row): number {
  return row.stamps?.[OTHER_FIELDS]?.[0] ?? row.updatedAt;
}

// A default that nobody chose loses to any edit, so a row from an older app erases nothing newer.
function impliedStamp(row: Values, { columns, isOptional }: FieldGroup, base: number): Stamp {
  const isUnset = isOptional && columns.every((one) => isSameValue(row[one.name], one.default));
  return isUnset ? NEVER_WRITTEN : [base];
}

export function stampOf(row: Row, group: FieldGroup): Stamp {
  return row.stamps?.[group.name] ?? impliedStamp(row, group, baseTime(row));
}

/** The row with these stamps, of which it stores only what isn't implied. */
export function withStamps<R extends Row>(
  entity: EntityName,
  row: R,
  base: number,
  stampFor: (group: FieldGroup) => Stamp,
): R {
  let stamps: Row['stamps'] = base === row.updatedAt ? null : { [OTHER_FIELDS]: [base] };
  for (const group of fieldGroupsOf(entity)) {
    const stamp = stampFor(group);
    if (!isSameValue(stamp, impliedStamp(row, group, base))) (stamps ??= {})[group.name] = stamp;
  }
  return { ...row, stamps };
}

/** An edit beats the version that it was made from, even on a slow clock. */
export function nextStamp(now: number, previous: number): number {
  return Math.max(now, previous + 1);
}

/** A row's next version, in which the fields that differ from `before` are stamped as edited. */
export function stampEdit<R extends Row>(entity: EntityName, before: R, after: R, now: number): R {
  const next = { ...after, updatedAt: nextStamp(now, before.updatedAt) };
  return withStamps(entity, next, baseTime(before), (group) => {
    const previous = stampOf(before, group);
    if (isSameValue(valuesIn(before, group), valuesIn(after, group))) return previous;
    const history = group.isTypedText ? previous.slice(0, STAMP_HISTORY_MAX - 1) : [];
    return [nextStamp(now, previous[0] ?? 0), ...history];
  });
}
