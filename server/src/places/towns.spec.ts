import { describe, expect, it } from 'vitest';
import type { BoundingBox } from '../common/geometry.js';
import { findTownLabels } from './towns.js';

function findNames(bbox: BoundingBox) {
  return findTownLabels(bbox).map(({ name }) => name);
}

describe('findTownLabels', () => {
  it('labels a smaller town in a small box', () => {
    expect(findNames([-122.6, 47.7, -122.3, 47.9])).toContain('Edmonds');
  });

  it('labels only well-spaced cities in a large box', () => {
    expect(findNames([-123, 40, -110, 48.5])).toEqual(['Seattle', 'Portland']);
  });
});
