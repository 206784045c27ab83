import { codeReply, credentials } from '@logbook/core/protocol/auth';
import { ServiceError } from '@logbook/core/protocol/errors';
import { paths, photoPath } from '@logbook/core/protocol/paths';
import { missingPhotosReply } from '@logbook/core/protocol/photos';
import { pullReply, pushReply } from '@logbook/core/protocol/sync';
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
      push: (rows, tag) => ask(pushReply, { path: paths.push, token, json: { rows, tag } }),
      pull: (since, limit) =>
        ask(pullReply, { path: paths.pull, token, json: { ...since, limit } }),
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
