import { defineConfig } from 'vitest/config';

/** Slow tests of the built server in real processes. `.ci/postgres` runs them. */
export default defineConfig({
  test: {
    dir: import.meta.dirname,
    include: ['*.system.ts'],
    testTimeout: 600_000,
    hookTimeout: 120_000,
  },
});
