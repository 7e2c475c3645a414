import { expect, type Page } from '@playwright/test';
import { createSignedInAccount } from './account';
import type { AppDriver } from './app-driver';
import { holdToEnd, OPEN_WATER, startRide } from './boat';
import { createSpot } from './spots';
import { subscribe } from './subscription';

/** Opens /on-water as a signed-in subscriber whose chart is centered on `OPEN_WATER`. */
export async function openAsSubscriber(app: AppDriver) {
  await createSignedInAccount(app.page);
  await app.open('/paywall', { spots: [createSpot('Mid-channel', OPEN_WATER.lat, OPEN_WATER.lon)] });
  await subscribe(app, '/on-water');
}

/** Starts recording from a boat at `OPEN_WATER` that heads north. */
export async function startRecordedRide(app: AppDriver, speedKn: number) {
  await startRide(app, { ...OPEN_WATER, courseDeg: 0, speedKn });
  await app.page.getByRole('button', { name: 'Record', exact: true }).click();
}

/** Advances in steps, between which the boat reports its fixes. */
export async function rideFor(app: AppDriver, minutes: number) {
  for (let minute = 0; minute < minutes; minute += 1) await app.advanceClock(60_000);
}

export async function endRide(page: Page) {
  await holdToEnd(page);
  await expect(page.getByRole('img', { name: 'Map of the track' })).toBeVisible();
}
