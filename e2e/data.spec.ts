import { workbookOf } from '@logbook/client/testing/workbook';
import { expect } from '@playwright/test';
import { test } from './support/account';
import { auditor } from './support/audit';
import { button, tap } from './support/climb';
import { chooseFile, download } from './support/files';
import { shown } from './support/screen';

test.use({ locale: 'en-GB', timezoneId: 'America/Denver' });

const expectShown = (page, text) => expect(shown(page, text).first()).toBeVisible();

const LOG = [
  'Date,Gym,Grade,Name,Tries,Sent,Notes',
  '2025-03-21,Café Crux,V2,,1,yes,=easy',
  '2025-03-21,Café Crux,V5,Roof,3,no,',
  '2025-03-24,Café Crux,V5,Roof,2,yes,',
].join('\n');

async function importLog(page) {
  await chooseFile(page, 'Choose a file', 'log.csv', LOG);
  await tap(page, 'Import 6 attempts');
  await expectShown(page, 'Imported 6 attempts and 2 problems');
}

async function undoImport(page) {
  await tap(page, 'Undo import', 'Remove them');
  await expectShown(page, 'Import undone');
}

test.beforeEach(async ({ page }) => {
  await page.goto('/');
  await tap(page, 'Start without an account', 'Import a logbook');
});

test('import: a spreadsheet is asked about, corrected, previewed, imported and undone', async ({
  page,
}) => {
  await chooseFile(page, 'Choose a file', 'empty.csv', '');
  await expectShown(page, 'This file is empty');

  const sheet =
    'My log\r\nDate;Grade;Pokusy;Sent\r\n3/4/25;Grün;3;yes\r\n3/4/25;Red;1;no\r\n3/4/25;5.10a;1;yes\r\n;;;\r\n';
  await chooseFile(page, 'Choose a file', 'sheet.csv', Buffer.from(sheet, 'latin1'));
  await expectShown(page, '“Pokusy” has the numbers');
  await tap(page, 'Not imported');
  await expectShown(page, 'Does the day or the month come first?');
  await page.getByText('Day first').click();
  await page.getByLabel('New gym’s name').fill('Anchor');
  await tap(page, 'Use this gym');
  await expectShown(page, 'Adds 2 attempts and 2 problems');
  await expectShown(page, '3 Apr 2025');
  await expectShown(page, 'A rope climb');

  await tap(page, /^Columns/, /Pokusy/);
  await page.getByRole('dialog').getByText('Number of tries').click();
  await button(page, 'Import 4 attempts').waitFor();
  await tap(page, 'Make Red easier');
  await expect(button(page, 'Make Red easier')).toBeDisabled();
  await tap(page, 'Import 4 attempts', 'Done');
  await expect(button(page, /^New (Grün|Red)$/).first()).toHaveAccessibleName('New Red');

  await page.goto('/import');
  await undoImport(page);
  await page.goto('/');
  await expectShown(page, 'Add your first gym');
});

test('import: a workbook’s places and words are asked about, and a corrected row is applied', async ({
  page,
}) => {
  const { audit } = auditor(page);
  const day = new Date('2025-03-21');
  const workbook = (tries) =>
    workbookOf({
      // Large enough that the library, left to itself, would start a worker that the page forbids.
      Notes: [['Rest more. '.repeat(60_000)]],
      Log: [
        ['Date', 'Location', 'Grade', 'Tries', 'Result'],
        [day, 'Anchor', 'V3', tries, 'sent'],
        [day, 'Anchor', 'V5', 4, 'so close'],
        [day, 'Elk Canyon', 'V2', 1, 'sent'],
      ],
    });
  async function answer(tries, check) {
    await chooseFile(page, 'Choose a file', 'log.xlsx', workbook(tries));
    await page.getByRole('checkbox', { name: /^Anchor/ }).click();
    await tap(page, 'Continue', 'Not sent');
    await check?.(shown(page, 'What does each mean?'));
    await tap(page, 'Continue');
  }

  await answer(2, audit);
  await expectShown(page, '21 Mar · Anchor · V3 · sent in 2 goes');
  await button(page, 'Import 6 attempts').dblclick();
  await expectShown(page, 'Imported 6 attempts');
  await answer(3);
  await audit(shown(page, 'Your logbook has 21 Mar · V3 · sent in 2 goes'));
  await tap(page, 'Apply 1 change');
  await expectShown(page, 'Imported 1 change');
  await expect(button(page, 'Undo log.xlsx')).toBeVisible();
  await tap(page, 'Done');
  await expect(button(page, 'New V4')).toBeVisible();
});

test('export: the file downloads offline, keeps text as text, and imports as nothing new', async ({
  page,
  context,
}) => {
  await importLog(page);
  await page.goto('/data');
  await expectShown(page, 'Export as CSV');
  await context.setOffline(true);
  const { name, bytes } = await download(page, /^Export as CSV/);
  expect(name).toMatch(/^bouldering-logbook-\d{4}-\d\d-\d\d\.csv$/);
  const lines = bytes.toString().trimEnd().split('\r\n');
  expect(lines).toHaveLength(7);
  expect(lines[1]).toMatch(/^2025-03-21T18:00:00.000Z,s1,Café Crux,,p1,V2,4,.*"'=easy"/);

  await tap(page, /^Import a log/);
  await chooseFile(page, 'Choose a file', name, bytes);
  await expectShown(page, 'Nothing new to import');
  await expectShown(page, '6 attempts already in your logbook');
});

test('backup: a damaged file is refused, and a whole one brings back what is picked', async ({
  page,
}) => {
  await importLog(page);
  await page.goto('/data');
  const { name, bytes } = await download(page, /^Back up/);
  await tap(page, /^Import a log/);
  await undoImport(page);
  await tap(page, 'Back');

  await chooseFile(page, /^Restore a backup/, name, bytes.subarray(0, -50));
  await expectShown(page, 'This backup is damaged');
  await chooseFile(page, /^Restore a backup/, name, bytes);
  await expect(button(page, 'Restore')).toBeDisabled();
  await page.getByRole('checkbox', { name: /Café Crux/ }).click();
  await tap(page, 'Restore');
  await expectShown(page, '2 problems, 2 sessions, 6 attempts');

  await tap(page, /^Import a log/);
  await chooseFile(page, 'Choose a file', name, bytes);
  await expectShown(page, 'Your logbook has everything in this backup.');
  await page.goto('/history');
  await expect(page.getByTestId('session-row')).toHaveCount(2);
});
