import { randomUUID } from 'expo-crypto';
import { useSnapshot } from 'valtio';
import { array, object } from 'yup';
import { findSpot, useSpots } from '@/spots/hooks/useSpots';
import type { Spot } from '@/spots/spot';
import { createPersistedStore } from '@/storage/persisted-store';
import { SECOND_MS } from '@/time/durations';
import {
  type CurrentForecasts,
  findReadyTimeMs,
  getNotifyTimeMs,
  type Reminder,
  reminderSchema,
  type ReminderSubject,
} from './reminder';

/** iOS keeps the 64 soonest local notifications of an app, and rating reminders count too. */
export const MAX_REMINDER_COUNT = 30;
/** The delay of a reminder that a newer forecast has moved into the past. */
const OVERDUE_DELAY_MS = 5 * SECOND_MS;

export const remindersState = createPersistedStore<{ reminders: Reminder[] }>({
  key: 'planning-reminders',
  version: 1,
  schema: object({ reminders: array(reminderSchema.required()).required() }),
  initialState: { reminders: [] },
});

export interface SpotReminder {
  reminder: Reminder;
  spot: Spot;
}

/** Returns the reminders of the visible spots, soonest first. Those of another account's spots stay hidden. */
export function useSpotReminders(): SpotReminder[] {
  const spots = useSpots();
  return useSnapshot(remindersState)
    .reminders.flatMap((reminder) => {
      const spot = spots.find(({ id }) => id === reminder.spotId);
      return spot ? { reminder: { ...reminder, subjectIds: [...reminder.subjectIds] }, spot } : [];
    })
    .sort((a, b) => a.reminder.notifyTimeMs - b.reminder.notifyTimeMs);
}

/** Returns false at the limit. Reminders of deleted and hidden spots do not count, since the rider cannot cancel them. */
export function addReminder(spot: Spot, subject: ReminderSubject): boolean {
  const listedCount = remindersState.reminders.filter(({ spotId }) => findSpot(spotId)).length;
  if (listedCount >= MAX_REMINDER_COUNT) return false;
  const notifyTimeMs = getNotifyTimeMs(subject.readyTimeMs, spot);
  remindersState.reminders.push({
    ...subject,
    id: randomUUID(),
    spotId: spot.id,
    notifyTimeMs,
    isForecast: true,
  });
  return true;
}

export function deleteReminder(id: string): void {
  remindersState.reminders = remindersState.reminders.filter((reminder) => reminder.id !== id);
}

/** A reminder that has not notified is kept until its ready time, in case its subject returns. */
export function deletePastReminders(nowMs: number): void {
  for (const { id, isForecast, notifyTimeMs, readyTimeMs } of remindersState.reminders) {
    if ((isForecast ? notifyTimeMs : readyTimeMs) <= nowMs) deleteReminder(id);
  }
}

/** Moves the pending reminders of `spot` to its newest forecasts and its travel time. */
export function updateReminders(spot: Spot, forecasts: CurrentForecasts, nowMs: number): void {
  deletePastReminders(nowMs);
  for (const reminder of remindersState.reminders.filter(({ spotId }) => spotId === spot.id)) {
    const readyTimeMs = findReadyTimeMs(reminder, forecasts, nowMs);
    if (readyTimeMs !== undefined) reminder.isForecast = readyTimeMs !== null;
    reminder.readyTimeMs = readyTimeMs ?? reminder.readyTimeMs;
    const notifyTimeMs = getNotifyTimeMs(reminder.readyTimeMs, spot);
    const overdueTimeMs =
      reminder.notifyTimeMs > nowMs
        ? Math.min(reminder.notifyTimeMs, nowMs + OVERDUE_DELAY_MS)
        : nowMs + OVERDUE_DELAY_MS;
    reminder.notifyTimeMs = notifyTimeMs > nowMs ? notifyTimeMs : overdueTimeMs;
  }
}

export function moveRemindersToSpot(fromSpotId: string, toSpotId: string): void {
  for (const reminder of remindersState.reminders) {
    if (reminder.spotId === fromSpotId) reminder.spotId = toSpotId;
  }
}
