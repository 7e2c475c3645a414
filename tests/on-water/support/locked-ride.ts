import { noop } from 'es-toolkit';
import { fetchTraffic } from '@/on-water/ride/fetch-traffic';
import { RideMonitor } from '@/on-water/ride/ride-monitor';
import type { OnWaterVessel } from '@/on-water/types';
import type { FixListener } from '@/services/tracking';
import { METERS_PER_SECOND_PER_KNOT } from '@/units/conversions';
import { createTestPush } from '../../support/subscription-services';
import { getStateAt, type Motion } from './encounter-simulation';
import { createTraffic, getCoordinate, NOW_MS } from './factories';

const push = {
  ...createTestPush(),
  scheduleNotification: async () => {},
  cancelNotification: async () => {},
};

export interface LockedRide {
  boat: Motion;
  /** Returns what the server knows of the ship at `timeS`. */
  getShip: (timeS: number) => OnWaterVessel;
  fromS: number;
  toS: number;
}

/**
 * Runs the real monitor on one fix a second, with no timer, as on a locked phone. Returns the seconds at which a
 * zone warning was on and the phone had vibrated for it within 2 s. The test must mock `fetchTraffic`, and use
 * fake timers.
 */
export async function getAlarmTimesS({ boat, getShip, fromS, toS }: LockedRide): Promise<number[]> {
  let timeS = fromS;
  let listener: FixListener = noop;
  let vibrationTimeS = -Infinity;
  let hasZoneWarning = false;
  jest.setSystemTime(NOW_MS + fromS * 1000);
  jest
    .mocked(fetchTraffic)
    .mockReset()
    .mockImplementation(async () => createTraffic([getShip(timeS)], { receivedAtMs: Date.now() }));
  const monitor = new RideMonitor(
    {
      alarm: {
        playTone: noop,
        playVibration: (level) => void (level === 'danger' && (vibrationTimeS = timeS)),
        stopAlarm: noop,
      },
      push,
      speech: {
        speakText: noop,
        stopSpeaking: noop,
        checkEngine: async () => true,
        restartEngine: async () => {},
      },
      tracking: {
        startTracking: async (nextListener) => void (listener = nextListener),
        stopTracking: async () => {},
      },
    },
    ({ warnings }) => (hasZoneWarning = warnings.zoneWarning !== null),
  );

  const alarmTimesS: number[] = [];
  for (; timeS <= toS; timeS += 1) {
    jest.setSystemTime(NOW_MS + timeS * 1000);
    // A fix is a second old when it arrives.
    const { eastM, northM, courseDeg, speedMPerS } = getStateAt(boat, timeS - 1);
    const speedKn = speedMPerS / METERS_PER_SECOND_PER_KNOT;
    listener([
      { ...getCoordinate(eastM, northM), timeMs: Date.now() - 1000, courseDeg, speedKn, accuracyM: 5 },
    ]);
    await jest.mocked(fetchTraffic).mock.results.at(-1)?.value;
    if (hasZoneWarning && timeS - vibrationTimeS <= 2) alarmTimesS.push(timeS);
  }
  monitor.endRide();
  return alarmTimesS;
}
