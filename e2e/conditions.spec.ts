import type { Page } from '@playwright/test';
import { DAY_MS, MINUTE_MS } from '../src/time/durations';
import type { AppDriver } from './support/app-driver';
import { expect, test } from './support/fixtures';
import { ALKI_BEACH, createSpot, WEST_POINT } from './support/spots';

const MAX_CACHE_BYTES = 1_500_000;

/** Returns the size in bytes of each cached tide and wind response. */
function getCacheEntrySizes(page: Page) {
  return page.evaluate(() =>
    Object.entries(localStorage)
      .filter(([key]) => /^cache-\["(tides|wind)"/.test(key))
      .map((entry) => new Blob(entry).size),
  );
}

/** Opens the chart with one ship in view, and waits until the tide and wind are cached. */
async function openChartOnline(app: AppDriver, spots = [WEST_POINT]) {
  const { lat, lon } = WEST_POINT;
  await app.postControl('/feed/ships', {
    lat,
    lon,
    distanceM: -1500,
    cog: 180,
    passInMinutes: 2,
    name: 'OCEAN TRIAL',
  });
  await app.open('/', { spots });
  await expect(app.page.getByRole('button', { name: /^Ocean Trial\./ })).toBeVisible();
  await expect.poll(() => getCacheEntrySizes(app.page)).toHaveLength(2 * spots.length);
}

async function openUnvisitedSpotAfter29DaysOffline(app: AppDriver) {
  await openChartOnline(app, [WEST_POINT, ALKI_BEACH]);
  await app.setOffline(true);
  await app.page.clock.setSystemTime((await app.getServerTimeMs()) + 29 * DAY_MS);
  await app.page.goto('/conditions');
  await app.page.getByRole('button', { name: /change spot/ }).click();
  await app.page.getByRole('radio', { name: ALKI_BEACH.name }).click();
}

for (const isColdStart of [false, true]) {
  test.describe(isColdStart ? 'in airplane mode, from a cold start' : 'in airplane mode', () => {
    test.beforeEach(async ({ app, page }) => {
      await openChartOnline(app);
      await app.setOffline(true);
      await app.advanceClock(10 * MINUTE_MS);
      if (isColdStart) await page.reload();
    });

    test('acceptance 11: ships show as last known, with their time', async ({ page }) => {
      await expect(page.getByText(/^Offline · ships as of 2:0\d\sPM$/)).toBeVisible();
      await expect(page.getByRole('button', { name: /^Ocean Trial\..*Last known position$/ })).toBeVisible();
    });

    test('acceptance 11: 30 days of tide come from the cache', async ({ page }) => {
      await page.getByRole('tab', { name: 'Tide & Wind' }).click();
      await page.getByRole('button', { name: '30 days of highs and lows' }).click();
      await expect(page.getByText(/^TodayJan 10.*High7:14 AM12\.0 ft.*Low1:00 PM6\.7 ft/)).toBeVisible();
      await expect(page.getByText('Feb 8')).toBeAttached();
    });
  });
}

test('a spot that was never opened has its tide after 29 days offline', async ({ app, page }) => {
  await openUnvisitedSpotAfter29DaysOffline(app);
  await expect(page.getByText(/^-?\d+\.\d ft (rising|falling)$/)).toBeVisible();
});

test('cached wind is reported as expired after 29 days offline', async ({ app, page }) => {
  await openUnvisitedSpotAfter29DaysOffline(app);
  await expect(page.getByText('Saved wind has run out')).toBeVisible();
});

test('the tide and wind of twelve spots take under 1.5 MB', async ({ app, page }) => {
  // Each has a current station, which doubles a spot's share.
  const spots = Array.from({ length: 12 }, (_, index) =>
    createSpot(`Spot ${index}`, 47.662 + index / 1000, -122.44),
  );
  await app.open('/settings', { spots });
  await expect.poll(() => getCacheEntrySizes(page)).toHaveLength(24);
  const totalBytes = (await getCacheEntrySizes(page)).reduce((sum, size) => sum + size);
  test.info().annotations.push({ type: 'cache bytes', description: String(totalBytes) });
  expect(totalBytes).toBeLessThan(MAX_CACHE_BYTES);
});

test('dragging the curve crosses into the next day', async ({ app, page }) => {
  await app.open('/conditions', { spots: [WEST_POINT] });
  const curve = page.getByRole('slider', { name: 'Tide curve' });
  await expect(curve).toHaveAttribute('aria-valuetext', /^Now\. Tide/);
  const { x, y, width } = (await curve.boundingBox())!;
  await page.mouse.move(x + width - 20, y + 100);
  await page.mouse.down();
  await page.mouse.move(x + 20, y + 100, { steps: 20 });
  await expect(curve).toHaveAttribute('aria-valuetext', /^Mon, Jan 11/);
});

test('a curve left scrubbed for four days returns to the present', async ({ app, page }) => {
  await app.open('/conditions', { spots: [WEST_POINT] });
  const curve = page.getByRole('slider', { name: 'Tide curve' });
  await curve.click({ position: { x: 300, y: 80 } });
  await expect(curve).toHaveAttribute('aria-valuetext', /^Sun, Jan 10/);
  await app.advanceClock(4 * DAY_MS);
  await expect(curve).toHaveAttribute('aria-valuetext', /^Now\. Tide/);
  await expect(page.getByText('Fri 15')).toBeAttached();
});

test('a chosen tide station persists across a restart', async ({ app, page }) => {
  await app.open('/conditions', { spots: [WEST_POINT] });
  await page.getByRole('button', { name: /Meadow Point.*Tide station/ }).click();
  await page.getByRole('radio', { name: /^Seattle/ }).click();
  await expect(page.getByRole('button', { name: /Seattle.*Tide station/ })).toBeVisible();
  await page.reload();
  await expect(page.getByRole('button', { name: /Seattle.*Tide station/ })).toBeVisible();
});
