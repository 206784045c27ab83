import { vi } from 'vitest';
import { z } from 'zod';

const ENTITIES = '@logbook/core/entities/entities';

/** What the tests need of one version of the app and the server. */
export async function loadBuild() {
  return {
    ...(await import('@logbook/client/testing/device')),
    ...(await import('@logbook/client/testing/transfers')),
    ...(await import('@logbook/server/testing/server')),
    ...(await import('../../apps/server/src/database/open')),
    ...(await import('../../apps/server/src/operations/backup')),
    ...(await import('../../apps/server/src/operations/restore')),
    ...(await import('../sync/support/devices')),
    ...(await import('../sync/support/server')),
  };
}

/**
 * Today's code, loaded again after the steps in CONTRIBUTING.md have given problems a `grip` and
 * added `shoes`.
 */
export async function loadNextBuild() {
  const version = (await import('@logbook/core/entities/columns')).SCHEMA_VERSION + 1;
  vi.resetModules();
  vi.doMock(ENTITIES, async () => {
    const declared = await vi.importActual(ENTITIES);
    const { since } = await import('@logbook/core/entities/since');
    const { entities, entityNames } = declared;
    const grip = since(version, z.enum(['jug', 'crimp', 'sloper']).default('jug'));
    entities.problems = entities.problems.extend({ grip });
    entities.shoes = since(version, entities.gradingSystems.omit({ createdAt: true }));
    entityNames.push('shoes');
    return declared;
  });
  const device = await import('@logbook/client/store/migrations');
  device.migrations.push((await import('@logbook/client/store/additions')).additions(version));
  const server = await import('../../apps/server/src/database/migrate');
  const { additions } = await import('../../apps/server/src/database/migrations/additions');
  server.migrations['9999-next'] = additions(version);
  return loadBuild();
}
