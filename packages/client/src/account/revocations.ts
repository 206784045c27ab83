import { DAY } from '@logbook/core/time';
import type { Revocation } from './catalogue';
import { checkServer } from './checkServer';
import type { AccountPorts } from './ports';
import type { LogbookRegistry } from './LogbookRegistry';
import { loadIssued } from './storedToken';

/** By then the token has lapsed on the server anyway. */
const GIVE_UP_AFTER = 90 * DAY;

/** Swaps the stored token, if any, for its hash, with which it can be revoked but not used. */
export async function retireToken(ports: AccountPorts, registry: LogbookRegistry): Promise<void> {
  // A vault that can't be read mustn't stand in the way of clearing it.
  const issued = await loadIssued(ports.vault).catch(() => null);
  try {
    if (!issued) return;
    const { server, userId, proofKey } = issued.account;
    const proof = `${userId}.${await ports.sha256(issued.token)}`;
    const revocation = { server, proof, proofKey, since: ports.clock() };
    await registry.record({ revocations: [...registry.catalogue.revocations, revocation] });
  } finally {
    await ports.vault.clear();
  }
}

/** Whether the revocation is done with. */
export async function revoke(
  ports: AccountPorts,
  { server, proof, proofKey, since }: Revocation,
): Promise<boolean> {
  const [userId = ''] = proof.split('.');
  try {
    // A stranger at that address could say that it was done.
    if (proofKey) await checkServer(ports, { server, userId, proofKey });
    await ports.backendAt(server).auth.signOut(proof);
    return true;
  } catch {
    return ports.clock() - since > GIVE_UP_AFTER;
  }
}

export function forgetRevocation(registry: LogbookRegistry, done: Revocation): Promise<void> {
  const revocations = registry.catalogue.revocations.filter(({ proof }) => proof !== done.proof);
  return registry.record({ revocations });
}
