import { VIEWPORTS } from '../support/app-driver';
import { getMapMarker } from '../support/chart';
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
    await app.saveScreenshot('chart', ['small', 'tablet']);

    await page.getByRole('button', { name: /in view/ }).click();
    await app.saveScreenshot('chart-ship-list');
    await page.getByRole('button', { name: 'Close' }).click();
    await expect(page.getByText('Ships in view')).toBeHidden();

    await page.mouse.move(195, 480);
    await page.mouse.wheel(0, 1000);
    await app.saveScreenshot('chart-zoomed-out');
  });

  test('first run', async ({ app, page }) => {
    await app.open('/');
    await expect(page.getByRole('button', { name: /in view/ })).toBeVisible();
    await app.saveScreenshot('chart-first-run', ['small']);
  });

  test('delayed, failed and offline', async ({ app, page }) => {
    await app.open('/', { spots: SPOTS });
    await expect(page.getByRole('button', { name: /in view/ })).toBeVisible();
    await app.postControl('/feed/silence');
    await app.advanceClock(7 * MINUTE_MS);
    await expect(page.getByText('Ship feed delayed')).toBeVisible();
    await app.saveScreenshot('chart-delayed');

    await app.failRequests('/vessels');
    await app.advanceClock(MINUTE_MS);
    await expect(page.getByText(/Server trouble/)).toBeVisible();
    await app.saveScreenshot('chart-error');

    await app.setOffline(true);
    await page.reload();
    await expect(page.getByText(/Offline · ships as of/)).toBeVisible();
    await app.saveScreenshot('chart-offline', ['small']);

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
  await app.saveScreenshot('chart-uncovered', ['small']);
});

test('ship cards', async ({ app, page }) => {
  const ships = [
    {
      name: 'PACIFIC MERIDIAN',
      label: 'Pacific Meridian',
      type: 'cargo',
      lengthM: 336,
      beamM: 46,
      sog: 19.4,
    },
    { name: 'GULF SPIRIT', label: 'Gulf Spirit', type: 'tanker', lengthM: 250, beamM: 44, sog: 13 },
    { name: 'CHINOOK', label: 'Chinook', type: 'ferry', lengthM: 140, beamM: 27, sog: 18 },
    {
      name: 'NORTHERN AURORA',
      label: 'Northern Aurora',
      type: 'passenger',
      lengthM: 294,
      beamM: 34,
      sog: 20,
    },
    { name: 'HARBOR MULE', label: 'Harbor Mule', type: 'other', lengthM: 30, beamM: 10, sog: 7 },
  ];
  for (const [index, { label: _label, ...ship }] of ships.entries()) {
    const { lat, lon } = WEST_POINT;
    await app.postControl('/feed/ships', {
      ...ship,
      lat,
      lon,
      cog: 180,
      distanceM: -1700 - (index % 2) * 1200,
      passInMinutes: 9 - index * 5,
    });
  }
  await app.open('/', { spots: SPOTS });

  for (const { label, type } of ships) {
    await getMapMarker(page, label).click();
    await expect(page.getByText('Drag to turn')).toBeVisible();
    await app.saveScreenshot(`ship-card-${type}`);
    await page.getByRole('button', { name: 'Close' }).click();
  }

  for (const size of ['small', 'tablet', 'phone'] as const) {
    await page.setViewportSize(VIEWPORTS[size]);
    await page.getByRole('button', { name: /in view/ }).click();
    await page
      .getByRole('dialog')
      .getByRole('button', { name: /Chinook/ })
      .click();
    await page.getByLabel('3D view of the ship').dragTo(page.getByLabel('3D view of the ship'), {
      sourcePosition: { x: 40, y: 60 },
      targetPosition: { x: 200, y: 60 },
      steps: 8,
    });
    await app.saveScreenshot(`ship-card-turned-${size}`);
    await page.getByRole('button', { name: 'Close' }).click();
  }

  await page.getByRole('button', { name: 'Recenter the chart' }).click();
  await app.saveScreenshot('chart-ship-types');
  await getMapMarker(page, 'Chinook').hover();
  await page.mouse.wheel(0, -2000);
  await app.saveScreenshot('chart-zoomed-in');
});
