import { existsSync, readFileSync } from 'node:fs';
import { encodingSample } from '@logbook/core/import/table/Table';
import { ignoreProgress } from '@logbook/core/transfer/progress';
import { zipSync } from 'fflate';
import { afterEach, describe, expect, it, vi } from 'vitest';
import { openDevice } from '../../testing/device';
import { fileOf } from '../../testing/files';
import { logOf } from '../../testing/transfers';
import { workbookOf } from '../../testing/workbook';
import { previewImport } from './previewImport';
import { readTable } from './readTable';

const SHEET = [
  ['Date', 'Gym', 'Grade', 'Name', 'Tries', 'Sent', 'Notes'],
  ['21/03/2025', 'Café Crux', 'V2', '', '1', 'yes', 'easy, once warm'],
  ['21/03/2025', 'Café Crux', 'V5', 'Roof', '3', 'no', ''],
  ['24/03/2025', 'Café Crux', 'V5', 'Roof', '2', 'yes', ''],
];
const csv = (rows, separator = ',', newline = '\n') =>
  rows
    .map((row) => row.map((cell) => (cell.includes(',') ? `"${cell}"` : cell)).join(separator))
    .join(newline);

const story = ({ problems }) =>
  problems.map(({ gym, grade, climbs, climbedBefore }) =>
    [
      gym,
      grade.label,
      climbedBefore,
      climbs.map(({ fails, sends }) => 'f'.repeat(fails) + 's'.repeat(sends)).join(''),
    ].join(' '),
  );
const storyOf = async (...lines) => story(await logOf(lines.join('\n'), { gym: 'G' }));

async function preview(content, answers = {}) {
  const { logbook } = await openDevice();
  return logbook.read(previewImport, await logOf(content, answers), answers, ignoreProgress);
}

afterEach(() => vi.unstubAllEnvs());

