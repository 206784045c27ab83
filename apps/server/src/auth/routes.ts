import * as wire from '@logbook/core/protocol/auth';
import { paths } from '@logbook/core/protocol/paths';
import { proofReply, proofRequest } from '@logbook/core/protocol/serverProof';
import type { Context } from '../Context';
import { bearerToken, noContent, signedIn, type Api } from '../http/routing';
import {
  describeAccount,
  eraseAccount,
  setPassword,
  signInWithCode,
  signInWithPassword,
} from './accounts';
import { requestCode } from './requestCode';
import { proveServer, withProofKey } from './serverProof';
import { renewToken, revokeToken, withAccount, withAnyAccount } from './tokens';

const givesCredentials = { 200: wire.credentials };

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
    async ({ body }) => withProofKey(context.database, await signInWithCode(context, body)),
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
    async ({ body }) => withProofKey(context.database, await signInWithPassword(context, body)),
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
    async ({ body }) => withProofKey(context.database, await setPassword(context, body)),
  );
}

export function accountRoutes(api: Api, context: Context): void {
  api.post(
    paths.proveServer,
    {
      schema: {
        summary: 'Prove that this is the server that a device signed in to',
        body: proofRequest,
        response: { 200: proofReply },
      },
    },
    async ({ body }) => ({ proof: await proveServer(context.database, body) }),
  );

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

  api.get(
    paths.account,
    {
      schema: {
        ...signedIn,
        summary: 'Describe the account',
        response: { 200: wire.accountReply },
      },
    },
    (request) =>
      withAccount(context, bearerToken(request), (tx, { userId }) => describeAccount(tx, userId)),
  );

  api.delete(
    paths.account,
    { schema: { ...signedIn, summary: 'Erase the account and all its data', response: noContent } },
    async (request, reply) => {
      const deletedUserId = await withAnyAccount(
        context,
        bearerToken(request),
        async (tx, account) => {
          await eraseAccount(context.database, tx, account.userId, context.clock());
          return account.userId;
        },
      );
      // A restore needs this line if the database, and its own record with it, is ever lost.
      request.log.warn({ deletedUserId }, 'account deleted');
      return reply.code(204).send(null);
    },
  );
}
