import * as Location from 'expo-location';
import { Platform } from 'react-native';
import type { Coordinate } from '@/geometry/coordinates';

export interface GeocoderService {
  /** Android's geocoder refuses to run without the location permission. */
  needsLocationPermission: boolean;
  geocodeAddress: (address: string) => Promise<Coordinate | null>;
}

export const deviceGeocoder: GeocoderService = {
  needsLocationPermission: Platform.OS === 'android',
  async geocodeAddress(address) {
    const [result] = await Location.geocodeAsync(address);
    return result ? { lat: result.latitude, lon: result.longitude } : null;
  },
};
