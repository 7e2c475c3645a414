import { readFileSync } from 'node:fs';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { createSubscription, decodeAisStreamFrame } from './aisstream.js';

const FRAMES = readFileSync('test/fixtures/ais/aisstream.jsonl', 'utf8').trim().split('\n');

describe('createSubscription', () => {
  it('asks for boxes as corners of latitude and longitude', () => {
    expect(JSON.parse(createSubscription('KEY'))).toEqual({
      APIKey: 'KEY',
      BoundingBoxes: expect.arrayContaining([
        [
          [47, -123.25],
          [48.42, -122.1],
        ],
      ]),
      FilterMessageTypes: expect.arrayContaining(['PositionReport', 'ShipStaticData']),
    });
  });
});

describe('decodeAisStreamFrame', () => {
  it("takes the time of receipt from the server's nanosecond format", () => {
    expect(decodeAisStreamFrame(FRAMES[1]!, 0)).toMatchObject({
      position: { timeMs: Date.parse('2027-01-10T22:02:03.548Z') },
      utcSecond: 2,
    });
  });

  it('ignores another message type', () => {
    expect(decodeAisStreamFrame('{"MessageType":"SubscriptionConfirmation"}', 0)).toBe('ignored');
  });

  it.each([
    ['NMEA', '!AIVDM,1,1,,A,15M2oPP02lG?K30KDb4725`:0000,0*5F'],
    ['a message that is marked invalid', FRAMES[1]!.replace('"Valid":true', '"Valid":false')],
    ['a malformed time', FRAMES[1]!.replace('2027-01-10', 'today')],
  ])('rejects %s', (_description, text) => {
    expect(decodeAisStreamFrame(text, 0)).toBe('invalid');
  });

  it('never throws on a corrupted frame', () => {
    const property = fc.property(fc.constantFrom(...FRAMES), fc.nat(400), fc.json(), (frame, index, json) => {
      const text = frame.slice(0, index) + frame.slice(index).replace(/(?<=:)[^,{}]+/, () => json);
      expect(() => decodeAisStreamFrame(text, 0)).not.toThrow();
    });
    fc.assert(property, { seed: 1, numRuns: 300 });
  });
});
