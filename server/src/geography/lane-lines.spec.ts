import { windowed } from 'es-toolkit';
import { describe, expect, it } from 'vitest';
import { findLaneLinesInBox } from './lane-lines.js';

describe('findLaneLinesInBox', () => {
  it('lists a segment that several lanes share once', () => {
    const segments = findLaneLinesInBox([-180, -90, 180, 90]).flatMap(({ points }) =>
      windowed(points, 2).map(String),
    );
    expect(new Set(segments).size).toBe(segments.length);
  });
});
