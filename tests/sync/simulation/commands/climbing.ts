import { logAttempt, rateAttempt, undoAttempt } from '@logbook/client/attempts/logAttempt';
import { loadDeck } from '@logbook/client/deck/deck';
import { draftCard } from '@logbook/client/deck/draftCard';
import { logCard, moveToKnown } from '@logbook/client/deck/logCard';
import { autoEndSessions, endSession } from '@logbook/client/sessions/endSession';
import { loadOpenSession } from '@logbook/client/sessions/openSession';
import { saveSettings, setAutoEndMinutes } from '@logbook/client/settings/settings';
import { command, deletion } from './command';

export const climbing = [
  command('log', 22, async (tx, choose, memory) => {
    const gymId = (await loadOpenSession(tx))?.session.gymId ?? (await choose.anyId('gyms'));
    memory.logged = await logAttempt(tx, await choose.problemAt(gymId), choose.outcome());
  }),
  command('log a new card, then "Same one"', 2, async (tx, choose) => {
    const gymId = (await loadOpenSession(tx))?.session.gymId ?? (await choose.anyId('gyms'));
    const [deck, fields] = [await loadDeck(tx, gymId), await choose.draft(gymId)];
    const ports = { clock: () => tx.now, newId: tx.newId };
    const level = await tx.get('gradeLevels', fields.gradeLevelId);
    const card = draftCard({ fields, photo: null }, { level, area: null }, ports);
    const logged = logCard(deck, card, choose.outcome(), ports);
    await logged.command(tx);
    if (deck.top) await moveToKnown(deck, logged, deck.top).command(tx);
  }),
  command('rate', 6, async (tx, choose) =>
    rateAttempt(tx, await choose.anyId('attempts'), 1 + choose.below(5)),
  ),
  deletion('undo', 3, async (tx, _, { logged }) => logged && undoAttempt(tx, logged)),
  command('end session', 3, (tx) => endSession(tx)),
  command('auto-end', 1, (tx) => autoEndSessions(tx)),
  command('set auto-end', 1, (tx, choose) => setAutoEndMinutes(tx, choose.pick([1, 60, 180]))),
  command('set grade scale', 1, (tx, choose) =>
    saveSettings(tx, { gradeScale: choose.pick(['V', 'Font'] as const) }),
  ),
];
