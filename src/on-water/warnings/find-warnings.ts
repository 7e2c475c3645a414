import { type Contact, hasUncertainPosition, WARNING_HORIZON_S } from '@/on-water/geometry/contacts';
import { getVectorLength } from '@/on-water/geometry/vectors';
import { GPS_TIMEOUT_MS } from '@/on-water/ride/boat-fix';
import type { BoatFix, OnWaterVessel, Traffic, ZoneKind } from '@/on-water/types';
import type { RecordingFault } from '@/sessions/hooks/useRecording';

/** Time for a first fix from a cold receiver. */
const FIRST_FIX_TIMEOUT_MS = 20_000;
/** Three missed requests in a row. */
const TRAFFIC_TIMEOUT_MS = 20_000;
const OLD_FIX_RANGE_M = 5_000;

export interface ZoneWarning {
  kind: 'zone';
  vessel: OnWaterVessel;
  zone: ZoneKind;
  /** 0 when the boat is in the zone or its margin. */
  entryTimeS: number;
}

/** Says that the zone warnings cannot be trusted. */
export interface DataWarning {
  kind: 'gps-lost' | 'offline' | 'feed-delayed' | 'uncovered' | 'old-fix';
}

/** Announced once, however long its cause lasts. */
export type Caution = { kind: 'security-ring'; vessel: OnWaterVessel } | { kind: RecordingFault };

export type Warning = ZoneWarning | DataWarning | Caution;

export interface WarningInput {
  fix: BoatFix | null;
  traffic: Traffic | null;
  hasTrafficRequestFailed: boolean;
  contacts: Contact[];
  recordingFault: RecordingFault | null;
  /** When the plotter opened. */
  startedAtMs: number;
  nowMs: number;
}

function isGpsLost({ fix, startedAtMs, nowMs }: WarningInput): boolean {
  return fix ? nowMs - fix.timeMs > GPS_TIMEOUT_MS : nowMs - startedAtMs > FIRST_FIX_TIMEOUT_MS;
}

function hasOldFix(contact: Contact): boolean {
  return hasUncertainPosition(contact) && contact.distanceM <= OLD_FIX_RANGE_M;
}

function findTrafficFault({
  traffic,
  hasTrafficRequestFailed,
  contacts,
  nowMs,
}: WarningInput): DataWarning['kind'] | null {
  if (!traffic) return hasTrafficRequestFailed ? 'offline' : null;
  if (nowMs - traffic.receivedAtMs > TRAFFIC_TIMEOUT_MS) return 'offline';
  if (traffic.feedStatus === 'delayed') return 'feed-delayed';
  if (traffic.feedStatus === 'uncovered') return 'uncovered';
  return contacts.some(hasOldFix) ? 'old-fix' : null;
}

function findShipWarnings({ vessel, position, zoneEntries }: Contact): Warning[] {
  const warnings = zoneEntries
    .filter(({ timeS }) => timeS <= WARNING_HORIZON_S)
    .map(({ zone, timeS }): Warning => ({ kind: 'zone', vessel, zone, entryTimeS: timeS }));
  const isInRing = vessel.securityRadiusM !== null && getVectorLength(position) <= vessel.securityRadiusM;
  return isInRing ? [...warnings, { kind: 'security-ring', vessel }] : warnings;
}

/** Returns every warning whose condition is true at `nowMs`, in no particular order. */
export function findWarnings(input: WarningInput): Warning[] {
  const warnings = input.contacts.flatMap(findShipWarnings);
  if (input.recordingFault) warnings.push({ kind: input.recordingFault });
  if (isGpsLost(input)) warnings.push({ kind: 'gps-lost' });
  const trafficFault = findTrafficFault(input);
  if (trafficFault) warnings.push({ kind: trafficFault });
  return warnings;
}
