import type { Sql } from '@logbook/client/store/sql';
import { ANDROID_FILES_PATH, openAsync } from '@op-engineering/op-sqlite';
import { Platform } from 'react-native';

/** What op-sqlite's builds of SQLite leave unset. */
const pragma = Platform.select({
  // Older versions give SQLite no temporary directory, so a large sort or upsert would fail.
  android: 'PRAGMA temp_store = MEMORY',
  // Apple's plain fsync leaves a commit in the drive's cache, where a flat battery loses it.
  ios: 'PRAGMA fullfsync = ON',
});

/** In the folder that `plugins/androidBackup.js` keeps out of the cloud. Opening it creates that. */
async function photoStorePath(name: string): Promise<string> {
  const store = await openAsync({ name, location: `${ANDROID_FILES_PATH}/photos` });
  const path = store.getDbPath();
  await store.closeAsync();
  return path;
}

/** Opens a SQLite file by name. Only op-sqlite's async calls exist on the web as well. */
export async function openSql(name: string): Promise<Sql> {
  const database = await openAsync({ name });
  if (pragma) await database.execute(pragma);
  return {
    execute: async (statement, params) => (await database.execute(statement, params)).rows,
    close: () => database.closeAsync(),
    photoStorePath: Platform.OS === 'android' ? () => photoStorePath(name) : undefined,
  };
}
