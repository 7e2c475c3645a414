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
    await app.saveScreenshot('spots', ['small', 'tablet']);

    await page.getByRole('button', { name: 'Options for Alki Beach' }).click();
    await app.saveScreenshot('spots-menu');
    await page.getByRole('button', { name: 'Rename' }).click();
    await page.getByLabel('Spot name').fill('');
    await app.saveScreenshot('spots-rename-error');
    await page.getByRole('button', { name: 'Close' }).click();
    await page.getByRole('button', { name: 'Options for Alki Beach' }).click();
    await page.getByRole('button', { name: 'Delete spot' }).click();
    await app.saveScreenshot('spots-deleted');

    await app.setOffline(true);
    await page.reload();
    await expect(page.getByText('No current ship forecast').first()).toBeVisible();
    await app.saveScreenshot('spots-offline');
  });

  test('spot detail', async ({ app, page }) => {
    await app.open(`/spots/${WEST_POINT.id}`, { spots: SPOTS });
    await expect(page.getByText('Coming up')).toBeVisible();
    await app.saveScreenshot('spot-detail', ['small', 'tablet']);
    await page.getByText('Delete spot').scrollIntoViewIfNeeded();
    await app.saveScreenshot('spot-detail-end');

    await page.goto(`/spots/${FILTERED_SPOT.id}`);
    await expect(page.getByText('Ferries are off').first()).toBeVisible();
    await app.saveScreenshot('spot-detail-filtered');
    await page.goto(`/spots/${UNCOVERED_SPOT.id}`);
    await expect(page.getByText('Request it')).toBeVisible();
    await app.saveScreenshot('spot-detail-uncovered');

    await app.setOffline(true);
    await page.goto(`/spots/${WEST_POINT.id}`);
    await expect(page.getByText('Last forecast', { exact: true })).toBeVisible();
    await app.saveScreenshot('spot-detail-offline');
  });

  test('new pin', async ({ app, page }) => {
    await app.open('/new-spot');
    await expect(page.getByRole('searchbox')).toBeVisible();
    await app.saveScreenshot('new-pin-empty');
    await page.getByRole('searchbox').fill('golden');
    await expect(page.getByText('Golden Gardens')).toBeVisible();
    await app.saveScreenshot('new-pin-results', ['small']);
    await page.getByText('Golden Gardens').click();
    await expect(page.getByText(/ships? in the next/)).toBeVisible();
    await app.saveScreenshot('new-pin', ['small', 'tablet']);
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
});

test('empty list and refused pins', async ({ app, page }) => {
  await app.open('/spots');
  await expect(page.getByText('No spots yet')).toBeVisible();
  await app.saveScreenshot('spots-empty');

  await page.goto('/new-spot?lat=47.68&lon=-122.31');
  await expect(page.getByText('Move the pin to the water')).toBeVisible();
  await app.saveScreenshot('new-pin-inland');
  await page.context().grantPermissions([]);
  await page.getByRole('button', { name: 'Use my location' }).click();
  await expect(page.getByText('Location is off')).toBeVisible();
  await app.saveScreenshot('new-pin-location-denied');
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
  await app.saveScreenshot('new-pin-limit');
});
