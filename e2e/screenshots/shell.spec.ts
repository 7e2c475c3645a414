import { API_URL } from '../support/addresses';
import { expect, test } from '../support/fixtures';
import { WEST_POINT } from '../support/spots';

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

test('full storage', async ({ app, page }) => {
  await app.open('/spots', { spots: [WEST_POINT] });
  await page.getByRole('button', { name: 'Options for West Point' }).click();
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new DOMException('The storage quota is exceeded', 'QuotaExceededError');
    };
  });
  await page.getByRole('button', { name: 'Rename' }).click();
  await page.getByLabel('Spot name').fill('Lighthouse');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText(/^Storage is full/)).toBeVisible();
  await app.saveScreenshot('storage-full', ['small-large-text']);
});

test('crash', async ({ app, page }) => {
  await page.route(`${API_URL}/predictions**`, (route) =>
    route.fulfill({ headers: { 'access-control-allow-origin': '*' }, json: { predictions: [null] } }),
  );
  await app.open('/spots', { spots: [WEST_POINT] });
  await expect(page.getByText('Something went wrong')).toBeVisible();
  // A development build reports the render error in the console and in an overlay.
  await page.addStyleTag({ content: '#error-overlay, #error-toast { display: none }' });
  await app.saveScreenshot('crash', ['small-large-text']);
  app.consoleProblems.length = 0;
});
