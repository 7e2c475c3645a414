import type { GeocoderService } from '@/services/geocoder';

/** A browser has no geocoder, so the preview knows these waterfront streets. Coordinates are model-labelled. */
const STREETS = [
  { name: 'seaview', lat: 47.6905, lon: -122.4035 },
  { name: 'alki ave', lat: 47.5797, lon: -122.4097 },
  { name: 'marine dr', lat: 49.2765, lon: -123.2205 },
  { name: 'seawall', lat: 29.3236, lon: -94.7359 },
];

export const fakeGeocoder: GeocoderService = {
  needsLocationPermission: false,
  async geocodeAddress(address) {
    const street = STREETS.find(({ name }) => address.toLowerCase().includes(name));
    return street ? { lat: street.lat, lon: street.lon } : null;
  },
};
