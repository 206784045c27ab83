import { equivalentsOf, scaleGrades } from '@logbook/core/grades/equivalents';
import { describe, expect, it } from 'vitest';
import { answered, asked, assumed, onOneDay } from '../../testing/readLines';

describe('grades', () => {
  it.each([
    [['v5', 'V3?'], 'VB V0 V1 V2 V3 V4 V5 V6 V7 V8 V9 V10 V11 V12'],
    [['f6b', 'f5'], 'f4+ f5 f5+ f6A f6A+ f6B f6B+'],
    [['二段', '2級'], '3級 2級 1級 初段 二段 三段'],
    [['1 kyu'], '2 kyu 1 kyu 1 dan'],
  ])('brings the whole scale of %j, with its equivalents', async (grades, expected) => {
    const [{ levels }] = (await answered(onOneDay('Grade', ...grades))).preview.gradeChanges;
    expect(levels.map(({ level }) => level.label).join(' ')).toContain(expected);
    expect(equivalentsOf(levels.map(({ level }) => level))).not.toContain(null);
  });

  it('reads a second scale as the main one where both wouldn’t fit, and says so', async () => {
    const file = onOneDay('Grade', ...scaleGrades('Font'), ...scaleGrades('V'));
    expect((await answered(file)).preview.totals.grades).toBe(scaleGrades('Font').join(' < '));
    expect(await assumed(file)).toContain('V6 as 7A,');
  });

  it('shares a scale between gyms, and ranks no word above it', async () => {
    const { preview } = await answered([
      ...onOneDay('Grade', 'soft V4', 'circuit'),
      '2025-03-22,Pier,V2',
    ]);
    expect(preview.gradeChanges).toMatchObject([{ gymNames: ['Dock', 'Pier'], isGuessed: false }]);
    expect(preview.totals).toMatchObject({ grades: 'V2 < V4', highest: 'V4' });
  });

  it('ranks no unknown word above a gym’s colours, and calls that order a guess', async () => {
    const { preview } = await answered(onOneDay('Grade', 'Blue', 'Red', 'easy slabs', 'Blue'));
    expect(preview.gradeChanges).toMatchObject([{ isGuessed: true }]);
    expect(preview.totals.highest).toBe('Red');
  });

  it('asks what the numbers before colours count', async () => {
    const file = onOneDay('Grade', '"2 Blues, 1 Red, 1 Mint"');
    expect(await asked(file)).toContain('What is the number beside a grade?');
    const { preview } = await answered(file, { choices: { numbers: 'problems' } });
    expect(preview.totals).toMatchObject({ problems: 4, grades: 'Mint < Blue < Red' });
  });
});
