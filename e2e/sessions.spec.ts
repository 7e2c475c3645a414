import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { OPEN_WATER, startRide } from './support/boat';
import { expect, test } from './support/fixtures';
import { endRide, openAsSubscriber, rideFor, startRecordedRide } from './support/sessions';

/** 400 ft from the side of a hull with a beam of 42 m. */
const TRACK_DISTANCE_M = 400 * 0.3048 + 21;

async function expectRiderCount(page: Page, count: number) {
  await page.goto('/');
  await page.getByRole('button', { name: /^List the .* in view/ }).click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /Pacific Trial/ })
    .click();
  await expect(page.getByText(`RIDDEN BY ${count}`)).toBeVisible();
}

async function openPublicList(page: Page) {
  await page.goto('/log');
  await page.getByText('Public', { exact: true }).click();
}

test.beforeEach(async ({ app, page }) => {
  page.on('dialog', (dialog) => dialog.accept());
  await openAsSubscriber(app);
});

test.describe('acceptance 10: a tick on a wake met at 400 ft', () => {
  test.beforeEach(async ({ app, page }) => {
    await startRecordedRide(app, 0);
    await app.postControl('/feed/ships', { ...OPEN_WATER, distanceM: TRACK_DISTANCE_M, passInMinutes: 1 });
    await rideFor(app, 3);
    await endRide(page);
    await expect(page.getByText(/400\sft\soff/)).toBeVisible();
  });

  test('is VERIFIED', async ({ page }) => {
    await page.getByRole('checkbox', { name: 'Rode it: Pacific Trial' }).click();

    await expect(page.getByText('Verified', { exact: true })).toBeVisible();
  });

  test('raises RIDDEN BY by 1', async ({ page }) => {
    const summaryUrl = page.url();
    await expectRiderCount(page, 0);

    await page.goto(summaryUrl);
    await page.getByRole('checkbox', { name: 'Rode it: Pacific Trial' }).click();
    await page.getByText('Verified', { exact: true }).waitFor();

    await expectRiderCount(page, 1);
  });
});

test('acceptance 12: a public session is gone after the account is deleted', async ({ app, page }) => {
  await startRecordedRide(app, 20);
  await rideFor(app, 3);
  await endRide(page);
  await page.getByRole('switch', { name: 'Public' }).click();
  await expect(page.getByRole('switch', { name: 'Public' })).toBeEnabled();
  await openPublicList(page);
  await page.getByRole('button', { name: /kai/ }).click();
  await expect(page.getByText(/left out of its map/)).toBeVisible();
  const publicUrl = page.url();

  await page.goto('/settings/account');
  await page.getByRole('button', { name: 'Delete account' }).click();
  await expect(page.getByRole('button', { name: 'Delete account' })).toBeHidden();

  await openPublicList(page);
  await expect(page.getByText('No public sessions yet')).toBeVisible();
  await page.goto(publicUrl);
  await expect(page.getByText('Session not available')).toBeVisible();
});

test('a recording that resumes after a kill keeps its whole track', async ({ app, page }) => {
  await startRecordedRide(app, 0);
  await rideFor(app, 2);
  await page.goto('/log');
  await page.getByRole('button', { name: 'Resume' }).click();
  await startRide(app, { ...OPEN_WATER, speedKn: 0 });
  await rideFor(app, 1);
  await endRide(page);
  await expect(page.getByText('No wakes met')).toBeVisible();

  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Export GPX' }).click();
  const gpx = await readFile(await (await download).path(), 'utf8');
  expect(gpx.match(/<trkpt/g)!.length).toBeGreaterThanOrEqual(180);
});

test('a recording that ends offline uploads later', async ({ app, page }) => {
  await startRecordedRide(app, 0);
  await rideFor(app, 1);
  await app.setOffline(true);
  await endRide(page);
  await expect(page.getByText('Wakes will follow')).toBeVisible();

  await app.setOffline(false);
  await page.reload();

  await expect(page.getByText('No wakes met')).toBeVisible();
});
