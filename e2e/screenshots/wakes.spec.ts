import { injectPassingShip } from '../support/chart';
import { openFerryCard } from '../support/ferries';
import { expect, test } from '../support/fixtures';
import { ALKI_BEACH, createSpot, WEST_POINT } from '../support/spots';

const MINUTE_MS = 60_000;
const BAY_SPOT = createSpot('Mid Bay Shoal', 29.5045, -94.861);
const TANKER = {
  lat: BAY_SPOT.lat,
  lon: BAY_SPOT.lon,
  type: 'tanker',
  lengthM: 250,
  beamM: 44,
  sog: 12,
  cog: 330,
  distanceM: 1000,
};

test('wakes in a channel', async ({ app, page }) => {
  const ships = [
    { name: 'EAGLE TEXAS', draughtM: 7.5, arrivalInMinutes: -2.5, historyMinutes: 20 },
    { name: 'NORDIC STAR', draughtM: 13, destination: 'US HOU', arrivalInMinutes: 9 },
    { name: 'OCEAN GRACE', lengthM: null, beamM: null, arrivalInMinutes: 16 },
    { name: 'BOW CARDINAL', distanceM: 60, arrivalInMinutes: 19 },
  ];
  for (const ship of ships) await app.postControl('/feed/ships', { ...TANKER, ...ship });
  await app.open(`/spots/${BAY_SPOT.id}`, { spots: [BAY_SPOT] });
  await expect(page.getByText(/^Running until/)).toBeVisible();
  await app.saveScreenshot('spot-detail-channel', ['small', 'tall-large-text']);

  await page.getByText('Nordic Star', { exact: true }).click();
  await expect(page.getByText(/^Why it scores/)).toBeVisible();
  await app.saveScreenshot('wake-explanation', ['small', 'small-large-text']);

  await page.goto('/');
  await expect(page.getByText(/^Be ready from/)).toBeVisible();
  await app.saveScreenshot('chart-channel');
  await page.getByRole('button', { name: /in view/ }).click();
  await page.getByText('Nordic Star', { exact: true }).click();
  await page.getByText(/^Entered by the crew/).scrollIntoViewIfNeeded();
  await app.saveScreenshot('ship-card-voyage');
});

test('an old forecast on a hanging network', async ({ app, page }) => {
  await injectPassingShip(app, { arrivalInMinutes: 24 });
  await app.open('/', { spots: [WEST_POINT] });
  await expect(page.getByTestId('headline')).toContainText(/[AP]M/);
  await expect(page.getByRole('button', { name: /in view/ })).toBeVisible();
  await app.stallRequests('/');
  await app.advanceClock(4 * MINUTE_MS);
  await page.reload();
  await expect(page.getByText(/^Forecast from/)).toBeVisible();
  await app.saveScreenshot('chart-old-forecast', ['small-large-text']);
});

test('a pin in a shipping lane', async ({ app, page }) => {
  await app.open('/new-spot?lat=47.662&lon=-122.469');
  await expect(page.getByText(/in a shipping lane/)).toBeVisible();
  await app.saveScreenshot('new-pin-lane', ['small-large-text']);
});

test('water that no receiver hears', async ({ app, page }) => {
  await app.open('/', { spots: [createSpot('Hood Canal', 47.62, -122.9)] });
  await expect(page.getByText('We can’t hear ships here yet')).toBeVisible();
  await app.saveScreenshot('chart-unheard', ['small-large-text']);
});

test.describe('with the sample timetable', () => {
  test.use({ hasSampleData: true });

  test('the wakes of a docked ferry', async ({ app, page }) => {
    await app.open('/', { spots: [ALKI_BEACH] });
    await openFerryCard(page, 'Madrona');
    await expect(
      page
        .getByRole('dialog')
        .getByText(/^Scheduled/)
        .first(),
    ).toBeVisible();
    await app.saveScreenshot('ship-card-docked-ferry');
  });
});

test('no ships due, with ships at a berth', async ({ app, page }) => {
  await app.postControl('/feed/ships', { lat: 47.585, lon: -122.36, sog: 0 });
  await app.open('/', { spots: [WEST_POINT] });
  await expect(page.getByText(/at a berth/)).toBeVisible();
  await app.saveScreenshot('chart-no-ships-hint', ['small-large-text']);
});
