import { execFileSync } from 'node:child_process';
import { copyFileSync } from 'node:fs';
import { createRequire } from 'node:module';

const { resolve } = createRequire(new URL('../apps/mobile/package.json', import.meta.url));

export function copyFromPackage(file: string, target: string): void {
  copyFileSync(resolve(file), target);
}

/** Bundles an Expo project that uses op-sqlite into a folder of static files. */
export function exportWeb(project: string, out: string, env: Record<string, string> = {}): void {
  const args = [resolve('expo/bin/cli'), 'export', '--platform', 'web', '--output-dir', out];
  execFileSync(process.execPath, args, {
    cwd: project,
    stdio: ['ignore', 2, 2],
    env: {
      ...process.env,
      ...env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
    },
  });
  // SQLite looks for its WebAssembly beside the worker's script.
  copyFromPackage(
    '@sqlite.org/sqlite-wasm/sqlite3.wasm',
    `${out}/_expo/static/js/web/sqlite3.wasm`,
  );
}
