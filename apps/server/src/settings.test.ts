import { expect, test } from 'vitest';
import { readSettings } from './settings';

test('with nothing set, the server is on loopback with its embedded database', () => {
  const settings = readSettings({ DATABASE_URL: '', PORT: ' ' });
  expect(settings).toMatchObject({ HOST: '127.0.0.1', PORT: 8080 });
  expect(settings.DATABASE_URL).toBeUndefined();
});

test.each([
  ['PORT', 'eighty'],
  ['PORT', '70000'],
  ['DATABASE_URL', 'mysql://user:hunter2@db/logbook'],
  ['SMTP_URL', 'user:hunter2@mail.example'],
  ['SECRET', 'hunter2'],
  ['TRUST_PROXY', 'true'],
  ['ALLOWED_EMAILS', 'example.com'],
  ['ALLOWED_EMAILS', ','],
  ['MAX_ROWS', '-1'],
])('%s=%s is refused by name, without printing it', (name, value) => {
  expect(() => readSettings({ [name]: value })).toThrow(new RegExp(`^${name}: (?!.*hunter2)`));
});
