import { RideMonitor, type RideState } from '@/on-water/ride/ride-monitor';
import { installFakeApi } from '../support/fake-api';
import { createTestServices } from '../support/services';
import { createShip, getCoordinate, NOW_MS } from './support/factories';
import { createTestGps, createTrafficRoute } from './support/ride';

/** The bow zone of the default ship reaches a boat here after 100 s. */
const IN_PATH_NORTH_M = 1632;

function startRide(eastM = 0, northM = IN_PATH_NORTH_M) {
  const { receiver, location } = createTestGps(eastM, northM);
  const services = createTestServices({ location });
  const states: RideState[] = [];
  const monitor = new RideMonitor(services, { onUpdate: (state) => states.push(state), onFix: jest.fn() });
  const getWarnings = () => states.at(-1)!.warnings;
  return { monitor, receiver, location, services, getWarnings };
}

function advanceSeconds(durationS: number) {
  return jest.advanceTimersByTimeAsync(durationS * 1000);
}

beforeEach(() => jest.useFakeTimers({ now: NOW_MS }));
afterEach(() => {
  jest.clearAllTimers();
  jest.useRealTimers();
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
      ['Bow zone in 89 seconds. Keep clear.'],
    ]);
  });

  it('keeps the phone vibrating', async () => {
    const { services } = startRide();
    await advanceSeconds(20);
    expect(services.haptics.playEffect).toHaveBeenCalledTimes(6);
  });

  it('is spoken at once when the boat is inside the zone', async () => {
    const { services } = startRide();
    await advanceSeconds(96);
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

  it('replaces a subscription that reports no fixes', async () => {
    const { receiver, location } = startRide();
    receiver.hasSignal = false;
    await advanceSeconds(25);
    expect(location.watchPosition).toHaveBeenCalledTimes(3);
  });

  it('releases each subscription that it replaces', async () => {
    const { receiver } = startRide();
    receiver.hasSignal = false;
    await advanceSeconds(25);
    expect(receiver.watchCount).toBe(1);
  });

  it('recovers after a refused subscription', async () => {
    const { receiver, location, getWarnings } = startRide();
    receiver.hasSignal = false;
    location.watchPosition.mockRejectedValueOnce(new Error('Location services are disabled'));
    await advanceSeconds(25);
    receiver.hasSignal = true;
    await advanceSeconds(8);
    expect(getWarnings().dataWarnings).toEqual([]);
  });

  it('is released when the ride stops', async () => {
    const { monitor, receiver } = startRide();
    monitor.stopMonitoring();
    await advanceSeconds(30);
    expect(receiver.watchCount).toBe(0);
  });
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
