import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Capabilities, WebDriver } from 'selenium-webdriver';
import { Executor, HttpClient } from 'selenium-webdriver/http/index.js';
import { DriverService } from 'selenium-webdriver/remote/index.js';
import { onTestFinished } from 'vitest';

/** For a browser's profile and downloads. */
function temporaryFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'logbook-browser-'));
  onTestFinished(() => rmSync(folder, { recursive: true, maxRetries: 10 }));
  return folder;
}

async function startSession(program: string, env: object, capabilities: object) {
  const service = new DriverService.Builder(program)
    .setHostname('127.0.0.1')
    .setEnvironment({ PATH: process.env.PATH, ...env })
    .setStdio(process.env.BROWSER_LOG ? 'inherit' : 'ignore')
    .build();
  onTestFinished(() => service.kill());
  const executor = new Executor(new HttpClient(await service.start()));
  const driver = WebDriver.createSession(executor, new Capabilities(capabilities));
  await driver.getSession();
  onTestFinished(() => driver.quit());
  return driver;
}

export async function openFirefox() {
  const folder = temporaryFolder();
  const prefs = {
    'browser.download.folderList': 2,
    'browser.download.dir': folder,
    // The site is on 127.0.0.1, and Firefox has no business with any other host.
    'network.dns.disabled': true,
  };
  const capabilities = { 'moz:firefoxOptions': { args: ['-headless'], prefs } };
  const env = { HOME: folder, MOZ_HEADLESS_WIDTH: '500', MOZ_HEADLESS_HEIGHT: '930' };
  return { folder, driver: await startSession('geckodriver', env, capabilities) };
}

export async function openWebKit(...flags: string[]) {
  const folder = temporaryFolder();
  const screen = spawn('Xvfb', ['-displayfd', '1', '-screen', '0', '600x1000x24']);
  onTestFinished(() => void screen.kill());
  const [display] = await once(screen.stdout, 'data');
  const env = {
    HOME: folder,
    DISPLAY: `:${Number(display)}`,
    WEBKIT_DISABLE_COMPOSITING_MODE: '1',
  };
  // Debian's own Python, which has the GTK bindings.
  const host = {
    binary: '/usr/bin/python3',
    args: [join(import.meta.dirname, 'webkitHost.py'), folder, ...flags],
  };
  const capabilities = { 'webkitgtk:browserOptions': host };
  return { folder, driver: await startSession('WebKitWebDriver', env, capabilities) };
}
