import { array, boolean, type InferType, number, object, string } from 'yup';
import { FORECAST_HORIZON_MS, isRideable, type Prediction } from '@/forecast/prediction';
import { getEarliestWaveTimeMs, getLeaveTimeMs, type WakeRun } from '@/planning/wake-run';
import { type DayWithWindow, getWindowSpan, type ScheduledWake, type WeeklyForecast } from '@/planning/week';
import type { Spot } from '@/spots/spot';

/** The lead of a reminder at a spot with no travel time. */
export const DEFAULT_LEAD_MINUTES = 15;

export const reminderSchema = object({
  id: string().required(),
  spotId: string().required(),
  kind: string()
    .oneOf(['run', 'window', 'sailing'] as const)
    .required(),
  /** The passage ids of a run or a sailing, or the date of a window. */
  subjectIds: array(string().required()).required(),
  /** Such as "Ferry to Kingston". */
  label: string().required(),
  /** When the rider should be ready at the spot. */
  readyTimeMs: number().required(),
  notifyTimeMs: number().required(),
  /** False while the newest forecast lacks the subject. Such a reminder is listed and does not notify. */
  isForecast: boolean().required(),
});

export type Reminder = InferType<typeof reminderSchema>;
export type ReminderSubject = Pick<Reminder, 'kind' | 'subjectIds' | 'label' | 'readyTimeMs'>;

export function createRunSubject({ wakes, readyTimeMs }: WakeRun): ReminderSubject {
  const label = wakes.length === 1 ? 'Your wake' : 'Your wakes';
  return { kind: 'run', subjectIds: wakes.map(({ passageId }) => passageId), label, readyTimeMs };
}

export function createWindowSubject({ date, bestWindow }: DayWithWindow): ReminderSubject {
  return {
    kind: 'window',
    subjectIds: [date],
    label: 'Best window',
    readyTimeMs: getWindowSpan(bestWindow).startMs,
  };
}

export function createSailingSubject({
  passageId,
  destination,
  earliestArrivalTime,
}: ScheduledWake): ReminderSubject {
  const readyTimeMs = Date.parse(earliestArrivalTime);
  return { kind: 'sailing', subjectIds: [passageId], label: `Ferry to ${destination}`, readyTimeMs };
}

export function isReminderFor(
  reminder: Reminder,
  spotId: string,
  { kind, subjectIds }: ReminderSubject,
): boolean {
  return (
    reminder.spotId === spotId &&
    reminder.kind === kind &&
    reminder.subjectIds.some((id) => subjectIds.includes(id))
  );
}

export function getNotifyTimeMs(readyTimeMs: number, { travelMinutes }: Spot): number {
  return getLeaveTimeMs(readyTimeMs, travelMinutes ?? DEFAULT_LEAD_MINUTES);
}

/** The forecasts of a reminder's spot. Each is absent unless it is current. */
export interface CurrentForecasts {
  predictions?: readonly Prediction[];
  week?: WeeklyForecast;
}

/** Returns the reminder's ready time in `forecasts`: null if its subject is gone, and undefined if they cannot tell. */
export function findReadyTimeMs(
  { kind, subjectIds, readyTimeMs }: Reminder,
  { predictions, week }: CurrentForecasts,
  nowMs: number,
): number | null | undefined {
  if (kind === 'window') {
    const day = week?.days.find(({ date }) => subjectIds.includes(date));
    return day && (day.bestWindow ? getWindowSpan(day.bestWindow).startMs : null);
  }

  const isSubject = ({ passageId }: { passageId: string }): boolean => subjectIds.includes(passageId);
  const liveWakes =
    predictions?.filter((wake) => isSubject(wake) && (kind === 'sailing' || isRideable(wake))) ?? [];
  if (liveWakes.length > 0) return Math.min(...liveWakes.map(getEarliestWaveTimeMs));
  if (kind === 'run') return predictions && null;
  // The timetable lacks a delay that an earlier live forecast may have shown.
  if (!predictions && readyTimeMs - nowMs <= FORECAST_HORIZON_MS) return undefined;

  const scheduledWake = week?.days.flatMap(({ scheduledWakes }) => scheduledWakes).find(isSubject);
  return scheduledWake ? Date.parse(scheduledWake.earliestArrivalTime) : week && null;
}
