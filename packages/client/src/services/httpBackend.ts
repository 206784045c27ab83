import { SCHEMA_VERSION } from '@logbook/core/entities/columns';
import { accountReply, codeReply, credentials } from '@logbook/core/protocol/auth';
import { ForeignReply, hasCode } from '@logbook/core/protocol/errors';
import { paths, photoPath } from '@logbook/core/protocol/paths';
import { missingPhotosReply } from '@logbook/core/protocol/photos';
import { checkReplyVersion, outdatedServer } from '@logbook/core/protocol/schemaVersion';
import { proofReply } from '@logbook/core/protocol/serverProof';
import { pullReply, pushReply } from '@logbook/core/protocol/sync';
import { withoutUnwritten } from '@logbook/core/reconcile/partialRows';
import { MINUTE } from '@logbook/core/time';
import { z } from 'zod';
import type { Backend } from './Backend';
import { request, type Call, type Fetch } from './request';

/** A megabyte doesn't get through a weak signal in the usual 10 s, and nobody waits for it. */
const PHOTO_TIMEOUT = MINUTE;

/** For a call that older servers don't have. */
function explainNotFound(error: unknown): never {
  throw hasCode(error, 'not_found') ? outdatedServer() : error;
}

/** The services of the server at an address such as `https://logbook.example`. */
export function httpBackend(server: string, send: Fetch = fetch): Backend {
  async function ask<T>(schema: z.ZodType<T>, call: Call): Promise<T> {
    const reply = schema.safeParse((await request(send, server, call)).body);
    if (!reply.success) throw new ForeignReply({ cause: reply.error });
    return reply.data;
  }

  // Any web page answers 200, which must not pass for "deleted" or "stored".
  async function tell(call: Call): Promise<void> {
    const { status } = await request(send, server, call);
    if (status !== 204) throw new ForeignReply();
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
      proveServer: (json) =>
        ask(proofReply, { path: paths.proveServer, json }).then(
          ({ proof }) => proof,
          explainNotFound,
        ),
      renew: (token) => ask(credentials, { path: paths.renew, token }),
      signOut: (token) => tell({ path: paths.signOut, token }),
      describeAccount: (token) =>
        ask(accountReply, { path: paths.account, method: 'GET', token }).catch(explainNotFound),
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
          if (hasCode(error, 'not_found')) return null;
          throw error;
        }),
      missing: async () =>
        (await ask(missingPhotosReply, { path: paths.missingPhotos, method: 'GET', token })).files,
    }),
  };
}
