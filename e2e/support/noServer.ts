import { test as base } from '@playwright/test';
import { serveSite, type Site } from './staticSite';

/** For tests that never sign in: the static site, at the root of its host. */
export const test = base.extend<object, { site: Site }>({
  site: [
    async ({}, use) => {
      const site = await serveSite('/');
      await use(site);
      site.stop();
    },
    { scope: 'worker' },
  ],
  baseURL: ({ site }, use) => use(site.url),
});
