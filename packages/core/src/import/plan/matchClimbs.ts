import { sorted } from '../../collections';
import type { Gym } from '../../entities/entities';
import { isAtNoon } from '../../sessions/knownTimes';
import { groupInChunks } from '../../transfer/chunked';
import { Pairing } from '../../transfer/Pairing';
import { forEachInChunks, type ProgressCallback } from '../../transfer/progress';
import { Question, type Answers } from '../answers';
import type { FileClimb } from '../climbLog';
import { agree } from '../reading/problemFinder';
import { quoted } from '../words';
import { gymPart, type FiledClimb, type Fingerprint } from './fingerprint';
import type { HeldClimb } from './heldClimbs';

export const correctionChoices = {
  apply: 'Apply',
  keep: 'Keep as it is',
  add: 'Add as another climb',
};
export type CorrectionChoice = keyof typeof correctionChoices;

/** A row that the logbook has already, but that now says something else. */
export interface Correction {
  id: string;
  climb: FileClimb;
  held: HeldClimb;
  choice: CorrectionChoice;
}

export interface ClimbMatches {
  /** Every row that the logbook has, corrected or not. */
  pairs: Map<FiledClimb, HeldClimb>;
  corrections: Map<FileClimb, Correction>;
  /** The logbook's gym for each of the file's, by `gymPart`. It may have been renamed since. */
  gymIds: Map<string, string>;
}

interface Comparison {
  filed: FiledClimb[];
  held: HeldClimb[];
  gyms: Gym[];
  isOurs: boolean;
  answers: Answers;
  pause: ProgressCallback;
}

type Climbs = Pairing<FiledClimb, HeldClimb>;
type Pair = [FiledClimb, HeldClimb];

const sessionOf = ({ attempts }: HeldClimb): string => attempts[0].sessionId;

/** The file's value is neither what was imported nor what the logbook has now. */
export function differs(filed: FiledClimb, held: HeldClimb, part: 'grade' | 'details'): boolean {
  return filed[part] !== held[part] && filed[part] !== held.on[part];
}

/** Finds gyms that the logbook has under another name, by the climbs that they share. */
async function findRenamedGyms(
  comparison: Comparison,
  pairing: Climbs,
  gymIds: Map<string, string>,
): Promise<void> {
  const { filed, gyms, isOurs, answers, pause } = comparison;
  const shared = await pairing.find({
    key: ({ time, goes }) => `${time} ${goes}`,
    accepts: (one, other) =>
      (isOurs && one.climb.timeKnown) ||
      !(differs(one, other, 'grade') || differs(one, other, 'details')),
  });
  if (shared.length === 0) return;
  const atGym = await groupInChunks(filed, pause, ({ gym }) => gym);
  const votes = await groupInChunks(
    shared,
    pause,
    ([one, other]) => one.gym + other.on.problem.gymId,
  );
  for (const pairs of sorted(votes.values(), (a, b) => b.length - a.length)) {
    const [[one, other]] = pairs;
    const gym = gyms.find(({ id }) => id === other.on.problem.gymId);
    const isTaken = Array.from(atGym.keys()).some((part) => gymIds.get(part) === gym?.id);
    if (!gym || isTaken || pairs.length <= (atGym.get(one.gym)?.length ?? 0) / 2) continue;
    const id = `same gym ${one.gym}`;
    const answer = isOurs ? 'same' : pairs.length < 3 ? 'other' : answers.choices?.[id];
    if (answer === 'same') gymIds.set(one.gym, gym.id);
    if (answer) continue;
    throw new Question(
      {
        topic: 'choice',
        id,
        options: [
          ['same', 'The same gym'],
          ['other', 'Another gym'],
        ],
      },
      `${pairs.length} climbs at ${quoted(one.climb.problem.gym)} are in your logbook already, at ${quoted(gym.name)}. Is that the same gym?`,
    );
  }
}

