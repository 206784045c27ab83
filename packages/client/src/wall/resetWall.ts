import { byId } from '@logbook/core/collections';
import type { Problem, WallPhoto } from '@logbook/core/entities/entities';
import type { PhotoFiles } from '@logbook/core/photos/photoFiles';
import { loadPhotoFiles } from '../photos/files';
import { archiveProblems, confirmProblems, unarchiveProblems } from '../problems/archive';
import { loadHistories } from '../problems/histories';
import { loadProblems } from '../problems/mergedProblems';
import { removeProblems } from '../problems/removeProblems';
import type { Writer } from '../store/Writer';
import { loadWallPhoto, setWallPhoto } from './wallPhoto';

/** What the climber says of a wall. */
export interface WallReset {
  goneIds: string[];
  stillUpIds: string[];
  /** The area's new photo. Null files only take the old one away. */
  photo?: { areaId: string; files: PhotoFiles | null };
}

interface ReplacedPhoto {
  photo: WallPhoto;
  files: PhotoFiles;
  pinned: Problem[];
}

/** What a reset changed, as it was before, for Undo. */
export interface DoneReset {
  archivedIds: string[];
  confirmed: Problem[];
  replaced: ReplacedPhoto | null;
}

async function replacePhoto(
  tx: Writer,
  areaId: string,
  newFiles: PhotoFiles | null,
): Promise<ReplacedPhoto | null> {
  const photo = await loadWallPhoto(tx, areaId);
  const files = photo && (await loadPhotoFiles(tx, photo.id));
  const pinned = await tx.liveWith('problems', 'wallPhotoId', photo ? [photo.id] : []);
  await setWallPhoto(tx, areaId, newFiles);
  return photo && files && { photo, files, pinned };
}

/** Archives what is gone and confirms what is still up, along with any change of photo. */
export async function resetWall(
  tx: Writer,
  { goneIds, stillUpIds, photo }: WallReset,
): Promise<DoneReset> {
  const confirmed = await loadProblems(tx, stillUpIds);
  await confirmProblems(tx, stillUpIds);
  return {
    confirmed,
    archivedIds: await archiveProblems(tx, goneIds),
    replaced: photo ? await replacePhoto(tx, photo.areaId, photo.files) : null,
  };
}

async function revert(
  tx: Writer,
  before: Problem[],
  patchFrom: (problem: Problem) => Partial<Problem>,
): Promise<void> {
  const earlier = byId(before);
  const rows = await tx.liveWith('problems', 'id', Array.from(earlier.keys()));
  await tx.update('problems', rows, (row) => patchFrom(earlier.get(row.id) ?? row));
}

/** Takes a reset back, with the problems of the new set that haven't been climbed. */
export async function undoWallReset(
  tx: Writer,
  { archivedIds, confirmed, replaced }: DoneReset,
  addedIds: string[] = [],
): Promise<void> {
  const added = await loadHistories(tx, addedIds);
  await removeProblems(
    tx,
    added.flatMap(({ problem: { id }, attempts }) =>
      addedIds.includes(id) && attempts.length === 0 ? id : [],
    ),
  );
  await unarchiveProblems(tx, archivedIds);
  await revert(tx, confirmed, ({ confirmedAt }) => ({ confirmedAt }));
  if (!replaced) return;
  // A deleted row stays deleted, so the old picture comes back as a new photo.
  const { areaId, createdAt } = replaced.photo;
  const wallPhotoId = (await setWallPhoto(tx, areaId, replaced.files, createdAt))?.id ?? null;
  await revert(tx, replaced.pinned, ({ pinX, pinY }) => ({ wallPhotoId, pinX, pinY }));
}
