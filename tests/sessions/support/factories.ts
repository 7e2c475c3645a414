import { range } from 'es-toolkit';
import { getDestination } from '@/geometry/coordinates';
import type { PositionFix } from '@/services/location';
import { endRecording, interruptRecording, recordFix, startRecording } from '@/sessions/hooks/useRecording';
import type { ListedSession, OwnSession, WakeMet } from '@/sessions/session';
import { loadStores } from '@/storage/persisted-store';
import { flushWrites } from '@/storage/storage-writer';
import { METERS_PER_SECOND_PER_KNOT } from '@/units/conversions';

export const START_TIME_MS = Date.parse('2027-01-10T19:04:00Z');
export const SESSION_ID = '5e551000-0000-4000-8000-000000000001';
const LAUNCH = { lat: 47.68, lon: -122.455 };

/** Returns fixes at 1 Hz of a boat that heads north at 10 kn. */
export function createFixes(count: number, fromS = 0): PositionFix[] {
  return range(fromS, fromS + count).map((offsetS) => ({
    ...getDestination(LAUNCH, offsetS * 10 * METERS_PER_SECOND_PER_KNOT, 0),
    timeMs: START_TIME_MS + offsetS * 1000,
    speedKn: 10,
    courseDeg: 0,
    accuracyM: 5,
  }));
}

/** Needs Jest's fake timers, since it moves the clock to each fix. */
export function recordFixes(fixes: PositionFix[], serverClockOffsetMs?: number) {
  jest.setSystemTime(fixes[0]?.timeMs ?? START_TIME_MS);
  startRecording();
  for (const fix of fixes) {
    jest.setSystemTime(fix.timeMs);
    recordFix(fix, serverClockOffsetMs);
  }
}

export function recordSession(fixes = createFixes(61)) {
  recordFixes(fixes);
  return endRecording();
}

/** Leaves the stores with only what reached the device. */
export async function restartApp() {
  await flushWrites();
  interruptRecording();
  await loadStores();
}

export function createWake(overrides: Partial<WakeMet> = {}): WakeMet {
  return {
    ...LAUNCH,
    id: 'aaaaaaaa-0000-4000-8000-000000000001',
    mmsi: 366_000_777,
    vesselName: 'NORTHERN AURORA',
    vesselType: 'cargo',
    time: '2027-01-10T19:31:00Z',
    heightM: 0.73,
    minDistanceFt: 420,
    inZone: false,
    rodeIt: false,
    verified: false,
    failure: null,
    ...overrides,
  };
}

export function createSession(overrides: Partial<OwnSession> = {}): OwnSession {
  return {
    ...LAUNCH,
    id: SESSION_ID,
    handle: 'kai',
    startedAt: new Date(START_TIME_MS).toISOString(),
    endedAt: '2027-01-10T20:46:00Z',
    placeName: 'West Point',
    durationS: 6120,
    distanceM: 22_965,
    avgKn: 7.3,
    topKn: 21.6,
    onWaveSec: 560,
    public: false,
    lines: [],
    onWaveLines: [],
    wakes: [createWake()],
    batchCount: 1,
    hasPublicTrack: true,
    isHidden: false,
    isArchiveExpired: false,
    ...overrides,
  };
}

export function createLogPage(count = 1) {
  const session: ListedSession = {
    ...createSession(),
    thumbnailLines: [],
    wakeCount: 2,
    verifiedCount: 1,
    mayMissWakes: false,
  };
  return {
    sessions: Array(count).fill(session),
    nextCursor: null,
    totals: { ...session, sessionCount: count },
  };
}
