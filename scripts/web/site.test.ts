import { expect, test } from 'vitest';
import { parseBase } from './site';

test.each([
  ['', '/'],
  ['/', '/'],
  ['logbook', '/logbook/'],
  ['/club/log.book-2/', '/club/log.book-2/'],
])('the base "%s" is %s', (given, base) => {
  expect(parseBase(given)).toBe(base);
});

test.each(['https://example.com/logbook/', './', '/a/../b', '/my log/', '/"><script>', '/$&/'])(
  'the base %s is an error',
  (given) => {
    expect(() => parseBase(given)).toThrow('--base must be a path');
  },
);
