import { expect } from '@playwright/test';
import type { Spot } from '../../src/spots/spot';
import { API_URL, CONTROL_URL } from './addresses';
import type { AppDriver } from './app-driver';

/** Buys the Basic plan on the paywall, then restarts the app at `path`. The app must have been opened. */
export async function subscribe({ page }: AppDriver, path = '/') {
  await page.goto('/paywall');
  await page.getByRole('button', { name: 'Subscribe' }).click();
  await expect(page.getByText('You’re on the Basic plan')).toBeVisible();
  await page.goto(path);
}

/** Runs `action`, and waits until the server has accepted a change to each of `paths`. */
export async function waitForUploads({ page }: AppDriver, paths: string[], action: () => Promise<unknown>) {
  const responses = paths.map((path) =>
    page.waitForResponse(
      (response) =>
        response.url().startsWith(API_URL + path) &&
        ['PUT', 'PATCH', 'DELETE'].includes(response.request().method()) &&
        response.ok(),
    ),
  );
  await Promise.all([...responses, action()]);
}

/** Opens the spot's Alert settings as a new subscriber, with alerts on: quality 5, 20 min before. */
export async function openWithAlertsOn(app: AppDriver, spot: Spot) {
  await app.open('/paywall', { spots: [spot] });
  await subscribe(app, `/alerts/${spot.id}`);
  await waitForUploads(app, ['/alerts/rules', '/alerts/device'], () =>
    app.page.getByRole('switch', { name: 'Alerts' }).click(),
  );
}

/** Adds a northbound ship whose wake, of quality 7, reaches a spot that has open water to its west. */
export function injectWake(app: AppDriver, { lat, lon }: Spot, arrivalInMinutes: number, ship: object = {}) {
  return app.postControl('/feed/ships', { lat, lon, distanceM: 1000, arrivalInMinutes, ...ship });
}

export async function getDeliveredPushes({ page }: AppDriver): Promise<{ title: string; body: string }[]> {
  return (await page.request.get(`${CONTROL_URL}/push/messages`)).json();
}
