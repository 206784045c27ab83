import {
  codeRequest,
  setPasswordRequest,
  signInRequest,
  verifyRequest,
  type AuthService,
  type CodeReply,
} from '@logbook/core/protocol/auth';
import { validate } from '@logbook/core/validation';
import type { Accounts } from './Accounts';
import { isUnencrypted, serverAddress } from './serverAddress';
import type { SignInValues } from './signInForm';

/** Each takes a form's text as typed, and rejects with a `ValidationError` or a `ServiceError`. */
export type SignInAction<Result = void> = (
  accounts: Accounts,
  values: SignInValues,
) => Promise<Result>;

const onServer = { server: serverAddress };

/** The last server was agreed to when it was first used. */
async function authAt({ ports, lastServer }: Accounts, server: string): Promise<AuthService> {
  if (isUnencrypted(server) && server !== lastServer) await ports.allowPlainHttp(server);
  return ports.backendAt(server).auth;
}

export const requestCode: SignInAction<CodeReply> = async (accounts, values) => {
  const { server, email } = validate(codeRequest.extend(onServer), values);
  return (await authAt(accounts, server)).requestCode(email);
};

export const signInWithCode: SignInAction = async (accounts, values) => {
  const { server, email, code } = validate(verifyRequest.extend(onServer), values);
  const auth = await authAt(accounts, server);
  await accounts.admit(server, await auth.verifyCode(email, code));
};

export const signInWithPassword: SignInAction = async (accounts, values) => {
  const { server, email, password } = validate(signInRequest.extend(onServer), values);
  const auth = await authAt(accounts, server);
  await accounts.admit(server, await auth.signInWithPassword(email, password));
};

export const setPassword: SignInAction = async (accounts, values) => {
  const { server, email, code, password } = validate(setPasswordRequest.extend(onServer), values);
  const auth = await authAt(accounts, server);
  await accounts.admit(server, await auth.setPassword(email, code, password));
};
