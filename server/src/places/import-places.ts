import { randomUUID } from 'node:crypto';
import { readGnisRecords } from './gnis.js';
import type { ImportedPlace } from './imported-place.entity.js';
import { movePlaceToWater } from './place-pin.js';
import { type PlacesRepository, validatePlaceCount } from './places.repository.js';

export interface PlaceImportSummary {
  importedCount: number;
  /** Rows of another feature class, outside coverage or far from the water. */
  ignoredCount: number;
  invalidCount: number;
  firstInvalidReason: string | null;
}

/** Imports one GNIS file in one transaction. */
export async function importPlaces(repository: PlacesRepository, path: string): Promise<PlaceImportSummary> {
  const importId = randomUUID();
  const rowsByFeatureId = new Map<number, ImportedPlace>();
  let ignoredCount = 0;
  let invalidCount = 0;
  let firstInvalidReason: string | null = null;

  for await (const record of readGnisRecords(path)) {
    if (record.status === 'invalid') {
      invalidCount++;
      firstInvalidReason ??= record.reason;
      continue;
    }
    const place = record.status === 'place' ? movePlaceToWater(record.place) : null;
    if (record.status === 'place' && place) {
      rowsByFeatureId.set(record.featureId, { ...place, featureId: record.featureId, importId });
      validatePlaceCount(rowsByFeatureId.size);
    } else {
      ignoredCount++;
    }
  }
  if (rowsByFeatureId.size === 0 && firstInvalidReason)
    throw new Error(`no usable row; ${firstInvalidReason}`);

  await repository.savePlaces([...rowsByFeatureId.values()]);
  return { importedCount: rowsByFeatureId.size, ignoredCount, invalidCount, firstInvalidReason };
}
