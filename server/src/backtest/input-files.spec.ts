import { gzipSync } from 'node:zlib';
import { describe, expect, it } from 'vitest';
import { writeTemporaryFile } from '../../test/support/temporary-files.js';
import { readRoutes, readSpots } from './input-files.js';

describe('input files', () => {
  it('reads spots as a spreadsheet saves them', async () => {
    const path = await writeTemporaryFile('spots.csv', '\uFEFFName;Lat;Lon\r\nAlki;47.5;-122.4\r\n;;\r\n');

    expect(await readSpots(path)).toEqual([{ name: 'Alki', lat: 47.5, lon: -122.4 }]);
  });

  it('names the line and column of an invalid spot', async () => {
    const path = await writeTemporaryFile('spots.csv', 'name,lat,lon\nAlki,-122.4,47.5');

    await expect(readSpots(path)).rejects.toThrow(/spots.csv: line 2: lat/);
  });

  it('reads a route with the kind of its vessel', async () => {
    const geometry = {
      type: 'LineString',
      coordinates: [
        [-122.4, 47.5],
        [-122.4, 47.6],
      ],
    };
    const features = [{ properties: { vesselType: 60, length: 140 }, geometry }];
    const path = await writeTemporaryFile('routes.geojson.gz', gzipSync(JSON.stringify({ features })));

    expect(await readRoutes(path)).toMatchObject([{ type: 'passenger', lengthM: 140, track: { length: 2 } }]);
  });
});
