import { expect, type Page } from '@playwright/test';

export const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });

/** The sheet on top. */
export const sheet = (page: Page) => page.getByRole('dialog').last();

/** A row or button whose name begins with this pattern. */
export const row = (page: Page, start: string) =>
  page.getByRole('button', { name: new RegExp(`^${start}`) });

export const shown = (page: Page, text: string) => page.getByText(text).filter({ visible: true });

export const openTab = (page: Page, name: string) =>
  page.getByRole('tab', { name, exact: true }).click();

export async function tapInSheet(page: Page, ...names: string[]) {
  for (const name of names) await sheet(page).getByRole('button', { name, exact: true }).click();
}

/** Rows are recycled, so their order is the one on the screen and not the one in the page. */
export async function expectRows(page: Page, names: string[], testId = 'problem-row') {
  const fromTheTop = async () => {
    const rows = await page
      .getByTestId(testId)
      .filter({ visible: true })
      .evaluateAll((all) => all.map((one) => [one.getBoundingClientRect().top, one.innerText]));
    return rows.sort(([a], [b]) => a - b).map(([, text]) => text.trim().split('\n')[0]);
  };
  await expect.poll(fromTheTop).toEqual(names);
}
