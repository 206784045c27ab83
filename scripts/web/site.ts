import { cpSync, globSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { contentSecurityPolicy } from '../../apps/server/src/http/security';
import { ROOT } from './bundle';
import { addServiceWorker, copyApp } from './deployable';
import { editFiles } from './editFiles';

/** The path of a site, between slashes. It goes into code and markup, so it is kept plain. */
export function parseBase(given: string): string {
  const folders = given.split('/').filter(Boolean);
  if (!folders.every((folder) => /^(?!\.+$)[\w.~-]+$/.test(folder))) {
    throw new Error(
      `--base must be a path such as /logbook/, in letters, digits and . _ ~ -, and not ${given}`,
    );
  }
  return ['', ...folders, ''].join('/');
}

/** The app's addresses that hold no id, such as `history` and `gym/new`. */
function fixedRoutes(): string[] {
  return globSync('**/*.tsx', { cwd: path.join(ROOT, 'apps/mobile/src/app') })
    .map((file) => file.replaceAll(path.sep, '/').replace(/\(\w+\)\/|\/?index\.tsx|\.tsx/g, ''))
    .filter((route) => /^[a-z\d/-]+$/.test(route));
}

/** The server's policy, as far as a page can set it for itself. */
const policy = Object.entries(contentSecurityPolicy)
  .filter(([name]) => name !== 'frameAncestors')
  .map(([name, sources]) => [name.replace(/[A-Z]/g, '-$&').toLowerCase(), ...sources].join(' '))
  .join('; ');

const SITE_TAGS = `<meta http-equiv="content-security-policy" content="${policy}" />
    <meta name="static-site" content="true" />
    `;

/** Writes the app as files for a host that does nothing but serve them. */
export async function writeSite(out: string, base: string): Promise<void> {
  await copyApp(out, base);
  editFiles(out, 'index.html', (html) => html.replace('<title>', `${SITE_TAGS}<title>`));
  await addServiceWorker(out);

  // Until the service worker is installed, a link to a screen needs a file of its own.
  for (const copy of ['404.html', ...fixedRoutes().map((route) => `${route}/index.html`)]) {
    cpSync(path.join(out, 'index.html'), path.join(out, copy));
  }
  // GitHub Pages would otherwise leave out `_expo` when it publishes from a branch.
  writeFileSync(path.join(out, '.nojekyll'), '');
}
