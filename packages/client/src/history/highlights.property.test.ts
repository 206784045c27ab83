import { ValidationError } from '@logbook/core/validation';
import { emptyDraft } from '@logbook/core/sessions/sessionDraft';
import { instantOn, noonOf } from '@logbook/core/sessions/sessionTimes';
import { DAY, MINUTE, localDay } from '@logbook/core/time';
import * as fc from 'fast-check';
import { expect, it } from 'vitest';
import { openDevice, seedGym } from '../../testing/device';
import { logAttempt, rateAttempt } from '../attempts/logAttempt';
import { addProblem } from '../problems/editProblem';
import { endSession } from '../sessions/endSession';
import { addAttempt, deleteAttempt, editAttempt } from './editAttempts';
import { deleteSession, retimeSession } from './editSessions';
import { enterSession } from './enterSession';
import { loadWholeHistory } from './historyList';
import { joinSessions, loadJoinable } from './joinSessions';

const PROBLEMS = 3;
const problem = fc.nat(PROBLEMS - 1);
const outcome = fc.constantFrom('fail', 'send', 'send');
const quality = fc.option(fc.integer({ min: 1, max: 5 }), { freq: 4 });
const pick = fc.nat(100);
const minutes = fc.integer({ min: -20, max: 20 });
const daysBack = fc.integer({ min: 1, max: 30 });
const step = (weight, kind, fields = {}) => ({
  weight,
  arbitrary: fc.record({ kind: fc.constant(kind), ...fields }),
});
const steps = fc.array(
  fc.oneof(
    step(12, 'log', { problem, outcome, quality }),
    step(3, 'end'),
    step(2, 'endTooSoon'),
    step(3, 'walkAway'),
    step(2, 'join', { pick }),
    step(3, 'edit', { pick, outcome, quality }),
    step(2, 'retime', { pick, minutes }),
    step(2, 'move', { pick, problem }),
    step(2, 'delete', { pick }),
    step(2, 'add', { pick, problem, outcome, quality, minutes }),
    step(1, 'addSession', { problem, outcome, daysBack }),
    step(1, 'moveSession', { pick, daysBack }),
    step(1, 'deleteSession', { pick }),
  ),
  { minLength: 10, maxLength: 40, size: 'max' },
);
const climbedBefore = fc.array(fc.constantFrom('no', 'no', 'no', 'tried', 'sent'), {
  minLength: PROBLEMS,
  maxLength: PROBLEMS,
});

/** The rules as a climber would apply them to a paper log, one attempt at a time. */
function naiveSummaries(paper, problems) {
  const log = paper.toSorted((a, b) => a.at - b.at || (a.id < b.id ? -1 : 1));
  const summaries = {};
  log.forEach((go, index) => {
    const summary = (summaries[go.sessionId] ??= { attempts: 0, sends: 0, listed: {} });
    summary.attempts++;
    if (go.outcome === 'fail') return;
    summary.sends++;
    const { climbedBefore } = problems.find(({ id }) => id === go.problemId);
    const earlier = log.slice(0, index).filter(({ problemId }) => problemId === go.problemId);
    const sends = earlier.filter(({ outcome }) => outcome === 'send');
    const ratings = sends.filter((send) => send.sessionId !== go.sessionId && send.quality);
    if (earlier.length === 0 && climbedBefore === 'no') summary.listed[go.problemId] = 'flash';
    else if (sends.length === 0 && climbedBefore !== 'sent') {
      summary.listed[go.problemId] = 'firstSend';
    } else if (ratings.length > 0 && ratings.every((send) => go.quality > send.quality)) {
      summary.listed[go.problemId] ??= 'improvedSend';
    }
  });
  return summaries;
}

async function storedSummaries(logbook) {
  const summaries = {};
  for (const { session, tally, highlights } of await logbook.read(loadWholeHistory)) {
    const listed = Object.fromEntries(highlights.map((h) => [h.history.problem.id, h.kind]));
    expect(Object.keys(listed)).toHaveLength(highlights.length);
    summaries[session.id] = { attempts: tally.attempts, sends: tally.sends, listed };
  }
  return summaries;
}

