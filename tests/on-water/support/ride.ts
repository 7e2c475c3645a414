import type { OnWaterVessel, Traffic } from '@/on-water/types';
import type { LocationService, PositionFix } from '@/services/location';
import { createTestServices } from '../../support/services';
import { getCoordinate } from './factories';

/** A location service whose boat sits `eastM` and `northM` from the origin and reports each second. */
export function createTestGps(eastM: number, northM: number) {
  const receiver = { hasSignal: true, watchCount: 0 };
  const watchPosition = jest.fn(async (onFix: (fix: PositionFix) => void) => {
    const timer = setInterval(() => {
      if (!receiver.hasSignal) return;
      onFix({
        ...getCoordinate(eastM, northM),
        timeMs: Date.now(),
        speedKn: 0,
        courseDeg: null,
        accuracyM: 5,
      });
    }, 1000);
    receiver.watchCount += 1;
    return () => {
      clearInterval(timer);
      receiver.watchCount -= 1;
    };
  });
  const location = { ...createTestServices().location, watchPosition } satisfies LocationService;
  return { receiver, location };
}

export function createTrafficRoute(vessels: OnWaterVessel[], feedStatus: Traffic['feedStatus'] = 'live') {
  return { 'GET /on-water/traffic': () => ({ feedStatus, serverTime: new Date().toISOString(), vessels }) };
}
