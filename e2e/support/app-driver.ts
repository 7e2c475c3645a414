import { expect, type Page, type Request } from '@playwright/test';
import type { Spot } from '../../src/spots/spot';
import { API_URL, CONTROL_URL } from './addresses';
import { findClippedText } from './clipped-text';

export const VIEWPORTS = {
  phone: { width: 390, height: 844 },
  small: { width: 320, height: 568 },
  tablet: { width: 1180, height: 820 },
};

const LARGE_FONT_SCALE = 2;

/** A variant without a `viewport` keeps the test's. */
const SCREENSHOT_VARIANTS = {
  small: { viewport: VIEWPORTS.small, fontScale: 1 },
  tablet: { viewport: VIEWPORTS.tablet, fontScale: 1 },
  'large-text': { viewport: null, fontScale: LARGE_FONT_SCALE },
  'small-large-text': { viewport: VIEWPORTS.small, fontScale: LARGE_FONT_SCALE },
  /** Shows the whole of a page that scrolls. */
  'tall-large-text': { viewport: { width: 390, height: 1700 }, fontScale: LARGE_FONT_SCALE },
};

/** Chromium's reports of failed requests and of its software renderer, and Reanimated's of Reduce Motion. */
const ENVIRONMENT_MESSAGE_PATTERN =
  /^Failed to load resource|GL Driver Message|Reduced motion setting is enabled/;
const ANIMATION_DURATION_MS = 900;
const MAX_SETTLE_WAIT_COUNT = 8;

interface OpenOptions {
  spots?: Spot[];
  /** Stored state by store key. */
  stores?: Record<string, object>;
  isFreshInstall?: boolean;
}

/** Drives the preview together with its server. */
export class AppDriver {
  readonly consoleProblems: string[] = [];
  private readonly pendingRequests = new Set<Request>();

  constructor(
    readonly page: Page,
    private readonly shouldWriteScreenshots: boolean,
  ) {
    page.on('request', (request) => this.pendingRequests.add(request));
    page.on('requestfinished', (request) => this.pendingRequests.delete(request));
    page.on('requestfailed', (request) => this.pendingRequests.delete(request));
    page.on('domcontentloaded', () => this.pendingRequests.clear());
    page.on('pageerror', (error) => this.consoleProblems.push(error.message));
    page.on('console', (message) => {
      const isProblem =
        ['error', 'warning'].includes(message.type()) && !ENVIRONMENT_MESSAGE_PATTERN.test(message.text());
      if (isProblem) this.consoleProblems.push(message.text());
    });
  }

  /** Starts the app for the first time. `page.reload()` and `page.goto()` afterwards are cold starts. */
  async open(path = '/', { spots = [], stores = {}, isFreshInstall = false }: OpenOptions = {}) {
    if (!isFreshInstall) await this.seedStores(spots, stores);
    await this.page.clock.install({ time: await this.getServerTimeMs() });
    await this.page.goto(path);
  }

  /** Gives the app's first start an acknowledged welcome, `spots` and other stored state by store key. */
  async seedStores(spots: Spot[], stores: Record<string, object> = {}) {
    await this.page.addInitScript(
      (states) => {
        for (const [key, state] of Object.entries(states)) {
          if (localStorage.getItem(`store/${key}`) === null) {
            localStorage.setItem(`store/${key}`, JSON.stringify({ version: 1, state }));
          }
        }
      },
      { welcome: { isAcknowledged: true }, spots: { spots, selectedSpotId: null }, ...stores },
    );
  }

  /** Posts to the dev control server and returns its JSON answer, if any. */
  async postControl(path: string, data: object = {}) {
    const response = await this.page.request.post(CONTROL_URL + path, { data, timeout: 120_000 });
    const text = await response.text();
    expect(response.ok(), text).toBe(true);
    return response.headers()['content-type']?.includes('json') ? JSON.parse(text) : text;
  }

  async getServerTimeMs(): Promise<number> {
    return (await this.postControl('/clock/advance', { durationMs: 0 })).timeMs;
  }

  /** Moves the server's clock, runs its due tasks, then moves the browser's clock and fires its due timers. */
  async advanceClock(durationMs: number) {
    await this.postControl('/clock/advance', { durationMs });
    await this.page.clock.fastForward(durationMs);
  }

  /** Cuts the app off from the API, as airplane mode does. The preview itself still loads. */
  async setOffline(isOffline: boolean) {
    if (isOffline) await this.page.route(`${API_URL}/**`, (route) => route.abort('internetdisconnected'));
    else await this.page.unroute(`${API_URL}/**`);
  }

  /** Leaves requests under `pathPrefix` unanswered, for loading states. */
  async stallRequests(pathPrefix: string) {
    await this.page.route(
      `${API_URL}${pathPrefix}**`,
      (route) => void this.pendingRequests.delete(route.request()),
    );
  }

  /** Answers requests under `pathPrefix` with 500, for error states. */
  async failRequests(pathPrefix: string) {
    await this.page.route(`${API_URL}${pathPrefix}**`, (route) =>
      route.fulfill({
        status: 500,
        headers: { 'access-control-allow-origin': '*' },
        json: { message: 'Internal server error' },
      }),
    );
  }

  /** Sets the system text size until the next page load. See dev/browser/font-scale.ts. */
  async setFontScale(fontScale: number) {
    await this.page.evaluate(
      (detail) => dispatchEvent(new CustomEvent('fontscalechange', { detail })),
      fontScale,
    );
  }

  /** Writes screenshots/NAME.png, and NAME-VARIANT.png for each of `variants`. Clipped large text fails the test. */
  async saveScreenshot(name: string, variants: (keyof typeof SCREENSHOT_VARIANTS)[] = []) {
    const originalViewport = this.page.viewportSize()!;
    if (this.shouldWriteScreenshots) await this.captureViewport(name);
    const selectedVariants = variants.filter(
      (variant) => this.shouldWriteScreenshots || SCREENSHOT_VARIANTS[variant].fontScale > 1,
    );
    if (selectedVariants.length === 0) return;
    // A sheet that is still opening would stop at its position for the previous viewport.
    if (!this.shouldWriteScreenshots) await this.waitUntilSettled();
    for (const variant of selectedVariants) {
      const { viewport, fontScale } = SCREENSHOT_VARIANTS[variant];
      await this.page.setViewportSize(viewport ?? originalViewport);
      await this.setFontScale(fontScale);
      await this.captureViewport(`${name}-${variant}`);
    }
    await this.setFontScale(1);
    await this.page.setViewportSize(originalViewport);
  }

  private async waitUntilSettled() {
    // A request that a test holds open by its own route must not hold up the picture.
    for (let waitCount = 0; waitCount < MAX_SETTLE_WAIT_COUNT; waitCount += 1) {
      const isIdle = this.pendingRequests.size === 0;
      await this.page.waitForTimeout(ANIMATION_DURATION_MS);
      if (isIdle && this.pendingRequests.size === 0) break;
    }
  }

  private async captureViewport(name: string) {
    await this.waitUntilSettled();
    if (this.shouldWriteScreenshots) await this.page.screenshot({ path: `screenshots/${name}.png` });
    expect.soft(await this.page.evaluate(findClippedText), `Clipped text in ${name}.png`).toEqual([]);
  }
}
