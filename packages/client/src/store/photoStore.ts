import { photoEntities } from '@logbook/core/entities/entities';
import { inTransaction, type Sql } from './sql';

// Android's cloud backup skips an app with more than 25 MB, so there the table `photoFiles` lives
// in a second file, which the backup leaves out. SQLite finds it by its name in either file.

/** The triggers that delete from the logbook's own `photoFiles`. */
const TRIGGERS = `SELECT name FROM main.sqlite_schema
  WHERE type = 'trigger' AND sql LIKE '%photoFiles%'`;

const LIVE_IDS = photoEntities
  .map((entity) => `SELECT id FROM ${entity} WHERE deleted = 0`)
  .join(' UNION ALL ');

/** About a megabyte. */
const SPARE_PAGES = 256;

async function attach(sql: Sql, path: string): Promise<void> {
  await sql.execute('ATTACH ? AS photoStore', [path]);
  // Under an exclusive lock the default journal stays, with the bytes of deleted photos in it.
  await sql.execute('PRAGMA photoStore.journal_mode = TRUNCATE');
  await sql.execute('PRAGMA photoStore.synchronous = FULL');
}

/**
 * No commit spans two files safely, so the copy commits before the original is dropped, and a move
 * that was cut short is made again. False if the photos had to stay, as on a full disk.
 */
async function moveFiles(sql: Sql): Promise<boolean> {
  const unmoved = await sql.execute(`SELECT 1 FROM main.sqlite_schema WHERE name = 'photoFiles'`);
  try {
    await sql.execute(`CREATE TABLE IF NOT EXISTS photoStore.photoFiles (photoId TEXT NOT NULL,
      variant TEXT NOT NULL, bytes BLOB NOT NULL, PRIMARY KEY (photoId, variant)) STRICT`);
    if (unmoved.length === 0) return true;
    await sql.execute('INSERT OR IGNORE INTO photoStore.photoFiles SELECT * FROM main.photoFiles');
    await inTransaction(sql, async () => {
      for (const { name } of await sql.execute(TRIGGERS)) {
        await sql.execute(`DROP TRIGGER main."${name as string}"`);
      }
      await sql.execute('DROP TABLE main.photoFiles');
    });
    return true;
  } catch (error) {
    if (unmoved.length === 0) throw error;
    return false;
  }
}

/** Only a temporary trigger can reach into another file. */
async function deleteFilesWithRows(sql: Sql): Promise<void> {
  for (const entity of photoEntities) {
    await sql.execute(
      `CREATE TEMP TRIGGER ${entity}Deleted AFTER UPDATE OF deleted ON main.${entity}
       WHEN new.deleted BEGIN
         DELETE FROM photoFiles WHERE photoId = new.id;
         DELETE FROM photoUploads WHERE photoId = new.id;
       END`,
    );
  }
}

/** A crash can leave bytes with no row, and a restored phone has uploads with no bytes. */
async function tidy(sql: Sql): Promise<void> {
  await sql.execute(
    `DELETE FROM photoFiles WHERE photoId IN (SELECT photoId FROM photoFiles EXCEPT SELECT id FROM (${LIVE_IDS}))`,
  );
  await sql.execute(
    'DELETE FROM photoUploads WHERE photoId NOT IN (SELECT photoId FROM photoFiles)',
  );
  const [free] = await sql.execute('PRAGMA main.freelist_count');
  if (Number(free?.freelist_count) <= SPARE_PAGES) return;
  // Free pages count against the backup's limit too.
  await sql.execute('VACUUM main');
  await sql.execute('PRAGMA main.wal_checkpoint(TRUNCATE)');
}

/** Attaches a migrated logbook's photo store, if its platform has one. */
export async function openPhotoStore(sql: Sql): Promise<void> {
  if (!sql.photoStorePath) return;
  await attach(sql, await sql.photoStorePath());
  if (!(await moveFiles(sql))) return;
  await deleteFilesWithRows(sql);
  // With no room for it, this waits for a later start.
  await tidy(sql).catch(() => undefined);
}

/** Leaves the photo store of a closed logbook with none of its old bytes. */
export async function emptyPhotoStore(sql: Sql): Promise<void> {
  if (!sql.photoStorePath) return;
  await attach(sql, await sql.photoStorePath());
  await sql.execute('DROP TABLE IF EXISTS photoStore.photoFiles');
  await sql.execute('VACUUM photoStore');
}
