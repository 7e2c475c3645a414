import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { createForecastUrl, getCallWeight, parseOpenMeteoForecast } from './open-meteo.js';

function createResponse(hourly: object = {}, unit = 'kn', utcOffsetS = 0) {
  return {
    utc_offset_seconds: utcOffsetS,
    hourly_units: { wind_speed_10m_gfs: unit, wind_gusts_10m_gfs: unit, wind_speed_10m_hrrr: 'undefined' },
    hourly: { time: ['2027-01-10T00:00', '2027-01-10T01:00'], wind_speed_10m_gfs: [10, null], ...hourly },
  };
}

describe('parseOpenMeteoForecast', () => {
  it('reads a model with its gaps', () => {
    const response = createResponse({ wind_gusts_10m_gfs: [14, 15], wind_direction_10m_gfs: [360, null] });
    expect(parseOpenMeteoForecast(response)).toEqual([
      {
        modelId: 'gfs',
        startMs: Date.parse('2027-01-10T00:00Z'),
        speedsKn: [10, null],
        gustsKn: [14, 15],
        directionsDeg: [0, null],
      },
    ]);
  });

  it.each([
    ['mp/h', 8.7],
    ['km/h', 5.4],
    ['m/s', 19.4],
  ])('converts 10 %s to %d kn', (unit, expectedKn) => {
    expect(parseOpenMeteoForecast(createResponse({}, unit))[0]!.speedsKn[0]).toBe(expectedKn);
  });

  it('applies the offset of local times', () => {
    const [forecast] = parseOpenMeteoForecast(createResponse({}, 'kn', -8 * 3600));
    expect(forecast!.startMs).toBe(Date.parse('2027-01-10T08:00Z'));
  });

  it('omits a model that does not cover the location', () => {
    expect(parseOpenMeteoForecast(createResponse({ wind_speed_10m_hrrr: [null, null] }))).toHaveLength(1);
  });

  it.each([
    ['an unknown unit', createResponse({}, 'bft'), 'has unit "bft"'],
    ['a skipped hour', createResponse({ time: [0, 7200] }), 'consecutive hours'],
    ['no speeds', createResponse({ wind_speed_10m_gfs: [] }), 'no wind_speed_10m values'],
    ['an error body', { error: true, reason: 'Limit exceeded' }, 'Not an Open-Meteo forecast'],
  ])('rejects %s', (_name, response, expectedMessage) => {
    expect(() => parseOpenMeteoForecast(response)).toThrow(expectedMessage);
  });

  it('reads any other JSON value as a gap or a possible speed', () => {
    fc.assert(
      fc.property(fc.jsonValue(), (value) => {
        const [forecast] = parseOpenMeteoForecast(createResponse({ wind_speed_10m_gfs: [10, value] }));
        expect(forecast!.speedsKn[1]).toSatisfy(
          (speedKn) => speedKn === null || (speedKn >= 0 && speedKn < 200),
        );
      }),
      { seed: 4, numRuns: 500 },
    );
  });
});

describe('getCallWeight', () => {
  it.each([
    ['', 1.5],
    ['?models=a', 1],
  ])('weighs a call with "%s" as %d', (query, expected) => {
    expect(getCallWeight(`http://127.0.0.1/v1/forecast${query}`)).toBe(expected);
  });
});

describe('createForecastUrl', () => {
  it('requests the GFS that does not contain HRRR', () => {
    expect(createForecastUrl('http://127.0.0.1/v1/forecast', { lat: 0, lon: 0 })).toContain(
      'ncep_gfs_global',
    );
  });

  it("keeps the operator's choice of models", () => {
    const url = createForecastUrl('http://127.0.0.1/v1/forecast?models=a,b', { lat: 47.65, lon: -122.45 });
    expect(new URL(url).searchParams.get('models')).toBe('a,b');
  });
});
