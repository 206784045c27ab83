import { withAnswers } from '@logbook/core/import/answers';
import { describe, expect, it } from 'vitest';
import { answered, asked, assumed, onOneDay, read, told } from '../../testing/readLines';

describe('columns', () => {
  it('are recognised by their values, under any heading or none', async () => {
    const rows = [
      '2025-03-21,V1,flash,inside',
      '2025-03-21,V4,project,inside',
      '2025-03-22,V2,flash,outside',
    ];
    for (const headings of [['Päivä,Aste,Tulos,Missä'], []]) {
      expect(await told([...headings, ...rows], { gym: 'Dock' })).toEqual([
        'V1 · flashed',
        'V4 · not sent, 1 go',
      ]);
    }
  });

  it.each([
    ['Nailed it', 'yes', 'no'],
    ['Q', '1', '0'],
    ['Mark', '✔', ''],
    ['S/F', 'S', 'F'],
    ['Story', 'cruised', 'fell off the lip'],
    ['Notes', 'fun', 'couldn’t finish it'],
    ['Vibe', 'crushed', 'almost'],
  ])('asks whether %s is the outcome', async (heading, first, second) => {
    expect(await asked(onOneDay(`Grade,${heading}`, `V1,${first}`, `V6,${second}`))).toContain(
      heading,
    );
  });

  it('asks about unknown words that sort a day’s climbs, and numbers that look like tries', async () => {
    const under = (heading, ...cells) =>
      asked(onOneDay(`Grade,${heading}`, ...cells.map((cell) => `V2,${cell}`)));
    expect(await under('Toppi', 'kyllä', 'ei', 'kyllä')).toContain('whether a climb was sent');
    expect(await under('Yritykset', 1, 5, 1)).toContain('may count tries');
    expect(await under('Wall type', 'slab', 'roof', 'slab')).toBeUndefined();
    expect(await assumed(onOneDay('Grade,Fun', 'V1,4', 'V2,1', 'V3,4'))).toContain(
      '“Fun” (other numbers)',
    );
  });

  it('asks nothing about a partner’s initials or the number of a visit, and reads on past a gap', async () => {
    const file = [
      'Visit,Date,Gym,Partner,Grade',
      '1,2025-03-14,Dock,AB,V1',
      '1,2025-03-14,Dock,AB,V2',
      '2,2025-03-21,Dock,CD,V2',
    ];
    expect(await asked(file)).toBeUndefined();
    expect(await told(onOneDay('Grade,,Tries,Notes', 'V1,,1,fun', 'V2,,,'))).toEqual([
      'V1 · flashed',
      'V2 · sent',
    ]);
  });

  it('says when every row is a send, and names what it passes over', async () => {
    expect(await assumed(onOneDay('Grade,Mood', 'V1,calm', 'V2,keen'))).toContain(
      'every row is read as a send',
    );
    expect(await assumed(onOneDay('Grade,Sent,Filmed,Typed up', 'V1,yes,no,2025-04-01'))).toBe(
      'Not imported: “Filmed” (yes and no). Not imported: “Typed up” (other dates).',
    );
  });

  it('reads yes and no by what the heading asks', async () => {
    const file = onOneDay(
      'Grade,Failed?,Flashed,Outside',
      'V1,no,yes,no',
      'V2,no,no,no',
      'V3,yes,no,no',
      'V4,no,no,yes',
    );
    expect(await told(file)).toEqual(['V1 · flashed', 'V2 · sent', 'V3 · not sent, 1 go']);
  });

  it('takes no other question for the outcome', async () => {
    const file = onOneDay('Grade,Sent,Warm-up done?,Top rope?', '6A,yes,no,no', '6B,yes,no,yes');
    expect(await told(file)).toEqual(['6A · sent']);
  });

  it('takes no sends from a table that stops before the log does', async () => {
    const file = onOneDay('Grade,,Month,Sends', 'V1,,March,3', 'V2,,April,0', 'V3,,,');
    expect(await told(file)).toEqual(['V1 · sent', 'V2 · sent', 'V3 · sent']);
  });

  it('leaves out a summary beside the log', async () => {
    const file = onOneDay('Grade,Tries,,Grade,Sends', 'V1,2,,V1,14', 'V2,1,,V2,9', 'V2,3,,,');
    expect(await told(file)).toEqual([
      'V1 · sent in 2 goes',
      'V2 · flashed',
      'V2 · sent in 3 goes',
    ]);
  });
});

describe('values', () => {
  it.each([
    ['UKC', 'Sent O/S', 'Sent x', 'Sent dnf', 'Lead RP'],
    ['theCrag', 'Onsight', 'Red point', 'Dab', 'Top rope with rest'],
    ['8a.nu', 'f', 'rp', 'attempt', 'tr'],
  ])('knows the tick words of %s', async (_, ...ticks) => {
    const file = onOneDay('Grade,type', ...ticks.map((tick) => `6A,${tick}`));
    expect(await told(file)).toEqual(['6A · flashed', '6A · sent', '6A · not sent, 1 go']);
  });

  it('asks once about each unknown word, and takes a change to a known one', async () => {
    const file = onOneDay('Grade,Result', 'V1,sent', 'V5,So close', 'V6,so close', '5.11a,whipped');
    const { obstacle } = await read(file);
    expect(obstacle.message).toBe('“Result” has “So close”. What does each mean?');
    const [sent, close] = obstacle.subject.list.values;
    const answers = withAnswers(
      { values: { [close.id]: 'fail' } },
      { values: { [sent.id]: 'flash' } },
    );
    expect(await told(file, answers)).toEqual([
      'V1 · flashed',
      'V5 · not sent, 1 go',
      'V6 · not sent, 1 go',
    ]);
    expect(withAnswers(answers, { columns: { 3: 'grade' } }).values).toEqual({});
  });

  it('asks about a cross beside a flash, a blank beside yes and no, and codes for kinds of row', async () => {
    expect(await asked(onOneDay('Grade,Result', 'V1,flash', 'V5,x'))).toContain('“x”');
    expect(await asked(onOneDay('Grade,Sent', 'V1,yes', 'V2,no', 'V3,'))).toContain('empty cells');
    expect(await asked(onOneDay('Grade,Sent,Kind', '3,yes,7', '0,yes,8'))).toContain('“Kind”');
  });

  it('skips exercises, and asks whose climbs to take', async () => {
    const file = onOneDay('Grade,Name,Done,Climber', 'V1,,yes,A', ',Max hangs,yes,A', 'V7,,yes,B');
    expect(await asked(file)).toContain('Which of them is you?');
    expect(await told(file, { values: { '5:a': 'A', '5:b': '' } })).toEqual(['V1 · sent']);
  });
});

