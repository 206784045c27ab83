import {
  MANIFEST_PATH,
  damagedBackup,
  notABackup,
  pagePath,
  parseManifest,
  parsePage,
  photoPath,
  type Manifest,
} from '@logbook/core/backup/format';
import { BackupBudget } from '@logbook/core/backup/limits';
import { entityNames, type Row, type RowSet } from '@logbook/core/entities/entities';
import type { PhotoFiles } from '@logbook/core/photos/photoFiles';
import type { FileSource } from '@logbook/core/transfer/files';
import { pauseAt, type ProgressCallback } from '@logbook/core/transfer/progress';
import { strFromU8 } from 'fflate';
import { ZipReader, isZip } from '../transfer/ZipReader';

/** A backup whose rows have been checked. Its photos stay in the file until they are restored. */
export interface Backup {
  manifest: Manifest;
  rows: RowSet;
  readPhoto(id: string, pause: () => Promise<void>): Promise<PhotoFiles>;
}

/** Whether a file is a backup. An archive that is cut short is known by the name of its first part. */
export async function isBackup(file: FileSource): Promise<boolean> {
  if (!(await isZip(file))) return false;
  if (/^.{30}rows\//s.test(strFromU8(await file.read(0, 40), true))) return true;
  const zip = await ZipReader.open(file, damagedBackup).catch(() => null);
  return zip?.has(MANIFEST_PATH) ?? false;
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw damagedBackup();
  }
}

export async function openBackup(file: FileSource, onProgress: ProgressCallback): Promise<Backup> {
  if (!(await isZip(file))) throw notABackup();
  const zip = await ZipReader.open(file, damagedBackup);
  if (!zip.has(MANIFEST_PATH)) throw notABackup();
  const budget = new BackupBudget();
  async function readJson(path: string, pause: () => Promise<void>): Promise<unknown> {
    const text = strFromU8(await zip.read(path, pause));
    await pause();
    budget.spendText(text);
    return parseJson(text);
  }

  const manifest = parseManifest(await readJson(MANIFEST_PATH, pauseAt(onProgress, 0)));
  const pageCount = Object.values(manifest.pages).reduce((sum, pages) => sum + pages, 0);
  const rows: Record<string, Row[]> = {};
  let pagesRead = 0;
  for (const entity of entityNames) {
    const all: Row[] = (rows[entity] = []);
    for (let page = 1; page <= (manifest.pages[entity] ?? 0); page++) {
      const pause = pauseAt(onProgress, pagesRead++ / pageCount);
      const parsed = await parsePage(entity, await readJson(pagePath(entity, page), pause), pause);
      budget.spendRows(parsed.length);
      for (const row of parsed) {
        // Rows are written in the order of their ids, so none can be there twice.
        if (row.id <= (all.at(-1)?.id ?? '')) throw damagedBackup();
        all.push(row);
      }
    }
  }
  const readPhoto: Backup['readPhoto'] = async (id, pause) => ({
    full: await zip.read(photoPath({ id, variant: 'full' }), pause),
    thumbnail: await zip.read(photoPath({ id, variant: 'thumbnail' }), pause),
  });
  return { manifest, rows: rows as RowSet, readPhoto };
}
