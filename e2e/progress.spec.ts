import { expect } from '@playwright/test';
import { test } from './support/account';
import { auditor } from './support/audit';
import { button, tap } from './support/climb';
import { chooseFile } from './support/files';
import { startInGym } from './support/firstRun';
import { openTab, sheet } from './support/screen';

test.use({ locale: 'en-GB', timezoneId: 'Europe/London' });

const chart = (page, name) => page.getByRole('group', { name, exact: true });

/** Logs a session on one new problem for each grade, and ends it. */
async function climb(page, when, goesByGrade) {
  await page.clock.setSystemTime(new Date(when));
  await openTab(page, 'Climb');
  for (const [grade, goes] of Object.entries(goesByGrade)) {
    await tap(page, `New ${grade}`);
    for (const go of goes) {
      await tap(page, go === 'fail' ? 'Fail' : 'Send', go === 'fail' ? 'Skip' : go);
      await page.clock.fastForward('01:00');
    }
  }
  await tap(page, 'End session', 'Done');
}

/** The values that a reader would take from the dots, between the top rule and the bottom one. */
async function drawnValues(card, top, bottom) {
  const heights = async (testId) => {
    const path = await card.getByTestId(testId).getAttribute('d');
    return Array.from(path.matchAll(/M\S+ ([\d.]+)/g), ([, y]) => Number(y));
  };
  const rules = await heights('chart-rules');
  const share = (y) => (y - rules[0]) / (rules.at(-1) - rules[0]);
  return (await heights('chart-points')).map((y) => Math.round(top + share(y) * (bottom - top)));
}

