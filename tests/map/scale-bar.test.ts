import fc from 'fast-check';
import { layOutScaleBar } from '@/map/scale-bar';
import { DISTANCE_UNITS } from '@/units/measurements';

const UNITS = { height: 'ft', speed: 'kn', distance: 'nm' } as const;

it.each([
  [25, 'nm', '1 nm', 74],
  [12, 'nm', '0.5 nm', 77],
  [2, 'mi', '500 ft', 76],
  [25, 'km', '2 km', 80],
  [3, 'km', '200 m', 67],
] as const)('at %d m per point in %s reads %s', (metersPerPoint, distance, label, widthPt) => {
  expect(layOutScaleBar(metersPerPoint, 100, { ...UNITS, distance })).toEqual({
    label,
    widthPt: expect.closeTo(widthPt, 0),
  });
});

it('fills between 40% and 100% of the available width', () => {
  fc.assert(
    fc.property(
      fc.double({ min: 0.1, max: 1000, noNaN: true }),
      fc.constantFrom(...DISTANCE_UNITS),
      (metersPerPoint, distance) => {
        const { widthPt } = layOutScaleBar(metersPerPoint, 100, { ...UNITS, distance });
        return widthPt > 39.9 && widthPt < 100.1;
      },
    ),
    { seed: 1 },
  );
});
