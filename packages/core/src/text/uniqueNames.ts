import type { z } from 'zod';
import { NAME_MAX } from '../entities/fields';
import { nameKey } from './names';

interface Named {
  id: string;
  name: string;
}

/** A check for a list in a form: it flags each item that repeats an earlier item's name. */
export function namedOnce<Field extends string>(
  field: Field,
  message: string,
): z.core.CheckFn<Record<Field, string>[]> {
  return ({ value: items, issues }) => {
    const seen = new Set<string>();
    items.forEach((item, index) => {
      const key = nameKey(item[field]);
      if (seen.has(key))
        issues.push({ code: 'custom', input: item, path: [index, field], message });
      seen.add(key);
    });
  };
}

export function findNamed<T extends { name: string }>(rows: T[], name: string): T | undefined {
  const key = nameKey(name);
  return rows.find((row) => nameKey(row.name) === key);
}

/** Whether giving a row (null if it is new) this name would repeat another row's. */
export function nameIsTaken(rows: Named[], rowId: string | null, name: string): boolean {
  const holders = rows.filter((row) => nameKey(row.name) === nameKey(name));
  // Rows that a sync left with one name stay editable under the name they have.
  return holders.length > 0 && !holders.some((row) => row.id === rowId);
}

/** The name itself or, if it is taken, the first free one of "Colours 2", "Colours 3"… */
export function freeName(rows: { name: string }[], name: string): string {
  let candidate = name;
  for (let number = 2; findNamed(rows, candidate); number++) {
    const suffix = ` ${number}`;
    const stem = Array.from(name).slice(0, NAME_MAX - suffix.length);
    candidate = stem.join('').trimEnd() + suffix;
  }
  return candidate;
}