test('check 11: the fail-rate chart shows two points that match the attempts', async ({ page }) => {
  await page.clock.install({ time: new Date('2027-01-10T17:00Z') });
  await startInGym(page);
  await openTab(page, 'Progress');
  await expect(page.getByText('Log a session to see charts')).toBeVisible();

  // A Sunday and the Monday after it, which are different weeks in Britain.
  await climb(page, '2027-01-10T18:00Z', { Blue: ['fail', 'fail', 'fail', '2 stars'] });
  await climb(page, '2027-01-11T18:00Z', { Green: ['5 stars'], Blue: ['fail', '3 stars'] });
  await openTab(page, 'Progress');
  const failRate = chart(page, 'Fail rate per session');
  const detail = page.getByRole('region', { name: 'Selected point' });
  const plot = failRate.getByRole('slider');
  await expect.poll(() => drawnValues(failRate, 100, 0)).toEqual([75, 33]);
  await expect(failRate).toContainText('57% in 2 sessions, too few to show a trend');
  expect(await drawnValues(chart(page, 'Average send quality per week'), 5, 1)).toEqual([2, 4]);

  await test.step('points are reached by touch, by key and as a table', async () => {
    await plot.click({ position: { x: 60, y: 30 } });
    await expect(detail).toContainText('3 of 4 attempts');
    await plot.press('ArrowRight');
    await expect(detail).toContainText('1 of 3 attempts');
    await tap(page, 'Previous point');
    await expect(plot).toHaveAttribute('aria-valuetext', /10 Jan.*Harbour: 75% failed/);
    await tap(page, 'Fail rate per session as a table');
    await expect(page.getByRole('row')).toHaveText([/11 Jan.*33% failed/, /10 Jan.*75% failed/]);
    await tap(page, 'Close');
  });

  await test.step('a point and its value are both in sight, wherever its chart ends', async () => {
    const lowest = page.getByRole('slider', { name: 'Days climbed' });
    await lowest.evaluate((element) => element.focus({ preventScroll: true }));
    await page.keyboard.press('End');
    await expect(detail).toContainText('11 Jan');
    await expect(detail).toBeInViewport({ ratio: 1 });
    await expect(lowest.locator('rect')).toBeInViewport();
  });

  await test.step('the grade filter redraws the charts', async () => {
    await tap(page, 'Filter by grade', 'Blue', 'Done');
    await expect.poll(() => drawnValues(failRate, 100, 0)).toEqual([75, 50]);
    await expect(chart(page, 'Sends per grade')).toContainText('2 sends on Blue');
    await expect(detail).toHaveCount(0);
  });

  await test.step('a point leads to its session', async () => {
    await plot.press('Home');
    await plot.press('Enter');
    await expect(page).toHaveURL(/\/session\//);
    await page.goBack();
  });

  await test.step('a range with no sessions offers the earlier ones', async () => {
    await page.clock.setSystemTime(new Date('2027-03-01T18:00Z'));
    await tap(page, '4 weeks', 'Show earlier sessions');
    await expect.poll(() => drawnValues(failRate, 100, 0)).toEqual([75, 50]);
  });
});

/** Ten weeks in a V gym and a Font gym. The climber gains two grades, and never sends on the roof. */
function twoGyms() {
  const gyms = [
    ['Quarry', ['5', '5+', '6A', '6B', '6C']],
    ['Harbour', ['V1', 'V2', 'V3', 'V4', 'V5']],
  ];
  const rows = Array.from({ length: 10 }).flatMap((_, week) => {
    const [gym, grades] = gyms[week % 2];
    const day = new Date(Date.UTC(2026, 10, 2 + 7 * week)).toISOString().slice(0, 10);
    return ['Slab', 'Wave', 'Prow', 'Roof'].flatMap((area) =>
      grades.map((grade, step) => {
        const sent = area !== 'Roof' && step < 2 + week / 5;
        return `${day},${gym},${area},${grade},${area} ${week}.${step},1,${sent ? 'yes' : 'no'}`;
      }),
    );
  });
  const colours = '2027-01-05,Loft,,Black,Arete,4,yes';
  return ['Date,Gym,Area,Grade,Name,Tries,Sent', ...rows, colours].join('\n');
}

test('Progress says whether the climber is getting better, across gyms', async ({ page }) => {
  const { audit } = auditor(page);
  await page.setViewportSize({ width: 320, height: 568 });
  await page.clock.install({ time: new Date('2027-01-06T17:00Z') });
  await page.goto('./');
  await tap(page, 'Start without an account', 'Import a logbook');
  await chooseFile(page, 'Choose a file', 'log.csv', twoGyms());
  await tap(page, 'Import 204 attempts', 'Done');
  await openTab(page, 'Progress');
  const level = chart(page, 'Your level');
  await expect(button(page, 'All')).toBeInViewport({ ratio: 1 });

  await test.step('V and Font share a level and their charts, in either scale', async () => {
    await tap(page, 'V scale');
    await expect(level).toContainText(/You flash about .+ harder than in November/);
    await expect(level.getByRole('slider')).toBeVisible();
    await expect(chart(page, 'Highest grade sent · V scale')).toContainText('V4, last sent');
    await audit(level);
    await tap(page, 'Font');
    await expect(chart(page, 'Highest grade sent · Font')).toContainText('6B, last sent');
  });

  await test.step('colours stay apart, with no level from sends and no line for one point', async () => {
    await tap(page, /^Loft/);
    await expect(level).toContainText('Your hardest recent send is Black');
    await expect(page.getByRole('slider', { name: /^Highest grade/ })).toHaveCount(0);
  });

  await test.step('a best opens its session', async () => {
    await tap(page, 'Progress, change gym', 'Harbour');
    await expect(page.getByText('Harbour · 5 sessions')).toBeVisible();
    await tap(page, /^Bests/, '2026');
    const flash = sheet(page)
      .getByRole('button', { name: /^V4.*Flashed.*21 Dec/ })
      .first();
    await audit(flash);
    await flash.click();
    await expect(page).toHaveURL(/\/session\//);
    await page.goBack();
  });

  await test.step('a weak wall deals its problems', async () => {
    await tap(page, /^Roof 0 of 25 sent.*weak/);
    await expect(page.getByTestId('deck-card')).toContainText('Roof');
  });
});
