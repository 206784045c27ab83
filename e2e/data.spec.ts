import { readFileSync } from 'node:fs';
import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';
import { test } from './support/account';

test.use({ locale: 'en-GB', timezoneId: 'America/Denver' });

const button = (scope, name) =>
  scope.getByRole('button', { name, exact: typeof name === 'string' });
const shown = (page, text) =>
  expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();

const LOG = [
  'Date,Gym,Grade,Name,Tries,Sent,Notes',
  '2025-03-21,Café Crux,V2,,1,yes,=easy',
  '2025-03-21,Café Crux,V5,Roof,3,no,',
  '2025-03-24,Café Crux,V5,Roof,2,yes,',
].join('\n');

async function choose(page, opener, name, content) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, opener).click();
  await (
    await chooser
  ).setFiles({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) });
}

async function download(page, opener) {
  const started = page.waitForEvent('download');
  await button(page, opener).click();
  const file = await started;
  return { name: file.suggestedFilename(), bytes: readFileSync(await file.path()) };
}

async function importLog(page) {
  await choose(page, 'Choose a file', 'log.csv', LOG);
  await button(page, 'Import 6 attempts').click();
  await shown(page, 'Imported 6 attempts and 2 problems');
}

async function undoImport(page) {
  await button(page, 'Undo import').click();
  await button(page, 'Remove them').click();
  await shown(page, 'Import undone');
}

async function expectAccessible(page) {
  expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);
}

test.beforeEach(async ({ page }) => {
  await page.goto('/');
  await button(page, 'Start without an account').click();
  await button(page, 'Import a logbook').click();
});

test('import: a spreadsheet is asked about, corrected, previewed, imported and undone', async ({
  page,
}) => {
  await choose(page, 'Choose a file', 'empty.csv', '');
  await shown(page, 'This file is empty');

  const sheet =
    'My log\r\nDate;Grade;Pokusy;Sent\r\n3/4/25;Grün;3;yes\r\n3/4/25;Red;1;no\r\n3/4/25;5.10a;1;yes\r\n;;;\r\n';
  await choose(page, 'Choose a file', 'sheet.csv', Buffer.from(sheet, 'latin1'));
  await shown(page, 'Does the day or the month come first?');
  await page.getByText('Day first').click();
  await page.getByLabel('New gym’s name').fill('Anchor');
  await button(page, 'Use this gym').click();
  await shown(page, 'Adds 2 attempts and 2 problems');
  await shown(page, '3 Apr 2025');
  await shown(page, 'A rope climb');
  await expectAccessible(page);

  await button(page, /Pokusy/).click();
  await page.getByRole('dialog').getByText('Number of tries').click();
  await button(page, 'Import 4 attempts').waitFor();
  await button(page, 'Make Grün easier').click();
  await expect(button(page, 'Make Grün easier')).toBeDisabled();
  await button(page, 'Import 4 attempts').click();
  await button(page, 'Done').click();
  await expect(button(page, /^New (Grün|Red)$/).first()).toHaveAccessibleName('New Grün');

  await page.goto('/import');
  await undoImport(page);
  await page.goto('/');
  await shown(page, 'Add your first gym');
});

test('export: the file downloads offline, keeps text as text, and imports as nothing new', async ({
  page,
  context,
}) => {
  await importLog(page);
  await page.goto('/data');
  await shown(page, 'Export as CSV');
  await expectAccessible(page);
  await context.setOffline(true);
  const { name, bytes } = await download(page, /^Export as CSV/);
  expect(name).toMatch(/^bouldering-logbook-\d{4}-\d\d-\d\d\.csv$/);
  const lines = bytes.toString().trimEnd().split('\r\n');
  expect(lines).toHaveLength(7);
  expect(lines[1]).toMatch(/^2025-03-21T18:00:00.000Z,s1,Café Crux,,p1,V2,1,.*"'=easy"/);

  await button(page, /^Import a log/).click();
  await choose(page, 'Choose a file', name, bytes);
  await shown(page, 'Nothing new to import');
  await shown(page, '6 attempts already in your logbook');
});

test('backup: a damaged file is refused, and a whole one brings back what is picked', async ({
  page,
}) => {
  await importLog(page);
  await page.goto('/data');
  const { name, bytes } = await download(page, /^Back up/);
  await button(page, /^Import a log/).click();
  await undoImport(page);
  await button(page, 'Back').click();

  await choose(page, /^Restore a backup/, name, bytes.subarray(0, -50));
  await shown(page, 'This backup is damaged');
  await choose(page, /^Restore a backup/, name, bytes);
  await expect(button(page, 'Restore')).toBeDisabled();
  await page.getByRole('checkbox', { name: /Café Crux/ }).click();
  await expectAccessible(page);
  await button(page, 'Restore').click();
  await shown(page, '2 problems, 2 sessions, 6 attempts');

  await choose(page, /^Restore a backup/, name, bytes);
  await shown(page, 'Your logbook has everything in this backup.');
  await page.goto('/history');
  await expect(page.getByTestId('session-row')).toHaveCount(2);
});
