import { compareIds, sorted } from '../collections';
import type { Photo } from '../entities/entities';

/**
 * The id of the photo that each problem shows. A merge, or two devices, can leave it with
 * several: its own beats a duplicate's, and then the newest wins.
 */
export function shownPhotos(
  photos: Photo[],
  merges: ReadonlyMap<string, string>,
): Map<string, string> {
  const own = ({ problemId }: Photo): number => Number(!merges.has(problemId));
  const winnersLast = sorted(
    photos,
    (a, b) => own(a) - own(b) || a.createdAt - b.createdAt || compareIds(a, b),
  );
  return new Map(winnersLast.map(({ id, problemId }) => [merges.get(problemId) ?? problemId, id]));
}
