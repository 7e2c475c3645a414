import { readFile } from 'node:fs/promises';
import { expect, test } from './support/fixtures';
import { ALKI_BEACH, WEST_POINT } from './support/spots';
import { injectWake } from './support/subscription';

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;
/** 8 PM in Seattle. */
const THURSDAY_NIGHT = '2027-01-15T04:00:00Z';
/** 8 PM in Seattle, before the clocks go forward on Sunday. */
const THURSDAY_BEFORE_CLOCK_CHANGE = '2027-03-12T04:00:00Z';
/** The correction keeps the sample ferries' wakes above the penalty for any but a blown-out wind. */
const FERRY_SPOT = { ...ALKI_BEACH, correction: 3 };

test.describe('on a Thursday night', () => {
  test.use({ hasSampleData: true, startTime: THURSDAY_NIGHT });

  test('a rider plans Saturday and finds the reminder listed', async ({ app, page }) => {
    await app.open(`/spots/${FERRY_SPOT.id}`, { spots: [FERRY_SPOT] });
    await page.getByRole('button', { name: /^Saturday: scores/ }).click();
    await page.getByRole('button', { name: 'Remind me', exact: true }).click();
    await expect(page.getByRole('button', { name: 'Reminder set' })).toBeVisible();
    await page.goto('/settings/reminders');
    await expect(page.getByRole('button', { name: /Cancel the reminder for Sat/ })).toBeVisible();
  });

  test('the plan opens offline the next morning, with its age', async ({ app, page }) => {
    await app.open('/spots', { spots: [FERRY_SPOT] });
    await expect(page.getByText('Best this week')).toBeVisible();
    await app.setOffline(true);
    await app.advanceClock(12 * HOUR_MS);
    await page.goto(`/day/${FERRY_SPOT.id}?date=2027-01-16`);
    await expect(page.getByText('Plan from 12 h ago')).toBeVisible();
    await expect(page.getByText(/^To Seattle, leaving/).first()).toBeVisible();
  });
});

test.describe('before a clock change', () => {
  test.use({ hasSampleData: true, startTime: THURSDAY_BEFORE_CLOCK_CHANGE });

  test("the calendar file has Sunday's window in daylight time", async ({ app, page }) => {
    await app.open(`/day/${FERRY_SPOT.id}?date=2027-03-14`, { spots: [FERRY_SPOT] });
    const heading = await page.getByRole('heading', { name: /Best window/i }).textContent();
    const download = page.waitForEvent('download');
    await page.getByRole('button', { name: 'Add to calendar' }).click();
    const [, utcHour] = /DTSTART:\d+T(\d\d)/.exec(await readFile(await (await download).path(), 'utf8'))!;
    const pacificDaylightHour = (Number(utcHour) + 24 - 7) % 12 || 12;
    expect(heading).toMatch(new RegExp(`· ${pacificDaylightHour} `));
  });
});

test('a reminder notifies at the time to leave', async ({ app, page }) => {
  const spot = { ...WEST_POINT, travelMinutes: 10 };
  await injectWake(app, spot, 25);
  await app.open(`/spots/${spot.id}`, { spots: [spot] });
  await expect(page.getByText(/^Leave by 2:1\d PM/).last()).toBeVisible();
  await page.getByRole('button', { name: 'Remind me' }).click();
  await expect(page.getByRole('button', { name: 'Reminder set' })).toBeVisible();
  await app.advanceClock(16 * MINUTE_MS);
  await expect(page.getByText('Time to leave for West Point')).toBeVisible();
});

test("a shared wake's link opens the preview of its pin", async ({ app, page }) => {
  await injectWake(app, WEST_POINT, 25);
  await app.open(`/spots/${WEST_POINT.id}`, { spots: [WEST_POINT] });
  await expect(page.getByText('Coming up')).toBeVisible();
  const messages: string[] = [];
  page.on('dialog', (dialog) => {
    messages.push(dialog.message());
    void dialog.accept();
  });
  await page.getByRole('button', { name: 'Share' }).click();
  await expect
    .poll(() => messages)
    .toEqual([
      expect.stringContaining('can see exactly where West Point is'),
      expect.stringContaining('Wake at West Point, Sun 2:2'),
    ]);
  await page.goto(messages[1]!.split('\n').at(-1)!);
  await expect(page.getByText(/1\swake\sin\sthe\snext/)).toBeVisible();
});
