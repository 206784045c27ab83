import { compareIds, sorted } from '../collections';
import type { Photo } from '../entities/entities';

/**
 * The photo that a problem shows, of its own and its duplicates'. A merge, or two devices, can
 * leave it with several: its own beats a duplicate's, and then the newest wins.
 */
export function shownPhoto(problemId: string, photos: Photo[]): Photo | null {
  const own = (photo: Photo): number => Number(photo.problemId === problemId);
  const bestLast = sorted(
    photos,
    (a, b) => own(a) - own(b) || a.createdAt - b.createdAt || compareIds(a, b),
  );
  return bestLast.at(-1) ?? null;
}
