import { Refusal } from '@logbook/core/refusal';

/** What to tell the climber about a failed command. A fault, unlike a refusal, is also logged. */
export function failureMessage(error: unknown): string {
  if (error instanceof Refusal) return error.message;
  console.error(error);
  return 'That wasn’t saved. Check that the device has free storage, then try again.';
}
