import {
  MANIFEST_PATH,
  damagedBackup,
  notABackup,
  pagePath,
  parseManifest,
  type Manifest,
} from '@logbook/core/backup/format';
import { entityNames, schemaOf, type Row } from '@logbook/core/entities/entities';
import type { RowSet } from '@logbook/core/entities/joinTwins';
import type { FileSource } from '@logbook/core/transfer/files';
import type { Pace } from '@logbook/core/transfer/pace';
import { ZipReader } from './ZipReader';

/** A backup whose rows have been checked. */
export interface Backup {
  manifest: Manifest;
  rows: RowSet;
}

export async function openBackup(file: FileSource, pace: Pace): Promise<Backup> {
  const zip = await ZipReader.open(file);
  if (!zip.has(MANIFEST_PATH)) throw notABackup();
  const manifest = parseManifest(await zip.readJson(MANIFEST_PATH));
  const pageCount = Object.values(manifest.pages).reduce((sum, pages) => sum + pages, 0);
  const rows: Record<string, Row[]> = {};
  let pagesRead = 0;
  for (const entity of entityNames) {
    const schema = schemaOf(entity).array();
    const all: Row[] = (rows[entity] = []);
    for (let page = 1; page <= manifest.pages[entity]; page++) {
      await pace(pagesRead++ / pageCount);
      const parsed = schema.safeParse(await zip.readJson(pagePath(entity, page))).data;
      // A tombstone would delete something, which a restore never does.
      if (!parsed || parsed.some(({ deleted }) => deleted)) throw damagedBackup();
      for (const row of parsed) all.push(row);
    }
  }
  return { manifest, rows: rows as RowSet };
}
