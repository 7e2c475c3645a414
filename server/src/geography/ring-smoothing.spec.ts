import { range } from 'es-toolkit';
import { describe, expect, it } from 'vitest';
import type { LonLat } from '../common/geometry.js';
import { getBoundingBox } from './boxes.js';
import { smoothRing } from './ring-smoothing.js';

const STEP_DEG = 3 / 3600;

function createGridRing(cells: number[][]): LonLat[] {
  return cells.map(([x, y]) => [x! * STEP_DEG, y! * STEP_DEG]);
}

describe('smoothRing', () => {
  it('turns grid steps into a straight line', () => {
    const steps = range(20).flatMap((index) => [
      [index, index],
      [index + 1, index],
    ]);
    const offsetsInSteps = smoothRing(createGridRing([...steps, [20, 20], [-20, 20], [-20, 0]]))
      .filter(([lon, lat]) => lon > 0 && lat > 5 * STEP_DEG && lat < 15 * STEP_DEG)
      .map(([lon, lat]) => (lon - lat) / STEP_DEG);
    expect(Math.max(...offsetsInSteps) - Math.min(...offsetsInSteps)).toBeLessThan(0.1);
  });

  it('keeps the size of an islet of one grid cell', () => {
    const [west, , east] = getBoundingBox(
      smoothRing(
        createGridRing([
          [0, 0],
          [1, 0],
          [1, 1],
          [0, 1],
        ]),
      ),
    );
    expect((east - west) / STEP_DEG).toBeGreaterThan(0.9);
  });
});
