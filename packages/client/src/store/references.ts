import type { EntityName } from '@logbook/core/entities/entities';
import { keysTo, type ForeignKey } from '@logbook/core/entities/foreignKeys';

/** SQL that is true of a parent that has a live child, through this link, that meets a condition. */
function hasChild({ child, column, parent }: ForeignKey, condition = 'true'): string {
  const alias = child === parent ? 'child' : child;
  return `EXISTS (SELECT 1 FROM ${child} AS ${alias}
    WHERE ${alias}.${column} = ${parent}.id AND ${alias}.deleted = 0 AND ${condition})`;
}

const anyOf = (conditions: string[]): string =>
  conditions.length === 0 ? 'false' : `(${conditions.join(' OR ')})`;

/** SQL that is true of a row that any live row links to, other than those of the given entities. */
export function isReferenced(entity: EntityName, ...except: EntityName[]): string {
  const keys = keysTo(entity).filter(({ child }) => !except.includes(child));
  return anyOf(keys.map((key) => hasChild(key)));
}

/** SQL that is true of a row that can't go: it would take an attempt along, or a link forbids it. */
export function isInUse(entity: EntityName): string {
  if (entity === 'attempts') return 'true';
  const owned = keysTo(entity, 'cascade').filter(({ child }) => isInUse(child) !== 'false');
  return anyOf([
    ...keysTo(entity, 'restrict').map((key) => hasChild(key)),
    ...owned.map((key) => hasChild(key, isInUse(key.child))),
  ]);
}
