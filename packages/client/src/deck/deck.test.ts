import { DAY, MINUTE } from '@logbook/core/time';
import { NO_FILTER, UP_NEXT } from '@logbook/core/views/definition';
import { describe, expect, it, vi } from 'vitest';
import { openDevice, seedGym } from '../../testing/device';
import { logAttempt } from '../attempts/logAttempt';
import { archiveProblems } from '../problems/archive';
import { addProblem, editProblem, setDismissed } from '../problems/editProblem';
import { loadHistory } from '../problems/histories';
import { endSession } from '../sessions/endSession';
import { selectView } from '../views/currentView';
import { loadDeck } from './deck';
import { draftCard } from './draftCard';
import { logCard, moveToKnown } from './logCard';
import { archiveCard, browseTo, dismissCard, pickFromWall } from './moves';
import { putOnTop } from './putOnTop';

const asShown = ({ place, top, session }) => ({
  order: place.order,
  index: place.index,
  top: top?.problem.id,
  goes: top?.attempts.map(({ id }) => id),
  sessionId: session?.id,
  attemptCount: session?.attemptCount,
});

async function deckOfThree() {
  const { logbook, clock } = await openDevice();
  const { gym, blue, cave, slab } = await logbook.write(seedGym);
  const fields = { gymId: gym.id, gradeLevelId: blue.id, areaId: cave.id };
  const write = (command, ...args) => {
    clock.now += MINUTE;
    return logbook.write(command, ...args);
  };
  const add = async (more = {}) => (await write(addProblem, { ...fields, ...more })).id;
  const ids = [await add(), await add(), await add()];
  const deck = () => logbook.read(loadDeck, gym.id);
  const shown = async () => asShown(await deck());
  /** Every move is also held to its prediction. */
  const play = async (makeMove) => {
    const before = await deck();
    const move = makeMove(before);
    await write(move.command);
    expect(asShown(move.predict(before))).toEqual(await shown());
    return move;
  };
  const log = (outcome, card) =>
    play((now) => logCard(now, card ?? now.top, outcome, logbook.ports));
  const newCard = () =>
    draftCard({ fields, photo: null }, { level: blue, area: cave }, logbook.ports);
  const filterBy = (filter) =>
    write(selectView, gym.id, null, { ...UP_NEXT, filter: { ...NO_FILTER, ...filter } });
  return { logbook, clock, cave, slab, ids, write, add, deck, shown, play, log, newCard, filterBy };
}

describe('the order', () => {
  it('keeps the card after a fail, moves on after a send, and re-sorts when the session ends', async () => {
    const { ids, write, shown, log } = await deckOfThree();
    await log('fail');
    expect(await shown()).toMatchObject({ order: ids, index: 0 });
    await log('send');
    expect(await shown()).toMatchObject({ order: ids, index: 1 });
    await write(endSession);
    expect(await shown()).toMatchObject({ order: [ids[1], ids[2], ids[0]], index: 0 });
  });

  it('is taken up from a place that version 0.1.0 stored', async () => {
    const { ids, write, deck, shown, log } = await deckOfThree();
    await write(logAttempt, ids[0], 'fail');
    const order = ids.toReversed();
    const { viewKey } = (await deck()).place;
    await write((tx) =>
      tx.remember({ key: 'deck' }, { viewKey, order, index: 1, afterSessionId: null }),
    );
    await log('send');
    expect(await shown()).toMatchObject({ order, index: 2 });
  });

  it('keeps the card on top when rows change under it', async () => {
    const { ids, write, add, shown, log } = await deckOfThree();
    await log('send');
    await write(logAttempt, ids[1], 'send');
    await write(archiveProblems, [ids[0]]);
    const joined = await add();
    expect(await shown()).toMatchObject({ order: [ids[1], ids[2], joined], index: 0 });
  });

  it('stays frozen when an earlier session arrives from another device', async () => {
    const { log, write, shown, cave } = await deckOfThree();
    await log('send');
    const before = await shown();
    await write((tx) => {
      const times = { startedAt: tx.now - DAY, endedAt: tx.now - DAY + MINUTE };
      return tx.insert('sessions', { gymId: cave.gymId, state: 'ended', ...times });
    });
    expect(await shown()).toEqual(before);
  });

  it('is dealt afresh by a swipe that ends a timed-out session', async () => {
    const { log, write, deck, shown, clock, logbook } = await deckOfThree();
    await log('send');
    const stale = await deck();
    const [sent, ...unsent] = stale.place.order;
    clock.now += DAY;
    await write(logCard(stale, stale.top, 'fail', logbook.ports).command);
    expect(await shown()).toMatchObject({ order: [...unsent, sent], index: 0 });
  });

  it('starts a new session if the one on screen has just been ended', async () => {
    const { log, write, deck, shown, logbook } = await deckOfThree();
    await log('fail');
    const stale = await deck();
    await write(endSession);
    await write(logCard(stale, stale.top, 'fail', logbook.ports).command);
    expect(await shown()).toMatchObject({ attemptCount: 1 });
    expect(await logbook.read((db) => db.count('sessions'))).toBe(2);
  });

  it('deals new problems ahead of sent ones, between sessions and during one', async () => {
    const { ids, write, add, shown, play, log } = await deckOfThree();
    await log('send');
    await write(endSession);
    await play((deck) => browseTo(deck, -1));
    const between = await add();
    expect(await shown()).toMatchObject({ order: [ids[1], ids[2], between, ids[0]], index: 0 });
    await log('fail');
    const during = await add();
    expect((await shown()).order).toEqual([ids[1], ids[2], between, during, ids[0]]);
  });

  it('keeps a card that was put on top through an edit, but not for another day', async () => {
    const { clock, ids, write, shown } = await deckOfThree();
    await write(putOnTop, ids[2]);
    await write(editProblem, ids[2], { note: 'Heel' });
    expect((await shown()).top).toBe(ids[2]);
    clock.now += DAY;
    expect((await shown()).top).toBe(ids[0]);
  });

  it.each([archiveCard, dismissCard])('is as it was after the Undo of %o', async (remove) => {
    const { ids, shown, play, log } = await deckOfThree();
    await log('send');
    const { undo } = await play((deck) => remove(deck, deck.top));
    expect(await shown()).toMatchObject({ order: [ids[0], ids[2]], index: 1 });
    await play(() => undo);
    expect(await shown()).toMatchObject({ order: ids, index: 1 });
  });
});

