import { MAX_PLAUSIBLE_SPEED_KN, type Vessel, type VesselDetails } from './vessel.js';

/** A wrong size matters from this length, at which a vessel's wake is forecast. */
const MIN_CHECKED_LENGTH_M = 100;
/** From a drilling rig to a Great Lakes freighter. */
const HULL_LENGTH_TO_BEAM = { min: 2, max: 12 };
/** Fishing, sailing and pleasure craft; pilot, rescue, tender and pollution control boats. */
const SMALL_CRAFT_AIS_TYPES = new Set([30, 36, 37, 50, 51, 53, 54]);
/** The few large vessels of those types are slender. A small craft's size entered in feet is not. */
const LARGE_CRAFT = { maxLengthM: 165, minLengthToBeam: 5 };
const MAX_DRAUGHT_TO_BEAM = 0.6;
/** Only fast ferries and warships of 100 m or more exceed it. */
const MAX_FREIGHTER_SPEED_KN = 32;

export const UNKNOWN_SIZE = {
  lengthM: null,
  beamM: null,
  antennaToBowM: null,
  antennaToPortM: null,
  draughtM: null,
} satisfies Partial<VesselDetails>;

/** Replaces with null a size, draught or speed that the other values contradict. Ships do not carry class B AIS. */
export function removeImplausibleValues(vessel: Vessel, isClassB: boolean): Vessel {
  const { lengthM, beamM, draughtM, sog } = vessel;
  const isLarge = lengthM !== null && lengthM >= MIN_CHECKED_LENGTH_M;
  if (isLarge && (isClassB || !isPlausibleShipSize(lengthM, vessel))) {
    return removeImplausibleValues({ ...vessel, ...UNKNOWN_SIZE }, isClassB);
  }
  const isFreighter = isLarge && (vessel.type === 'cargo' || vessel.type === 'tanker');
  const isTooFast = sog !== null && sog > (isFreighter ? MAX_FREIGHTER_SPEED_KN : MAX_PLAUSIBLE_SPEED_KN);
  const isTooDeep = isLarge && beamM !== null && draughtM !== null && draughtM > MAX_DRAUGHT_TO_BEAM * beamM;
  return { ...vessel, sog: isTooFast ? null : sog, draughtM: isTooDeep ? null : draughtM };
}

function isPlausibleShipSize(lengthM: number, { beamM, aisShipType }: VesselDetails): boolean {
  const isSmallCraftType = SMALL_CRAFT_AIS_TYPES.has(aisShipType ?? 0);
  if (beamM === null) return !isSmallCraftType;
  const ratio = lengthM / beamM;
  if (isSmallCraftType && (lengthM > LARGE_CRAFT.maxLengthM || ratio < LARGE_CRAFT.minLengthToBeam))
    return false;
  return ratio >= HULL_LENGTH_TO_BEAM.min && ratio <= HULL_LENGTH_TO_BEAM.max;
}
