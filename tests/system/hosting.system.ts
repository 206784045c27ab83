import { execFileSync, spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { copyFileSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import http from 'node:http';
import https from 'node:https';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { startProcess } from '@logbook/server/testing/process';
import { findFreePort } from 'selenium-webdriver/net/portprober.js';
import { beforeEach, expect, onTestFinished, test, vi } from 'vitest';
import { describeSettings } from '../../apps/server/src/settings';
import { ROOT } from '../../scripts/web/bundle';

const LOOPBACK = '127.0.0.1';
let folder: string;

beforeEach(() => {
  folder = mkdtempSync(join(tmpdir(), 'logbook-hosting-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
});

/** The services as Compose itself resolves them from a .env file. This needs no Docker engine. */
function composeServices(settings: Record<string, string>) {
  const lines = Object.entries({ POSTGRES_PASSWORD: 'chalk', ...settings });
  writeFileSync(join(folder, '.env'), lines.map((line) => line.join('=')).join('\n'));
  copyFileSync(join(ROOT, 'compose.yaml'), join(folder, 'compose.yaml'));
  const options = { cwd: folder, env: { PATH: process.env.PATH, HOME: folder } };
  return JSON.parse(execFileSync('docker-compose', ['config', '--format=json'], options)).services;
}

test('Compose passes on every setting in .env, but for those that join its services', () => {
  const settings = Object.fromEntries(describeSettings().map(([name]) => [name, '9000']));
  const { logbook } = composeServices(settings);
  expect(logbook.environment).toMatchObject({
    ...settings,
    HOST: '0.0.0.0',
    PORT: '8080',
    DATA_DIR: '/data',
    DATABASE_URL: 'postgres://logbook:chalk@postgres/logbook',
  });
  expect(logbook.ports).toMatchObject([{ host_ip: LOOPBACK, published: '9000', target: 8080 }]);
});

test('Compose runs Caddy only when it is asked for', () => {
  expect(Object.keys(composeServices({}))).toEqual(['logbook', 'postgres']);
  const DOMAIN = 'logbook.example.com';
  const { caddy, logbook } = composeServices({ COMPOSE_PROFILES: 'https', DOMAIN });
  expect(caddy.environment).toEqual({ DOMAIN, UPSTREAM: 'logbook:8080' });
  expect(logbook.environment.TRUST_PROXY).toBe('uniquelocal');
});

/** Runs the project's Caddyfile on loopback, with Caddy's own authority in place of a public one. */
async function startCaddy(upstream: string) {
  const ports = { http: await findFreePort(LOOPBACK), https: await findFreePort(LOOPBACK) };
  const config = `{
    admin off
    local_certs
    skip_install_trust
    default_bind ${LOOPBACK}
    http_port ${ports.http}
    https_port ${ports.https}
    storage file_system "${folder}"
  }
  import "${join(ROOT, 'Caddyfile')}"`;
  writeFileSync(join(folder, 'Caddyfile'), config);
  const env = { PATH: process.env.PATH, HOME: folder, DOMAIN: 'localhost', UPSTREAM: upstream };
  const caddy = spawn('caddy', ['run'], { cwd: folder, env, stdio: 'ignore' });
  const ended = once(caddy, 'close');
  onTestFinished(async () => void (caddy.kill() && (await ended)));
  return ports;
}

test('Caddy serves the app and the API over HTTPS, and tells one client from another', async () => {
  const server = await startProcess({
    DATA_DIR: join(folder, 'data'),
    TRUST_PROXY: LOOPBACK,
    SIGN_IN_RATE_LIMIT: '1',
  });
  onTestFinished(async () => void (await server.stop()));
  const ports = await startCaddy(new URL(server.url).host);

  async function call(path: string, options = {}, body?: string) {
    const ca = readFileSync(join(folder, 'pki/authorities/local/root.crt'));
    const url = `https://localhost:${ports.https}${path}`;
    const request = https.request(url, { ca, family: 4, agent: false, ...options }).end(body);
    const [reply] = await once(request, 'response');
    return { status: reply.statusCode, headers: reply.headers, body: await text(reply) };
  }
  const page = await vi.waitFor(() => call('/history'), { timeout: 60_000 });
  expect(page.body).toContain('<title>Bouldering Logbook</title>');
  expect(page.headers).toHaveProperty('strict-transport-security');

  const plain = http.get(`http://localhost:${ports.http}/history`, { family: 4, agent: false });
  const [redirect] = await once(plain, 'response');
  expect(redirect.resume().headers.location).toMatch(/^https:\/\/localhost(:\d+)?\/history$/);

  async function requestCode(localAddress: string, claimedAddress: string) {
    const headers = { 'content-type': 'application/json', 'x-forwarded-for': claimedAddress };
    const options = { method: 'POST', localAddress, headers };
    return (await call('/api/v1/auth/code', options, '{"email":"climber@example.com"}')).status;
  }
  expect(await requestCode('127.0.0.2', '127.0.0.8')).toBe(200);
  expect(await requestCode('127.0.0.2', '127.0.0.9')).toBe(429);
  expect(await requestCode('127.0.0.3', '127.0.0.8')).toBe(200);
});

test('the Pages workflow passes actionlint', () => {
  const workflow = join(ROOT, '.github/workflows/pages.yml');
  expect(spawnSync('actionlint', [workflow], { encoding: 'utf8' })).toMatchObject({
    stdout: '',
    status: 0,
  });
});
