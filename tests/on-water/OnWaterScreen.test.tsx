import { act, fireEvent, screen } from '@testing-library/react-native';
import { useKeepAwake } from 'expo-keep-awake';
import { BackHandler, Dimensions, Platform, Text } from 'react-native';
import { OnWaterScreen } from '@/on-water/components/OnWaterScreen';
import type { OnWaterVessel } from '@/on-water/types';
import type { PermissionStatus } from '@/services/location';
import { areNotificationsSuppressed } from '@/services/notification-suppression';
import { startRecording } from '@/sessions/hooks/useRecording';
import { setEntitlement } from '@/subscription/hooks/useSubscription';
import { setUnits } from '@/units/useUnits';
import { signInTestUser } from '../support/account';
import { installFakeApi } from '../support/fake-api';
import { renderScreens } from '../support/render';
import { ACTIVE_ENTITLEMENT, LAPSED_ENTITLEMENT } from '../support/subscription-services';
import { createShip, getCoordinate, NOW_MS } from './support/factories';
import { createTestGps, createTrafficRoute } from './support/ride';

jest.mock('expo-keep-awake');
jest.mock('expo-navigation-bar', () => ({ NavigationBar: { setHidden: jest.fn() } }));

const ROUTES = {
  index: () => <Text>Chart</Text>,
  paywall: () => <Text>Plans</Text>,
  'sign-in': () => <Text>Sign-in form</Text>,
  'sessions/[id]': () => <Text>Session summary</Text>,
  'on-water': OnWaterScreen,
};

const DEFAULT_WINDOW = Dimensions.get('window');

function setWindowHeight(height: number) {
  Dimensions.set({ window: { ...DEFAULT_WINDOW, height } });
}

beforeEach(() => setWindowHeight(DEFAULT_WINDOW.height));

function advanceSeconds(durationS: number) {
  return act(() => jest.advanceTimersByTimeAsync(durationS * 1000));
}

function pressButton(name: string | RegExp) {
  return act(async () => fireEvent.press(screen.getByRole('button', { name })));
}

/** The boat is stopped 1 km east of the origin. */
async function openScreen(permission: PermissionStatus = 'granted') {
  const gps = createTestGps(1000, 0);
  const location = { ...gps.location, getPermission: async () => permission };
  const { services } = renderScreens(ROUTES, '/on-water', { location });
  jest.setSystemTime(NOW_MS);
  await advanceSeconds(0);
  return { services, receiver: gps.receiver };
}

async function startRide(ships: OnWaterVessel[] = [createShip()]) {
  installFakeApi(createTrafficRoute(ships));
  const ride = await openScreen();
  await pressButton('I’ll keep clear');
  await advanceSeconds(3);
  return ride;
}

it('sends a rider without a plan to the paywall', async () => {
  await openScreen();
  await pressButton('See plans');
  expect(screen.getByText('Plans')).toBeVisible();
});

it('is locked after a lapse', async () => {
  setEntitlement(LAPSED_ENTITLEMENT);
  await openScreen();
  expect(screen.getByText('Your subscription has ended')).toBeVisible();
});

it('lets a recording resume after a lapse', async () => {
  setEntitlement(LAPSED_ENTITLEMENT);
  await signInTestUser();
  startRecording();
  await openScreen();
  expect(screen.getByText('Before you head out')).toBeVisible();
});

