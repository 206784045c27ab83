import { SCHEMA_VERSION } from '@logbook/core/entities/columns';
import { codeReply, credentials } from '@logbook/core/protocol/auth';
import { ServiceError } from '@logbook/core/protocol/errors';
import { paths, photoPath } from '@logbook/core/protocol/paths';
import { missingPhotosReply } from '@logbook/core/protocol/photos';
import { checkReplyVersion } from '@logbook/core/protocol/schemaVersion';
import { pullReply, pushReply } from '@logbook/core/protocol/sync';
import { withoutUnwritten } from '@logbook/core/reconcile/partialRows';
import { MINUTE } from '@logbook/core/time';
import { z } from 'zod';
import type { Backend } from './Backend';
import { request, type Call, type Fetch } from './request';

/** A megabyte doesn't get through a weak signal in the usual 10 s, and nobody waits for it. */
const PHOTO_TIMEOUT = MINUTE;

/** The services of the server at an address such as `https://logbook.example`. */
export function httpBackend(server: string, send: Fetch = fetch): Backend {
  async function ask<T>(schema: z.ZodType<T>, call: Call): Promise<T> {
    const reply = schema.safeParse((await request(send, server, call)).body);
    if (!reply.success) throw new ServiceError('version_mismatch', { cause: reply.error });
    return reply.data;
  }

  // Any web page answers 200, which must not pass for "deleted" or "stored".
  async function tell(call: Call): Promise<void> {
    const { status } = await request(send, server, call);
    if (status !== 204) throw new ServiceError('version_mismatch');
  }

  return {
    auth: {
      requestCode: (email) => ask(codeReply, { path: paths.requestCode, json: { email } }),
      verifyCode: (email, code) =>
        ask(credentials, { path: paths.verifyCode, json: { email, code } }),
      signInWithPassword: (email, password) =>
        ask(credentials, { path: paths.signInWithPassword, json: { email, password } }),
      setPassword: (email, code, password) =>
        ask(credentials, { path: paths.setPassword, json: { email, code, password } }),
      renew: (token) => ask(credentials, { path: paths.renew, token }),
      signOut: (token) => tell({ path: paths.signOut, token }),
      deleteAccount: (token) => tell({ path: paths.account, method: 'DELETE', token }),
    },

    sync: (token) => ({
      push(pushed, tag) {
        const rows = pushed.map(({ entity, row }) => ({
          entity,
          row: withoutUnwritten(entity, row),
        }));
        const json = { schemaVersion: SCHEMA_VERSION, rows, tag };
        return ask(pushReply, { path: paths.push, token, json }).then(checkReplyVersion);
      },
      pull(since, limit) {
        const json = { schemaVersion: SCHEMA_VERSION, ...since, limit };
        return ask(pullReply, { path: paths.pull, token, json }).then(checkReplyVersion);
      },
    }),

    photos: (token) => ({
      upload: (file, jpeg) =>
        tell({ path: photoPath(file), method: 'PUT', token, jpeg, timeout: PHOTO_TIMEOUT }),
      download: (file) =>
        ask(z.instanceof(Uint8Array), {
          path: photoPath(file),
          method: 'GET',
          token,
          timeout: PHOTO_TIMEOUT,
        }).catch((error: unknown) => {
          if (error instanceof ServiceError && error.code === 'not_found') return null;
          throw error;
        }),
      missing: async () =>
        (await ask(missingPhotosReply, { path: paths.missingPhotos, method: 'GET', token })).files,
    }),
  };
}
