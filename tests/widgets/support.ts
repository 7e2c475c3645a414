import type { WidgetService } from '@/services/widgets';
import { refreshWidgets } from '@/widgets/update-widgets';
import { createTides, createWind } from '../support/conditions';
import { installFakeApi } from '../support/fake-api';
import { createForecastResponse, NOW_MS } from '../support/predictions';
import { addTestSpot } from '../support/spots';

beforeEach(() => jest.useFakeTimers({ now: NOW_MS }));
afterEach(() => jest.useRealTimers());

/** Refreshes `service` at 2:02 PM for a spot whose next wake is at 2:20 PM, and returns the spot. */
export async function refreshTestWidgets(service: WidgetService, spotName = 'West Point') {
  installFakeApi({
    'GET /predictions': createForecastResponse(),
    'GET /tides': createTides(),
    'GET /wind': createWind(),
  });
  const spot = addTestSpot({ name: spotName });
  await refreshWidgets(service);
  return spot;
}
