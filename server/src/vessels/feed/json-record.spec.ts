import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { assertFeedFormat, parseJsonRecord } from './json-record.js';

const RECORD = {
  mmsi: 366000001,
  name: 'ALDER',
  type: 'cargo',
  lengthM: 300,
  beamM: 42,
  aisShipType: 71,
  draughtM: 12.5,
  destination: 'SEATTLE',
  navigationalStatus: 0,
  sog: 18,
  cog: 10,
  lat: 47.66,
  lon: -122.46,
  updatedAt: '2027-01-10T14:00:00-08:00',
};

describe('parseJsonRecord', () => {
  it('reads a record', () => {
    expect(parseJsonRecord(RECORD)).toEqual({
      mmsi: 366000001,
      details: {
        name: 'ALDER',
        type: 'cargo',
        aisShipType: 71,
        lengthM: 300,
        beamM: 42,
        draughtM: 12.5,
        destination: 'SEATTLE',
      },
      navigationalStatus: 0,
      position: {
        timeMs: Date.parse('2027-01-10T22:00Z'),
        lat: 47.66,
        lon: -122.46,
        sog: 18,
        cog: 10,
        heading: null,
      },
    });
  });

  it.each([{ sog: 102.3 }, { cog: 360 }, { heading: 511 }])('reads %o as null', (fields) => {
    const [field = ''] = Object.keys(fields);
    expect(parseJsonRecord({ ...RECORD, ...fields })?.position).toHaveProperty(field, null);
  });

  it.each([{ lat: 91 }, { lon: 181 }])('gives no position for %o', (fields) => {
    expect(parseJsonRecord({ ...RECORD, ...fields })).toHaveProperty('position', undefined);
  });

  it('reads a length of 0 as unknown', () => {
    expect(parseJsonRecord({ ...RECORD, lengthM: 0 })?.details?.lengthM).toBeNull();
  });

  it('reads an unlisted type as other', () => {
    expect(parseJsonRecord({ ...RECORD, type: 'tug' })?.details?.type).toBe('other');
  });

  it.each([
    ['padding', ' SEA STAR@@@'],
    ['null characters', 'SEA\0 STAR'],
    ['null characters inside padding', ' SEA\0 STAR@@@'],
  ])('removes %s from a name', (_description, name) => {
    expect(parseJsonRecord({ ...RECORD, name })?.details?.name).toBe('SEA STAR');
  });

  it.each([{ mmsi: 2 ** 31 }, { mmsi: undefined }, { lat: 'north' }, { updatedAt: 'yesterday' }])(
    'rejects %o',
    (fields) => {
      expect(parseJsonRecord({ ...RECORD, ...fields })).toBeNull();
    },
  );

  it('never gives a number that is not finite, whatever a field contains', () => {
    const property = fc.property(fc.constantFrom(...Object.keys(RECORD)), fc.anything(), (field, value) => {
      const report = parseJsonRecord({ ...RECORD, [field]: value });
      const values = Object.values({ ...report?.details, ...report?.position });
      expect(values.filter((item) => typeof item === 'number' && !Number.isFinite(item))).toEqual([]);
    });
    fc.assert(property, { seed: 1, numRuns: 500 });
  });
});

describe('assertFeedFormat', () => {
  it('names the invalid field when no record is valid', () => {
    expect(() => assertFeedFormat([{ ...RECORD, updatedAt: 1799618520 }])).toThrow('In the first, updatedAt');
  });

  it.each([
    ['no record', []],
    ['one valid record among invalid ones', [null, RECORD]],
  ])('accepts %s', (_name, records) => {
    expect(() => assertFeedFormat(records)).not.toThrow();
  });
});
