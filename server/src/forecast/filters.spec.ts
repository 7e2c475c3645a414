import { describe, expect, it } from 'vitest';
import { DEFAULT_SPOT_FILTERS, type SpotFilters } from '../spots/spot-filters.js';
import type { VesselType } from '../vessels/vessel.js';
import { getFilterReason } from './filters.js';

const NOON_MS = Date.parse('2027-01-10T20:00:00Z');
const MIDNIGHT_MS = Date.parse('2027-01-10T08:00:00Z');

interface FilterCase {
  filters: Partial<SpotFilters>;
  type?: VesselType;
  courseDeg?: number;
  arrivalTimeMs?: number;
  tideFt?: number | null;
  expected: string | null;
}

describe('getFilterReason', () => {
  it.each<FilterCase>([
    { filters: {}, type: 'ferry', arrivalTimeMs: MIDNIGHT_MS, expected: null },
    { filters: { direction: 'north' }, courseDeg: 350, expected: null },
    { filters: { direction: 'north' }, courseDeg: 315, expected: null },
    { filters: { direction: 'west' }, courseDeg: 315, expected: null },
    { filters: { direction: 'north' }, courseDeg: 90, expected: 'direction' },
    { filters: { includeFerries: false }, type: 'ferry', expected: 'ferry' },
    { filters: { includeFerries: false }, type: 'passenger', expected: null },
    { filters: { minTideFt: 2, maxTideFt: 5 }, tideFt: 5, expected: null },
    { filters: { minTideFt: 0 }, tideFt: -0.1, expected: 'tide' },
    { filters: { maxTideFt: 0 }, tideFt: 0.1, expected: 'tide' },
    { filters: { maxTideFt: 0 }, tideFt: null, expected: null },
    { filters: { daylightOnly: true }, expected: null },
    { filters: { daylightOnly: true }, arrivalTimeMs: MIDNIGHT_MS, expected: 'daylight' },
  ])('gives $expected for $filters (case %#)', (filterCase) => {
    const {
      filters,
      type = 'cargo',
      courseDeg = 0,
      arrivalTimeMs = NOON_MS,
      tideFt = 3,
      expected,
    } = filterCase;
    const target = {
      lat: 47.7,
      lon: -122.4,
      tideStationId: null,
      filters: { ...DEFAULT_SPOT_FILTERS, ...filters },
    };

    expect(
      getFilterReason(target, type, { courseDeg, arrivalTimeMs }, { getFilterHeightFt: () => tideFt }),
    ).toBe(expected);
  });
});
