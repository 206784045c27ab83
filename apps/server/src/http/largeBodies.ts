import { Transform, type Readable } from 'node:stream';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { ServiceError } from '@logbook/core/protocol/errors';
import { KB } from '@logbook/core/protocol/limits';
import { userIdOf, withAccount } from '../auth/tokens';
import type { Context } from '../Context';
import { BytesInFlight } from './bytesInFlight';
import { bearerToken } from './routing';

/** What anyone may send. It is never turned away for lack of room, so everyday syncs get through. */
export const SMALL_BODY = 16 * KB;

function mayBeLarge({ headers }: FastifyRequest): boolean {
  const isUnsized = 'content-encoding' in headers || 'transfer-encoding' in headers;
  return isUnsized || Number(headers['content-length']) > SMALL_BODY;
}

/** Passes a body on as it arrives, and stops reading and inflating it once it is refused. */
function metered(body: Readable, reply: FastifyReply, inFlight: BytesInFlight): Readable {
  const { bodyLimit } = reply.request.routeOptions;
  let received = 0;
  const meter = new Transform({
    transform(chunk: Buffer, _encoding, done) {
      received += chunk.length;
      if (received > bodyLimit) return done(new ServiceError('too_large'));
      done(received > SMALL_BODY ? inFlight.hold(reply, chunk.length) : null, chunk);
    },
  });
  body.on('error', (error) => meter.destroy(error));
  // Fastify doesn't listen to a body whose type or stated length it has refused.
  meter.on('error', () => {});
  // Fastify checks a compressed body's Content-Length against this.
  return Object.defineProperty(body.pipe(meter), 'receivedEncodedLength', {
    get: () => (body as { receivedEncodedLength?: number }).receivedEncodedLength,
  });
}

/** Reads a large body only from a signed-in account, and holds only so many of them at once. */
export function limitLargeBodies(api: FastifyInstance, context: Context): void {
  const inFlight = new BytesInFlight();

  api.addHook('preParsing', async (request) => {
    const { schema } = request.routeOptions;
    if (!schema?.security || !schema.body) return;
    const token = bearerToken(request);
    if (!userIdOf(token)) throw new ServiceError('unauthorized');
    // The route looks the token up itself, and a small body costs less than doing so twice.
    if (mayBeLarge(request)) await withAccount(context, token, async () => {});
  });

  // As a route's own hook, it comes after the one that decompresses.
  api.addHook('onRoute', (route) => {
    route.preParsing = async (request, reply, body) =>
      mayBeLarge(request) ? metered(body, reply, inFlight) : body;
  });

  api.addHook('onSend', async (request, reply, body) => {
    const isSized = typeof body === 'string' || body instanceof Uint8Array;
    if (!request.routeOptions.schema?.security || !isSized || body.length <= SMALL_BODY) return;
    const refusal = inFlight.hold(reply, body.length);
    if (refusal) throw refusal;
  });
}
