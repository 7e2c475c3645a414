import { getLocalMinuteOfDay } from '../common/time-zones.js';
import { MINUTE_MS } from '../common/units.js';

export const LEAD_MINUTES = [5, 10, 20, 30, 45];
/** An alert that was sent this little before a lead also counts as the alert of that lead. */
const LEAD_TOLERANCE_MIN = 2;

export interface AlertConditions {
  minQuality: number;
  leadMins: number[];
  snoozeUntil: Date | null;
  /** Wall-clock times as HH:mm in `timeZone`. Both are null when there are no quiet hours. */
  quietStart: string | null;
  quietEnd: string | null;
  dailyLimit: number;
  timeZone: string;
}

export interface UpcomingWake {
  mmsi: number;
  passageId: string;
  arrivalTimeMs: number;
  /** When set, the leads count back from this time instead of the arrival. */
  leaveTimeMs: number | null;
  quality: number;
}

export interface DecidedLead {
  mmsi: number;
  passageId: string;
  leadMin: number;
  outcome: AlertOutcome;
  /** The countdown at the time of the decision. */
  remainingMin: number;
}

export interface AlertHistory {
  /** Alerts sent for the spot on the current date in the rule's zone. */
  sentTodayCount: number;
  /** Leads that were already sent or suppressed for the spot. */
  decidedLeads: DecidedLead[];
}

type Suppression = 'snoozed' | 'muted' | 'quiet-hours';

export type AlertOutcome = 'sent' | 'daily-limit' | Suppression;

export interface AlertInput<Wake> {
  rule: AlertConditions;
  /** The spot's wakes that pass its filters. */
  wakes: Wake[];
  history: AlertHistory;
  mutedMmsis: number[];
}

export interface AlertDecision<Wake> {
  wake: Wake;
  leadMin: number;
  outcome: AlertOutcome;
}

/**
 * Decides every lead of one spot that has come due since `history` was recorded. The caller records
 * suppressed leads too, which is what keeps them from being replayed when quiet hours or a snooze end.
 */
export function decideAlerts<Wake extends UpcomingWake>(
  input: AlertInput<Wake>,
  nowMs: number,
): AlertDecision<Wake>[] {
  const decisions: AlertDecision<Wake>[] = [];
  let sentCount = input.history.sentTodayCount;
  // When the daily limit cannot cover every wake, the best one gets the alert.
  for (const wake of input.wakes.toSorted((a, b) => b.quality - a.quality)) {
    const leadMin = findDueLeadMin(input.rule, wake, nowMs);
    if (leadMin === null || isDecided(input.history, wake, leadMin)) continue;
    const suppression = findSuppression(input.rule, input.mutedMmsis.includes(wake.mmsi), nowMs);
    const outcome = suppression ?? (sentCount < input.rule.dailyLimit ? 'sent' : 'daily-limit');
    if (outcome === 'sent') sentCount += 1;
    decisions.push({ wake, leadMin, outcome });
  }
  return decisions;
}

/** The time to leave counts back from this, as in the app. In a channel the long wave can come at the ship's pass. */
export function getReadyTimeMs(wake: {
  earliestArrivalTimeMs: number;
  passTimeMs: number;
  channel?: object;
}): number {
  return Math.min(wake.earliestArrivalTimeMs, wake.channel ? wake.passTimeMs : Infinity);
}

/** Returns the shortest lead that the wake is inside, or null if it is too small, too far off or past. */
export function findDueLeadMin(rule: AlertConditions, wake: UpcomingWake, nowMs: number): number | null {
  const remainingMs = (wake.leaveTimeMs ?? wake.arrivalTimeMs) - nowMs;
  if (wake.quality < rule.minQuality || remainingMs <= 0) return null;
  const reachedLeadMins = rule.leadMins.filter((leadMin) => remainingMs <= leadMin * MINUTE_MS);
  return reachedLeadMins.length > 0 ? Math.min(...reachedLeadMins) : null;
}

/** A decided lead covers every longer one, so an arrival that drifts later repeats nothing. */
function isDecided({ decidedLeads }: AlertHistory, wake: UpcomingWake, leadMin: number): boolean {
  return decidedLeads
    .filter(({ mmsi, passageId }) => mmsi === wake.mmsi && passageId === wake.passageId)
    .some(
      (decided) =>
        decided.leadMin <= leadMin ||
        (decided.outcome === 'sent' && decided.remainingMin <= leadMin + LEAD_TOLERANCE_MIN),
    );
}

/** Returns the setting that forbids a push at `nowMs`, or null. */
export function findSuppression(rule: AlertConditions, isMuted: boolean, nowMs: number): Suppression | null {
  if (rule.snoozeUntil !== null && nowMs < rule.snoozeUntil.getTime()) return 'snoozed';
  if (isMuted) return 'muted';
  return isInQuietHours(rule, nowMs) ? 'quiet-hours' : null;
}

function isInQuietHours({ quietStart, quietEnd, timeZone }: AlertConditions, nowMs: number): boolean {
  if (quietStart === null || quietEnd === null) return false;
  const minute = getLocalMinuteOfDay(nowMs, timeZone);
  const startMinute = parseMinuteOfDay(quietStart);
  const endMinute = parseMinuteOfDay(quietEnd);
  const crossesMidnight = endMinute < startMinute;
  return crossesMidnight
    ? minute >= startMinute || minute < endMinute
    : minute >= startMinute && minute < endMinute;
}

function parseMinuteOfDay(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5));
}