describe('for a subscriber', () => {
  beforeEach(() => setEntitlement(ACTIVE_ENTITLEMENT));

  it('explains why it needs the location permission', async () => {
    await openScreen('undetermined');
    expect(screen.getByText(/uses your precise location/)).toBeVisible();
  });

  it('shows no permission prompt before Continue is pressed', async () => {
    const { services } = await openScreen('undetermined');
    expect(services.location.requestPermission).not.toHaveBeenCalled();
  });

  it('offers the system settings when location is denied', async () => {
    const { services } = await openScreen('denied');
    await pressButton('Open Settings');
    expect(services.dialogs.openAppSettings).toHaveBeenCalled();
  });

  it.each([
    ['ft', /^Stay 300\sft off/],
    ['ft', /commonly 500\syd/],
    ['m', /^Stay 92\sm off/],
    ['m', /commonly 460\sm/],
  ] as const)('states a safety distance in %s as %s', async (height, text) => {
    setUnits({ height });
    await openScreen();
    expect(screen.getByText(text)).toBeVisible();
  });

  it('reads no position until the safety card is acknowledged', async () => {
    const { receiver } = await openScreen();
    expect(receiver.watchCount).toBe(0);
  });

  it('shows the time until the next wake', async () => {
    await startRide();
    expect(screen.getByLabelText(/^Wake in: 4:2[01]$/)).toBeVisible();
  });

  it('shows the size of the next wake', async () => {
    await startRide();
    expect(screen.getByLabelText('Size there: 1.4 ft')).toBeVisible();
  });

  it('keeps the screen awake', async () => {
    await startRide();
    expect(useKeepAwake).toHaveBeenCalled();
  });

  it('names the most urgent ship with a count of the others', async () => {
    await startRide([
      createShip({ mmsi: 2, name: 'GULF SPIRIT', ...getCoordinate(1000, 1400), cog: 180 }),
      createShip(getCoordinate(1000, -1200)),
    ]);
    expect(screen.getByText('Pacific Meridian and 1 more · keep clear')).toBeVisible();
  });

  it('shows no readings for a lost position', async () => {
    const { receiver } = await startRide();
    receiver.hasSignal = false;
    await advanceSeconds(10);
    expect(screen.getByLabelText('Wake in: none')).toBeVisible();
  });

  it('lists several data warnings in one banner on a short screen', async () => {
    setWindowHeight(568);
    const { receiver } = await startRide([]);
    receiver.hasSignal = false;
    installFakeApi();
    await advanceSeconds(25);
    expect(screen.getByRole('alert')).toHaveTextContent('GPS lost · No connection');
  });

  it('never reports empty water without a connection', async () => {
    await startRide([]);
    installFakeApi();
    await advanceSeconds(25);
    expect(screen.queryByText('No tracked ships nearby')).toBeNull();
  });

  it('stays open when the plan lapses during the ride', async () => {
    await startRide();
    await act(async () => setEntitlement(LAPSED_ENTITLEMENT));
    expect(screen.getByText('Pacific Meridian')).toBeVisible();
  });

  it('draws the plotter once it has a layout', async () => {
    await startRide();
    const layout = { x: 12, y: 100, width: 366, height: 560 };
    await act(async () => fireEvent(screen.getByLabelText('Zoom in'), 'layout', { nativeEvent: { layout } }));
    expect(screen.getByRole('img', { name: /^Plotter/ })).toBeVisible();
  });

  it.each(['Zoom in', 'Course up', 'Night mode'])('confirms a press on %s with a haptic', async (label) => {
    const { services } = await startRide();
    await act(async () => fireEvent.press(screen.getByLabelText(label)));
    expect(services.haptics.playEffect).toHaveBeenLastCalledWith('selection');
  });

  it('asks a signed-out rider to sign in to record', async () => {
    await startRide();
    await pressButton('Sign in to record');
    expect(screen.getByText('Sign-in form')).toBeVisible();
  });

  it('shows the elapsed time of a recording', async () => {
    await signInTestUser();
    await startRide();
    await pressButton('Record');
    await advanceSeconds(65);
    expect(screen.getByText('End · 1:05')).toBeVisible();
  });

  it('opens the session summary at the end of a recording', async () => {
    await signInTestUser();
    await startRide();
    await pressButton('Record');
    await advanceSeconds(65);
    await pressButton('End');
    expect(screen.getByText('Session summary')).toBeVisible();
  });

  it('suppresses notifications during the ride', async () => {
    await startRide();
    expect(areNotificationsSuppressed()).toBe(true);
  });

  it('allows notifications again when it is closed', async () => {
    await startRide();
    await pressButton('Close on-water mode');
    expect(areNotificationsSuppressed()).toBe(false);
  });

  it('consumes the Back button during the ride, on Android only', async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await startRide();
    const lastListener = addListener.mock.lastCall?.[1] as (() => boolean) | undefined;
    expect(lastListener?.() ?? false).toBe(Platform.OS === 'android');
  });

  it('releases the GPS when it is closed', async () => {
    const { receiver } = await startRide();
    await pressButton('Close on-water mode');
    expect(receiver.watchCount).toBe(0);
  });
});
