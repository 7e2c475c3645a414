import { createSignedInAccount, PASSWORD, submitSignIn } from './support/account';
import { API_URL } from './support/addresses';
import type { AppDriver } from './support/app-driver';
import { expect, test } from './support/fixtures';
import { createSpot, WEST_POINT } from './support/spots';
import { getDeliveredPushes, injectWake, openWithAlertsOn, waitForUploads } from './support/subscription';

const MINUTE_MS = 60_000;
/** No lane passes here, so the forecast keeps an injected ship on its straight course and its arrival exact. */
const LA_PUSH = createSpot('La Push', 47.9, -124.655);
const GULF_SPIRIT = { name: 'GULF SPIRIT', mmsi: 366000001 };

function getNotification({ page }: AppDriver) {
  return page.getByRole('region', { name: 'Notification' });
}

function changeRule(app: AppDriver, action: () => Promise<unknown>) {
  return waitForUploads(app, ['/alerts/rules'], action);
}

/** Advances in steps that are short enough for the feed to stay live. */
async function runAlertCycles(app: AppDriver, cycleCount: number) {
  for (let cycle = 0; cycle < cycleCount; cycle++) await app.advanceClock(4 * MINUTE_MS);
}

test('a new rule asks for quality 5 with a lead of 20 min', async ({ app, page }) => {
  await openWithAlertsOn(app, LA_PUSH);
  await expect(page.getByRole('radio', { name: 'Quality 5 of 10' })).toBeChecked();
  await expect(page.getByRole('checkbox', { name: '20 minutes before' })).toBeChecked();
});

test('acceptance 5: a single push arrives 20 min before arrival', async ({ app, page }) => {
  await openWithAlertsOn(app, LA_PUSH);
  await injectWake(app, LA_PUSH, 23);
  await app.advanceClock(2 * MINUTE_MS);
  expect(await getDeliveredPushes(app)).toEqual([]);

  await app.advanceClock(MINUTE_MS + 1000);
  await expect(getNotification(app)).toContainText(/2:2\d PM, in 20 min · La Push/);
  await expect(getNotification(app)).toContainText(/Quality 7 wake, about 1\.[34] ft, from Pacific Trial/);
  await page.getByRole('button', { name: 'Dismiss notification' }).click();
  await runAlertCycles(app, 5);
  expect(await getDeliveredPushes(app)).toHaveLength(1);
});

test('acceptance 5: no push arrives during quiet hours', async ({ app, page }) => {
  await openWithAlertsOn(app, LA_PUSH);
  await page.getByRole('button', { name: 'Quiet hours' }).click();
  await changeRule(app, () => page.getByLabel('Quiet hours start').fill('14:00'));
  await injectWake(app, LA_PUSH, 23);
  await runAlertCycles(app, 5);
  expect(await getDeliveredPushes(app)).toEqual([]);
});

test('acceptance 6: with a daily limit of 1, a second ship sends no push', async ({ app, page }) => {
  await openWithAlertsOn(app, WEST_POINT);
  const lowerButton = page.getByRole('button', { name: 'Lower the daily limit' });
  for (let limit = 6; limit > 1; limit--) await changeRule(app, () => lowerButton.click());
  await injectWake(app, WEST_POINT, 19);
  await expect(getNotification(app)).toContainText('Pacific Trial');

  await injectWake(app, WEST_POINT, 21, GULF_SPIRIT);
  await runAlertCycles(app, 5);
  expect(await getDeliveredPushes(app)).toHaveLength(1);
});

test.describe('acceptance 7: "Mute ship"', () => {
  test.beforeEach(async ({ app, page }) => {
    await openWithAlertsOn(app, WEST_POINT);
    await changeRule(app, () => page.getByRole('checkbox', { name: '10 minutes before' }).click());
    await injectWake(app, WEST_POINT, 19, GULF_SPIRIT);
    await waitForUploads(app, ['/alerts/muted-ships'], () =>
      page.getByRole('button', { name: 'Mute ship' }).click(),
    );
  });

  test('lists the ship as muted', async ({ page }) => {
    await expect(page.getByRole('button', { name: 'Unmute Gulf Spirit' })).toBeVisible();
  });

  test('stops the alerts for that ship only', async ({ app }) => {
    await injectWake(app, WEST_POINT, 19);
    await runAlertCycles(app, 4);
    const shipNames = (await getDeliveredPushes(app)).map(({ body }) => body.split('from ')[1]);
    expect(shipNames).toEqual(['Gulf Spirit', 'Pacific Trial', 'Pacific Trial']);
  });
});

