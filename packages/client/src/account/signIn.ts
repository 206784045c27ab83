import {
  codeRequest,
  setPasswordRequest,
  signInRequest,
  verifyRequest,
  type AuthService,
  type CodeReply,
} from '@logbook/core/protocol/auth';
import { ForeignReply } from '@logbook/core/protocol/errors';
import { validate, ValidationError } from '@logbook/core/validation';
import type { Accounts } from './Accounts';
import { isUnencrypted, serverAddress } from './serverAddress';
import type { SignInValues } from './signInForm';

/** Each takes a form's text as typed, and rejects with a `ValidationError` or a `ServiceError`. */
export type SignInAction<Result = void> = (
  accounts: Accounts,
  values: SignInValues,
) => Promise<Result>;

const onServer = { server: serverAddress };

const NO_SERVER =
  'The server can’t be reached at this address. Enter the address of your logbook server';

async function callServer<T>(
  { ports, lastServer }: Accounts,
  server: string,
  call: (auth: AuthService) => Promise<T>,
): Promise<T> {
  // The last server was agreed to, and found to be one, when it was first used.
  const isNew = server !== lastServer;
  if (isNew && isUnencrypted(server)) await ports.allowPlainHttp(server);
  return call(ports.backendAt(server).auth).catch((error: unknown) => {
    throw isNew && error instanceof ForeignReply ? ValidationError.of('server', NO_SERVER) : error;
  });
}

export const requestCode: SignInAction<CodeReply> = async (accounts, values) => {
  const { server, email } = validate(codeRequest.extend(onServer), values);
  const reply = await callServer(accounts, server, (auth) => auth.requestCode(email));
  await accounts.setAwaitedCode({ ...reply, server, email, sentAt: accounts.ports.clock() });
  return reply;
};

export const signInWithCode: SignInAction = async (accounts, values) => {
  const { server, email, code } = validate(verifyRequest.extend(onServer), values);
  const signedIn = await callServer(accounts, server, (auth) => auth.verifyCode(email, code));
  await accounts.admit(server, signedIn);
};

export const signInWithPassword: SignInAction = async (accounts, values) => {
  const { server, email, password } = validate(signInRequest.extend(onServer), values);
  const signedIn = await callServer(accounts, server, (auth) =>
    auth.signInWithPassword(email, password),
  );
  await accounts.admit(server, signedIn);
};

export const setPassword: SignInAction = async (accounts, values) => {
  const { server, email, code, password } = validate(setPasswordRequest.extend(onServer), values);
  const signedIn = await callServer(accounts, server, (auth) =>
    auth.setPassword(email, code, password),
  );
  await accounts.admit(server, signedIn);
};
