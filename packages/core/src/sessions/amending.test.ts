import { expect, it } from 'vitest';
import { timeNear } from './amending';

const at = (time) => new Date(`2027-01-${time}`).getTime();

it.each([
  ['06T18:00', '06T20:00', 17, 30, '06T17:30'],
  ['06T22:00', '06T23:50', 0, 10, '07T00:10'],
  ['07T00:05', '07T01:00', 23, 55, '06T23:55'],
])('places a time near a session from %s to %s', (start, end, hours, minutes, expected) => {
  expect(timeNear({ startedAt: at(start), endedAt: at(end) }, hours, minutes)).toBe(at(expected));
});
