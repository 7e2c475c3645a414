import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { createRecord, createSentence, encodeNmea, encodeSentence } from '../../../test/support/nmea.js';
import { NmeaDecoder } from './nmea-decoder.js';

const RECEIVED_AT_MS = 1_800_000_000_000;

function getPayload() {
  return encodeSentence().split(',')[5]!;
}

/** Returns the two fragments of a type 5 message. */
function createStaticFragments(name: string, { sequenceId = 1, channel = 'A', prefix = '' } = {}) {
  const payload = encodeNmea(createRecord(0, { name }), 'details')
    .map((line) => line.split(',')[5])
    .join('');
  return [payload.slice(0, 20), payload.slice(20)].map(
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
  it.each(['1', '2', '3'])('reads the position of type %s', (type) => {
    const payload = encodeSentence(createRecord(7, { sog: 0, navigationalStatus: 5 })).split(',')[5]!;
    expect(decodeLine(createSentence(`AIVDM,1,1,,A,${type}${payload.slice(1)},0`))).toEqual({
      mmsi: 366000001,
      position: { timeMs: RECEIVED_AT_MS, lat: 47.66, lon: -122.46, sog: 0, cog: 0, heading: 0 },
      utcSecond: 7,
      navigationalStatus: 5,
      isClassB: false,
    });
  });

  // The literal sentences and their expected values are examples from gpsd's test suite.
  it('reads the details of type 5 from its fragments', () => {
    const lines = [
      '!AIVDM,2,1,1,A,55?MbV02;H;s<HtKR20EHE:0@T4@Dn2222222216L961O5Gf0NSQEp6ClRp8,0*1C',
      '!AIVDM,2,2,1,A,88888888880,2*25',
    ];
    expect(decodeLines(lines)[1]).toEqual({
      mmsi: 351759000,
      details: {
        name: 'EVER DIADEM',
        type: 'cargo',
        aisShipType: 70,
        lengthM: 295,
        beamM: 32,
        antennaToBowM: 225,
        antennaToPortM: 1,
        draughtM: 12.2,
        destination: 'NEW YORK',
      },
    });
  });

  it('reads the position of type 18', () => {
    expect(decodeLine('!AIVDM,1,1,,A,B52K>;h00Fc>jpUlNV@ikwpUoP06,0*4C')).toMatchObject({
      mmsi: 338087471,
      position: { lat: expect.closeTo(40.68454, 5), lon: expect.closeTo(-74.07213, 5), sog: 0.1, cog: 79.6 },
      utcSecond: 49,
      isClassB: true,
    });
  });

  it('reads the position of a base station', () => {
    expect(decodeLine('!AIVDM,1,1,,A,403OviQuMGCqWrRO9>E6fE700@GO,0*4D')).toMatchObject({
      mmsi: 3669702,
      position: { lat: expect.closeTo(36.88377, 5), lon: expect.closeTo(-76.35236, 5) },
    });
  });

  it('reads the name of type 24 part A', () => {
    expect(decodeLine('!AIVDM,1,1,,A,H42O55i18tMET00000000000000,2*6D')).toMatchObject({
      details: { name: 'PROGUY', type: undefined },
    });
  });

  it('reads the size of type 24 part B', () => {
    expect(decodeLine('!AIVDM,1,1,,A,H42O55lti4hhhilD3nink000?050,0*40')).toMatchObject({
      details: { type: 'passenger', lengthM: 15, beamM: 5 },
    });
  });

  it('reads any position that is encoded', () => {
    const tenths = (max: number) => fc.nat(max).map((value) => value / 10);
    const degrees = (max: number) =>
      fc.integer({ min: -max * 1e4, max: max * 1e4 }).map((value) => value / 1e4);
    const motion = fc.record({
      lat: degrees(90),
      lon: degrees(180),
      sog: tenths(1022),
      cog: tenths(3599),
      heading: fc.nat(359),
    });
    const property = fc.property(motion, (values) => {
      expect(decodeLine(encodeSentence({ ...createRecord(), ...values }))).toMatchObject({
        position: values,
      });
    });
    fc.assert(property, { seed: 1, numRuns: 200 });
  });

  it('reads the position and details of type 19', () => {
    expect(
      decodeLine('!AIVDM,1,1,,B,C5N3SRgPEnJGEBT>NhWAwwo862PaLELTBJ:V00000000S0D:R220,0*0B'),
    ).toMatchObject({
      mmsi: 367059850,
      details: { name: 'CAPT.J.RIMES', type: 'cargo', lengthM: 26, beamM: 8 },
      position: { sog: 8.7, cog: 335.9, heading: null },
    });
  });

  it.each(['AB', 'BS', 'B1'])('accepts the talker %s', (talker) => {
    expect(decodeLine(createSentence(`${talker}VDM,1,1,,A,${getPayload()},0`))).toHaveProperty('position');
  });

  it.each([
    ['a tag block in seconds', '\\s:257,c:1787234980*03\\', '', 1787234980000],
    ['a tag block in milliseconds', '\\c:1787234980123*00\\', '', 1787234980123],
    ['a tag block in microseconds', '\\c:1787234980123400*00\\', '', 1787234980123],
    ['a tag block in nanoseconds', '\\c:1787234980123400000*00\\', '', 1787234980123],
    ['a leading Unix time', '1452468552.938 ', '', 1452468552938],
    ['a time after the checksum', '', ',d-085,S1234,t025959.00,T34.1,r003669945,1241544035', 1241544035000],
  ])('takes the time from %s', (_description, prefix, suffix, timeMs) => {
    expect(decodeLine(prefix + encodeSentence() + suffix)).toMatchObject({ position: { timeMs } });
  });

  it('joins fragments that arrive in reverse order', () => {
    expect(decodeLines(createStaticFragments('ALDER').toReversed())[1]).toMatchObject({
      details: { name: 'ALDER' },
    });
  });

  it('separates the fragments of two senders', () => {
    const decoder = new NmeaDecoder();
    const [start, end] = createStaticFragments('ALDER');
    decoder.decodeLine(start!, 0, 'first');
    expect(decoder.decodeLine(end!, 0, 'second')).toBe('ignored');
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
    expect(
      decodeLine(encodeSentence(createRecord(0, { sog: null, cog: null, heading: null }))),
    ).toMatchObject({
      position: { sog: null, cog: null, heading: null },
    });
  });

  it.each([
    ['an invalid checksum', encodeSentence().replace(',A,', ',B,')],
    ['a truncated payload', createSentence(`AIVDM,1,1,,A,${getPayload().slice(0, 15)},0`)],
    ['text that is no sentence', 'HTTP/1.1 400 Bad Request'],
  ])('rejects %s', (_description, line) => {
    expect(decodeLine(line)).toBe('invalid');
  });

  it.each([
    ['an empty line', ''],
    ['a GPS sentence', '$GPGLL,4739.6,N,12227.6,W,220200,A*00'],
    ['a binary broadcast', createSentence(`AIVDM,1,1,,A,8${getPayload().slice(1)},0`)],
  ])('ignores %s', (_description, line) => {
    expect(decodeLine(line)).toBe('ignored');
  });

  it('never throws on random sentences with valid checksums', () => {
    const digit = fc.integer({ min: 0, max: 3 });
    const sentence = fc
      .tuple(digit, digit, digit, fc.stringMatching(/^[12345BCEH][0-W`-w]{0,80}$/, { size: 'large' }))
      .map(([count, number, id, payload]) => createSentence(`AIVDM,${count},${number},${id},A,${payload},0`));
    const property = fc.property(fc.array(fc.oneof(sentence, fc.string())), (lines) => {
      expect(() => decodeLines(lines)).not.toThrow();
    });
    fc.assert(property, { seed: 1, numRuns: 500 });
  });
});
