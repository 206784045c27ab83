import { sorted } from '../../collections';
import type { Gym } from '../../entities/entities';
import { groupInChunks } from '../../transfer/chunked';
import { Pairing } from '../../transfer/Pairing';
import { forEachInChunks, type ProgressCallback } from '../../transfer/progress';
import { Question, type Answers } from '../answers';
import type { FileClimb } from '../climbLog';
import { quoted } from '../words';
import { gymPart, type FiledClimb, type Fingerprint } from './fingerprint';
import { sessionOf, type HeldClimb } from './heldClimbs';
import { pairCorrected } from './pairCorrected';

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
  changesGym: boolean;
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

const sameGymId = (gym: string): string => `same gym ${gym}`;

/** The file's value is neither what was imported nor what the logbook has now. */
export function differs(filed: FiledClimb, held: HeldClimb, part: 'grade' | 'details'): boolean {
  return filed[part] !== held[part] && filed[part] !== held.on[part];
}

/** A row that differs by more could be another climb, so it replaces nothing unless the climber says so. */
function isClose(filed: FiledClimb, held: HeldClimb): boolean {
  const changed = (['grade', 'details', 'goes'] as const).filter(
    (part) => filed[part] !== held[part],
  );
  return filed.time === held.time && (filed.climb.timed || changed.length <= 1);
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
    const id = sameGymId(one.gym);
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
  const mayChangeGym = ({ gym }: FiledClimb): boolean => !answers.choices?.[sameGymId(gym)];
  const corrected = await pairCorrected({ pairing, held, by, mayChangeGym, pause });
  await forEachInChunks(corrected, pause, ([one, other]) => {
    // Without a key, other details or another grade at the same instant were edited in the app.
    const isSameClimb = one.climb.timed || one.grade === other.grade;
    if (!other.importKey && one.goes === other.goes && isSameClimb) return;
    const isCertain =
      unchangedSessions.has(sessionOf(other)) ||
      (one.goes !== other.goes && (equal.length > 0 || one.climb.problem.label !== null));
    const changesGym = gymIds.get(one.gym) !== other.on.problem.gymId;
    const id = `row ${other.attempts[0].id}`;
    const chosen = answers.choices?.[id] as CorrectionChoice | undefined;
    const choice =
      chosen ??
      (other.importKey && isCertain && !changesGym && isClose(one, other) ? 'apply' : 'keep');
    corrections.set(one.climb, { id, climb: one.climb, held: other, choice, changesGym });
    if (choice === 'add') pairing.pairs.delete(one);
  });
  return { pairs: pairing.pairs, corrections, gymIds };
}
