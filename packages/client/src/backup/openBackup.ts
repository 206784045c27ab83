import {
  MANIFEST_PATH,
  notABackup,
  pagePath,
  parseManifest,
  parsePage,
  photoPath,
  type Manifest,
} from '@logbook/core/backup/format';
import { entityNames, type Row, type RowSet } from '@logbook/core/entities/entities';
import type { PhotoFiles } from '@logbook/core/photos/photoFiles';
import type { FileSource } from '@logbook/core/transfer/files';
import type { ProgressCallback } from '@logbook/core/transfer/progress';
import { ZipReader } from './ZipReader';

/** A backup whose rows have been checked. Its photos stay in the file until they are restored. */
export interface Backup {
  manifest: Manifest;
  rows: RowSet;
  readPhoto(id: string): Promise<PhotoFiles>;
}

export async function openBackup(file: FileSource, onProgress: ProgressCallback): Promise<Backup> {
  const zip = await ZipReader.open(file);
  if (!zip.has(MANIFEST_PATH)) throw notABackup();
  const manifest = parseManifest(await zip.readJson(MANIFEST_PATH));
  const pageCount = Object.values(manifest.pages).reduce((sum, pages) => sum + pages, 0);
  const rows: Record<string, Row[]> = {};
  let pagesRead = 0;
  for (const entity of entityNames) {
    const all: Row[] = (rows[entity] = []);
    for (let page = 1; page <= (manifest.pages[entity] ?? 0); page++) {
      await onProgress(pagesRead++ / pageCount);
      const parsed = parsePage(entity, await zip.readJson(pagePath(entity, page)));
      for (const row of parsed) all.push(row);
    }
  }
  const readPhoto = async (id: string): Promise<PhotoFiles> => ({
    full: await zip.read(photoPath({ id, variant: 'full' })),
    thumbnail: await zip.read(photoPath({ id, variant: 'thumbnail' })),
  });
  return { manifest, rows: rows as RowSet, readPhoto };
}
