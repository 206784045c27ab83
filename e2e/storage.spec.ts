import { DAY } from '@logbook/core/time';
import { devices, expect, type Page } from '@playwright/test';
import { auditor } from './support/audit';
import { button, card, tap } from './support/climb';
import { chooseFile, download } from './support/files';
import { startInGym } from './support/firstRun';
import { test } from './support/noServer';
import { sheet, shown } from './support/screen';
import { watchSqlite, written } from './support/sqlite';

const RISK = 'This browser may erase your logbook';

async function climbOneSession(page: Page) {
  await tap(page, 'New Blue', 'Fail', 'Skip', 'End session');
  await expect(shown(page, 'Send rate')).toBeVisible();
}

/** The browser's answer to `persist()` is `localStorage.grants`, and `window.asked` counts the calls. */
function controlPersistence() {
  window.asked = 0;
  navigator.storage.persist = async () => (window.asked++, 'grants' in localStorage);
}

/** Does what a browser does when it could install the app. */
const announceInstall = (page: Page) =>
  page.evaluate(() => {
    const prompt = async () => (window.prompted = true);
    dispatchEvent(Object.assign(new Event('beforeinstallprompt'), { prompt }));
  });

test('storage: a summary offers to install once, and a backup while one is due', async ({
  page,
}) => {
  await page.addInitScript(controlPersistence);
  await startInGym(page);
  await announceInstall(page);
  expect(await page.evaluate('window.asked')).toBe(0);
  await climbOneSession(page);
  expect(await page.evaluate('window.asked')).toBe(1);
  await auditor(page).audit(shown(page, RISK));
  await tap(page, 'Install the app');
  expect(await page.evaluate('window.prompted')).toBe(true);
  expect((await download(page, 'Back up')).name).toMatch(/^bouldering-backup-.*\.zip$/);
  await expect(shown(page, RISK)).toHaveCount(0);
  await tap(page, 'Done');

  await announceInstall(page);
  await page.clock.setSystemTime(Date.now() + 8 * DAY);
  await climbOneSession(page);
  await expect(shown(page, RISK)).toContainText('Last backup');
  await expect(button(page, 'Install the app')).toHaveCount(0);

  await tap(page, 'Done', 'Settings');
  await expect(button(page, /^Install the app/)).toBeVisible();
  await expect(shown(page, RISK)).toBeVisible();
  await page.evaluate('localStorage.grants = true; dispatchEvent(new Event("appinstalled"))');
  await expect(shown(page, 'This browser')).toHaveCount(0);
});

test.describe(() => {
  test.use({ userAgent: devices['iPhone 15'].userAgent });

  test('storage: iOS leads with installing, and guides a tab’s logbook across', async ({
    page,
    browser,
  }) => {
    const { audit } = auditor(page);
    await page.goto('/');
    await audit(shown(page, 'Add it to your Home Screen first'));
    await expect(button(page, 'Start without an account')).toBeInViewport({ ratio: 1 });
    await startInGym(page);
    await climbOneSession(page);
    await download(page, 'Back up');
    await expect(shown(page, RISK)).toHaveCount(0);
    await tap(page, 'Install the app');
    await audit(shown(page, 'Tap “Start without an account”, then “Restore a backup”'));
    const { name, bytes } = await download(page, 'Back up');
    await expect(sheet(page)).toContainText('Last backup');

    const installed = await browser.newPage();
    await installed.addInitScript('navigator.standalone = true');
    await installed.goto('/');
    await expect(shown(installed, 'Began a logbook in your browser?')).toBeVisible();
    await tap(installed, 'Start without an account', 'Restore a backup');
    await chooseFile(installed, 'Choose a file', name, bytes);
    await tap(installed, 'Restore', 'Done');
    await expect(card(installed)).toContainText('1 go in 1 session');
    await installed.close();
  });
});

test('storage: when it is full the logbook opens and exports, and recovers once there is room', async ({
  playwright,
  launchOptions,
  site,
}) => {
  // On disk, as a climber's is: a private context keeps its files in memory, by other rules.
  const context = await playwright.chromium.launchPersistentContext('', launchOptions);
  const page = await context.newPage();
  await watchSqlite(page);
  const browser = await context.newCDPSession(page);
  const { origin } = new URL(site.url);
  const setQuota = (quotaSize?: number) =>
    browser.send('Storage.overrideQuotaForOrigin', { origin, quotaSize });

  await setQuota(1);
  await page.goto('/');
  await expect(shown(page, 'Check that this device has free storage')).toBeVisible();
  await setQuota();
  await tap(page, 'Try again');
  await expect(button(page, 'Start without an account')).toBeVisible();

  await startInGym(page);
  await tap(page, 'New Blue', 'Fail', 'Skip');
  await written(page);
  // What SQLite leaves when storage runs out while it adds a spare file.
  await page.evaluate(async () => {
    let folder = await navigator.storage.getDirectory();
    for (const name of ['.opsqlite-opfs-sahpool', '.opaque']) {
      folder = await folder.getDirectoryHandle(name);
    }
    await folder.getFileHandle('unfinished', { create: true });
  });
  await setQuota(1);
  await page.reload();
  await tap(page, 'Fail');
  await expect(shown(page, 'That wasn’t saved')).toBeVisible();
  await tap(page, 'Settings', /^Export and backup/);
  expect(String((await download(page, /^Export as CSV/)).bytes)).toContain('Harbour');
  expect(String((await download(page, /^Back up/)).bytes)).toContain('attempts');

  await setQuota();
  await tap(page, 'Back', 'Back', 'Fail', 'Skip');
  await written(page);
  await page.reload();
  await expect(card(page)).toContainText('2 goes');
  await context.close();
});
