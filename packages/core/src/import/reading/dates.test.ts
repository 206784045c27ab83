import { describe, expect, it } from 'vitest';
import { DAY } from '../../time';
import { dayNumber, readStamp } from './dates';

function read(cell, order = 'dayFirst') {
  const stamp = readStamp(cell);
  const day = stamp && dayNumber(stamp, order);
  if (day === null) return null;
  const { time = 0, offset = 0 } = stamp.clock ?? {};
  return new Date(day * DAY + time - offset).toISOString().slice(0, 19);
}

describe('reading a date', () => {
  it.each([
    ...['2025-03-14', '2025/3/14', '2025.03.14', '20250314', '2025年3月14日', '45730'],
    ...['14.3.2025', '14. 3. 25', '14/03/25', '14-03-2025', '１４/３/２０２５', 'Fri 14/3/25'],
    ...['14 Mar 2025', '14-Mar-25', '14th March 2025', '14. März 2025', '14 mars 2025'],
    ...['Mar 14, 2025', 'MARCH 14TH 2025', 'Friday, March 14, 2025', 'Fri Mar 14 2025'],
  ])('takes %s for 14 March 2025', (cell) => {
    expect(read(cell)).toBe('2025-03-14T00:00:00');
  });

  it.each([
    ...['2025-03-14T18:30:00Z', '2025-03-14t18:30z', '2025-03-14 18:30:00.000 UTC'],
    ...['2025-03-15T00:00:00+05:30', '2025-03-14 15:00-0330', '2025-03-14 19:30:00+01'],
    ...['14/3/25 6:30 PM', '14.03.2025, 18:30', 'March 14, 2025 at 6:30pm', '45730.7708333333'],
    ...['Fri Mar 14 2025 11:30:00 GMT-0700 (Pacific Daylight Time)', '1741977000'],
    'Fri, 14 Mar 2025 18:30:00 GMT',
  ])('takes %s for 18:30 that day', (cell) => {
    expect(read(cell)).toBe('2025-03-14T18:30:00');
  });

  it.each(['2025-02-30', '31/4/25', '14 Foo 2025', '2025-03-14 25:00', '1969-12-31', '14/3', '7'])(
    'refuses %s',
    (cell) => expect(read(cell)).toBeNull(),
  );

  it('swaps day and month only where the spelling leaves it open', () => {
    expect(read('3/4/25', 'monthFirst')).toBe('2025-03-04T00:00:00');
    expect(read('2025-04-03', 'monthFirst')).toBe('2025-04-03T00:00:00');
    expect(read('3 Apr 25', 'monthFirst')).toBe('2025-04-03T00:00:00');
  });
});
