import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { formatCoordinates, parseCoordinates } from './typed-coordinates.js';

describe('parseCoordinates', () => {
  it.each([
    '47.5, -122.25',
    '47.5,-122.25',
    '47.5 -122.25',
    '(47.5, −122.25)',
    '47.5° N, 122.25° W',
    '47.5n 122.25w',
    `47°30'00"N 122°15'00"W`,
    'N 47 30.000 W 122 15.000',
  ])('reads %s', (text) => {
    expect(parseCoordinates(text)).toEqual({ lat: 47.5, lon: -122.25 });
  });

  it.each(['47.5', '-122.25, 47.5', '47.5, -190', '47 61 N 122 15 W', 'Pier 91', '12 34th Street'])(
    'rejects %s',
    (text) => {
      expect(parseCoordinates(text)).toBeNull();
    },
  );

  it('reads what formatCoordinates writes', () => {
    const createAngleArbitrary = (maxDeg: number) =>
      fc.integer({ min: -maxDeg * 1e4, max: maxDeg * 1e4 }).map((value) => value / 1e4);
    fc.assert(
      fc.property(
        fc.record({ lat: createAngleArbitrary(90), lon: createAngleArbitrary(180) }),
        (coordinate) => {
          expect(parseCoordinates(formatCoordinates(coordinate))).toEqual(coordinate);
        },
      ),
      { seed: 1 },
    );
  });

  it('never returns an angle out of range', () => {
    const text = fc.stringOf(fc.constantFrom(...'0123456789.,- NW'), { maxLength: 12 });
    fc.assert(
      fc.property(text, (value) => {
        const { lat, lon } = parseCoordinates(value) ?? { lat: 0, lon: 0 };
        expect(Math.abs(lat)).toBeLessThanOrEqual(90);
        expect(Math.abs(lon)).toBeLessThanOrEqual(180);
      }),
      { seed: 1, numRuns: 2000 },
    );
  });
});
