import { NO_WAKE_HEADLINES } from '../../src/forecast/outlook-text';
import { expect, test } from '../support/fixtures';
import {
  ALKI_BEACH,
  createSpot,
  FAY_BAINBRIDGE,
  POINT_NO_POINT,
  UNCOVERED_SPOT,
  WEST_POINT,
} from '../support/spots';

const LONG_NAME_SPOT = { ...FAY_BAINBRIDGE, name: 'Fay Bainbridge Park, north of the jetty!' };
const FILTERED_SPOT = { ...ALKI_BEACH, filters: { ...ALKI_BEACH.filters, includeFerries: false } };
const SPOTS = [WEST_POINT, FILTERED_SPOT, POINT_NO_POINT, LONG_NAME_SPOT, UNCOVERED_SPOT];

test.describe('with traffic', () => {
  test.use({ hasSampleData: true });

  test('spots list', async ({ app, page }) => {
    await app.open('/spots', { spots: SPOTS });
    await expect(page.getByText(/^in \d/).first()).toBeVisible();
    await app.saveScreenshot('spots', ['small', 'tablet', 'large-text', 'small-large-text']);

    await page.getByRole('button', { name: 'Options for Alki Beach' }).click();
    await app.saveScreenshot('spots-menu', ['small-large-text']);
    await page.getByRole('button', { name: 'Rename' }).click();
    await page.getByLabel('Spot name').fill('');
    await app.saveScreenshot('spots-rename-error', ['small-large-text']);
    await page.getByRole('button', { name: 'Close' }).click();
    await page.getByRole('button', { name: 'Options for Alki Beach' }).click();
    await page.getByRole('button', { name: 'Delete spot' }).click();
    await app.saveScreenshot('spots-deleted', ['large-text']);

    await app.setOffline(true);
    await page.reload();
    await expect(page.getByText(/^Forecast from /).first()).toBeVisible();
    await app.saveScreenshot('spots-offline');
  });

  test('spot detail', async ({ app, page }) => {
    await app.open(`/spots/${WEST_POINT.id}`, { spots: SPOTS });
    await expect(page.getByText('Coming up')).toBeVisible();
    await expect(page.getByText(/^Here, 8 of 10 forecasts/)).toBeVisible();
    await app.saveScreenshot('spot-detail', ['small', 'tablet', 'small-large-text', 'tall-large-text']);
    await page.getByText('Delete spot').scrollIntoViewIfNeeded();
    await app.saveScreenshot('spot-detail-end', ['large-text']);

    await page.goto(`/spots/${FILTERED_SPOT.id}`);
    await expect(page.getByText('Ferries are off').first()).toBeVisible();
    await app.saveScreenshot('spot-detail-filtered');
    await page.goto(`/spots/${UNCOVERED_SPOT.id}`);
    await expect(page.getByText('Request it')).toBeVisible();
    await app.saveScreenshot('spot-detail-uncovered', ['large-text']);

    await app.setOffline(true);
    await page.goto(`/spots/${WEST_POINT.id}`);
    await expect(page.getByText(/^Forecast from /).last()).toBeVisible();
    await app.saveScreenshot('spot-detail-offline');
  });

  test('new pin', async ({ app, page }) => {
    await app.open('/new-spot');
    await expect(page.getByRole('searchbox')).toBeVisible();
    await app.saveScreenshot('new-pin-empty', ['small-large-text']);
    await page.getByRole('searchbox').fill('golden');
    await expect(page.getByText('Golden Gardens')).toBeVisible();
    await app.saveScreenshot('new-pin-results', ['small', 'large-text']);
    await page.getByText('Golden Gardens').click();
    await expect(page.getByText(/wakes? in the next/)).toBeVisible();
    await app.saveScreenshot('new-pin', ['small', 'tablet', 'large-text', 'small-large-text']);
    await page.getByRole('button', { name: 'Save spot' }).click();
    await app.saveScreenshot('new-pin-name');
  });
});