describe('places', () => {
  const at = (heading, ...places) => [
    `Date,Grade,${heading}`,
    ...places.map((place) => `2025-03-21,V1,${place}`),
  ];

  it.each([
    at('Crag', 'Dock', 'Tor'),
    at('Location', 'Dock', 'Elk Canyon'),
    at('Gym', 'Dock', 'Elk Edge (outdoors)'),
    at('Where', 'Dock', ...'abcdefgh'.split('').map((letter) => `Spot ${letter}`)),
  ])('asks which are gyms under %s', async (...file) => {
    expect(await asked(file)).toContain('Which places are gyms?');
    expect(await told(file, { gyms: ['dock'] })).toEqual(['V1 · sent']);
  });

  it('asks what the other word is in a column that says “gym”', async () => {
    expect(await asked(at('Place,Setting', 'Dock,Gym', 'Elk Edge,Real rock'))).toContain(
      '“Real rock”',
    );
  });

  it('takes a gym column at its word, unless the gyms are named like grades', async () => {
    expect(await told(at('Gym', 'Elk Canyon'))).toEqual(['Elk Canyon · V1 · sent']);
    expect(await asked(at('Gym', '6A', '6B'))).toContain('more like grades');
  });
});

describe('checking the result against itself', () => {
  const counting = (heading, ...counts) =>
    onOneDay(`Grade,Tries,${heading}`, ...counts.map((count) => `V1,2,${count}`));

  it('takes no running total for sends', async () => {
    expect((await answered(counting('Completed', 1, 2, 3, 4, 5, 6))).preview.totals.sends).toBe(6);
    expect(await asked(counting('Sends', 1, 1, 2, 4, 5, 7))).toContain('running total');
    expect(await asked(counting('Sends', 9, 3, 8))).toContain('more sends than tries');
    expect(await told(counting('Sends', 2, 0))).toEqual([
      'V1 · flashed',
      'V1 · flashed',
      'V1 · not sent, 2 goes',
    ]);
  });

  it.each([
    ['begins high', 'Sends', [41, 42, 43]],
    ['was sorted by another column', 'Sends', [4, 1, 6, 2, 7, 3, 5]],
    ['begins again each day', 'Count', [1, 2, 3, 1, 2]],
  ])('asks about a running count that %s', async (_, heading, counts) => {
    const file = onOneDay(`Grade,${heading}`, ...counts.map((count) => `V1,${count}`));
    expect(await asked(file)).toContain('running total');
  });

  it('asks about tries that only rise for each problem', async () => {
    const on = (...tries) =>
      onOneDay('Grade,Name,Sent,Total attempts', ...tries.map((count) => `V6,Fin,no,${count}`));
    expect(await asked(on(4, 9, 12, 14))).toContain('running total');
    expect(await asked(on(4, 9, 2, 5))).toBeUndefined();
    expect(await asked(on(2, 3, 4, 5).map((line) => line.replace('Total ', '')))).toBeUndefined();
  });

  it('doesn’t give a session’s sends its hardest grade', async () => {
    expect(await asked(onOneDay('Max grade,Sends', 'V5,12'))).toContain('a whole session');
  });

  it('asks whether tries that are 0 for a send count only the fails', async () => {
    const file = onOneDay('Grade,Tries,Sent', 'V1,0,yes', 'V2,0,yes', 'V3,2,yes');
    expect(await asked(file)).toContain('only the fails');
    expect(await told(file, { columns: { 3: 'fails' } })).toEqual([
      'V1 · flashed',
      'V2 · flashed',
      'V3 · sent in 3 goes',
    ]);
  });

  it('skips a date in the future', async () => {
    const { preview } = await answered([...onOneDay('Grade', 'V1'), '2035-03-21,Dock,V2']);
    expect(preview.skipped).toEqual([
      { row: 3, reason: 'Its date, “2035-03-21”, is in the future' },
    ]);
  });

  it.each([
    ['Colour', 'Red', 'Blue', 2],
    ['Colour', 'Red', '', 1],
    ['Result', 'flash', 'flash', 2],
    ['Result', 'flash', 'send', 1],
    ['Angle', '40', '45', 2],
    ['Incline', '40°', '45°', 2],
    ['is_mirror', 'False', 'True', 2],
  ])(
    'makes of one name with the %s %j and %j %i problems',
    async (heading, first, second, count) => {
      const { log } = await answered(
        onOneDay(`Grade,Name,${heading}`, `V3,Arete,${first}`, `V3,Arete,${second}`),
      );
      expect(log.problems).toHaveLength(count);
    },
  );
});
