import { MINUTE_MS, SECOND_MS } from '../../src/common/units.js';
import { createCrossingProfile } from '../../src/ferries/crossing-motion.js';
import { MeasuredLine } from '../../src/ferries/measured-line.js';
import { FERRY_SERVICES, type FerryService, getReturnDelayMinutes } from './ferry-services.js';
import type { FleetVessel, Run } from './fleet-vessel.js';

const FIRST_MMSI = 999_300_001;
const MMSIS_PER_SERVICE = 10;
const OFFSET_M = 120;
/** Each further vessel of a service runs this much later than its timetable. */
const DELAY_STEP_MS = 40 * SECOND_MS;

/** Returns the ferries that sail the invented timetable. */
export function createFleetFerries(): FleetVessel[] {
  return FERRY_SERVICES.flatMap((service, serviceIndex) => {
    const { vesselNames, lengthM, beamM, headwayMinutes, departureMinute } = service;
    const runs = createRuns(service);
    return vesselNames.map((name, index) => ({
      details: {
        mmsi: FIRST_MMSI + serviceIndex * MMSIS_PER_SERVICE + index,
        name,
        type: 'ferry',
        lengthM,
        beamM,
      },
      cycleMs: vesselNames.length * headwayMinutes * MINUTE_MS,
      cycleStartMs: (departureMinute + index * headwayMinutes) * MINUTE_MS + index * DELAY_STEP_MS,
      offsetM: OFFSET_M,
      runs,
    }));
  });
}

function createRuns(service: FerryService): Run[] {
  return [service.waypoints, service.waypoints.toReversed()].map((waypoints, index) => {
    const line = new MeasuredLine(waypoints);
    return {
      line,
      profile: createCrossingProfile(line.lengthM, service.crossingMinutes * MINUTE_MS),
      startMs: index * getReturnDelayMinutes(service) * MINUTE_MS,
      dwellMs: Infinity,
    };
  });
}
