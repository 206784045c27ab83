import { z } from 'zod';

/** An id is unique only on its server, so an account is both. */
export const account = z.object({ server: z.string(), userId: z.string(), email: z.string() });
export type Account = z.infer<typeof account>;

export function isSameAccount(a: Account | null, b: Account | null): boolean {
  return a?.server === b?.server && a?.userId === b?.userId;
}
