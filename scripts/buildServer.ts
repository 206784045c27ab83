import { fileURLToPath } from 'node:url';
import { build } from 'esbuild';

await build({
  absWorkingDir: fileURLToPath(new URL('..', import.meta.url)),
  entryPoints: ['apps/server/src/cli.ts'],
  outfile: 'dist/server/cli.js',
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  // PGlite loads its WebAssembly from beside its own files. pg-native is optional, and unused.
  external: ['@electric-sql/pglite', 'pg-native'],
  banner: {
    js: [
      '#!/usr/bin/env node',
      // The CommonJS libraries in the bundle call require().
      "import { createRequire as bundleRequire } from 'node:module';",
      'const require = bundleRequire(import.meta.url);',
    ].join('\n'),
  },
  logLevel: 'warning',
});
