import { z } from 'zod';

/** A SHA-256, in hex. */
export const digest = z.string().regex(/^[0-9a-f]{64}$/);

/** It names the account only by the hash of its id, since a stranger may be the one who is asked. */
export const proofRequest = z.object({ accountHash: digest, challenge: digest });
export type ProofRequest = z.infer<typeof proofRequest>;

export const proofReply = z.object({ proof: digest });

/** The text whose SHA-256 is the proof. The key comes last, so that no proof can be extended. */
export function proofText(challenge: string, proofKey: string): string {
  return `${challenge} ${proofKey}`;
}
