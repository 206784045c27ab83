import { expect } from '@playwright/test';
import { test } from './support/account';
import { button, card } from './support/climb';

test.use({ hasTouch: false });

const MOST_STOPS = 60;

test('accessibility: a whole session is logged by keyboard alone', async ({ page }) => {
  const { keyboard } = page;
  async function tabTo(target) {
    await expect(target).toBeEnabled();
    const isFocused = () => target.evaluate((element) => element === document.activeElement);
    for (let stop = 0; stop < MOST_STOPS && !(await isFocused()); stop++) {
      await keyboard.press('Tab');
    }
    await expect(target).toBeFocused();
  }
  async function press(...names) {
    for (const name of names) {
      await tabTo(button(page, name));
      await expect(button(page, name)).not.toHaveCSS('outline-style', 'none');
      await keyboard.press('Enter');
    }
  }

  await page.goto('/');
  await press('Start without an account');
  await tabTo(page.getByRole('textbox', { name: 'Gym name' }));
  await keyboard.type('Harbour');
  await press('Save', 'New Blue', 'Left', 'Fail');
  await expect(card(page)).toContainText('1 go in 1 session');

  await keyboard.press('ArrowRight');
  await expect(page.getByText('First send, after 2 attempts')).toBeVisible();
  await keyboard.press('4');

  await press('New Red', 'Send');
  await expect(page.getByText('Flashed')).toBeVisible();
  await press('Undo');
  await expect(card(page)).toContainText('New Red');
  await press('Fail');
  await expect(card(page)).toContainText('1 go in 1 session');

  await press('End session');
  await expect(page.getByTestId('count-attempts')).toHaveText('3');
  await expect(page.getByTestId('first-sends').getByLabel('rated 4 of 5')).toBeVisible();
  await press('Done');
  await expect(card(page)).toBeVisible();
});
