import type { VesselType } from '../../src/vessels/vessel.js';

export interface ShipClass {
  type: VesselType;
  lengthM: number;
  beamM: number;
  draughtM: number;
  /** Multiplies the lane's usual speed. */
  speedRatio: number;
}

/** Ships that call at one port in turn. */
export interface ShipService {
  /** A two-way lane, or the part of a lane id before `-inbound` and `-outbound`. */
  laneId: string;
  headwayMinutes: number;
  classes: ShipClass[];
}

const LARGE_CONTAINER: ShipClass = {
  type: 'cargo',
  lengthM: 349,
  beamM: 46,
  draughtM: 13.5,
  speedRatio: 1.13,
};
const CONTAINER: ShipClass = { type: 'cargo', lengthM: 289, beamM: 36, draughtM: 12, speedRatio: 1.03 };
const FEEDER: ShipClass = { type: 'cargo', lengthM: 212, beamM: 30, draughtM: 10, speedRatio: 0.96 };
const CAR_CARRIER: ShipClass = { type: 'cargo', lengthM: 199, beamM: 32, draughtM: 9, speedRatio: 1 };
const BULK_CARRIER: ShipClass = { type: 'cargo', lengthM: 229, beamM: 32, draughtM: 12.5, speedRatio: 0.86 };
const CRUDE_TANKER: ShipClass = { type: 'tanker', lengthM: 250, beamM: 44, draughtM: 13, speedRatio: 0.88 };
const PRODUCT_TANKER: ShipClass = {
  type: 'tanker',
  lengthM: 183,
  beamM: 32,
  draughtM: 10.5,
  speedRatio: 0.92,
};
const CRUISE_SHIP: ShipClass = { type: 'passenger', lengthM: 294, beamM: 34, draughtM: 8, speedRatio: 1.05 };

const LINER_MIX = [CONTAINER, CAR_CARRIER, LARGE_CONTAINER, PRODUCT_TANKER, CONTAINER, FEEDER];
const GENERAL_MIX = [LARGE_CONTAINER, BULK_CARRIER, CRUISE_SHIP, FEEDER, CONTAINER, CRUDE_TANKER];
const RIVER_MIX = [BULK_CARRIER, CAR_CARRIER, CONTAINER, PRODUCT_TANKER, FEEDER];
const OIL_MIX = [CRUDE_TANKER, PRODUCT_TANKER, CONTAINER, PRODUCT_TANKER, BULK_CARRIER];

/** Busier than real life, so that a developer never waits long for a wake. */
export const SHIP_SERVICES: ShipService[] = [
  { laneId: 'seattle', headwayMinutes: 83, classes: GENERAL_MIX },
  { laneId: 'tacoma', headwayMinutes: 67, classes: LINER_MIX },
  { laneId: 'vancouver', headwayMinutes: 71, classes: GENERAL_MIX },
  { laneId: 'roberts-bank', headwayMinutes: 149, classes: LINER_MIX },
  { laneId: 'cherry-point', headwayMinutes: 181, classes: [CRUDE_TANKER, PRODUCT_TANKER] },
  { laneId: 'portland', headwayMinutes: 73, classes: RIVER_MIX },
  { laneId: 'oakland', headwayMinutes: 61, classes: LINER_MIX },
  { laneId: 'carquinez', headwayMinutes: 113, classes: OIL_MIX },
  { laneId: 'los-angeles', headwayMinutes: 79, classes: GENERAL_MIX },
  { laneId: 'long-beach', headwayMinutes: 97, classes: LINER_MIX },
  { laneId: 'long-beach-south', headwayMinutes: 103, classes: GENERAL_MIX },
  { laneId: 'houston', headwayMinutes: 53, classes: OIL_MIX },
  { laneId: 'bayport', headwayMinutes: 89, classes: LINER_MIX },
  { laneId: 'texas-city', headwayMinutes: 137, classes: [CRUDE_TANKER, PRODUCT_TANKER] },
];
