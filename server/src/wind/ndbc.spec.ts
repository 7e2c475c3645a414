import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { parseNdbcObservations } from './ndbc.js';

const LATEST_HEADER = `#STN       LAT      LON  YYYY MM DD hh mm WDIR WSPD   GST WVHT
#text      deg      deg   yr mo day hr mn degT  m/s   m/s   m`;
const LATEST_ROW = 'WPOW1    47.662 -122.436 2027 01 02 18 00 170   5.1   6.2   MM';
const REALTIME_HEADER = `#YY  MM DD hh mm WDIR WSPD GST
#yr  mo dy hr mn degT m/s  m/s`;

function parseRealtimeRow(row: string) {
  return parseNdbcObservations(`${REALTIME_HEADER}\n${row}\n`, 'ljac1');
}

describe('parseNdbcObservations', () => {
  it.each(['\n', '\r\n'])('reads latest_obs in knots with line ending %j', (lineEnding) => {
    const text = `${LATEST_HEADER}\n${LATEST_ROW}\n`.replaceAll('\n', lineEnding);
    expect(parseNdbcObservations(text, 'latest_obs')).toEqual([
      {
        stationId: 'WPOW1',
        position: { lat: 47.662, lon: -122.436 },
        timeMs: Date.parse('2027-01-02T18:00Z'),
        speedKn: expect.closeTo(9.91),
        gustKn: expect.closeTo(12.05),
        directionDeg: 170,
      },
    ]);
  });

  it('names the station of a realtime2 file after the file', () => {
    expect(parseRealtimeRow('2026 08 23 05 48 261 1.9 2.7')).toMatchObject([
      { stationId: 'LJAC1', position: null },
    ]);
  });

  it.each(['MM MM MM', '999 99.0 99.0'])('reads %s as missing', (cells) => {
    expect(parseRealtimeRow(`2026 08 23 05 48 ${cells}`)).toMatchObject([
      { speedKn: null, gustKn: null, directionDeg: null },
    ]);
  });

  it('keeps a calm as 0 kn', () => {
    expect(parseRealtimeRow('2026 08 23 05 48 MM 0.0 0.5')).toMatchObject([{ speedKn: 0 }]);
  });

  it.each(['2026 08 23 05 48 261 1', '2026 02 30 05 48 261 1.9 2.7'])(
    'skips the malformed line %s',
    (row) => {
      expect(parseRealtimeRow(row)).toEqual([]);
    },
  );

  it('rejects an error page', () => {
    expect(() => parseNdbcObservations('<html>Not found</html>', 'x')).toThrow('no WSPD column');
  });

  it('never returns an impossible value from a corrupted line', () => {
    fc.assert(
      fc.property(fc.nat(LATEST_ROW.length), fc.string({ maxLength: 4 }), (index, noise) => {
        const row = LATEST_ROW.slice(0, index) + noise + LATEST_ROW.slice(index + 1);
        const isPossible = parseNdbcObservations(`${LATEST_HEADER}\n${row}`, 'x').every(
          ({ timeMs, speedKn }) =>
            Number.isFinite(timeMs) && (speedKn === null || (speedKn >= 0 && speedKn < 200)),
        );
        expect(isPossible).toBe(true);
      }),
      { seed: 4, numRuns: 1000 },
    );
  });
});
