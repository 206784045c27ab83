import { z } from 'zod';

/** An id is unique only on its server, so an account is both. */
export const accountId = z.object({ server: z.string(), userId: z.string() });
type AccountId = z.infer<typeof accountId>;

export const account = accountId.extend({ email: z.string(), proofKey: z.string().optional() });
export type Account = z.infer<typeof account>;

export function isSameAccount(a: AccountId | null | undefined, b: AccountId | null): boolean {
  return a?.server === b?.server && a?.userId === b?.userId;
}
