import { expect } from '@playwright/test';
import { test } from './support/account';
import { button, card, tap } from './support/climb';
import { startInGym } from './support/firstRun';

/** Makes SQLite fail the statements that contain some text, or none for null. */
const failStatementsWith = (page, text) => page.evaluate((text) => (window.failing = text), text);

test.beforeEach(async ({ page }) => {
  await page.addInitScript(() => {
    const post = Worker.prototype.postMessage;
    Worker.prototype.postMessage = function (message) {
      if (window.failing && message.payload?.sql?.includes(window.failing))
        message.payload.sql = 'FAIL';
      post.call(this, message);
    };
  });
  await startInGym(page);
});

test('a failed write says so, shows no success and keeps the draft', async ({ page }) => {
  await failStatementsWith(page, 'INSERT INTO attempts');
  await tap(page, 'New Blue', 'Pink holds', 'Send');
  await expect(page.getByText('That wasn’t saved')).toBeVisible();
  for (const name of ['Undo', 'Skip', 'End session'])
    await expect(button(page, name)).toHaveCount(0);
  await expect(card(page)).toContainText(/New problem.*Pink holds/);
  await failStatementsWith(page, null);
  await tap(page, 'Fail', 'Skip');
  await expect(page.getByText('1 of 1')).toBeVisible();
});

test('a crashed screen says so, and leads back to everything that was logged', async ({ page }) => {
  await tap(page, 'New Blue', 'Fail', 'Skip');
  await failStatementsWith(page, 'FROM gradingSystems');
  await tap(page, 'Harbour, change gym');
  await expect(page.getByText('Something went wrong')).toBeVisible();
  await tap(page, 'Go to Climb');
  await expect(card(page)).toContainText('1 attempt over 1 session');
});
