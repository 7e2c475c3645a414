import { randomUUID } from 'node:crypto';
import { DEFAULT_FILTERS, type Spot } from '../../src/spots/spot';

export function createSpot(name: string, lat: number, lon: number, overrides: Partial<Spot> = {}): Spot {
  return {
    id: randomUUID(),
    name,
    lat,
    lon,
    source: 'search',
    correction: 1,
    arrivalOffsetMinutes: 0,
    travelMinutes: null,
    tideStationId: null,
    filters: DEFAULT_FILTERS,
    ...overrides,
  };
}

export const WEST_POINT = createSpot('West Point', 47.662, -122.4375);
export const ALKI_BEACH = createSpot('Alki Beach', 47.5775, -122.4225);
export const POINT_NO_POINT = createSpot('Point No Point', 47.9135, -122.5245);
export const FAY_BAINBRIDGE = createSpot('Fay Bainbridge', 47.7035, -122.5035);
export const UNCOVERED_SPOT = createSpot('Waikiki', 21.274, -157.828);
