import { round } from 'es-toolkit';
import type { VesselDetails } from '../vessels/vessel.js';
import { estimateHull } from './wake-source.js';
import type { ShipVoyage } from './wakes.schemas.js';

/** A loaded tanker draws about 0.3 of its beam, and one in ballast about 0.2. */
const MIN_LOADED_DRAUGHT_TO_BEAM = 0.26;

export function getShipVoyage(details: VesselDetails): ShipVoyage {
  const { type, lengthM, beamM, draughtM, destination } = details;
  const hull = estimateHull(details);
  const isSized = lengthM !== null || beamM !== null;
  const hasLoad = (type === 'cargo' || type === 'tanker') && isSized && draughtM !== null;
  const load = hull.draughtM / hull.beamM >= MIN_LOADED_DRAUGHT_TO_BEAM ? 'loaded' : 'light';
  return {
    draughtM: draughtM ?? (isSized ? round(hull.draughtM, 1) : null),
    isDraughtEstimated: draughtM === null && isSized,
    load: hasLoad ? load : null,
    destination,
  };
}
