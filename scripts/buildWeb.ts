import { execSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { copyFileSync, existsSync, globSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { brotliCompressSync, constants, gzipSync } from 'node:zlib';

process.chdir(path.resolve(import.meta.dirname, '..'));
const OUT = path.resolve('dist/web');
const STAMP = 'dist/web.stamp';
const INPUTS = [
  'package-lock.json',
  'scripts/buildWeb.ts',
  'apps/mobile/*.{js,json}',
  '{packages/*/src,apps/mobile/src,apps/mobile/public,apps/mobile/assets}/**/*.*',
];

function fingerprint(): string {
  const hash = createHash('sha256').update(process.env.EXPO_PUBLIC_SERVER_URL ?? '');
  for (const file of globSync(INPUTS).sort()) {
    if (!file.includes('.test.')) hash.update(file).update(readFileSync(file));
  }
  return hash.digest('hex');
}

async function build(): Promise<void> {
  console.error('Building the web app. This takes about a minute.');
  rmSync(STAMP, { force: true });
  rmSync(OUT, { recursive: true, force: true });
  execSync('expo export --platform web --output-dir ../../dist/web', {
    cwd: 'apps/mobile',
    stdio: ['ignore', 2, 2],
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' },
  });
  const { resolve } = createRequire(path.resolve('apps/mobile/package.json'));
  // SQLite looks for its WebAssembly beside the worker's script.
  copyFileSync(
    resolve('@sqlite.org/sqlite-wasm/sqlite3.wasm'),
    `${OUT}/_expo/static/js/web/sqlite3.wasm`,
  );
  copyFileSync(
    resolve('@fontsource-variable/inter/files/inter-latin-wght-normal.woff2'),
    `${OUT}/inter.woff2`,
  );
  copyFileSync(resolve('@fontsource-variable/inter/LICENSE'), `${OUT}/inter-licence.txt`);

  const { generateSW } = await import('workbox-build');
  await generateSW({
    globDirectory: OUT,
    globPatterns: ['*.{html,css,js,svg,woff2,webmanifest}', '_expo/**/*.{js,css,wasm}'],
    maximumFileSizeToCacheInBytes: 20_000_000,
    navigateFallback: '/index.html',
    navigateFallbackDenylist: [/^\/(api|health)\b/],
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
    swDest: `${OUT}/sw.js`,
  });

  for (const file of globSync('dist/web/_expo/**/*.{js,wasm}')) {
    const bytes = readFileSync(file);
    writeFileSync(`${file}.gz`, gzipSync(bytes, { level: 9 }));
    writeFileSync(
      `${file}.br`,
      brotliCompressSync(bytes, { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } }),
    );
  }
}

const wanted = fingerprint();
if (
  !existsSync(`${OUT}/index.html`) ||
  !existsSync(STAMP) ||
  readFileSync(STAMP, 'utf8') !== wanted
) {
  await build();
  writeFileSync(STAMP, wanted);
}
