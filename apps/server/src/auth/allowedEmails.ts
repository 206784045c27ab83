import { ServiceError } from '@logbook/core/protocol/errors';
import { ANYONE, type Settings } from '../settings';

/** With a list, only those on it may sign in or sync, whether or not they have an account. */
export function checkAllowed({ ALLOWED_EMAILS }: Settings, email: string): void {
  const matches = [ANYONE, email, email.slice(email.lastIndexOf('@'))];
  if (ALLOWED_EMAILS && !ALLOWED_EMAILS.some((entry) => matches.includes(entry))) {
    throw new ServiceError('forbidden');
  }
}

/** A printed code reaches only the operator. A mailed one reaches anyone, so it takes a list. */
export function takesNewAccounts({ SMTP_URL, ALLOWED_EMAILS }: Settings): boolean {
  return !SMTP_URL || ALLOWED_EMAILS !== undefined;
}
