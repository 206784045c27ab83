import { globSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { scripts } from '../package.json';
import { ROOT } from './web/bundle';

const read = (file: string) => readFileSync(join(ROOT, file), 'utf8');
const locked: Record<string, { bin?: object; optionalDependencies?: object }> = JSON.parse(
  read('package-lock.json'),
).packages;

/** What `npm start` and `npm test` can load. */
const sources = globSync(
  '{scripts,tests,{apps,packages}/*/{src,testing,plugins}}/**/*.{ts,tsx,js,mjs}',
  { cwd: ROOT, exclude: ['tests/system/**'] },
);

test('every npm script means the same to cmd.exe as to a POSIX shell', () => {
  const programs = ['npm', ...Object.values(locked).flatMap(({ bin = {} }) => Object.keys(bin))];
  for (const command of Object.values(scripts).flatMap((script) => script.split(' && '))) {
    // No variable, quote, pipe, redirection or wildcard.
    expect(command).toMatch(/^[\w ./:-]+$/);
    expect(programs, command).toContain(command.split(' ')[0]);
  }
});

test('`npm start` and `npm test` run no program but Node and npm', () => {
  const byName = /(?<![.\w])(?:spawn|exec|execFile)(?:Sync)?\(\s*['"`]([^\s'"`]+)/g;
  const programs = sources
    .map(read)
    .filter((code) => code.includes('child_process'))
    .flatMap((code) => Array.from(code.matchAll(byName), ([, program]) => program));
  expect(new Set(programs)).toEqual(new Set(['npm']));
});

test('no two modules differ only by case, which macOS and Windows ignore', () => {
  const modules = new Set(sources.map((file) => file.replace(/\.\w+$/, '')));
  const spellings = Map.groupBy(modules, (name) => name.toLowerCase());
  expect([...spellings.values()].filter((names) => names.length > 1)).toEqual([]);
});

test('the lockfile has each native package for macOS, Linux and Windows', () => {
  const names = new Set(Object.keys(locked).map((path) => path.split('node_modules/').at(-1)));
  const native = Object.values(locked)
    .flatMap(({ optionalDependencies = {} }) => Object.keys(optionalDependencies))
    .filter((name) => /((darwin|linux)-(x64|arm64)|win32-x64)(-gnu|-glibc|-msvc)?$/.test(name));
  expect(native).toContain('@esbuild/darwin-arm64');
  expect(native.filter((name) => !names.has(name))).toEqual([]);
});
