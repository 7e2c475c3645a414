import { expect, test } from '../support/fixtures';

test('welcome and unknown link', async ({ app, page }) => {
  await app.open('/', { isFreshInstall: true });
  await expect(page.getByText('Know when the wake arrives')).toBeVisible();
  await app.saveScreenshot('welcome', ['small', 'tablet']);

  await page.getByRole('button', { name: 'I understand' }).click();
  await page.goto('/no-such-screen');
  await expect(page.getByText('Off the chart')).toBeVisible();
  await app.saveScreenshot('not-found');
});
