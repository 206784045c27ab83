import { Platform } from 'react-native';
import { openSql } from './openSql';

test('Android sorts in memory, and iOS flushes commits to the drive', async () => {
  const sql = await openSql('pragmas.db');
  const [temp] = await sql.execute('PRAGMA temp_store');
  const [sync] = await sql.execute('PRAGMA fullfsync');
  expect({ ...temp, ...sync }).toEqual(
    Platform.select({
      android: { temp_store: 2, fullfsync: 0 },
      ios: { temp_store: 0, fullfsync: 1 },
    }),
  );
});
