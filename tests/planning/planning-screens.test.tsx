import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { DayScreen } from '@/planning/components/DayScreen';
import { WeekScreen } from '@/planning/components/WeekScreen';
import { remindersState } from '@/planning/reminders/reminders-state';
import type { Services } from '@/services/services';
import { HOUR_MS } from '@/time/durations';
import { installFakeApi } from '../support/fake-api';
import { NOW_MS } from '../support/predictions';
import { renderScreens } from '../support/render';
import { createTestServices } from '../support/services';
import { addTestSpot } from '../support/spots';
import { createScheduledWake, createWeek, createWindow, SATURDAY_INDEX } from '../support/week';

const ROUTES = { 'week/[spotId]': WeekScreen, 'day/[spotId]': DayScreen };

beforeEach(() => void jest.useFakeTimers({ now: NOW_MS }));

function renderWeek(overrides: Parameters<typeof createWeek>[0] = {}) {
  installFakeApi({ 'GET /weekly-forecast': createWeek(overrides) });
  renderScreens(ROUTES, `/week/${addTestSpot().id}`);
}

function renderSaturday(overrides: Parameters<typeof createWeek>[0] = {}, services: Partial<Services> = {}) {
  installFakeApi({ 'GET /weekly-forecast': createWeek(overrides) });
  return renderScreens(ROUTES, `/day/${addTestSpot().id}?date=2027-01-16`, services).services;
}

describe('the week', () => {
  it.each<[string, Parameters<typeof createWeek>[0], string | RegExp]>([
    [
      'does not call a week with an expired timetable poor',
      { saturday: { bestWindow: null, untimetabledRoutes: ['A – B'] } },
      'Too little to go on',
    ],
    [
      'dates an old wind forecast',
      { windIssuedAt: new Date(NOW_MS - 96 * HOUR_MS).toISOString() },
      'The wind forecast is from 4 days ago.',
    ],
    ['describes the best window', {}, 'Wind up to 5 kn. 1 ferry wake, and usually 2 ships.'],
    [
      'calls a poor week poor',
      { saturday: { bestWindow: createWindow(SATURDAY_INDEX, 9, 3) } },
      'A poor week',
    ],
    [
      'states a missing wind forecast',
      { hour: { windKn: null } },
      'No wind forecast. Check it before you go.',
    ],
    [
      'states a gap in a timetable',
      { saturday: { untimetabledRoutes: ['A – B'] } },
      /No current timetable for A – B \(Sat\)/,
    ],
    [
      'states a short history',
      { history: { dayCount: 2, isHourly: false, endTime: '2027-01-10T21:00:00Z' } },
      /only 2 days of ship history/,
    ],
    [
      'dates an old import',
      { history: { dayCount: 28, isHourly: true, endTime: '2025-05-17T00:00:00Z' } },
      /4 weeks up to May 2025/,
    ],
    [
      'shows the age of an old plan',
      { asOf: new Date(NOW_MS - 5 * HOUR_MS).toISOString() },
      'Plan from 5 h ago',
    ],
  ])('%s', async (_description, overrides, expectedText) => {
    renderWeek(overrides);
    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('offers a retry when offline with no stored plan', async () => {
    installFakeApi();
    renderScreens(ROUTES, `/week/${addTestSpot().id}`);
    expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });
});

describe('a day', () => {
  it('marks a ferry of unknown size', async () => {
    renderSaturday({ saturday: { scheduledWakes: [createScheduledWake({ lengthM: null })] } });
    expect(await screen.findByText('Size unknown')).toBeOnTheScreen();
  });

  it('lists the hour under the cursor', async () => {
    renderSaturday();
    const chart = await screen.findByLabelText('Wakes, tide and wind');
    fireEvent(chart, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });
    expect(screen.getByText('11 AM to 12 PM')).toBeOnTheScreen();
  });

  it('sets one reminder on a double tap', async () => {
    renderSaturday();
    const button = await screen.findByRole('button', { name: 'Remind me' });
    fireEvent.press(button);
    fireEvent.press(button);
    await screen.findByRole('button', { name: 'Reminder set' });
    expect(remindersState.reminders).toHaveLength(1);
  });

  it('sets no reminder without notification permission', async () => {
    const checkPermission = jest.fn(async () => 'denied' as const);
    renderSaturday({}, { push: { ...createTestServices().push, checkPermission } });
    fireEvent.press(await screen.findByRole('button', { name: 'Remind me' }));
    await waitFor(() => expect(checkPermission).toHaveBeenCalled());
    expect(remindersState.reminders).toEqual([]);
  });

  it('shares its window as a calendar file', async () => {
    const { sharing } = renderSaturday();
    fireEvent.press(await screen.findByRole('button', { name: 'Add to calendar' }));
    expect(sharing.shareFile).toHaveBeenCalledWith(
      expect.objectContaining({ content: expect.stringContaining('DTSTART:20270116T170000Z') }),
    );
  });
});
