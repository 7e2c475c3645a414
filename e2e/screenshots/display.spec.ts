import type { Page } from '@playwright/test';
import { type AppDriver, VIEWPORTS } from '../support/app-driver';
import { expect, test } from '../support/fixtures';
import { ALKI_BEACH, createSpot, UNCOVERED_SPOT, WEST_POINT } from '../support/spots';

const MINUTE_MS = 60_000;
const SIZES = {
  tablet: VIEWPORTS.tablet,
  'tablet-portrait': { width: 820, height: 1180 },
  phone: VIEWPORTS.phone,
  'phone-landscape': { width: 844, height: 390 },
  small: VIEWPORTS.small,
};

async function hideControls(page: Page) {
  await page.clock.fastForward(12_000);
  await expect(page.getByRole('button', { name: 'Exit display mode' })).toBeHidden();
}

async function saveSizes(app: AppDriver, name: string, sizeNames: (keyof typeof SIZES)[]) {
  for (const sizeName of sizeNames) {
    await app.page.setViewportSize(SIZES[sizeName]);
    await app.page.waitForTimeout(1000);
    await app.saveScreenshot(`${name}-${sizeName}`);
  }
}

async function showBoard(page: Page, label: string) {
  await page.getByRole('button', { name: 'Show display controls' }).click();
  await page.getByRole('radio', { name: label }).click();
  await hideControls(page);
}

test.use({ viewport: VIEWPORTS.tablet });

test.describe('with the sample fleet', () => {
  test.use({ hasSampleData: true });

  test('display boards', async ({ app, page }) => {
    const { lat, lon } = WEST_POINT;
    await app.postControl('/clock/advance', { durationMs: 4 * MINUTE_MS });
    await app.postControl('/feed/ships', {
      name: 'PACIFIC MERIDIAN',
      lat,
      lon,
      cog: 185,
      distanceM: -1800,
      arrivalInMinutes: 18,
    });
    await app.open('/display', { spots: [WEST_POINT] });
    await expect(page.getByTestId('next-wake')).toContainText(/\d\sft/);
    await hideControls(page);
    await saveSizes(app, 'display-combined', [
      'tablet',
      'tablet-portrait',
      'phone',
      'phone-landscape',
      'small',
    ]);
    await app.setFontScale(2);
    await saveSizes(app, 'display-combined-large-text', ['tablet', 'small']);
    await app.setFontScale(1);

    for (const [label, name] of [
      ['Boat', 'boat'],
      ['Tide', 'tide'],
      ['Wind', 'wind'],
    ] as const) {
      await showBoard(page, label);
      await saveSizes(app, `display-${name}`, ['tablet', 'phone']);
    }

    await page.getByRole('button', { name: 'Show display controls' }).click();
    await page.setViewportSize(VIEWPORTS.small);
    await app.saveScreenshot('display-controls-small', ['large-text']);
  });

  test('display with a stale forecast', async ({ app, page }) => {
    await app.open('/display', {
      spots: [createSpot('Discovery Park North Beach by the Lights', 47.662, -122.4375)],
    });
    await expect(page.getByTestId('next-wake')).toContainText(/\d\sft/);
    await app.postControl('/feed/silence');
    await app.advanceClock(7 * MINUTE_MS);
    await expect(page.getByText(/Ship feed delayed/)).toBeVisible();
    await app.saveScreenshot('display-delayed-tablet');

    await app.setOffline(true);
    await app.advanceClock(5 * MINUTE_MS);
    await expect(page.getByText(/Offline · updated/)).toBeVisible();
    await saveSizes(app, 'display-offline', ['tablet', 'phone']);
  });
});

test('display loading', async ({ app, page }) => {
  for (const path of ['/predictions', '/tides', '/wind']) await app.stallRequests(path);
  await app.open('/display', { spots: [WEST_POINT] });
  await expect(page.getByTestId('next-wake').getByRole('progressbar')).toBeVisible();
  await hideControls(page);
  await app.saveScreenshot('display-loading-tablet');
});

test('display after server errors', async ({ app, page }) => {
  for (const path of ['/predictions', '/tides', '/wind']) await app.failRequests(path);
  await app.open('/display', { spots: [WEST_POINT] });
  await expect(page.getByText('Tide unavailable')).toBeVisible();
  await hideControls(page);
  await app.saveScreenshot('display-error-tablet');
  await showBoard(page, 'Wind');
  await saveSizes(app, 'display-wind-error', ['phone']);
});

test('display with no ships due', async ({ app, page }) => {
  await app.open('/display', { spots: [WEST_POINT] });
  await expect(page.getByTestId('next-wake')).toContainText('No ships due');
  await hideControls(page);
  await app.saveScreenshot('display-no-ships-tablet');
  await showBoard(page, 'Boat');
  await app.saveScreenshot('display-boat-no-ships-tablet');
});

test('display outside coverage', async ({ app, page }) => {
  await app.open('/display', { spots: [UNCOVERED_SPOT] });
  await expect(page.getByTestId('next-wake')).toContainText('Ships aren’t tracked here');
  await hideControls(page);
  await app.saveScreenshot('display-uncovered-tablet');
});

test('display rotation', async ({ app, page }) => {
  await page.setViewportSize(VIEWPORTS.phone);
  await app.open('/display', { spots: [WEST_POINT, ALKI_BEACH] });
  await page.getByRole('button', { name: 'Rotate spots' }).click();
  await page.getByRole('switch', { name: 'West Point' }).click();
  await page.getByRole('switch', { name: 'Alki Beach' }).click();
  await app.saveScreenshot('display-rotation', ['small-large-text']);
});

test('display without a spot', async ({ app, page }) => {
  await app.open('/display');
  await expect(page.getByText('Choose a spot to show')).toBeVisible();
  await saveSizes(app, 'display-empty', ['phone']);
});
