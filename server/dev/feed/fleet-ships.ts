import { range } from 'es-toolkit';
import type { LonLat } from '../../src/common/geometry.js';
import { HOUR_MS, METERS_PER_SECOND_PER_KNOT, MINUTE_MS, SECOND_MS } from '../../src/common/units.js';
import { MeasuredLine } from '../../src/ferries/measured-line.js';
import { getLanes } from '../../src/geography/lanes.js';
import { SHIP_SERVICES, type ShipClass, type ShipService } from './fleet-services.js';
import type { FleetVessel, Run } from './fleet-vessel.js';

const FIRST_MMSI = 999_200_001;
const HARBOR_MANEUVER_MS = 18 * MINUTE_MS;
const BERTH_DWELL_MS = 25 * MINUTE_MS;
const MIN_TIME_AT_SEA_MS = HOUR_MS;
const CHANNEL_OFFSET_M = 60;
const SEPARATED_LANE_OFFSETS_M = [0, 130, -130, 60, -60];

// The two counts are coprime, so that 19 × 23 consecutive ships have distinct names.
const NAME_PREFIXES =
  'ALDER BOREAL CORAL DUNLIN EMBER FULMAR GARNET HALCYON IBIS JUNIPER KESTREL LAUREL MISTRAL NACRE ONYX PETREL QUARTZ SABLE TERN'.split(
    ' ',
  );
const NAME_SUFFIXES =
  'BRIDGE TRADER SPIRIT HARBOR VOYAGER CREST PASSAGE STAR MERIDIAN BAY VENTURE DAWN STRAIT PIONEER SOUND GLORY HORIZON CAPE EXPRESS ISLAND GRACE SUMMIT RANGER'.split(
    ' ',
  );

interface Route {
  inbound: MeasuredLine;
  outbound: MeasuredLine;
  speedKn: number;
  isSeparated: boolean;
}

/** Returns ships that come in from the sea along the bundled lanes, lie at the berth, and leave again. */
export function createFleetShips(): FleetVessel[] {
  return SHIP_SERVICES.flatMap(createServiceShips).map(({ shipClass, ...ship }, index) => ({
    ...ship,
    details: {
      mmsi: FIRST_MMSI + index,
      name: `${NAME_PREFIXES[index % NAME_PREFIXES.length]} ${NAME_SUFFIXES[index % NAME_SUFFIXES.length]}`,
      type: shipClass.type,
      lengthM: shipClass.lengthM + ((index * 7) % 13) - 6,
      beamM: shipClass.beamM,
      draughtM: shipClass.draughtM,
    },
  }));
}

function createServiceShips(
  service: ShipService,
): (Omit<FleetVessel, 'details'> & { shipClass: ShipClass })[] {
  const route = findRoute(service.laneId);
  const headwayMs = service.headwayMinutes * MINUTE_MS;
  const voyages = service.classes.map((shipClass) => ({ shipClass, runs: createRuns(route, shipClass) }));
  const longestVoyageMs = Math.max(
    ...voyages.map(({ runs: [, outbound] }) => outbound.startMs + outbound.profile.durationMs),
  );
  const shipCount = Math.ceil((longestVoyageMs + MIN_TIME_AT_SEA_MS) / headwayMs);

  return range(shipCount).flatMap((index) => {
    const voyage = voyages[index % voyages.length];
    if (!voyage) return [];
    return {
      ...voyage,
      cycleMs: shipCount * headwayMs,
      // Ships reach the berth one headway apart, whatever their speed.
      cycleStartMs: index * headwayMs - voyage.runs[0].profile.durationMs,
      offsetM: route.isSeparated
        ? (SEPARATED_LANE_OFFSETS_M[index % SEPARATED_LANE_OFFSETS_M.length] ?? 0)
        : CHANNEL_OFFSET_M,
    };
  });
}

function createRuns(route: Route, { speedRatio }: ShipClass): [inbound: Run, outbound: Run] {
  const speedMPerMs = (route.speedKn * speedRatio * METERS_PER_SECOND_PER_KNOT) / SECOND_MS;
  const createProfile = (
    { lengthM }: MeasuredLine,
    accelerationMs: number,
    decelerationMs: number,
  ): Run['profile'] => ({
    lengthM,
    durationMs: lengthM / speedMPerMs + HARBOR_MANEUVER_MS / 2,
    accelerationMs,
    decelerationMs,
  });
  const inboundProfile = createProfile(route.inbound, 0, HARBOR_MANEUVER_MS);
  return [
    { line: route.inbound, profile: inboundProfile, startMs: 0, dwellMs: BERTH_DWELL_MS },
    {
      line: route.outbound,
      profile: createProfile(route.outbound, HARBOR_MANEUVER_MS, 0),
      startMs: inboundProfile.durationMs + BERTH_DWELL_MS,
      dwellMs: 0,
    },
  ];
}

function findRoute(laneId: string): Route {
  const inbound = getLanes().find(({ id }) => id === laneId || id === `${laneId}-inbound`);
  if (!inbound) throw new Error(`No bundled lane has the id ${laneId}`);
  const outboundWaypoints: LonLat[] =
    getLanes().find(({ id }) => id === `${laneId}-outbound`)?.waypoints ?? inbound.waypoints.toReversed();
  return {
    inbound: new MeasuredLine(inbound.waypoints),
    outbound: new MeasuredLine(outboundWaypoints),
    speedKn: inbound.speedKn,
    isSeparated: inbound.isOneWay,
  };
}
