import { commands } from './commands';
import { COMMAND, describeSettings } from './settings';

const options: [string, string][] = [
  ['--deleted FILE', 'restore, after-restore: ids of accounts deleted since the backup'],
  ['--replace', 'restore: discard the accounts that the database has'],
  ['--keep-sign-ins', 'restore: keep tokens and passwords, when moving a stopped server'],
  ['-h, --help', 'print this'],
  ['-v, --version', 'print the version'],
];

function section(title: string, rows: [string, string][]): string {
  return [title, ...rows.map(([name, text]) => `  ${name.padEnd(24)}${text}`)].join('\n');
}

export function help(): string {
  const usages = Object.entries(commands).map(([name, { takes, summary }]): [string, string] => [
    takes ? `${name} ${takes.toUpperCase()}` : name,
    summary,
  ]);
  return [
    `Usage: ${COMMAND} [command] [options]`,
    section('Commands:', usages),
    section('Options:', options),
    section('Settings, as environment variables (default):', describeSettings()),
  ].join('\n\n');
}
