import {
  BACKUP_FORMAT,
  MANIFEST_PATH,
  pagePath,
  photoPath,
  type Manifest,
} from '@logbook/core/backup/format';
import { BackupBudget } from '@logbook/core/backup/limits';
import { SCHEMA_VERSION } from '@logbook/core/entities/columns';
import { entityNames } from '@logbook/core/entities/entities';
import { photoVariants } from '@logbook/core/photos/photoFiles';
import { ServiceError } from '@logbook/core/protocol/errors';
import { byField } from '@logbook/core/transfer/byField';
import type { FileSink } from '@logbook/core/transfer/files';
import { progressBetween, type ProgressCallback } from '@logbook/core/transfer/progress';
import { loadPhotoFiles } from '../photos/files';
import { loadPhotoIds } from '../photos/photoRows';
import type { Logbook } from '../store/Logbook';
import type { Reader } from '../store/Reader';
import { eachPage } from '../transfer/bulk';
import { ZipWriter } from '../transfer/ZipWriter';
import { loadOrigins } from './origins';

/** Gets a photo that isn't on this device from the server. */
export type PhotoFetcher = (id: string) => Promise<void>;

/** A photo takes about as long to write as this many rows. */
const PHOTO_WEIGHT = 500;

async function writeRows(
  db: Reader,
  addJson: (path: string, value: unknown, rows: number) => Promise<void>,
  onProgress: ProgressCallback,
): Promise<Manifest> {
  const photos = await loadPhotoIds(db);
  let work = photos.length * PHOTO_WEIGHT;
  for (const entity of entityNames) work += await db.count(entity);
  let done = 0;
  const pages = Object.fromEntries(entityNames.map((entity) => [entity, 0])) as Required<
    Manifest['pages']
  >;
  for (const entity of entityNames) {
    await eachPage(
      db,
      entity,
      () => onProgress(done / work),
      (rows) => {
        done += rows.length;
        return addJson(pagePath(entity, ++pages[entity]), byField(entity, rows), rows.length);
      },
    );
  }
  return {
    format: BACKUP_FORMAT,
    version: SCHEMA_VERSION,
    createdAt: db.now,
    pages,
    photos,
    origins: await loadOrigins(db),
  };
}

/** Streams the whole logbook into an archive. Returns how many photos couldn't be had. */
export async function writeBackup(
  logbook: Logbook,
  fetchPhoto: PhotoFetcher | null,
  write: FileSink,
  onProgress: ProgressCallback,
): Promise<{ missingPhotos: number }> {
  let reached = 0;
  const report: ProgressCallback = (done) => onProgress((reached = done));
  const zip = new ZipWriter(write, logbook.ports.clock(), () => onProgress(reached));
  // No backup is written that a restore would refuse.
  const budget = new BackupBudget();
  function addJson(path: string, value: unknown, rows: number): Promise<void> {
    const json = JSON.stringify(value);
    budget.spendText(json);
    budget.spendRows(rows);
    return zip.addDeflated(path, new TextEncoder().encode(json));
  }
  // One read, so that the rows agree with each other. Photos never change, and can follow.
  const manifest = await logbook.read(writeRows, addJson, report);
  const rowsEnd = reached;

  const photos: string[] = [];
  let fetching = fetchPhoto;
  for (const [index, id] of manifest.photos.entries()) {
    await progressBetween(report, rowsEnd, 1)(index / manifest.photos.length);
    let files = await logbook.read(loadPhotoFiles, id);
    if (!files && fetching) {
      await fetching(id).catch((error: unknown) => {
        if (!(error instanceof ServiceError)) throw error;
        // Offline, each further photo would wait out its own timeout.
        fetching = null;
      });
      files = await logbook.read(loadPhotoFiles, id);
    }
    if (!files) continue;
    for (const variant of photoVariants)
      await zip.addStored(photoPath({ id, variant }), files[variant]);
    photos.push(id);
  }
  await addJson(MANIFEST_PATH, { ...manifest, photos }, 0);
  await zip.end();
  return { missingPhotos: manifest.photos.length - photos.length };
}
