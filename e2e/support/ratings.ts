import { expect, type Page } from '@playwright/test';
import type { AppDriver } from './app-driver';
import { WEST_POINT } from './spots';

export const MINUTE_MS = 60_000;

/** Injects a quality-7 ship whose wake reaches West Point in `arrivalInMinutes`. */
export async function injectShipAtWestPoint(
  app: AppDriver,
  arrivalInMinutes: number,
  name = 'PACIFIC MERIDIAN',
) {
  const { lat, lon } = WEST_POINT;
  await app.postControl('/feed/ships', {
    name,
    lat,
    lon,
    arrivalInMinutes,
    distanceM: 1000,
    lengthM: 300,
    sog: 18,
    cog: 0,
  });
}

/** Moves the clocks in steps that are short enough for the feed to stay live. */
export async function advanceMinutes(app: AppDriver, minutes: number) {
  for (let elapsed = 0; elapsed < minutes; elapsed += 2) {
    await app.advanceClock(Math.min(2, minutes - elapsed) * MINUTE_MS);
  }
}

export async function setScore(page: Page, label: string, score: number) {
  const slider = page.getByRole('slider', { name: label });
  // In a browser the slider measures itself after it mounts, and maps an earlier click to the wrong value.
  await expect(async () => {
    const { width, height } = (await slider.boundingBox())!;
    await slider.click({ position: { x: 1 + ((width - 2) * score) / 10, y: height / 2 } });
    await expect(slider).toHaveAttribute('aria-valuenow', String(score), { timeout: 2000 });
  }).toPass({ timeout: 30_000 });
}

export async function setLateMinutes(page: Page, lateMinutes: number) {
  // The first press gives "On time".
  for (let press = 0; press <= lateMinutes; press++) {
    await page.getByRole('button', { name: 'Raise the minutes late' }).click();
  }
}
