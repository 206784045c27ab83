import { DAY, MINUTE } from '@logbook/core/time';
import { logAttempt, rateAttempt } from '../src/attempts/logAttempt';
import { loadSummary } from '../src/history/summaries';
import { endSession } from '../src/sessions/endSession';
import { openDevice, seedGym } from './device';
import { nodeSql } from './nodeSql';

/** A logbook with the seeded gym, and a short way to climb sessions there. */
export async function openHistory(sql = nodeSql()) {
  const { logbook, clock } = await openDevice({ sql });
  const seeded = await logbook.write(seedGym);
  const ids = {};
  const edit = (entity, id, patch) =>
    logbook.write(async (tx) => tx.update(entity, [await tx.get(entity, id)], patch));
  /** Logs goes such as "red1- red1+4", a minute apart: a fail on a Red, then a four-star send. */
  async function log(goes, at = seeded) {
    for (const go of goes.split(' ')) {
      const [, name, level, sign, stars] = /^(([a-z]+)\d*)([+-])(\d)?$/.exec(go);
      const target = ids[name] ?? { gymId: at.gym.id, gradeLevelId: at[level].id };
      clock.now += MINUTE;
      const { attempt } = await logbook.write(logAttempt, target, sign === '+' ? 'send' : 'fail');
      if (stars) await logbook.write(rateAttempt, attempt.id, Number(stars));
      ids[name] = attempt.problemId;
    }
  }
  /** A whole session, by default a day after the last. Gives its id. */
  async function climb(goes, { at = seeded, after = DAY } = {}) {
    clock.now += after;
    await log(goes, at);
    return logbook.write(endSession);
  }
  const summary = (id) => logbook.read(loadSummary, id);
  const headline = async (id) => (await summary(id)).headline;
  return { logbook, clock, ...seeded, ids, edit, log, climb, summary, headline };
}
