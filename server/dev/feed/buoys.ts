import { once, range } from 'es-toolkit';
import type { Coordinate } from '../../src/common/geometry.js';
import { DAY_MS } from '../../src/common/units.js';
import { MeasuredLine } from '../../src/ferries/measured-line.js';
import { getLanes } from '../../src/geography/lanes.js';
import { getCell } from '../../src/reception/cells.js';
import type { JsonFeedRecord } from '../../src/vessels/feed/json-record.js';
import { FERRY_SERVICES } from './ferry-services.js';
import { getReportTimes, type RecordSource } from './record-source.js';

/** The MMSI format of a physical aid to navigation leaves three digits. */
const FIRST_MMSI = 993_661_000;
const MMSI_COUNT = 1000;
const SPACING_M = 6000;

const getRouteBuoyPositions = once((): Coordinate[] =>
  [...getLanes(), ...FERRY_SERVICES].flatMap(({ waypoints }) => {
    const line = new MeasuredLine(waypoints);
    return [...range(0, line.lengthM, SPACING_M), line.lengthM].map((distanceM) => line.getPoint(distanceM));
  }),
);

/** AIS buoys along the lanes and ferry routes. They keep that water heard, and the server lists none as a vessel. */
export class Buoys {
  private readonly positionsByCell = new Map(
    getRouteBuoyPositions().map((position) => [getCell(position), position]),
  );

  addBuoy({ lat, lon }: Coordinate): void {
    this.positionsByCell.set(getCell({ lat, lon }), { lat, lon });
  }

  /** The first buoy also reports each minute, so that a jump of the clock is no outage. */
  readonly getRecords: RecordSource = (fromMs, toMs) => {
    const positions = [...this.positionsByCell.values()];
    const earlierTimesMs =
      fromMs === 0 ? [] : getReportTimes(Math.max(fromMs, toMs - DAY_MS), toMs).slice(0, -1);
    return [
      ...earlierTimesMs.flatMap((timeMs) => createRecords(positions.slice(0, 1), timeMs)),
      ...createRecords(positions, toMs),
    ];
  };
}

function createRecords(positions: Coordinate[], timeMs: number): JsonFeedRecord[] {
  const updatedAt = new Date(timeMs).toISOString();
  return positions.map((position, index) => ({
    mmsi: FIRST_MMSI + (index % MMSI_COUNT),
    ...position,
    updatedAt,
  }));
}
