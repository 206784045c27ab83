import { once } from 'node:events';
import { mkdtempSync, readFileSync, rmSync, statSync } from 'node:fs';
import { createServer, type RequestListener } from 'node:http';
import { tmpdir } from 'node:os';
import { extname, join } from 'node:path';
import { writeSite } from '../../scripts/web/site';

const TYPES = {
  '.css': 'text/css',
  '.html': 'text/html',
  '.js': 'text/javascript',
  '.svg': 'image/svg+xml',
  '.wasm': 'application/wasm',
};

/** Builds the site and serves it as the plainest host does: files, their types, and nothing else. */
export async function serveSite(base: string) {
  const root = mkdtempSync(join(tmpdir(), 'logbook-site-'));
  const folder = join(root, base);
  await writeSite(folder, base);

  const server = createServer((request, response) => {
    const { pathname } = new URL(request.url!, 'http://localhost');
    const file = join(root, pathname.replace(/\/$/, '/index.html'));
    const found = statSync(file, { throwIfNoEntry: false });
    if (!found) return site.onMissing(request, response);
    if (found.isDirectory()) return response.writeHead(301, { location: `${pathname}/` }).end();
    const type = TYPES[extname(file)] ?? 'application/octet-stream';
    response.writeHead(200, { 'content-type': type }).end(readFileSync(file));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const notFound: RequestListener = ({ url }, response) => {
    site.missing.push(url!);
    response.writeHead(404, { 'content-type': 'text/html' }).end('<h1>Not found</h1>');
  };
  const site = {
    url: `http://127.0.0.1:${server.address().port}${base}`,
    folder,
    missing: [] as string[],
    onMissing: notFound,
    stop() {
      server.close().closeAllConnections();
      rmSync(root, { recursive: true, force: true });
    },
  };
  return site;
}

export type Site = Awaited<ReturnType<typeof serveSite>>;
