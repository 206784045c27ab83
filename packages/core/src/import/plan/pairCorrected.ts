import { isAtNoon } from '../../sessions/knownTimes';
import { groupInChunks } from '../../transfer/chunked';
import type { Pairing } from '../../transfer/Pairing';
import { forEachInChunks, type ProgressCallback } from '../../transfer/progress';
import { agree } from '../reading/problemFinder';
import { hasClockTime, writtenDay, type FiledClimb, type Fingerprint } from './fingerprint';
import { sessionOf, type HeldClimb } from './heldClimbs';

type Pair = [FiledClimb, HeldClimb];

interface Search {
  pairing: Pairing<FiledClimb, HeldClimb>;
  held: HeldClimb[];
  /** Returns a key of a climb's gym and these parts. */
  by: (...parts: (keyof Fingerprint)[]) => (item: FiledClimb | HeldClimb) => string;
  mayChangeGym: (filed: FiledClimb) => boolean;
  pause: ProgressCallback;
}

/** In a sheet that came in before, a row that has gone was most likely corrected into a new one. */
async function pairVanished({ pairing, held, by, mayChangeGym, pause }: Search): Promise<Pair[]> {
  const listedSessions = new Set<string>();
  let lastDay = 0;
  await forEachInChunks(Array.from(pairing.pairs), pause, ([{ climb }, other]) => {
    listedSessions.add(sessionOf(other));
    lastDay = Math.max(lastDay, climb.day);
  });
  const hasVanished = (other: HeldClimb): boolean =>
    other.importKey !== null && listedSessions.has(sessionOf(other));
  const atOtherGyms = await pairing.apply({
    key: ({ time, grade, details, goes }) => `${time} ${grade} ${details} ${goes}`,
    accepts: (one, { importKey }) =>
      importKey !== null && one.climb.problem.climbs.length === 1 && mayChangeGym(one),
  });

  // Later days have equal rows by chance, so there a date counts as corrected only if its whole session moved.
  const key = by('grade', 'details', 'goes');
  const moved = await groupInChunks(await pairing.find({ key }), pause, ([, other]) =>
    sessionOf(other),
  );
  const sessions = await groupInChunks(moved.size > 0 ? held : [], pause, sessionOf);
  const hasMoved = ({ climb }: FiledClimb, other: HeldClimb): boolean =>
    (hasVanished(other) && climb.day <= lastDay) ||
    (other.importKey !== null &&
      moved.get(sessionOf(other))?.length === sessions.get(sessionOf(other))?.length);
  return [
    atOtherGyms,
    await pairing.apply({ key, accepts: hasMoved }),
    await pairing.apply({ key: by('time'), accepts: (_, other) => hasVanished(other) }),
  ].flat();
}

/** Pairs the rows that differ a little from a climb that the file no longer has. */
export async function pairCorrected(search: Search): Promise<Pair[]> {
  const { pairing, by } = search;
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
    // Times of day were added to a sheet that had only dates, or taken off.
    await pairing.apply({
      key: (item) => `${writtenDay(item)} ${by('grade', 'details', 'goes')(item)}`,
      accepts: (one, other) => hasClockTime(one) !== hasClockTime(other),
    }),
  ];
  return [...found, isSameFile ? await pairVanished(search) : []].flat();
}
