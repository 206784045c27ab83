import { copyFileSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { build } from 'esbuild';
import { cachedEmptyDatabase } from '../apps/server/src/database/emptyDatabase';

const root = path.resolve(import.meta.dirname, '..');

const { metafile } = await build({
  absWorkingDir: root,
  entryPoints: ['apps/server/src/cli.ts'],
  outfile: 'dist/server/cli.js',
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  // Optional, and unused.
  external: ['pg-native'],
  banner: {
    js: [
      '#!/usr/bin/env node',
      // The CommonJS libraries in the bundle call require().
      "import { createRequire as bundleRequire } from 'node:module';",
      'const require = bundleRequire(import.meta.url);',
    ].join('\n'),
  },
  metafile: true,
  logLevel: 'warning',
});

// PGlite looks for these beside its code. With them, the package needs no dependency.
const pglite = createRequire(path.join(root, 'apps/server/')).resolve('@electric-sql/pglite');
for (const file of ['pglite.wasm', 'pglite.data', 'initdb.wasm']) {
  copyFileSync(path.join(pglite, '..', file), path.join(root, 'dist/server', file));
}
copyFileSync(await cachedEmptyDatabase(), path.join(root, 'dist/server/empty-database.tar.gz'));

// The bundled libraries ask that their licences travel with their code.
const libraries = new Set(
  Object.keys(metafile.inputs).flatMap(
    (input) => /^.*node_modules\/(@[^/]+\/)?[^/]+/.exec(input)?.[0] ?? [],
  ),
);
const notices = [...libraries].sort().flatMap((library) =>
  readdirSync(path.join(root, library))
    .filter((file) => /^licen[cs]e/i.test(file))
    .map((file) => {
      const name = library.split('node_modules/').at(-1);
      return `== ${name}\n\n${readFileSync(path.join(root, library, file), 'utf8')}`;
    }),
);
writeFileSync(path.join(root, 'dist/server/LICENCES.txt'), notices.join('\n\n'));
