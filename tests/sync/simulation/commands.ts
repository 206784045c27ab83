import { logAttempt, rateAttempt, undoAttempt } from '@logbook/client/attempts/logAttempt';
import { previewRestore, restoreBackup } from '@logbook/client/backup/restore';
import { removeGradingSystem } from '@logbook/client/grading/removeGrades';
import { saveGradingSystem } from '@logbook/client/grading/saveGradingSystem';
import { archiveGym, unarchiveGym } from '@logbook/client/gyms/archiveGym';
import { addArea } from '@logbook/client/gyms/areas';
import { removeGym } from '@logbook/client/gyms/removeGym';
import { saveGym } from '@logbook/client/gyms/saveGym';
import { addAttempt, deleteAttempt, editAttempt } from '@logbook/client/history/editAttempts';
import { addPastSession, deleteSession, moveSession } from '@logbook/client/history/editSessions';
import { importLog } from '@logbook/client/import/importLog';
import { undoImport } from '@logbook/client/import/undoImport';
import { setPhoto } from '@logbook/client/photos/problemPhoto';
import { archiveProblems, unarchiveProblems } from '@logbook/client/problems/archive';
import { addProblem, editProblem, setDismissed } from '@logbook/client/problems/editProblem';
import { mergeProblems, separateProblems } from '@logbook/client/problems/mergeProblems';
import { removeProblems } from '@logbook/client/problems/removeProblems';
import { tagProblems } from '@logbook/client/problems/tags';
import { autoEndSessions, endSession } from '@logbook/client/sessions/endSession';
import { loadOpenSession } from '@logbook/client/sessions/openSession';
import { setAutoEndMinutes } from '@logbook/client/settings/settings';
import { logOf } from '@logbook/client/testing/transfers';
import * as views from '@logbook/client/views/savedViews';
import { DAY } from '@logbook/core/time';
import { ignoreProgress } from '@logbook/core/transfer/progress';

const JPEG = Uint8Array.of(0xff, 0xd8, 0xff, 0xd9);

/**
 * The app's commands, each with how often it is tried. `run` gets a transaction, the `choices` and
 * the device's `memory`. Only a command marked `deletes` may take an attempt away.
 */
const command = (name, weight, run) => ({ name, weight, run, deletes: false });
const deletion = (name, weight, run) => ({ name, weight, run, deletes: true });

const climbing = [
  command('log', 22, async (tx, choose, memory) => {
    const gymId = (await loadOpenSession(tx))?.session.gymId ?? (await choose.anyId('gyms'));
    memory.logged = await logAttempt(tx, await choose.problemAt(gymId), choose.outcome());
  }),
  command('rate', 6, async (tx, choose) =>
    rateAttempt(tx, await choose.anyId('attempts'), 1 + choose.below(5)),
  ),
  deletion('undo', 3, async (tx, _, { logged }) => logged && undoAttempt(tx, logged)),
  command('end session', 3, (tx) => endSession(tx)),
  command('auto-end', 1, (tx) => autoEndSessions(tx)),
  command('set auto-end', 1, (tx, choose) => setAutoEndMinutes(tx, choose.pick([1, 60, 180]))),
];

