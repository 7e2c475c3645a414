import { expect, test } from './support/fixtures';
import { WEST_POINT } from './support/spots';

test('display mode resumes on its board after a restart', async ({ app, page }) => {
  await app.open('/settings', { spots: [WEST_POINT] });
  await page.getByRole('button', { name: 'Display mode' }).click();
  await page.getByRole('radio', { name: 'Tide' }).click();
  await expect(page.getByRole('heading', { name: /West Point.*tide/ })).toBeVisible();

  await page.goto('/');

  await expect(page.getByRole('heading', { name: /West Point.*tide/ })).toBeVisible();
});
