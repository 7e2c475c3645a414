import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { createSentence, encodeSentence } from '../../../test/support/nmea.js';
import { NmeaDecoder } from './nmea-decoder.js';

const RECEIVED_AT_MS = 1_800_000_000_000;

function getPayload(fields: Record<string, string | number> = {}) {
  return encodeSentence(fields).split(',')[5]!;
}

/** Returns the two fragments of a type 5 message. */
function createStaticFragments(shipname: string, { sequenceId = 1, channel = 'A', prefix = '' } = {}) {
  const dimensions = { dimA: 220, dimB: 80, dimC: 12, dimD: 30 };
  const payload = getPayload({
    aistype: 5,
    shipname,
    cargo: 71,
    callsign: 'WX1',
    destination: 'SEATTLE',
    ...dimensions,
  });
  return [payload.slice(0, 30), payload.slice(30)].map(
    (part, index) => prefix + createSentence(`AIVDM,2,${index + 1},${sequenceId},${channel},${part},0`),
  );
}

function decodeLines(lines: (string | undefined)[]) {
  const decoder = new NmeaDecoder();
  return lines.map((line) => decoder.decodeLine(line!, RECEIVED_AT_MS));
}

function decodeLine(line: string) {
  return decodeLines([line])[0];
}

describe('NmeaDecoder', () => {
  it.each([1, 2, 3, 18])('reads the position of type %i', (aistype) => {
    expect(decodeLine(encodeSentence({ aistype }))).toMatchObject({
      mmsi: 366000001,
      position: {
        timeMs: RECEIVED_AT_MS,
        lat: expect.closeTo(47.66, 5),
        lon: expect.closeTo(-122.46, 5),
        sog: 18,
        cog: 10,
        heading: 11,
      },
    });
  });

  it('reads the details of type 5 from its fragments', () => {
    expect(decodeLines(createStaticFragments('ALDER'))[1]).toEqual({
      mmsi: 366000001,
      details: {
        name: 'ALDER',
        type: 'cargo',
        lengthM: 300,
        beamM: 42,
        antennaToBowM: 220,
        antennaToPortM: 12,
      },
    });
  });

  it('reads the position and details of type 19', () => {
    // The expected values are those of gpsd's decoder.
    expect(
      decodeLine('!AIVDM,1,1,,B,C5N3SRgPEnJGEBT>NhWAwwo862PaLELTBJ:V00000000S0D:R220,0*0B'),
    ).toMatchObject({
      mmsi: 367059850,
      details: { name: 'CAPT.J.RIMES', type: 'cargo', lengthM: 26, beamM: 8 },
      position: { sog: 8.7, cog: 335.9, heading: null },
    });
  });

  it('reads the name of type 24 part A', () => {
    expect(decodeLine(encodeSentence({ aistype: 24, part: 0, shipname: 'WREN' }))).toMatchObject({
      details: { name: 'WREN', type: undefined },
    });
  });

  it('reads the size of type 24 part B', () => {
    const fields = { aistype: 24, part: 1, cargo: 60, callsign: 'WX1', dimA: 10, dimB: 14, dimC: 3, dimD: 3 };
    expect(decodeLine(encodeSentence(fields))).toMatchObject({
      details: { type: 'passenger', lengthM: 24, beamM: 6 },
    });
  });

  it.each(['AB', 'BS', 'B1'])('accepts the talker %s', (talker) => {
    expect(decodeLine(createSentence(`${talker}VDM,1,1,,A,${getPayload()},0`))).toHaveProperty('position');
  });

  it.each([
    ['a tag block in seconds', '\\s:257,c:1787234980*03\\', 1787234980000],
    ['a tag block in milliseconds', '\\c:1787234980123*00\\', 1787234980123],
    ['a leading Unix time', '1452468552.938 ', 1452468552938],
  ])('takes the time from %s', (_description, prefix, timeMs) => {
    expect(decodeLine(prefix + encodeSentence())).toMatchObject({ position: { timeMs } });
  });

  it.each([{ sequenceId: 2 }, { channel: 'B' }, { prefix: '\\s:other*00\\' }])(
    'separates interleaved fragments that differ in %o',
    (difference) => {
      const [alderStart, alderEnd] = createStaticFragments('ALDER');
      const [birchStart, birchEnd] = createStaticFragments('BIRCH', difference);
      expect(decodeLines([alderStart, birchStart, alderEnd, birchEnd]).slice(2)).toMatchObject([
        { details: { name: 'ALDER' } },
        { details: { name: 'BIRCH' } },
      ]);
    },
  );

  it('does not join a fragment to one from a minute earlier', () => {
    const decoder = new NmeaDecoder();
    const [start, end] = createStaticFragments('ALDER');
    decoder.decodeLine(start!, 0);
    expect(decoder.decodeLine(end!, 60_000)).toBe('ignored');
  });

  it('reads the codes for not available as null', () => {
    expect(decodeLine(encodeSentence({ sog: 102.3, cog: 360, hdg: 511 }))).toMatchObject({
      position: { sog: null, cog: null, heading: null },
    });
  });

  it.each([
    ['an invalid checksum', encodeSentence().replace(',A,', ',B,')],
    ['a truncated payload', createSentence(`AIVDM,1,1,,A,${getPayload().slice(0, 15)},0`)],
    ['text that is no sentence', 'HTTP/1.1 400 Bad Request'],
  ])('refuses %s', (_description, line) => {
    expect(decodeLine(line)).toBe('invalid');
  });

  it.each([
    ['an empty line', ''],
    ['a GPS sentence', '$GPGLL,4739.6,N,12227.6,W,220200,A*00'],
    ['a base station report', createSentence(`AIVDM,1,1,,A,4${getPayload().slice(1)},0`)],
  ])('ignores %s', (_description, line) => {
    expect(decodeLine(line)).toBe('ignored');
  });

  it('never throws on random sentences with valid checksums', () => {
    const digit = fc.integer({ min: 0, max: 3 });
    const sentence = fc
      .tuple(digit, digit, digit, fc.stringMatching(/^[1235BCH][0-W`-w]{0,80}$/, { size: 'large' }))
      .map(([count, number, id, payload]) => createSentence(`AIVDM,${count},${number},${id},A,${payload},0`));
    const property = fc.property(fc.array(fc.oneof(sentence, fc.string())), (lines) => {
      expect(() => decodeLines(lines)).not.toThrow();
    });
    fc.assert(property, { seed: 1, numRuns: 500 });
  });
});
