import { additions } from './additions';

const SYNCED_COLUMNS = `
  id TEXT PRIMARY KEY NOT NULL,
  updatedAt INTEGER NOT NULL,
  deleted INTEGER NOT NULL,
  userId TEXT NOT NULL,
  syncState TEXT NOT NULL`;

// No foreign keys or unique names: a pull brings rows in any order, and must never be refused.
function syncedTable(name: string, columns: string): string[] {
  return [
    `CREATE TABLE ${name} (${SYNCED_COLUMNS}, ${columns}) STRICT`,
    `CREATE INDEX ${name}Unsynced ON ${name} (syncState, deleted) WHERE syncState <> 'synced'`,
  ];
}

/**
 * Each entry takes the schema up one version. A released entry is never edited. After the second,
 * `photoFiles` and its triggers may have left the file: see `photoStore.ts`.
 */
export const migrations: string[][] = [
  [
    'CREATE TABLE deviceState (key TEXT PRIMARY KEY NOT NULL, value TEXT NOT NULL) STRICT',
    ...syncedTable('settings', 'autoEndMinutes INTEGER NOT NULL'),
    ...syncedTable('gradingSystems', 'name TEXT NOT NULL, createdAt INTEGER NOT NULL'),
    ...syncedTable(
      'gradeLevels',
      `systemId TEXT NOT NULL, label TEXT NOT NULL, colorHex TEXT NOT NULL,
       rank INTEGER NOT NULL, unranked INTEGER NOT NULL`,
    ),
    ...syncedTable(
      'gyms',
      `name TEXT NOT NULL, systemId TEXT NOT NULL, archived INTEGER NOT NULL,
       createdAt INTEGER NOT NULL`,
    ),
    ...syncedTable('areas', 'gymId TEXT NOT NULL, name TEXT NOT NULL, sortOrder INTEGER NOT NULL'),
    ...syncedTable(
      'problems',
      `gymId TEXT NOT NULL, areaId TEXT, gradeLevelId TEXT NOT NULL, label TEXT, holdColor TEXT,
       tags TEXT NOT NULL, note TEXT, setDate TEXT NOT NULL, status TEXT NOT NULL,
       climbedBefore TEXT NOT NULL, dismissed INTEGER NOT NULL, mergedInto TEXT,
       createdAt INTEGER NOT NULL`,
    ),
    ...syncedTable('photos', 'problemId TEXT NOT NULL, createdAt INTEGER NOT NULL'),
    ...syncedTable(
      'sessions',
      'gymId TEXT NOT NULL, startedAt INTEGER NOT NULL, endedAt INTEGER, state TEXT NOT NULL',
    ),
    ...syncedTable(
      'attempts',
      `sessionId TEXT NOT NULL, problemId TEXT NOT NULL, outcome TEXT NOT NULL, quality INTEGER,
       at INTEGER NOT NULL`,
    ),
    ...syncedTable(
      'savedViews',
      `gymId TEXT, name TEXT NOT NULL, filter TEXT NOT NULL, sort TEXT NOT NULL,
       sortOrder INTEGER NOT NULL`,
    ),
    'CREATE INDEX problemsByGym ON problems (gymId, status)',
    'CREATE INDEX problemsByLevel ON problems (gradeLevelId)',
    'CREATE INDEX problemsMerged ON problems (mergedInto) WHERE mergedInto IS NOT NULL',
    'CREATE INDEX photosByProblem ON photos (problemId)',
    'CREATE INDEX sessionsByStart ON sessions (startedAt)',
    `CREATE INDEX sessionsOpen ON sessions (startedAt) WHERE state = 'open'`,
    'CREATE INDEX attemptsBySession ON attempts (sessionId)',
    'CREATE INDEX attemptsByProblem ON attempts (problemId)',
    `CREATE TABLE photoFiles (photoId TEXT NOT NULL, variant TEXT NOT NULL, bytes BLOB NOT NULL,
       PRIMARY KEY (photoId, variant)) STRICT`,
    'CREATE TABLE photoUploads (photoId TEXT PRIMARY KEY NOT NULL, refusal TEXT) STRICT',
    // The bytes go with the row, whether a command, a pull or a restore deletes it.
    `CREATE TRIGGER photoDeleted AFTER UPDATE OF deleted ON photos WHEN new.deleted BEGIN
       DELETE FROM photoFiles WHERE photoId = new.id;
       DELETE FROM photoUploads WHERE photoId = new.id;
     END`,
  ],
  [
    ...additions(2),
    'CREATE INDEX problemsPinned ON problems (wallPhotoId) WHERE wallPhotoId IS NOT NULL',
    'CREATE INDEX sessionsMerged ON sessions (mergedInto) WHERE mergedInto IS NOT NULL',
    `CREATE TRIGGER wallPhotoDeleted AFTER UPDATE OF deleted ON wallPhotos WHEN new.deleted BEGIN
       DELETE FROM photoFiles WHERE photoId = new.id;
       DELETE FROM photoUploads WHERE photoId = new.id;
     END`,
  ],
];
