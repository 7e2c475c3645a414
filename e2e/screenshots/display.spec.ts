import type { Page } from '@playwright/test';
import { type AppDriver, VIEWPORTS } from '../support/app-driver';
import { expect, test } from '../support/fixtures';
import { createSpot, WEST_POINT } from '../support/spots';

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

test.use({ hasSampleData: true, viewport: VIEWPORTS.tablet });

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
  await expect(page.getByTestId('next-wake')).toContainText(/[AP]M/);
  await hideControls(page);
  await saveSizes(app, 'display-combined', [
    'tablet',
    'tablet-portrait',
    'phone',
    'phone-landscape',
    'small',
  ]);

  for (const [label, name] of [
    ['Boat', 'boat'],
    ['Tide', 'tide'],
    ['Wind', 'wind'],
  ]) {
    await page.getByRole('button', { name: 'Show display controls' }).click();
    await page.getByRole('radio', { name: label }).click();
    await hideControls(page);
    await saveSizes(app, `display-${name}`, ['tablet', 'phone']);
  }

  await page.getByRole('button', { name: 'Show display controls' }).click();
  await saveSizes(app, 'display-controls', ['small']);
});

test('display offline', async ({ app, page }) => {
  await app.open('/display', {
    spots: [createSpot('Discovery Park North Beach by the Lights', 47.662, -122.4375)],
  });
  await expect(page.getByTestId('next-wake')).toContainText(/[AP]M/);
  await app.setOffline(true);
  await app.advanceClock(12 * MINUTE_MS);
  await expect(page.getByText(/Offline · updated/)).toBeVisible();
  await saveSizes(app, 'display-offline', ['tablet', 'phone']);
});

test('display without a spot', async ({ app, page }) => {
  await app.open('/display');
  await expect(page.getByText('Choose a spot to show')).toBeVisible();
  await saveSizes(app, 'display-empty', ['phone']);
});
