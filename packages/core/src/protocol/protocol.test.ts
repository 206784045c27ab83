import { describe, expect, test } from 'vitest';
import { errorFromReply } from './errors';
import { packedRows, packRows, unpackRows } from './packedRows';

describe('a failed reply', () => {
  test('keeps the server’s own code, message and wait', () => {
    const error = errorFromReply(429, { code: 'rate_limited', message: 'Wait' }, '30');
    expect(error).toMatchObject({ code: 'rate_limited', message: 'Wait', retryAfter: 30_000 });
  });

  test.each([
    [503, '<html>'],
    [413, null],
    [401, null],
    [403, { message: 'Forbidden' }],
    [404, { code: 'NotFound', message: 'No such route' }],
  ])('%i from something else means that the server can’t be reached', (status, body) => {
    expect(errorFromReply(status, body, 'soon')).toMatchObject({
      code: 'offline',
      retryAfter: null,
    });
  });

  test('erases a device only if both the status and the body say so', () => {
    const body = { code: 'account_deleted', message: '' };
    expect(errorFromReply(410, body, null).code).toBe('account_deleted');
    expect(errorFromReply(410, '<html>', null).code).toBe('offline');
    expect(errorFromReply(500, body, null).code).toBe('offline');
  });
});

describe('packed rows', () => {
  const row = {
    id: 'a',
    updatedAt: 1,
    deleted: false,
    autoEndMinutes: 5,
    stamps: null,
    gradeScale: 'V',
  };

  test('unpack to what was packed', () => {
    const { settings = [] } = packedRows.parse({ settings: packRows('settings', [row]) });
    expect(unpackRows('settings', settings)).toEqual([row]);
  });

  test.each([
    ['an extra column', { settings: [['a', 1, false, 5, null, null, 6]] }],
    ['a missing column', { settings: [['a', 1, false]] }],
    ['a wrong type', { settings: [['a', '1', false, 5]] }],
    ['a null', { settings: [['a', 1, false, null]] }],
    ['an unknown entity', { routes: [] }],
  ])('%s is refused', (_, rows) => expect(packedRows.safeParse(rows).success).toBe(false));
});
