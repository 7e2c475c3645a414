import type { Page } from '@playwright/test';
import { PNG } from 'pngjs';
import { OPEN_WATER, startRide, steerBoat } from './support/boat';
import { expect, test } from './support/fixtures';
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
    await expect(page.getByText('Pacific Trial')).toBeVisible();

    // The boat holds west at the speed that puts it on that line as the end of the bow zone arrives.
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
      await expect(page.getByText('Pacific Trial')).toBeVisible();
    });

    test('sees the plotter in red only', async ({ page }) => {
      await expectOnlyRedPixels(page);
    });

    test('sees the warnings in red only', async ({ app, page }) => {
      await steerBoat(page, { courseDeg: 330, speedKn: 32 });
      await app.setOffline(true);
      await app.advanceClock(21_000);
      await expect(getAlert(page, 'No connection')).toBeVisible();
      await expect(getAlert(page, 'Pacific Trial')).toBeVisible();

      await expectOnlyRedPixels(page);
    });
  });

  test('a lapse in the middle of a ride still shows new ships', async ({ app, page }) => {
    await startRide(app);
    await app.postControl('/billing/lapse');
    await app.advanceClock(16 * 60_000);
    await app.postControl('/feed/ships', { ...OPEN_WATER, distanceM: 800, passInMinutes: 1 });
    await expect(page.getByText('Pacific Trial')).toBeVisible();
  });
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
    await expect(page.getByRole('group', { name: /^Wake in: [01]:\d\d/ })).toBeVisible();
    await expect(page.getByRole('alert')).toHaveCount(0);
  });
});
