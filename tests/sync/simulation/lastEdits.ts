import { byId } from '@logbook/core/collections';
import { DEFAULT_AUTO_END_MINUTES, entityNames } from '@logbook/core/entities/entities';
import { fieldGroupsOf, stampOf, valuesIn } from '@logbook/core/entities/stamps';
import { expect } from 'vitest';

const valueOf = (row, group) => JSON.stringify(valuesIn(row, group));

/** Repairs relink rows, number names and end sessions, and so may follow the climber's last edit. */
const isRepairable = (entity, { name, columns }) =>
  columns.some((column) => column.kind === 'id' || column.name === 'state') ||
  name === (entity === 'gradeLevels' ? 'label' : 'name');

/** A row that comes back is given the text that other devices last saw. */
const isRevived = ({ id }) => id[14] === '5';

/** Every device starts from these, so its first setting is an edit too. */
const DEFAULT_SETTINGS = { autoEndMinutes: DEFAULT_AUTO_END_MINUTES, gradeScale: null };

/** The latest edit of each field, on any device. */
export class LastEdits {
  edits = new Map();
  /** Rows that an app of the first version has held, and may have pushed whole. */
  pushedWhole = new Set();

  /** Takes a logbook's rows before and after a command. */
  record(before, after) {
    for (const entity of entityNames) {
      const previous = byId(before[entity]);
      for (const row of after[entity]) {
        const old = previous.get(row.id) ?? (entity === 'settings' ? DEFAULT_SETTINGS : undefined);
        if (!old || row.deleted || old.updatedAt === row.updatedAt) continue;
        for (const group of fieldGroupsOf(entity)) {
          if (valueOf(old, group) !== valueOf(row, group)) this.add(entity, row, group);
        }
      }
    }
  }

  add(entity, row, group) {
    const key = `${entity} ${row.id} ${group.name}`;
    const [at] = stampOf(row, group);
    const last = this.edits.get(key);
    if (last?.at > at) return;
    const tied = last?.at === at ? last.values : [];
    this.edits.set(key, { entity, id: row.id, group, at, values: [...tied, valueOf(row, group)] });
  }

  expectSurvivedIn(everything) {
    for (const [key, { entity, id, group, at, values }] of this.edits) {
      const row = everything[entity].find((candidate) => candidate.id === id);
      if (row.deleted || (this.pushedWhole.has(id) && group.columns[0].since === 1)) continue;
      if (group.name === 'startedAt') {
        if (values.join().includes('ended')) expect(row.state, key).toBe('ended');
      } else if (isRepairable(entity, group) || isRevived(row)) {
        expect(stampOf(row, group)[0], key).toBeGreaterThanOrEqual(at);
      } else {
        expect(values, key).toContain(valueOf(row, group));
      }
    }
  }
}
