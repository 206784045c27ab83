import {
  BACKUP_FORMAT,
  BACKUP_VERSION,
  MANIFEST_PATH,
  pagePath,
  type Manifest,
} from '@logbook/core/backup/format';
import { entityNames } from '@logbook/core/entities/entities';
import type { FileSink } from '@logbook/core/transfer/files';
import { type Pace } from '@logbook/core/transfer/pace';
import type { Logbook } from '../store/Logbook';
import type { Reader } from '../store/Reader';
import { eachPage } from '../transfer/bulk';
import { loadOrigins } from './origins';
import { ZipWriter } from './ZipWriter';

async function writeRows(db: Reader, zip: ZipWriter, pace: Pace): Promise<Manifest> {
  let work = 0;
  for (const entity of entityNames) work += await db.count(entity);
  let done = 0;
  const pages = Object.fromEntries(entityNames.map((entity) => [entity, 0])) as Manifest['pages'];
  for (const entity of entityNames) {
    await eachPage(
      db,
      entity,
      () => pace(done / work),
      (rows) => {
        done += rows.length;
        return zip.addJson(pagePath(entity, ++pages[entity]), rows);
      },
    );
  }
  return {
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    createdAt: db.now,
    pages,
    photos: [],
    origins: await loadOrigins(db),
  };
}

/** Streams the whole logbook into an archive. */
export async function writeBackup(logbook: Logbook, write: FileSink, pace: Pace): Promise<void> {
  const zip = new ZipWriter(write, logbook.ports.clock());
  // One read, so that the rows agree with each other.
  await zip.addJson(MANIFEST_PATH, await logbook.read(writeRows, zip, pace));
  await zip.end();
}
