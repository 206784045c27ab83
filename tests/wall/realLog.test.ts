import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { loadHistories } from '@logbook/client/problems/histories';
import { deleteRows } from '@logbook/client/store/deleteRows';
import { openDevice } from '@logbook/client/testing/device';
import { loadWall } from '@logbook/client/wall/loadWall';
import { countProbablyGone, loadProblemsUp } from '@logbook/client/wall/problemsUp';
import { DAY } from '@logbook/core/time';
import { expect, test } from 'vitest';
import { readLog } from '../../scripts/replay/readLog';
import { replayLog } from '../../scripts/replay/replayLog';

const LOG = join(import.meta.dirname, '../../../shared/logs/real-log.csv');

test.skipIf(!existsSync(LOG))('a real climber never returns to what is probably gone', async () => {
  const { logbook, clock } = await openDevice();
  await replayLog({ logbook, clock }, readLog(readFileSync(LOG, 'utf8')));
  const live = (...query) => logbook.read((db) => db.live(...query));
  const [harbour] = await live('gyms', `name = 'Harbour'`);
  const sessions = await live('sessions', 'true ORDER BY startedAt DESC');
  clock.now = sessions[0].endedAt + 10 * DAY;
  const upCount = (await logbook.read(loadProblemsUp, harbour)).length;
  expect(upCount).toBeLessThan(60);
  expect(await logbook.read(countProbablyGone, harbour.id)).toBe(271 - upCount);

  // Taking the sessions away, the last first, gives the logbook as it was before each.
  const wasUp = [];
  for (const session of sessions) {
    const attempts = await live('attempts', 'sessionId = ?', [session.id]);
    await logbook.write(deleteRows, 'attempts', attempts);
    clock.now = session.endedAt;
    const climbed = await logbook.read(
      loadHistories,
      attempts.map(({ problemId }) => problemId),
    );
    for (const { problem } of climbed.filter(({ stats }) => stats.attemptCount > 0)) {
      const { up } = await logbook.read(loadWall, problem.gymId, problem.areaId);
      wasUp.push(up.some((history) => history.problem.id === problem.id));
    }
  }
  expect(wasUp).toEqual(Array(173).fill(true));
});
