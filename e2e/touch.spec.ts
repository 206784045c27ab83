import { expect } from '@playwright/test';
import { test } from './support/account';
import { button, running, tap } from './support/climb';
import { chooseFile } from './support/files';
import { touchDrag } from './support/touchDrag';

const DAYS = 130;

async function centreOf(target) {
  const { x, y, width, height } = await target.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

test('touch: a tap acts once, a hold selects, and a long list draws what is in sight', async ({
  page,
}) => {
  const lines = Array.from({ length: DAYS }, (_, ago) => {
    const day = new Date(Date.now() - (ago + 2) * 86_400_000).toISOString().slice(0, 10);
    return `${day},${ago < DAYS - 1 ? 'Harbour' : 'Quarry'},V3,P${ago % 20},fail`;
  });
  await page.goto('/');
  await tap(page, 'Start without an account', 'Import a logbook');
  const csv = ['date,gym,grade,problem,outcome', ...lines].join('\n');
  await chooseFile(page, 'Choose a file', 'log.csv', csv);
  await tap(page, `Import ${DAYS} attempts`, 'Done');

  await test.step('a finger that slides off Send logs nothing', async () => {
    const send = await centreOf(button(page, 'Send'));
    await touchDrag(page, [send, { ...send, y: send.y - 200 }]);
    await button(page, 'Fail').tap();
    await running(page, 1);
  });

  await test.step('the end of a long press is no tap', async () => {
    await page.getByRole('tab', { name: 'Problems' }).tap();
    await page.getByTestId('problem-row').first().hover();
    await page.mouse.down();
    await expect(page.getByRole('checkbox').first()).toBeChecked();
    await page.mouse.up();
    await page.getByRole('checkbox').nth(1).tap();
    await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(2);
  });

  await test.step('a drag across a chart picks a point, and one along the page does not', async () => {
    await page.getByRole('tab', { name: 'Progress' }).tap();
    const chart = page.getByRole('slider', { name: 'Fail rate per session' });
    await chart.scrollIntoViewIfNeeded();
    const latest = Number(await chart.getAttribute('aria-valuemax'));
    const dragBy = async (right, down) => {
      await chart.click({ trial: true });
      const { x, y } = await centreOf(chart);
      await touchDrag(page, [
        { x, y },
        { x: x + right, y: y + down },
      ]);
    };
    const picked = async () => Number(await chart.getAttribute('aria-valuenow'));
    await dragBy(0, -60);
    expect(await picked()).toBe(latest);
    await dragBy(-100, 0);
    await expect.poll(picked).toBeLessThan(latest / 3);
  });

  await test.step('History scrolls to its oldest session, and holds only those nearby', async () => {
    await page.getByRole('tab', { name: 'History' }).tap();
    const rows = page.getByTestId('session-row');
    await rows.first().hover();
    await expect(async () => {
      await page.mouse.wheel(0, 5000);
      await expect(rows.filter({ hasText: 'Quarry' })).toBeInViewport({ timeout: 300 });
    }).toPass({ intervals: [0] });
    expect(await rows.count()).toBeLessThan(40);
  });
});
