import { chunk, range } from 'es-toolkit';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import type { BoundingBox } from '../common/geometry.js';
import { isInBox } from '../geography/boxes.js';
import { SegmentedTrack } from './segmented-track.js';

/** Every value is exact in single precision. */
const POINTS = range(200).map((index) => ({
  timeMs: index * 30_000,
  lat: 47 + index / 256,
  lon: -122.5,
  speedKn: 18,
}));

describe('SegmentedTrack', () => {
  it('finds the points in a box, however they were appended', () => {
    const latitudes = fc.double({ min: 46.9, max: 47.9, noNaN: true });
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 200 }), latitudes, (batchSize, south) => {
        const track = new SegmentedTrack();
        for (const batch of chunk(POINTS, batchSize)) track.appendPoints(batch);
        const box: BoundingBox = [-123, south, -122, south + 0.3];
        expect(track.findPointsInBox(box)).toEqual(POINTS.filter((point) => isInBox(point, box)));
      }),
      { seed: 1 },
    );
  });

  it('deletes only whole segments that end before the time', () => {
    const track = new SegmentedTrack();
    track.appendPoints(POINTS);
    track.deleteSegmentsBefore(POINTS[100]!.timeMs);
    expect(track.findPointsInBox([-180, -90, 180, 90])).toEqual(POINTS.slice(60));
  });
});
