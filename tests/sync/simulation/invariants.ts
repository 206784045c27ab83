import { loadHeldPhotoIds } from '@logbook/client/photos/files';
import { loadStoredOpenSessions, stillOpen } from '@logbook/client/sessions/openSession';
import { ownSessions } from '@logbook/client/sessions/ownSession';
import { loadBadgeCount } from '@logbook/client/sync/waiting';
import { loadDeck } from '@logbook/client/deck/deck';
import { entityNames, schemaOf } from '@logbook/core/entities/entities';
import { tombstone } from '@logbook/core/entities/tombstone';
import { nameKey } from '@logbook/core/text/names';
import { expect } from 'vitest';
import { loadVisibleAttempts } from '../support/devices';

// Listed here again, apart from the engine's own tables, so that a link it forgets is noticed.
const PARENTS = {
  gradeLevels: { systemId: 'gradingSystems' },
  gyms: { systemId: 'gradingSystems' },
  areas: { gymId: 'gyms' },
  wallPhotos: { areaId: 'areas' },
  problems: {
    gymId: 'gyms',
    areaId: 'areas',
    wallPhotoId: 'wallPhotos',
    gradeLevelId: 'gradeLevels',
  },
  photos: { problemId: 'problems' },
  sessions: { gymId: 'gyms' },
  attempts: { sessionId: 'sessions', problemId: 'problems' },
  savedViews: { gymId: 'gyms' },
};

async function expectNoOrphans(db) {
  for (const [entity, links] of Object.entries(PARENTS)) {
    for (const [column, parent] of Object.entries(links)) {
      const lost = `${column} IS NOT NULL AND ${column} NOT IN (SELECT id FROM ${parent} WHERE deleted = 0)`;
      expect(await db.live(entity, lost), `${entity} with no live ${column}`).toEqual([]);
    }
  }
}

async function expectNoDuplicateNames(db) {
  for (const entity of ['gradingSystems', 'gradeLevels', 'gyms', 'areas', 'savedViews']) {
    const keys = (await db.live(entity)).map((row) =>
      row.label ? `${row.systemId} ${nameKey(row.label)}` : `${row.gymId} ${nameKey(row.name)}`,
    );
    expect(keys, `names of ${entity}`).toEqual([...new Set(keys)]);
  }
}

async function expectValidRows(db) {
  for (const entity of entityNames) {
    const rows = await db.stored(entity);
    const normal = rows.map((row) =>
      row.deleted ? tombstone(entity, row) : schemaOf(entity).parse(row),
    );
    expect(rows).toEqual(normal);
  }
}

/** What holds on every device once all have synced. */
export async function expectSoundLogbook(db, expectedAttemptIds) {
  expect(await loadVisibleAttempts(db), 'visible attempts').toEqual(expectedAttemptIds);
  await expectNoOrphans(db);
  await expectNoDuplicateNames(db);
  await expectValidRows(db);
  expect(await loadBadgeCount(db)).toBe(0);
  for (const gym of await db.live('gyms')) await loadDeck(db, gym.id);
}

/** A device leaves no session of its own open but the one that its next attempt would join. */
export async function expectOneOwnSession(tx) {
  const stored = await loadStoredOpenSessions(tx);
  const [current] = stillOpen(stored, tx.now);
  const others = stored.filter((open) => open !== current && open.attemptCount > 0);
  expect(await ownSessions(tx, others), 'open sessions').toEqual([]);
}

/** The server has the bytes of every photo that some device has. */
export async function expectPhotosUploaded(account, devices) {
  const missing = (await account.photos.missing()).map(({ id }) => id);
  for (const device of devices) {
    const held = await device.read(loadHeldPhotoIds);
    expect(
      held.filter((id) => missing.includes(id)),
      'photos not uploaded',
    ).toEqual([]);
  }
}
