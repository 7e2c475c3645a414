import { VIEWPORTS } from '../support/app-driver';
import { getMapMarker, injectPassingShip } from '../support/chart';
import { expect, test } from '../support/fixtures';
import { ALKI_BEACH, createSpot, WEST_POINT } from '../support/spots';
import { subscribe } from '../support/subscription';

const SPOTS = [WEST_POINT, ALKI_BEACH];

test('each ship type', async ({ app, page }) => {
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
    await injectPassingShip(app, {
      ...ship,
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

  for (const size of ['phone', 'small', 'tablet'] as const) {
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
    await expect(page.getByRole('dialog')).toBeHidden();
  }

  await page.setViewportSize(VIEWPORTS.phone);
  await page.getByRole('button', { name: 'Recenter the chart' }).click();
  await app.saveScreenshot('chart-ship-types');
  await getMapMarker(page, 'Chinook').hover();
  await page.mouse.wheel(0, -2000);
  await app.saveScreenshot('chart-zoomed-in');
});

test('subscriber, with a long spot name', async ({ app, page }) => {
  await injectPassingShip(app);
  await app.open('/paywall', {
    spots: [createSpot('Discovery Park North Beach by the Lights', 47.662, -122.4375)],
  });
  await subscribe(app);
  await getMapMarker(page, 'Pacific Meridian').click();
  await expect(page.getByText('Drag to turn')).toBeVisible();
  await app.saveScreenshot('ship-card-subscriber', ['large-text', 'small-large-text']);

  await page.setViewportSize(VIEWPORTS.small);
  await app.setFontScale(2);
  await page.getByRole('button', { name: 'Mute alerts for this ship' }).scrollIntoViewIfNeeded();
  await app.saveScreenshot('ship-card-end-small-large-text');
});

test('arrivals loading', async ({ app, page }) => {
  await injectPassingShip(app);
  await app.stallRequests('/predictions');
  await app.open('/', { spots: SPOTS });
  await getMapMarker(page, 'Pacific Meridian').click();
  await expect(page.getByText('Drag to turn')).toBeVisible();
  await app.saveScreenshot('ship-card-loading');
});

test('unreported size, with no saved spot', async ({ app, page }) => {
  await injectPassingShip(app, { lengthM: null, beamM: null });
  await app.open('/');
  await getMapMarker(page, 'Pacific Meridian').click();
  await expect(page.getByText('Size not reported')).toBeVisible();
  await app.saveScreenshot('ship-card-no-spots');
});
