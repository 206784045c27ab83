import { addAttempt, deleteAttempt, editAttempt } from '@logbook/client/history/editAttempts';
import { deleteSession, retimeSession, setSessionNote } from '@logbook/client/history/editSessions';
import { addToSession, enterSession } from '@logbook/client/history/enterSession';
import {
  joinSessions,
  loadJoinable,
  separateSessions,
  undoJoin,
} from '@logbook/client/history/joinSessions';
import { emptyDraft, withNewProblem, withRow } from '@logbook/core/sessions/sessionDraft';
import { DAY, MINUTE, localDay } from '@logbook/core/time';
import { command, deletion } from './command';

// Mostly the last few days, so that there are sessions to join.
const times = (tx, choose) => ({
  day: localDay(tx.now - choose.below(choose.pick([2, 2, 30]) * DAY)),
  start: choose.pick([null, choose.below(24 * 60)]),
  length: choose.pick([null, 90]),
});

async function draftAt(tx, choose, gymId) {
  let draft = { ...emptyDraft(gymId, tx.now), times: times(tx, choose) };
  for (let left = 1 + choose.below(2); left > 0; left--) {
    const problem = await choose.problemAt(gymId);
    draft = problem.gradeLevelId
      ? withNewProblem(draft, problem.gradeLevelId)
      : withRow(draft, problem);
  }
  const result = () => ({ goes: 1 + choose.below(2), sent: choose.chance(0.5) });
  return { ...draft, rows: draft.rows.map((row) => ({ ...row, ...result() })) };
}

async function joinNeighbours(tx, choose) {
  const id = await choose.anyId('sessions');
  const neighbour = choose.pick(await loadJoinable(tx, id));
  await joinSessions(tx, id, neighbour?.entry.session.id ?? id);
  return id;
}

export const history = [
  command('add attempt', 1, async (tx, choose) => {
    const { id, gymId, startedAt } = await choose.any('sessions');
    await addAttempt(tx, id, await choose.attempt(gymId, choose.pick([startedAt, null])));
  }),
  command('move attempt', 2, async (tx, choose) => {
    const { id, sessionId } = await choose.any('attempts');
    const problem = await choose.problemAt((await tx.get('sessions', sessionId)).gymId);
    await editAttempt(tx, id, { problem, outcome: choose.outcome() });
  }),
  command('retime attempt', 1, async (tx, choose) => {
    const { id, at } = await choose.any('attempts');
    await editAttempt(tx, id, { at: at - choose.below(60) * MINUTE });
  }),
  command('enter session', 2, async (tx, choose) =>
    enterSession(tx, await draftAt(tx, choose, await choose.anyId('gyms'))),
  ),
  command('add to session', 1, async (tx, choose) => {
    const { id, gymId } = await choose.any('sessions');
    await addToSession(tx, id, await draftAt(tx, choose, gymId));
  }),
  command('retime session', 1, async (tx, choose) =>
    retimeSession(tx, await choose.anyId('sessions'), times(tx, choose)),
  ),
  command('note session', 1, async (tx, choose) =>
    setSessionNote(tx, await choose.anyId('sessions'), choose.pick(['', choose.name()])),
  ),
  command('join sessions', 3, joinNeighbours),
  command('separate sessions', 2, async (tx, choose) => {
    const joined = choose.pick(await choose.all('sessions', 'mergedInto NOT NULL'));
    await choose.pick([separateSessions, undoJoin])(
      tx,
      joined?.id ?? (await joinNeighbours(tx, choose)),
    );
  }),
  deletion('delete attempt', 2, async (tx, choose) =>
    deleteAttempt(tx, await choose.anyId('attempts')),
  ),
  deletion('delete session', 2, async (tx, choose) =>
    deleteSession(tx, await choose.anyId('sessions')),
  ),
];
