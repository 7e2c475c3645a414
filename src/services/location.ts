import * as Location from 'expo-location';
import type { Coordinate } from '@/geometry/coordinates';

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
}

export const deviceLocation: LocationService = {
  getPermission: async () => (await Location.getForegroundPermissionsAsync()).status,
  requestPermission: async () => (await Location.requestForegroundPermissionsAsync()).status,
  async getCurrentPosition() {
    const { coords } = await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High });
    return { lat: coords.latitude, lon: coords.longitude };
  },
};
