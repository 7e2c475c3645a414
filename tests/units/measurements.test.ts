import { createUnitFormat } from '@/units/measurements';

const nautical = createUnitFormat({ height: 'ft', speed: 'kn', distance: 'nm' });
const metric = createUnitFormat({ height: 'm', speed: 'km/h', distance: 'km' });
const statute = createUnitFormat({ height: 'ft', speed: 'mph', distance: 'mi' });

describe('createUnitFormat', () => {
  it.each([
    [nautical.formatHeight(0.42), '1.4 ft'],
    [metric.formatHeight(0.42), '0.42 m'],
    [nautical.formatLength(336), '1,102 ft'],
    [nautical.formatDistance(3704), '2.0 nm'],
    [statute.formatDistance(3704), '2.3 mi'],
    [metric.formatSpeed(10), '18.5 km/h'],
    [statute.formatSpeed(10, 0), '12 mph'],
  ])('formats %j', (measurement, expected) => {
    expect(measurement.text).toBe(expected);
  });

  it('drops the sign of a height that rounds to zero', () => {
    expect(nautical.formatHeight(-0.001).text).toBe('0.0 ft');
  });
});
