import { ignoreProgress } from '@logbook/core/transfer/progress';
import { afterEach, describe, expect, it, vi } from 'vitest';
import { openDevice, seedGym } from '../../testing/device';
import { backupOf, exportOf, importInto, logOf, restoreInto } from '../../testing/transfers';
import { loadPastImports } from './pastImports';
import { previewImport } from './previewImport';
import { undoImport } from './undoImport';

const SHEET = `Date,Gym,Grade,Name,Tries,Sent
2026-12-01,Anchor,V1,,1,yes
2026-12-01,Anchor,V1,,1,yes
2026-12-01,Anchor,V3,,2,yes
2026-12-02,Anchor,V5,Fin,4,no
2026-12-03 18:00,Anchor,V2,,1,yes
2026-12-03 18:30,Anchor,V5,Fin,2,yes`;

async function setUp(content = SHEET) {
  const { logbook, clock } = await openDevice();
  if (content) await importInto(logbook, content);
  const live = (entity, condition = 'true') =>
    logbook.read((db) => db.live(entity, `${condition} ORDER BY id`));
  const edit = async (entity, condition, patch) => {
    const rows = await live(entity, condition);
    await logbook.write((tx) => tx.update(entity, rows, patch));
  };
  /** Each problem's grade and goes, in the order climbed, and then the counts of gyms and sessions. */
  const story = async () => {
    const rows = await logbook.read(({ sql }) =>
      sql.execute(`SELECT l.label || ' ' || group_concat(substr(outcome, 1, 1), '' ORDER BY at, a.id) AS told
        FROM attempts a JOIN problems p ON p.id = problemId JOIN gradeLevels l ON l.id = gradeLevelId
        WHERE NOT a.deleted GROUP BY p.id ORDER BY min(at), p.id`),
    );
    return [
      ...rows.map(({ told }) => told),
      (await live('gyms')).length,
      (await live('sessions')).length,
    ].join(', ');
  };
  const undo = async (place = 0) =>
    logbook.write(undoImport, (await logbook.read(loadPastImports))[place].id, ignoreProgress);
  const preview = async (file) =>
    logbook.read(previewImport, await logOf(file), {}, ignoreProgress);
  return { logbook, clock, live, edit, story, undo, preview };
}

const IMPORTED = 'V1 s, V1 s, V3 fs, V5 fffffs, V2 s, 1, 3';

afterEach(() => vi.unstubAllEnvs());

