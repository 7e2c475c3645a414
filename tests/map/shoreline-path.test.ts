import { encode } from '@mapbox/polyline';
import { range } from 'es-toolkit';
import { createShorelinePath, createWaterPath } from '@/map/shoreline-path';

const ANCHOR = { lat: 47.66, lon: -122.45 };
const FRAME = { x: -50, y: -50, width: 100, height: 100 };
const FRAME_PATH = 'M-50 -50h100v100h-100Z';

/** Returns land that reaches far to the north, south and east of `ANCHOR`. */
function createCoast(westLon: number) {
  const ring = encode([
    [47, westLon],
    [48, westLon],
    [48, -121],
    [47, -121],
  ]);
  return createShorelinePath([[ring]]);
}

describe('createWaterPath', () => {
  it('is the whole frame without a shoreline', () => {
    expect(createWaterPath(null, ANCHOR, 11, FRAME)).toBe(FRAME_PATH);
  });

  it('omits land outside the frame', () => {
    expect(createWaterPath(createCoast(-122.3), ANCHOR, 11, FRAME)).toBe(FRAME_PATH);
  });

  it('keeps the detail in the frame of a coast with many vertices', () => {
    const coast = range(1000).map((index): [number, number] => [
      47 + index / 1000,
      index === 660 ? -122.45 : -122.44,
    ]);
    const shoreline = createShorelinePath([[encode([...coast, [48, -121], [47, -121]])]]);
    expect(createWaterPath(shoreline, ANCHOR, 11, FRAME)).toContain('L0.0 0.0L');
  });

  // 0.01° of longitude is 256 × 2^zoom / 36,000 points.
  it.each([
    [11, '14.6'],
    [12, '29.1'],
  ])('cuts out the land in the frame at zoom %d', (zoom, expectedCoastX) => {
    const landPath = createWaterPath(createCoast(-122.44), ANCHOR, zoom, FRAME).slice(FRAME_PATH.length);
    expect(landPath.split(/[MLZ]/).filter(Boolean).sort()).toEqual([
      `${expectedCoastX} -50.0`,
      `${expectedCoastX} 50.0`,
      '50.0 -50.0',
      '50.0 50.0',
    ]);
  });
});
