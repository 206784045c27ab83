import cors from '@fastify/cors';
import type { FastifyInstance } from 'fastify';
import helmet from 'helmet';

const SELF = "'self'";
const NONE = "'none'";

export const contentSecurityPolicy: Record<string, string[]> = {
  defaultSrc: [NONE],
  // SQLite is WebAssembly.
  scriptSrc: [SELF, "'wasm-unsafe-eval'"],
  workerSrc: [SELF],
  // react-native-web writes its rules into a style element.
  styleSrc: [SELF, "'unsafe-inline'"],
  imgSrc: [SELF, 'blob:', 'data:'],
  fontSrc: [SELF],
  manifestSrc: [SELF],
  // The sign-in screen can point the app at any other server that a secure page may call.
  connectSrc: [SELF, 'blob:', 'data:', 'https:', 'http://localhost:*', 'http://127.0.0.1:*'],
  baseUri: [NONE],
  formAction: [SELF],
  frameAncestors: [NONE],
};

export async function secureHeaders(app: FastifyInstance): Promise<void> {
  // Not through Fastify's plugin, which builds the policy again for each request.
  const setHeaders = helmet({
    contentSecurityPolicy: {
      useDefaults: false,
      directives: contentSecurityPolicy,
    },
    // The rest of the operator's domain is not ours to force onto HTTPS.
    strictTransportSecurity: { includeSubDomains: false },
    xFrameOptions: { action: 'deny' },
  });
  app.addHook('onRequest', (request, reply, done) =>
    setHeaders(request.raw, reply.raw, (error) => done(error as Error | undefined)),
  );

  // Any origin may call: there are no cookies, so a page can do nothing without a token of its own.
  await app.register(cors, {
    origin: '*',
    methods: ['GET', 'POST', 'PUT', 'DELETE'],
    exposedHeaders: ['retry-after'],
    maxAge: 7200,
  });
}
