import { cpSync, globSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { basename, join } from 'node:path';
import { startProcess } from '@logbook/server/testing/process';
import { expect, test as base } from '@playwright/test';
import { button, card, tap } from './support/climb';
import { startInGym } from './support/firstRun';
import { watchSqlite, written } from './support/sqlite';

const test = base.extend<{ installed: string }>({
  /** A copy of the built package, which the test may upgrade. */
  async installed({}, use) {
    const folder = mkdtempSync(join(tmpdir(), 'logbook-'));
    cpSync(join(import.meta.dirname, '../dist'), join(folder, 'dist'), { recursive: true });
    cpSync(join(import.meta.dirname, '../package.json'), join(folder, 'package.json'));
    await use(folder);
    rmSync(folder, { recursive: true });
  },
  async baseURL({ installed }, use) {
    const cli = join(installed, 'dist/server/cli.js');
    const server = await startProcess({ DATA_DIR: join(installed, 'data') }, [
      process.execPath,
      cli,
    ]);
    await use(server.url);
    await server.stop();
  },
  serviceWorkers: 'allow',
});

/** Changes the files as a new build does: the script gets a new name, and the old one is gone. */
function upgrade(web: string) {
  const [script] = globSync(`${web}/_expo/**/entry-*.js`) as [string];
  const [before, after] = [basename(script), `entry-${'2'.repeat(32)}.js`];
  writeFileSync(script.replace(before, after), `window.version = 2;${readFileSync(script)}`);
  for (const file of globSync(`${script}*`)) rmSync(file);
  for (const file of [`${web}/index.html`, `${web}/sw.js`]) {
    const text = readFileSync(file, 'utf8').replaceAll(before, after);
    writeFileSync(file, text.replace(/(?<="index\.html",revision:")\w+/, '2'));
  }
}

test('the web app can be installed, and a new version interrupts and loses nothing', async ({
  page,
  context,
  installed,
}) => {
  await watchSqlite(page);
  await startInGym(page);
  const browser = await context.newCDPSession(page);
  const { installabilityErrors } = await browser.send('Page.getInstallabilityErrors');
  expect(installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito')).toEqual([]);
  const icons = await page.evaluate(async () => {
    const { icons } = await (await fetch('/manifest.webmanifest')).json();
    const forApple = document.querySelector<HTMLLinkElement>('[rel=apple-touch-icon]')!.href;
    const widthOf = async (src: string) =>
      (await createImageBitmap(await (await fetch(src)).blob())).width;
    return Promise.all([forApple, ...icons.map(({ src }) => src)].map(widthOf));
  });
  expect(icons).toEqual([180, 192, 512, 512]);

  await page.evaluate('navigator.serviceWorker.ready.then(() => window.version = 1)');
  await tap(page, 'New Blue', 'Fail', 'Skip');
  upgrade(join(installed, 'dist/web'));
  await page.evaluate('navigator.serviceWorker.ready.then((it) => void it.update())');
  await tap(page, 'Fail', 'Skip');
  await expect
    .poll(() => page.evaluate('navigator.serviceWorker.ready.then((it) => it.waiting?.state)'))
    .toBe('installed');
  await tap(page, 'Fail', 'Skip');
  expect(await page.evaluate('window.version')).toBe(1);

  await written(page);
  await context.setOffline(true);
  await page.reload({ waitUntil: 'commit' });
  await page.waitForFunction(() => (window as { version?: number }).version === 2);
  await expect(card(page)).toContainText('3 goes');
  await expect(button(page, 'End session')).toBeVisible();
});
