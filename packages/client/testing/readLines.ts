import { climbSentence } from '@logbook/core/import/sentences';
import { localDay } from '@logbook/core/time';
import { ignoreProgress } from '@logbook/core/transfer/progress';
import { readForImport } from '../src/import/reading';
import { openDevice } from './device';
import { fileOf } from './files';

const { logbook } = await openDevice();

export const read = (lines, answers = {}) =>
  readForImport(logbook, { file: fileOf(lines.join('\n')), answers, table: null }, ignoreProgress);
/** A file whose rows are all on one day, at one gym. */
export const onOneDay = (headings, ...rows) => [
  `Date,Gym,${headings}`,
  ...rows.map((row) => `2025-03-21,Dock,${row}`),
];

export async function answered(lines, answers) {
  const reading = await read(lines, answers);
  if (reading.obstacle) throw reading.obstacle;
  return reading;
}
export const told = async (lines, answers) =>
  (await answered(lines, answers)).log.climbs.map((climb) =>
    climbSentence(climb).words.replace('Dock · ', ''),
  );
export const days = async (lines, answers) =>
  (await answered(lines, answers)).log.climbs.map(({ at }) => localDay(at));
export const asked = async (lines, answers) => (await read(lines, answers)).obstacle?.message;
export const assumed = async (lines) => (await answered(lines)).preview.assumptions.join(' ');
