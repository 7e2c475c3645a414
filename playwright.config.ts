import { defineConfig } from '@playwright/test';
import { HEADLESS_EXPO_ENVIRONMENT } from './dev/expo-environment';
import { findChromium } from './dev/find-chromium';
import { PREVIEW_PORT, PREVIEW_URL } from './e2e/support/addresses';
import type { TestOptions } from './e2e/support/fixtures';

export default defineConfig<TestOptions>({
  fullyParallel: true,
  workers: '100%',
  timeout: 180_000,
  expect: { timeout: 30_000 },
  reporter: 'list',
  forbidOnly: Boolean(process.env.CI),
  globalSetup: './e2e/support/global-setup.ts',
  use: {
    baseURL: PREVIEW_URL,
    actionTimeout: 30_000,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'America/Los_Angeles',
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: ['--disable-quic', '--enable-unsafe-swiftshader'],
    },
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testIgnore: '**/screenshots/**' },
    { name: 'large-text', testDir: 'e2e/screenshots', timeout: 420_000 },
    {
      name: 'screenshots',
      testDir: 'e2e/screenshots',
      timeout: 420_000,
      use: { deviceScaleFactor: 2, shouldWriteScreenshots: true },
    },
  ],
  webServer: {
    // A development bundle has React's warnings, and reads the API address at run time.
    command: `npx expo export --dev --no-minify --platform web && npx sirv dist --single --etag --quiet --port ${PREVIEW_PORT}`,
    cwd: 'dev/browser',
    port: PREVIEW_PORT,
    timeout: 900_000,
    env: HEADLESS_EXPO_ENVIRONMENT,
  },
});
