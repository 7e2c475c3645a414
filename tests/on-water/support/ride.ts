import type { OnWaterVessel, Traffic } from '@/on-water/types';
import type { FixListener, TrackingService } from '@/services/tracking';
import { getCoordinate } from './factories';

/** A tracking service whose boat is stopped `eastM` and `northM` from the origin and reports each second. */
export function createTestGps(eastM: number, northM: number) {
  let listener: FixListener | null = null;
  let timer: ReturnType<typeof setInterval> | undefined;
  const receiver = {
    eastM,
    northM,
    hasSignal: true,
    clockOffsetMs: 0,
    isTracking: () => listener !== null,
    reportFix() {
      const position = getCoordinate(receiver.eastM, receiver.northM);
      const fix = {
        ...position,
        timeMs: Date.now() + receiver.clockOffsetMs,
        speedKn: 0,
        courseDeg: null,
        accuracyM: 5,
      };
      if (receiver.hasSignal) listener?.([fix]);
    },
  };
  const tracking = {
    startTracking: jest.fn(async (nextListener: FixListener, _options: { shouldPrompt: boolean }) => {
      if (!listener) timer = setInterval(receiver.reportFix, 1000);
      listener = nextListener;
    }),
    async stopTracking() {
      clearInterval(timer);
      listener = null;
    },
  } satisfies TrackingService;
  return { receiver, tracking };
}

/** Passes `durationS` with a fix each second, and runs no timer, as on a locked Android phone. */
export async function passTimeLocked({ reportFix }: { reportFix: () => void }, durationS: number) {
  for (let second = 0; second < durationS; second += 1) {
    jest.setSystemTime(Date.now() + 1000);
    reportFix();
    await jest.advanceTimersByTimeAsync(0);
  }
}

export function createTrafficRoute(vessels: OnWaterVessel[], feedStatus: Traffic['feedStatus'] = 'live') {
  return { 'GET /on-water/traffic': () => ({ feedStatus, serverTime: new Date().toISOString(), vessels }) };
}
