import { randomUUID } from 'node:crypto';
import { createSignedInAccount, createTwelveSpots, PASSWORD, submitSignIn } from '../support/account';
import { API_URL } from '../support/addresses';
import { VIEWPORTS } from '../support/app-driver';
import { expect, test } from '../support/fixtures';
import {
  advanceMinutes,
  injectShipAtWestPoint,
  MINUTE_MS,
  setLateMinutes,
  setScore,
} from '../support/ratings';
import { ALKI_BEACH, WEST_POINT } from '../support/spots';

test('rating a wave', async ({ app, page }) => {
  await createSignedInAccount(page);
  await injectShipAtWestPoint(app, 6);
  await injectShipAtWestPoint(app, 12, 'NORTHERN AURORA');
  await app.open(`/spots/${WEST_POINT.id}`, { spots: [WEST_POINT] });
  await expect(page.getByText('Northern Aurora')).toBeVisible();
  await advanceMinutes(app, 22);
  await expect(page.getByText('How was the wave?').last()).toBeVisible();
  await app.saveScreenshot('rating-prompt', ['small', 'tall-large-text']);

  await page.getByRole('button', { name: 'Rate', exact: true }).click();
  await setScore(page, 'Size', 8);
  await setScore(page, 'Shape', 10);
  await setLateMinutes(page, 4);
  await app.saveScreenshot('rate-wave', ['small', 'tablet', 'tall-large-text']);
  await page.getByRole('button', { name: 'Submit rating' }).click();
  await expect(page.getByText('Thanks for rating')).toBeVisible();
  await app.saveScreenshot('rating-result', ['small', 'large-text', 'small-large-text']);
  await page.getByRole('button', { name: 'Done' }).click();

  await page.getByRole('button', { name: 'Rate Northern Aurora' }).scrollIntoViewIfNeeded();
  await app.saveScreenshot('recent-waves', ['small', 'tall-large-text']);
  await app.setOffline(true);
  await page.getByRole('button', { name: 'Rate Northern Aurora' }).click();
  await page.getByRole('button', { name: 'Submit rating' }).click();
  await expect(page.getByText('Saved to send later')).toBeVisible();
  await app.saveScreenshot('rating-offline');

  await page.goto('/rate/unknown');
  await expect(page.getByText('This wave can’t be rated')).toBeVisible();
  await app.saveScreenshot('rating-expired');
});

test('rating while signed out, and recent waves that do not load', async ({ app, page }) => {
  await injectShipAtWestPoint(app, 6);
  await app.open(`/spots/${WEST_POINT.id}`, { spots: [WEST_POINT, ALKI_BEACH] });
  await expect(page.getByText(/Pacific Meridian/).first()).toBeAttached();
  await advanceMinutes(app, 22);
  await page.getByRole('button', { name: 'Rate', exact: true }).click();
  await expect(page.getByRole('button', { name: 'Sign in to rate' })).toBeVisible();
  await app.saveScreenshot('rate-wave-signed-out', ['small-large-text']);

  const ratingUrl = page.url();
  await app.failRequests('/predictions/recent');
  await page.goto(`/spots/${ALKI_BEACH.id}`);
  await page.getByText('Recent waves didn’t load').scrollIntoViewIfNeeded();
  await app.saveScreenshot('recent-waves-error');

  const credentials = { handle: 'kai', password: PASSWORD };
  const { token } = await (await page.request.post(`${API_URL}/auth/signup`, { data: credentials })).json();
  const headers = { authorization: `Bearer ${token}` };
  await page.request.put(`${API_URL}/spots`, { headers, data: { spots: createTwelveSpots() } });
  await page.goto(ratingUrl);
  await page.getByRole('button', { name: 'Sign in to rate' }).click();
  await submitSignIn(page, 'kai');
  await page.getByRole('button', { name: 'Choose spots to keep' }).scrollIntoViewIfNeeded();
  await app.saveScreenshot('rate-wave-account-full', ['small-large-text']);
});

test('what a spot has learned', async ({ app, page }) => {
  const { headers } = await createSignedInAccount(page);
  await page.request.put(`${API_URL}/spots`, { headers, data: { spots: [WEST_POINT] } });
  const nowMs = await app.getServerTimeMs();
  for (let index = 1; index <= 16; index++) {
    const isSouthbound = index % 2 === 0;
    const score = (isSouthbound ? 7 : 3) + Number(index % 3 === 0);
    const arrivalTimeMs = nowMs - index * 700 * MINUTE_MS;
    const arrivalTime = new Date(arrivalTimeMs).toISOString();
    const passTime = new Date(arrivalTimeMs - 264_000).toISOString();
    const data = {
      spotId: WEST_POINT.id,
      predictionId: randomUUID(),
      vesselName: isSouthbound ? 'Ember Bridge' : 'Alder Bay',
      arrivalTime,
      createdAt: arrivalTime,
      heightM: 0.36,
      predictedQuality: 6,
      size: score,
      shape: score,
      length: score,
      lateMinutes: 4,
      pass: {
        time: passTime,
        distanceM: 1000,
        courseDeg: isSouthbound ? 180 : 0,
        speedKn: 18,
        vesselType: 'cargo',
      },
    };
    await expect(await page.request.post(`${API_URL}/ratings`, { headers, data })).toBeOK();
  }

  await app.open(`/spots/${WEST_POINT.id}`, { spots: [WEST_POINT] });
  await page.getByRole('button', { name: 'Use as filters' }).waitFor();
  await page.getByRole('button', { name: 'Rename' }).scrollIntoViewIfNeeded();
  await app.saveScreenshot('spot-tuning');
  await page.getByRole('button', { name: 'Use as filters' }).click();
  await expect(page.getByText('In your filters')).toBeVisible();
  await page.setViewportSize(VIEWPORTS.small);
  await app.setFontScale(2);
  await page.getByText('In your filters').scrollIntoViewIfNeeded();
  await app.saveScreenshot('spot-tuning-applied', ['small-large-text']);
});
