import { UNKNOWN_DETAILS, type Vessel } from '../../src/vessels/vessel.js';
import type { VesselList } from '../../src/vessels/vessels.schemas.js';
import { START_TIME_MS } from './manual-clock.js';
import type { TestServer } from './test-server.js';

export const OFF_WEST_POINT = { lat: 47.66, lon: -122.46 };

/** Returns the response of `GET /vessels`, by default for the waters off Seattle. */
export async function listVessels(
  { http }: Pick<TestServer, 'http'>,
  bbox = '-122.6,47.55,-122.3,47.8',
): Promise<VesselList> {
  return (await http.get('/vessels').query({ bbox }).expect(200)).body;
}

/** A container ship northbound off West Point, Seattle. */
export function createVessel(overrides: Partial<Vessel> = {}): Vessel {
  return {
    ...UNKNOWN_DETAILS,
    mmsi: 366000001,
    name: 'PACIFIC TRIAL',
    type: 'cargo',
    lengthM: 300,
    beamM: 42,
    timeMs: START_TIME_MS,
    lat: 47.66,
    lon: -122.46,
    sog: 18,
    cog: 0,
    heading: 0,
    ...overrides,
  };
}
