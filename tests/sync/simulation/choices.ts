import { loadGymLayout } from '@logbook/client/gyms/currentGym';
import { ValidationError } from '@logbook/core/validation';
import { NO_FILTER, UP_NEXT } from '@logbook/core/views/definition';

// Few, so that devices often choose the same one. The last is as long as a name can be.
const NAMES = ['North', 'north', 'South', 'Скала', 'W'.repeat(40)];

/** What a climber could choose on this device's screens. With nothing to choose, it refuses. */
export function choices(tx, { dice, backupFiles }) {
  function oneOf(items) {
    if (items.length === 0) throw new ValidationError('Nothing to choose from');
    return dice.pick(items);
  }
  const all = (entity, where = 'true', ...params) =>
    tx.live(entity, `${where} ORDER BY id`, params);
  const any = async (entity, ...filter) => oneOf(await all(entity, ...filter));
  const anyId = async (entity, ...filter) => (await any(entity, ...filter)).id;
  async function draft(gymId) {
    const layout = await loadGymLayout(tx, gymId);
    const gradeLevelId = oneOf(layout?.levels ?? []).id;
    return { gymId, gradeLevelId, areaId: dice.pick(layout.areas)?.id ?? null, label: 'Sloper' };
  }
  const problemAt = (gymId) =>
    dice.chance(0.5) ? draft(gymId) : anyId('problems', 'gymId = ?', gymId);
  const outcome = () => dice.pick(['fail', 'send']);
  return {
    ...dice,
    all,
    any,
    anyId,
    draft,
    problemAt,
    outcome,
    backup: () => oneOf(backupFiles),
    name: () => dice.pick(NAMES),
    someIds: async (...filter) => dice.some(await all(...filter)).map(({ id }) => id),
    attempt: async (gymId, at) => {
      return { problem: await problemAt(gymId), outcome: outcome(), quality: null, at };
    },
    level: (label) => ({ id: null, label, colorHex: '#2F6FD6', unranked: dice.chance(0.1) }),
    async view(gymId) {
      const areaIds = dice.some(await all('areas', 'gymId = ?', gymId)).map(({ id }) => id);
      return { ...UP_NEXT, filter: { ...NO_FILTER, areaIds } };
    },
  };
}
