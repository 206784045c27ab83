import { expect, type Page } from '@playwright/test';
import { button, tap } from './climb';

/** From a fresh install to Climb, with no account, in a gym that uses the Colours preset. */
export async function startInGym(page: Page, areas: string[] = []) {
  await page.goto('/');
  await tap(page, 'Start without an account', 'Add gym');
  await page.getByRole('textbox', { name: 'Gym name' }).fill('Harbour');
  for (const [index, area] of areas.entries()) {
    await tap(page, 'Add area');
    await page.getByRole('textbox', { name: `Area ${index + 1}`, exact: true }).fill(area);
  }
  await tap(page, 'Save');
  await expect(button(page, 'New Blue')).toBeVisible();
}

/** Reaches the gym form in a logbook that has no gym yet. */
export const openFirstGymForm = (page: Page) => tap(page, 'Add gym');
