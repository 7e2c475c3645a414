import { expect, test } from '../support/fixtures';

test('welcome', async ({ app, page }) => {
  await app.open('/', { isFreshInstall: true });
  await expect(page.getByText('Know when the wake arrives')).toBeVisible();
  await app.saveScreenshot('welcome', ['small', 'tablet', 'small-large-text', 'tall-large-text']);
});

test('unknown link', async ({ app, page }) => {
  await app.open('/no-such-screen');
  await expect(page.getByText('Off the chart')).toBeVisible();
  await app.saveScreenshot('not-found');
});

test('corrupt storage', async ({ app, page }) => {
  await page.addInitScript(() => localStorage.setItem('store/spots', '{'));
  await app.open('/spots');
  await expect(page.getByText(/^Some saved data was damaged/)).toBeVisible();
  await app.saveScreenshot('storage-damaged', ['large-text']);
});
