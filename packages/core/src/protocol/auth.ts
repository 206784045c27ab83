import { z } from 'zod';
import { id } from '../entities/fields';
import { CODE_LENGTH, LONG_CODE_LENGTH, PASSWORD_MAX, PASSWORD_MIN } from './limits';
import { digest, type ProofRequest } from './serverProof';

const ENTER_EMAIL = 'Enter an e-mail address';

export const email = z
  .string()
  .trim()
  .toLowerCase()
  .max(254, { message: ENTER_EMAIL, abort: true })
  .regex(z.regexes.html5Email, ENTER_EMAIL);

const code = z
  .string()
  .trim()
  .regex(
    new RegExp(`^([0-9]{${CODE_LENGTH}}|[0-9]{${LONG_CODE_LENGTH}})$`),
    'Enter all the digits of the code',
  );

const password = z.string().max(PASSWORD_MAX, `Use ${PASSWORD_MAX} characters or fewer`);

export const codeRequest = z.object({ email });
export const verifyRequest = z.object({ email, code });
export const signInRequest = z.object({ email, password: password.min(1, 'Enter your password') });
export const setPasswordRequest = z.object({
  email,
  code,
  password: password.min(PASSWORD_MIN, `Use at least ${PASSWORD_MIN} characters`),
});

export const codeReply = z.object({
  /** A server with no mail set up prints the code to its console. */
  delivery: z.enum(['email', 'console']),
});
export type CodeReply = z.infer<typeof codeReply>;

export const credentials = z.object({
  userId: id,
  email,
  token: z.string().min(1),
  /** From a sign-in. With it, a device can check that an address still leads to this server. */
  proofKey: digest.optional(),
});
export type Credentials = z.infer<typeof credentials>;

export const accountReply = z.object({ hasPassword: z.boolean() });
export type AccountReply = z.infer<typeof accountReply>;

/** Every method rejects with a `ServiceError`. No reply reveals whether an address has an account. */
export interface AuthService {
  requestCode(email: string): Promise<CodeReply>;
  /** Creates the account if the address has none and may have one. Rejects with `invalid_code`. */
  verifyCode(email: string, code: string): Promise<Credentials>;
  /** Rejects with `invalid_password`. */
  signInWithPassword(email: string, password: string): Promise<Credentials>;
  /**
   * `verifyCode` that also sets the password. Replacing an earlier password revokes every other
   * token of the account, so keep the one returned.
   */
  setPassword(email: string, code: string, password: string): Promise<Credentials>;
  /** Answers a challenge as only the holder of the account's `proofKey` can. */
  proveServer(request: ProofRequest): Promise<string>;
  /** Swaps a token, expired or not, for a fresh one. Safe to repeat if the reply was lost. */
  renew(token: string): Promise<Credentials>;
  /** Revokes the token. Succeeds if it was no good anyway. */
  signOut(token: string): Promise<void>;
  describeAccount(token: string): Promise<AccountReply>;
  /** Erases everything. From then on its tokens, and its bare id, get `account_deleted`. */
  deleteAccount(token: string): Promise<void>;
}
