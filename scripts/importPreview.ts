// Prints what importing a file into an empty logbook would add.
import { openAsBlob, statSync } from 'node:fs';
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { isBackup } from '@logbook/client/backup/openBackup';
import { readTable } from '@logbook/client/import/readTable';
import { readForImport, type Reading } from '@logbook/client/import/reading';
import { openDevice } from '@logbook/client/testing/device';
import { Question, type Answers, type Subject } from '@logbook/core/import/answers';
import { disciplineTitles } from '@logbook/core/import/reading/disciplines';
import { fieldNames } from '@logbook/core/import/reading/fields';
import { valueId } from '@logbook/core/import/reading/Glossary';
import { outcomeTitles } from '@logbook/core/import/reading/outcomes';
import { encodingSample, type Table } from '@logbook/core/import/table/Table';
import { matchKey } from '@logbook/core/import/words';
import { localDay } from '@logbook/core/time';
import { ValidationError } from '@logbook/core/validation';
import { blobSource } from '@logbook/core/transfer/files';
import { ignoreProgress } from '@logbook/core/transfer/progress';

const USAGE = `Usage: npm run -s import-preview -- FILE [--gym NAME]… [--day-first | --month-first]
  [--year YEAR] [--sheet NAME] [--encoding LABEL] [--column HEADING=FIELD]… [--value HEADING:TEXT=MEANING]…
  [--choice QUESTION=ANSWER]…`;
const REMARKS_SHOWN = 50;

const options = {
  gym: { type: 'string', multiple: true },
  'day-first': { type: 'boolean' },
  'month-first': { type: 'boolean' },
  year: { type: 'string' },
  sheet: { type: 'string' },
  encoding: { type: 'string' },
  column: { type: 'string', multiple: true },
  value: { type: 'string', multiple: true },
  choice: { type: 'string', multiple: true },
} as const;

function optionFor(subject: Subject): string {
  switch (subject.topic) {
    case 'gym':
      return '--gym NAME';
    case 'dayOrder':
      return '--day-first or --month-first';
    case 'year':
      return '--year YEAR';
    case 'sheet':
      return '--sheet NAME';
    case 'encoding':
      return '--encoding LABEL, such as windows-1252';
    case 'field':
      return `--column HEADING=${subject.field}`;
    case 'column':
      return `--column HEADING=${[...subject.likely, 'none'].join('|')}`;
    case 'choice':
      return `--choice ${subject.id}=${subject.options.map(([value]) => value).join('|')}`;
    case 'values': {
      const { kind } = subject.list;
      if (kind === 'place') return '--gym NAME, once for each';
      if (kind === 'climber')
        return '--value HEADING:NAME=me, and --value HEADING:NAME= for the others';
      const meanings = Object.keys(kind === 'outcome' ? outcomeTitles : disciplineTitles);
      return `--value HEADING:TEXT=${meanings.slice(0, 6).join('|')}`;
    }
  }
}

const withOption = (error: Error): string =>
  error instanceof Question
    ? `${error.message} Answer with ${optionFor(error.subject)}.`
    : error.message;

/** A column is named by its heading, or by its number from 1. */
function columnOf({ headings }: Table, name = ''): number {
  const index = headings.findIndex((heading) => matchKey(heading) === matchKey(name));
  const column = index >= 0 ? index : Number(name) - 1;
  if (headings[column] === undefined) throw new ValidationError(`No column is headed “${name}”.`);
  return column;
}

function columnAnswers(table: Table, columns: string[] = [], values: string[] = []): Answers {
  const answers: Required<Pick<Answers, 'columns' | 'values'>> = { columns: {}, values: {} };
  for (const given of columns) {
    const [, heading, name] = /^(.*)=(\w+)$/.exec(given) ?? [];
    const field = fieldNames.find((other) => other === name);
    if (!field && name !== 'none')
      throw new ValidationError(`A field is none, ${fieldNames.join(', ')}.`);
    answers.columns[columnOf(table, heading)] = field ?? null;
  }
  for (const given of values) {
    const [, heading, text = '', meaning] = /^(.*?):(.*)=(.*)$/.exec(given) ?? [];
    if (meaning === undefined) throw new ValidationError(USAGE);
    answers.values[valueId(columnOf(table, heading), text)] = meaning;
  }
  return answers;
}

async function read(): Promise<Reading> {
  const { values, positionals } = parseArgs({ allowPositionals: true, options });
  const [name] = positionals;
  const isYear = /^(19[7-9]|2\d\d)\d$/.test(values.year ?? '2000');
  if (name === undefined || positionals.length > 1 || !isYear) throw new ValidationError(USAGE);
  // npm runs scripts in the project's root, wherever it was called from.
  const path = resolve(process.env.INIT_CWD ?? '', name);
  if (!statSync(path, { throwIfNoEntry: false })?.isFile())
    throw new ValidationError(`There is no file at ${path}.`);
  const file = blobSource(name, await openAsBlob(path));
  if (await isBackup(file))
    throw new ValidationError('This is a backup. Choose it in the app to restore it.');

  const general: Answers = {
    gym: values.gym?.[0],
    gyms: values.gym,
    dayOrder: values['day-first'] ? 'dayFirst' : values['month-first'] ? 'monthFirst' : undefined,
    year: values.year ? Number(values.year) : undefined,
    sheet: values.sheet,
    encoding: values.encoding,
    choices: Object.fromEntries(new URLSearchParams(values.choice?.join('&'))),
  };
  const table = await readTable(file, general, ignoreProgress);
  const answers = { ...general, ...columnAnswers(table, values.column, values.value) };
  const { logbook } = await openDevice({ clock: Date.now });
  return readForImport(logbook, { file, answers, table }, ignoreProgress);
}

async function main(): Promise<void> {
  const reading = await read();
  const { table, answers, interpretation } = reading;
  if (reading.obstacle) {
    const open = interpretation?.questions.length ? interpretation.questions : [reading.obstacle];
    throw new ValidationError(open.map(withOption).join('\n'));
  }
  const { totals, firstRows, skipped, adjusted } = reading.preview;

  const sample = table && encodingSample(table);
  if (sample !== null && !answers.encoding) {
    console.error(
      `Read as ${table?.csv?.encoding}, which gives “${sample}”. If that is wrong, pass --encoding LABEL.`,
    );
  }
  for (const assumption of reading.preview.assumptions) console.error(assumption);
  for (const { at, words } of firstRows) console.error(`${localDay(at)} · ${words}`);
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
  console.error(withOption(error));
  process.exitCode = 1;
}
