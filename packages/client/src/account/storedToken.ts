import { z } from 'zod';
import { account, isSameAccount, type Account } from './identity';
import type { Vault } from './ports';

// Stored with its issuer, so that no crash or mix-up can pair it with another server.
const issued = z.object({ account, token: z.string() });

export async function loadIssued(vault: Vault): Promise<z.infer<typeof issued> | null> {
  return issued.safeParse(JSON.parse((await vault.read()) ?? 'null')).data ?? null;
}

export async function loadToken(vault: Vault, wanted: Account): Promise<string | null> {
  const data = await loadIssued(vault);
  return data && isSameAccount(data.account, wanted) ? data.token : null;
}

export function storeToken(vault: Vault, owner: Account, token: string): Promise<void> {
  return vault.write(JSON.stringify({ account: owner, token }));
}
