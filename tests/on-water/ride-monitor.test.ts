import { toggleSpokenCountdown } from '@/on-water/hooks/usePlotterSettings';
import { redirectSystemPath } from '@/on-water/incoming-links';
import { RideMonitor, type RideState } from '@/on-water/ride/ride-monitor';
import { setOwnBoat } from '@/safety/own-boat';
import { suppressNotifications } from '@/services/notification-suppression';
import { interruptRecording, MAX_RECORDING_DURATION_MS, startRecording } from '@/sessions/hooks/useRecording';
import { recordingsState } from '@/sessions/recording/recording-store';
import { readTrack } from '@/sessions/recording/track-storage';
import { readFailureLog } from '@/storage/failure-log';
import { signInTestUser } from '../support/account';
import { installFakeApi } from '../support/fake-api';
import { createTestServices } from '../support/services';
import { fillStorage } from '../support/storage';
import { createShip, getCoordinate, NOW_MS } from './support/factories';
import { createTestGps, createTrafficRoute, passTimeLocked } from './support/ride';

/** The bow zone of the default ship reaches a boat here after 100 s. */
const IN_PATH_NORTH_M = 1632;

function startRide(eastM = 0, northM = IN_PATH_NORTH_M) {
  const { receiver, tracking } = createTestGps(eastM, northM);
  const services = createTestServices({ tracking });
  const states: RideState[] = [];
  const monitor = new RideMonitor(services, (state) => states.push(state));
  const getWarnings = () => states.at(-1)!.warnings;
  const getSpokenTexts = () => jest.mocked(services.speech.speakText).mock.calls.flat();
  const getNotificationTimeMs = () =>
    jest.mocked(services.push.scheduleNotification).mock.lastCall?.[0].timeMs;
  return { monitor, receiver, tracking, services, getWarnings, getSpokenTexts, getNotificationTimeMs };
}

function advanceSeconds(durationS: number) {
  return jest.advanceTimersByTimeAsync(durationS * 1000);
}

beforeEach(() => jest.useFakeTimers({ now: NOW_MS }));
afterEach(() => {
  jest.clearAllTimers();
  jest.useRealTimers();
});

it('uses fixes in satellite time on a device whose clock is 3 min fast', async () => {
  const getServerTime = () => new Date(Date.now() - 180_000).toISOString();
  installFakeApi({
    'GET /on-water/traffic': () => ({ feedStatus: 'live', serverTime: getServerTime(), vessels: [] }),
  });
  const { receiver, getWarnings } = startRide();
  receiver.clockOffsetMs = -180_000;
  await advanceSeconds(60);
  expect(getWarnings().dataWarnings).toEqual([]);
});

describe('a ship on a collision course with the boat', () => {
  beforeEach(() => installFakeApi(createTrafficRoute([createShip()])));

  it('is silent until the zone is 90 s away', async () => {
    const { services } = startRide();
    await advanceSeconds(8);
    expect(services.speech.speakText).not.toHaveBeenCalled();
  });

  it('is spoken once when the warning starts', async () => {
    const { services } = startRide();
    await advanceSeconds(15);
    expect(jest.mocked(services.speech.speakText).mock.calls).toEqual([
      ['Bow zone in 88 seconds. Keep clear.'],
    ]);
  });

  it('plays the danger tone before it speaks', async () => {
    const { services } = startRide();
    await advanceSeconds(10.5);
    expect(services.alarm.playTone).toHaveBeenCalledWith('danger');
    expect(services.speech.speakText).not.toHaveBeenCalled();
  });

  it('is not interrupted by the spoken countdown', async () => {
    toggleSpokenCountdown();
    const { getSpokenTexts } = startRide();
    await advanceSeconds(95);
    expect(getSpokenTexts().filter((text) => text.startsWith('Wake'))).toEqual([]);
  });

  it('keeps the phone vibrating', async () => {
    const { services } = startRide();
    await advanceSeconds(20);
    expect(services.alarm.playVibration).toHaveBeenCalledTimes(6);
  });

  it('is spoken at once when the boat is inside the zone', async () => {
    const { services } = startRide();
    await advanceSeconds(97);
    expect(services.speech.speakText).toHaveBeenLastCalledWith('In the bow zone. Move away now.');
  });

  it('still warns after the network is lost', async () => {
    const { getWarnings } = startRide();
    await advanceSeconds(2);
    installFakeApi();
    await advanceSeconds(30);
    expect(getWarnings()).toMatchObject({
      zoneWarning: { zone: 'bow' },
      dataWarnings: [{ kind: 'offline' }],
    });
  });
});

