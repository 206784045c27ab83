import { entityNames, type EntityName, type Fields } from './entities';

/**
 * What happens to a row when its parent is deleted.
 * - `cascade`: it is deleted too.
 * - `restrict`: the parent can't be deleted.
 * - `setNull`: it loses the link.
 * - `separate`: the two count as one and go together. One that is left over stands by itself.
 */
export type OnDelete = 'cascade' | 'restrict' | 'setNull' | 'separate';

type Links<E extends EntityName> = Partial<Record<keyof Fields<E>, [EntityName, OnDelete]>>;

const links: { [E in EntityName]?: Links<E> } = {
  gradeLevels: { systemId: ['gradingSystems', 'cascade'] },
  gyms: { systemId: ['gradingSystems', 'restrict'] },
  areas: { gymId: ['gyms', 'cascade'] },
  wallPhotos: { areaId: ['areas', 'cascade'] },
  problems: {
    gymId: ['gyms', 'cascade'],
    areaId: ['areas', 'setNull'],
    gradeLevelId: ['gradeLevels', 'restrict'],
    wallPhotoId: ['wallPhotos', 'setNull'],
    mergedInto: ['problems', 'separate'],
  },
  photos: { problemId: ['problems', 'cascade'] },
  sessions: { gymId: ['gyms', 'cascade'], mergedInto: ['sessions', 'separate'] },
  attempts: { problemId: ['problems', 'cascade'], sessionId: ['sessions', 'cascade'] },
  savedViews: { gymId: ['gyms', 'cascade'] },
};

/** A link between entities. Neither database enforces it, because rows arrive in any order. */
export interface ForeignKey {
  child: EntityName;
  column: string;
  parent: EntityName;
  onDelete: OnDelete;
}

const foreignKeys: ForeignKey[] = entityNames.flatMap((child) =>
  Object.entries<[EntityName, OnDelete]>(links[child] ?? {}).map(
    ([column, [parent, onDelete]]) => ({ child, column, parent, onDelete }),
  ),
);

const isAnyOf = (rules: OnDelete[], key: ForeignKey): boolean =>
  rules.length === 0 || rules.includes(key.onDelete);

/** An entity's links to its parents: all of them, or those with one of the rules. */
export function keysFrom(child: EntityName, ...rules: OnDelete[]): ForeignKey[] {
  return foreignKeys.filter((key) => key.child === child && isAnyOf(rules, key));
}

/** The links that lead to an entity: all of them, or those with one of the rules. */
export function keysTo(parent: EntityName, ...rules: OnDelete[]): ForeignKey[] {
  return foreignKeys.filter((key) => key.parent === parent && isAnyOf(rules, key));
}

/** The links to the rows that a row is deleted along with. */
export function ownerKeys(child: EntityName): ForeignKey[] {
  return keysFrom(child, 'cascade', 'separate');
}

export function parentId(row: Record<string, unknown>, { column }: ForeignKey): string | null {
  return row[column] as string | null;
}
