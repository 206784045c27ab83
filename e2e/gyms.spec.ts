import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';
import { test } from './support/account';
import { touchDrag } from './support/touchDrag';

const button = (scope, name) => scope.getByRole('button', { name, exact: true });
const field = (scope, name) => scope.getByRole('textbox', { name, exact: true });
const row = (page, title) => page.getByRole('button', { name: new RegExp(`^${title}`) });
const sheet = (page) => page.getByRole('dialog').last();
const openGyms = (page) => page.getByRole('button', { name: /change gym/ }).click();
const currentGym = (page, name) => button(page, `${name}, change gym`);

async function expectAccessible(page) {
  expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);
}

async function expectLevels(page, labels) {
  for (const [index, label] of labels.entries()) {
    await expect(field(page, `Level ${index + 1}`)).toHaveValue(label);
  }
  await expect(field(page, `Level ${labels.length + 1}`)).toHaveCount(0);
}

async function addGym(page, name) {
  await button(page, 'Add gym').click();
  await field(page, 'Gym name').fill(name);
  await button(page, 'Save').click();
  await expect(currentGym(page, name)).toBeVisible();
}

async function sendBlue(page) {
  await button(page, 'New Blue').click();
  await button(page, 'Send').click();
  await button(page, 'Skip').click();
}

test.beforeEach(async ({ page }) => {
  await page.goto('/');
  await button(page, 'Start without an account').click();
});

