import { expect, test } from '../support/fixtures';
import { ALKI_BEACH, createSpot, WEST_POINT } from '../support/spots';

test.use({ hasSampleData: true, hasSampleHistory: true, startTime: '2027-01-14T21:15:00Z' });

const FERRY_SPOT = {
  ...ALKI_BEACH,
  correction: 1.2,
  travelMinutes: 15,
  filters: { ...ALKI_BEACH.filters, maxTideFt: 9 },
};

test('the week, a day and reminders', async ({ app, page }) => {
  await app.open('/spots', { spots: [FERRY_SPOT, WEST_POINT] });
  await expect(page.getByText(/Best this week|at best/)).toBeVisible();
  await app.saveScreenshot('spots-best-of-week', ['small-large-text']);

  await page.goto(`/spots/${FERRY_SPOT.id}`);
  await page.getByRole('button', { name: 'Remind me' }).click();
  await app.saveScreenshot('leave-by', ['small', 'tall-large-text']);
  await page.getByRole('button', { name: /This week/ }).click();
  await app.saveScreenshot('week', ['small', 'tall-large-text']);
  await page.getByRole('button', { name: /^Saturday: scores/ }).click();
  await app.saveScreenshot('day', ['small', 'tablet', 'tall-large-text']);
  await page.getByRole('button', { name: 'Remind me', exact: true }).click();
  await expect(page.getByRole('button', { name: 'Reminder set' }).last()).toBeVisible();

  await page.goto('/settings/reminders');
  await app.saveScreenshot('reminders', ['small-large-text']);
  await page.goto(`/spots/${FERRY_SPOT.id}`);
  await page.getByRole('button', { name: /Time to get there/ }).click();
  await app.saveScreenshot('travel-time', ['small-large-text']);
});

test.describe('with no history or timetable', () => {
  test.use({ hasSampleData: false });

  test('the states of the week', async ({ app, page }) => {
    const spot = createSpot('The long beach behind the old lighthouse', WEST_POINT.lat, WEST_POINT.lon);
    await app.setOffline(true);
    await app.open(`/week/${spot.id}`, { spots: [spot] });
    await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
    await app.saveScreenshot('week-offline');
    await app.setOffline(false);
    await page.getByRole('button', { name: 'Retry' }).click();
    await expect(page.getByText('Too little to go on')).toBeVisible();
    await app.saveScreenshot('week-empty', ['small-large-text']);
  });
});
