import { chunk } from 'es-toolkit';
import fc from 'fast-check';
import { createShipModel, type ShipModel } from '@/ship-card/model/ship-model';
import { createWaterMesh } from '@/ship-card/model/water-mesh';
import { WAKE_MODEL } from '../support/chart';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 40 };
const VESSEL_TYPES = ['cargo', 'tanker', 'ferry', 'passenger', 'other'] as const;
// AIS carries lengths up to 1,022 m and beams up to 126 m, in any combination.
const shapeArbitrary = fc.record({
  type: fc.constantFrom(...VESSEL_TYPES),
  lengthM: fc.integer({ min: 1, max: 1022 }),
  beamM: fc.integer({ min: 1, max: 126 }),
});

function getHullExtentM({ surfaces }: ShipModel, axisIndex: number) {
  const values = surfaces
    .flatMap(({ vertices }) => chunk([...vertices], 3))
    .map((vertex) => vertex[axisIndex]!);
  return Math.max(...values) - Math.min(...values);
}

it.each([
  ['lengthM', 0],
  ['beamM', 2],
] as const)('builds a hull of the reported %s', (dimension, axisIndex) => {
  fc.assert(
    fc.property(shapeArbitrary, (shape) => {
      expect(getHullExtentM(createShipModel(shape), axisIndex)).toBeCloseTo(shape[dimension], 2);
    }),
    PROPERTY_OPTIONS,
  );
});

it('gives every part of the superstructure a positive size', () => {
  fc.assert(
    fc.property(shapeArbitrary, (shape) => {
      expect(Math.min(...createShipModel(shape).blocks.flatMap(({ size }) => size))).toBeGreaterThan(0);
    }),
    PROPERTY_OPTIONS,
  );
});

it('builds a different superstructure for each type', () => {
  const superstructures = VESSEL_TYPES.map((type) =>
    JSON.stringify(createShipModel({ type, lengthM: 200, beamM: 30 }).blocks),
  );
  expect(new Set(superstructures).size).toBe(VESSEL_TYPES.length);
});

it.each([
  [
    { lengthM: 210, beamM: null },
    { lengthM: 210, beamM: 30 },
  ],
  [
    { lengthM: null, beamM: 30 },
    { lengthM: 210, beamM: 30 },
  ],
  [{ lengthM: null, beamM: null }, { lengthM: 250 }],
])('completes %j from the default proportions', (size, expectedSize) => {
  expect(createShipModel({ type: 'cargo', ...size })).toMatchObject(expectedSize);
});

it('adds the wake to the water only for a ship that makes one', () => {
  expect(createWaterMesh(0.14, WAKE_MODEL).vertices.length).toBeGreaterThan(
    createWaterMesh(0.14, null).vertices.length,
  );
});
