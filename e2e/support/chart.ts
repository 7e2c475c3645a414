import type { Page } from '@playwright/test';
import type { AppDriver } from './app-driver';
import { WEST_POINT } from './spots';

export function getMapMarker(page: Page, name: string) {
  return page.getByTestId('map').getByRole('button', { name });
}

/** Adds a southbound cargo ship that is 8 min short of passing 2 km west of West Point. `overrides` are fields of the feed's ship request. */
export async function injectPassingShip(app: AppDriver, overrides: object = {}) {
  const { lat, lon } = WEST_POINT;
  await app.postControl('/feed/ships', {
    name: 'PACIFIC MERIDIAN',
    lat,
    lon,
    cog: 180,
    distanceM: -2000,
    passInMinutes: 8,
    ...overrides,
  });
}
