import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import { FIRST_CURSOR } from '@logbook/core/protocol/sync';
import { expect, onTestFinished, test, vi } from 'vitest';
import { httpBackend } from './httpBackend';

async function pullFrom(listener: RequestListener) {
  const server = createServer(listener).listen(0, '127.0.0.1');
  onTestFinished(() => void server.close());
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  return httpBackend(`http://127.0.0.1:${port}`).sync('token').pull(FIRST_CURSOR);
}

test('a call is given up after 10 s', async () => {
  vi.useFakeTimers();
  onTestFinished(() => void vi.useRealTimers());
  const silent = httpBackend(
    'https://slow.example',
    (_, { signal }) => new Promise((_, reject) => signal?.addEventListener('abort', reject)),
  );
  const failed = vi.fn();
  silent.auth.requestCode('a@example.com').catch(failed);
  await vi.advanceTimersByTimeAsync(9999);
  expect(failed).not.toHaveBeenCalled();
  await vi.advanceTimersByTimeAsync(1);
  expect(failed).toHaveBeenCalledWith(expect.objectContaining({ code: 'timeout' }));
});

test('a redirect is not followed', async () => {
  const asked: unknown[] = [];
  const pull = pullFrom((request, reply) => {
    asked.push(request.url);
    reply.writeHead(307, { location: '/elsewhere' }).end();
  });
  await expect(pull).rejects.toMatchObject({ code: 'offline' });
  expect(asked).not.toContain('/elsewhere');
});

test.each([
  [200, { code: 'offline' }],
  [429, { code: 'offline', retryAfter: 7000 }],
  [502, { code: 'offline' }],
])('a web page with status %i is not taken for the server', async (status, failure) => {
  const pull = pullFrom((_, reply) => reply.writeHead(status, { 'retry-after': 7 }).end('<html>'));
  await expect(pull).rejects.toMatchObject(failure);
});
