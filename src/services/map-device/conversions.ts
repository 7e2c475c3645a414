import type { LatLng, Region } from 'react-native-maps';
import type { Coordinate } from '@/geometry/coordinates';
import type { BoundingBox } from '@/services/map';

export function toLatLng({ lat, lon }: Coordinate): LatLng {
  return { latitude: lat, longitude: lon };
}

/** A region leaves out the map's padding, which is `paddedShare` of its width, on the left. */
export function toRegion([west, south, east, north]: BoundingBox, paddedShare: number): Region {
  const longitudeDelta = (east - west) * (1 - paddedShare);
  return {
    latitude: (south + north) / 2,
    longitude: east - longitudeDelta / 2,
    latitudeDelta: north - south,
    longitudeDelta,
  };
}

export function toBounds(region: Region, paddedShare: number): BoundingBox {
  const { latitude, longitude, latitudeDelta, longitudeDelta } = region;
  // Google Maps reports east minus west, which is negative across the antimeridian.
  const longitudeSpan = longitudeDelta < 0 ? longitudeDelta + 360 : longitudeDelta;
  const east = longitude + longitudeSpan / 2;
  return [
    east - longitudeSpan / (1 - paddedShare),
    latitude - latitudeDelta / 2,
    east,
    latitude + latitudeDelta / 2,
  ];
}