it('warns as soon as the first traffic arrives, before the next tick', async () => {
  installFakeApi(createTrafficRoute([createShip()]));
  const { getWarnings } = startRide(0, IN_PATH_NORTH_M / 2);
  await advanceSeconds(1.1);
  expect(getWarnings().zoneWarning).toMatchObject({ zone: 'bow' });
});

describe('data warnings', () => {
  it.each([
    ['feed-delayed', createTrafficRoute([], 'delayed')],
    ['uncovered', createTrafficRoute([], 'uncovered')],
    [
      'old-fix',
      createTrafficRoute([createShip({ ...getCoordinate(2000, -3000), timeMs: NOW_MS - 300_000 })]),
    ],
    ['offline', {}],
  ])('include %s', async (kind, routes) => {
    installFakeApi(routes);
    const { getWarnings } = startRide();
    await advanceSeconds(3);
    expect(getWarnings().dataWarnings).toEqual([{ kind }]);
  });

  it('ignore a single failed request', async () => {
    installFakeApi(createTrafficRoute([]));
    const { getWarnings } = startRide();
    await advanceSeconds(2);
    installFakeApi();
    await advanceSeconds(6);
    expect(getWarnings().dataWarnings).toEqual([]);
  });
});

describe('GPS', () => {
  beforeEach(() => installFakeApi(createTrafficRoute([])));

  it('raises a warning when the fixes stop', async () => {
    const { receiver, getWarnings } = startRide();
    await advanceSeconds(2);
    receiver.hasSignal = false;
    await advanceSeconds(9);
    expect(getWarnings().dataWarnings).toEqual([{ kind: 'gps-lost' }]);
  });

  it('raises a warning when no fix ever comes', async () => {
    const { receiver, getWarnings } = startRide();
    receiver.hasSignal = false;
    await advanceSeconds(21);
    expect(getWarnings().dataWarnings).toEqual([{ kind: 'gps-lost' }]);
  });

  it('subscribes again every 10 s without a prompt while no fix comes', async () => {
    const { receiver, tracking } = startRide();
    receiver.hasSignal = false;
    await advanceSeconds(25);
    expect(tracking.startTracking.mock.calls.map(([, { shouldPrompt }]) => shouldPrompt)).toEqual([
      true,
      false,
      false,
    ]);
  });

  it('logs a rejected subscription', async () => {
    const { receiver, tracking } = startRide();
    receiver.hasSignal = false;
    tracking.startTracking.mockRejectedValueOnce(new Error('Location services are disabled'));
    await advanceSeconds(11);
    expect(await readFailureLog()).toMatchObject([{ operation: 'Start tracking' }]);
  });

  it('recovers after a rejected subscription', async () => {
    const { receiver, tracking, getWarnings } = startRide();
    await tracking.stopTracking();
    tracking.startTracking.mockRejectedValueOnce(new Error('Location services are disabled'));
    await advanceSeconds(30);
    expect(receiver.isTracking()).toBe(true);
    expect(getWarnings().dataWarnings).toEqual([]);
  });

  it('is released when the ride stops', async () => {
    const { monitor, receiver } = startRide();
    monitor.stopMonitoring();
    await advanceSeconds(30);
    expect(receiver.isTracking()).toBe(false);
  });
});

describe('a zone warning without GPS', () => {
  async function loseGpsInZone() {
    installFakeApi(createTrafficRoute([createShip()]));
    const ride = startRide(0, 400);
    await advanceSeconds(3);
    ride.receiver.hasSignal = false;
    await advanceSeconds(180);
    return ride;
  }

  it('stays after the ship has passed the last known position', async () => {
    const { getWarnings } = await loseGpsInZone();
    expect(getWarnings().zoneWarning).not.toBeNull();
  });

  it('is cleared by a fix outside the zones', async () => {
    const { receiver, getWarnings } = await loseGpsInZone();
    Object.assign(receiver, { hasSignal: true, eastM: 900 });
    await advanceSeconds(1);
    expect(getWarnings().zoneWarning).toBeNull();
  });
});

