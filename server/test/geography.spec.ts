import { describe, expect, it } from 'vitest';
import { EdgeIndex } from '../src/geography/edge-index.js';
import { decodePolyline } from '../src/geography/polyline.js';
import { startTestServer } from './support/test-server.js';

const SEATTLE_BBOX = '-122.6,47.5,-122.3,47.8';

describe('GET /shoreline', () => {
  it.each([
    { name: 'Seattle', lon: -122.35, isLand: true },
    { name: 'Puget Sound', lon: -122.46, isLand: false },
  ])('returns polygons for which $name is land: $isLand', async ({ lon, isLand }) => {
    const { http } = await startTestServer();
    const response = await http.get('/shoreline').query({ bbox: SEATTLE_BBOX }).expect(200);
    const land = new EdgeIndex(response.body.polygons.flat().map(decodePolyline));
    expect(land.containsPoint([lon, 47.69])).toBe(isLand);
  });

  it('rejects a box whose west is east of its east', async () => {
    const { http } = await startTestServer();
    const response = await http.get('/shoreline?bbox=-122,47,-123,48').expect(400);
    expect(response.body.fieldErrors).toHaveProperty('bbox');
  });
});

describe('GET /lanes', () => {
  it('returns only the lanes that cross the box', async () => {
    const { http } = await startTestServer();
    const response = await http.get('/lanes').query({ bbox: SEATTLE_BBOX }).expect(200);
    expect(new Set(response.body.lanes.map((lane: { name: string }) => lane.name))).toEqual(
      new Set(['Puget Sound', 'Elliott Bay', 'East Passage']),
    );
  });
});
