import { chunk, meanBy, minBy, once, range, sortBy } from 'es-toolkit';
import {
  type Coordinate,
  createRuler,
  getDestination,
  getDistanceM,
  toCoordinate,
  toLonLat,
} from '../common/geometry.js';
import { interpolate } from '../wakes/track.js';
import { findCoverageRegion, isInShallowChannel } from './coverage.js';
import { EdgeIndex } from './edge-index.js';
import { LAND_TEST_FILE_NAME, readShorelinePolygons } from './shoreline-data.js';

// The shoreline is off by a few hundred meters in places, so every rule here errs toward showing the wave.

/** Land narrower than this stops neither a wake nor a ship. */
const SLIVER_WIDTH_M = 150;
/** Land within this distance of either end of a wake's path is ignored. */
const END_TOLERANCE_M = 400;
/** Some rivers are mapped only as the corridor around their lane, so a real bank can lie well inside the mapped land. */
const CHANNEL_BANK_TOLERANCE_M = 1000;
const FAR_INLAND_DISTANCE_M = 2000;
/** `findNearestWater` tries these distances from the shore in order; a narrow inlet fits only the last. */
const OFFSHORE_DISTANCES_M = [60, 20, 3];
const COMPASS_BEARINGS_DEG = range(0, 360, 30);

/** Distances along a path, in meters from its start. */
interface LandInterval {
  startM: number;
  endM: number;
}

const getLandIndex = once(
  () => new EdgeIndex(readShorelinePolygons(LAND_TEST_FILE_NAME).flatMap(({ rings }) => rings)),
);

/** Builds the index now, so that the first request does not wait for it. */
export function loadLandIndex(): void {
  getLandIndex();
}

export function isOnLand(coordinate: Coordinate): boolean {
  return getLandIndex().containsPoint(toLonLat(coordinate));
}

/** Returns whether land stands between a ship and a spot. A ship on mapped land is in an unmapped channel, and is never blocked. */
export function isWakeBlocked(shipPosition: Coordinate, spot: Coordinate): boolean {
  const distanceM = getDistanceM(shipPosition, spot);
  const testedLengthM = distanceM - (isInShallowChannel(spot) ? CHANNEL_BANK_TOLERANCE_M : END_TOLERANCE_M);
  if (testedLengthM < END_TOLERANCE_M + SLIVER_WIDTH_M) return false;

  const testedEnd = interpolateCoordinate(shipPosition, spot, testedLengthM / distanceM);
  const hasObstacle = findLandIntervals(shipPosition, testedEnd).some(
    ({ startM, endM }) => endM - Math.max(startM, END_TOLERANCE_M) >= SLIVER_WIDTH_M,
  );
  return hasObstacle && !isOnLand(shipPosition);
}

/** Returns where land stops a ship that runs straight from `from` to `to`, or null. A ship that starts on mapped land is not stopped. */
export function findLandfall(from: Coordinate, to: Coordinate): Coordinate | null {
  const lengthM = getDistanceM(from, to);
  if (lengthM === 0) return null;

  // Looking past `to` tells a sliver from the first meters of a coast.
  const lookaheadEnd = interpolateCoordinate(from, to, (lengthM + 2 * SLIVER_WIDTH_M) / lengthM);
  const obstacle = findLandIntervals(from, lookaheadEnd).find(
    ({ startM, endM }) => startM <= lengthM && endM - startM >= SLIVER_WIDTH_M,
  );
  return obstacle && !isOnLand(from) ? interpolateCoordinate(from, to, obstacle.startM / lengthM) : null;
}

/** Returns `coordinate` if it is on the water, else a point just off the nearest shore within `maxDistanceM`, else null. */
export function findNearestWater(coordinate: Coordinate, maxDistanceM: number): Coordinate | null {
  if (!isOnLand(coordinate)) return coordinate;
  const shores = findShorePoints(coordinate, maxDistanceM);
  // The nearest shore can belong to a creek that is too narrow for a point.
  for (const { point } of sortBy(shores, ['distanceM'])) {
    const water = findWaterBesideShore(point);
    if (water) return water;
  }
  return null;
}

function findWaterBesideShore(shore: Coordinate): Coordinate | null {
  for (const offshoreDistanceM of OFFSHORE_DISTANCES_M) {
    const candidates = COMPASS_BEARINGS_DEG.map((bearingDeg) =>
      getDestination(shore, offshoreDistanceM, bearingDeg),
    ).filter((candidate) => !isOnLand(candidate));
    // The candidate nearest to the mean of all of them points away from the shore rather than along it.
    const center = getMeanCoordinate(candidates);
    const water = minBy(candidates, (candidate) => getDistanceM(candidate, center));
    if (water) return water;
  }
  return null;
}

/** Returns the nearest point of the shoreline within `maxDistanceM`, from land or from the water. */
export function findNearestShore(coordinate: Coordinate, maxDistanceM: number): Coordinate | null {
  return minBy(findShorePoints(coordinate, maxDistanceM), ({ distanceM }) => distanceM)?.point ?? null;
}

/** Returns the nearest point of each shoreline edge within `maxDistanceM`. */
function findShorePoints(
  coordinate: Coordinate,
  maxDistanceM: number,
): { point: Coordinate; distanceM: number }[] {
  const ruler = createRuler(coordinate.lat);
  const center = toLonLat(coordinate);
  return getLandIndex()
    .findEdges(ruler.bufferPoint(center, maxDistanceM))
    .map((edge) => ruler.pointOnLine(edge, center).point)
    .map((point) => ({ point: toCoordinate(point), distanceM: ruler.distance(center, point) }))
    .filter(({ distanceM }) => distanceM <= maxDistanceM);
}

/** Always false outside coverage, where the shoreline has no rivers or is too coarse to tell. */
export function isFarInland(coordinate: Coordinate): boolean {
  return (
    findCoverageRegion(coordinate) !== null &&
    isOnLand(coordinate) &&
    !findNearestShore(coordinate, FAR_INLAND_DISTANCE_M)
  );
}

/** Returns the parts of the path that lie on land, assuming that `from` is on the water. `isOnLand(from)` is slow, so callers check it last. */
function findLandIntervals(from: Coordinate, to: Coordinate): LandInterval[] {
  const fractions = getLandIndex().findCrossingFractions(toLonLat(from), toLonLat(to));
  if (fractions.length === 0) return [];
  const lengthM = getDistanceM(from, to);
  return chunk(fractions, 2).map(([entry = 0, exit = 1]) => ({
    startM: entry * lengthM,
    endM: exit * lengthM,
  }));
}

function interpolateCoordinate(from: Coordinate, to: Coordinate, fraction: number): Coordinate {
  return { lat: interpolate(from.lat, to.lat, fraction), lon: interpolate(from.lon, to.lon, fraction) };
}

function getMeanCoordinate(coordinates: Coordinate[]): Coordinate {
  return { lat: meanBy(coordinates, ({ lat }) => lat), lon: meanBy(coordinates, ({ lon }) => lon) };
}
