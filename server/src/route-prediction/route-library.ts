import { type Coordinate, getBearingDeg, getDistanceM, normalizeBearingDeg } from '../common/geometry.js';
import { isShuttle, type VesselKind } from '../vessels/vessel-classes.js';
import { interpolatePoint } from '../wakes/track.js';
import { ROUTE_PARAMETERS } from './route-parameters.js';
import { isTimed, type Transit } from './transit.js';

// Cells are about 1.1 km square at the latitudes of the coverage.
const CELL_HEIGHT_DEG = 0.01;
const CELL_WIDTH_DEG = 0.014;
const CELL_COLUMN_COUNT = 2 ** 15;
const SECTOR_COUNT = 6;
const SECTOR_WIDTH_DEG = 360 / SECTOR_COUNT;
const SAMPLE_SPACING_M = 700;
const MIN_SEGMENT_LENGTH_M = 30;

/** The segment on which a transit enters a cell. */
export interface TransitVisit {
  transit: Transit;
  segmentIndex: number;
}

/**
 * Finds the transits near a position and course. The index is a grid whose buckets keep only their newest visits,
 * so neither a search nor the index grows with the length of the history.
 */
export class RouteLibrary {
  private readonly transits = new Map<string, Transit>();
  private readonly buckets = new Map<number, TransitVisit[]>();

  /** Replaces the transit with the same id. Add older transits first. */
  addTransit(transit: Transit): void {
    this.deleteTransit(transit.id);
    this.transits.set(transit.id, transit);
    for (const { key, segmentIndex } of listVisits(transit)) {
      const bucket = this.buckets.get(key) ?? [];
      bucket.push({ transit, segmentIndex });
      if (bucket.length > ROUTE_PARAMETERS.matching.visitsPerBucket) bucket.shift();
      this.buckets.set(key, bucket);
    }
  }

  deleteTransit(id: string): void {
    const transit = this.transits.get(id);
    if (!transit) return;
    this.transits.delete(id);
    for (const { key } of listVisits(transit)) {
      const bucket = this.buckets.get(key)?.filter((visit) => visit.transit !== transit) ?? [];
      if (bucket.length > 0) this.buckets.set(key, bucket);
      else this.buckets.delete(key);
    }
  }

  /** Returns the visits to the cell of `position` and its neighbors, in the two sectors nearest to `courseDeg`. */
  findVisits(position: Coordinate, courseDeg: number, kind: VesselKind): TransitVisit[] {
    const visits: TransitVisit[] = [];
    for (const lat of [position.lat - CELL_HEIGHT_DEG, position.lat, position.lat + CELL_HEIGHT_DEG]) {
      for (const lon of [position.lon - CELL_WIDTH_DEG, position.lon, position.lon + CELL_WIDTH_DEG]) {
        for (const sectorCourseDeg of [courseDeg - SECTOR_WIDTH_DEG / 2, courseDeg + SECTOR_WIDTH_DEG / 2]) {
          for (const hasTimes of [true, false]) {
            visits.push(
              ...(this.buckets.get(getBucketKey({ lat, lon }, sectorCourseDeg, kind, hasTimes)) ?? []),
            );
          }
        }
      }
    }
    return visits;
  }
}

function listVisits(transit: Transit): { key: number; segmentIndex: number }[] {
  const { track } = transit;
  const visits: { key: number; segmentIndex: number }[] = [];
  for (let segmentIndex = 0; segmentIndex < track.length - 1; segmentIndex++) {
    const from = track.getPoint(segmentIndex);
    const to = track.getPoint(segmentIndex + 1);
    const lengthM = getDistanceM(from, to);
    if (lengthM < MIN_SEGMENT_LENGTH_M) continue;
    const courseDeg = getBearingDeg(from, to);
    for (let offsetM = 0; offsetM < lengthM; offsetM += SAMPLE_SPACING_M) {
      const key = getBucketKey(
        interpolatePoint(from, to, offsetM / lengthM),
        courseDeg,
        transit,
        isTimed(transit),
      );
      if (key !== visits.at(-1)?.key) visits.push({ key, segmentIndex });
    }
  }
  return visits;
}

/** Timed and untimed transits have separate buckets, so that neither kind displaces the other. */
function getBucketKey(
  { lat, lon }: Coordinate,
  courseDeg: number,
  kind: VesselKind,
  hasTimes: boolean,
): number {
  const cell =
    Math.floor((lat + 90) / CELL_HEIGHT_DEG) * CELL_COLUMN_COUNT + Math.floor((lon + 180) / CELL_WIDTH_DEG);
  const sector = Math.floor(normalizeBearingDeg(courseDeg) / SECTOR_WIDTH_DEG);
  return ((cell * SECTOR_COUNT + sector) * 2 + Number(isShuttle(kind))) * 2 + Number(hasTimes);
}
