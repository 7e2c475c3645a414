import { sumBy } from 'es-toolkit';
import { type Coordinate, toLonLat } from '../common/geometry.js';
import { MINUTE_MS, SECOND_MS } from '../common/units.js';
import { encodePolyline } from '../geography/polyline.js';
import type { TrackPoint } from '../wakes/track.js';
import { measureTrack, splitTrack, type TrackStatistics } from './track-statistics.js';

const MIN_ON_WAVE_SPEED_KN = 8;
const MAX_ON_WAVE_SPEED_KN = 16;
const ON_WAVE_WINDOW_MS = 2 * MINUTE_MS;
/** Over a longer step the speed is unknown, so it is not time on the wave. */
const MAX_ON_WAVE_STEP_MS = 10 * SECOND_MS;
const MAP_POINT_COUNT = 3000;
const THUMBNAIL_POINT_COUNT = 120;

/** Lines are encoded polylines. */
export interface TrackSummary extends TrackStatistics, Coordinate {
  startedAt: Date;
  endedAt: Date;
  onWaveSec: number;
  lines: string[];
  onWaveLines: string[];
  thumbnailLines: string[];
}

/** Returns the stretches at riding speed near a meeting. Each step counts once, however many meetings it is near. */
function findOnWaveStretches(track: TrackPoint[], meetingTimesMs: number[]): TrackPoint[][] {
  const isOnWave = ({ timeMs, speedKn }: TrackPoint): boolean =>
    speedKn >= MIN_ON_WAVE_SPEED_KN &&
    speedKn <= MAX_ON_WAVE_SPEED_KN &&
    meetingTimesMs.some((meetingTimeMs) => Math.abs(timeMs - meetingTimeMs) <= ON_WAVE_WINDOW_MS);
  return splitTrack(
    track,
    (from, to) => to.timeMs - from.timeMs > MAX_ON_WAVE_STEP_MS || !isOnWave(from) || !isOnWave(to),
  ).filter((stretch) => stretch.length > 1);
}

/** Reads nothing but its arguments, so the summary of a public track reveals nothing of the hidden parts. */
export function summarizeTrack(segments: TrackPoint[][], meetingTimesMs: number[]): TrackSummary | null {
  const points = segments.flat();
  const [first, middle, last] = [points[0], points[Math.floor(points.length / 2)], points.at(-1)];
  if (!first || !middle || !last || first === last) return null;
  const onWaveStretches = segments.flatMap((segment) => findOnWaveStretches(segment, meetingTimesMs));
  return {
    ...measureTrack(segments),
    startedAt: new Date(first.timeMs),
    endedAt: new Date(last.timeMs),
    lat: middle.lat,
    lon: middle.lon,
    onWaveSec: measureTrack(onWaveStretches).durationS,
    lines: encodeLines(segments, MAP_POINT_COUNT),
    onWaveLines: encodeLines(onWaveStretches, MAP_POINT_COUNT),
    thumbnailLines: encodeLines(segments, THUMBNAIL_POINT_COUNT),
  };
}

/** Thins the lines evenly to about `pointCount` points in all, and keeps their ends. */
function encodeLines(lines: TrackPoint[][], pointCount: number): string[] {
  const stride = Math.ceil(sumBy(lines, (line) => line.length) / pointCount);
  return lines.map((line) =>
    encodePolyline(
      line.filter((_point, index) => index % stride === 0 || index === line.length - 1).map(toLonLat),
    ),
  );
}
