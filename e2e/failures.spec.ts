import { expect } from '@playwright/test';
import { test } from './support/account';
import { button, card, tap } from './support/climb';
import { startInGym } from './support/firstRun';
import { failStatementsWith, watchSqlite } from './support/sqlite';

test.beforeEach(async ({ page }) => {
  await watchSqlite(page);
  await startInGym(page);
});

test('a failed write says so, shows no success and keeps the draft', async ({ page }) => {
  await failStatementsWith(page, 'INSERT INTO attempts', 1);
  await tap(page, 'New Blue', 'Pink holds', 'Send');
  await expect(page.getByText('That wasn’t saved')).toBeVisible();
  for (const name of ['Undo', 'Skip', 'End session'])
    await expect(button(page, name)).toHaveCount(0);
  await expect(card(page)).toContainText(/New Blue.*Pink holds/);
  await tap(page, 'Fail', 'Skip');
  await expect(page.getByText('1 of 1')).toBeVisible();
});

test('a crashed screen says so, and leads back to everything that was logged', async ({ page }) => {
  await tap(page, 'New Blue', 'Fail', 'Skip');
  await failStatementsWith(page, 'FROM gradingSystems', Infinity);
  await tap(page, 'Harbour, change gym');
  await expect(page.getByText('Something went wrong')).toBeVisible();
  await tap(page, 'Go to Climb');
  await expect(card(page)).toContainText('1 go in 1 session');
});
