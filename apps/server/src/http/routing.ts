import type {
  FastifyBaseLogger,
  FastifyInstance,
  FastifyReply,
  FastifyRequest,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault,
} from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import { z } from 'zod';

/** Fastify, with each route's types taken from its zod schemas. */
export type Api = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;

export const signedIn = { security: [{ token: [] }] };

export const noContent = { 204: z.null().describe('Done') };

export function bearerToken({ headers }: Pick<FastifyRequest, 'headers'>): string {
  return /^Bearer (\S+)$/i.exec(headers.authorization ?? '')?.[1] ?? '';
}

/** Sends a body as it is. The route's response schema then only documents it. */
export function sendEncoded(
  reply: FastifyReply,
  type: string,
  body: string | Uint8Array,
): FastifyReply {
  return reply.type(type).send(body);
}