/** Pairs the rows that differ in one part from a climb that the file no longer has. */
async function pairCorrected(
  { held, pause }: Comparison,
  pairing: Climbs,
  by: (...parts: (keyof Fingerprint)[]) => (item: FiledClimb | HeldClimb) => string,
): Promise<Pair[]> {
  const isSameFile = pairing.pairs.size > 0;
  const isSameRow = ({ climb }: FiledClimb, { importKey, attempts }: HeldClimb): boolean =>
    climb.timeKnown ||
    (isSameFile && (climb.timed || importKey !== null || isAtNoon(attempts[0].at)));
  const isCompatible = ({ climb: { problem } }: FiledClimb, { on }: HeldClimb): boolean =>
    agree(problem.label, on.problem.label) &&
    agree(problem.holdColor, on.problem.holdColor) &&
    agree(problem.area, on.area);

  const found = [
    await pairing.apply({ key: by('time', 'grade', 'goes'), accepts: isCompatible }),
    await pairing.apply({ key: by('time', 'grade', 'details') }),
    await pairing.apply({
      key: by('time', 'details', 'goes'),
      accepts: (one, other) => isSameRow(one, other) || one.climb.problem.label !== null,
    }),
    await pairing.apply({ key: by('time', 'grade', 'goes'), accepts: isSameRow }),
    await pairing.apply({
      key: by('time'),
      accepts: (one, other) => one.climb.timed && isSameRow(one, other),
    }),
  ];
  if (!isSameFile) return found.flat();

  // Other days have equal rows by chance, so a date counts as corrected only if its whole session moved.
  const key = by('grade', 'details', 'goes');
  const moved = await groupInChunks(await pairing.find({ key }), pause, ([, other]) =>
    sessionOf(other),
  );
  const sessions = await groupInChunks(moved.size > 0 ? held : [], pause, sessionOf);
  const hasMoved = (_: FiledClimb, other: HeldClimb): boolean =>
    other.importKey !== null &&
    moved.get(sessionOf(other))?.length === sessions.get(sessionOf(other))?.length;
  return [...found, await pairing.apply({ key, accepts: hasMoved })].flat();
}

/** Finds the rows of a file that the logbook has already. */
export async function matchClimbs(comparison: Comparison): Promise<ClimbMatches> {
  const { filed, held, gyms, isOurs, answers, pause } = comparison;
  const pairing: Climbs = new Pairing(filed, held, pause);
  const gymIds = new Map<string, string>();
  // What a name was imported as counts less than a gym of that name, and an equal row counts most.
  await forEachInChunks(held, pause, ({ gym, on }) => gymIds.set(gym, on.problem.gymId));
  for (const { id, name } of [...gyms].reverse()) gymIds.set(gymPart(name), id);
  const equal = isOurs ? [] : await pairing.apply({ key: ({ importKey }) => importKey ?? '' });
  await forEachInChunks(equal, pause, ([{ gym }, { on }]) => gymIds.set(gym, on.problem.gymId));

  const by =
    (...parts: (keyof Fingerprint)[]) =>
    (item: FiledClimb | HeldClimb): string =>
      parts.reduce<string>(
        (key, part) => `${key} ${item[part]}`,
        'on' in item ? item.on.problem.gymId : (gymIds.get(item.gym) ?? ''),
      );
  await pairing.apply({ key: by('time', 'grade', 'details', 'goes') });
  await findRenamedGyms(comparison, pairing, gymIds);
  await pairing.apply({
    key: by('time', 'goes'),
    accepts: (one, other) => !differs(one, other, 'grade') && !differs(one, other, 'details'),
  });

  const unchangedSessions = await groupInChunks(equal, pause, ([, other]) => sessionOf(other));
  const corrections = new Map<FileClimb, Correction>();
  await forEachInChunks(await pairCorrected(comparison, pairing, by), pause, ([one, other]) => {
    // Without a key, other details or another grade at the same instant were edited in the app.
    const isSameClimb = one.climb.timed || one.grade === other.grade;
    if (!other.importKey && one.goes === other.goes && isSameClimb) return;
    const isCertain =
      unchangedSessions.has(sessionOf(other)) ||
      (one.goes !== other.goes && (equal.length > 0 || one.climb.problem.label !== null));
    const id = `row ${other.attempts[0].id}`;
    const chosen = answers.choices?.[id] as CorrectionChoice | undefined;
    const choice = chosen ?? (other.importKey && isCertain ? 'apply' : 'keep');
    corrections.set(one.climb, { id, climb: one.climb, held: other, choice });
    if (choice === 'add') pairing.pairs.delete(one);
  });
  return { pairs: pairing.pairs, corrections, gymIds };
}
