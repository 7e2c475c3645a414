import { expect, type Page } from '@playwright/test';
import type { BoatChanges } from '../../dev/fakes/boat/simulated-boat';
import type { BoatRemote } from '../../dev/fakes/boat/simulated-location';
import type { AppDriver } from './app-driver';

declare const simulatedBoat: BoatRemote;

/** Open water off West Point, Seattle. */
export const OPEN_WATER = { lat: 47.68, lon: -122.455 };

/** Moves or steers the simulated boat. It then reports one fix a second, also across `advanceClock`. */
export async function steerBoat(page: Page, changes: BoatChanges) {
  await page.evaluate((boatChanges) => simulatedBoat.steerBoat(boatChanges), changes);
}

export async function denyBoatPermission(page: Page) {
  await page.evaluate(() => simulatedBoat.denyPermission());
}

/** Takes a subscriber from the first step of /on-water to the plotter, with the boat's own controls hidden. */
export async function startRide({ page }: AppDriver, boat: BoatChanges = OPEN_WATER) {
  const continueButton = page.getByRole('button', { name: 'Continue' });
  const safetyButton = page.getByRole('button', { name: 'I’ll keep clear' });
  await expect(continueButton.or(safetyButton)).toBeVisible();
  if (await continueButton.isVisible()) await continueButton.click();
  await page.evaluate(() => simulatedBoat.hidePanel());
  await steerBoat(page, boat);
  await safetyButton.click();
  await expect(page.getByRole('img', { name: /^Plotter/ })).toBeVisible();
}

export async function setPhoneLocked(page: Page, isLocked: boolean) {
  await page.evaluate((value) => simulatedBoat.setPhoneLocked(value), isLocked);
}

export async function selectTheme(page: Page, name: 'Sun' | 'Dark' | 'Night') {
  await page.getByRole('button', { name: 'Display and sound' }).click();
  await page.getByRole('radio', { name }).click();
  await page.getByRole('button', { name: 'Display and sound' }).click();
}

export async function holdToEnd(page: Page) {
  const button = page.getByRole('button', { name: 'Hold to end' });
  await button.hover();
  await page.mouse.down();
  await expect(button).toBeHidden();
  await page.mouse.up();
}
