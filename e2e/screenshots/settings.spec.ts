import { createSignedInAccount, createTwelveSpots, submitSignIn } from '../support/account';
import { API_URL } from '../support/addresses';
import { expect, test } from '../support/fixtures';
import { ALKI_BEACH, WEST_POINT } from '../support/spots';

test('settings, signed out', async ({ app, page }) => {
  await app.open('/settings', { spots: [WEST_POINT] });
  await expect(page.getByText('Up to date')).toBeVisible();
  await app.saveScreenshot('settings-signed-out', ['small', 'tablet', 'tall-large-text', 'small-large-text']);

  for (const name of ['Uploads', 'Units', 'Widgets', 'Safety', 'Privacy', 'Data credits', 'Problem log']) {
    await page.getByRole('button', { name }).click();
    await app.saveScreenshot(`settings-${name.toLowerCase().replace(' ', '-')}`, ['large-text']);
    await page.goBack();
  }

  await page.getByRole('button', { name: 'Sign in' }).click();
  await submitSignIn(page, 'nobody');
  await expect(page.getByText('Wrong handle or password')).toBeVisible();
  await app.saveScreenshot('sign-in-refused', ['small', 'small-large-text']);
  await app.setOffline(true);
  await submitSignIn(page, 'kai');
  await expect(page.getByText(/^Can’t reach Wakefront/)).toBeVisible();
  await app.saveScreenshot('sign-in-offline');
  await page.getByRole('button', { name: 'Create an account' }).click();
  await app.saveScreenshot('sign-up', ['small', 'tall-large-text']);
});

test('settings, signed in', async ({ app, page }) => {
  const { headers } = await createSignedInAccount(page, 'kai_of_the_salish');
  await page.request.put(`${API_URL}/spots`, { headers, data: { spots: createTwelveSpots() } });
  await app.open('/settings', { spots: [WEST_POINT, ALKI_BEACH] });
  await expect(page.getByRole('button', { name: 'Choose' })).toBeVisible();
  await app.saveScreenshot('settings-signed-in', ['large-text']);

  await page.getByRole('button', { name: 'Choose' }).click();
  await app.advanceClock(10_000);
  await app.saveScreenshot('choose-spots', ['large-text']);
  await page.goBack();
  await page.getByRole('button', { name: 'Account kai' }).click();
  await app.saveScreenshot('account', ['small', 'large-text']);
  await page.getByRole('button', { name: 'Change password' }).click();
  await page.getByLabel('Current password', { exact: true }).fill('not my password');
  await page.getByLabel('New password', { exact: true }).fill('a new password');
  await page.getByRole('button', { name: 'Change password' }).click();
  await expect(page.getByText('Wrong password')).toBeVisible();
  await app.saveScreenshot('change-password', ['small', 'large-text']);
  await page.goBack();

  await app.setOffline(true);
  page.once('dialog', (dialog) => dialog.accept());
  await page.getByRole('button', { name: 'Delete account' }).click();
  await expect(page.getByText(/^Deletion not confirmed/)).toBeVisible();
  await app.saveScreenshot('account-offline');

  await page.request.post(`${API_URL}/auth/signout`, { headers });
  await app.setOffline(false);
  await page.goto('/settings');
  await expect(page.getByText('You were signed out')).toBeVisible();
  await app.saveScreenshot('settings-session-revoked');
});

test('feedback and uploads', async ({ app, page }) => {
  await app.setOffline(true);
  const rejectedUpload = {
    id: 'rating',
    kind: 'rating',
    ownerId: null,
    key: null,
    label: 'Rating for Alki Beach',
    payload: {},
    createdAtMs: 0,
    refusal: 'This spot is no longer saved',
  };
  await app.open('/feedback?lat=21.274&lon=-157.828', {
    spots: [WEST_POINT],
    stores: { uploads: { uploads: [rejectedUpload] } },
  });
  await expect(page.getByRole('textbox', { name: 'Message' })).toBeVisible();
  await app.saveScreenshot('feedback-coverage', ['large-text']);

  await page.getByRole('button', { name: 'Remove location' }).click();
  await page.getByRole('button', { name: 'Send' }).click();
  await app.saveScreenshot('feedback-invalid', ['small', 'small-large-text']);
  await page.getByRole('textbox', { name: 'Message' }).fill('Cruise ships pass Waikiki every evening.');
  await page.getByRole('button', { name: 'Send' }).click();
  await expect(page.getByText('Saved to send later')).toBeVisible();
  await app.saveScreenshot('feedback-offline');

  await page.getByRole('button', { name: 'Done' }).click();
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Uploads' }).click();
  await app.saveScreenshot('uploads-waiting-and-refused', ['large-text']);
});

test('storage that cannot be read at start', async ({ app, page }) => {
  await page.addInitScript(() => {
    const { getItem } = Storage.prototype;
    Storage.prototype.getItem = function (key) {
      if (key === 'store/units' && !getItem.call(this, 'is-repaired')) throw new Error('disk I/O error');
      return getItem.call(this, key);
    };
    localStorage.setItem('store/units', '');
  });
  await app.seedStores([WEST_POINT]);
  await page.goto('/settings/problem-log');
  await expect(page.getByText('Can’t open your saved data')).toBeVisible();
  await app.saveScreenshot('storage-unreadable', ['small-large-text']);

  await page.evaluate(() => localStorage.setItem('is-repaired', 'true'));
  await expect(page.getByText('Read stored data')).toBeVisible();
  await app.saveScreenshot('problem-log', ['large-text']);
});

test('saving a spot twice', async ({ app, page }) => {
  const spot = { ...WEST_POINT, name: 'West Point, under the lighthouse, at low' };
  await app.open(`/new-spot?lat=${spot.lat}&lon=${spot.lon}`, { spots: [spot] });
  await expect(page.getByText(/^Already saved as/)).toBeVisible();
  await app.saveScreenshot('new-spot-already-saved', ['small', 'large-text']);
});

test('feedback without the location permission', async ({ app, page, context }) => {
  await context.grantPermissions([]);
  await app.open('/feedback');
  await page.getByRole('button', { name: 'Use my location' }).click();
  await expect(page.getByText(/name the place in your message/i)).toBeVisible();
  await app.saveScreenshot('feedback-location-denied');

  await page.getByRole('textbox', { name: 'Message' }).fill('More ferries, please.');
  await page.getByRole('button', { name: 'Send' }).click();
  await expect(page.getByText('Thanks, we got it')).toBeVisible();
  await app.saveScreenshot('feedback-sent');
});
