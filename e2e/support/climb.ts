import { expect, type Page } from '@playwright/test';
import { touchDrag } from './touchDrag';

export const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });

export const card = (page: Page) => page.getByTestId('deck-card');

export const cardTitle = (page: Page) => card(page).getByRole('heading');

/** Waits for the header to count this many attempts. */
export const running = (page: Page, attempts: number) =>
  expect(page.getByText(new RegExp(` · ${attempts} attempts? · resting`))).toBeVisible();

export async function tap(page: Page, ...names: (string | RegExp)[]) {
  for (const name of names) await button(page, name).click();
}

/** Drags the card by a share of its width with real touch: positive is right. */
export async function swipe(page: Page, share: number) {
  // A trial click waits until the card has come to rest.
  await card(page).click({ trial: true, position: { x: 180, y: 120 } });
  const box = (await card(page).boundingBox())!;
  const from = { x: box.x + box.width / 2, y: box.y + 120 };
  await touchDrag(page, [from, { ...from, x: from.x + share * box.width }]);
}