test('spot states without a forecast', async ({ app, page }) => {
  await app.stallRequests('/');
  await app.open('/spots', { spots: [WEST_POINT, LONG_NAME_SPOT] });
  await expect(page.getByText('2 of 12')).toBeVisible();
  await app.saveScreenshot('spots-loading');
  await page.getByTestId('spot-card').first().click();
  await app.saveScreenshot('spot-detail-loading');

  await page.unrouteAll();
  await app.failRequests('/');
  await page.goto('/spots');
  await expect(page.getByText(NO_WAKE_HEADLINES.error).first()).toBeVisible();
  await app.saveScreenshot('spots-error', ['small-large-text']);
  await page.goto(`/spots/${LONG_NAME_SPOT.id}`);
  await expect(page.getByRole('button', { name: 'Retry' }).first()).toBeVisible();
  await app.saveScreenshot('spot-detail-error', ['small']);

  await page.unrouteAll();
  await page.reload();
  await expect(page.getByText('No ships due').last()).toBeVisible();
  await app.saveScreenshot('spot-detail-no-ships');
  await app.postControl('/feed/silence');
  await app.advanceClock(301_000);
  await expect(page.getByText('Ship feed delayed').last()).toBeVisible();
  await app.saveScreenshot('spot-detail-delayed');
  await page.goto('/spots');
  await expect(page.getByText(NO_WAKE_HEADLINES.delayed).first()).toBeVisible();
  await app.saveScreenshot('spots-delayed');
});

test('link to a deleted spot', async ({ app, page }) => {
  await app.open(`/spots/${WEST_POINT.id}`);
  await expect(page.getByRole('heading', { name: 'Spot', exact: true })).toBeVisible();
  await app.saveScreenshot('spot-detail-missing');
});

test('pins without a forecast', async ({ app, page }) => {
  const pinPath = '/new-spot?lat=47.69&lon=-122.42';
  await app.open(`/new-spot?lat=${UNCOVERED_SPOT.lat}&lon=${UNCOVERED_SPOT.lon}`);
  await expect(page.getByText(/^Wakefront covers/)).toBeVisible();
  await app.saveScreenshot('new-pin-uncovered');

  await app.stallRequests('/predictions');
  await page.goto(pinPath);
  await expect(page.getByRole('heading', { name: /^Near / })).toBeVisible();
  await app.saveScreenshot('new-pin-loading');

  await page.unrouteAll();
  await app.failRequests('/predictions');
  await page.reload();
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await app.saveScreenshot('new-pin-error');

  await page.unrouteAll();
  await app.postControl('/feed/silence');
  await app.advanceClock(301_000);
  await page.reload();
  await expect(page.getByText(/^Ship feed delayed/)).toBeVisible();
  await app.saveScreenshot('new-pin-delayed');
});

test('empty list and rejected pins', async ({ app, page }) => {
  await app.open('/spots');
  await expect(page.getByText('No spots yet')).toBeVisible();
  await app.saveScreenshot('spots-empty', ['small-large-text']);

  await page.goto('/new-spot?lat=47.68&lon=-122.31');
  await expect(page.getByText('Move the pin to the water')).toBeVisible();
  await app.saveScreenshot('new-pin-inland');
  await page.context().grantPermissions([]);
  await page.getByRole('button', { name: 'Use my location' }).click();
  await expect(page.getByText('Location is off')).toBeVisible();
  await app.saveScreenshot('new-pin-location-denied', ['small', 'small-large-text']);
  await page.getByRole('searchbox').fill('qqqzzz');
  await expect(page.getByText('No places by that name')).toBeVisible();
  await app.saveScreenshot('new-pin-no-results');
  await app.setOffline(true);
  await page.getByRole('searchbox').fill('alki');
  await expect(page.getByText('Retry search')).toBeVisible();
  await app.saveScreenshot('new-pin-offline');
});

test('spot limit', async ({ app, page }) => {
  const spots = Array.from({ length: 12 }, (_, index) =>
    createSpot(`Spot ${index + 1}`, 47.6 + index / 100, -122.46),
  );
  await app.open('/new-spot?lat=47.69&lon=-122.42', { spots });
  await page.getByRole('button', { name: 'Save spot' }).click();
  await app.saveScreenshot('new-pin-limit', ['small-large-text']);
});
