import { once } from 'es-toolkit';
import { z } from 'zod';
import { type BoundingBox, getDistanceM } from '../common/geometry.js';
import { isInBox } from '../geography/boxes.js';
import { readDataFile } from '../geography/bundled-data.js';
import { type Town, townSchema } from './places.schemas.js';

const MAX_LABEL_COUNT = 24;
const LABEL_SPACING_FRACTION = 1 / 12;
/** The longest diagonal of a box that shows a town, by rank: city, notable town, other. */
const MAX_DIAGONALS_BY_RANK_M = [Infinity, 250_000, 30_000];

const rankedTownSchema = townSchema.extend({ rank: z.int() });
export type RankedTown = z.infer<typeof rankedTownSchema>;

/** The file is sorted by rank, and its coordinates are town centers. */
const getTowns = once(() => readDataFile('towns.json', z.array(rankedTownSchema)));

/** Returns the towns to label on a chart of `bbox`, most prominent first and spaced apart. */
export function findTownLabels(bbox: BoundingBox): Town[] {
  const [west, south, east, north] = bbox;
  const diagonalM = getDistanceM({ lat: south, lon: west }, { lat: north, lon: east });
  const labels: Town[] = [];
  for (const { rank, ...town } of getTowns()) {
    if (!isInBox(town, bbox) || diagonalM > (MAX_DIAGONALS_BY_RANK_M[rank] ?? 0)) continue;
    if (labels.every((label) => getDistanceM(label, town) > diagonalM * LABEL_SPACING_FRACTION))
      labels.push(town);
  }
  return labels.slice(0, MAX_LABEL_COUNT);
}
