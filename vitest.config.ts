import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{packages,apps/server,scripts,tests}/**/*.test.ts'],
    setupFiles: ['./scripts/seedPropertyTests.ts'],
    env: { TZ: 'UTC' },
    // Generous, so that a busy machine fails nothing: no test measures time.
    testTimeout: 120_000,
    hookTimeout: 120_000,
  },
});
