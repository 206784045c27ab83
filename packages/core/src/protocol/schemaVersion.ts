import { SCHEMA_VERSION } from '../entities/columns';
import { FIRST_SCHEMA_VERSION } from '../entities/since';
import { ServiceError } from './errors';

interface Versioned {
  schemaVersion?: number;
}

export function outdatedServer(): ServiceError {
  const message = 'This app is newer than its server. Update the server to sync again';
  return new ServiceError('version_mismatch', { message });
}

function checkServerKnows(appVersion: number, serverVersion: number): void {
  if (appVersion > serverVersion) throw outdatedServer();
}

/** The version in which a server answers a call. It serves every app that isn't newer than it. */
export function servedVersion({ schemaVersion = FIRST_SCHEMA_VERSION }: Versioned): number {
  checkServerKnows(schemaVersion, SCHEMA_VERSION);
  return schemaVersion;
}

/** Rejects the reply of a server that ignored the app's version, and so would drop newer fields. */
export function checkReplyVersion<Reply extends Versioned>(reply: Reply): Reply {
  checkServerKnows(SCHEMA_VERSION, reply.schemaVersion ?? FIRST_SCHEMA_VERSION);
  return reply;
}
