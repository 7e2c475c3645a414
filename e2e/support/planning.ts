import type { AppDriver } from './app-driver';

/** Thursday, 8 PM in Seattle. */
export const THURSDAY_NIGHT = '2027-01-15T04:00:00Z';
/** Thursday, 8 PM in Seattle, before the clocks go forward on Sunday. */
export const THURSDAY_BEFORE_CLOCK_CHANGE = '2027-03-12T04:00:00Z';

export async function seedShipHistory(app: AppDriver) {
  await app.postControl('/history/seed');
}
