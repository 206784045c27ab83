import { createHmac, hash, randomBytes } from 'node:crypto';
import type { Credentials } from '@logbook/core/protocol/auth';
import { proofText, type ProofRequest } from '@logbook/core/protocol/serverProof';
import type { Database } from '../database/Database';

/** Made on first use. It is in the database, so that it follows a backup to a new machine. */
function serverSecret(database: Database): Promise<string> {
  return database.as({ operator: true }, async (tx) => {
    const stored = tx.selectFrom('server_identity').select('secret');
    const found = await stored.executeTakeFirst();
    if (found) return found.secret;
    await tx
      .insertInto('server_identity')
      .values({ secret: randomBytes(32).toString('hex') })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    return (await stored.executeTakeFirstOrThrow()).secret;
  });
}

/** Derived, so that it outlives the account: a device must also be able to trust "deleted". */
async function proofKeyOf(database: Database, accountHash: string): Promise<string> {
  return createHmac('sha256', await serverSecret(database))
    .update(accountHash)
    .digest('hex');
}

export async function withProofKey(database: Database, given: Credentials): Promise<Credentials> {
  return { ...given, proofKey: await proofKeyOf(database, hash('sha256', given.userId)) };
}

export async function proveServer(database: Database, request: ProofRequest): Promise<string> {
  const proofKey = await proofKeyOf(database, request.accountHash);
  return hash('sha256', proofText(request.challenge, proofKey));
}
