import { act, renderHook, waitFor } from '@testing-library/react-native';
import { createRunSubject, createSailingSubject, createWindowSubject } from '@/planning/reminders/reminder';
import {
  addReminder,
  deleteReminder,
  MAX_REMINDER_COUNT,
  remindersState,
  updateReminders,
} from '@/planning/reminders/reminders-state';
import { useReminderNotifications } from '@/planning/reminders/useReminderNotifications';
import { findReachableRun } from '@/planning/wake-run';
import { findBestDay } from '@/planning/week';
import { deleteSpot } from '@/spots/hooks/useSpots';
import { MINUTE_MS } from '@/time/durations';
import { createPrediction, NOW_MS } from '../support/predictions';
import { createWrapper } from '../support/render';
import { createTestServices } from '../support/services';
import { addTestSpot } from '../support/spots';
import {
  createScheduledWake,
  createWeek,
  createWindow,
  getWeekTimeMs,
  SATURDAY_INDEX,
} from '../support/week';

beforeEach(() => void jest.spyOn(Date, 'now').mockReturnValue(NOW_MS));
afterEach(() => jest.restoreAllMocks());

/** The wake arrives in 60 min, from 59 min on, and the rider needs 25 min. */
function addRunReminder() {
  const spot = { ...addTestSpot(), travelMinutes: 25 };
  addReminder(spot, createRunSubject(findReachableRun([createPrediction(60)], NOW_MS, 25)!));
  return spot;
}

const getReminder = () => remindersState.reminders[0]!;
const moveWake = (leadMinutes: number) => ({
  predictions: [createPrediction(leadMinutes, { passageId: 'passage-60' })],
});

describe('a reminder of a run', () => {
  it('notifies at the time to leave', () => {
    addRunReminder();
    expect(getReminder().notifyTimeMs).toBe(NOW_MS + 34 * MINUTE_MS);
  });

  it('moves with its wake', () => {
    updateReminders(addRunReminder(), moveWake(70), NOW_MS);
    expect(getReminder().notifyTimeMs).toBe(NOW_MS + 44 * MINUTE_MS);
  });

  it('notifies at once when the time to leave moves into the past', () => {
    updateReminders(addRunReminder(), moveWake(20), NOW_MS);
    expect(getReminder().notifyTimeMs).toBe(NOW_MS + 5000);
  });

  it('is suspended while its wake is missing from a live forecast', () => {
    updateReminders(addRunReminder(), { predictions: [] }, NOW_MS);
    expect(getReminder().isForecast).toBe(false);
  });

  it('is suspended while a filter excludes its wake', () => {
    const predictions = [createPrediction(60, { filterReason: 'tide' })];
    updateReminders(addRunReminder(), { predictions }, NOW_MS);
    expect(getReminder().isForecast).toBe(false);
  });

  it('stays without a current forecast', () => {
    updateReminders(addRunReminder(), {}, NOW_MS);
    expect(getReminder()).toMatchObject({ isForecast: true, notifyTimeMs: NOW_MS + 34 * MINUTE_MS });
  });

  it('is deleted once it has notified', () => {
    updateReminders(addRunReminder(), moveWake(90), NOW_MS + 35 * MINUTE_MS);
    expect(remindersState.reminders).toEqual([]);
  });
});

it("moves a window's reminder with the day's best window", () => {
  const spot = addTestSpot();
  addReminder(spot, createWindowSubject(findBestDay(createWeek().days)!));
  updateReminders(
    spot,
    { week: createWeek({ saturday: { bestWindow: createWindow(SATURDAY_INDEX, 13) } }) },
    NOW_MS,
  );
  expect(getReminder().readyTimeMs).toBe(getWeekTimeMs(SATURDAY_INDEX, 13));
});

it("moves a sailing's reminder with the live ferry", () => {
  const spot = addTestSpot();
  addReminder(spot, createSailingSubject(createScheduledWake({ passageId: 'passage-60' })));
  updateReminders(spot, { ...moveWake(70), week: createWeek() }, NOW_MS);
  expect(getReminder().readyTimeMs).toBe(NOW_MS + 69 * MINUTE_MS);
});

it("keeps a sailing's delay while only the timetable is current", () => {
  const spot = addTestSpot();
  const earliestArrivalTime = new Date(NOW_MS + 59 * MINUTE_MS).toISOString();
  const sailing = createScheduledWake({ passageId: 'passage-60', earliestArrivalTime });
  const week = createWeek({ saturday: { scheduledWakes: [sailing] } });
  addReminder(spot, createSailingSubject(sailing));
  updateReminders(spot, { ...moveWake(70), week }, NOW_MS);
  updateReminders(spot, { week }, NOW_MS);
  expect(getReminder().readyTimeMs).toBe(NOW_MS + 69 * MINUTE_MS);
});

it("does not count a deleted spot's reminders toward the limit", () => {
  const deletedSpot = addTestSpot();
  const subject = createSailingSubject(createScheduledWake());
  for (let index = 0; index < MAX_REMINDER_COUNT; index++) addReminder(deletedSpot, subject);
  deleteSpot(deletedSpot.id);
  expect(addReminder(addTestSpot(), subject)).toBe(true);
});

describe('the notification of a reminder', () => {
  function renderNotifications() {
    const spot = addRunReminder();
    const services = createTestServices();
    renderHook(useReminderNotifications, { wrapper: createWrapper(services) });
    return { spot, push: services.push, reminderId: getReminder().id };
  }

  it('is scheduled', () => {
    expect(renderNotifications().push.scheduleNotification).toHaveBeenCalledWith(
      expect.objectContaining({ body: 'Your wake: be ready by 3:01 PM.', timeMs: NOW_MS + 34 * MINUTE_MS }),
    );
  });

  it('is canceled with the reminder', async () => {
    const { push, reminderId } = renderNotifications();
    await act(async () => deleteReminder(reminderId));
    await waitFor(() => expect(push.cancelNotification).toHaveBeenCalledWith(reminderId));
  });

  it('is canceled with its spot', async () => {
    const { push, spot, reminderId } = renderNotifications();
    await act(async () => void deleteSpot(spot.id));
    await waitFor(() => expect(push.cancelNotification).toHaveBeenCalledWith(reminderId));
  });
});
