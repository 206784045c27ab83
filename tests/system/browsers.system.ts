import { globSync, readFileSync, writeFileSync } from 'node:fs';
import { openDevice } from '@logbook/client/testing/device';
import { restoreInto } from '@logbook/client/testing/transfers';
import { By, type WebDriver } from 'selenium-webdriver';
import { expect, onTestFinished, test, vi } from 'vitest';
import { serveSite } from '../../e2e/support/staticSite';
import { openFirefox, openWebKit } from './browsers/drivers';
import { shimSyncAccess } from './browsers/syncAccessShim';

const eventually = (check: () => Promise<unknown>) =>
  vi.waitFor(check, { timeout: 60_000, interval: 200 });

const named = (name: string) =>
  By.xpath(
    `//*[self::button or self::input][not(ancestor::*[@inert])]
        [@aria-label="${name}" or normalize-space()="${name}"]`,
  );

async function tap(driver: WebDriver, ...names: string[]) {
  for (const name of names) await eventually(() => driver.findElement(named(name)).click());
}

const expectText = (driver: WebDriver, text: string) =>
  eventually(async () =>
    expect(await driver.executeScript('return window.stale || document.body.innerText')).toContain(
      text,
    ),
  );

/** `expectText` then waits for a page that has been loaded afresh. */
const markStale = (driver: WebDriver) => driver.executeScript('window.stale = "An earlier page"');

/** Not the driver's own refresh, which goes past the service worker. */
async function reload(driver: WebDriver) {
  await markStale(driver);
  await driver.executeScript('location.reload()');
  await expectText(driver, 'Harbour');
}

async function openSite() {
  const site = await serveSite('/logbook/');
  onTestFinished(site.stop);
  writeFileSync(`${site.folder}/../elsewhere.html`, '<h1>Another page</h1>');
  return site;
}

async function logReturnAndBackUp({ driver, folder }, url: string) {
  await driver.get(url);
  await tap(driver, 'Start without an account');
  await eventually(() => driver.findElement(named('Gym name')).sendKeys('Harbour'));
  await tap(driver, 'Save', 'New Blue', 'Fail', 'End session', 'Done');
  await reload(driver);
  await tap(driver, 'New Blue', 'Send', 'End session', 'Done');

  // Coming back by the address, and then by the Back button to the page that was kept.
  const elsewhere = new URL('/elsewhere.html', url).href;
  await driver.get(elsewhere);
  await driver.get(url);
  await expectText(driver, 'Harbour');
  await markStale(driver);
  await driver.get(elsewhere);
  await driver.executeScript('history.back()');
  await expectText(driver, 'Harbour');

  await tap(driver, 'New Blue', 'Fail', 'End session', 'Back up');
  const { logbook } = await openDevice();
  await eventually(() => restoreInto(logbook, readFileSync(globSync(`${folder}/*.zip`)[0])));
  const attempts = await logbook.read((db) => db.live('attempts', 'true ORDER BY at'));
  expect(attempts.map(({ outcome }) => outcome)).toEqual(['fail', 'send', 'fail']);
}

test('Firefox: log, reload, leave and return, back up, and start offline', async () => {
  const site = await openSite();
  const browser = await openFirefox();
  await logReturnAndBackUp(browser, site.url);
  await browser.driver.executeScript('return navigator.serviceWorker.ready.then(() => true)');
  site.stop();
  await reload(browser.driver);
  await expectText(browser.driver, 'Send rate');
});

test('WebKit: log, reload, leave and return, and back up', async () => {
  const site = await openSite();
  shimSyncAccess(site);
  const browser = await openWebKit();
  await logReturnAndBackUp(browser, site.url);
  const streams = 'return "createWritable" in FileSystemFileHandle.prototype';
  expect(await browser.driver.executeScript(streams)).toBe(false);
});

test('WebKit: a private tab is told to open an ordinary one', async () => {
  const site = await openSite();
  const { driver } = await openWebKit('--private');
  await driver.get(site.url);
  await expectText(driver, 'A private tab can’t keep a logbook');
});
