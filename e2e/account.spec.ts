import type { Page } from '@playwright/test';
import {
  createSignedInAccount,
  createTwelveSpots,
  PASSWORD,
  signInOtherDevice,
  submitSignIn,
} from './support/account';
import { API_URL } from './support/addresses';
import { expect, test } from './support/fixtures';
import { ALKI_BEACH, FAY_BAINBRIDGE, WEST_POINT } from './support/spots';

async function getAccountSpotNames(page: Page, headers: Record<string, string>): Promise<string[]> {
  const { spots } = await (await page.request.get(`${API_URL}/spots`, { headers })).json();
  return spots.map(({ name }: { name: string }) => name);
}

test.beforeEach(({ page }) => void page.on('dialog', (dialog) => dialog.accept()));

test.describe('after the account is deleted', () => {
  test.beforeEach(async ({ app, page }) => {
    await app.open('/settings', { spots: [WEST_POINT] });
    await page.getByRole('button', { name: 'Create account' }).click();
    await page.getByRole('textbox', { name: 'Handle' }).fill('Kai');
    await page.getByLabel('Password', { exact: true }).fill(PASSWORD);
    await page.getByRole('button', { name: 'Create account' }).click();
    await page.getByRole('button', { name: 'Account Kai' }).click();
    await page.getByRole('button', { name: 'Delete account' }).click();
    await expect(page.getByRole('button', { name: 'Sign in', exact: true })).toBeVisible();
  });

  test('acceptance 12: sign-in fails', async ({ page }) => {
    await page.getByRole('button', { name: 'Sign in', exact: true }).click();
    await submitSignIn(page, 'Kai');

    await expect(page.getByText('Wrong handle or password')).toBeVisible();
  });

  test('the spots stay on the device', async ({ page }) => {
    await page.getByRole('tab', { name: 'Spots' }).click();
    await page.reload();

    await expect(page.getByText('West Point')).toBeVisible();
  });
});

test('a spot that another device deleted stays deleted after an offline start', async ({ app, page }) => {
  const { headers } = await createSignedInAccount(page);
  await app.open('/spots', { spots: [WEST_POINT, ALKI_BEACH] });
  await expect.poll(() => getAccountSpotNames(page, headers)).toEqual(['West Point', 'Alki Beach']);
  await app.setOffline(true);
  await page.request.put(`${API_URL}/spots`, {
    headers: await signInOtherDevice(page),
    data: { spots: [FAY_BAINBRIDGE], deletedIds: [ALKI_BEACH.id] },
  });
  await page.reload();
  await expect(page.getByText('Alki Beach')).toBeVisible();

  await app.setOffline(false);

  await expect(page.getByText('Fay Bainbridge')).toBeVisible();
  await expect(page.getByText('Alki Beach')).toBeHidden();
  expect(await getAccountSpotNames(page, headers)).toEqual(['West Point', 'Fay Bainbridge']);
});

test('the user chooses when the merged spots exceed twelve', async ({ app, page }) => {
  const { headers } = await createSignedInAccount(page);
  await page.request.put(`${API_URL}/spots`, { headers, data: { spots: createTwelveSpots() } });
  await app.open('/settings', { spots: [WEST_POINT] });

  await page.getByRole('button', { name: 'Choose' }).click();
  await page.getByRole('switch', { name: 'West Point' }).click();
  await page.getByRole('switch', { name: 'Beach 12' }).click();
  await page.getByRole('button', { name: 'Done' }).click();

  await expect
    .poll(async () => (await getAccountSpotNames(page, headers)).slice(10))
    .toEqual(['Beach 11', 'West Point']);
});

test.describe('a revoked session', () => {
  test.beforeEach(async ({ app, page }) => {
    await createSignedInAccount(page);
    await page.request.delete(`${API_URL}/account`, { headers: await signInOtherDevice(page) });
    await app.open('/spots', { spots: [WEST_POINT] });
  });

  test('signs the rider out', async ({ page }) => {
    await expect(page.getByText('You were signed out')).toBeVisible();
  });

  test('leaves the spots on the device', async ({ page }) => {
    await page.getByText('You were signed out').waitFor();

    await expect(page.getByText('West Point')).toBeVisible();
  });
});

test('feedback written offline is sent after a restart', async ({ app, page }) => {
  await app.setOffline(true);
  await app.open('/feedback');
  await page.getByRole('textbox', { name: 'Message' }).fill('More ferries, please');
  await page.getByRole('button', { name: 'Send' }).click();
  await expect(page.getByText('Saved to send later')).toBeVisible();
  await page.goto('/settings');
  await expect(page.getByText('1 waiting')).toBeVisible();

  await app.setOffline(false);

  await expect(page.getByText('Up to date')).toBeVisible();
});
