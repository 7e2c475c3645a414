import { createSignedInAccount } from '../support/account';
import { denyBoatPermission, OPEN_WATER, startRide, steerBoat } from '../support/boat';
import { expect, test } from '../support/fixtures';
import { subscribe } from '../support/subscription';

const SHIP = { name: 'PACIFIC MERIDIAN', sog: 19.4, cog: 12 };
const OFF_WEST_POINT = { lat: 47.662, lon: -122.4415 };

test('on-water locked', async ({ app, page }) => {
  await app.open('/on-water');
  await expect(page.getByRole('button', { name: 'See plans' })).toBeVisible();
  await app.saveScreenshot('on-water-locked', ['small', 'tall-large-text']);
});

test('on-water signed out, loading, in metric units, then lapsed', async ({ app, page }) => {
  await app.open('/paywall', { stores: { units: { height: 'm', speed: 'km/h', distance: 'km' } } });
  await subscribe(app, '/on-water');
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByRole('switch', { name: 'Night mode' }).click();
  await app.saveScreenshot('on-water-safety-metric-night');
  await page.getByRole('switch', { name: 'Night mode' }).click();
  await app.stallRequests('/on-water/traffic');
  await startRide(app, { ...OFF_WEST_POINT, courseDeg: 300, speedKn: 12 });
  await expect(page.getByText('Looking for ships…')).toBeVisible();
  await app.saveScreenshot('on-water-loading-signed-out', ['large-text', 'small-large-text']);

  await app.postControl('/billing/lapse');
  await page.reload();
  await expect(page.getByText('Your subscription has ended')).toBeVisible();
  await app.saveScreenshot('on-water-lapsed');
});

test.describe('for a subscriber', () => {
  test.beforeEach(async ({ app, page }) => {
    await createSignedInAccount(page);
    await app.open('/paywall');
    await subscribe(app, '/on-water');
  });

  test('on-water gates', async ({ app, page }) => {
    const continueButton = page.getByRole('button', { name: 'Continue' });
    await expect(continueButton).toBeVisible();
    await app.saveScreenshot('on-water-location', ['small-large-text']);
    await denyBoatPermission(page);
    await continueButton.click();
    await app.saveScreenshot('on-water-denied');

    await page.reload();
    await continueButton.click();
    await app.saveScreenshot('on-water-safety', ['small', 'tablet', 'tall-large-text']);
    await steerBoat(page, { hasSignal: false });
    await page.getByRole('button', { name: 'I’ll keep clear' }).click();
    await app.saveScreenshot('on-water-finding-position');
    await steerBoat(page, { ...OFF_WEST_POINT, hasSignal: true });
    await expect(page.getByText('No tracked ships nearby')).toBeVisible();
    await app.saveScreenshot('on-water-empty-with-dev-controls');
  });

  test('on-water ride', async ({ app, page }) => {
    await startRide(app, { ...OPEN_WATER, courseDeg: 92, speedKn: 0 });
    await app.postControl('/feed/ships', { ...OPEN_WATER, ...SHIP, distanceM: -700, passInMinutes: 0 });
    await expect(page.getByText('Pacific Meridian')).toBeVisible();
    await steerBoat(page, { speedKn: 6 });
    await page.getByRole('button', { name: 'Record' }).click();
    await app.saveScreenshot('on-water-meeting', ['small', 'tablet', 'large-text', 'small-large-text']);
    await page.getByRole('switch', { name: 'Night mode' }).click();
    await app.saveScreenshot('on-water-night');
    await page.getByRole('switch', { name: 'Night mode' }).click();
    await page.getByRole('switch', { name: 'Course up' }).click();
    await page.getByRole('button', { name: 'Zoom out' }).click();
    await app.saveScreenshot('on-water-course-up');
  });

  test('on-water warnings', async ({ app, page }) => {
    await startRide(app);
    await app.postControl('/feed/ships', { ...OPEN_WATER, ...SHIP, distanceM: -750, passInMinutes: 1.4 });
    await steerBoat(page, { courseDeg: 60, speedKn: 22 });
    await expect(page.getByText(/Bow zone in/)).toBeVisible();
    await app.saveScreenshot('on-water-warning', ['small', 'large-text']);
    await page.getByRole('switch', { name: 'Night mode' }).click();
    await app.saveScreenshot('on-water-night-warning');
    await page.setViewportSize({ width: 844, height: 390 });
    await app.saveScreenshot('on-water-landscape');
  });

  test('on-water faults', async ({ app, page }) => {
    await startRide(app, OFF_WEST_POINT);
    const name = 'SPIRIT OF THE GREAT NORTHERN STRAITS XII';
    await app.postControl('/feed/ships', {
      ...OFF_WEST_POINT,
      name,
      type: 'tanker',
      sog: 2,
      distanceM: 100,
      fixAgeS: 90,
    });
    await expect(page.getByText('Too close to a hull')).toBeVisible();
    await app.saveScreenshot('on-water-inside');
    await app.setOffline(true);
    await steerBoat(page, { hasSignal: false });
    await app.advanceClock(25_000);
    await expect(page.getByText('No connection')).toBeVisible();
    await app.saveScreenshot('on-water-offline-without-gps', ['small', 'large-text', 'small-large-text']);
    await page.setViewportSize({ width: 844, height: 390 });
    await app.saveScreenshot('on-water-faults-landscape', ['large-text']);
  });

  test('on-water delayed and uncovered', async ({ app, page }) => {
    await app.postControl('/feed/ships', { ...OPEN_WATER, ...SHIP, distanceM: 600, passInMinutes: 6 });
    await app.postControl('/feed/silence');
    await app.advanceClock(6 * 60_000);
    await startRide(app);
    await expect(page.getByText('Ship feed delayed')).toBeVisible();
    await app.saveScreenshot('on-water-delayed');
    await steerBoat(page, { lat: 25.76, lon: -80.1 });
    await expect(page.getByText('No ship tracking here')).toBeVisible();
    await expect(page.getByText('Ship feed delayed')).toBeHidden();
    await app.saveScreenshot('on-water-uncovered');
  });
});
