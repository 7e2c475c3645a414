import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { getDestination } from '../common/geometry.js';
import { MINUTE_MS } from '../common/units.js';
import { getCell, getCellsAround } from './history-grid.js';
import { splitIntoSections, thinPoints } from './history-tracks.js';

describe('thinPoints', () => {
  it('keeps a point every 5 min, and both ends', () => {
    const points = Array.from({ length: 13 }, (_, minute) => ({
      timeMs: minute * MINUTE_MS,
      lat: 0,
      lon: 0,
      speedKn: 10,
    }));
    expect(thinPoints(points).map(({ timeMs }) => timeMs / MINUTE_MS)).toEqual([0, 5, 10, 12]);
  });
});

describe('splitIntoSections', () => {
  it('puts every three consecutive points in one section', () => {
    const property = fc.property(fc.integer({ min: 3, max: 80 }), (length) => {
      const points = Array.from({ length }, (_, timeMs) => ({ timeMs, lat: 0, lon: 0, speedKn: 10 }));
      const innerPoints = splitIntoSections(points).flatMap((section) => section.slice(1, -1));
      expect(innerPoints).toEqual(points.slice(1, -1));
    });
    fc.assert(property, { seed: 1 });
  });
});

describe('getCellsAround', () => {
  it('includes the cell of every point within the radius', () => {
    const center = fc.record({
      lat: fc.double({ min: 25, max: 56, noNaN: true }),
      lon: fc.double({ min: -135, max: -93, noNaN: true }),
    });
    const property = fc.property(center, fc.nat(7400), fc.nat(359), (coordinate, distanceM, bearingDeg) => {
      expect(getCellsAround(coordinate, 7500)).toContain(
        getCell(getDestination(coordinate, distanceM, bearingDeg)),
      );
    });
    fc.assert(property, { seed: 1 });
  });
});
