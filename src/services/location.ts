import * as Location from 'expo-location';
import type { Coordinate } from '@/geometry/coordinates';
import { SECOND_MS } from '@/time/durations';
import { METERS_PER_SECOND_PER_KNOT } from '@/units/conversions';

export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

export interface PositionFix extends Coordinate {
  timeMs: number;
  speedKn: number | null;
  courseDeg: number | null;
  accuracyM: number | null;
}

export interface LocationService {
  /** Never prompts. */
  getPermission: () => Promise<PermissionStatus>;
  requestPermission: () => Promise<PermissionStatus>;
  getCurrentPosition: () => Promise<Coordinate>;
  /** Reports about one fix a second. Resolves to the function that stops it. */
  watchPosition: (
    onFix: (fix: PositionFix) => void,
    onError: (reason: string) => void,
  ) => Promise<() => void>;
}

/** iOS reports an unknown speed or course as a negative number. */
function toKnownValue(value: number | null): number | null {
  return value === null || value < 0 ? null : value;
}

function toPositionFix({ coords, timestamp }: Location.LocationObject): PositionFix {
  const speedMPerS = toKnownValue(coords.speed);
  return {
    lat: coords.latitude,
    lon: coords.longitude,
    timeMs: timestamp,
    speedKn: speedMPerS === null ? null : speedMPerS / METERS_PER_SECOND_PER_KNOT,
    courseDeg: toKnownValue(coords.heading),
    accuracyM: toKnownValue(coords.accuracy),
  };
}

export const deviceLocation: LocationService = {
  getPermission: async () => (await Location.getForegroundPermissionsAsync()).status,
  requestPermission: async () => (await Location.requestForegroundPermissionsAsync()).status,
  async getCurrentPosition() {
    const { coords } = await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High });
    return { lat: coords.latitude, lon: coords.longitude };
  },
  async watchPosition(onFix, onError) {
    const subscription = await Location.watchPositionAsync(
      { accuracy: Location.Accuracy.BestForNavigation, timeInterval: SECOND_MS, distanceInterval: 0 },
      (location) => onFix(toPositionFix(location)),
      onError,
    );
    return () => subscription.remove();
  },
};
