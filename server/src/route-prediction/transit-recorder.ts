import { getDistanceM } from '../common/geometry.js';
import { HOUR_MS, METERS_PER_SECOND_PER_KNOT, MINUTE_MS, SECOND_MS } from '../common/units.js';
import { MAX_PLAUSIBLE_SPEED_KN, MIN_UNDER_WAY_SPEED_KN } from '../vessels/vessel.js';
import type { VesselKind } from '../vessels/vessel-classes.js';
import { MAX_FIX_GAP_MS } from '../wakes/passes.js';
import type { TrackPoint } from '../wakes/track.js';
import { MIN_RELEVANT_LENGTH_M } from '../wakes/wake-model.js';
import { PackedTrack } from './packed-track.js';
import type { RecordedTransit } from './transit.js';

const MIN_POINT_INTERVAL_MS = 55 * SECOND_MS;
/** A shorter stop stays inside the transit, so that the transit includes a ferry's next departure. */
const MAX_STOP_DURATION_MS = HOUR_MS;
const MAX_TRANSIT_DURATION_MS = 12 * HOUR_MS;
/** A vessel that is this close to its previous fix has waited there, however long the gap. */
const MAX_STOP_DRIFT_M = 500;
const MIN_TRANSIT_LENGTH_M = 1500;

/** The interval at which changed transits are added to the library. */
export const RECORDING_INTERVAL_MS = 10 * MINUTE_MS;

type RecordedVessel = Omit<RecordedTransit, 'id' | 'track'>;

interface Recording {
  vessel: RecordedVessel;
  points: TrackPoint[];
  lastPoint: TrackPoint;
  lastMovingTimeMs: number;
  distanceM: number;
}

/** Excludes tugs, yachts and fishing boats, whose routes do not predict those of ships and ferries. */
export function isRecordedVessel({ type, lengthM }: VesselKind): boolean {
  if (type === 'ferry' || type === 'passenger') return true;
  return lengthM === null ? type !== 'other' : lengthM >= MIN_RELEVANT_LENGTH_M;
}

/** Splits each vessel's fixes into transits. A transit in progress is returned with the same id each time it grows. */
export class TransitRecorder {
  private readonly recordings = new Map<number, Recording>();
  private readonly changedRecordings = new Set<Recording>();

  /** Ignores a point that is not later than the vessel's previous one. */
  addPoint(vessel: RecordedVessel, point: TrackPoint): void {
    const recording = this.recordings.get(vessel.mmsi);
    if (recording && point.timeMs - recording.lastPoint.timeMs < MIN_POINT_INTERVAL_MS) return;
    const isMoving = point.speedKn >= MIN_UNDER_WAY_SPEED_KN;

    if (!recording || !canContinue(recording, point)) {
      this.recordings.set(vessel.mmsi, {
        vessel,
        points: [point],
        lastPoint: point,
        lastMovingTimeMs: isMoving ? point.timeMs : -Infinity,
        distanceM: 0,
      });
      return;
    }

    const wasMoving = recording.lastPoint.speedKn >= MIN_UNDER_WAY_SPEED_KN;
    // A stop keeps only its first and last point.
    if (isMoving || wasMoving) {
      if (recording.points.at(-1) !== recording.lastPoint) recording.points.push(recording.lastPoint);
      recording.points.push(point);
      recording.distanceM += getDistanceM(recording.lastPoint, point);
      recording.lastMovingTimeMs = point.timeMs;
      recording.vessel = vessel;
      if (recording.distanceM >= MIN_TRANSIT_LENGTH_M) this.changedRecordings.add(recording);
    }
    recording.lastPoint = point;
  }

  /** Returns the transits that have grown since the previous call. */
  takeChangedTransits(): RecordedTransit[] {
    const transits = Array.from(this.changedRecordings, toTransit);
    this.changedRecordings.clear();
    return transits;
  }

  /** Deletes the state of vessels whose transit can no longer continue at `nowMs`. */
  deleteIdleVessels(nowMs: number): void {
    for (const [mmsi, { lastPoint }] of this.recordings) {
      if (nowMs - lastPoint.timeMs > 2 * MAX_STOP_DURATION_MS) this.recordings.delete(mmsi);
    }
  }
}

function canContinue({ points, lastPoint, lastMovingTimeMs }: Recording, point: TrackPoint): boolean {
  const gapMs = point.timeMs - lastPoint.timeMs;
  const distanceM = getDistanceM(lastPoint, point);
  const isDeparture = lastMovingTimeMs === -Infinity && point.speedKn >= MIN_UNDER_WAY_SPEED_KN;
  return (
    (isDeparture || point.timeMs - lastMovingTimeMs <= MAX_STOP_DURATION_MS) &&
    point.timeMs - (points[0] ?? point).timeMs <= MAX_TRANSIT_DURATION_MS &&
    (gapMs <= MAX_FIX_GAP_MS || distanceM <= MAX_STOP_DRIFT_M) &&
    distanceM <= (MAX_PLAUSIBLE_SPEED_KN * METERS_PER_SECOND_PER_KNOT * gapMs) / SECOND_MS
  );
}

function toTransit({ vessel, points }: Recording): RecordedTransit {
  const track = PackedTrack.fromPoints(points);
  return {
    id: `${vessel.mmsi}-${track.startMs}`,
    mmsi: vessel.mmsi,
    type: vessel.type,
    lengthM: vessel.lengthM,
    beamM: vessel.beamM,
    draughtM: vessel.draughtM,
    track,
  };
}
