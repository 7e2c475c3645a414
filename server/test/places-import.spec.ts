import { describe, expect, it } from 'vitest';
import { MINUTE_MS } from '../src/common/units.js';
import { isOnLand } from '../src/geography/land.js';
import { importPlaces } from '../src/places/import-places.js';
import { ImportedPlace } from '../src/places/imported-place.entity.js';
import { PlacesRepository } from '../src/places/places.repository.js';
import { writeTemporaryFile } from './support/temporary-files.js';
import { startTestServer, type TestServer } from './support/test-server.js';

async function searchPlaces(server: TestServer, query: Record<string, string | number>) {
  return (await server.http.get('/places').query(query).expect(200)).body.places;
}

const GNIS_HEADER = 'feature_id|feature_name|feature_class|state_name|county_name|prim_lat_dec|prim_long_dec';

const COASTAL_ROW = '1|Quillback Spit|Cape|Washington|King|47.64|-122.412';

async function importRows(server: TestServer, ...rows: string[]) {
  return importPlaces(
    new PlacesRepository(server.dataSource.getRepository(ImportedPlace)),
    await writeTemporaryFile('names.txt', [GNIS_HEADER, ...rows].join('\n')),
  );
}

describe('importPlaces', () => {
  it('makes a place searchable on a running server within a minute', async () => {
    const server = await startTestServer();
    await server.advanceClock(0);
    await importRows(server, COASTAL_ROW);
    await server.advanceClock(MINUTE_MS);
    expect(await searchPlaces(server, { query: 'quillback' })).toMatchObject([
      { name: 'Quillback Spit', kind: 'point', locality: 'King County, WA' },
    ]);
  });

  it('stores the pin on the water', async () => {
    const server = await startTestServer();
    await importRows(server, COASTAL_ROW);
    expect(isOnLand(await server.dataSource.manager.findOneByOrFail(ImportedPlace, { featureId: 1 }))).toBe(
      false,
    );
  });

  it('replaces a feature that is imported again', async () => {
    const server = await startTestServer();
    await importRows(server, COASTAL_ROW);
    await server.advanceClock(0);
    await importRows(server, COASTAL_ROW.replace('Spit', 'Head'));
    await server.advanceClock(MINUTE_MS);
    expect(await searchPlaces(server, { query: 'quillback' })).toMatchObject([{ name: 'Quillback Head' }]);
  });

  it('ignores a place far from the water', async () => {
    const summary = await importRows(
      await startTestServer(),
      '2|Dry Point|Cape|Washington|King|47.4|-122.15',
    );
    expect(summary).toMatchObject({ importedCount: 0, ignoredCount: 1 });
  });

  it('imports the valid rows around an invalid one', async () => {
    const summary = await importRows(
      await startTestServer(),
      '2|Invalid Point|Cape|Washington|King||',
      COASTAL_ROW,
    );
    expect(summary).toMatchObject({ importedCount: 1, invalidCount: 1 });
  });

  it('fails with the first cause when no row is usable', async () => {
    const importing = importRows(await startTestServer(), COASTAL_ROW.replace('47.64', '473824N'));
    await expect(importing).rejects.toThrow('line 2: prim_lat_dec "473824N" is invalid');
  });
});