describe('during a session', () => {
  it('an edit takes a card out of the deck, and an attempt does not', async () => {
    const { cave, slab, ids, write, shown, log, filterBy } = await deckOfThree();
    await filterBy({ areaIds: [cave.id], attemptsMax: 0 });
    await log('fail');
    await write(editProblem, ids[2], { areaId: slab.id });
    expect((await shown()).order).toEqual([ids[0], ids[1]]);
    await write(editProblem, ids[0], { areaId: slab.id });
    expect((await shown()).order).toEqual([ids[1]]);
  });

  it('"Not for me" on its page takes the top card away', async () => {
    const { ids, write, shown, log } = await deckOfThree();
    await log('fail');
    await write(setDismissed, ids[0], true);
    expect(await shown()).toMatchObject({ order: ids.slice(1), top: ids[1] });
  });

  it('a card from the wall stays on top of a view that lacks it, until it is archived', async () => {
    const { logbook, slab, ids, write, shown, play, log, filterBy } = await deckOfThree();
    await filterBy({ areaIds: [slab.id] });
    const picked = await logbook.read(loadHistory, ids[1]);
    await play((deck) => pickFromWall(deck, picked));
    await log('fail');
    await write(editProblem, ids[1], { tags: ['dyno'] });
    expect((await shown()).top).toBe(ids[1]);
    await write(archiveProblems, [ids[1]]);
    expect((await shown()).order).toEqual([]);
  });

  it('a swipe writes twice, and reads none of the problems that the view leaves out', async () => {
    const { logbook, cave, slab, write, add, deck, log, newCard, filterBy } = await deckOfThree();
    const leftOut = await add({ areaId: slab.id });
    await filterBy({ areaIds: [cave.id] });
    await log('fail', newCard());
    const before = await deck();
    const execute = vi.spyOn(logbook.ports.sql, 'execute');
    await write(logCard(before, before.top, 'fail', logbook.ports).command);
    expect((await deck()).top.attempts).toHaveLength(2);
    const count = (verb) => execute.mock.calls.filter(([sql]) => sql.startsWith(verb)).length;
    expect(count('INSERT')).toBe(2);
    expect(count('SELECT')).toBeLessThanOrEqual(20);
    expect(JSON.stringify(execute.mock.settledResults)).not.toContain(leftOut);
  });

  it('a swipe on a card from an earlier session reads nothing of the cards far below', async () => {
    const { logbook, cave, ids, write, add, deck, log, filterBy } = await deckOfThree();
    for (let count = 0; count < 7; count++) await add();
    await write(logAttempt, ids[0], 'fail');
    await write(endSession);
    await filterBy({ areaIds: [cave.id] });
    await log('fail');
    const { top, place } = await deck();
    expect(top.attempts).toHaveLength(2);
    const execute = vi.spyOn(logbook.ports.sql, 'execute');
    await log('fail');
    await log('send');
    expect(JSON.stringify(execute.mock.settledResults)).not.toContain(place.order[7]);
  });
});

describe('a new problem', () => {
  it('is undone without a trace', async () => {
    const { shown, play, log, newCard } = await deckOfThree();
    const before = await shown();
    const { undo } = await log('send', newCard());
    await play(() => undo);
    expect(await shown()).toEqual(before);
  });

  it('gives its attempt to a known one with "Same one"', async () => {
    const { logbook, ids, deck, shown, play, log, newCard } = await deckOfThree();
    const [before, known] = [await deck(), await logbook.read(loadHistory, ids[2])];
    const logged = await log('fail', newCard());
    const { undo } = await play(() => moveToKnown(before, logged, known));
    expect(await shown()).toMatchObject({
      order: [ids[2], ids[0], ids[1]],
      goes: [logged.attempt.id],
    });
    await play(() => undo);
    expect(await shown()).toEqual(asShown(before));
  });

  it.each([2, 1])(
    'is stored once when %i of two quick attempts on it are written',
    async (written) => {
      const { logbook, write, deck, newCard } = await deckOfThree();
      const first = logCard(await deck(), newCard(), 'fail', logbook.ports);
      const predicted = first.predict(await deck());
      const second = logCard(predicted, predicted.top, 'fail', logbook.ports);
      for (const { command } of [first, second].slice(-written)) await write(command);
      expect(await deck()).toMatchObject({
        problemCount: 4,
        top: { stats: { attemptCount: written } },
      });
    },
  );

  it('is offered the area last climbed or added in', async () => {
    const { slab, write, add, deck } = await deckOfThree();
    const onSlab = await add({ areaId: slab.id });
    expect((await deck()).draftAreaId).toBe(slab.id);
    await add({ areaId: null });
    expect((await deck()).draftAreaId).toBeNull();
    await write(logAttempt, onSlab, 'fail');
    expect((await deck()).draftAreaId).toBe(slab.id);
  });
});
