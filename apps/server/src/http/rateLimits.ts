import type { FastifyInstance, FastifyRequest } from 'fastify';
import { ServiceError } from '@logbook/core/protocol/errors';
import { paths } from '@logbook/core/protocol/paths';
import { MINUTE } from '@logbook/core/time';
import { userIdOf } from '../auth/tokens';
import { bearerToken } from './routing';

type Use = Awaited<ReturnType<ReturnType<FastifyInstance['createRateLimit']>>>;

function refuseIfExceeded(use: Use): void {
  if (!use.isAllowed && use.isExceeded) {
    throw new ServiceError('rate_limited', { retryAfter: use.ttl });
  }
}

/** The account that a request names, on a route that succeeds only with a real token of it. */
function claimedAccount(request: FastifyRequest): string {
  const { url, schema } = request.routeOptions;
  const checksToken = schema?.security && url !== paths.signOut;
  return (checksToken && userIdOf(bearerToken(request))) || '';
}

/**
 * One allowance per client address, shared by all the routes of the scope. A signed-in request that
 * succeeds is moved to its account's own allowance, since a gym's Wi-Fi, a mobile carrier or a proxy
 * puts many climbers behind one address.
 */
export function limitRate(scope: FastifyInstance, max: number): void {
  if (max === 0) return;
  // Not the plugin's own hook, which applies only the first limit that a request meets.
  const byAddress = scope.createRateLimit({ max, timeWindow: MINUTE });
  const byAccount = scope.createRateLimit({
    max,
    timeWindow: MINUTE,
    keyGenerator: claimedAccount,
  });
  scope.addHook('onRequest', async (request) => {
    // Before the address is charged, so that one runaway device doesn't lock out its neighbours.
    if (claimedAccount(request)) refuseIfExceeded(await byAccount(request, { increment: false }));
    refuseIfExceeded(await byAddress(request));
  });
  scope.addHook('onResponse', async (request, { statusCode }) => {
    if (statusCode >= 300 || !claimedAccount(request)) return;
    await byAddress(request, { refund: true });
    await byAccount(request);
  });
}