describe('a file as people save it', () => {
  const utf16 = Buffer.from(`\ufeff${csv(SHEET, '\t', '\r\n')}`, 'utf16le');
  it.each(
    Object.entries({
      commas: csv(SHEET),
      semicolons: csv(SHEET, ';'),
      'a space after each comma': csv(SHEET, ', '),
      'Excel’s sep line and a BOM': `\ufeffsep=;\r\n${csv(SHEET, ';', '\r\n')}`,
      'old Mac line ends': csv(SHEET, ',', '\r'),
      'mixed line ends': csv(SHEET, ',', '\r\n').replace('\r', ''),
      'a title': `My log; 2025, spring\nExported,2025-04-01\n\n${csv(SHEET)}`,
      'empty rows and a total': `${csv(SHEET)}\n,,,,,,\n  \nnan,nan,,,,FALSE,\nTotal,,,,6,,`,
      'repeated headings': csv([...SHEET.slice(0, 3), SHEET[0], SHEET[3]]),
      'columns reversed': csv(SHEET.map((row) => row.toReversed())),
      'newest first': csv([SHEET[0], SHEET[3], SHEET[2], SHEET[1]]),
      'longer headings': csv([
        [' DATE ', 'Gym visited', 'Grade (V)', 'Climb', '# of attempts', 'Sent?', 'Comments'],
        ...SHEET.slice(1),
      ]),
      'an unquoted comma in the last note': csv(SHEET).replaceAll('"', ''),
      'decomposed accents': csv(SHEET).normalize('NFD'),
      'Windows-1252': Buffer.from(csv(SHEET), 'latin1'),
      'UTF-16': utf16,
      'UTF-16, big-endian': Buffer.from(utf16).swap16(),
    }),
  )('reads the same with %s', async (_, content) => {
    const log = await logOf(content);
    expect(story(log).sort()).toEqual(['Café Crux V2 no s', 'Café Crux V5 no ffffs']);
    expect(log.problems.map(({ note }) => note)).toContain('easy, once warm');
    expect(log.skipped).toEqual([]);
  });

  it('keeps a lone accent in UTF-8 among English prose, however late it comes', async () => {
    const row = '2025-03-21,G,V1,the top of the wall is the thing that I want to try in the end\n';
    for (const count of [30, 5000]) {
      const log = await logOf(`Date,Gym,Grade,Notes\n${row.repeat(count)}2025-03-21,Café,V1,`);
      expect(log.problems.at(-1).gym).toBe('Café');
    }
  });

  it('reads quoted cells and characters that straddle the parts it is read in', async () => {
    const row = '2025-03-21,G,V1,"“岩”, ""a""\r\nb"\r\n';
    const log = await logOf(`Date,Gym,Grade,Notes\r\n${row.repeat(20_000)}`);
    expect(log.problems).toHaveLength(20_000);
    expect(new Set(log.problems.map(({ note }) => note))).toEqual(new Set(['“岩”, "a"\nb']));
  });

  it('shows what a guessed encoding gives, and takes another', async () => {
    const bytes = Buffer.from('Date,Gym,Grade\n2025-03-21,\xd1\xea\xe0\xeb\xe0,V1', 'latin1');
    expect(
      encodingSample(await readTable(fileOf(bytes), { encoding: 'windows-1251' }, ignoreProgress)),
    ).toBe('Скала');
    await expect(logOf(bytes, { encoding: 'utf-8' })).rejects.toMatchObject({
      subject: { topic: 'encoding' },
    });
  });

  it.each([
    ['', /empty/],
    ['Date,Gym,Grade\n', /no rows/],
    ['PK\x03\x04…', /damaged/],
    ['[{"date": "2025-03-21"}]', /JSON.*CSV/],
    ['Date,Gym,Grade\n2025-03-21,G,V1\n2025-03-22,"G,V1\n2025-03-23,G,V1', /Row 3 has a quotation/],
  ])('refuses %j, naming the cause', async (content, message) => {
    await expect(logOf(content)).rejects.toThrow(message);
  });

  const cell = (address) =>
    `<row r="${address.replace(/\D+/, '')}"><c r="${address}"><v>1</v></c></row>`;
  it.each(
    Object.entries({
      'OpenDocument file (.ods)': () => zipSync({ 'content.xml': new Uint8Array() }),
      'Numbers file (.numbers)': () => zipSync({ 'Index/Document.iwa': new Uint8Array() }),
      'Row 2 is too long': () => `Date,Gym,Grade\n2025-03-21,G,${'v'.repeat(2_000_000)}`,
      '200 columns': () => `Date,Gym,Grade${',x'.repeat(16_381)}\n`.repeat(50),
      'up to 200 columns': () => workbookOf({ Wide: cell('XFD1') }),
      '500,000 rows': () => workbookOf({ Tall: cell('A999999999') }),
      '5 million cells': () => workbookOf({ Sparse: cell('GA400000') }),
      damaged: () => workbookOf({ Disguised: '<row r="1e9"><c r="A1"><v>1</v></c></row>' }),
      '30 MB': () => workbookOf({ Bomb: ' '.repeat(30_000_000) }),
    }),
  )('refuses another format, or what would fill the memory: %s', async (message, make) => {
    await expect(logOf(make())).rejects.toThrow(message);
  });

  it('finds the log among a workbook’s sheets, and asks if there are two', async () => {
    const Log = [
      ['My log'],
      ['Date', 'Gym', 'Grade', 'Tries', 'Sent'],
      [new Date('2025-03-21T18:10Z'), 'G', 'V2', 2, true],
    ];
    const Best = [
      ['Date', 'Grade'],
      [new Date('2025-03-21'), 'V9'],
    ];
    const Styled = '<row r="1048576"><c r="XFD1048576" s="1"/></row>';
    const log = await logOf(workbookOf({ Best, Styled, Log }));
    expect(story(log)).toEqual(['G V2 no fs']);
    expect(log.climbs[0].at).toBe(new Date('2025-03-21T18:10').getTime());
    await expect(logOf(workbookOf({ Log, Copy: Log }))).rejects.toThrow('“Log”, “Copy”');
    expect(story(await logOf(workbookOf({ Best, Log }), { sheet: 'Best', gym: 'G' }))).toEqual([
      'G V9 tried s',
    ]);
  });

  it('refuses a file past the limit without reading it', async () => {
    const file = { name: 'big.csv', size: 150_000_001, read: vi.fn() };
    await expect(readTable(file, {}, ignoreProgress)).rejects.toThrow('150 MB');
    expect(file.read).not.toHaveBeenCalled();
  });
});

describe('an ambiguous file', () => {
  it('asks whether the day or the month comes first', async () => {
    const file = 'Date,Gym,Grade\n3/4/25,G,V1';
    await expect(logOf(file)).rejects.toThrow('3/4/25 in row 2 can be read two ways');
    await expect(logOf(`${file}\n13/4/25,G,V1\n4/13/25,G,V1`)).rejects.toThrow('disagree');
    expect((await preview(file, { dayOrder: 'monthFirst' })).totals.firstDay).toBe('2025-03-04');
    expect((await preview(`${file}\n4/13/25,G,V1`)).totals.firstDay).toBe('2025-03-04');
    expect((await preview(file.replaceAll('/', '.'))).totals.firstDay).toBe('2025-04-03');
  });

  it('asks for the gym', async () => {
    await expect(logOf('Date,Grade\n2025-03-21,V1')).rejects.toMatchObject({
      subject: { topic: 'gym' },
    });
    await expect(logOf('Date,Location,Grade\n2025-03-21,,V1')).rejects.toThrow(
      'Row 2 names no gym',
    );
  });

  it('asks for a column that neither its heading nor its values give away', async () => {
    const file = 'Päivä,Paikka,Aste\n2025-03-21,Dock,4';
    await expect(logOf(file)).rejects.toMatchObject({
      subject: { topic: 'field', field: 'grade' },
    });
    expect(story(await logOf(file, { columns: { 1: 'gym', 2: 'grade' } }))).toEqual([
      'Dock 4 tried s',
    ]);
  });
});

