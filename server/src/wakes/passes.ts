import type CheapRuler from 'cheap-ruler';
import { type Coordinate, createRuler, normalizeBearingDeg, toLonLat } from '../common/geometry.js';
import { MINUTE_MS, SECOND_MS } from '../common/units.js';
import { interpolatePoint, measureDistanceM, projectVector, type TrackPoint } from './track.js';
import { getWakeDelayS, MAX_PASS_DISTANCE_M, MIN_WAKE_SPEED_KN } from './wake-model.js';

/** Position noise makes several minima of one approach, so those this close in time are one pass. */
export const MERGE_INTERVAL_MS = 10 * MINUTE_MS;
/** Across a longer gap between fixes, the path of the ship is unknown. */
export const MAX_FIX_GAP_MS = 20 * MINUTE_MS;
/** The slowest wake needs 49 min to cover the largest pass distance. */
export const MAX_WAKE_DELAY_MS = 50 * MINUTE_MS;
/** A search of recorded tracks with this radius includes the fixes on both sides of the farthest pass. */
export const PASS_SEARCH_RADIUS_M = MAX_PASS_DISTANCE_M + 2500;

/** A closest approach that is near and fast enough for its wake to reach the spot. */
export interface Pass {
  /** The ship at its closest approach. */
  point: TrackPoint;
  /** Index of the track point that ends the segment of the approach. */
  endIndex: number;
  distanceM: number;
  courseDeg: number;
  arrivalTimeMs: number;
}

export interface PassSearchOptions {
  /** Limits the search to the track points from `firstIndex` to `lastIndex`. */
  firstIndex?: number;
  lastIndex?: number;
  /** A ruler for the latitude of the spot, to share between tracks. */
  ruler?: CheapRuler;
}

/** Finds the passes of any number of spots along one observed or predicted track. */
export class PassFinder {
  // A search reads these copies, because each point object costs it a cache miss.
  private readonly lats: Float64Array;
  private readonly lons: Float64Array;
  private readonly timesMs: Float64Array;
  private readonly speedsKn: Float64Array;

  constructor(track: readonly TrackPoint[]) {
    this.lats = new Float64Array(track.map(({ lat }) => lat));
    this.lons = new Float64Array(track.map(({ lon }) => lon));
    this.timesMs = new Float64Array(track.map(({ timeMs }) => timeMs));
    this.speedsKn = new Float64Array(track.map(({ speedKn }) => speedKn));
  }

  /** Returns the passes of `spot` in time order. The two ends of the track are no passes. */
  findPasses(
    { lat, lon }: Coordinate,
    { firstIndex = 0, lastIndex = this.lats.length - 1, ruler = createRuler(lat) }: PassSearchOptions = {},
  ): Pass[] {
    const { lats, lons, timesMs } = this;
    const passes: Pass[] = [];
    let wasApproaching = false;
    for (let endIndex = firstIndex + 1; endIndex <= lastIndex; endIndex++) {
      if (getChange(timesMs, endIndex) > MAX_FIX_GAP_MS) {
        wasApproaching = false;
        continue;
      }
      const fraction = projectVector(
        (lon - getValue(lons, endIndex - 1)) * ruler.kx,
        (lat - getValue(lats, endIndex - 1)) * ruler.ky,
        getChange(lons, endIndex) * ruler.kx,
        getChange(lats, endIndex) * ruler.ky,
      );
      if (Number.isNaN(fraction)) continue;

      // A minimum lies inside the segment, or at its start when the ship turned away there.
      const hasMinimum = fraction < 1 && (fraction >= 0 || wasApproaching);
      wasApproaching = fraction >= 1;
      const pass = hasMinimum && this.createPass(endIndex, Math.max(fraction, 0), { lat, lon }, ruler);
      if (pass) addPass(passes, pass);
    }
    return passes;
  }

  /** Returns null for an approach that is too far or too slow. */
  private createPass(endIndex: number, fraction: number, spot: Coordinate, ruler: CheapRuler): Pass | null {
    const from = this.getPoint(endIndex - 1);
    const to = this.getPoint(endIndex);
    const point = interpolatePoint(from, to, fraction);
    const distanceM = measureDistanceM(ruler, point, spot);
    if (distanceM > MAX_PASS_DISTANCE_M || point.speedKn < MIN_WAKE_SPEED_KN) return null;
    return {
      point,
      endIndex,
      distanceM,
      courseDeg: normalizeBearingDeg(ruler.bearing(toLonLat(from), toLonLat(to))),
      arrivalTimeMs: point.timeMs + getWakeDelayS(point.speedKn, distanceM) * SECOND_MS,
    };
  }

  private getPoint(index: number): TrackPoint {
    return {
      timeMs: getValue(this.timesMs, index),
      lat: getValue(this.lats, index),
      lon: getValue(this.lons, index),
      speedKn: getValue(this.speedsKn, index),
    };
  }
}

function getValue(values: Float64Array, index: number): number {
  return values[index] ?? NaN;
}

function getChange(values: Float64Array, endIndex: number): number {
  return getValue(values, endIndex) - getValue(values, endIndex - 1);
}

function addPass(passes: Pass[], pass: Pass): void {
  const previous = passes.at(-1);
  if (!previous || pass.point.timeMs - previous.point.timeMs > MERGE_INTERVAL_MS) passes.push(pass);
  else if (pass.distanceM < previous.distanceM) passes[passes.length - 1] = pass;
}
