import { MINUTE } from '@logbook/core/time';
import { expect, it, vi } from 'vitest';
import { openDevice, seedGym } from '../../testing/device';
import { logAttempt } from '../attempts/logAttempt';
import { archiveProblems } from '../problems/archive';
import { addProblem } from '../problems/editProblem';
import { endSession } from '../sessions/endSession';
import { dismissCard, logCard, undoCard } from './play';
import { freezeDeck, loadDeck } from './deck';

async function deckOfThree() {
  const { logbook, clock } = await openDevice();
  const { gym, blue } = await logbook.write(seedGym);
  const fields = { gymId: gym.id, gradeLevelId: blue.id };
  const add = async () => {
    clock.now += MINUTE;
    return (await logbook.write(addProblem, fields)).id;
  };
  const ids = [await add(), await add(), await add()];
  clock.now += MINUTE;
  await logbook.write(freezeDeck, gym.id);
  const place = async () => (await logbook.read(loadDeck, gym.id)).place;
  return { logbook, fields, add, ids, place };
}

it('keeps the card after a fail, moves on after a send, and re-sorts when the session ends', async () => {
  const { logbook, ids, place } = await deckOfThree();
  await logbook.write(logCard, await place(), ids[0], 'fail');
  expect(await place()).toMatchObject({ order: ids, index: 0 });
  await logbook.write(logCard, await place(), ids[0], 'send');
  expect(await place()).toMatchObject({ order: ids, index: 1 });
  await logbook.write(endSession);
  expect(await place()).toMatchObject({ order: [ids[1], ids[2], ids[0]], index: 0 });
});

it('keeps the card on top when rows change under it', async () => {
  const { logbook, add, ids, place } = await deckOfThree();
  await logbook.write(logCard, await place(), ids[0], 'send');
  await logbook.write(logAttempt, ids[1], 'send');
  await logbook.write(archiveProblems, [ids[0]]);
  const joined = await add();
  expect(await place()).toMatchObject({ order: [ids[1], ids[2], joined], index: 0 });
});

it('undoes a draft without a trace in the deck', async () => {
  const { logbook, fields, place } = await deckOfThree();
  const before = await place();
  const logged = await logbook.write(logCard, before, { fields, photo: null }, 'send');
  expect(await logbook.write(undoCard, before, logged)).toBe(true);
  expect(await place()).toEqual(before);
});

it('leaves out a problem that is not for me', async () => {
  const { logbook, ids, place } = await deckOfThree();
  await logbook.write(dismissCard, await place(), ids[0]);
  expect(await place()).toMatchObject({ order: ids.slice(1), index: 0 });
});

it('reads only the top card whole once the order is stored', async () => {
  const { logbook, fields, ids } = await deckOfThree();
  const execute = vi.spyOn(logbook.ports.sql, 'execute');
  expect((await logbook.read(loadDeck, fields.gymId)).top.problem.id).toBe(ids[0]);
  const askedFor = JSON.stringify(execute.mock.calls);
  expect(ids.filter((id) => askedFor.includes(id))).toEqual([ids[0]]);
});

it('offers a draft the area last climbed or added in', async () => {
  const { logbook, clock } = await openDevice();
  const { gym, blue, cave, slab } = await logbook.write(seedGym);
  const offered = async () => (await logbook.read(loadDeck, gym.id)).draftAreaId;
  const later = (command, ...args) => {
    clock.now += MINUTE;
    return logbook.write(command, ...args);
  };
  const add = (areaId) => later(addProblem, { gymId: gym.id, gradeLevelId: blue.id, areaId });
  expect(await offered()).toBe(cave.id);
  const onSlab = await add(slab.id);
  expect(await offered()).toBe(slab.id);
  await add(null);
  expect(await offered()).toBeNull();
  await later(logAttempt, onSlab.id, 'fail');
  expect(await offered()).toBe(slab.id);
});
