import type { Problem } from '../entities/entities';
import { Merges } from '../entities/merges';
import { combinedProblem } from '../problems/mergedProblem';
import { byIdInChunks } from './chunked';
import type { ProgressCallback } from './progress';

/** For the id of each of a logbook's problems, the problem that it is shown as after any merge. */
export async function shownProblems(
  problems: Problem[],
  pause: ProgressCallback,
): Promise<Map<string, Problem>> {
  const shown = await byIdInChunks(problems, pause);
  const merges = new Merges(
    problems.filter(({ mergedInto }) => mergedInto && shown.has(mergedInto)),
  );
  for (const parts of merges.group(merges.mergedIds.flatMap((id) => shown.get(id) ?? []))) {
    const combined = combinedProblem(parts);
    for (const { id } of parts) shown.set(id, combined);
  }
  return shown;
}