test('check 1: a system of three colours and a gym with an area, with no account', async ({
  page,
}) => {
  await expect(page.getByText('Add your first gym')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Add gym').click();
  await field(page, 'Gym name').fill('Harbour');
  await button(page, 'New grading system').click();
  await field(page, 'System name').fill('Tags');
  await field(page, 'Level 1').fill('Green');
  await field(page, 'Level 2').pressSequentially('Blue tag');
  await button(page, 'Add level').click();
  await button(page, 'Colour and rank of level 3').click();
  await button(sheet(page), 'Pink').click();
  await expectAccessible(page);
  await button(sheet(page), 'Done').click();
  await expectLevels(page, ['Green', 'Blue tag', 'Pink']);
  await expectAccessible(page);
  await button(page, 'Save').click();

  await expect(button(page, 'Tags')).toHaveAttribute('aria-pressed', 'true');
  await expect(field(page, 'Gym name')).toHaveValue('Harbour');
  await button(page, 'Add area').click();
  await expect(field(page, 'Area 1')).toBeFocused();
  await page.keyboard.type('Cave');
  await expectAccessible(page);
  await button(page, 'Save').click();

  await expect(currentGym(page, 'Harbour')).toBeVisible();
  await expect(button(page, 'New Pink')).toBeVisible();
  await openGyms(page);
  await expect(row(page, 'Harbour')).toContainText('Current gym · Tags');
  await button(page, 'Edit Harbour').click();
  await expect(field(page, 'Area 1')).toHaveValue('Cave');
  await button(page, 'Back').click();
  await row(page, 'Harbour Current gym').click();
  await page.getByRole('tab', { name: 'Problems' }).click();
  await expect(page.getByText('No problems yet — add one')).toBeVisible();
});

test('check 10: a level that a problem uses can’t be deleted, and the editor says why', async ({
  page,
}) => {
  await addGym(page, 'Harbour');
  await sendBlue(page);
  await openGyms(page);
  await row(page, 'Colours 6 levels').click();
  await expect(page.getByText('Changes apply at Harbour.')).toBeVisible();
  await button(page, 'Delete Blue').click();
  await expect(page.getByText('Blue is used by 1 problem, so it can’t be deleted.')).toBeVisible();
  await button(page, 'Delete Yellow').click();
  await field(page, 'Level 2').fill('Navy');
  await button(page, 'Save').click();
  await row(page, 'Colours 5 levels').click();
  await expectLevels(page, ['Green', 'Navy', 'Purple', 'Red', 'Black']);
});

test('levels reorder by a finger and by buttons, and unranked ones stay last', async ({ page }) => {
  await addGym(page, 'Harbour');
  await openGyms(page);
  await row(page, 'Colours 6 levels').click();
  const handle = async (number) => {
    await page.getByTestId(`drag-level-${number}`).hover();
    const { x, y, width, height } = await page.getByTestId(`drag-level-${number}`).boundingBox();
    return { x: x + width / 2, y: y + height / 2 };
  };
  await touchDrag(page, [await handle(1), await handle(3)]);
  await expectLevels(page, ['Green', 'Blue', 'Yellow', 'Purple', 'Red', 'Black']);

  await button(page, 'Colour and rank of Black').click();
  await expect(button(sheet(page), 'Move down')).toBeDisabled();
  await button(sheet(page), 'Move up').click();
  await button(sheet(page), 'Done').click();
  await button(page, 'Colour and rank of Green').click();
  await sheet(page)
    .getByRole('checkbox', { name: /Unranked/ })
    .click();
  await button(sheet(page), 'Done').click();
  const expected = ['Blue', 'Yellow', 'Purple', 'Black', 'Red', 'Green'];
  await expectLevels(page, expected);
  await button(page, 'Save').click();
  await row(page, 'Colours 6 levels').click();
  await expectLevels(page, expected);
  await expect(page.getByText('Unranked', { exact: true })).toBeVisible();
});

test('broken rules are explained beside their fields, and what was typed stays', async ({
  page,
}) => {
  const refused = async (name, message) => {
    await button(page, 'Save').click();
    await expect(page.getByRole('alert').filter({ hasText: message })).toBeVisible();
    if (name) await expect(field(page, name)).toHaveAttribute('aria-invalid', 'true');
  };
  await addGym(page, 'Harbour');
  await openGyms(page);
  await button(page, 'Add gym').click();
  await refused('Gym name', 'Enter a name');
  await field(page, 'Gym name').fill('x'.repeat(41));
  await refused('Gym name', 'Use 40 characters or fewer');
  await field(page, 'Gym name').fill('harbour');
  await refused('Gym name', 'Another gym has this name');
  for (const name of ['Cave', 'CAVE']) {
    await button(page, 'Add area').click();
    await page.keyboard.type(name);
  }
  await refused('Area 2', 'Another area has this name');

  await button(page, 'New grading system').click();
  await field(page, 'System name').fill('Tags');
  await field(page, 'Level 1').fill('Easy');
  await field(page, 'Level 2').fill('easy');
  await refused('Level 2', 'Another level has this label');
  await button(page, 'Delete easy').click();
  await refused(null, 'A grading system needs 2 to 30 levels');
  await button(page, 'Colour and rank of Easy').click();
  await field(page, 'Hex colour').fill('#12F');
  await button(sheet(page), 'Done').click();
  await expect(sheet(page).getByRole('alert')).toContainText('Use six hex digits');
  await field(page, 'Hex colour').fill('12ff00');
  await button(sheet(page), 'Done').click();

  await button(page, 'Back').click();
  await button(sheet(page), 'Discard').click();
  await expect(field(page, 'Area 2')).toHaveValue('CAVE');
});

test('a gym changes its system, is archived, restored and deleted', async ({ page }) => {
  await addGym(page, 'Quarry');
  await openGyms(page);
  await addGym(page, 'Harbour');
  await sendBlue(page);
  await openGyms(page);
  await button(page, 'Edit Harbour').click();
  await button(page, 'V scale').click();
  await button(page, 'Save').click();
  await button(sheet(page), 'Blue becomes V4').click();
  await button(sheet(page), 'V2').click();
  await expectAccessible(page);
  await button(sheet(page), 'Change system').click();
  await row(page, 'V scale 14 levels').click();
  await button(page, 'Delete V2').click();
  await expect(page.getByText('V2 is used by 1 problem')).toBeVisible();
  await button(page, 'Back').click();

  await button(page, 'Edit Harbour').click();
  await button(page, 'Delete gym').click();
  await expect(sheet(page)).toContainText('1 problem, 1 session and 1 attempt');
  await button(sheet(page), 'Archive instead').click();
  await button(page, 'Done').click();
  await expect(currentGym(page, 'Quarry')).toBeVisible();

  await openGyms(page);
  await button(page, 'Restore Harbour').click();
  await expectAccessible(page);
  await row(page, 'Harbour').click();
  await expect(currentGym(page, 'Harbour')).toBeVisible();
  await openGyms(page);
  for (const name of ['Harbour', 'Quarry']) {
    await button(page, `Edit ${name}`).click();
    await button(page, 'Delete gym').click();
    await button(sheet(page), 'Delete').click();
  }
  await expect(page.getByRole('heading', { name: 'Add your first gym' })).toBeVisible();
});
