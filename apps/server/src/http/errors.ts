import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { ServiceError, type ErrorCode } from '@logbook/core/protocol/errors';
import { SECOND } from '@logbook/core/time';

const codesByStatus: Record<number, ErrorCode> = {
  404: 'not_found',
  413: 'too_large',
  415: 'unsupported_type',
};

const POSTGRES_DISK_FULL = '53100';

function asServiceError(error: FastifyError | ServiceError): ServiceError {
  if (error instanceof ServiceError) return error;
  if (error.code === POSTGRES_DISK_FULL) return new ServiceError('storage_full', { cause: error });
  const { statusCode = 500, validation } = error;
  if (statusCode >= 500) return new ServiceError('server_error', { cause: error });
  // The first broken rule, in the words that the app's own forms use.
  const message = validation?.[0]?.message;
  return new ServiceError(codesByStatus[statusCode] ?? 'invalid_request', { message });
}

/** Every failure leaves as an `errorReply`, which never says what went wrong inside. */
export function sendError(
  thrown: FastifyError | ServiceError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { status, code, message, retryAfter, cause } = asServiceError(thrown);
  if (cause) request.log.error({ err: cause }, code);
  if (retryAfter !== null) reply.header('retry-after', Math.ceil(retryAfter / SECOND));
  if (code === 'unauthorized') reply.header('www-authenticate', 'Bearer');
  reply
    .code(status ?? 500)
    .header('cache-control', 'no-store')
    .send({ code, message });
}
