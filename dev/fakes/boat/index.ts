import type { LocationService } from '@/services/location';
export function addSimulatedBoat(location: LocationService): LocationService {
  return location;
}
export function BoatControls(): null {
  return null;
}
