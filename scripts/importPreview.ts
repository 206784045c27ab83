// Prints what importing a file into an empty logbook would add.
import { openAsBlob, statSync } from 'node:fs';
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { readForImport } from '@logbook/client/import/reading';
import { openDevice } from '@logbook/client/testing/device';
import { Question, type Answers, type Topic } from '@logbook/core/import/answers';
import { encodingSample } from '@logbook/core/import/table';
import { ValidationError } from '@logbook/core/validation';
import { blobSource, type FileSource } from '@logbook/core/transfer/files';
import { ignoreProgress } from '@logbook/core/transfer/progress';

const USAGE =
  'Usage: npm run -s import-preview -- FILE [--gym NAME] [--day-first | --month-first] [--encoding LABEL]';
const REMARKS_SHOWN = 50;

const howToAnswer: Record<Topic, string> = {
  gym: 'Answer with --gym NAME.',
  dayOrder: 'Answer with --day-first or --month-first.',
  encoding: 'Answer with --encoding LABEL, such as windows-1252.',
  mapping: 'Head the columns “Date” and “Grade”, or choose them in the app.',
};

async function readArguments(): Promise<{ file: FileSource; answers: Answers }> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      gym: { type: 'string' },
      encoding: { type: 'string' },
      'day-first': { type: 'boolean' },
      'month-first': { type: 'boolean' },
    },
  });
  const [name] = positionals;
  if (name === undefined || positionals.length > 1) throw new ValidationError(USAGE);
  // npm runs scripts in the project's root, wherever it was called from.
  const path = resolve(process.env.INIT_CWD ?? '', name);
  if (!statSync(path, { throwIfNoEntry: false })?.isFile())
    throw new ValidationError(`There is no file at ${path}.`);
  const dayOrder = values['day-first']
    ? 'dayFirst'
    : values['month-first']
      ? 'monthFirst'
      : undefined;
  return {
    file: blobSource(name, await openAsBlob(path)),
    answers: { gym: values.gym, encoding: values.encoding, dayOrder },
  };
}

async function main(): Promise<void> {
  const { file, answers } = await readArguments();
  const { logbook } = await openDevice({ clock: Date.now });
  const reading = await readForImport(logbook, { file, answers, table: null }, ignoreProgress);
  if (reading.obstacle) throw reading.obstacle;
  const { table } = reading;
  const { totals, skipped, adjusted } = reading.preview;

  const sample = table && encodingSample(table);
  if (sample !== null && !answers.encoding) {
    console.error(
      `Read as ${table?.encoding}, which gives “${sample}”. If that is wrong, pass --encoding LABEL.`,
    );
  }
  for (const { row, reason } of skipped.slice(0, REMARKS_SHOWN))
    console.error(`Row ${row} is skipped. ${reason}.`);
  for (const { row, reason } of adjusted.slice(0, REMARKS_SHOWN))
    console.error(`Row ${row}: ${reason}.`);
  if (totals.problems === 0)
    throw new ValidationError('This file has no indoor boulders that can be imported.');
  console.log(JSON.stringify({ ...totals, skipped: skipped.length }, null, 2));
}

try {
  await main();
} catch (error) {
  if (!(error instanceof Error)) throw error;
  console.error(
    error instanceof Question ? `${error.message} ${howToAnswer[error.topic]}` : error.message,
  );
  process.exitCode = 1;
}
