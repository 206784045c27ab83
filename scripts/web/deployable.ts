import { cpSync, rmSync } from 'node:fs';
import { BASE_PLACEHOLDER, bundleApp } from './bundle';
import { editFiles } from './editFiles';

/** Replaces a folder with the app, to be served under `base`, which ends in a slash. */
export async function copyApp(out: string, base: string): Promise<void> {
  const bundle = await bundleApp();
  rmSync(out, { recursive: true, force: true });
  cpSync(bundle, out, { recursive: true });
  editFiles(out, '_expo/**/*.{js,css}', (code) =>
    code.replaceAll(BASE_PLACEHOLDER, base.slice(0, -1)),
  );
  // Expo prefixes only the addresses that it adds to the page, and not those written in it.
  editFiles(out, '**/*.html', (html) =>
    html.replaceAll(BASE_PLACEHOLDER, '').replaceAll(/(?<=\b(?:href|src)="|url\(')\/(?!\/)/g, base),
  );
}

/** Caches the app for offline starts. It answers every address in its scope but `serverPaths`. */
export async function addServiceWorker(out: string, serverPaths: RegExp[] = []): Promise<void> {
  const { generateSW } = await import('workbox-build');
  await generateSW({
    globDirectory: out,
    globPatterns: ['*.{html,css,js,svg,woff2,webmanifest}', '_expo/**/*.{js,css,wasm}'],
    maximumFileSizeToCacheInBytes: 20_000_000,
    navigateFallback: 'index.html',
    navigateFallbackDenylist: serverPaths,
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
    swDest: `${out}/sw.js`,
  });
}
