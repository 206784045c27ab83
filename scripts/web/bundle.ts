import { createHash } from 'node:crypto';
import { existsSync, globSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { copyFromPackage, exportWeb } from '../exportWeb';
import { optimizeLaunch } from './optimizeLaunch';

export const ROOT = path.resolve(import.meta.dirname, '../..');

/**
 * Stands in the bundle for the path that the app is served under. Metro would transform every
 * module again for another path, which takes minutes; replacing this text takes none.
 */
export const BASE_PLACEHOLDER = '/__logbook_base__';

const INPUTS = [
  'package-lock.json',
  'scripts/{buildWeb,exportWeb,web/*}.ts',
  'apps/mobile/*.{js,json}',
  'apps/mobile/.env*',
  '{packages/*/src,apps/mobile/src,apps/mobile/public,apps/mobile/assets}/**/*.*',
];

function fingerprint(): string {
  const settings = Object.entries(process.env).filter(([name]) => name.startsWith('EXPO_PUBLIC_'));
  const hash = createHash('sha256').update(JSON.stringify(settings.sort()));
  for (const file of globSync(INPUTS, { cwd: ROOT }).sort()) {
    if (!file.includes('.test.')) hash.update(file).update(readFileSync(path.join(ROOT, file)));
  }
  return hash.digest('hex');
}

/** Builds a folder of `dist` afresh, unless no source has changed. Returns its path. */
export async function buildIfStale(
  name: string,
  build: (folder: string) => Promise<void> | void,
): Promise<string> {
  const folder = path.join(ROOT, 'dist', name);
  const stamp = `${folder}.stamp`;
  const wanted = fingerprint();
  const built = existsSync(`${folder}/index.html`) && existsSync(stamp);
  if (built && readFileSync(stamp, 'utf8') === wanted) return folder;
  rmSync(stamp, { force: true });
  rmSync(folder, { recursive: true, force: true });
  await build(folder);
  writeFileSync(stamp, wanted);
  return folder;
}

/** The app's files with a placeholder for their path. The server's copy and a site start from it. */
export function bundleApp(): Promise<string> {
  return buildIfStale('bundle', (out) => {
    console.error('Building the web app. This takes a few minutes the first time.');
    exportWeb(path.join(ROOT, 'apps/mobile'), out, { WEB_BASE_PATH: BASE_PLACEHOLDER });
    optimizeLaunch(out);
    const font = '@fontsource-variable/inter';
    copyFromPackage(`${font}/files/inter-latin-wght-normal.woff2`, `${out}/inter.woff2`);
    copyFromPackage(`${font}/LICENSE`, `${out}/inter-licence.txt`);
  });
}
