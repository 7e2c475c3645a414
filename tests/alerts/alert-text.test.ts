import { describeFilters } from '@/alerts/alert-text';
import { DEFAULT_FILTERS, type SpotFilters } from '@/spots/spot';
import { createUnitFormat } from '@/units/measurements';

describe('describeFilters', () => {
  it.each<[Partial<SpotFilters>, string]>([
    [{}, 'Every wake'],
    [{ direction: 'south', includeFerries: false, daylightOnly: true }, 'Southbound · No ferries · Daylight'],
    [{ maxTideFt: 0 }, 'Tide below 0.0 ft'],
    [{ minTideFt: 2 }, 'Tide above 2.0 ft'],
    [{ minTideFt: -1, maxTideFt: 4.5 }, 'Tide -1.0 to 4.5 ft'],
  ])('describes %j as "%s"', (filters, expected) => {
    const units = createUnitFormat({ height: 'ft', speed: 'kn', distance: 'nm' });
    expect(describeFilters({ ...DEFAULT_FILTERS, ...filters }, units)).toBe(expected);
  });
});
