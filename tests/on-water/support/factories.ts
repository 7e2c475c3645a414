import type { BoatFix, OnWaterVessel, Traffic } from '@/on-water/types';
import { getVesselShapes } from '../../../server/src/on-water/vessel-shapes';
import type { Vessel, VesselFix } from '../../../server/src/vessels/vessel';

export const NOW_MS = Date.parse('2027-01-10T22:00:00Z');

const ORIGIN = { lat: 47.66, lon: -122.46 };
/** WGS 84 at the origin's latitude. */
const METERS_PER_DEGREE = { lat: 111_183.7, lon: 75_114.4 };

export function getCoordinate(eastM: number, northM: number) {
  return {
    lat: ORIGIN.lat + northM / METERS_PER_DEGREE.lat,
    lon: ORIGIN.lon + eastM / METERS_PER_DEGREE.lon,
  };
}

/** A 300 × 40 m cargo ship at the origin, heading north at 18 kn, with its antenna amidships and the real server's shapes. */
export function createShip(overrides: Partial<Vessel> = {}, track: VesselFix[] = []): OnWaterVessel {
  const vessel: Vessel = {
    mmsi: 366000001,
    name: 'PACIFIC MERIDIAN',
    type: 'cargo',
    lengthM: 300,
    beamM: 40,
    antennaToBowM: (overrides.lengthM ?? 300) / 2,
    antennaToPortM: null,
    aisShipType: null,
    draughtM: null,
    destination: null,
    navigationalStatus: null,
    ...ORIGIN,
    sog: 18,
    cog: 0,
    heading: null,
    timeMs: NOW_MS,
    ...overrides,
  };
  const { lengthM, sog } = vessel;
  const hasWake = lengthM !== null && sog !== null && sog >= 8;
  const wakeSource = hasWake
    ? { lengthM, beamM: 40, draughtM: 12, speedKn: sog, waterSpeedKn: sog, isShallowChannel: false }
    : null;
  return getVesselShapes(vessel, wakeSource, track);
}

export function createTraffic(vessels: OnWaterVessel[], overrides: Partial<Traffic> = {}): Traffic {
  return { feedStatus: 'live', vessels, receivedAtMs: NOW_MS, serverClockOffsetMs: 0, ...overrides };
}

/** A stopped boat, `eastM` and `northM` from the origin. */
export function createBoatFix(eastM: number, northM: number, overrides: Partial<BoatFix> = {}): BoatFix {
  return { ...getCoordinate(eastM, northM), timeMs: NOW_MS, speedMPerS: 0, courseDeg: null, ...overrides };
}
