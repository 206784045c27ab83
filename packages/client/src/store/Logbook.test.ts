import { expect, it } from 'vitest';
import { z } from 'zod';
import { openDevice, seedGym } from '../../testing/device';

const slot = { key: 'count', schema: z.int() };

it('runs queries together, and never beside a command', async () => {
  const { logbook } = await openDevice();
  const events = [];
  const step = (name) => async () => {
    events.push(`${name} starts`);
    await new Promise((resolve) => setImmediate(resolve));
    events.push(`${name} ends`);
    if (name === 'b') throw new Error('A failure holds nobody up');
  };
  await Promise.allSettled([
    logbook.read(step('a')),
    logbook.read(step('b')),
    logbook.write(step('c')),
    logbook.read(step('d')),
  ]);
  expect(events.join(', ')).toBe(
    'a starts, b starts, a ends, b ends, c starts, c ends, d starts, d ends',
  );
});

it('shows a command what it remembered, and keeps that only if it commits', async () => {
  const { logbook } = await openDevice();
  await logbook.write((tx) => tx.remember(slot, 1));
  const failing = logbook.write(async (tx) => {
    await tx.remember(slot, 2);
    throw new Error(`Saw ${await tx.recall(slot)}`);
  });
  await expect(failing).rejects.toThrow('Saw 2');
  expect(await logbook.read((db) => db.recall(slot))).toBe(1);
});

it('reads rows in the order asked for, with text as text', async () => {
  const { logbook } = await openDevice();
  const names = ['{"a": 1}', 'null', '[1]', '壁 "x" \\ 🧗', '7'];
  for (const name of names) await logbook.write(seedGym, name);
  const gyms = await logbook.read((db) => db.live('gyms', 'true ORDER BY name DESC'));
  expect(gyms.map(({ name }) => name)).toEqual(names.toSorted().reverse());
  expect(gyms[0]).toMatchObject({ archived: false, deleted: false });
});
