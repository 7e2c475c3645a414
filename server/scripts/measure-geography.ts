// Prints the figures of docs/geography.md. Arguments: Marine Cadastre CSV files to compare with the lanes and the land.
import { windowed } from 'es-toolkit';
import { type Coordinate, createRuler, toLonLat } from '../src/common/geometry.js';
import { isOnLand } from '../src/geography/land.js';
import { getLaneLegs, getLegLines } from '../src/geography/lanes.js';
import { readMarineCadastre } from '../src/vessels/marine-cadastre.js';

const MIN_SPEED_KN = 8;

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
