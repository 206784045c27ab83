import { hasCode, ServiceError, type ErrorCode } from '@logbook/core/protocol/errors';
import { proofText } from '@logbook/core/protocol/serverProof';
import type { Account } from './identity';
import type { AccountPorts } from './ports';
import { isUnencrypted } from './serverAddress';

/** Any other failure would have the device act on the word of a stranger. */
const HARMLESS: ErrorCode[] = ['offline', 'timeout', 'server_error', 'version_mismatch'];

/**
 * Resolves if the address leads to the account's server right now. HTTPS sees to that by itself. A
 * private address is another machine on each network, so it has to answer a challenge.
 */
export async function checkServer(
  { backendAt, sha256, newId }: AccountPorts,
  { server, userId, proofKey }: Omit<Account, 'email'>,
): Promise<void> {
  if (!isUnencrypted(server)) return;
  // An id has 42 random bits.
  const challenge = await sha256(newId() + newId() + newId());
  const accountHash = await sha256(userId);
  const proof = await backendAt(server)
    .auth.proveServer({ accountHash, challenge })
    .catch((error: unknown) => {
      if (HARMLESS.some((code) => hasCode(error, code))) throw error;
    });
  if (!proofKey || proof !== (await sha256(proofText(challenge, proofKey)))) {
    throw new ServiceError('unproven_server');
  }
}
