import { httpBackend } from '@logbook/client/services/httpBackend';
import { startTestServer } from '@logbook/server/testing/server';
import { afterAll, beforeAll } from 'vitest';
import { firstVersionService } from './firstVersion';

/** A new account on a running server, reached over HTTP with a real token. */
export async function accountOn(server) {
  const { userId, token } = await server.signIn();
  const backend = httpBackend(server.url, server.fetch);
  return {
    userId,
    service: backend.sync(token),
    firstVersion: firstVersionService(server, token),
    photos: backend.photos(token),
    backup: () => server.backup(userId),
    restore: (snapshot) => server.restore(snapshot),
    remove: () => backend.auth.deleteAccount(token),
    signOut: () => backend.auth.signOut(token),
  };
}

/** One real server for the tests of a file. */
export function useServer() {
  const server = { newAccount: () => accountOn(server) };
  beforeAll(async () => {
    Object.assign(server, await startTestServer({ env: { LOG_LEVEL: 'error' } }));
  });
  afterAll(() => server.close());
  return server;
}
