import path from 'node:path';
import serveStatic from '@fastify/static';
import type { FastifyInstance, FastifyRequest } from 'fastify';

/** A file whose name has its content's hash never changes. Any other is checked at each use. */
const HASHED = /[.-][0-9a-f]{16,}[.@]/;

export async function serveWebApp(app: FastifyInstance, root: string): Promise<void> {
  await app.register(serveStatic, {
    root,
    preCompressed: true,
    cacheControl: false,
    // A package's files all carry one fixed date, so only a hash could tell two versions apart.
    etag: false,
    lastModified: false,
    setHeaders(reply, file) {
      const immutable = HASHED.test(path.basename(file));
      reply.header('cache-control', immutable ? 'public, max-age=31536000, immutable' : 'no-cache');
    },
  });
}

/** The app's own addresses all open its one page. A missing script or image stays a 404. */
export function isPage({ method, url }: FastifyRequest): boolean {
  const [pathname = ''] = url.split('?', 1);
  const isApi = pathname.split('/')[1] === 'api';
  return ['GET', 'HEAD'].includes(method) && !isApi && path.posix.extname(pathname) === '';
}
