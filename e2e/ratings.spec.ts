import { createSignedInAccount } from './support/account';
import { API_URL } from './support/addresses';
import type { AppDriver } from './support/app-driver';
import { expect, test } from './support/fixtures';
import { advanceMinutes, injectShipAtWestPoint, setLateMinutes, setScore } from './support/ratings';
import { WEST_POINT } from './support/spots';

async function openChartWithShip(app: AppDriver) {
  await injectShipAtWestPoint(app, 6);
  await app.open('/', { spots: [WEST_POINT] });
  await expect(app.page.getByText(/^Pacific Meridian · /)).toBeVisible();
}

test('acceptance 8: a rating is asked for 15 min after the arrival', async ({ app, page }) => {
  await openChartWithShip(app);

  await advanceMinutes(app, 19);
  await expect(page.getByText('How was the wave?')).toBeHidden();
  await advanceMinutes(app, 3);

  await expect(page.getByText('How was the wave?')).toBeVisible();
});

test('acceptance 8: a rating changes the correction', async ({ app, page }) => {
  const { headers } = await createSignedInAccount(page);
  await openChartWithShip(app);
  await advanceMinutes(app, 22);

  await page.getByRole('button', { name: 'Rate', exact: true }).click();
  for (const label of ['Size', 'Shape', 'Length of ride']) await setScore(page, label, 10);
  await page.getByRole('button', { name: 'Submit rating' }).click();

  await expect(page.getByText('Wakes at West Point are now forecast 4% bigger than before.')).toBeVisible();
  const { spots } = await (await page.request.get(`${API_URL}/spots`, { headers })).json();
  expect(spots[0].correction).toBeCloseTo(0.9 + 0.1 * (10 / 7));
});

test('a reminder opens the rating', async ({ app, page }) => {
  await openChartWithShip(app);
  await page.getByRole('tab', { name: 'Settings' }).click();
  const reminders = page.getByRole('switch', { name: 'Rating reminders' });
  await reminders.click();
  await expect(reminders).toBeChecked();

  await advanceMinutes(app, 22);
  await page.getByText('How was the wave at West Point?').click();

  await expect(page.getByRole('button', { name: 'Sign in to rate' })).toBeVisible();
});

test('a wave that came 4 min late shifts the next forecast until the times are reset', async ({
  app,
  page,
}) => {
  await createSignedInAccount(page);
  await openChartWithShip(app);
  await advanceMinutes(app, 22);
  await page.getByRole('button', { name: 'Rate', exact: true }).click();
  await setLateMinutes(page, 4);
  await page.getByRole('button', { name: 'Submit rating' }).click();
  await expect(page.getByText('Times here are 4 min later than standard.')).toBeVisible();

  await injectShipAtWestPoint(app, 10.5, 'NORTHERN AURORA');
  await page.goto(`/spots/${WEST_POINT.id}`);
  await expect(page.getByText(/in\s1[45]\smin/).last()).toBeVisible();

  page.once('dialog', (dialog) => dialog.accept());
  await page.getByRole('button', { name: 'Reset times' }).click();
  await expect(page.getByText(/in\s1[01]\smin/).last()).toBeVisible();
});
