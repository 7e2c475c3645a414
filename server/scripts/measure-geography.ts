// Prints the figures of docs/geography.md. Arguments: Marine Cadastre CSV files to compare with the lanes and the land.
import { range, windowed } from 'es-toolkit';
import { type Coordinate, createRuler, getDestination, toLonLat } from '../src/common/geometry.js';
import { isOnLand, isWakeBlocked, loadLandIndex } from '../src/geography/land.js';
import { getLaneLegs, getLegLines } from '../src/geography/lanes.js';
import { encodePolyline } from '../src/geography/polyline.js';
import { getShoreline } from '../src/geography/shoreline.js';
import { getBundledPlaces } from '../src/places/bundled-places.js';
import { PlaceIndex } from '../src/places/place-index.js';
import { readMarineCadastre } from '../src/vessels/marine-cadastre.js';

const MIN_SPEED_KN = 8;
const WAKE_PATH_LENGTH_M = 3000;
const BOX_RADII_DEG = [0.02, 0.1, 0.5, 2, 10];

const laneSegments = getLaneLegs()
  .flatMap(getLegLines)
  .flatMap((line) => windowed(line, 2));

function getLaneDistanceM(coordinate: Coordinate): number {
  const ruler = createRuler(coordinate.lat);
  const point = toLonLat(coordinate);
  return Math.min(
    ...laneSegments.map(([start = point, end = point]) => ruler.pointToSegmentDistance(point, start, end)),
  );
}

function formatPercentiles(values: number[], decimalCount: number): string {
  const sorted = values.toSorted((a, b) => a - b);
  return [50, 90, 95]
    .map(
      (percent) =>
        `p${percent} ${sorted[Math.floor((sorted.length * percent) / 100)]?.toFixed(decimalCount)}`,
    )
    .join(', ');
}

function printDurations<Input>(label: string, inputs: Input[], run: (input: Input) => unknown): void {
  const durationsMs = inputs.map((input) => {
    const startMs = performance.now();
    run(input);
    return performance.now() - startMs;
  });
  console.log(`${label}: ${formatPercentiles(durationsMs, 3)} ms`);
}

async function printTrackComparison(path: string): Promise<void> {
  const positions: Coordinate[] = [];
  for await (const { type, sog, lat, lon } of readMarineCadastre(path)) {
    if ((type === 'cargo' || type === 'tanker') && (sog ?? 0) >= MIN_SPEED_KN) positions.push({ lat, lon });
  }
  const distances = formatPercentiles(positions.map(getLaneDistanceM), 0);
  console.log(
    `${path}: ${positions.length} fixes, ${positions.filter(isOnLand).length} on land, to a lane ${distances} m`,
  );
}

for (const path of process.argv.slice(2)) await printTrackComparison(path);

loadLandIndex();
const places = getBundledPlaces();
const index = new PlaceIndex().addPlaces(places);
printDurations('isOnLand', places, isOnLand);
printDurations('isWakeBlocked', places, (place) =>
  isWakeBlocked(getDestination(place, WAKE_PATH_LENGTH_M, 270), place),
);

const typedPrefixes = places.flatMap(({ name }) =>
  range(1, name.length, 3).map((length) => name.slice(0, length)),
);
printDurations('searchPlaces', typedPrefixes, (query) => index.searchPlaces(query, places[0] ?? null));

const boxCenters = places.filter((_, placeIndex) => placeIndex % 20 === 0);
for (const radiusDeg of BOX_RADII_DEG) {
  printDurations(`getShoreline, ${2 * radiusDeg}° box`, boxCenters, ({ lat, lon }) =>
    getShoreline([lon - radiusDeg, lat - radiusDeg, lon + radiusDeg, lat + radiusDeg])
      .flat()
      .map(encodePolyline),
  );
}
