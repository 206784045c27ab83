import { globSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { transformSync } from 'esbuild';
import { expect, test } from 'vitest';
import { matchRoute, withQuery } from '../../apps/mobile/src/platform/standIns/router/matchRoute';
import { z } from '../../apps/mobile/src/platform/standIns/zod.subset.web';

const cwd = join(import.meta.dirname, '../../apps/mobile/src');
const read = (file: string) => readFileSync(join(cwd, file), 'utf8');
const libraries: Record<string, string> = JSON.parse(read('platform/standIns/libraries.json'));

const isSource = (file: string) => !file.includes('.test.');
const source = globSync('**/*.{ts,tsx}', { cwd }).filter(isSource).map(read).join('\n');

// Screens are checked against the libraries' own types, which have far more.
test.each(Object.entries(libraries))(
  'the web has all that the app imports from %s',
  (name, file) => {
    const clauses = source.matchAll(
      new RegExp(`import (?!type)[^;]*?{([^}]*)} from '${name}'`, 'g'),
    );
    const imported = Array.from(clauses, ([, list]) => list!.replace(/\b(type|as) \w+/g, ''));
    const exported =
      read(`platform/standIns/${file}`).match(/^export ({[^}]*|(async )?\w+ \w+)/gm) ?? [];
    const names = (parts: string[]) => parts.join().match(/\w+/g) ?? [];
    expect(names(exported)).toEqual(expect.arrayContaining(names(imported)));
  },
);

test('the web has all that the app uses of zod', () => {
  const shared = globSync('../../../packages/*/src/**/*.ts', { cwd }).filter(isSource).map(read);
  const withoutTypes = shared
    .filter((code) => code.includes("'zod'"))
    .map((code) => transformSync(code, { loader: 'ts' }).code)
    .join('');
  const used = Array.from(withoutTypes.matchAll(/\bz\.(\w+)/g), ([, member]) => member);
  expect(new Set(Object.keys(z))).toEqual(new Set(used));
});

test.each([
  ['/', '(tabs)/index', {}],
  ['/problems/?filter=open', '(tabs)/problems', { filter: 'open' }],
  ['/gym/new', 'gym/new', {}],
  ['/problem/7', 'problem/[id]/index', { id: '7' }],
  ['/problem/7/edit?id=8', 'problem/[id]/edit', { id: '7' }],
  [
    withQuery('/grading/new', { gym: 'A/B? & #1', from: undefined }),
    'grading/new',
    { gym: 'A/B? & #1' },
  ],
  ['/_layout', '+not-found', {}],
  ['/%E0%A4%A', '+not-found', {}],
])('the address %s shows %s', (href, name, params) => {
  const routes = globSync('**/*.tsx', { cwd: join(cwd, 'app') }).map((file) =>
    file.replaceAll('\\', '/').replace('.tsx', ''),
  );
  expect(matchRoute(routes, href)).toEqual({ name, params });
});
