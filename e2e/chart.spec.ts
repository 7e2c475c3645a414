import type { AppDriver } from './support/app-driver';
import { getMapMarker } from './support/chart';
import { expect, test } from './support/fixtures';
import { WEST_POINT } from './support/spots';

/** Opens the chart with one ship 8 min short of passing 2 km west of West Point. Returns its marker. */
async function openChartWithShip(app: AppDriver) {
  const { lat, lon } = WEST_POINT;
  await app.postControl('/feed/ships', {
    name: 'PACIFIC MERIDIAN',
    lat,
    lon,
    cog: 180,
    distanceM: -2000,
    passInMinutes: 8,
  });
  await app.open('/', { spots: [WEST_POINT] });
  const marker = getMapMarker(app.page, 'Pacific Meridian');
  await expect(marker).toBeVisible();
  return marker;
}

test('a tapped ship opens its card, with a 3D view and its arrival at the spot', async ({ app, page }) => {
  await (await openChartWithShip(app)).click();

  const card = page.getByRole('dialog');
  await expect(card).toContainText('984 ft');
  await expect(card.locator('canvas')).toBeVisible();
  await expect(card.getByRole('button', { name: /West Point/ })).toContainText(/2:1[89] PM/);
});

test('the chart pans by drag and recenters on the spot', async ({ app, page }) => {
  await openChartWithShip(app);
  const getPinX = async () => Math.round((await getMapMarker(page, 'Pin: West Point').boundingBox())!.x);
  const initialX = await getPinX();

  await page.mouse.move(60, 600);
  await page.mouse.down();
  await page.mouse.move(160, 600);
  await page.mouse.up();
  await expect.poll(getPinX).toBe(initialX + 100);

  await page.getByRole('button', { name: 'Recenter the chart' }).click();
  await expect.poll(getPinX).toBe(initialX);
});

test('a long press on the water starts a pin there', async ({ app, page }) => {
  await openChartWithShip(app);

  await page.mouse.move(120, 600);
  await page.mouse.down();

  await expect(page).toHaveURL(/new-spot\?lat=47\.6\d+&lon=-122\.4\d+/);
});

test('a cold start offline shows the last ships grayed, with their time', async ({ app, page }) => {
  const marker = await openChartWithShip(app);

  await app.setOffline(true);
  await page.reload();

  await expect(page.getByText(/Offline · ships as of 2:0\d PM/)).toBeVisible();
  await expect(marker.locator('path')).toHaveAttribute('fill', '#5F7486');
});
