import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    testTimeout: 60_000,
    hookTimeout: 120_000,
    projects: [
      { extends: true, test: { name: 'unit', include: ['{src,dev,scripts}/**/*.spec.ts'] } },
      {
        extends: true,
        test: {
          name: 'database',
          include: ['test/**/*.spec.ts'],
          globalSetup: 'test/support/global-setup.ts',
        },
      },
    ],
  },
});
