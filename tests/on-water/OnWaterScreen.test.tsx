import { act, fireEvent, screen } from '@testing-library/react-native';
import { useKeepAwake } from 'expo-keep-awake';
import { BackHandler, Dimensions, Platform, Text } from 'react-native';
import { OnWaterScreen } from '@/on-water/components/OnWaterScreen';
import type { OnWaterVessel } from '@/on-water/types';
import { getOwnBoatMmsi, setOwnBoat } from '@/safety/own-boat';
import type { PermissionStatus } from '@/services/location';
import { areNotificationsSuppressed } from '@/services/notification-suppression';
import type { Services } from '@/services/services';
import { startRecording } from '@/sessions/hooks/useRecording';
import { setEntitlement } from '@/subscription/hooks/useSubscription';
import { setUnits } from '@/units/useUnits';
import { signInTestUser } from '../support/account';
import { installFakeApi } from '../support/fake-api';
import { renderScreens } from '../support/render';
import { createTestServices } from '../support/services';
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

function endRide() {
  return act(async () => fireEvent(screen.getByRole('button', { name: 'Hold to end' }), 'longPress'));
}

/** The boat is stopped 1 km east of the origin. */
async function openScreen(permission: PermissionStatus = 'granted', overrides: Partial<Services> = {}) {
  const gps = createTestGps(1000, 0);
  const location = { ...createTestServices().location, getPermission: async () => permission };
  const { services } = renderScreens(ROUTES, '/on-water', { location, tracking: gps.tracking, ...overrides });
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
    expect(receiver.isTracking()).toBe(false);
  });

  it('shows the time until the next wake', async () => {
    await startRide();
    expect(screen.getByLabelText(/^Best wake: .* in 4 min 2[01] s$/)).toBeVisible();
  });

  it('shows the size of the next wake', async () => {
    await startRide();
    expect(screen.getByLabelText(/^Best wake: Pacific Meridian, 1.4 ft/)).toBeVisible();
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
    expect(screen.getByText('Waiting for GPS')).toBeVisible();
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
    expect(screen.getByLabelText(/^Best wake/)).toBeVisible();
  });

  it('draws the plotter once it has a layout', async () => {
    await startRide();
    const layout = { x: 12, y: 100, width: 366, height: 560 };
    await act(async () => fireEvent(screen.getByLabelText('Zoom in'), 'layout', { nativeEvent: { layout } }));
    expect(screen.getByRole('img', { name: /^Plotter/ })).toBeVisible();
  });

  it.each(['Zoom in', 'Course up'])('confirms a press on %s with a haptic', async (label) => {
    const { services } = await startRide();
    await act(async () => fireEvent.press(screen.getByLabelText(label)));
    expect(services.haptics.playEffect).toHaveBeenLastCalledWith('selection');
  });

  it('asks a signed-out rider to sign in before the ride', async () => {
    await openScreen();
    await pressButton(/^Sign in to record/);
    expect(screen.getByText('Sign-in form')).toBeVisible();
  });

  it('offers no sign-in during the ride', async () => {
    await startRide();
    expect(screen.queryByRole('button', { name: /Sign in|Record/ })).toBeNull();
  });

  it('tests the alarm with a tone, a vibration and speech', async () => {
    const { services } = await openScreen();
    await pressButton(/^Test the alarm/);
    await advanceSeconds(1);
    expect(services.alarm.playTone).toHaveBeenCalledWith('danger');
    expect(services.alarm.playVibration).toHaveBeenCalledWith('danger');
    expect(services.speech.speakText).toHaveBeenCalledWith(expect.stringMatching(/^This is a test/));
  });

  it('offers to restart a speech engine that does not respond', async () => {
    const speech = { ...createTestServices().speech, checkEngine: async () => false };
    await openScreen('granted', { speech });
    await pressButton(/^Restart to get the voice back/);
    expect(speech.restartEngine).toHaveBeenCalled();
  });

  it('says when notifications are denied', async () => {
    const push = { ...createTestServices().push, checkPermission: async () => 'denied' as const };
    await openScreen('granted', { push });
    expect(screen.getByText('Turn notifications on')).toBeVisible();
  });

  it('asks for the notification permission before the ride', async () => {
    const { services } = await startRide();
    expect(services.push.checkPermission).toHaveBeenLastCalledWith({ shouldPrompt: true });
  });

  it('lists a smaller wake under the best one', async () => {
    await startRide([
      createShip(),
      createShip({ mmsi: 2, name: 'SWIFT LOON', lengthM: 120, ...getCoordinate(1500, 300) }),
    ]);
    expect(screen.getByLabelText(/^Wake 1: Swift Loon, .* in 1 min \d+ s$/)).toBeVisible();
  });

  it('remembers the own boat', async () => {
    await startRide([
      createShip({ mmsi: 7, type: 'other', lengthM: 7, beamM: 2, sog: 0, ...getCoordinate(1010, 0) }),
    ]);
    await pressButton('This is my boat');
    expect(getOwnBoatMmsi()).toBe(7);
  });

  it('never offers a ship as the own boat', async () => {
    await startRide([createShip({ sog: 0, ...getCoordinate(1010, 0) })]);
    expect(screen.queryByText('This is my boat')).toBeNull();
  });

  it('forgets the own boat from the safety card', async () => {
    setOwnBoat({ mmsi: 7, name: 'Tow Rig' });
    await openScreen();
    await pressButton(/^Tow Rig is your boat/);
    expect(getOwnBoatMmsi()).toBeNull();
  });

  it('stays open after a tap on the end button', async () => {
    const { receiver } = await startRide();
    await pressButton('Hold to end');
    expect(receiver.isTracking()).toBe(true);
  });

  it('shows the elapsed time of a recording', async () => {
    await signInTestUser();
    await startRide();
    await pressButton('Record');
    await advanceSeconds(70);
    expect(screen.getByText(/^Hold to end\s· 1\smin$/)).toBeVisible();
  });

  it('opens the session summary at the end of a recording', async () => {
    await signInTestUser();
    await startRide();
    await pressButton('Record');
    await advanceSeconds(65);
    await endRide();
    expect(screen.getByText('Session summary')).toBeVisible();
  });

  it('suppresses notifications during the ride', async () => {
    await startRide();
    expect(areNotificationsSuppressed()).toBe(true);
  });

  it('allows notifications again when it is closed', async () => {
    await startRide();
    await endRide();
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
    await endRide();
    expect(receiver.isTracking()).toBe(false);
  });
});
