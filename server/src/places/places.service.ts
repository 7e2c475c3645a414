import { Injectable } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import { isEqual } from 'es-toolkit';
import { MoreThan, Repository } from 'typeorm';
import type { Coordinate } from '../common/geometry.js';
import { MINUTE_MS } from '../common/units.js';
import { findCoverageRegion } from '../geography/coverage.js';
import { isFarInland } from '../geography/land.js';
import { Job } from '../scheduler/job.decorator.js';
import { getBundledPlaces } from './bundled-places.js';
import { ImportedPlace } from './imported-place.entity.js';
import { PlaceIndex } from './place-index.js';
import type { PinDescription, Place } from './places.schemas.js';
import { formatCoordinates, parseCoordinates } from './typed-coordinates.js';

const NEAREST_PLACE_DISTANCE_M = 5000;
/** Indexing a page takes a few milliseconds, and requests are served between pages. */
const LOAD_PAGE_SIZE = 1000;

@Injectable()
export class PlacesService {
  private index = new PlaceIndex().addPlaces(getBundledPlaces());
  private loadedImportIds: string[] = [];

  constructor(@InjectRepository(ImportedPlace) private readonly importedPlaces: Repository<ImportedPlace>) {}

  searchPlaces(query: string, origin: Coordinate | null): Place[] {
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
    const rows: { import_id: string }[] = await this.importedPlaces.query(
      'SELECT DISTINCT import_id FROM imported_places ORDER BY import_id',
    );
    const importIds = rows.map((row) => row.import_id);
    if (isEqual(importIds, this.loadedImportIds)) return;

    const index = new PlaceIndex().addPlaces(getBundledPlaces());
    let lastFeatureId: number | undefined = -1;
    while (lastFeatureId !== undefined) {
      const page: ImportedPlace[] = await this.importedPlaces.find({
        where: { featureId: MoreThan(lastFeatureId) },
        order: { featureId: 'ASC' },
        take: LOAD_PAGE_SIZE,
      });
      index.addPlaces(page.map(({ name, kind, lat, lon, locality }) => ({ name, kind, lat, lon, locality })));
      lastFeatureId = page.at(-1)?.featureId;
    }
    this.index = index;
    this.loadedImportIds = importIds;
  }
}