describe('a sheet that came in before', () => {
  it.each([
    ['tries', 'V3,,2', 'V3,,3', 'V1 s, V1 s, V3 ffs, V5 fffffs, V2 s, 1, 3'],
    ['outcome', 'V1,,1,yes', 'V1,,1,no', 'V1 s, V1 f, V3 fs, V5 fffffs, V2 s, 1, 3'],
    ['grade', 'V3,,2', 'V4,,2', 'V1 s, V1 s, V4 fs, V5 fffffs, V2 s, 1, 3'],
  ])(
    'shows a row with corrected %s as a change, which is applied once and can be undone',
    async (_, from, to, expected) => {
      const { logbook, story, undo, preview } = await setUp();
      const corrected = SHEET.replace(from, to);
      expect(await preview(corrected)).toMatchObject({
        totals: { attempts: 0 },
        changes: [{ choice: 'apply' }],
      });
      await importInto(logbook, corrected);
      expect(await story()).toBe(expected);
      expect((await preview(corrected)).changes).toEqual([]);
      await undo();
      expect(await story()).toBe(IMPORTED);
      await undo();
      expect(await story()).toBe('0, 0');
    },
  );

  it.each([
    ['apply', 'V5 fffffs, V1 s, V1 s, V3 fs, V2 s, 1, 3'],
    ['keep', IMPORTED],
    ['add', 'V5 fffffffffs, V1 s, V1 s, V3 fs, V2 s, 1, 4'],
  ])('lets the climber %s a row whose date was corrected', async (choice, expected) => {
    const { logbook, story, preview } = await setUp();
    const corrected = SHEET.replace('12-02', '11-02');
    const [{ id }] = (await preview(corrected)).changes;
    await importInto(logbook, corrected, { choices: { [id]: choice } });
    expect(await story()).toBe(expected);
  });

  it.each([
    ['grade and tries', 'V3,,2', 'V4,,3', 'V1 s, V1 s, V4 ffs, V5 fffffs, V2 s, 1, 3'],
    ['day', '12-01,Anchor,V3', '11-30,Anchor,V3', 'V3 fs, V1 s, V1 s, V5 fffffs, V2 s, 1, 4'],
    ['gym', 'Anchor,V2', 'Beacon,V2', 'V1 s, V1 s, V3 fs, V5 fffffs, V2 s, 2, 4'],
  ])(
    'offers a row with corrected %s as a change, and applies it only if told to',
    async (_, from, to, expected) => {
      const { logbook, story, preview } = await setUp();
      const corrected = SHEET.replace(from, to);
      const { totals, changes } = await preview(corrected);
      expect([totals.attempts, changes]).toMatchObject([0, [{ choice: 'keep' }]]);
      await importInto(logbook, corrected, { choices: { [changes[0].id]: 'apply' } });
      expect(await story()).toBe(expected);
      expect((await preview(corrected)).changes).toEqual([]);
    },
  );

  it('is known after regrading, relabelling and renaming, and its new rows follow', async () => {
    const { logbook, live, edit, story, preview } = await setUp();
    const exported = await exportOf(logbook);
    const [harder] = await live('gradeLevels', `label = 'V6'`);
    await edit('problems', `label = 'Fin'`, { gradeLevelId: harder.id, label: 'Shark' });
    await edit('gyms', 'true', { name: 'The Anchor' });
    for (const file of [SHEET, exported]) {
      expect(await preview(file)).toMatchObject({
        totals: { attempts: 0, problems: 0 },
        changes: [],
      });
    }
    await importInto(
      logbook,
      `${SHEET}\n2026-12-09,Anchor,V5,Fin,1,yes\n2026-12-09,Anchor,V1,,1,yes`,
    );
    expect(await story()).toBe('V1 s, V1 s, V3 fs, V6 fffffss, V2 s, V1 s, 1, 4');
  });

  it('shows the holds of a row in which only they have changed', async () => {
    const sheet = 'Date,Gym,Grade,Colour\n2026-12-01,Anchor,V1,';
    const { changes } = await (await setUp(sheet)).preview(`${sheet}Red`);
    expect(changes).toMatchObject([{ inFile: { words: 'Anchor · V1 · Red · sent' } }]);
  });

  it('is known after times were added to its dates', async () => {
    const bare = SHEET.replace(/ 18:\d0/g, '');
    const { preview } = await setUp(bare);
    expect((await preview(bare.replaceAll(',Anchor', ' 19:00,Anchor'))).totals.attempts).toBe(0);
  });

  it('is known in any other time zone', async () => {
    vi.stubEnv('TZ', 'Pacific/Auckland');
    const { logbook, story } = await setUp();
    for (const zone of ['America/Los_Angeles', 'Pacific/Kiritimati']) {
      vi.stubEnv('TZ', zone);
      await importInto(logbook, SHEET);
    }
    expect(await story()).toBe(IMPORTED);
  });

  it('is known in another time zone without its fingerprints, as 0.1.0 left it', async () => {
    vi.stubEnv('TZ', 'Pacific/Auckland');
    const sheet = SHEET.replace('\n', '\n2026-07-01 19:00,Anchor,V0,,2,yes\n');
    const { edit, preview } = await setUp(sheet);
    await edit('attempts', 'true', { importKey: null });
    for (const zone of ['Europe/London', 'America/Los_Angeles', 'Asia/Kathmandu']) {
      vi.stubEnv('TZ', zone);
      expect(await preview(`${sheet}\n2026-12-09,Anchor,V1,,1,yes`)).toMatchObject({
        totals: { attempts: 1 },
        changes: [],
      });
    }
    expect(
      (await preview('Date,Gym,Grade,Tries\n2026-12-03 20:00,Anchor,V2,1')).totals.attempts,
    ).toBe(1);
  });

  it('asks when its gym has another name in the file', async () => {
    const { logbook, story } = await setUp();
    const renamed = SHEET.replaceAll('Anchor', 'Anker');
    const { subject } = await importInto(logbook, renamed).catch((question) => question);
    await importInto(logbook, renamed, { choices: { [subject.id]: 'same' } });
    expect(await story()).toBe(IMPORTED);
  });

  it('can be undone after a later import', async () => {
    const { logbook, story, undo } = await setUp();
    await importInto(logbook, 'Date,Gym,Grade\n2026-12-20,Beacon,V8');
    await undo(1);
    expect(await story()).toBe('V8 s, 1, 1');
  });

  it('has only the times that it gave, also after an export', async () => {
    const first = await setUp(
      `${SHEET}\n2026-12-04 19:00,Anchor,V0,,1,yes\n2026-12-04 19:00,Anchor,V0,,1,yes`,
    );
    for (const { live } of [first, await setUp(await exportOf(first.logbook))]) {
      const flags = (await live('sessions')).map(
        ({ startKnown, lengthKnown }) => `${startKnown} ${lengthKnown}`,
      );
      expect(flags).toEqual(['false false', 'false false', 'true true', 'true false']);
      expect(await live('attempts', 'timeKnown')).toHaveLength(2);
    }
  });
});

describe('an export', () => {
  it('asks before it mixes its grades with those of a gym of the same name', async () => {
    const exported = await exportOf((await setUp()).logbook);
    const { logbook, live } = await setUp(null);
    await logbook.write(seedGym, 'Anchor');
    const { subject, message } = await importInto(logbook, exported).catch((question) => question);
    expect(message).toContain('“Anchor” has the grades “Green”');
    await importInto(logbook, exported, { choices: { [subject.id]: 'separate' } });
    expect((await live('gyms')).map(({ name }) => name)).toEqual(['Anchor', 'Anchor 2']);
    expect(await importInto(logbook, exported)).toMatchObject({ attempts: 0, problems: 0 });
  });

  it.each(['export', 'sheet'])(
    'isn’t doubled by a backup that is restored after its %s',
    async (kind) => {
      const source = await setUp();
      await source.edit('gradeLevels', `label = 'V1'`, {
        label: kind === 'export' ? 'Easy' : 'V1',
      });
      await source.edit('problems', `label = 'Fin'`, { pinX: 7, pinY: 7 });
      const { logbook, clock, live, story } = await setUp(null);
      clock.now += 5000;
      await importInto(logbook, kind === 'export' ? await exportOf(source.logbook) : SHEET);
      const archive = await backupOf(source.logbook);
      await restoreInto(logbook, archive);
      expect(await story()).toBe(await source.story());
      expect(await live('problems', 'pinX = 7')).toHaveLength(1);
      const ranks = async (of) =>
        (await of('gradeLevels')).map(({ rank, label }) => `${rank} ${label}`).sort();
      expect(await ranks(live)).toEqual(await ranks(source.live));
      expect(Object.values((await restoreInto(logbook, archive)).counts).filter(Boolean)).toEqual(
        [],
      );
    },
  );
});
