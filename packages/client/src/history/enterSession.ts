import type { Attempt } from '@logbook/core/entities/entities';
import type { PlacedProblem } from '@logbook/core/problems/history';
import { newProblem } from '@logbook/core/problems/newProblem';
import type { Span } from '@logbook/core/sessions/lifecycle';
import {
  countGoes,
  knownProblemIds,
  outcomesOf,
  placeRows,
  sessionDraft,
  type PlacedRow,
  type SessionDraft,
} from '@logbook/core/sessions/sessionDraft';
import { sessionTimes, type SessionTimes } from '@logbook/core/sessions/sessionTimes';
import { lastAttemptTime } from '@logbook/core/sessions/summary';
import { localDay } from '@logbook/core/time';
import { ValidationError, validate } from '@logbook/core/validation';
import { loadGymLayout } from '../gyms/currentGym';
import { loadHistories } from '../problems/histories';
import type { DeviceSlot } from '../store/deviceSlot';
import { loadMerges } from '../store/merges';
import { deletedElsewhere, type Reader } from '../store/Reader';
import type { Writer } from '../store/Writer';
import { backdateProblems, changeAttempts, partIdAt, sessionToAmend } from './amendments';
import { checkNoOverlap, checkPast, endFor, loadStart } from './placing';

/** What has been entered so far, for a session by its id or, with null, for a new one. */
function draftSlot(sessionId: string | null): DeviceSlot<SessionDraft> {
  return { key: `sessionDraft:${sessionId ?? 'new'}`, schema: sessionDraft };
}

export function loadSessionDraft(
  db: Reader,
  sessionId: string | null,
): Promise<SessionDraft | null> {
  return db.recall(draftSlot(sessionId));
}

/** Keeps a draft through a restart. One with no rows is forgotten, so its day doesn't linger. */
export function keepSessionDraft(
  tx: Writer,
  sessionId: string | null,
  draft: SessionDraft | null,
): Promise<void> {
  return tx.remember(
    draftSlot(sessionId),
    draft?.rows.length ? validate(sessionDraft, draft) : null,
  );
}

/** A draft's known problems, by the ids that it has for them. A deleted one is null. */
export async function loadKnownProblems(
  db: Reader,
  ids: string[],
): Promise<Record<string, PlacedProblem | null>> {
  const [histories, merges] = await Promise.all([
    loadHistories(db, ids),
    loadMerges(db, 'problems'),
  ]);
  const byKeptId = new Map(histories.map((history) => [history.problem.id, history]));
  return Object.fromEntries(ids.map((id) => [id, byKeptId.get(merges.keptId(id)) ?? null]));
}

async function placeSession(db: Reader, times: SessionTimes, attemptCount: number): Promise<Span> {
  const room = attemptCount - 1;
  const startedAt = await loadStart(db, times, room);
  checkPast(db, startedAt, 0);
  const span = { startedAt, endedAt: endFor(startedAt, room, times.length) };
  if (times.start !== null) await checkNoOverlap(db, 'start', span);
  return span;
}

/** Why a new session couldn't be saved at these times, so that it is said before the rows are entered. */
export async function loadTimesError(db: Reader, times: SessionTimes): Promise<string | null> {
  try {
    await placeSession(db, validate(sessionTimes, times), 1);
    return null;
  } catch (error) {
    if (error instanceof ValidationError) return error.message;
    throw error;
  }
}

async function loadRows(db: Reader, draft: SessionDraft): Promise<PlacedRow[]> {
  const layout = await loadGymLayout(db, draft.gymId);
  if (!layout) throw deletedElsewhere();
  const rows = placeRows(draft, layout, await loadKnownProblems(db, knownProblemIds(draft)));
  if (rows.length === 0) throw new ValidationError('Add a problem first.');
  return rows;
}

/** Stores rows as attempts with no times: a millisecond apart, which keeps their order. */
async function storeRows(
  tx: Writer,
  rows: PlacedRow[],
  sessionId: string,
  firstAt: number,
): Promise<void> {
  const setDate = localDay(firstAt);
  const created = new Map(
    rows.flatMap(({ problem, placed, described, again }) => {
      if (!described || again) return [];
      const fields = newProblem({ ...described, gymId: placed.problem.gymId, setDate }, tx.now);
      return [[problem, tx.build('problems', fields)]];
    }),
  );
  const attempts: Attempt[] = [];
  for (const row of rows) {
    const problemId = (created.get(row.problem) ?? row.placed.problem).id;
    for (const outcome of outcomesOf(row)) {
      const when = { at: firstAt + attempts.length, timeKnown: false };
      attempts.push(
        tx.build('attempts', { sessionId, problemId, outcome, quality: null, ...when }),
      );
    }
  }
  await tx.put('problems', Array.from(created.values()));
  await tx.put('attempts', attempts);
  await backdateProblems(tx, attempts);
}

/** Stores a session that is entered afterwards, already ended. Returns its id. */
export async function enterSession(tx: Writer, input: SessionDraft): Promise<string> {
  const draft = validate(sessionDraft, input);
  const { gymId, times } = draft;
  const rows = await loadRows(tx, draft);
  const session = await tx.insert('sessions', {
    ...(await placeSession(tx, times, countGoes(rows))),
    gymId,
    state: 'ended',
    startKnown: times.start !== null,
    lengthKnown: times.length !== null,
  });
  await storeRows(tx, rows, session.id, session.startedAt);
  await keepSessionDraft(tx, null, null);
  return session.id;
}

/** Adds a draft's rows to a session, after its last attempt. Returns its id. */
export async function addToSession(
  tx: Writer,
  sessionId: string,
  input: SessionDraft,
): Promise<string> {
  const entry = await sessionToAmend(tx, sessionId);
  const rows = await loadRows(tx, { ...validate(sessionDraft, input), gymId: entry.session.gymId });
  const firstAt = lastAttemptTime(entry) + 1;
  const partId = partIdAt(entry, firstAt);
  await changeAttempts(tx, partId, () => storeRows(tx, rows, partId, firstAt));
  await keepSessionDraft(tx, sessionId, null);
  return entry.session.id;
}
