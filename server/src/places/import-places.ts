import { randomUUID } from 'node:crypto';
import { chunk } from 'es-toolkit';
import type { DataSource } from 'typeorm';
import { readGnisRecords } from './gnis.js';
import { ImportedPlace } from './imported-place.entity.js';
import { movePlaceToWater } from './place-pin.js';

/** Every server holds the imported places in memory. */
const MAX_IMPORTED_PLACE_COUNT = 100_000;
/** Stays under PostgreSQL's limit of 65,535 parameters a statement. */
const UPSERT_BATCH_SIZE = 5000;

export interface PlaceImportSummary {
  importedCount: number;
  /** Rows of another feature class, outside coverage or far from the water. */
  ignoredCount: number;
  invalidCount: number;
  firstInvalidReason: string | null;
}

/** Imports one GNIS file in one transaction. */
export async function importPlaces(dataSource: DataSource, path: string): Promise<PlaceImportSummary> {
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

  await dataSource.transaction(async (manager) => {
    for (const rows of chunk([...rowsByFeatureId.values()], UPSERT_BATCH_SIZE)) {
      await manager.upsert(ImportedPlace, rows, ['featureId']);
    }
    validatePlaceCount(await manager.count(ImportedPlace));
  });
  return { importedCount: rowsByFeatureId.size, ignoredCount, invalidCount, firstInvalidReason };
}

function validatePlaceCount(placeCount: number): void {
  if (placeCount > MAX_IMPORTED_PLACE_COUNT) {
    throw new Error(`the import would exceed the limit of ${MAX_IMPORTED_PLACE_COUNT} imported places`);
  }
}
