import { expect, test } from '../support/fixtures';
import { createSpot, UNCOVERED_SPOT, WEST_POINT } from '../support/spots';
import { injectWake, openWithAlertsOn } from '../support/subscription';

test('paywall and subscription', async ({ app, page }) => {
  await app.open('/settings/subscription');
  await expect(page.getByText('Your plan', { exact: true })).toBeVisible();
  await app.saveScreenshot('subscription-free');
  await page.getByRole('button', { name: 'See plans' }).click();
  await expect(page.getByText('$2.99')).toBeVisible();
  await app.saveScreenshot('paywall', ['small', 'tablet', 'tall-large-text', 'small-large-text']);

  await app.postControl('/billing/outcome', { outcome: 'fail' });
  await page.getByRole('button', { name: 'Subscribe' }).click();
  await expect(page.getByText('didn’t go through')).toBeVisible();
  await app.saveScreenshot('paywall-failed');

  await app.postControl('/billing/outcome', { outcome: 'unreachable' });
  await page.reload();
  await expect(page.getByText('Can’t reach the store')).toBeVisible();
  await app.saveScreenshot('paywall-unreachable');

  await app.postControl('/billing/outcome', { outcome: 'succeed' });
  await page.route('**/dev/store/plans', (route) => route.fulfill({ json: [] }), { times: 1 });
  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(page.getByText('Plans are not on sale yet').last()).toBeVisible();
  await app.saveScreenshot('paywall-not-on-sale', ['small-large-text']);

  await page.route('**/subscription/receipts', (route) => route.abort());
  await page.reload();
  await page.getByRole('button', { name: 'Subscribe' }).click();
  await expect(page.getByText('The store has your purchase')).toBeVisible();
  await app.saveScreenshot('paywall-waiting');

  await page.unroute('**/subscription/receipts');
  await page.goto('/settings/subscription');
  await expect(page.getByRole('heading', { name: 'Basic plan' })).toBeVisible();
  await app.saveScreenshot('subscription-active');

  await page.getByRole('button', { name: 'Change plan' }).click();
  await expect(page.getByText('Your current plan')).toBeVisible();
  await app.saveScreenshot('paywall-subscribed');

  await app.postControl('/billing/lapse');
  await page.goto('/settings/subscription');
  await expect(page.getByText('Your plan has ended')).toBeVisible();
  await app.saveScreenshot('subscription-lapsed', ['tall-large-text']);

  await app.stallRequests('/dev/store/');
  await page.getByRole('button', { name: 'Renew' }).click();
  await app.saveScreenshot('paywall-loading');
});

test('alert settings of a subscriber', async ({ app, page }) => {
  await openWithAlertsOn(app, { ...WEST_POINT, travelMinutes: 25 });
  await injectWake(app, WEST_POINT, 19, { name: 'GULF SPIRIT' });
  await expect(page.getByRole('button', { name: 'Mute ship' })).toBeVisible();
  await app.saveScreenshot('alerts-notification');
  await page.getByRole('button', { name: 'Mute ship' }).click();
  await app.advanceClock(10_000);
  await page.getByRole('checkbox', { name: '45 minutes before' }).click();
  await app.saveScreenshot('alerts', ['small', 'tablet', 'small-large-text']);

  await page.getByRole('button', { name: 'Quiet hours' }).click();
  await app.saveScreenshot('alerts-quiet-hours', ['small-large-text']);
  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('button', { name: 'Snooze' }).click();
  await app.saveScreenshot('alerts-snooze', ['large-text', 'small-large-text']);

  await app.setOffline(true);
  await page.getByRole('button', { name: '3 hours' }).click();
  await app.advanceClock(20_000);
  await expect(page.getByText('Saved on this phone')).toBeVisible();
  await app.saveScreenshot('alerts-offline');

  await app.setOffline(false);
  await app.postControl('/feed/silence');
  await app.advanceClock(6 * 60_000);
  await expect(page.getByText('New alerts are on hold')).toBeVisible();
  await app.saveScreenshot('alerts-delayed');

  await app.postControl('/push/permission', { answer: 'deny' });
  await page.reload();
  await expect(page.getByText('Notifications are off')).toBeVisible();
  await app.saveScreenshot('alerts-denied');

  await app.postControl('/billing/lapse');
  await page.reload();
  await expect(page.getByText('Alerts are paused')).toBeVisible();
  await app.saveScreenshot('alerts-lapsed', ['tall-large-text']);
});

test('alert settings without a plan, and spot filters', async ({ app, page }) => {
  const longNameSpot = createSpot('The sandbar north of West Point Light 40', WEST_POINT.lat, WEST_POINT.lon);
  await app.open(`/alerts/${longNameSpot.id}`, {
    spots: [longNameSpot, UNCOVERED_SPOT],
    stores: { units: { height: 'm', speed: 'km/h', distance: 'km' } },
  });
  await expect(page.getByRole('button', { name: 'See plans' })).toBeVisible();
  await app.saveScreenshot('alerts-unsubscribed', ['small']);

  await page.getByRole('button', { name: 'Spot filters' }).click();
  await page.getByRole('radio', { name: 'South' }).click();
  await page.getByRole('switch', { name: 'Skip high tides' }).click();
  await page.getByRole('switch', { name: 'Skip low tides' }).click();
  await app.saveScreenshot('filters', ['small', 'tall-large-text', 'small-large-text']);

  await page.goto(`/alerts/${UNCOVERED_SPOT.id}`);
  await expect(page.getByText('No ships are tracked here')).toBeVisible();
  await app.saveScreenshot('alerts-uncovered', ['large-text']);
});
