import { globSync } from 'node:fs';
import path from 'node:path';
import AxeBuilder from '@axe-core/playwright';
import { expect, type Locator, type Page } from '@playwright/test';

export const NOT_FOUND = '/no/such/page';

/** The address of each file in the app's route folder, such as `/problem/[id]/edit`. */
export function appRoutes() {
  const cwd = path.join(import.meta.dirname, '../../apps/mobile/src/app');
  return globSync('**/*.tsx', { cwd })
    .filter((file) => !file.endsWith('_layout.tsx'))
    .map((file) => `/${file.replace(/\(\w+\)\/|\/?index\.tsx|\.tsx/g, '')}`)
    .map((route) => (route === '/+not-found' ? NOT_FOUND : route));
}

async function violations(page: Page, onlyRule?: string) {
  // By default each run loads axe afresh, and opens a second tab for frames, which the app lacks.
  const loaded = await page.evaluate('"axe" in window');
  const axe = new AxeBuilder({ page, ...(loaded ? { axeSource: ';' } : {}) })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] });
  const results = await (onlyRule ? axe.withRules(onlyRule) : axe).analyze();
  return results.violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id}: ${failureSummary} ${html}`),
  );
}

/** Runs axe on what a page shows, in both themes, and notes the routes on which it has run. */
export function auditor(page: Page) {
  const audited = new Set<string>();

  /** `sign` is something that shows once the screen has its content. */
  async function audit(sign: Locator) {
    await expect(sign.filter({ visible: true }).first()).toBeVisible();
    const route = new URL(page.url()).pathname.replace(/[\da-f-]{36}/, '[id]');
    audited.add(route);
    expect.soft(await violations(page), `${route} with ${sign}, light`).toEqual([]);
    // A theme changes nothing but colours.
    await page.emulateMedia({ colorScheme: 'dark' });
    expect
      .soft(await violations(page, 'color-contrast'), `${route} with ${sign}, dark`)
      .toEqual([]);
    await page.emulateMedia({ colorScheme: 'light' });
  }

  return { audit, audited };
}
