import { groupBy } from '@logbook/core/collections';
import type { EntityName } from '@logbook/core/entities/entities';
import { nouns } from '@logbook/core/entities/nouns';
import { nameKey } from '@logbook/core/text/names';
import { freeName } from '@logbook/core/text/uniqueNames';
import type { Writer } from '../store/Writer';
import { repaired } from './mergeIncoming';
import { addNotice } from './notices';

interface NameRule {
  entity: EntityName;
  column: string;
  /** Names need only differ under one parent. A row with none is seen under every parent. */
  within?: string;
}

const rules: NameRule[] = [
  { entity: 'gradingSystems', column: 'name' },
  { entity: 'gradeLevels', column: 'label', within: 'systemId' },
  { entity: 'gyms', column: 'name' },
  { entity: 'areas', column: 'name', within: 'gymId' },
  { entity: 'savedViews', column: 'name', within: 'gymId' },
];

export function hasUniqueName(entity: EntityName): boolean {
  return rules.some((rule) => rule.entity === entity);
}

async function renameDuplicatesOf(tx: Writer, { entity, column, within }: NameRule): Promise<void> {
  const items = (await tx.live(entity, 'true ORDER BY id')).map((row) => {
    const values: Record<string, unknown> = row;
    return { row, name: values[column] as string, parent: within ? values[within] : null };
  });
  for (const namesakes of groupBy(items, ({ name }) => nameKey(name)).values()) {
    for (const [index, item] of namesakes.entries()) {
      const isRival = ({ parent }: typeof item): boolean =>
        parent === item.parent || parent === null || item.parent === null;
      const { name } = item;
      const earlier = namesakes.slice(0, index).filter(isRival);
      if (!earlier.some((other) => nameKey(other.name) === nameKey(name))) continue;
      item.name = freeName(items.filter(isRival), name);
      await tx.put(entity, [repaired(entity, item.row, { [column]: item.name })]);
      const message = `Two ${nouns[entity]}s were called “${name}”. One is now “${item.name}”.`;
      await addNotice(tx, 'renamed', message);
    }
  }
}

/** Keeps all rows that share a name, and numbers each but the one with the lowest id. */
export async function renameDuplicates(tx: Writer): Promise<void> {
  for (const rule of rules) await renameDuplicatesOf(tx, rule);
}
