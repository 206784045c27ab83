import { setPhoto } from '@logbook/client/photos/problemPhoto';
import {
  archiveProblems,
  putBackOnWall,
  unarchiveProblems,
} from '@logbook/client/problems/archive';
import { addProblem, editProblem, setDismissed } from '@logbook/client/problems/editProblem';
import { mergeProblems, separateProblems } from '@logbook/client/problems/mergeProblems';
import { removeProblems } from '@logbook/client/problems/removeProblems';
import { tagProblems } from '@logbook/client/problems/tags';
import * as views from '@logbook/client/views/savedViews';
import { resetWall, undoWallReset } from '@logbook/client/wall/resetWall';
import { setWallPhoto } from '@logbook/client/wall/wallPhoto';
import { photoFiles } from '@logbook/client/testing/photoFiles';
import { pinFields } from '@logbook/core/wall/pins';
import { command, deletion } from './command';

const JPEG = Uint8Array.of(0xff, 0xd8, 0xff, 0xd9);

export const problems = [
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
  command('archive', 1, async (tx, choose, memory) => {
    memory.archived = await archiveProblems(tx, await choose.someIds('problems'));
  }),
  command('undo archive', 1, (tx, _, { archived = [] }) => unarchiveProblems(tx, archived)),
  command('put back on the wall', 1, async (tx, choose) =>
    putBackOnWall(tx, await choose.someIds('problems')),
  ),
  command('set wall photo', 2, async (tx, choose) =>
    setWallPhoto(tx, await choose.anyId('areas'), choose.chance(0.8) ? photoFiles() : null),
  ),
  command('pin', 2, async (tx, choose) => {
    const photo = await choose.any('wallPhotos');
    const { id: areaId, gymId } = await tx.get('areas', photo.areaId);
    const pin = pinFields({ photo, x: choose.below(10) / 10, y: 0.5 });
    await editProblem(tx, await choose.anyId('problems', 'gymId = ?', gymId), { areaId, ...pin });
  }),
  command('reset wall', 1, async (tx, choose, memory) => {
    const areaId = await choose.anyId('areas');
    const some = () => choose.someIds('problems', 'areaId = ?', areaId);
    const photo = choose.chance(0.5) ? { areaId, files: photoFiles() } : undefined;
    memory.reset = await resetWall(tx, { goneIds: await some(), stillUpIds: await some(), photo });
  }),
  command('undo wall reset', 1, async (tx, _, { reset }) => reset && undoWallReset(tx, reset)),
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

export const savedViews = [
  command('save view', 3, async (tx, choose) => {
    const gymId = await choose.anyId('gyms');
    await views.saveView(tx, gymId, choose.name(), await choose.view(gymId));
  }),
  command('edit view', 2, async (tx, choose) => {
    const gymId = await choose.anyId('gyms');
    await views.updateView(tx, gymId, await choose.anyId('savedViews'), await choose.view(gymId));
  }),
  command('rename view', 2, async (tx, choose) =>
    views.renameView(tx, await choose.anyId('savedViews'), choose.name()),
  ),
  command('reorder views', 1, async (tx, choose) =>
    views.reorderViews(tx, choose.shuffle(await choose.someIds('savedViews'))),
  ),
  command('delete view', 1, async (tx, choose) =>
    views.deleteView(tx, await choose.anyId('savedViews')),
  ),
];
