import { WARNING_HORIZON_S } from '@/on-water/geometry/contacts';
import type { ZoneKind } from '@/on-water/types';
import type { Caution, DataWarning, Warning, ZoneWarning } from './find-warnings';

/** A warning outlasts its condition by this long, so that a course oscillating across a zone's edge cannot flicker it. */
const CLEAR_DELAY_MS = 5_000;
/** The warning in the banner is replaced only by one that is this much sooner. */
const SWITCH_THRESHOLD_S = 3;
/** Being inside outranks any countdown, and a hull or a tow outranks the water ahead of it. */
const INSIDE_RANKS: Record<ZoneKind, number> = { 'stand-off': -30, tow: -20, bow: -10 };

export interface ActiveWarning {
  warning: Warning;
  lastSeenMs: number;
}

/** What the screen shows: the most urgent zone warning, and every other kind. */
export interface VisibleWarnings {
  zoneWarning: ZoneWarning | null;
  /** Further ships with a zone warning. */
  otherShipCount: number;
  dataWarnings: DataWarning[];
  cautions: Caution[];
}

export const NO_WARNINGS: VisibleWarnings = {
  zoneWarning: null,
  otherShipCount: 0,
  dataWarnings: [],
  cautions: [],
};

/** Two warnings with one key are the same warning at different times. */
export function getWarningKey(warning: Warning): string {
  if (warning.kind === 'security-ring') return `${warning.vessel.mmsi} ring`;
  if (warning.kind !== 'zone') return warning.kind;
  return `${warning.vessel.mmsi} ${warning.zone} ${warning.entryTimeS === 0 ? 'inside' : 'ahead'}`;
}

function getRank(warning: Warning, shownKey: string | null): number {
  if (warning.kind !== 'zone') return WARNING_HORIZON_S + (warning.kind === 'gps-lost' ? 1 : 2);
  const rank = warning.entryTimeS === 0 ? INSIDE_RANKS[warning.zone] : warning.entryTimeS;
  return getWarningKey(warning) === shownKey ? rank - SWITCH_THRESHOLD_S : rank;
}

/** Merges `current` with the warnings that have not cleared yet. The result is ordered, most urgent first. */
export function updateActiveWarnings(
  previous: ActiveWarning[],
  current: Warning[],
  { nowMs, fixTimeMs }: { nowMs: number; fixTimeMs: number },
): ActiveWarning[] {
  const currentKeys = new Set(current.map(getWarningKey));
  const uncleared = previous.filter(({ warning, lastSeenMs }) => {
    // Only a later fix shows that the boat is clear of a zone, so a lost GPS never ends its warning.
    const evidenceTimeMs = warning.kind === 'zone' ? fixTimeMs : nowMs;
    return !currentKeys.has(getWarningKey(warning)) && evidenceTimeMs - lastSeenMs < CLEAR_DELAY_MS;
  });
  const shownKey = previous[0] ? getWarningKey(previous[0].warning) : null;
  return [...current.map((warning) => ({ warning, lastSeenMs: nowMs })), ...uncleared].sort(
    (first, second) => getRank(first.warning, shownKey) - getRank(second.warning, shownKey),
  );
}

function isCaution(warning: Warning): warning is Caution {
  return ['security-ring', 'storage-full', 'time-limit'].includes(warning.kind);
}

export function selectVisibleWarnings(active: ActiveWarning[]): VisibleWarnings {
  const warnings = active.map(({ warning }) => warning);
  const zoneWarnings = warnings.filter((warning) => warning.kind === 'zone');
  const shipCount = new Set(zoneWarnings.map(({ vessel }) => vessel.mmsi)).size;
  return {
    zoneWarning: zoneWarnings.at(0) ?? null,
    otherShipCount: Math.max(0, shipCount - 1),
    dataWarnings: warnings.filter(
      (warning): warning is DataWarning => warning.kind !== 'zone' && !isCaution(warning),
    ),
    cautions: warnings.filter(isCaution),
  };
}

export function isPositionLost({ dataWarnings }: VisibleWarnings): boolean {
  return dataWarnings.some(({ kind }) => kind === 'gps-lost');
}
