import { randomUUID } from 'node:crypto';
import { httpBackend } from '@logbook/client/services/httpBackend';
import { FIRST_CURSOR } from '@logbook/core/protocol/sync';
import { startTestServer, type TestServer } from '@logbook/server/testing/server';
import { afterAll, beforeAll } from 'vitest';
import { Phone } from './phone';

export const HOME = 'https://home.example';
export const ELSEWHERE = 'https://elsewhere.example';
export const offline = () => Promise.reject(new TypeError('Network request failed'));
export const newAddress = () => `${randomUUID()}@example.com`;

export let server: TestServer;
let ahead = 0;
beforeAll(async () => {
  server = await startTestServer({ clock: () => Date.now() + ahead });
});
afterAll(() => server.close());

export function advanceServerClock(ms: number) {
  ahead += ms;
}

export const newPhone = () => new Phone(server.fetch).launch();

export async function signIn(phone: Phone, email: string, at = HOME) {
  await phone.accounts.admit(at, await server.signIn(email));
}

export async function signedIn(email = newAddress()) {
  const phone = await newPhone();
  await signIn(phone, email);
  await phone.reach('open');
  return phone;
}

export async function withoutAccount(note: string) {
  const phone = await newPhone();
  await phone.accounts.startWithoutAccount();
  await phone.log(note);
  return phone;
}

export const isRevoked = (token: string) =>
  httpBackend(HOME, server.fetch)
    .sync(token)
    .pull(FIRST_CURSOR)
    .then(
      () => false,
      ({ code }) => code === 'unauthorized',
    );
