import { createHash } from 'node:crypto';
import { existsSync, globSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { brotliCompressSync, constants, gzipSync } from 'node:zlib';
import { copyFromPackage, exportWeb } from './exportWeb';

process.chdir(path.resolve(import.meta.dirname, '..'));
const OUT = path.resolve('dist/web');
const STAMP = 'dist/web.stamp';
const INPUTS = [
  'package-lock.json',
  'scripts/{build,export}Web.ts',
  'apps/mobile/*.{js,json}',
  'apps/mobile/.env*',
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
  exportWeb('apps/mobile', OUT);
  const font = '@fontsource-variable/inter';
  copyFromPackage(`${font}/files/inter-latin-wght-normal.woff2`, `${OUT}/inter.woff2`);
  copyFromPackage(`${font}/LICENSE`, `${OUT}/inter-licence.txt`);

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
