import { expect, test } from 'vitest';
import { serverAddress } from './serverAddress';

test.each([
  [' Logbook.Example.org/ ', 'https://logbook.example.org'],
  ['https://logbook.example.org:443', 'https://logbook.example.org'],
  ['logbook.example.org:8443', 'https://logbook.example.org:8443'],
  ['http://localhost:3000', 'http://localhost:3000'],
  ['http://192.168.1.20:3000', 'http://192.168.1.20:3000'],
])('%j is %s', (typed, origin) => {
  expect(serverAddress.parse(typed)).toBe(origin);
});

test.each([
  '',
  'two words',
  'ftp://example.org',
  'http://example.org',
  'http://10.0.0.1.example.org',
  'https://me@example.org',
  'example.org/logbook',
])('%j is refused', (typed) => {
  expect(serverAddress.safeParse(typed).success).toBe(false);
});