/** Runs a step on the logbook and, unless it is refused, on the paper log that it returns. */
async function perform({ logbook, clock }, problems, paper, { kind, outcome, quality, ...step }) {
  const problem = problems[step.problem]?.id;
  const picked = paper[step.pick % paper.length];
  const nearby = picked && picked.at + step.minutes * MINUTE;
  const afterOthersOfMinute = () => {
    const taken = paper.filter(
      (go) => go.sessionId === picked.sessionId && Math.abs(go.at - nearby) < MINUTE / 2,
    );
    return Math.max(nearby, ...taken.map(({ at }) => at + 1));
  };
  const day = step.daysBack && localDay(clock.now - step.daysBack * DAY);
  const changed = (fields) => paper.map((go) => (go === picked ? { ...go, ...fields } : go));
  const added = ({ id, sessionId: partId }, at) => {
    const sessionId = (picked ?? paper.find((go) => go.partId === partId))?.sessionId ?? partId;
    return [...paper, { id, partId, sessionId, problemId: problem, outcome, quality, at }];
  };
  if ('pick' in step && !picked) return paper;
  switch (kind) {
    case 'log': {
      clock.now += 3 * MINUTE;
      const { attempt } = await logbook.write(logAttempt, problem, outcome);
      await logbook.write(rateAttempt, attempt.id, quality);
      return added(attempt, clock.now);
    }
    case 'endTooSoon':
      await logbook.write(endSession);
      return paper;
    case 'join': {
      const [neighbour] = await logbook.read(loadJoinable, picked.sessionId);
      if (!neighbour) return paper;
      const both = [picked.sessionId, neighbour.entry.session.id];
      const linkedId = await logbook.write(joinSessions, ...both);
      const sessionId = both.find((id) => id !== linkedId);
      return paper.map((go) => (go.sessionId === linkedId ? { ...go, sessionId } : go));
    }
    case 'end':
    case 'walkAway':
      if (kind === 'end') await logbook.write(endSession);
      clock.now += DAY;
      return paper;
    case 'edit':
      await logbook.write(editAttempt, picked.id, { outcome, quality });
      return changed({ outcome, quality });
    case 'retime':
      await logbook.write(editAttempt, picked.id, { at: nearby });
      return step.minutes === 0 ? paper : changed({ at: afterOthersOfMinute() });
    case 'move':
      await logbook.write(editAttempt, picked.id, { problem });
      return changed({ problemId: problem });
    case 'delete':
      await logbook.write(deleteAttempt, picked.id);
      return paper.filter((go) => go !== picked);
    case 'add': {
      const input = { problem, outcome, quality, at: nearby };
      return added(await logbook.write(addAttempt, picked.sessionId, input), afterOthersOfMinute());
    }
    case 'addSession': {
      const sessionId = await logbook.write(enterSession, {
        ...emptyDraft(problems[0].gymId, clock.now),
        times: { day, start: 360, length: null },
        rows: [{ key: 1, problem, goes: 1, sent: outcome === 'send' }],
      });
      const [attempt] = await logbook.read((db) =>
        db.liveWith('attempts', 'sessionId', [sessionId]),
      );
      return added(attempt, instantOn(day, 360));
    }
    case 'moveSession': {
      await logbook.write(retimeSession, picked.sessionId, { day });
      const moved = paper.filter((go) => go.sessionId === picked.sessionId);
      const shift = noonOf(day) - noonOf(localDay(Math.min(...moved.map(({ at }) => at))));
      return paper.map((go) => (moved.includes(go) ? { ...go, at: go.at + shift } : go));
    }
    case 'deleteSession':
      await logbook.write(deleteSession, picked.sessionId);
      return paper.filter((go) => go.sessionId !== picked.sessionId);
  }
}

it('lists flashes, first sends and improved sends as a paper log would, after any edits', async () => {
  const seen = { flash: 0, firstSend: 0, improvedSend: 0 };
  const property = fc.asyncProperty(climbedBefore, steps, async (befores, steps) => {
    const device = await openDevice();
    const { logbook } = device;
    const { gym, blue } = await logbook.write(seedGym);
    const problems = await Promise.all(
      befores.map((climbedBefore) =>
        logbook.write(addProblem, { gymId: gym.id, gradeLevelId: blue.id, climbedBefore }),
      ),
    );
    // Otherwise a problem would count as added by its first attempt, and go with its last.
    device.clock.now += MINUTE;
    let paper = [];
    for (const step of steps) {
      paper = await perform(device, problems, paper, step).catch((error) => {
        if (
          error instanceof ValidationError &&
          /hasn’t come yet|already have|first\.$/.test(error.message)
        )
          return paper;
        throw error;
      });
      expect(await storedSummaries(logbook)).toEqual(naiveSummaries(paper, problems));
    }
    const summaries = Object.values(naiveSummaries(paper, problems));
    expect(await logbook.read((db) => db.count('sessions', 'mergedInto IS NULL'))).toBe(
      summaries.length,
    );
    for (const kind of summaries.flatMap(({ listed }) => Object.values(listed))) seen[kind]++;
    await logbook.close();
  });
  await fc.assert(property, { numRuns: 60 });
  expect(Math.min(...Object.values(seen))).toBeGreaterThan(10);
});
