import { defineConfig } from 'vitest/config';

/** Tests of the build with other programs, which `.ci/tools` installs. */
export default defineConfig({
  test: {
    dir: import.meta.dirname,
    include: ['*.system.ts'],
    testTimeout: 300_000,
    hookTimeout: 120_000,
  },
});
