import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';
import { test } from './support/account';

test.use({ locale: 'en-GB', timezoneId: 'Europe/London' });

const button = (scope, name) => scope.getByRole('button', { name, exact: true });
const attempts = (page) => page.getByTestId('attempts').getByRole('button');
const sessions = (page) => page.getByTestId('session-row');
const sheet = (page) => page.getByRole('dialog').last();

async function save(page) {
  await button(sheet(page), 'Save').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

async function pickNewProblem(page, grade) {
  await button(sheet(page), grade).click();
  await button(sheet(page), `New ${grade} problem`).click();
}

// Each test starts in History, after a session with a fail and then a send on one Blue.
test.beforeEach(async ({ page }) => {
  await page.clock.install({ time: new Date('2027-01-06T18:00:00Z') });
  await page.goto('/');
  await button(page, 'Start without an account').click();
  await button(page, 'Add gym').click();
  await page.getByLabel('Gym name').fill('Harbour');
  await button(page, 'Save').click();
  await button(page, 'New Blue').click();
  for (const outcome of ['Fail', 'Send']) {
    await button(page, outcome).click();
    await button(page, 'Skip').click();
    await page.clock.fastForward('10:00');
  }
  await button(page, 'End session').click();
  await button(page, 'Done').click();
  await page.getByRole('tab', { name: 'History', exact: true }).click();
});

test('editing, moving, adding and deleting attempts recomputes the summary', async ({ page }) => {
  await sessions(page).click();
  await expect(page.getByTestId('first-sends')).toContainText('2 attempts');
  expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);

  await attempts(page).last().click();
  await button(sheet(page), '4 stars').click();
  await sheet(page).getByLabel('Time').fill('23:00');
  await button(sheet(page), 'Save').click();
  await expect(sheet(page).getByRole('alert')).toHaveText('That time hasn’t come yet');
  await sheet(page).getByLabel('Time').fill('17:55');
  await save(page);
  await expect(page.getByTestId('flashes').getByLabel('rated 4 of 5')).toBeVisible();

  await attempts(page).last().click();
  await button(sheet(page), 'Change problem').click();
  await pickNewProblem(page, 'Green');
  await button(sheet(page), 'Continue').click();
  await button(sheet(page), 'Sent').click();
  await save(page);
  await expect(page.getByTestId('flashes')).toContainText('Green');
  await expect(page.getByTestId('count-send-rate')).toHaveText('100%');

  await button(page, 'Add attempt').click();
  await sheet(page)
    .getByRole('button', { name: /^Green.*1 attempt/ })
    .click();
  await button(sheet(page), 'Failed').click();
  await save(page);
  await expect(page.getByTestId('count-send-rate')).toHaveText('67%');

  for (const left of [2, 1, 0]) {
    await attempts(page).first().click();
    await button(page, 'Delete attempt').click();
    await button(page, 'Delete').click();
    await expect(attempts(page)).toHaveCount(left);
  }
  await expect(page.getByText('No sessions yet')).toBeVisible();
});

test('a forgotten session takes its place, and the first send from a later one', async ({
  page,
}) => {
  await button(page, 'Add a forgotten session').click();
  await page.getByLabel('Date', { exact: true }).fill('2027-01-02');
  await button(page, 'Add first attempt').click();
  await button(sheet(page), 'Blue').click();
  await sheet(page)
    .getByRole('button', { name: /^Blue.*2 attempts/ })
    .click();
  await save(page);
  await expect(page.getByTestId('flashes')).toContainText('Blue');

  await button(page, 'Add attempt').click();
  await pickNewProblem(page, 'Green');
  await sheet(page).getByRole('checkbox', { name: 'Still on the wall' }).click();
  await button(sheet(page), 'Continue').click();
  await save(page);
  await button(page, 'Change date').click();
  await sheet(page).getByLabel('Date', { exact: true }).fill('2027-01-03');
  await save(page);

  await button(page, 'Back').click();
  await expect(sessions(page)).toHaveCount(2);
  await expect(sessions(page).filter({ hasText: '3 Jan' })).toContainText('2 flashes');
  await sessions(page).filter({ hasText: '6 Jan' }).click();
  await expect(page.getByRole('heading', { name: 'You repeated Blue.' })).toBeVisible();
});
