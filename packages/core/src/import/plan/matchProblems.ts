import type { Problem } from '../../entities/entities';
import { filterInChunks, flatMapInChunks, groupInChunks } from '../../transfer/chunked';
import { Pairing } from '../../transfer/Pairing';
import { forEachInChunks, type ProgressCallback } from '../../transfer/progress';
import type { FileProblem } from '../climbLog';
import { agree } from '../reading/problemFinder';
import { matchKey } from '../words';
import { detailsPart, gradePart, gymPart, type FiledClimb } from './fingerprint';
import type { HeldProblem } from './heldClimbs';
import { differs, type ClimbMatches } from './matchClimbs';

export interface ProblemMatches {
  known: Map<FileProblem, Problem>;
  /** Known problems of which an applied correction changes the grade, the other details, or both. */
  corrected: Map<FileProblem, { grade: boolean; details: boolean }>;
}

/** A row that was corrected to another problem's name leaves that problem as it is. */
async function matchByClimbs(
  filed: FiledClimb[],
  { pairs, corrections }: ClimbMatches,
  pause: ProgressCallback,
): Promise<ProblemMatches> {
  const matches: ProblemMatches = { known: new Map(), corrected: new Map() };
  const claimed = new Set<string>();
  for (const corrected of pairs.size === 0 ? [] : [false, true]) {
    await forEachInChunks(filed, pause, (one) => {
      const held = pairs.get(one);
      const { problem } = one.climb;
      if (!held || matches.known.has(problem)) return;
      const correction = corrections.get(one.climb);
      const applies = correction?.choice === 'apply';
      if (applies && correction.changesGym) return;
      const grade = applies && differs(one, held, 'grade');
      const details = applies && differs(one, held, 'details');
      if (corrected ? claimed.has(held.on.problem.id) : grade || details) return;
      claimed.add(held.on.problem.id);
      matches.known.set(problem, held.on.problem);
      if (corrected) matches.corrected.set(problem, { grade, details });
    });
  }
  return matches;
}

const isVariantTag = (tag: string): boolean => /^(\d+°|mirrored)$/.test(tag);

function isNamesake(filed: FileProblem, { problem, area }: HeldProblem): boolean {
  return (
    agree(filed.holdColor, problem.holdColor) &&
    agree(filed.area, area) &&
    problem.tags.filter(isVariantTag).join() === filed.variant.filter(isVariantTag).join()
  );
}

/** Finds a file's problems in a logbook: by their climbs, or else by their details or name. */
export async function matchProblems(
  problems: FileProblem[],
  filed: FiledClimb[],
  held: HeldProblem[],
  climbs: ClimbMatches,
  pause: ProgressCallback,
): Promise<ProblemMatches> {
  const matches = await matchByClimbs(filed, climbs, pause);
  if (held.length === 0) return matches;
  const unknown = await flatMapInChunks(problems, pause, (source) => {
    if (matches.known.has(source)) return [];
    const { gym, grade, label, holdColor, area, setDate, createdAt } = source;
    const problem = { gymId: climbs.gymIds.get(gymPart(gym)), label, setDate, createdAt };
    return [
      {
        source,
        problem,
        grade: gradePart(grade.label),
        details: detailsPart(label, holdColor, area),
      },
    ];
  });

  const unclimbed = new Pairing(
    unknown.filter(({ source }) => source.climbs.length === 0),
    held,
    pause,
  );
  await unclimbed.apply({
    key: ({ problem, grade, details }) => `${problem.gymId} ${problem.setDate} ${grade} ${details}`,
  });
  await unclimbed.apply({ key: ({ problem }) => `${problem.gymId} ${problem.createdAt}` });
  unclimbed.pairs.forEach(({ problem }, { source }) => matches.known.set(source, problem));

  const named = unknown.filter(({ source }) => source.isKnownByName && !matches.known.has(source));
  const nameOf = ({ problem, grade }: HeldProblem | (typeof unknown)[number]): string =>
    `${problem.gymId} ${grade} ${matchKey(problem.label)}`;
  const labelled = await filterInChunks(
    named.length > 0 ? held : [],
    pause,
    ({ problem }) => problem.label !== null,
  );
  const latestFirst = await groupInChunks(labelled.reverse(), pause, nameOf);
  await forEachInChunks(named, pause, (one) => {
    const namesake = latestFirst.get(nameOf(one))?.find((other) => isNamesake(one.source, other));
    if (namesake) matches.known.set(one.source, namesake.problem);
  });
  return matches;
}