describe('with the phone locked', () => {
  it('warns about a ship that appears later', async () => {
    installFakeApi(createTrafficRoute([]));
    const { receiver, getSpokenTexts } = startRide();
    await passTimeLocked(receiver, 20);
    installFakeApi(createTrafficRoute([createShip()]));
    await passTimeLocked(receiver, 8);
    expect(getSpokenTexts()).toEqual([expect.stringMatching(/^Bow zone in \d+ seconds/)]);
  });

  it('speaks the countdown to a wake when asked to', async () => {
    installFakeApi(createTrafficRoute([createShip()]));
    toggleSpokenCountdown();
    const { receiver, getSpokenTexts } = startRide(300, 0);
    await passTimeLocked(receiver, 120);
    expect(getSpokenTexts()).toEqual([
      'Wake in 1 minute. About 2.0 feet.',
      'Wake in 30 seconds.',
      'Wake in 10 seconds.',
      'Wake now.',
    ]);
  });

  it('speaks no countdown by default', async () => {
    installFakeApi(createTrafficRoute([createShip()]));
    const { receiver, getSpokenTexts } = startRide(300, 0);
    await passTimeLocked(receiver, 30);
    expect(getSpokenTexts()).toEqual([]);
  });

  describe('and a recording running', () => {
    beforeEach(async () => {
      await signInTestUser();
      installFakeApi(createTrafficRoute([]));
      startRecording();
    });
    afterEach(interruptRecording);

    it('stores every fix', async () => {
      await passTimeLocked(startRide().receiver, 30);
      const { id, chunkCount } = recordingsState.recordings[0];
      expect(await readTrack(id, chunkCount)).toHaveLength(30);
    });

    it('says once that storage is full', async () => {
      const { receiver, getSpokenTexts } = startRide();
      const freeStorage = fillStorage();
      await passTimeLocked(receiver, 70);
      freeStorage();
      expect(getSpokenTexts()).toEqual(['Storage is full.']);
    });

    it('says that the recording ended at 12 hours', async () => {
      jest.setSystemTime(NOW_MS + MAX_RECORDING_DURATION_MS);
      const { receiver, getSpokenTexts } = startRide();
      await passTimeLocked(receiver, 5);
      expect(getSpokenTexts()).toEqual(['Recording ended at 12 hours.']);
    });
  });
});

describe('the notification that warnings have stopped', () => {
  beforeEach(() => installFakeApi(createTrafficRoute([])));

  it('stays in the future while fixes arrive', async () => {
    const { receiver, getNotificationTimeMs } = startRide();
    await passTimeLocked(receiver, 59);
    expect(getNotificationTimeMs()).toBeGreaterThanOrEqual(Date.now() + 20_000);
  });

  it('is due within 30 s of the last fix', async () => {
    const { receiver, getNotificationTimeMs } = startRide();
    await advanceSeconds(20);
    receiver.hasSignal = false;
    await advanceSeconds(60);
    expect(getNotificationTimeMs()).toBe(NOW_MS + 50_000);
  });

  it.each([
    ['endRide', 1],
    ['stopMonitoring', 0],
  ] as const)('after %s is canceled %d times', async (method, expectedCount) => {
    const { monitor, services } = startRide();
    await advanceSeconds(5);
    jest.mocked(services.push.cancelNotification).mockClear();
    monitor[method]();
    await advanceSeconds(1);
    expect(services.push.cancelNotification).toHaveBeenCalledTimes(expectedCount);
  });
});

it('gives one caution for a security ring, also when the boat leaves and returns', async () => {
  installFakeApi(createTrafficRoute([createShip({ type: 'tanker', sog: 0, heading: 0 })]));
  const { receiver, getSpokenTexts } = startRide(590, 0);
  for (const stepM of [0, 1, -1]) {
    for (let second = 0; second < 40; second += 1) {
      receiver.eastM += stepM;
      await advanceSeconds(1);
    }
  }
  expect(getSpokenTexts()).toEqual(['Inside a security ring.']);
});

it('ends the warning about the own boat at once', async () => {
  installFakeApi(createTrafficRoute([createShip({ mmsi: 7, type: 'other', lengthM: 7, beamM: 2, sog: 0 })]));
  const { getWarnings } = startRide(0, 0);
  await advanceSeconds(3);
  setOwnBoat({ mmsi: 7, name: 'Tow Rig' });
  await advanceSeconds(1);
  expect(getWarnings().zoneWarning).toBeNull();
});

it('keeps polling after the clock of the device is set back', async () => {
  const requests = installFakeApi(createTrafficRoute([]));
  startRide();
  await advanceSeconds(2);
  jest.setSystemTime(NOW_MS - 3_600_000);
  await advanceSeconds(7);
  expect(requests).toHaveLength(3);
});

it('opens no incoming link during a ride', () => {
  const endSuppression = suppressNotifications();
  const path = redirectSystemPath({ path: 'wakefront://spots/1' });
  endSuppression();
  expect(path).toBeNull();
});

it('warns on time when the clock of the device is an hour slow', async () => {
  jest.setSystemTime(NOW_MS - 3_600_000);
  installFakeApi({
    'GET /on-water/traffic': () => ({
      feedStatus: 'live',
      serverTime: new Date(Date.now() + 3_600_000).toISOString(),
      vessels: [createShip()],
    }),
  });
  const { getWarnings } = startRide();
  await advanceSeconds(20);
  expect(getWarnings().zoneWarning?.entryTimeS).toBeCloseTo(79, 0);
});
