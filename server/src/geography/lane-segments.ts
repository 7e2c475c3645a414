import { minBy, once } from 'es-toolkit';
import {
  type Coordinate,
  createRuler,
  getBearingDeg,
  getBearingDifferenceDeg,
  type LonLat,
  toCoordinate,
  toLonLat,
} from '../common/geometry.js';
import { BoxIndex } from './box-index.js';
import { getBoundingBox } from './boxes.js';
import { findNearestShore, isOnLand } from './land.js';
import { getLaneLegs, getLegLines } from './lanes.js';

/** The part of a separation scheme's lane that ships use. */
const SEPARATED_LANE_HALF_WIDTH_M = 300;
/** Half of a dredged channel, and the stand-off from a hull at its edge. */
const TWO_WAY_LANE_HALF_WIDTH_M = 170;
/** Where a lane runs close to the coast, a pin within this distance of the shore is on the beach. */
const BEACH_WIDTH_M = 80;
const MAX_CHANNEL_OFFSET_M = 2000;
/** A vessel at a greater angle to the channel is crossing it. */
const MAX_CHANNEL_ANGLE_DEG = 50;

export type ChannelDirection = 'inbound' | 'outbound';

/** `start` is the seaward end, and `end` is toward the port. */
interface LaneSegment {
  start: LonLat;
  end: LonLat;
  halfWidthM: number;
}

const getSegmentIndex = once(() => {
  const segments = getLaneLegs().flatMap((leg) => {
    const halfWidthM = leg.outboundWaypoints ? SEPARATED_LANE_HALF_WIDTH_M : TWO_WAY_LANE_HALF_WIDTH_M;
    return getLegLines(leg).flatMap((line) =>
      line.slice(1).map((end, index): LaneSegment => ({ start: line[index] ?? end, end, halfWidthM })),
    );
  });
  return { segments, boxIndex: new BoxIndex(segments.map(({ start, end }) => getBoundingBox([start, end]))) };
});

export function isInLane(position: Coordinate): boolean {
  const isNearCenterline = findSegments(position, SEPARATED_LANE_HALF_WIDTH_M).some(
    ({ segment, distanceM }) => distanceM <= segment.halfWidthM,
  );
  return isNearCenterline && !isOnLand(position) && !findNearestShore(position, BEACH_WIDTH_M);
}

/** Returns null for a vessel that crosses the nearest lane, or is near none. */
export function findChannelDirection(position: Coordinate, courseDeg: number): ChannelDirection | null {
  const nearest = minBy(findSegments(position, MAX_CHANNEL_OFFSET_M), ({ distanceM }) => distanceM);
  if (!nearest) return null;
  const inboundDeg = getBearingDeg(toCoordinate(nearest.segment.start), toCoordinate(nearest.segment.end));
  const angleDeg = getBearingDifferenceDeg(courseDeg, inboundDeg);
  if (angleDeg <= MAX_CHANNEL_ANGLE_DEG) return 'inbound';
  return angleDeg >= 180 - MAX_CHANNEL_ANGLE_DEG ? 'outbound' : null;
}

function findSegments(position: Coordinate, radiusM: number): { segment: LaneSegment; distanceM: number }[] {
  const { segments, boxIndex } = getSegmentIndex();
  const ruler = createRuler(position.lat);
  const point = toLonLat(position);
  return boxIndex
    .findIndexes(ruler.bufferPoint(point, radiusM))
    .flatMap((index) => segments[index] ?? [])
    .map((segment) => ({
      segment,
      distanceM: ruler.pointToSegmentDistance(point, segment.start, segment.end),
    }))
    .filter(({ distanceM }) => distanceM <= radiusM);
}
