import { createUnitFormat } from '@/units/measurements';

const nauticalFormat = createUnitFormat({ height: 'ft', speed: 'kn', distance: 'nm' });
const metricFormat = createUnitFormat({ height: 'm', speed: 'km/h', distance: 'km' });
const statuteFormat = createUnitFormat({ height: 'ft', speed: 'mph', distance: 'mi' });

describe('createUnitFormat', () => {
  it.each([
    [nauticalFormat.formatHeight(0.42), '1.4 ft'],
    [metricFormat.formatHeight(0.42), '0.42 m'],
    [nauticalFormat.formatLength(336), '1,102 ft'],
    [nauticalFormat.formatDistance(3704), '2.0 nm'],
    [statuteFormat.formatDistance(3704), '2.3 mi'],
    [metricFormat.formatSpeed(10), '18.5 km/h'],
    [statuteFormat.formatSpeed(10, 0), '12 mph'],
  ])('formats %j', (measurement, expected) => {
    expect(measurement.text).toBe(expected);
  });

  it('drops the sign of a height that rounds to zero', () => {
    expect(nauticalFormat.formatHeight(-0.001).text).toBe('0.0 ft');
  });
});
