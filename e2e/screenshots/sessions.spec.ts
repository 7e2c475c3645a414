import { submitSignIn } from '../support/account';
import { OPEN_WATER } from '../support/boat';
import { expect, test } from '../support/fixtures';
import { openAsSubscriber, rideFor, startRecordedRide } from '../support/sessions';

test.describe('with sample sessions', () => {
  test.use({ hasSampleData: true, hasSampleHistory: true });

  test('log and summaries', async ({ app, page }) => {
    await app.open('/log');
    await expect(page.getByText('Keep a log of your rides')).toBeVisible();
    await app.saveScreenshot('log-signed-out', ['small-large-text']);
    await page.getByRole('button', { name: 'Sign in' }).click();
    await submitSignIn(page, 'subscriber');
    await expect(page.getByText('Sessions', { exact: true })).toBeVisible();
    await app.saveScreenshot('log', ['small', 'tablet', 'tall-large-text']);

    await page.getByRole('button', { name: /^Saturday/ }).click();
    await app.saveScreenshot('session-summary', ['small', 'tablet', 'tall-large-text', 'small-large-text']);
    await page.getByText('Delete session').scrollIntoViewIfNeeded();
    await app.saveScreenshot('session-summary-actions', ['large-text']);
    await page.getByRole('button', { name: 'Back' }).click();

    await page.getByText('Public', { exact: true }).click();
    await app.saveScreenshot('log-public');
    await page.getByRole('button', { name: /^Saturday/ }).click();
    await app.saveScreenshot('session-public');
    await page.getByRole('button', { name: 'Back' }).click();

    await page.getByRole('button', { name: /^Friday/ }).click();
    await page.getByText('Block this rider').scrollIntoViewIfNeeded();
    await app.saveScreenshot('session-public-actions');
    await page.getByText('Report session').click();
    await page.getByText('Dangerous riding').click();
    await app.saveScreenshot('session-report', ['small-large-text']);
    await page.getByRole('button', { name: 'Send report' }).click();
    await expect(page.getByText('Report sent. Thank you.')).toBeVisible();
    await page.getByText('Block this rider').click();
    await app.saveScreenshot('session-blocked');
    await page.getByRole('button', { name: 'Back' }).click();
    await expect(page.getByRole('button', { name: /^Friday/ })).toBeHidden();
    await app.saveScreenshot('log-public-blocked');
    await page.getByText('Blocked riders').click();
    await app.saveScreenshot('blocked-riders', ['small-large-text']);

    await app.setOffline(true);
    await page.goto('/log');
    await expect(page.getByText(/^Offline/)).toBeVisible();
    await app.saveScreenshot('log-offline', ['large-text']);
    await page.getByText('Public', { exact: true }).click();
    await app.saveScreenshot('log-error');
  });

  test('summary with missing parts', async ({ app, page }) => {
    await page.route('**/sessions/5e551000-*', async (route) => {
      if (route.request().resourceType() === 'document' || route.request().method() !== 'GET')
        return route.fallback();
      const response = await route.fetch();
      const session = await response.json();
      const getTime = (minute: number) =>
        new Date(Date.parse(session.startedAt) + minute * 60_000).toISOString();
      const completeness = {
        gaps: [
          { startedAt: getTime(4), endedAt: getTime(6) },
          { startedAt: getTime(20), endedAt: getTime(32) },
        ],
        unheardIntervals: [{ startedAt: getTime(0), endedAt: getTime(18) }],
        truncationReason: 'storage-full',
        clockOffsetMs: 180_000,
      };
      const changes = { completeness, durationS: session.durationS - 720, wakes: [], onWaveLines: [] };
      await route.fulfill({ response, json: { ...session, ...changes } });
    });
    await app.open('/log');
    await page.getByRole('button', { name: 'Sign in' }).click();
    await submitSignIn(page, 'subscriber');
    await page.getByRole('button', { name: /^Saturday/ }).click();
    await page.getByText('Times corrected').scrollIntoViewIfNeeded();
    await app.saveScreenshot('session-incomplete', ['small', 'small-large-text']);
  });
});

test('recorded session', async ({ app, page }) => {
  await openAsSubscriber(app);
  await page.goto('/log');
  await expect(page.getByText('No sessions yet')).toBeVisible();
  await app.saveScreenshot('log-empty');
  await page.getByText('Public', { exact: true }).click();
  await expect(page.getByText('No public sessions yet')).toBeVisible();
  await app.saveScreenshot('log-public-empty');
  await page.getByRole('button', { name: 'See my sessions' }).click();
  await page.getByRole('button', { name: 'Open on-water mode' }).click();
  await startRecordedRide(app, 10);
  await app.postControl('/feed/ships', { ...OPEN_WATER, distanceM: 80, cog: 180, passInMinutes: 2 });
  await rideFor(app, 4);
  await page.goto('/log');
  await expect(page.getByRole('button', { name: 'Finish' })).toBeVisible();
  // Closing the app during a ride raises the notification that warnings have stopped.
  await app.advanceClock(60_000);
  await page.getByRole('button', { name: 'Dismiss notification' }).click();
  await app.saveScreenshot('log-interrupted', ['small-large-text']);

  await app.setOffline(true);
  await page.getByRole('button', { name: 'Finish' }).click();
  await app.saveScreenshot('session-offline', ['tall-large-text']);
  await page.getByRole('button', { name: 'Back' }).click();
  await app.saveScreenshot('log-waiting');
  await page.getByRole('button', { name: /Waiting to upload/ }).click();
  await app.setOffline(false);
  await page.reload();
  await page.getByRole('checkbox').click();
  await expect(page.getByText(/^Not verified/)).toBeVisible();
  await app.saveScreenshot('session-not-verified', ['tall-large-text']);

  await page.goto('/sessions/5e551000-0000-4000-8000-000000000009');
  await expect(page.getByText('Session not available')).toBeVisible();
  await app.saveScreenshot('session-missing');
  await app.failRequests('/sessions');
  await page.reload();
  await expect(page.getByText('Can’t open this session')).toBeVisible();
  await app.saveScreenshot('session-error');
  await app.stallRequests('/sessions');
  await page.reload();
  await expect(page.getByRole('progressbar')).toBeVisible();
  await app.saveScreenshot('session-loading');

  await app.stallRequests('/public-sessions');
  await page.goto('/log');
  await page.getByText('Public', { exact: true }).click();
  await app.saveScreenshot('log-loading');
});
