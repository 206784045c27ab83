import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { logAttempt, rateAttempt, undoAttempt } from '@logbook/client/attempts/logAttempt';
import { selectGym } from '@logbook/client/gyms/currentGym';
import { setSessionNote } from '@logbook/client/history/editSessions';
import { setPhoto } from '@logbook/client/photos/problemPhoto';
import { archiveProblems } from '@logbook/client/problems/archive';
import { addProblem } from '@logbook/client/problems/editProblem';
import { mergeProblems } from '@logbook/client/problems/mergeProblems';
import { endSession } from '@logbook/client/sessions/endSession';
import { saveSettings } from '@logbook/client/settings/settings';
import type { Writer } from '@logbook/client/store/Writer';
import { seedGym } from '@logbook/client/testing/device';
import { backupOf, exportOf } from '@logbook/client/testing/transfers';
import { saveView } from '@logbook/client/views/savedViews';
import { setWallPhoto } from '@logbook/client/wall/wallPhoto';
import { UP_NEXT } from '@logbook/core/views/definition';
import { startTestServer } from '@logbook/server/testing/server';
import { encode } from 'jpeg-js';
import { backup } from '../../apps/server/src/operations/backup';
import { Phone } from '../account/phone';
import { loadWhole } from './contents';
import { recordCalls } from './recordCalls';

const picture = (side: number) =>
  encode({ width: side, height: side, data: Buffer.alloc(4 * side * side, '2f6fd6ff', 'hex') })
    .data;

/** Some of every entity, a merge and a tombstone. Returns a problem. */
async function fill(tx: Writer) {
  await seedGym(tx, 'Harbour');
  const { gym, blue, red, cave } = await seedGym(tx, '東京の壁');
  await selectGym(tx, gym.id);
  await saveSettings(tx, { autoEndMinutes: 90, gradeScale: 'Font' });
  await tx.update('gyms', [gym], { holdsShowGrade: true, stayUpWeeks: null });
  await tx.update('gradeLevels', [red], { equivalent: 'V4' });
  const wall = await setWallPhoto(tx, cave.id, { full: picture(48), thumbnail: picture(8) });
  const add = (fields = {}) => addProblem(tx, { gymId: gym.id, gradeLevelId: blue.id, ...fields });
  const project = await add({
    gradeLevelId: red.id,
    areaId: cave.id,
    label: 'Überhang 🧗',
    holdColor: 'Pink',
    tags: ['dyno', 'سقف'],
    note: 'Left heel,\nthen "bump"',
    climbedBefore: 'tried',
    secondHoldColor: 'White',
    position: 'left',
    wallPhotoId: wall.id,
    pinX: 2500,
    pinY: 6000,
  });
  const [duplicate, stripped] = [await add(), await add()];
  await setPhoto(tx, project.id, { full: picture(32), thumbnail: picture(8) });
  await logAttempt(tx, duplicate.id, 'fail');
  await rateAttempt(tx, (await logAttempt(tx, stripped.id, 'send')).attempt.id, 4);
  await undoAttempt(tx, await logAttempt(tx, project.id, 'send'));
  await setSessionNote(tx, await endSession(tx), 'Tired, but the heel held');
  await mergeProblems(tx, duplicate.id, project.id);
  await archiveProblems(tx, [stripped.id]);
  const filter = { ...UP_NEXT.filter, areaIds: [cave.id], attemptsMin: 1 };
  await saveView(tx, gym.id, 'Projects', { filter, sort: { field: 'attempts', dir: 'desc' } });
  return project;
}

/** Keeps a signed-in device that has an attempt still to sync, its backup, and its server's. */
export async function writeFixtures(folder: string) {
  const server = await startTestServer();
  const phone = await new Phone(server.fetch).launch();
  await phone.accounts.admit('https://home.example', await server.signIn('climber@example.com'));
  const { logbook } = (await phone.reach('open')).opened;
  const project = await logbook.write(fill);
  await phone.sync();
  await logbook.write(logAttempt, project.id, 'fail');

  // Fails if the folder exists: a released version's fixtures are never rewritten.
  mkdirSync(folder);
  writeFileSync(join(folder, 'backup.zip'), await backupOf(logbook));
  writeFileSync(join(folder, 'export.csv'), await exportOf(logbook));
  writeFileSync(join(folder, 'contents.json'), JSON.stringify(await logbook.read(loadWhole)));
  await phone.accounts.stop();
  for (const name of phone.fileNames()) {
    writeFileSync(join(folder, `${name}.gz`), gzipSync(readFileSync(phone.pathOf(name))));
  }
  await (await phone.launch()).sync();
  await backup(server.database, join(folder, 'server.backup.gz'));
  writeFileSync(join(folder, 'calls.json'), JSON.stringify(await recordCalls(server, fill)));
  await server.close();
}
