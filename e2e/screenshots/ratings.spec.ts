import { createSignedInAccount } from '../support/account';
import { expect, test } from '../support/fixtures';
import { advanceMinutes, injectShipAtWestPoint, setScore } from '../support/ratings';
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

  await app.failRequests('/predictions/recent');
  await page.goto(`/spots/${ALKI_BEACH.id}`);
  await page.getByText('Recent waves didn’t load').scrollIntoViewIfNeeded();
  await app.saveScreenshot('recent-waves-error');
});
