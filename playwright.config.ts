import { defineConfig } from '@playwright/test';
import { HEADLESS_EXPO_ENVIRONMENT } from './dev/expo-environment';
import { findChromium } from './dev/find-chromium';
import { API_URL, PREVIEW_PORT, PREVIEW_URL } from './e2e/support/addresses';

export default defineConfig({
  // The preview is bundled with one API address, so tests take turns on it.
  workers: 1,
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
    { name: 'screenshots', testDir: 'e2e/screenshots', timeout: 420_000, use: { deviceScaleFactor: 2 } },
  ],
  webServer: {
    command: `npx expo start dev/browser --port ${PREVIEW_PORT}`,
    port: PREVIEW_PORT,
    reuseExistingServer: !process.env.CI,
    timeout: 180_000,
    env: { ...HEADLESS_EXPO_ENVIRONMENT, EXPO_PUBLIC_API_URL: API_URL },
  },
});
