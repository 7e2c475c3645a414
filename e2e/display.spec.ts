import { expect, test } from './support/fixtures';
import { ALKI_BEACH, WEST_POINT } from './support/spots';

test('display mode resumes on its board after a restart', async ({ app, page }) => {
  await app.open('/settings', { spots: [WEST_POINT] });
  await page.getByRole('button', { name: 'Display mode' }).click();
  await page.getByRole('radio', { name: 'Tide' }).click();
  await expect(page.getByRole('heading', { name: /West Point.*tide/ })).toBeVisible();

  await page.goto('/');

  await expect(page.getByRole('heading', { name: /West Point.*tide/ })).toBeVisible();
});

test('a first spot saved from display mode opens on the board', async ({ app, page }) => {
  await app.open('/settings');
  await page.getByRole('button', { name: 'Display mode' }).click();
  await page.getByRole('button', { name: 'Find a spot' }).click();
  await page.getByPlaceholder(/./).fill('Golden Gardens');
  await page
    .getByRole('button', { name: /Golden Gardens/ })
    .first()
    .click();
  await page.getByRole('button', { name: 'Save spot' }).click();

  await page.getByRole('button', { name: 'Save', exact: true }).click();

  await expect(page.getByRole('heading', { name: /Golden Gardens.*next boat/ })).toBeVisible();
});

test('a rotation continues after a restart', async ({ app, page }) => {
  await app.open('/display', { spots: [WEST_POINT, ALKI_BEACH] });
  await page.getByRole('button', { name: 'Rotate spots' }).click();
  await page.getByRole('switch', { name: 'West Point' }).click();
  await page.getByRole('switch', { name: 'Alki Beach' }).click();

  await page.reload();
  await expect(page.getByRole('button', { name: 'Rotating 2 spots' })).toBeVisible();

  await expect(page.getByRole('heading', { name: /Alki Beach.*next boat/ })).toBeVisible();
});
