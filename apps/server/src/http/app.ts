import Fastify, { type FastifyInstance } from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import { sql } from 'kysely';
import { ServiceError } from '@logbook/core/protocol/errors';
import { API_ROOT } from '@logbook/core/protocol/paths';
import { MINUTE } from '@logbook/core/time';
import type { Context } from '../Context';
import { ROOM_TO_STORE } from '../database/Disk';
import { VERSION } from '../version';
import { serveApi } from './api';
import { sendError } from './errors';
import { parseOnlyJson } from './jsonBodies';
import { SMALL_BODY } from './largeBodies';
import { loggerOptions, logRequests, type LogStream } from './logging';
import { secureHeaders } from './security';
import { isPage, serveWebApp } from './webApp';

export async function buildApp(
  context: Context,
  { webRoot, logStream }: { webRoot?: string; logStream?: LogStream } = {},
): Promise<FastifyInstance> {
  const app = Fastify({
    ...loggerOptions(context.settings, logStream),
    trustProxy: context.settings.TRUST_PROXY ?? false,
    // A push and a photo set their own. Each is measured after decompression.
    bodyLimit: SMALL_BODY,
    requestTimeout: 2 * MINUTE,
    // A client that stops reading would keep its reply in memory.
    connectionTimeout: 2 * MINUTE,
    frameworkErrors: sendError,
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(sendError);
  parseOnlyJson(app);
  logRequests(app);
  await secureHeaders(app);

  app.get('/health', async (request, reply) => {
    reply.header('cache-control', 'no-store');
    try {
      await sql`select 1`.execute(context.database.connection.admin);
      const status = context.database.hasRoom(ROOM_TO_STORE) ? 'ok' : 'disk full';
      return { status, version: VERSION };
    } catch (err) {
      request.log.error({ err }, 'the database is unreachable');
      return reply.code(503).send({ status: 'unavailable', version: VERSION });
    }
  });
  await app.register((api) => serveApi(api, context));
  if (webRoot) await serveWebApp(app, webRoot);

  // Before the body is read, so that its size or type can't hide the reason.
  app.addHook('onRequest', async ({ url }) => {
    if (/^\/api\/v\d+\//.test(url) && !url.startsWith(`${API_ROOT}/`)) {
      throw new ServiceError('version_mismatch');
    }
  });
  app.setNotFoundHandler((request, reply) => {
    if (!webRoot || !isPage(request)) throw new ServiceError('not_found');
    return reply.sendFile('index.html');
  });
  return app;
}
