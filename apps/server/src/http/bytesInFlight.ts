import type { FastifyReply } from 'fastify';
import { ServiceError } from '@logbook/core/protocol/errors';
import { MB, PUSH_MAX_BYTES } from '@logbook/core/protocol/limits';
import { SECOND } from '@logbook/core/time';
import { userIdOf } from '../auth/tokens';
import { bearerToken } from './routing';

/** One account can send its largest push, and still can't take the room of all the others. */
const MOST_PER_ACCOUNT = PUSH_MAX_BYTES + 2 * MB;
const MOST_IN_ALL = 2 * MOST_PER_ACCOUNT;

/** Counts the bytes of the requests and replies that the process holds in memory. */
export class BytesInFlight {
  private total = 0;
  private readonly byAccount = new Map<string | undefined, number>();
  private readonly byReply = new WeakMap<FastifyReply, number>();

  /** Counts more bytes until the reply is sent or abandoned. Returns the refusal if they don't fit. */
  hold(reply: FastifyReply, bytes: number): ServiceError | null {
    const account = userIdOf(bearerToken(reply.request));
    const ofAccount = this.byAccount.get(account) ?? 0;
    const fits = this.total + bytes <= MOST_IN_ALL && ofAccount + bytes <= MOST_PER_ACCOUNT;
    // A reply whose client has gone would never give its bytes back.
    if (!fits || reply.raw.destroyed) {
      const message = 'The server is busy. Try again in a moment';
      return new ServiceError('rate_limited', { message, retryAfter: 2 * SECOND });
    }
    if (!this.byReply.has(reply)) {
      reply.raw.once('close', () => this.count(account, -(this.byReply.get(reply) ?? 0)));
    }
    this.byReply.set(reply, (this.byReply.get(reply) ?? 0) + bytes);
    this.count(account, bytes);
    return null;
  }

  private count(account: string | undefined, bytes: number): void {
    this.total += bytes;
    const held = (this.byAccount.get(account) ?? 0) + bytes;
    if (held > 0) this.byAccount.set(account, held);
    else this.byAccount.delete(account);
  }
}
