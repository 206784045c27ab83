import { compareIds, groupBy } from '../collections';

/** The rows that count as one: the kept row, and then the duplicates merged into it. */
export type Parts<T> = [kept: T, ...duplicates: T[]];

/** For each duplicate, the row that is kept. Opposite merges make a cycle, which its lowest id wins. */
function followLinks(links: ReadonlyMap<string, string>): Map<string, string> {
  const keptIds = new Map<string, string>();
  for (const start of links.keys()) {
    const path = new Set<string>();
    let current = start;
    let next = links.get(current);
    while (next !== undefined && !path.has(current) && !keptIds.has(current)) {
      path.add(current);
      current = next;
      next = links.get(current);
    }
    const walked = Array.from(path);
    const cycle = path.has(current) ? walked.slice(walked.indexOf(current)) : [];
    const keptId = cycle.sort()[0] ?? keptIds.get(current) ?? current;
    for (const id of walked) keptIds.set(id, keptId);
  }
  return new Map(Array.from(keptIds).filter(([id, keptId]) => id !== keptId));
}

/** Which rows of one entity count as one. This is the only place that resolves `mergedInto`. */
export class Merges {
  readonly duplicateIds: string[];
  private readonly keptIds: Map<string, string>;
  private readonly duplicatesOf: Map<string, string[]>;

  /** Takes each live row's link to another live row. */
  constructor(linked: readonly { id: string; mergedInto: string | null }[]) {
    this.keptIds = followLinks(new Map(linked.map(({ id, mergedInto }) => [id, mergedInto ?? id])));
    this.duplicateIds = Array.from(this.keptIds.keys());
    this.duplicatesOf = groupBy(this.duplicateIds, (id) => this.keptId(id));
  }

  /** Every row that is part of a merge. */
  get mergedIds(): string[] {
    return [...this.duplicatesOf.keys(), ...this.duplicateIds];
  }

  keptId(id: string): string {
    return this.keptIds.get(id) ?? id;
  }

  partIds(id: string): Parts<string> {
    const keptId = this.keptId(id);
    return [keptId, ...(this.duplicatesOf.get(keptId) ?? [])];
  }

  /** Puts each duplicate with its kept row, and drops it if that isn't among the rows. */
  group<T extends { id: string }>(rows: readonly T[]): Parts<T>[] {
    const isDuplicate = ({ id }: T): boolean => this.keptIds.has(id);
    const duplicates = groupBy(rows.filter(isDuplicate).sort(compareIds), ({ id }) =>
      this.keptId(id),
    );
    return rows
      .filter((row) => !isDuplicate(row))
      .map((kept) => [kept, ...(duplicates.get(kept.id) ?? [])]);
  }
}

/** The merges among all of an entity's live rows. A link to a deleted row is void. */
export function mergesAmong(rows: readonly { id: string; mergedInto: string | null }[]): Merges {
  const ids = new Set<string | null>(rows.map(({ id }) => id));
  return new Merges(rows.filter(({ mergedInto }) => ids.has(mergedInto)));
}
