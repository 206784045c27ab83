import { describe, expect, it } from 'vitest';
import { answered, asked, days, onOneDay, told } from '../../testing/readLines';

describe('the shapes that climbers keep', () => {
  it('fills in a date that is written once a day, also on a row of its own', async () => {
    const file = ['Date,Gym,Grade', '2025-03-21,Dock,V1', ',,V2', '2025-03-24,Pier,', ',,V3'];
    expect(await days(file)).toEqual(['2025-03-21', '2025-03-21', '2025-03-24']);
    expect((await told(file)).at(-1)).toBe('Pier · V3 · sent');
  });

  it('asks for a missing year, and turns it where the months start again', async () => {
    const on = (...dates) => ['Date,Gym,Grade', ...dates.map((date) => `${date},Dock,V1`)];
    const expected = ['2024-11-30', '2024-12-28', '2025-01-04'];
    expect(await asked(on('30 Nov', '12/28', 'Jan 4'))).toContain('no year');
    expect(await days(on('30 Nov', '12/28', 'Jan 4'), { year: 2024 })).toEqual(expected);
    expect(await days(on('4.1.', '28.12.', '30.11.'), { year: 2025 })).toEqual(expected);
    expect(await days(on('30 Nov', '28 Dec', '4 Jan 2025'))).toEqual(expected);
    expect(await days(['Year,Month,Day,Gym,Grade', '2024,11,30,Dock,V1'])).toEqual([expected[0]]);
  });

  it('asks whether a tally’s flashes are among its sends', async () => {
    expect(await asked(onOneDay('V1,V1 flashes,V2', '3,2,1'))).toContain('that “V1” counts too');
  });

  it('reads a tally with a column for each grade', async () => {
    expect(await told(onOneDay('v1,v2,v3', 'II,,"1, tried 1 more"'))).toEqual([
      'V1 · sent',
      'V1 · sent',
      'V3 · sent',
      'V3 · not sent, 1 go',
    ]);
  });

  it.each([
    '"V1, V2, V2"',
    'V1 V2 V2',
    'V1/V2/V2',
    'V1 / V2 / V2',
    'V1+V2+V2',
    'V1|V2|V2',
    'v1; v2 x2',
    '"V1?, 2x V2 (soft)"',
  ])('reads the grades listed as %s', async (cell) => {
    expect(await told(onOneDay('Grade', cell))).toEqual(['V1 · sent', 'V2 · sent', 'V2 · sent']);
  });

  it('reads an outcome in the grade’s cell or the tries’, and numbered tries', async () => {
    expect(await told(onOneDay('Grade,Tries', 'V1 (flash),', 'V6,project', 'V2,3rd go'))).toEqual([
      'V1 · flashed',
      'V6 · not sent, 1 go',
      'V2 · sent in 3 goes',
    ]);
    const { preview } = await answered(
      onOneDay('Grade,Attempt,Sent', 'V4,1,no', 'V4,2,yes', 'V4,1,yes'),
    );
    expect(preview.totals).toMatchObject({ problems: 2, attempts: 3, flashes: 1, firstSends: 1 });
  });

  it('asks once what a number beside a grade is', async () => {
    const file = onOneDay('Climbs', '"2 V1s, V3 (1)"');
    expect(await asked(file)).toContain('What is the number beside a grade?');
    const as = async (numbers) => (await told(file, { choices: { numbers } })).join(', ');
    expect(await as('problems')).toBe('V1 · sent, V1 · sent, V3 · sent');
    expect(await as('tries')).toBe('V1 · sent in 2 goes, V3 · flashed');
    expect(await told(onOneDay('Grade', '6B (4 tries)'))).toEqual(['6B · sent in 4 goes']);
  });

  it('asks about a remark that hints at a fail, unless a column gives the outcome', async () => {
    const file = onOneDay('Grade', 'V2 (soft)', 'V8 - fell at the lip');
    expect(await asked(file)).toContain('“Grade” has “V8 - fell at the lip”');
    expect(await told(file, { choices: { remarks: 'fail' } })).toEqual([
      'V2 · sent',
      'V8 · not sent, 1 go',
    ]);
    expect(await told(onOneDay('Grade,Sent', 'V4 (almost V5),yes'))).toEqual(['V4 · sent']);
  });

  it('takes no load or edge for a grade', async () => {
    expect(await told(onOneDay('Grade', 'V2', '+10kg', '20 mm'))).toEqual(['V2 · sent']);
  });

  it('reads grades that are listed under their outcomes', async () => {
    expect(await told(onOneDay('Flashed,Sends,Projects', 'V1,V3,V6'))).toEqual([
      'V1 · flashed',
      'V3 · sent',
      'V6 · not sent, 1 go',
    ]);
  });

  it('takes a send in one go for a repeat, until the wall must have been reset', async () => {
    const rows = ['01-10', '01-17', '06-01'].map((day) => `2025-${day},Dock,V2,Slab,1`);
    expect((await answered(['Date,Gym,Grade,Name,Tries', ...rows])).preview.totals).toMatchObject({
      problems: 2,
      flashes: 2,
    });
  });

  it('reads a board’s log, where a send after a day of fails is marked as a repeat', async () => {
    const { preview } = await answered(
      [
        'board,angle,climb_name,date,logged_grade,displayed_grade,tries,tries_total,is_repeat,is_ascent',
        'kilter,45,Limpet,2025-03-21 18:00:00,,7a/V6,3,3,False,False',
        'kilter,45,Limpet,2025-03-28 18:00:00,7a+/V7,7a/V6,1,4,True,True',
      ],
      { gym: 'Dock' },
    );
    expect(preview.totals).toMatchObject({ problems: 1, attempts: 4, flashes: 0, firstSends: 1 });
    expect(preview.archivedProblems).toBe(0);
  });

  it('dates a climb by when it was sent, not by when it was begun or typed in', async () => {
    const projects = [
      'Started,Gym,Grade,Sent on',
      '2025-03-01,Dock,V3,2025-03-14',
      '2025-03-02,Dock,V6,',
    ];
    expect(await days(projects, { columns: { 0: 'date' } })).toEqual(['2025-03-02', '2025-03-14']);
    const form = ['Timestamp,Climbed on,Gym,Grade', '2025-03-20 09:00,2025-03-14,Dock,V1'];
    expect(await asked(form)).toContain('the date. Which one is it?');
  });

  it('puts climbs after midnight last, though they stand under the evening’s date', async () => {
    const file = onOneDay('Time,Grade', '23:20,V1', '23:50,V2', '00:10,V3', '00:30,V4');
    expect(await told(file)).toEqual(['V1 · sent', 'V2 · sent', 'V3 · sent', 'V4 · sent']);
    expect((await answered(file)).log.sessions).toHaveLength(1);
  });

  it('keeps an evening together across midnight, and apart from the next', async () => {
    const times = ['21 23:40', '22 00:00', '22 00:20', '22 19:00'];
    const { log } = await answered([
      'Date,Gym,Grade',
      ...times.map((time) => `2025-03-${time},Dock,V1`),
    ]);
    expect(log.sessions.map(({ climbs }) => climbs.length)).toEqual([3, 1]);
  });
});
