import type { Attempt, Problem, Session } from '../../entities/entities';
import { mergesAmong } from '../../entities/merges';
import { endAfterLastAttempt } from '../../sessions/lifecycle';
import { forEachInChunks, pauseAt, type ProgressCallback } from '../../transfer/progress';
import type { FileClimb, FileProblem, FileSession } from '../climbLog';
import { localDayNumber } from '../reading/calendar';
import type { FiledClimb } from './fingerprint';
import type { HeldClimb } from './heldClimbs';
import type { ClimbMatches } from './matchClimbs';
import type { Held, NewRows } from './NewRows';

interface AttemptPlanning {
  held: Held;
  rows: NewRows;
  filed: Map<FileClimb, FiledClimb>;
  matches: ClimbMatches;
  problems: Map<FileProblem, Problem>;
}

/** Makes the attempts of the rows that are new or corrected, and the sessions that they need. */
export class AttemptPlanner {
  /** The attempts of new rows, as opposed to corrected ones. */
  readonly fresh: Attempt[] = [];
  private readonly planning: AttemptPlanning;
  /** For each ended session, by its id and by its gym and day, the id that it is shown under. */
  private readonly endedIds = new Map<string, string>();
  /** The time of the last attempt, by the id of a session or a problem. */
  private readonly lastAt = new Map<string, number>();

  constructor(planning: AttemptPlanning) {
    this.planning = planning;
  }

  async plan(sessions: FileSession[], onProgress: ProgressCallback): Promise<void> {
    const { held } = this.planning;
    const merges = mergesAmong(held.sessions);
    await forEachInChunks(
      held.sessions,
      pauseAt(onProgress, 0),
      ({ id, gymId, startedAt, state }) => {
        if (state !== 'ended') return;
        for (const key of [id, `${gymId} ${localDayNumber(startedAt)}`])
          this.endedIds.set(key, merges.keptId(id));
      },
    );
    await forEachInChunks(held.attempts, pauseAt(onProgress, 0), ({ sessionId, at }) =>
      this.note(merges.keptId(sessionId), at),
    );
    for (const [index, session] of sessions.entries()) {
      await this.planSession(session, pauseAt(onProgress, index / sessions.length));
    }
  }

  private note(id: string, at: number): void {
    if (at > (this.lastAt.get(id) ?? -1)) this.lastAt.set(id, at);
  }

  /** The attempts that a row stands for, unless its date or gym was corrected. */
  private heldAtSameTime(climb: FileClimb): HeldClimb['attempts'] | undefined {
    if (this.planning.matches.corrections.get(climb)?.changesGym) return undefined;
    const filed = this.planning.filed.get(climb);
    const held = filed && this.planning.matches.pairs.get(filed);
    return held?.time === filed?.time ? held?.attempts : undefined;
  }

  private isWanted(climb: FileClimb): boolean {
    const { filed, matches } = this.planning;
    const one = filed.get(climb);
    return !one || !matches.pairs.has(one) || matches.corrections.get(climb)?.choice === 'apply';
  }

  private async planSession(session: FileSession, pause: ProgressCallback): Promise<void> {
    const { rows, problems } = this.planning;
    await pause(0);
    const wanted = session.climbs.filter((climb) => this.isWanted(climb));
    const fresh = wanted.filter((climb) => !this.heldAtSameTime(climb));
    for (const climb of fresh.length < wanted.length ? wanted : []) {
      const old = this.heldAtSameTime(climb);
      if (old) this.addGoes(climb, old[0].sessionId, old[0].at, old);
    }
    const [first] = fresh;
    const gymId = first && problems.get(first.problem)?.gymId;
    if (!first || gymId === undefined) return;

    const [known] = session.climbs.flatMap((climb) => this.heldAtSameTime(climb)?.[0] ?? []);
    const heldId = this.endedIds.get(
      known?.sessionId ?? (session.isWholeDay ? `${gymId} ${first.day}` : ''),
    );
    // Attempts with only a day follow each other from noon, or sooner if today's noon is still to come.
    const latest = rows.now - fresh.reduce((sum, { fails, sends }) => sum + fails + sends, 0);
    const start =
      !first.timed && localDayNumber(latest) === first.day ? Math.min(first.at, latest) : first.at;
    const added: Session | null = heldId
      ? null
      : rows.add('sessions', {
          gymId,
          startedAt: session.startedAt ?? start,
          endedAt: session.endedAt,
          state: 'ended',
          note: session.note,
          startKnown: session.startKnown,
          lengthKnown: session.lengthKnown,
        });
    const id = heldId ?? added?.id ?? '';
    await forEachInChunks(fresh, pause, (climb) =>
      this.addGoes(climb, id, climb.timed ? climb.at : (this.lastAt.get(id) ?? start - 1) + 1),
    );
    if (added) added.endedAt ??= endAfterLastAttempt(this.lastAt.get(id) ?? start);
  }

  /**
   * A row's tries are a millisecond apart, to keep their order. Those that replace others stay
   * within their times, and keep their ratings.
   */
  private addGoes(climb: FileClimb, sessionId: string, from: number, old: Attempt[] = []): void {
    const { rows, filed, problems, matches } = this.planning;
    const isFresh = matches.corrections.get(climb)?.choice !== 'apply';
    const problemId = problems.get(climb.problem)?.id ?? '';
    const start = Math.max(from, this.lastAt.get(problemId) ?? 0);
    const tries = climb.fails + climb.sends;
    const until = old.at(-1)?.at ?? start + tries - 1;
    for (let index = 0; index < tries; index++) {
      const isLast = index === tries - 1;
      const attempt = rows.add('attempts', {
        sessionId,
        problemId,
        outcome: index < climb.fails ? 'fail' : 'send',
        quality: (isLast ? climb.quality : null) ?? old.at(index - tries)?.quality ?? null,
        at: Math.min(start + index, until),
        timeKnown: isLast && climb.timeKnown,
        importKey: filed.get(climb)?.importKey ?? null,
      });
      if (isFresh) this.fresh.push(attempt);
    }
    this.note(sessionId, until);
    this.note(problemId, until);
  }
}
