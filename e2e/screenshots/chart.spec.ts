import { DEFAULT_FILTERS } from '../../src/spots/spot';
import { getMapMarker, injectPassingShip } from '../support/chart';
import { expect, test } from '../support/fixtures';
import { ALKI_BEACH, createSpot, UNCOVERED_SPOT, WEST_POINT } from '../support/spots';

const MINUTE_MS = 60_000;
const SPOTS = [WEST_POINT, ALKI_BEACH];

test.describe('with the sample fleet', () => {
  // A container ship is next at this time.
  test.use({ hasSampleData: true, startTime: '2027-01-10T22:24:00Z' });

  test('chart', async ({ app, page }) => {
    await app.open('/', { spots: SPOTS });
    await expect(page.getByTestId('headline')).toContainText(/[AP]M/);
    await expect(page.getByRole('button', { name: /in view/ })).toBeVisible();
    await app.saveScreenshot('chart', ['small', 'tablet', 'large-text', 'small-large-text']);

    await page.getByRole('button', { name: /in view/ }).click();
    await app.saveScreenshot('chart-ship-list', ['small-large-text']);
    await page.getByRole('button', { name: 'Close' }).click();
    await expect(page.getByText('Ships in view')).toBeHidden();

    await page.getByTestId('wake-tap-area').nth(2).click();
    await expect(page.getByText(/Why it scores/)).toBeVisible();
    await app.saveScreenshot('chart-tapped-wake');
    await page.getByRole('button', { name: 'Close' }).click();
    await expect(page.getByText(/Why it scores/)).toBeHidden();

    await getMapMarker(page, 'Pin: West Point').hover();
    await page.mouse.wheel(0, -1000);
    await expect(page.getByRole('img', { name: /^Scale/ })).toBeVisible();
    await app.saveScreenshot('chart-zoomed-in');

    await page.mouse.move(195, 480);
    await page.mouse.wheel(0, 2000);
    await app.saveScreenshot('chart-zoomed-out');

    await page.setViewportSize({ width: 844, height: 390 });
    await app.saveScreenshot('chart-landscape', ['large-text']);
  });

  test('first run', async ({ app, page }) => {
    await app.open('/');
    await expect(page.getByRole('button', { name: /in view/ })).toBeVisible();
    await app.saveScreenshot('chart-first-run', ['small', 'small-large-text']);
  });

  test('traffic banners', async ({ app, page }) => {
    await app.open('/', { spots: SPOTS });
    await expect(page.getByRole('button', { name: /in view/ })).toBeVisible();
    await app.postControl('/feed/silence');
    await app.advanceClock(7 * MINUTE_MS);
    await expect(page.getByText('Ship feed delayed')).toBeVisible();
    await app.saveScreenshot('chart-delayed');

    await app.failRequests('/vessels');
    await app.failRequests('/predictions');
    await app.advanceClock(MINUTE_MS);
    await expect(page.getByText(/Server trouble/)).toBeVisible();
    await expect(page.getByText('The forecast didn’t load')).toBeVisible();
    await app.saveScreenshot('chart-error', ['large-text']);

    await app.setOffline(true);
    await page.reload();
    await expect(page.getByText(/Offline · ships as of/)).toBeVisible();
    await app.saveScreenshot('chart-offline', ['small', 'small-large-text']);

    await page.getByRole('button', { name: /in view/ }).click();
    await page.getByRole('dialog').getByRole('button', { name: /Cargo/ }).first().click();
    await expect(page.getByText('Drag to turn')).toBeVisible();
    await app.saveScreenshot('ship-card-offline');
  });
});

test('loading', async ({ app, page }) => {
  await app.stallRequests('/vessels');
  await app.stallRequests('/predictions');
  await app.open('/', { spots: SPOTS });
  await expect(page.getByRole('progressbar')).toBeVisible();
  await app.saveScreenshot('chart-loading');
});

test('no ships due, with a long name', async ({ app, page }) => {
  await app.open('/', { spots: [createSpot('Discovery Park North Beach by the Lights', 47.662, -122.4375)] });
  await expect(page.getByText(/No ships due/)).toBeVisible();
  await app.saveScreenshot('chart-no-ships', ['small']);
});

test('outside coverage', async ({ app, page }) => {
  await app.open('/', { spots: [UNCOVERED_SPOT] });
  await expect(page.getByText('Outside ship coverage')).toBeVisible();
  await app.saveScreenshot('chart-uncovered', ['small', 'large-text']);
});

test('every wake filtered', async ({ app, page }) => {
  await injectPassingShip(app, { type: 'ferry', name: 'CHINOOK', lengthM: 140, beamM: 27 });
  await app.open('/', { spots: [{ ...WEST_POINT, filters: { ...DEFAULT_FILTERS, includeFerries: false } }] });
  await expect(page.getByText(/No wakes match/)).toBeVisible();
  await app.saveScreenshot('chart-filtered');
});

test('arriving now', async ({ app, page }) => {
  await injectPassingShip(app, { arrivalInMinutes: 1, historyMinutes: 20 });
  await app.open('/', { spots: SPOTS });
  await app.advanceClock(MINUTE_MS);
  await expect(page.getByText('Arriving now')).toBeVisible();
  await app.saveScreenshot('chart-arriving', ['small', 'small-large-text']);
});
