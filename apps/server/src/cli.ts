// First, so that every schema gets a compiled parser. Checking rows is much of a push's work.
import 'zod/compile';
import { parseArgs } from 'node:util';
import { commands, type Flags } from './commands';
import { withConnection } from './database/open';
import { help } from './help';
import { OperatorError } from './OperatorError';
import { COMMAND, readSettings } from './settings';
import { VERSION } from './version';

const misuse = (problem: string): OperatorError =>
  new OperatorError(`${problem}. See ${COMMAND} --help`);

async function main(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      help: { type: 'boolean', short: 'h' },
      version: { type: 'boolean', short: 'v' },
      deleted: { type: 'string' },
      replace: { type: 'boolean' },
      'keep-sign-ins': { type: 'boolean' },
    },
  });
  if (values.help) return console.log(help());
  if (values.version) return console.log(VERSION);

  const [name = 'serve', ...given] = positionals;
  const command = Object.hasOwn(commands, name) ? commands[name] : undefined;
  if (!command) throw misuse(`There is no command “${name}”`);
  if (given.length !== (command.takes ? 1 : 0)) {
    throw misuse(`${name} takes ${command.takes ? `one ${command.takes}` : 'no file'}`);
  }
  const stray = Object.keys(values).find((flag) => !command.flags?.includes(flag as keyof Flags));
  if (stray) throw misuse(`${name} has no option --${stray}`);

  const settings = readSettings(process.env);
  await withConnection(settings, { create: !command.needsData }, (connection) =>
    command.run(connection, { settings, argument: given[0] ?? '', flags: values }),
  );
}

try {
  await main();
} catch (error) {
  // An error with a code is about the arguments, a file or the database: its message says enough.
  const expected = error instanceof OperatorError || (error instanceof Error && 'code' in error);
  console.error(expected ? error.message : error);
  process.exitCode = 1;
}