test('a tap on an alert opens its spot', async ({ app, page }) => {
  await openWithAlertsOn(app, WEST_POINT);
  await injectWake(app, WEST_POINT, 19);
  await getNotification(app).getByText('West Point').click();
  await expect(page).toHaveURL(new RegExp(`/spots/${WEST_POINT.id}`));
});

test('a snooze made offline reaches the server after a restart', async ({ app, page }) => {
  await openWithAlertsOn(app, WEST_POINT);
  await injectWake(app, WEST_POINT, 19);
  await expect(getNotification(app)).toBeVisible();
  await app.setOffline(true);
  await page.getByRole('button', { name: 'Snooze pin 3h' }).click();
  await expect(page.getByText(/^Until 5:0\d PM/)).toBeVisible();

  await page.reload();
  await expect(page.getByText('Saved on this phone')).toBeVisible();
  await waitForUploads(app, [`/alerts/rules/${WEST_POINT.id}/snooze`], async () => {
    await app.setOffline(false);
    await page.reload();
  });
  await injectWake(app, WEST_POINT, 18, GULF_SPIRIT);
  expect(await getDeliveredPushes(app)).toHaveLength(1);
});

test('a filter set without an account applies to the alerts', async ({ app, page }) => {
  await openWithAlertsOn(app, WEST_POINT);
  await page.getByRole('button', { name: 'Spot filters' }).click();
  await changeRule(app, () => page.getByRole('radio', { name: 'South' }).click());
  await injectWake(app, WEST_POINT, 19);
  await injectWake(app, WEST_POINT, 19, { ...GULF_SPIRIT, cog: 180, distanceM: -1000 });
  expect(await getDeliveredPushes(app)).toMatchObject([{ body: expect.stringContaining('Gulf Spirit') }]);
});

test.describe('a rule whose plan has lapsed', () => {
  test.beforeEach(async ({ app, page }) => {
    await openWithAlertsOn(app, WEST_POINT);
    await app.postControl('/billing/lapse');
    await page.reload();
    await expect(page.getByText('Alerts are paused')).toBeVisible();
    await injectWake(app, WEST_POINT, 19);
  });

  test('sends no push', async ({ app }) => {
    expect(await getDeliveredPushes(app)).toEqual([]);
  });

  test('resumes on renewal', async ({ app, page }) => {
    await page.getByRole('button', { name: 'Renew' }).click();
    await page.getByRole('button', { name: 'Subscribe' }).click();
    await expect(page.getByRole('switch', { name: 'Alerts' })).toBeChecked();
    await app.advanceClock(MINUTE_MS);
    await expect(getNotification(app)).toContainText('Pacific Trial');
  });
});

test('paying from the Alerts switch turns alerts on, although the first upload of the receipt fails', async ({
  app,
  page,
}) => {
  await app.open(`/alerts/${WEST_POINT.id}`, { spots: [WEST_POINT] });
  await page.route('**/subscription/receipts', (route) => route.abort());
  await page.getByRole('switch', { name: 'Alerts' }).click();
  await page.getByRole('button', { name: 'Subscribe' }).click();
  await expect(page.getByText('The store has your purchase')).toBeVisible();

  await page.unroute('**/subscription/receipts');
  await waitForUploads(app, ['/alerts/rules', '/alerts/device'], () => page.goto(`/alerts/${WEST_POINT.id}`));

  await injectWake(app, WEST_POINT, 19);
  await expect(getNotification(app)).toContainText('Pacific Trial');
});

test.describe('after a subscriber signs out', () => {
  test.beforeEach(async ({ app, page }) => {
    await createSignedInAccount(page);
    await openWithAlertsOn(app, WEST_POINT);
    await page.goto('/settings/account');
    page.once('dialog', (dialog) => dialog.accept());
    await waitForUploads(app, ['/alerts/rules'], () =>
      page.getByRole('button', { name: 'Sign out' }).click(),
    );
  });

  test('alerts continue on the device', async ({ app }) => {
    await injectWake(app, WEST_POINT, 19);
    expect(await getDeliveredPushes(app)).toHaveLength(1);
  });

  test('they end when another account signs in', async ({ app, page }) => {
    await page.request.post(`${API_URL}/auth/signup`, { data: { handle: 'noa', password: PASSWORD } });
    await page.goto('/sign-in');
    await waitForUploads(app, ['/alerts/rules'], () => submitSignIn(page, 'noa'));

    await injectWake(app, WEST_POINT, 19);
    expect(await getDeliveredPushes(app)).toEqual([]);
  });
});
