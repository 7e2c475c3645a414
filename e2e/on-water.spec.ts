import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { PNG } from 'pngjs';
import { OPEN_WATER, setPhoneLocked, startRide, steerBoat } from './support/boat';
import { expect, test } from './support/fixtures';
import { endRide, openAsSubscriber, rideFor, startRecordedRide } from './support/sessions';
import { subscribe } from './support/subscription';

const SHIP_SPEED_M_PER_S = 9.26;
/** From the center of a 300 m ship at 18 kn to the end of its bow zone. */
const BOW_ZONE_END_M = 150 + 60 * SHIP_SPEED_M_PER_S;

function getAlert(page: Page, text: string | RegExp) {
  return page.getByRole('alert').filter({ hasText: text });
}

async function expectOnlyRedPixels(page: Page) {
  const { data } = PNG.sync.read(await page.screenshot());
  const counts = { red: 0, greenOrBlue: 0 };
  for (let index = 0; index < data.length; index += 4) {
    if (data[index] === 255) counts.red += 1;
    if (data[index + 1] !== 0 || data[index + 2] !== 0) counts.greenOrBlue += 1;
  }
  expect(counts.greenOrBlue).toBe(0);
  expect(counts.red).toBeGreaterThan(1000);
}

test.describe('a subscriber', () => {
  test.beforeEach(async ({ app }) => {
    await app.open('/paywall');
    await subscribe(app, '/on-water');
  });

  test('acceptance 9: a track toward a bow zone shows a warning at least 60 s before entry', async ({
    app,
    page,
  }) => {
    // The ship heads north along a line 1 km west of the boat.
    const { passTime } = await app.postControl('/feed/ships', {
      ...OPEN_WATER,
      distanceM: 1000,
      passInMinutes: 5,
    });
    await startRide(app);
    await expect(page.getByText('Pacific Trial').first()).toBeVisible();

    // The boat heads west at the speed that puts it on that line as the end of the bow zone arrives.
    const entryTimeMs = Date.parse(passTime) - (BOW_ZONE_END_M / SHIP_SPEED_M_PER_S) * 1000;
    const getRemainingMs = async () => entryTimeMs - (await app.getServerTimeMs());
    await steerBoat(page, {
      courseDeg: 270,
      speedKn: (1000 / ((await getRemainingMs()) / 1000)) * (3600 / 1852),
    });
    await expect(page.getByRole('alert')).toHaveCount(0);

    await app.advanceClock((await getRemainingMs()) - 85_000);
    await expect(getAlert(page, /Bow zone in \d+ s/)).toContainText('Pacific Trial · keep clear');
    expect(await getRemainingMs()).toBeGreaterThanOrEqual(60_000);

    await app.advanceClock((await getRemainingMs()) + 3_000);
    await expect(getAlert(page, 'In the bow zone')).toBeVisible();
  });

  test.describe('in night mode', () => {
    test.beforeEach(async ({ app, page }) => {
      const nearShore = { lat: 47.662, lon: -122.444 };
      await app.postControl('/feed/ships', {
        ...nearShore,
        distanceM: 500,
        passInMinutes: 0,
        type: 'tanker',
      });
      await page.getByRole('switch', { name: 'Night mode' }).click();
      await startRide(app, nearShore);
      await expect(page.getByText('Pacific Trial').first()).toBeVisible();
    });

    test('sees the plotter in red only', async ({ page }) => {
      await expectOnlyRedPixels(page);
    });

    test('sees the warnings in red only', async ({ app, page }) => {
      await steerBoat(page, { courseDeg: 330, speedKn: 32 });
      await app.setOffline(true);
      await app.advanceClock(21_000);
      await expect(getAlert(page, 'No connection')).toBeVisible();
      await expect(getAlert(page, /Pacific Trial\s· (keep clear|move away)/)).toBeVisible();

      await expectOnlyRedPixels(page);
    });
  });

  test('a lapse in the middle of a ride still shows new ships', async ({ app, page }) => {
    await startRide(app);
    await app.postControl('/billing/lapse');
    await app.advanceClock(16 * 60_000);
    await app.postControl('/feed/ships', { ...OPEN_WATER, distanceM: 800, passInMinutes: 1 });
    await expect(page.getByText('Pacific Trial').first()).toBeVisible();
  });
});

test('a locked phone warns about a ship and records the whole ride', async ({ app, page }) => {
  await openAsSubscriber(app);
  await startRecordedRide(app, 0);
  await setPhoneLocked(page, true);
  const lockScreen = page.getByRole('region', { name: 'Lock screen' });

  await rideFor(app, 1);
  await app.postControl('/feed/ships', { ...OPEN_WATER, distanceM: 0, passInMinutes: 2.5 });
  await expect(lockScreen).toContainText(/Alarm tone: danger“Bow zone in \d+ seconds/, { timeout: 20_000 });
  await steerBoat(page, { courseDeg: 270, speedKn: 20 });
  await rideFor(app, 2);

  await setPhoneLocked(page, false);
  await endRide(page);
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Export GPX' }).click();
  const gpx = await readFile(await (await download).path(), 'utf8');
  expect(gpx.match(/<trkpt/g)!.length).toBeGreaterThanOrEqual(180);
});

test('an app that is killed during a ride leaves a notification that warnings have stopped', async ({
  app,
  page,
}) => {
  await openAsSubscriber(app);
  await startRide(app);
  await page.goto('/');
  await app.advanceClock(31_000);
  await expect(page.getByRole('region', { name: 'Notification' })).toContainText(
    'Ship warnings have stopped',
  );
});

test.describe('with the sample fleet', () => {
  test.use({ hasSampleData: true });

  test('the scripted ride leads from a warning to a wake countdown', async ({ app, page }) => {
    await app.open('/paywall');
    await subscribe(app, '/on-water');
    await page.getByRole('button', { name: 'Continue' }).click();
    await page.getByRole('button', { name: 'I’ll keep clear' }).click();
    await page.getByRole('button', { name: 'Scripted ride' }).click();
    await expect(getAlert(page, /zone in \d+ s/)).toBeVisible();
    await app.advanceClock(30_000);
    await expect(page.getByRole('group', { name: /^Best wake: .* in (1 min )?\d+ s/ })).toBeVisible();
    await expect(page.getByRole('alert')).toHaveCount(0);
  });
});