describe('what a row means', () => {
  it('invents no flash and no first send', async () => {
    expect(
      await storyOf(
        'Date,Grade,Style,Tries',
        ...[
          'V0,Send,',
          'V1,Flash,',
          'V2,onsight,',
          'V3,Redpoint,',
          'V4,Redpoint,1',
          'V5,Send,1',
          'V6,Send,3',
          'V7,Repeat,2',
          'V8,Project,2',
        ].map((row) => `2025-03-21,${row}`),
      ),
    ).toEqual([
      'G V0 tried s',
      'G V1 no s',
      'G V2 no s',
      'G V3 tried s',
      'G V4 tried s',
      'G V5 no s',
      'G V6 no ffs',
      'G V7 sent fs',
      'G V8 no ff',
    ]);
  });

  it('reads a blank or a cross by the rest of its column', async () => {
    const sent = (...cells) =>
      storyOf('Date,Grade,Tries,Sent', ...cells.map((cell) => `2025-03-21,V1,2,${cell}`));
    expect(await sent('x', '')).toEqual(['G V1 no fs', 'G V1 no ff']);
    expect(await sent('✓', 'x')).toEqual(['G V1 no fs', 'G V1 no ff']);
  });

  it('takes no rating of a problem for the quality of an attempt', async () => {
    const log = await logOf('Date,Gym,Grade,Tries,Sent,Rating,Quality\n2025-03-21,G,V1,1,yes,4,5');
    expect(log.climbs.map(({ quality }) => quality)).toEqual([null]);
  });

  it('gives each skipped row its number and reason', async () => {
    const { skipped } = await logOf(
      [
        'date,gym,location,type,grade,attempts',
        '2025-03-21,G,,Top rope,6a,1',
        '2025-03-21,G,,,5.9,1',
        '',
        '2025-03-21,,Font,,6A,1',
        'soon,G,,,V1,1',
        '2025-03-21,G,,,V1,501',
        '2025-03-21,G,,,V1,1,2',
      ].join('\n'),
    );
    expect(skipped.map(({ row, reason }) => `${row} ${reason}`)).toEqual([
      '2 A rope climb',
      '3 A rope climb',
      '5 “Font” is outdoors, or isn’t a gym',
      '6 “soon” isn’t a date',
      '7 It has more than 500 tries',
      '8 It has more cells than there are headings',
    ]);
  });

  it('says when it shortens text', async () => {
    const log = await logOf(`Date,Gym,Grade,Name\n2025-03-21,G,V1,${'🧗'.repeat(41)}`);
    expect(log.problems[0].label).toBe(`${'🧗'.repeat(39)}…`);
    expect(log.adjusted).toEqual([{ row: 2, reason: expect.stringContaining('shortened') }]);
  });

  it.each(['America/Los_Angeles', 'Pacific/Kiritimati'])(
    'keeps a day written as midnight or noon UTC in %s',
    async (zone) => {
      vi.stubEnv('TZ', zone);
      const { totals } = await preview(
        'Date,Gym,Grade\n2025-03-21T00:00:00Z,G,V1\n2025-03-23T12:00:00Z,G,V1',
      );
      expect([totals.firstDay, totals.lastDay]).toEqual(['2025-03-21', '2025-03-23']);
    },
  );

  it('makes a session of one gym on one local day', async () => {
    vi.stubEnv('TZ', 'America/New_York');
    const { totals } = await preview(
      'Date,Gym,Grade\n2025-03-21T23:10Z,A,V1\n2025-03-22T00:40Z,a,V1\n2025-03-22T01:00Z,B,V1',
    );
    expect(totals).toMatchObject({ gyms: 2, sessions: 2, lastDay: '2025-03-21' });
  });

  it('orders V and Font grades, ranges and colours', async () => {
    const order = async (...grades) => {
      const { totals } = await preview(
        ['Date,Gym,Grade,Tries', ...grades.map((grade) => `2025-03-21,G,${grade},1`)].join('\n'),
      );
      return totals.grades.replaceAll(' < ', ' ');
    };
    expect(await order('v10', 'Ungraded', '7a+', 'V6-V7', 'v 6', '5+', 'VB', '6B')).toBe(
      'VB 5+ 6B V6 V6-V7 7A+ V10',
    );
    expect(await order('Black', 'Green', 'Mint', 'Red')).toBe('Mint Green Red Black');
  });
});

const LOGS = new URL('../../../../../shared/logs/', import.meta.url);

describe.skipIf(!existsSync(LOGS))('real logs, where they are at hand', () => {
  it.each(['real-log', 'rated-log'])('%s gives its totals', async (name) => {
    const { totals } = JSON.parse(readFileSync(new URL(`${name}.expected.json`, LOGS), 'utf8'));
    delete totals.problemsSent;
    expect((await preview(readFileSync(new URL(`${name}.csv`, LOGS)))).totals).toMatchObject(
      totals,
    );
  });
});
