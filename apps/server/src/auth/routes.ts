import * as wire from '@logbook/core/protocol/auth';
import { paths } from '@logbook/core/protocol/paths';
import type { Context } from '../Context';
import { bearerToken, noContent, signedIn, type Api } from '../http/routing';
import { eraseAccount, setPassword, signInWithCode, signInWithPassword } from './accounts';
import { requestCode } from './codes';
import { renewToken, revokeToken, withAccount } from './tokens';

const givesCredentials = { 200: wire.credentials };

/** The routes that need no token. */
export function signInRoutes(api: Api, context: Context): void {
  api.post(
    paths.requestCode,
    {
      schema: {
        summary: 'Send a one-time code',
        body: wire.codeRequest,
        response: { 200: wire.codeReply },
      },
    },
    ({ body }) => requestCode(context, body.email),
  );

  api.post(
    paths.verifyCode,
    {
      schema: {
        summary: 'Sign in with a code, creating the account on first use',
        body: wire.verifyRequest,
        response: givesCredentials,
      },
    },
    ({ body }) => signInWithCode(context, body),
  );

  api.post(
    paths.signInWithPassword,
    {
      schema: {
        summary: 'Sign in with a password',
        body: wire.signInRequest,
        response: givesCredentials,
      },
    },
    ({ body }) => signInWithPassword(context, body),
  );

  api.post(
    paths.setPassword,
    {
      schema: {
        summary: 'Sign in with a code, and set or reset the password',
        body: wire.setPasswordRequest,
        response: givesCredentials,
      },
    },
    ({ body }) => setPassword(context, body),
  );
}

export function accountRoutes(api: Api, context: Context): void {
  api.post(
    paths.renew,
    {
      schema: { ...signedIn, summary: 'Swap a token for a fresh one', response: givesCredentials },
    },
    (request) => renewToken(context, bearerToken(request)),
  );

  api.post(
    paths.signOut,
    { schema: { ...signedIn, summary: 'Revoke the token', response: noContent } },
    async (request, reply) => {
      await revokeToken(context, bearerToken(request));
      return reply.code(204).send(null);
    },
  );

  api.delete(
    paths.account,
    { schema: { ...signedIn, summary: 'Erase the account and all its data', response: noContent } },
    async (request, reply) => {
      const deletedUserId = await withAccount(
        context,
        bearerToken(request),
        async (tx, account) => {
          await eraseAccount(tx, account.userId, context.clock());
          return account.userId;
        },
      );
      // A restore needs this line if the database, and its own record with it, is ever lost.
      request.log.warn({ deletedUserId }, 'account deleted');
      return reply.code(204).send(null);
    },
  );
}