const history = [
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

const problems = [
  command('add problem', 2, async (tx, choose) =>
    addProblem(tx, await choose.draft(await choose.anyId('gyms'))),
  ),
  command('edit problem', 3, async (tx, choose) => {
    const { id, gymId } = await choose.any('problems');
    const { gradeLevelId, areaId } = await choose.draft(gymId);
    await editProblem(tx, id, { gradeLevelId, areaId, note: choose.name() });
  }),
  command('edit one field', 8, async (tx, choose) => {
    // Among the first few, so that devices often edit the same row.
    const [problem] = choose.shuffle((await choose.all('problems')).slice(0, 2));
    const field = choose.pick(['label', 'note', 'holdColor', 'secondHoldColor']);
    const value = choose.chance(0.2) ? null : choose.name();
    if (problem) await editProblem(tx, problem.id, { [field]: value });
  }),
  command('set photo', 3, async (tx, choose) => {
    const files = choose.chance(0.8) ? { full: JPEG, thumbnail: JPEG } : null;
    await setPhoto(tx, await choose.anyId('problems'), files);
  }),
  command('dismiss', 1, async (tx, choose) =>
    setDismissed(tx, await choose.anyId('problems'), choose.chance(0.7)),
  ),
  command('tag', 1, async (tx, choose) =>
    tagProblems(tx, await choose.someIds('problems'), choose.name()),
  ),
  command('reset wall', 1, async (tx, choose, memory) => {
    memory.archived = await archiveProblems(tx, await choose.someIds('problems'));
  }),
  command('undo wall reset', 1, (tx, _, { archived = [] }) => unarchiveProblems(tx, archived)),
  command('merge', 4, async (tx, choose) => {
    // Among the first few, so that devices often merge the same pair in opposite directions.
    const first = (await choose.all('problems', 'gymId = ?', await choose.anyId('gyms'))).slice(
      0,
      3,
    );
    const [duplicate, into] = choose.shuffle(first);
    if (into) await mergeProblems(tx, duplicate.id, into.id);
  }),
  command('separate', 1, async (tx, choose) =>
    separateProblems(tx, await choose.anyId('problems')),
  ),
  deletion('delete problem', 3, async (tx, choose) =>
    removeProblems(tx, [await choose.anyId('problems')]),
  ),
];

const gyms = [
  command('add gym', 3, async (tx, choose) => {
    const system = choose.chance(0.3) ? 'Colours' : await choose.anyId('gradingSystems');
    await saveGym(tx, null, { name: choose.name(), system, areas: [{ id: null, name: 'Cave' }] });
  }),
  command('edit gym', 2, async (tx, choose) => {
    const { id, systemId } = await choose.any('gyms');
    const removedAreaIds = await choose.someIds('areas', 'gymId = ?', id);
    await saveGym(tx, id, { name: choose.name(), system: systemId, removedAreaIds });
  }),
  command('change system', 1, async (tx, choose) => {
    const { id, name } = await choose.any('gyms');
    const { systemId: system, label } = await choose.any('gradeLevels');
    const levelMapping = Object.fromEntries(
      (await choose.all('gradeLevels')).map((level) => [level.id, label]),
    );
    await saveGym(tx, id, { name, system, levelMapping });
  }),
  command('add area', 1, async (tx, choose) =>
    addArea(tx, await choose.anyId('gyms'), choose.name()),
  ),
  command('archive gym', 1, async (tx, choose) => archiveGym(tx, await choose.anyId('gyms'))),
  command('unarchive gym', 1, async (tx, choose) => unarchiveGym(tx, await choose.anyId('gyms'))),
  deletion('delete gym', 2, async (tx, choose) => removeGym(tx, await choose.anyId('gyms'))),
  command('add system', 1, (tx, choose) =>
    saveGradingSystem(tx, null, { name: choose.name(), levels: ['A', 'B'].map(choose.level) }),
  ),
  command('edit system', 3, async (tx, choose) => {
    const { id, name } = await choose.any('gradingSystems');
    const [first, ...others] = choose.shuffle(await choose.all('gradeLevels', 'systemId = ?', id));
    const levels = [...others, choose.level(choose.name())];
    const removedLevelIds = first && choose.chance(0.7) ? [first.id] : [];
    await saveGradingSystem(tx, id, { name, levels, removedLevelIds });
  }),
  command('delete system', 3, async (tx, choose) =>
    removeGradingSystem(tx, await choose.anyId('gradingSystems')),
  ),
];

const savedViews = [
  command('save view', 2, async (tx, choose) => {
    const gymId = await choose.anyId('gyms');
    await views.saveView(tx, gymId, choose.name(), await choose.view(gymId));
  }),
  command('edit view', 1, async (tx, choose) => {
    const gymId = await choose.anyId('gyms');
    await views.updateView(tx, gymId, await choose.anyId('savedViews'), await choose.view(gymId));
  }),
  command('rename view', 1, async (tx, choose) =>
    views.renameView(tx, await choose.anyId('savedViews'), choose.name()),
  ),
  command('reorder views', 1, async (tx, choose) =>
    views.reorderViews(tx, choose.shuffle(await choose.someIds('savedViews'))),
  ),
  command('delete view', 1, async (tx, choose) =>
    views.deleteView(tx, await choose.anyId('savedViews')),
  ),
];

const transfers = [
  command('import', 2, async (tx, choose) => {
    const gym = choose.pick(['Harbour', choose.name()]);
    const row = () =>
      `2026-03-0${1 + choose.below(2)},${gym},${choose.pick(['Blue', 'Red', 'Black'])},Cave,2,send`;
    const csv = ['date,gym,grade,area,attempts,outcome', row(), row(), row()].join('\n');
    await importLog(tx, 'log.csv', await logOf(csv), {}, ignoreProgress);
  }),
  deletion('undo import', 4, (tx) => undoImport(tx, ignoreProgress)),
  command('restore backup', 5, async (tx, choose) => {
    const backup = choose.backup();
    const { deleted } = await previewRestore(tx, backup, ignoreProgress);
    await restoreBackup(
      tx,
      backup,
      new Set(choose.some(deleted).map(({ id }) => id)),
      ignoreProgress,
    );
  }),
];

export const commands = [
  ...climbing,
  ...history,
  ...problems,
  ...gyms,
  ...savedViews,
  ...transfers,
];
