import { type AppDriver, VIEWPORTS } from './support/app-driver';
import { getMapMarker, injectPassingShip } from './support/chart';
import { expect, test } from './support/fixtures';
import { WEST_POINT } from './support/spots';

const DRAG_DISTANCE_PT = 100;

/** Returns the ship's marker. */
async function openChartWithShip(app: AppDriver) {
  await injectPassingShip(app);
  await app.open('/', { spots: [WEST_POINT] });
  const marker = getMapMarker(app.page, 'Pacific Meridian');
  await expect(marker).toBeVisible();
  return marker;
}

async function openShipCard(app: AppDriver) {
  await (await openChartWithShip(app)).click();
  return app.page.getByRole('dialog');
}

async function getPinX({ page }: AppDriver) {
  return Math.round((await getMapMarker(page, 'Pin: West Point').boundingBox())!.x);
}

/** Drags the chart to the right by `DRAG_DISTANCE_PT`. */
async function dragChart({ page }: AppDriver, { x, y } = { x: 60, y: 600 }) {
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x + DRAG_DISTANCE_PT, y);
  await page.mouse.up();
}

async function restartOffline(app: AppDriver) {
  await app.setOffline(true);
  await app.page.reload();
}

test('a tapped ship opens its card', async ({ app }) => {
  await expect(await openShipCard(app)).toContainText('984 ft');
});

test('the ship card draws a 3D view', async ({ app }) => {
  const card = await openShipCard(app);
  await expect(card.locator('canvas')).toBeVisible();
});

test('the ship card lists the arrival at a saved spot', async ({ app }) => {
  const card = await openShipCard(app);
  await expect(card.getByRole('button', { name: /West Point/ })).toContainText(/2:1[89] PM/);
});

test('the chart pans by drag', async ({ app }) => {
  await openChartWithShip(app);
  const initialX = await getPinX(app);

  await dragChart(app);

  await expect.poll(() => getPinX(app)).toBe(initialX + DRAG_DISTANCE_PT);
});

test('the chart pans by a drag that starts beside the headline', async ({ app }) => {
  await openChartWithShip(app);
  const initialX = await getPinX(app);
  await dragChart(app, { x: 4, y: 80 });
  await expect.poll(() => getPinX(app)).toBe(initialX + DRAG_DISTANCE_PT);
});

test('Recenter returns a panned chart to the spot', async ({ app, page }) => {
  await openChartWithShip(app);
  const initialX = await getPinX(app);
  await dragChart(app);
  await expect.poll(() => getPinX(app)).not.toBe(initialX);

  await page.getByRole('button', { name: 'Recenter the chart' }).click();

  await expect.poll(() => getPinX(app)).toBe(initialX);
});

test('a long press on the water starts a pin there', async ({ app, page }) => {
  await openChartWithShip(app);

  await page.mouse.move(120, 600);
  await page.mouse.down();

  await expect(page).toHaveURL(/new-spot\?lat=47\.6\d+&lon=-122\.4\d+/);
});

test('a cold start offline shows the time of the last ships', async ({ app, page }) => {
  await openChartWithShip(app);
  await restartOffline(app);
  await expect(page.getByText(/Offline · ships as of 2:0\d\sPM/)).toBeVisible();
});

test('with large text on a small phone, the banner scrolls into view', async ({ app, page }) => {
  await page.setViewportSize(VIEWPORTS.small);
  await openChartWithShip(app);
  await app.failRequests('/vessels');
  await app.failRequests('/predictions');
  await app.advanceClock(30_000);
  const banner = page.getByText(/Server trouble/);
  await expect(banner).toBeVisible();
  await app.setFontScale(2);
  await expect(page.getByTestId('chart-cards')).toHaveCSS('overflow-y', 'auto');

  await page.getByTestId('headline').hover();
  await page.mouse.wheel(0, 400);

  await expect(banner).toBeInViewport({ ratio: 1 });
});

test('a cold start offline grays the last ships', async ({ app }) => {
  const marker = await openChartWithShip(app);
  await restartOffline(app);
  await expect(marker.locator('path')).toHaveAttribute('fill', '#5F7486');
});
