import { round } from 'es-toolkit';
import type { Schemas } from '@/api/client';
import type { Coordinate } from '@/geometry/coordinates';
import { parseCoordinate } from '@/spots/parse-coordinate';
import type { Spot } from '@/spots/spot';
import type { IconName } from '@/ui/icons';

/** About one meter. */
const COORDINATE_DECIMALS = 5;

export type Place = Schemas['Place'];

/** A pin that is previewed and not saved yet. */
export interface DraftPin extends Coordinate {
  source: Spot['source'];
  name?: string;
  description?: string;
}

export const PLACE_KINDS: Record<Place['kind'], { label: string; icon: IconName }> = {
  beach: { label: 'Beach', icon: 'beach' },
  point: { label: 'Point', icon: 'pin' },
  park: { label: 'Park', icon: 'park' },
  lighthouse: { label: 'Lighthouse', icon: 'pin' },
  town: { label: 'Town', icon: 'town' },
  bay: { label: 'Bay', icon: 'wave' },
  island: { label: 'Island', icon: 'chart' },
  landmark: { label: 'Landmark', icon: 'pin' },
  coordinates: { label: 'Coordinates', icon: 'recenter' },
};

/** Returns "Beach · Seattle, WA". */
export function describePlace({ kind, locality }: Place): string {
  return [PLACE_KINDS[kind].label, locality].filter(Boolean).join(' · ');
}

export function createDraftPin({ lat, lon }: Coordinate, source: Spot['source']): DraftPin {
  return { lat: round(lat, COORDINATE_DECIMALS), lon: round(lon, COORDINATE_DECIMALS), source };
}

export function createPlacePin(place: Place): DraftPin {
  const pin = createDraftPin(place, 'search');
  return place.kind === 'coordinates' ? pin : { ...pin, name: place.name, description: describePlace(place) };
}

/** Reads the pin of a long press on the chart from the route's parameters, which a link can also set. */
export function parsePinParameters(parameters: object): DraftPin | null {
  const coordinate = parseCoordinate(parameters);
  return coordinate && createDraftPin(coordinate, 'pin');
}

/** A house number followed by a word, as in "8498 Seaview Pl". */
export function isStreetAddress(text: string): boolean {
  return /^\d+[a-z]?\s+\S*[a-z]{2}/i.test(text);
}
