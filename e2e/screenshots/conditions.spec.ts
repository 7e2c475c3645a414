import type { Page } from '@playwright/test';
import { DAY_MS, HOUR_MS } from '../../src/time/durations';
import { expect, test } from '../support/fixtures';
import { createSpot, WEST_POINT } from '../support/spots';

const GALVESTON = createSpot('Bolivar Roads at the end of North Jetty!', 29.37, -94.8);
const VANCOUVER = createSpot('Spanish Banks', 49.283, -123.22);
const OPEN_OCEAN = createSpot('Mid Pacific', 40, -140);

async function scrollToText(page: Page, text: string | RegExp) {
  await page.getByText(text).evaluate((element) => element.scrollIntoView({ block: 'end' }));
}

test('tide and wind', async ({ app, page }) => {
  for (const arrivalInMinutes of [35, 50, 70, 90]) {
    await app.postControl('/feed/ships', {
      lat: WEST_POINT.lat,
      lon: WEST_POINT.lon,
      distanceM: -1500,
      cog: 180,
      sog: 16,
      arrivalInMinutes,
    });
  }
  await app.open('/conditions', { spots: [WEST_POINT] });
  await expect(page.getByText(/Clean faces/)).toBeVisible();
  await expect(page.getByText(/^Now · /)).toBeVisible();
  await app.saveScreenshot('conditions', ['small', 'tablet', 'small-large-text', 'tall-large-text']);

  await page.getByRole('slider', { name: 'Tide curve' }).click({ position: { x: 340, y: 80 } });
  await expect(page.getByText(/^Mon, Jan 11 · \d+ AM$/)).toBeVisible();
  await app.saveScreenshot('conditions-scrubbed-beginner');
  await page.getByRole('radio', { name: 'Expert' }).click();
  await app.saveScreenshot('conditions-scrubbed', ['small', 'tall-large-text']);
  await scrollToText(page, /^Wind: Open-Meteo/);
  await app.saveScreenshot('conditions-expert', ['small']);
  await page.getByRole('button', { name: 'Show model details' }).click();
  await scrollToText(page, /^Wind: Open-Meteo/);
  await app.saveScreenshot('conditions-model-details');
  await scrollToText(page, /^Heights are above/);
  await app.saveScreenshot('conditions-stations');
  await page.getByRole('button', { name: /Tide station/ }).click();
  await expect(page.getByText(/Best match/)).toBeVisible();
  await app.saveScreenshot('conditions-station-picker', ['large-text']);

  await page.goto('/tide-table');
  await expect(page.getByText('Today')).toBeVisible();
  await app.saveScreenshot('tide-table', ['small', 'tablet', 'large-text', 'small-large-text']);

  await app.setOffline(true);
  await app.advanceClock(5 * HOUR_MS);
  await page.goto('/conditions');
  await expect(page.getByText(/^Offline/)).toBeVisible();
  await app.saveScreenshot('conditions-offline', ['large-text']);
  await page.clock.setSystemTime((await app.getServerTimeMs()) + 10 * DAY_MS);
  await page.goto('/tide-table');
  await expect(page.getByText(/days saved for offline use$/)).toBeVisible();
  await app.saveScreenshot('tide-table-offline', ['small-large-text']);
});

test('other coasts', async ({ app, page }) => {
  await app.open('/conditions', { spots: [GALVESTON, VANCOUVER, OPEN_OCEAN] });
  await expect(page.getByText(/^Now · /)).toBeVisible();
  await app.saveScreenshot('conditions-galveston', ['small', 'large-text']);
  await page.getByRole('button', { name: /change spot/ }).click();
  await app.saveScreenshot('conditions-spot-picker', ['large-text']);
  await page.getByRole('radio', { name: VANCOUVER.name }).click();
  await expect(page.getByText('No current station nearby')).toBeVisible();
  await app.saveScreenshot('conditions-vancouver');
  await page.getByRole('button', { name: /change spot/ }).click();
  await page.getByRole('radio', { name: OPEN_OCEAN.name }).click();
  await expect(page.getByText('No tide station nearby')).toBeVisible();
  await app.saveScreenshot('conditions-no-station');
});

test.describe('on a phone in Texas', () => {
  test.use({ timezoneId: 'America/Chicago' });

  test('a spot in another time zone', async ({ app, page }) => {
    const { id, lat, lon } = WEST_POINT;
    await app.postControl('/feed/ships', {
      lat,
      lon,
      distanceM: -1500,
      cog: 180,
      sog: 16,
      arrivalInMinutes: 65,
    });
    await app.open('/', { spots: [WEST_POINT] });
    await expect(page.getByTestId('headline')).toContainText(/PST, in/);
    await app.saveScreenshot('chart-other-zone', ['small']);
    await page.goto(`/spots/${id}`);
    await expect(page.getByText(/PM PST$/).first()).toBeVisible();
    await app.saveScreenshot('spot-detail-other-zone', ['small']);
    await page.goto('/tide-table');
    await expect(page.getByText(/times in PST/).first()).toBeVisible();
    await app.saveScreenshot('tide-table-other-zone', ['small']);
  });
});

test('loading', async ({ app, page }) => {
  await app.stallRequests('/tides');
  await app.stallRequests('/wind');
  await app.open('/conditions', { spots: [WEST_POINT] });
  await expect(page.getByLabel('Loading wind')).toBeVisible();
  await app.saveScreenshot('conditions-loading');
  await page.goto('/tide-table');
  await expect(page.getByLabel('Loading tide')).toBeVisible();
  await app.saveScreenshot('tide-table-loading');
});

test('failed sources', async ({ app, page }) => {
  await app.postControl('/weather/mode', { mode: 'outage' });
  await app.failRequests('/tides');
  await app.open('/conditions', { spots: [WEST_POINT] });
  await expect(page.getByText('No tide data')).toBeVisible();
  await expect(page.getByText('Wind unavailable')).toBeVisible();
  await app.saveScreenshot('conditions-error', ['small-large-text']);
  await page.goto('/tide-table');
  await expect(page.getByText('No tide data')).toBeVisible();
  await app.saveScreenshot('tide-table-error');
});

test('station list without a response', async ({ app, page }) => {
  await app.stallRequests('/tides/stations');
  await app.open('/conditions', { spots: [WEST_POINT] });
  await page.getByRole('button', { name: /Tide station/ }).click();
  await app.saveScreenshot('conditions-station-picker-loading');
  await page.getByRole('button', { name: 'Close' }).click();
  await app.setOffline(true);
  await page.getByRole('button', { name: /Tide station/ }).click();
  await expect(page.getByText('Can’t list stations')).toBeVisible();
  await app.saveScreenshot('conditions-station-picker-offline');
});

test('no spots', async ({ app, page }) => {
  await app.open('/conditions');
  await expect(page.getByText('Save a spot to see its tide')).toBeVisible();
  await app.saveScreenshot('conditions-empty');
});
