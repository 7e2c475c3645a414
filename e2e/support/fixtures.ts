import { once } from 'node:events';
import { test as base, expect } from '@playwright/test';
import { spawnDevServer } from '../../dev/server-process';
import { API_PORT, API_URL, PREVIEW_URL } from './addresses';
import { AppDriver } from './app-driver';

export interface TestOptions {
  /** Starts the sample fleet, ferry timetable and test logins. */
  hasSampleData: boolean;
  /** With `hasSampleData`, adds the sample rides and four weeks of ships. */
  hasSampleHistory: boolean;
  startTime: string;
  /** Without it, `saveScreenshot` only checks the large-text variants for clipped text. */
  shouldWriteScreenshots: boolean;
}

/** Gives each test its own server and empty database, and fails it on any console error or warning of the app. */
export const test = base.extend<TestOptions & { app: AppDriver }>({
  hasSampleData: [false, { option: true }],
  hasSampleHistory: [false, { option: true }],
  startTime: ['2027-01-10T22:02:00Z', { option: true }],
  shouldWriteScreenshots: [false, { option: true }],
  async app({ page, hasSampleData, hasSampleHistory, startTime, shouldWriteScreenshots }, use) {
    const server = spawnDevServer({
      PORT: String(API_PORT),
      DEV_PREVIEW_ORIGIN: PREVIEW_URL,
      DEV_TEMPORARY_DATABASE: `wakefront_e2e_${API_PORT}`,
      DEV_START_TIME: startTime,
      DEV_SAMPLE_DATA: String(hasSampleData),
      DEV_SAMPLE_HISTORY: String(hasSampleHistory),
    });
    const serverExit = once(server.child, 'exit');
    if ((await server.summary) === null)
      throw new Error('The dev server did not start. Its message is above.');

    await page.addInitScript((env) => Object.assign(globalThis, { process: { env } }), {
      EXPO_PUBLIC_API_URL: API_URL,
      EXPO_PUBLIC_TERMS_URL: `${PREVIEW_URL}/terms`,
    });
    // The development bundle reports an error unless its hot reload sockets open.
    await page.routeWebSocket(/\/(hot|message)$/, () => {});
    const app = new AppDriver(page, shouldWriteScreenshots);
    await use(app);

    const consoleProblems = [...app.consoleProblems];
    server.child.kill();
    await serverExit;
    expect(consoleProblems).toEqual([]);
  },
});

export { expect };
