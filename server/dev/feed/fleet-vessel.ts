import { getDestination, normalizeBearingDeg } from '../../src/common/geometry.js';
import { getProgress, type SpeedProfile } from '../../src/ferries/crossing-motion.js';
import type { MeasuredLine } from '../../src/ferries/measured-line.js';
import type { JsonFeedRecord } from '../../src/vessels/feed/json-record.js';

/** The lateral offset fades over this distance from each end of a run. */
const OFFSET_TAPER_M = 1500;

export interface Run {
  line: MeasuredLine;
  profile: SpeedProfile;
  /** Time from the start of the vessel's cycle. */
  startMs: number;
  /** How long the vessel keeps reporting from the end of the run. */
  dwellMs: number;
}

/** An invented vessel that repeats its runs every `cycleMs`, so that its position depends on the time alone. */
export interface FleetVessel {
  details: Pick<JsonFeedRecord, 'mmsi' | 'name' | 'type' | 'lengthM' | 'beamM' | 'draughtM'>;
  cycleMs: number;
  /** An epoch time at which a cycle starts. */
  cycleStartMs: number;
  /** Distance to starboard of the line, which keeps meeting vessels apart. */
  offsetM: number;
  runs: Run[];
}

/** Returns null while the vessel is out at sea. */
export function getFleetRecord(vessel: FleetVessel, timeMs: number): JsonFeedRecord | null {
  const cycleTimeMs = (timeMs - vessel.cycleStartMs) % vessel.cycleMs;
  const run = vessel.runs.findLast(({ startMs }) => startMs <= cycleTimeMs);
  if (!run || cycleTimeMs > run.startMs + run.profile.durationMs + run.dwellMs) return null;

  const { distanceM, speedKn } = getProgress(run.profile, cycleTimeMs - run.startMs);
  const courseDeg = run.line.getCourseDeg(distanceM);
  const taper = Math.min(1, distanceM / OFFSET_TAPER_M, (run.line.lengthM - distanceM) / OFFSET_TAPER_M);
  return {
    ...vessel.details,
    ...getDestination(
      run.line.getPoint(distanceM),
      taper * vessel.offsetM,
      normalizeBearingDeg(courseDeg + 90),
    ),
    sog: speedKn,
    cog: courseDeg,
    heading: courseDeg,
    updatedAt: new Date(timeMs).toISOString(),
  };
}
