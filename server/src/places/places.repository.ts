import { Injectable } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import { chunk } from 'es-toolkit';
import { MoreThan, type Repository } from 'typeorm';
import { ImportedPlace } from './imported-place.entity.js';

/** Every server keeps the imported places in memory. */
const MAX_IMPORTED_PLACE_COUNT = 100_000;
/** Stays under PostgreSQL's limit of 65,535 parameters a statement. */
const UPSERT_BATCH_SIZE = 5000;

export function validatePlaceCount(placeCount: number): void {
  if (placeCount > MAX_IMPORTED_PLACE_COUNT) {
    throw new Error(`the import would exceed the limit of ${MAX_IMPORTED_PLACE_COUNT} imported places`);
  }
}

@Injectable()
export class PlacesRepository {
  constructor(@InjectRepository(ImportedPlace) private readonly places: Repository<ImportedPlace>) {}

  async findImportIds(): Promise<string[]> {
    const rows = await this.places.query<{ importId: string }[]>(
      'SELECT DISTINCT import_id AS "importId" FROM imported_places ORDER BY import_id',
    );
    return rows.map(({ importId }) => importId);
  }

  /** Returns the next `maxCount` places in the order of their feature ids. */
  findPlacesAfter(featureId: number, maxCount: number): Promise<ImportedPlace[]> {
    return this.places.find({
      where: { featureId: MoreThan(featureId) },
      order: { featureId: 'ASC' },
      take: maxCount,
    });
  }

  /** Inserts or replaces `places`. Throws and saves none if the table would exceed its limit. */
  async savePlaces(places: ImportedPlace[]): Promise<void> {
    await this.places.manager.transaction(async (manager) => {
      for (const batch of chunk(places, UPSERT_BATCH_SIZE)) {
        await manager.upsert(ImportedPlace, batch, ['featureId']);
      }
      validatePlaceCount(await manager.count(ImportedPlace));
    });
  }
}
