import { expect } from '@playwright/test';
import { test } from './support/account';
import { button, tap } from './support/climb';
import { addProblem, logNew, startOnProblems } from './support/problems';
import { expectRows, field, openTab, row, sheet, tapInSheet } from './support/screen';
import { touchDrag } from './support/touchDrag';

const selectedChip = (page, name) =>
  page
    .getByRole('button', { name, exact: true, pressed: true })
    .and(page.locator(':not([inert] *)'));

async function saveAsView(page, name) {
  await tap(page, 'Save as view');
  await field(page, 'View name').fill(name);
  await tapInSheet(page, 'Save');
}

test.beforeEach(({ page }) => startOnProblems(page));

test('check 7: a saved view is in the picker, and the deck shows its area in its order', async ({
  page,
}) => {
  await logNew(page, ['New Green', 'Cave'], ['Fail']);
  await logNew(page, ['New Red', 'Slab'], ['Fail', 'Fail', 'Fail']);
  await logNew(page, ['New Blue', 'Cave'], ['Fail', 'Fail']);

  await tap(page, 'Filter');
  await tapInSheet(page, 'Cave', 'Show 2 problems');
  await row(page, 'Sort').click();
  await tapInSheet(page, 'Most attempts first');
  await openTab(page, 'Climb');
  await expect(selectedChip(page, 'Up next')).toBeVisible();
  await openTab(page, 'Problems');
  await tap(page, 'Climb these');
  await expect(page.getByRole('tab', { name: 'Climb', selected: true })).toBeVisible();
  await expect(selectedChip(page, 'Filtered')).toBeVisible();
  await openTab(page, 'Problems');
  await saveAsView(page, 'Projects');
  await expect(selectedChip(page, 'Projects')).toBeVisible();
  await expectRows(page, ['Blue · Cave', 'Green · Cave']);

  await page.reload();
  await openTab(page, 'Climb');
  await expect(selectedChip(page, 'Projects')).toBeVisible();
  await expect(page.getByTestId('deck-card')).toContainText('Blue · Cave');
  await tap(page, 'Send', 'Skip');
  await expect(page.getByTestId('deck-card')).toContainText('Green · Cave');
  await tap(page, 'Send', 'Skip');
  await expect(page.getByTestId('deck-card').filter({ hasText: 'Slab' })).toHaveCount(0);
});

test('views are renamed, reordered and deleted, and one whose area is gone is repaired', async ({
  page,
}) => {
  await addProblem(page, 'Red', 'Cave');
  await page.goto('/problems?filter=open');
  await tapInSheet(page, 'Cave', 'Show 1 problem');
  await saveAsView(page, 'up next');
  await expect(sheet(page).getByRole('alert')).toContainText('already have a view');
  await field(page, 'View name').fill('Steep');
  await tapInSheet(page, 'Save');
  await tap(page, 'Add view Projects');

  await tap(page, 'Edit views');
  await row(page, 'Add view Warm-ups:').click();
  await expectRows(page, ['Steep', 'Projects', 'Warm-ups'], 'view-row');
  await row(page, 'Warm-ups').click();
  await tapInSheet(page, 'Move up');
  await expectRows(page, ['Steep', 'Warm-ups', 'Projects'], 'view-row');
  const handle = page.getByTestId('drag-view').first();
  await handle.hover();
  const { x, y } = await handle.boundingBox();
  await touchDrag(page, [
    { x: x + 20, y: y + 20 },
    { x: x + 20, y: y + 200 },
  ]);
  await expectRows(page, ['Warm-ups', 'Projects', 'Steep'], 'view-row');
  await row(page, 'Warm-ups').click();
  await tapInSheet(page, 'Rename');
  await field(page, 'View name').fill('Easy');
  await tapInSheet(page, 'Save');
  await row(page, 'Projects').click();
  await tapInSheet(page, 'Delete view', 'Delete');
  await expectRows(page, ['Easy', 'Steep'], 'view-row');
  await tap(page, 'Back');

  await row(page, 'Harbour, change gym').click();
  await tap(page, 'Edit Harbour', 'Remove area 2', 'Save');
  await expect(button(page, 'Edit Harbour')).toBeVisible();
  await page.goto('/views');
  await row(page, 'Steep.*area that has been deleted').click();
  await tapInSheet(page, 'Edit filter');
  await expect(button(sheet(page), 'Show 0 problems')).toBeVisible();
  await tapInSheet(page, 'Take it out of the filter', 'Show 1 problem');
  await tap(page, 'Update view');
  await expect(selectedChip(page, 'Steep')).toBeVisible();
  await expectRows(page, ['Red']);
});
