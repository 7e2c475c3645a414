import { WARNING_HORIZON_S } from '@/on-water/geometry/contacts';
import type { DataWarning, Warning, ZoneWarning } from './find-warnings';

/** A warning outlasts its condition by this long, so that a course wobbling across a zone's edge cannot flicker it. */
const WARNING_HOLD_MS = 5_000;
/** The warning in the banner gives way only to one that is this much sooner. */
const LEADER_ADVANTAGE_S = 3;
/** Being inside outranks any countdown, and a hull outranks the water ahead of it. */
const INSIDE_RANKS = { 'stand-off': -20, bow: -10 };

export interface HeldWarning {
  warning: Warning;
  lastSeenMs: number;
}

/** What the screen shows: the most urgent zone warning, and every data warning. */
export interface VisibleWarnings {
  zoneWarning: ZoneWarning | null;
  /** Further ships with a zone warning. */
  otherShipCount: number;
  dataWarnings: DataWarning[];
}

/** Two warnings with one key are the same warning at different times. */
export function getWarningKey(warning: Warning): string {
  if (warning.kind !== 'zone') return warning.kind;
  return `${warning.vessel.mmsi} ${warning.zone} ${warning.entryTimeS === 0 ? 'inside' : 'ahead'}`;
}

function getRank(warning: Warning, leaderKey: string | null): number {
  if (warning.kind !== 'zone') return WARNING_HORIZON_S + (warning.kind === 'gps-lost' ? 1 : 2);
  const rank = warning.entryTimeS === 0 ? INSIDE_RANKS[warning.zone] : warning.entryTimeS;
  return getWarningKey(warning) === leaderKey ? rank - LEADER_ADVANTAGE_S : rank;
}

/** Merges `current` with the warnings that are still held. The result is ordered, most urgent first. */
export function holdWarnings(previous: HeldWarning[], current: Warning[], nowMs: number): HeldWarning[] {
  const currentKeys = new Set(current.map(getWarningKey));
  const lingering = previous.filter(
    ({ warning, lastSeenMs }) =>
      !currentKeys.has(getWarningKey(warning)) && nowMs - lastSeenMs < WARNING_HOLD_MS,
  );
  const leaderKey = previous[0] ? getWarningKey(previous[0].warning) : null;
  return [...current.map((warning) => ({ warning, lastSeenMs: nowMs })), ...lingering].sort(
    (first, second) => getRank(first.warning, leaderKey) - getRank(second.warning, leaderKey),
  );
}

export function selectVisibleWarnings(held: HeldWarning[]): VisibleWarnings {
  const warnings = held.map(({ warning }) => warning);
  const zoneWarnings = warnings.filter((warning) => warning.kind === 'zone');
  const shipCount = new Set(zoneWarnings.map(({ vessel }) => vessel.mmsi)).size;
  return {
    zoneWarning: zoneWarnings.at(0) ?? null,
    otherShipCount: Math.max(0, shipCount - 1),
    dataWarnings: warnings.filter((warning) => warning.kind !== 'zone'),
  };
}

export function isPositionLost({ dataWarnings }: VisibleWarnings): boolean {
  return dataWarnings.some(({ kind }) => kind === 'gps-lost');
}
