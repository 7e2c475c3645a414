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
    await page.request.put(`${API_URL}/account/password`, {
      headers: await signInOtherDevice(page),
      data: { currentPassword: PASSWORD, newPassword: 'another password' },
    });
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

test('a deletion whose response is lost is reported as done', async ({ app, page }) => {
  const { headers } = await createSignedInAccount(page);
  await app.open('/settings/account', { spots: [WEST_POINT] });
  await expect.poll(() => getAccountSpotNames(page, headers)).toEqual(['West Point']);
  await page.request.delete(`${API_URL}/account`, { headers });

  await page.getByRole('button', { name: 'Delete account' }).click();

  await expect(page.getByText('Account deleted')).toBeVisible();
});

test('two accounts on one device each keep their own spots', async ({ app, page }) => {
  const kai = await createSignedInAccount(page);
  const noa = await page.request.post(`${API_URL}/auth/signup`, {
    data: { handle: 'noa', password: PASSWORD },
  });
  const noaHeaders = { authorization: `Bearer ${(await noa.json()).token}` };
  await page.request.put(`${API_URL}/spots`, { headers: noaHeaders, data: { spots: [ALKI_BEACH] } });
  await app.open('/settings', { spots: [WEST_POINT] });
  await expect.poll(() => getAccountSpotNames(page, kai.headers)).toEqual(['West Point']);

  for (const [handle, spotName, hiddenName] of [
    ['noa', 'Alki Beach', 'West Point'],
    ['kai', 'West Point', 'Alki Beach'],
  ] as const) {
    await page.getByRole('tab', { name: 'Settings' }).click();
    await page.getByRole('button', { name: /^Account / }).click();
    await page.getByRole('button', { name: 'Sign out' }).click();
    await page.getByRole('button', { name: 'Sign in', exact: true }).click();
    await submitSignIn(page, handle);
    await page.getByRole('tab', { name: 'Spots' }).click();
    await expect(page.getByText(spotName)).toBeVisible();
    await expect(page.getByText(hiddenName)).toBeHidden();
  }

  expect(await getAccountSpotNames(page, noaHeaders)).toEqual(['Alki Beach']);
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
