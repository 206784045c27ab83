import compress from '@fastify/compress';
import rateLimit from '@fastify/rate-limit';
import swagger from '@fastify/swagger';
import type { FastifyInstance } from 'fastify';
import { jsonSchemaTransform, type ZodTypeProvider } from 'fastify-type-provider-zod';
import { errorReply } from '@logbook/core/protocol/errors';
import { KB } from '@logbook/core/protocol/limits';
import { API_ROOT } from '@logbook/core/protocol/paths';
import { accountRoutes, signInRoutes } from '../auth/routes';
import type { Context } from '../Context';
import { photoRoutes } from '../photos/routes';
import { syncRoutes } from '../sync/routes';
import { VERSION } from '../version';
import { limitLargeBodies } from './largeBodies';
import { limitRate } from './rateLimits';
import type { Api } from './routing';

async function describeRoutes(api: FastifyInstance): Promise<void> {
  await api.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Bouldering Logbook', version: VERSION },
      components: { securitySchemes: { token: { type: 'http', scheme: 'bearer' } } },
    },
    transform({ schema, ...route }) {
      const response = {
        ...(schema.response as object),
        default: errorReply.describe('A failure'),
      };
      return jsonSchemaTransform({ ...route, schema: { ...schema, response } });
    },
  });
  api.get(`${API_ROOT}/openapi.json`, { schema: { hide: true } }, () => api.swagger());
}

export async function serveApi(api: FastifyInstance, context: Context): Promise<void> {
  await api.register(rateLimit, { global: false });
  limitLargeBodies(api, context);
  // The quickest level: higher ones cost a first pull more time than they save it.
  await api.register(compress, {
    encodings: ['gzip'],
    // Brotli would take up to 16 MB for each request, whatever its size.
    requestEncodings: ['gzip', 'deflate', 'identity'],
    zlibOptions: { level: 1, chunkSize: 64 * KB },
  });
  limitRate(api, context.settings.RATE_LIMIT);
  api.addHook('onRequest', async (_request, reply) => {
    reply.header('cache-control', 'no-store');
  });
  await describeRoutes(api);

  const add = async (routes: (api: Api, context: Context) => void, rate = 0): Promise<void> => {
    await api.register(async (scope) => {
      limitRate(scope, rate);
      routes(scope.withTypeProvider<ZodTypeProvider>(), context);
    });
  };
  await add(signInRoutes, context.settings.SIGN_IN_RATE_LIMIT);
  await add(accountRoutes);
  await add(syncRoutes);
  await add(photoRoutes);
}
