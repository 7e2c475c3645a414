import { partition } from 'es-toolkit';
import { router } from 'expo-router';
import { useEffect, useRef } from 'react';
import { object, string } from 'yup';
import { PROMPT_DELAY_MS, type Wave } from '@/ratings/wave';
import { subscribeToActions } from '@/services/notification-actions';
import type { LocalNotification } from '@/services/push';
import { useServices } from '@/services/services';
import { useSpots } from '@/spots/hooks/useSpots';
import type { Spot } from '@/spots/spot';
import { SECOND_MS } from '@/time/durations';
import { usePrompts } from './usePrompts';
import { useReminderSetting } from './useReminderSetting';

/** Every poll moves an arrival by a few seconds, which is not worth a native call. */
const RESCHEDULE_THRESHOLD_MS = 30 * SECOND_MS;

const REMINDER_KIND = 'rating-reminder';
const reminderDataSchema = object({
  kind: string().oneOf([REMINDER_KIND]).required(),
  predictionId: string().required(),
}).required();

function getReminderId({ predictionId }: Wave): string {
  return `rating-${predictionId}`;
}

function createReminder(wave: Wave, spot: Spot): LocalNotification {
  return {
    id: getReminderId(wave),
    title: `How was the wave at ${spot.name}?`,
    body: `Rate the wake of ${wave.vesselName} to tune your forecast.`,
    data: { kind: REMINDER_KIND, predictionId: wave.predictionId },
    timeMs: wave.arrivalTimeMs + PROMPT_DELAY_MS,
  };
}

/** Keeps one local notification per followed wave, and opens the rating when it is tapped. */
export function useReminders(): void {
  const { push } = useServices();
  const { isOn } = useReminderSetting();
  const prompts = usePrompts();
  const spots = useSpots();
  const scheduledTimesMs = useRef(new Map<string, number>());
  const launchPrompts = useRef(prompts);

  // An earlier run of the app scheduled the reminders of the stored prompts, so `scheduledTimesMs` lacks them.
  useEffect(() => {
    const [kept, dropped] = partition(launchPrompts.current, ({ predictionId }) =>
      prompts.some((prompt) => prompt.predictionId === predictionId),
    );
    launchPrompts.current = kept;
    for (const prompt of dropped) void push.cancelNotification(getReminderId(prompt));
  }, [push, prompts]);

  useEffect(() => {
    const timesMs = scheduledTimesMs.current;
    const reminders = prompts
      .flatMap((prompt) => {
        const spot = spots.find(({ id }) => id === prompt.spotId);
        return isOn && spot && !prompt.isDismissed ? createReminder(prompt, spot) : [];
      })
      .filter(({ timeMs }) => timeMs > Date.now());
    for (const [id, timeMs] of timesMs) {
      if (reminders.some((reminder) => reminder.id === id)) continue;
      timesMs.delete(id);
      if (timeMs > Date.now()) void push.cancelNotification(id);
    }
    for (const reminder of reminders) {
      if (Math.abs(reminder.timeMs - (timesMs.get(reminder.id) ?? 0)) < RESCHEDULE_THRESHOLD_MS) continue;
      timesMs.set(reminder.id, reminder.timeMs);
      void push.scheduleNotification(reminder);
    }
  }, [push, isOn, prompts, spots]);

  useEffect(
    () =>
      subscribeToActions(push, reminderDataSchema, (_type, { predictionId }) =>
        router.push({ pathname: '/rate/[id]', params: { id: predictionId } }),
      ),
    [push],
  );
}
