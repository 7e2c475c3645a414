import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    // Importing Nest and the tide database takes longer than most files' tests, so a worker does it once.
    isolate: false,
    unstubEnvs: true,
    testTimeout: 60_000,
    hookTimeout: 120_000,
    projects: [
      { extends: true, test: { name: 'unit', include: ['{src,dev,scripts}/**/*.spec.ts'] } },
      {
        extends: true,
        test: {
          name: 'database',
          include: ['test/**/*.spec.ts'],
          exclude: ['test/operations/**'],
          globalSetup: 'test/support/global-setup.ts',
        },
      },
      {
        extends: true,
        test: {
          name: 'operations',
          include: ['test/operations/*.spec.ts'],
          globalSetup: 'test/support/global-setup.ts',
        },
      },
    ],
  },
});
