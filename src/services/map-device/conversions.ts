import type { LatLng, Region } from 'react-native-maps';
import type { Coordinate } from '@/geometry/coordinates';
import type { BoundingBox } from '../map';

export function toLatLng({ lat, lon }: Coordinate): LatLng {
  return { latitude: lat, longitude: lon };
}

export function toRegion([west, south, east, north]: BoundingBox): Region {
  return {
    latitude: (south + north) / 2,
    longitude: (west + east) / 2,
    latitudeDelta: north - south,
    longitudeDelta: east - west,
  };
}

export function toBounds({ latitude, longitude, latitudeDelta, longitudeDelta }: Region): BoundingBox {
  // Google Maps reports east minus west, which is negative across the antimeridian.
  const longitudeSpan = longitudeDelta < 0 ? longitudeDelta + 360 : longitudeDelta;
  return [
    longitude - longitudeSpan / 2,
    latitude - latitudeDelta / 2,
    longitude + longitudeSpan / 2,
    latitude + latitudeDelta / 2,
  ];
}
