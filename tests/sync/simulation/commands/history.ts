import { addAttempt, deleteAttempt, editAttempt } from '@logbook/client/history/editAttempts';
import { addPastSession, deleteSession, moveSession } from '@logbook/client/history/editSessions';
import { DAY } from '@logbook/core/time';
import { command, deletion } from './command';

export const history = [
  command('add attempt', 2, async (tx, choose) => {
    const { id, gymId, startedAt } = await choose.any('sessions');
    await addAttempt(tx, id, await choose.attempt(gymId, startedAt));
  }),
  command('move attempt', 2, async (tx, choose) => {
    const { id, sessionId } = await choose.any('attempts');
    const problem = await choose.problemAt((await tx.get('sessions', sessionId)).gymId);
    await editAttempt(tx, id, { problem, outcome: choose.outcome() });
  }),
  command('add past session', 1, async (tx, choose) => {
    const gymId = await choose.anyId('gyms');
    await addPastSession(tx, gymId, await choose.attempt(gymId, tx.now - choose.below(30 * DAY)));
  }),
  command('move session', 1, async (tx, choose) =>
    moveSession(tx, await choose.anyId('sessions'), tx.now - choose.below(30 * DAY)),
  ),
  deletion('delete attempt', 2, async (tx, choose) =>
    deleteAttempt(tx, await choose.anyId('attempts')),
  ),
  deletion('delete session', 2, async (tx, choose) =>
    deleteSession(tx, await choose.anyId('sessions')),
  ),
];
