import { Injectable } from '@nestjs/common';
import { isEqual } from 'es-toolkit';
import type { Coordinate } from '../common/geometry.js';
import { MINUTE_MS } from '../common/units.js';
import { findCoverageRegion } from '../geography/coverage.js';
import { isFarInland } from '../geography/land.js';
import { Job } from '../scheduler/job.decorator.js';
import { getBundledPlaces } from './bundled-places.js';
import type { ImportedPlace } from './imported-place.entity.js';
import { PlaceIndex } from './place-index.js';
import { PlacesRepository } from './places.repository.js';
import type { PinDescription, Place, PlaceSearchQuery } from './places.schemas.js';
import { formatCoordinates, parseCoordinates } from './typed-coordinates.js';

const NEAREST_PLACE_DISTANCE_M = 5000;
/** Indexing a page takes a few milliseconds, and requests are served between pages. */
const LOAD_PAGE_SIZE = 1000;

@Injectable()
export class PlacesService {
  private index = new PlaceIndex().addPlaces(getBundledPlaces());
  private loadedImportIds: string[] = [];

  constructor(private readonly repository: PlacesRepository) {}

  searchPlaces({ query, lat, lon }: PlaceSearchQuery): Place[] {
    const origin = lat === undefined || lon === undefined ? null : { lat, lon };
    const coordinate = parseCoordinates(query);
    if (!coordinate) return this.index.searchPlaces(query, origin);
    const locality = this.findNearestPlace(coordinate)?.locality ?? null;
    return [{ ...coordinate, name: formatCoordinates(coordinate), kind: 'coordinates', locality }];
  }

  findNearestPlace(coordinate: Coordinate, maxDistanceM = NEAREST_PLACE_DISTANCE_M): Place | null {
    return this.index.findNearestPlace(coordinate, maxDistanceM);
  }

  describePin(coordinate: Coordinate): PinDescription {
    return {
      place: this.findNearestPlace(coordinate),
      isFarInland: isFarInland(coordinate),
      isCovered: findCoverageRegion(coordinate) !== null,
    };
  }

  @Job({ name: 'load-imported-places', intervalMs: MINUTE_MS, isLeaderOnly: false })
  async loadImportedPlaces(): Promise<void> {
    const importIds = await this.repository.findImportIds();
    if (isEqual(importIds, this.loadedImportIds)) return;

    const index = new PlaceIndex().addPlaces(getBundledPlaces());
    let lastFeatureId: number | undefined = -1;
    while (lastFeatureId !== undefined) {
      const page: ImportedPlace[] = await this.repository.findPlacesAfter(lastFeatureId, LOAD_PAGE_SIZE);
      index.addPlaces(page.map(({ name, kind, lat, lon, locality }) => ({ name, kind, lat, lon, locality })));
      lastFeatureId = page.at(-1)?.featureId;
    }
    this.index = index;
    this.loadedImportIds = importIds;
  }
}
