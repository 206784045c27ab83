import { ValidationError } from '@logbook/core/validation';

/** What to tell the climber about a failed command. An unexpected error is also logged. */
export function failureMessage(error: unknown): string {
  if (error instanceof ValidationError) return error.message;
  console.error(error);
  return 'That wasn’t saved. Check that the device has free storage, then try again.';
}
