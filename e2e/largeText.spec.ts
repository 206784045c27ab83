import { expect } from '@playwright/test';
import { test } from './support/account';
import { tap } from './support/climb';
import { startInGym } from './support/firstRun';
import { enlargeText } from './support/largeText';
import { field, openTab, shown } from './support/screen';

test.use({ viewport: { width: 320, height: 568 } });

const ONE_LONG_WORD = 'Überhangswettkampfwand'.padEnd(40, 'w');

/** The text and controls that run off the side, other than in a row that scrolls that way. */
const OVERFLOWING = `[...document.querySelectorAll('[dir="auto"], button')]
  .filter((element) => element.checkVisibility({ visibilityProperty: true }))
  .filter((element) => {
    for (let parent = element; parent; parent = parent.parentElement) {
      const { overflowX, overflowY } = getComputedStyle(parent);
      if (overflowX === 'auto' && overflowY === 'hidden') return false;
    }
    const { left, right } = element.getBoundingClientRect();
    return left < 0 || right > innerWidth;
  })
  .map((element) => element.innerText || element.ariaLabel)`;

test('large text: with long names at 320 pt, nothing runs off the screen', async ({ page }) => {
  const fits = async (text) => {
    await expect(shown(page, text).first()).toBeVisible();
    await expect.poll(() => page.evaluate(OVERFLOWING), text).toEqual([]);
  };
  await enlargeText(page);
  await startInGym(page, [ONE_LONG_WORD]);
  await openTab(page, 'Problems');
  await fits('No problems yet');
  await tap(page, 'Add problem', 'Blue', ONE_LONG_WORD);
  await field(page, 'Label').fill('قفزة كبيرة إلى اليسار ランジ');
  await fits('Hold colour');
  await tap(page, 'Save', 'Filter', ONE_LONG_WORD);
  await fits('Show 1 problem');
  await tap(page, 'Show 1 problem');
  await fits('Save as view');
  await tap(page, /^Blue/, 'More actions');
  await fits('Not for me');
  await tap(page, 'Close', 'Back', 'Wall reset', `${ONE_LONG_WORD}, 1 problem`);
  await fits('Archive 1 problem');
});
