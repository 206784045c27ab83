import { expect, type Page } from '@playwright/test';
import { tap } from './climb';
import { startInGym } from './firstRun';
import { openTab } from './screen';

export async function startOnProblems(page: Page) {
  await startInGym(page, ['Slab', 'Cave']);
  await openTab(page, 'Problems');
}

export async function addProblem(page: Page, grade: string, area: string) {
  await tap(page, 'Add problem', grade, area, 'Save');
  await expect(page.getByRole('heading', { name: 'New problem' })).toHaveCount(0);
}

/** Adds a problem on Climb by logging it, and comes back to Problems. */
export async function logNew(page: Page, picks: string[], outcomes: ('Fail' | 'Send')[]) {
  await openTab(page, 'Climb');
  await tap(page, ...picks, ...outcomes.flatMap((outcome) => [outcome, 'Skip']));
  await openTab(page, 'Problems');
}
