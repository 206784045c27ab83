import { z } from 'zod';
import { SECOND } from '../time';

/** Every way in which a call can fail: its HTTP status, if any, and what the climber reads. */
const failures = {
  offline: { status: null, message: 'The server can’t be reached' },
  timeout: { status: null, message: 'The server took too long to answer' },
  /** An unencrypted address couldn't prove that it is the account's server, so it got no token. */
  unproven_server: { status: null, message: 'This address couldn’t prove that it is your server' },
  invalid_request: { status: 400, message: 'The server didn’t accept the request' },
  invalid_code: { status: 400, message: 'Code invalid or expired' },
  invalid_password: { status: 400, message: 'Wrong e-mail or password' },
  /** Renew the token, then ask to sign in. Never a reason to erase anything. */
  unauthorized: { status: 401, message: 'Sign in again to sync' },
  forbidden: { status: 403, message: 'This server doesn’t allow this account' },
  not_found: { status: 404, message: 'The server doesn’t have this' },
  /** Forget the cursor, then push and pull everything again. */
  server_restored: { status: 409, message: 'The server was restored from a backup' },
  /** The only failure that erases a device's logbook. */
  account_deleted: { status: 410, message: 'This account was deleted' },
  too_large: { status: 413, message: 'This is too large for the server' },
  quota_exceeded: { status: 413, message: 'Your account on the server is full' },
  unsupported_type: { status: 415, message: 'The server doesn’t take this kind of file' },
  version_mismatch: {
    status: 422,
    message: 'This app and the server don’t understand each other. Update the older one',
  },
  rate_limited: { status: 429, message: 'Too many tries. Wait a little and try again' },
  server_error: { status: 500, message: 'The server had a problem' },
  mail_failed: { status: 502, message: 'The server couldn’t send the e-mail. Try again later' },
  storage_full: { status: 507, message: 'The server’s disk is full, so it can’t store this now' },
} as const;

export type ErrorCode = keyof typeof failures;

/** The body of every reply that isn't a success. */
export const errorReply = z.object({
  code: z.enum(Object.keys(failures) as ErrorCode[]),
  message: z.string(),
});

/** The only error that a service rejects with. Its message is written for the climber. */
export class ServiceError extends Error {
  override readonly name = 'ServiceError';
  readonly code: ErrorCode;
  /** Milliseconds to wait before the next try, if the server said so. */
  readonly retryAfter: number | null;

  constructor(
    code: ErrorCode,
    details: { message?: string; retryAfter?: number | null; cause?: unknown } = {},
  ) {
    super(details.message ?? failures[code].message, { cause: details.cause });
    this.code = code;
    this.retryAfter = details.retryAfter ?? null;
  }

  get status(): number | null {
    return failures[this.code].status;
  }
}

/** A reply from a Wi-Fi sign-in page, a proxy or a static host. It says nothing of the account. */
export class ForeignReply extends ServiceError {
  constructor(details?: ConstructorParameters<typeof ServiceError>[1]) {
    super('offline', details);
  }
}

const PROXY_LIMIT = `${failures.offline.message}: something on the way refuses large requests`;

/** The error for a failed reply. It is our server's only if its body and its status agree. */
export function errorFromReply(
  status: number,
  body: unknown,
  retryAfterHeader: string | null,
): ServiceError {
  const seconds = Number(retryAfterHeader);
  const retryAfter = seconds > 0 ? seconds * SECOND : null;
  const { data } = errorReply.safeParse(body);
  if (data && failures[data.code].status === status) {
    return new ServiceError(data.code, { message: data.message, retryAfter });
  }
  return new ForeignReply({ message: status === 413 ? PROXY_LIMIT : undefined, retryAfter });
}

export function hasCode(error: unknown, code: ErrorCode): boolean {
  return error instanceof ServiceError && error.code === code;
}
