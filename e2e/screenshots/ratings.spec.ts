import { createSignedInAccount } from '../support/account';
import { expect, test } from '../support/fixtures';
import { advanceMinutes, injectShipAtWestPoint, setScore } from '../support/ratings';
import { WEST_POINT } from '../support/spots';

test('rating a wave', async ({ app, page }) => {
  await createSignedInAccount(page);
  await injectShipAtWestPoint(app, 6);
  await injectShipAtWestPoint(app, 12, 'NORTHERN AURORA');
  await app.open(`/spots/${WEST_POINT.id}`, { spots: [WEST_POINT] });
  await expect(page.getByText('Northern Aurora')).toBeVisible();
  await advanceMinutes(app, 22);
  await expect(page.getByText('How was the wave?').last()).toBeVisible();
  await app.saveScreenshot('rating-prompt', ['small']);

  await page.getByRole('button', { name: 'Rate', exact: true }).click();
  await setScore(page, 'Size', 8);
  await setScore(page, 'Shape', 10);
  await app.saveScreenshot('rate-wave', ['small', 'tablet']);
  await page.getByRole('button', { name: 'Submit rating' }).click();
  await expect(page.getByText('Thanks for rating')).toBeVisible();
  await app.saveScreenshot('rating-result', ['small']);
  await page.getByRole('button', { name: 'Done' }).click();

  await page.getByRole('button', { name: 'Rate Northern Aurora' }).scrollIntoViewIfNeeded();
  await app.saveScreenshot('recent-waves', ['small']);
  await app.setOffline(true);
  await page.getByRole('button', { name: 'Rate Northern Aurora' }).click();
  await page.getByRole('button', { name: 'Submit rating' }).click();
  await expect(page.getByText('Saved to send later')).toBeVisible();
  await app.saveScreenshot('rating-offline');

  await page.goto('/rate/unknown');
  await expect(page.getByText('This wave can’t be rated')).toBeVisible();
  await app.saveScreenshot('rating-expired');
});
