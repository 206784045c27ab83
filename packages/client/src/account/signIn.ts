import {
  codeRequest,
  setPasswordRequest,
  signInRequest,
  verifyRequest,
  type CodeReply,
} from '@logbook/core/protocol/auth';
import { parseOrRefuse } from '@logbook/core/refusal';
import type { Accounts } from './Accounts';
import { serverAddress } from './serverAddress';
import type { SignInValues } from './signInForm';

/** Each takes a form's text as typed, and rejects with a `Refusal` or a `ServiceError`. */
export type SignInAction<Result = void> = (
  accounts: Accounts,
  values: SignInValues,
) => Promise<Result>;

const onServer = { server: serverAddress };

export const requestCode: SignInAction<CodeReply> = async ({ ports }, values) => {
  const { server, email } = parseOrRefuse(codeRequest.extend(onServer), values);
  return ports.backendAt(server).auth.requestCode(email);
};

export const signInWithCode: SignInAction = async (accounts, values) => {
  const { server, email, code } = parseOrRefuse(verifyRequest.extend(onServer), values);
  const { auth } = accounts.ports.backendAt(server);
  await accounts.admit(server, await auth.verifyCode(email, code));
};

export const signInWithPassword: SignInAction = async (accounts, values) => {
  const { server, email, password } = parseOrRefuse(signInRequest.extend(onServer), values);
  const { auth } = accounts.ports.backendAt(server);
  await accounts.admit(server, await auth.signInWithPassword(email, password));
};

export const setPassword: SignInAction = async (accounts, values) => {
  const { server, email, code, password } = parseOrRefuse(
    setPasswordRequest.extend(onServer),
    values,
  );
  const { auth } = accounts.ports.backendAt(server);
  await accounts.admit(server, await auth.setPassword(email, code, password));
};
