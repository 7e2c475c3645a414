import { createSignedInAccount } from '../support/account';
import {
  denyBoatPermission,
  OPEN_WATER,
  selectTheme,
  setPhoneLocked,
  startRide,
  steerBoat,
} from '../support/boat';
import { expect, test } from '../support/fixtures';
import { createSpot } from '../support/spots';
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
  await page.getByRole('button', { name: 'I’ll keep clear' }).scrollIntoViewIfNeeded();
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
    await app.open('/paywall', { spots: [createSpot('West Point', 47.6622, -122.436)] });
    await subscribe(app, '/on-water');
  });

  test('on-water setup', async ({ app, page }) => {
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
    const position = { lat: 47.666, lon: -122.444 };
    await startRide(app, { ...position, courseDeg: 270, speedKn: 0 });
    for (const ship of [
      { name: 'EMBER BRIDGE', sog: 20, cog: 180, distanceM: -800, passInMinutes: -0.6 },
      { name: 'SWIFT LOON', lengthM: 120, beamM: 20, sog: 13, cog: 0, distanceM: 1100, passInMinutes: -4.5 },
      { name: 'SPIRIT OF THE GREAT NORTHERN STRAITS XII', cog: 0, distanceM: 2600, passInMinutes: 4 },
    ]) {
      await app.postControl('/feed/ships', { ...position, ...ship });
    }
    await expect(page.getByRole('group', { name: /^Wake 3/ })).toBeVisible();
    await app.saveScreenshot('on-water-waiting', ['small', 'small-large-text']);
    await steerBoat(page, { speedKn: 4 });
    await page.getByRole('button', { name: 'Record' }).click();
    await app.saveScreenshot('on-water-meeting', ['small', 'tablet', 'large-text', 'small-large-text']);
    await selectTheme(page, 'Sun');
    await app.saveScreenshot('on-water-sun');
    await selectTheme(page, 'Night');
    await app.saveScreenshot('on-water-night');
    await selectTheme(page, 'Dark');
    await page.getByRole('switch', { name: 'Course up' }).click();
    await page.getByRole('button', { name: 'Zoom out' }).click();
    await page.getByRole('button', { name: 'Display and sound' }).click();
    await app.saveScreenshot('on-water-course-up-options', ['small-large-text']);
  });

  test('on-water own boat and locked phone', async ({ app, page }) => {
    await startRide(app);
    const ownBoat = { name: 'FOIL TAXI', type: 'other', lengthM: 7, beamM: 3, sog: 0, distanceM: 0 };
    await app.postControl('/feed/ships', { ...OPEN_WATER, ...ownBoat });
    await app.postControl('/feed/ships', { ...OPEN_WATER, type: 'tanker', sog: 0, distanceM: 500 });
    await expect(page.getByText('Inside a security ring')).toBeVisible();
    await app.saveScreenshot('on-water-own-boat', ['small-large-text']);
    await page.getByRole('button', { name: 'This is my boat' }).click();
    await app.saveScreenshot('on-water-security-ring');
    await setPhoneLocked(page, true);
    await steerBoat(page, { courseDeg: 270, speedKn: 10 });
    await expect(page.getByText(/^“Bow zone/).first()).toBeVisible();
    await app.saveScreenshot('on-water-phone-locked');
  });

  test('on-water warnings', async ({ app, page }) => {
    await startRide(app);
    await app.postControl('/feed/ships', { ...OPEN_WATER, ...SHIP, distanceM: -750, passInMinutes: 1.4 });
    await steerBoat(page, { courseDeg: 60, speedKn: 22 });
    await expect(page.getByText(/Bow zone in/)).toBeVisible();
    await app.saveScreenshot('on-water-warning', ['small', 'large-text']);
    await selectTheme(page, 'Sun');
    await app.saveScreenshot('on-water-sun-warning');
    await selectTheme(page, 'Night');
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
    await expect(page.getByText('We can’t hear ships here')).toBeVisible();
    await expect(page.getByText('Ship feed delayed')).toBeHidden();
    await app.saveScreenshot('on-water-uncovered');
  });
});
