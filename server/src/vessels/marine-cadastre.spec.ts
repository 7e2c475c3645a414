import { gzipSync } from 'node:zlib';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { writeTemporaryFile } from '../../test/support/temporary-files.js';
import { createVessel } from '../../test/support/vessels.js';
import { readReports, recordTransits } from '../route-prediction/track-files.js';
import { isRecordedVessel } from '../route-prediction/transit-recorder.js';
import { readMarineCadastre } from './marine-cadastre.js';

const HEADER = 'MMSI,BaseDateTime,LAT,LON,SOG,COG,Heading,VesselName,VesselType,Length,Width';
const ROW = '366000001,2027-01-10T22:02:00,47.66,-122.46,18.0,0.0,0,PACIFIC TRIAL,70,300,42';
const CSV = `${HEADER}\n${ROW}\n`;
const EXPECTED_VESSEL = createVessel({ aisShipType: 70 });

async function readFileContent(content: string | Uint8Array, fileName = 'tracks.csv') {
  const path = await writeTemporaryFile(fileName, content);
  const vessels = [];
  for await (const vessel of readMarineCadastre(path)) vessels.push(vessel);
  return vessels;
}

describe('readMarineCadastre', () => {
  it.each([
    ['the archive form', CSV],
    ['a BOM and CRLF', `\uFEFF${CSV.replaceAll('\n', '\r\n')}`],
    ['semicolons and decimal commas', CSV.replaceAll(',', ';').replaceAll('.', ',')],
    ['tabs', CSV.replaceAll(',', '\t')],
    ['a title and empty rows', `Puget Sound\n\n${CSV},,,\n`],
    ['the column names of 2025', CSV.replace('BaseDateTime,LAT,LON', 'base_date_time,latitude,longitude')],
  ])('reads %s', async (_description, content) => {
    expect(await readFileContent(content)).toEqual([EXPECTED_VESSEL]);
  });

  it('reads gzip', async () => {
    expect(await readFileContent(gzipSync(CSV), 'tracks.csv.gz')).toEqual([EXPECTED_VESSEL]);
  });

  it('takes the order of day and month from a later row', async () => {
    const rows = ['10/01/2027 22:02', '13/01/2027 22:02'].map((time) =>
      ROW.replace('2027-01-10T22:02:00', time),
    );
    expect((await readFileContent([HEADER, ...rows].join('\n')))[0]).toEqual(EXPECTED_VESSEL);
  });

  it.each([
    [1004, 'cargo'],
    [1012, 'passenger'],
    [1015, 'passenger'],
    [1024, 'tanker'],
    [1020, 'other'],
  ])("reads NOAA's type code %i as %s", async (code, type) => {
    expect(await readFileContent(CSV.replace(',70,', `,${code},`))).toMatchObject([{ type }]);
  });

  it("gives a transit of a ferry with NOAA's type code", async () => {
    const reports = await readReports('test/fixtures/ais/cadastre-type-1012.csv', isRecordedVessel);
    expect(recordTransits(reports)).toHaveLength(1);
  });

  it.each(['5', 'moored'])('reads the draught and the status %s', async (status) => {
    expect(await readFileContent(`${HEADER},Draft,Status\n${ROW},12.5,${status}`)).toMatchObject([
      { draughtM: 12.5, navigationalStatus: 5 },
    ]);
  });

  it('unwraps the negative course of older files', async () => {
    const [vessel] = await readFileContent(CSV.replace('18.0,0.0', '18.0,-139.6'));
    expect(vessel?.cog).toBeCloseTo(270);
  });

  it('skips a row whose position is not available', async () => {
    expect(await readFileContent(CSV.replace('47.66', '91'))).toEqual([]);
  });

  it.each([
    [CSV.replace('47.66', 'north'), 'line 2: LAT "north" is not a number'],
    [CSV.replace('2027-01-10T22:02:00', '1/10/2027 22:02'), 'can be day-first or month-first'],
    ['name,lat,lon\n', 'no header with the columns MMSI'],
  ])('names the error in %j', async (content, message) => {
    await expect(readFileContent(content)).rejects.toThrow(message);
  });

  it('reports a truncated gzip file', async () => {
    await expect(readFileContent(gzipSync(CSV).subarray(0, 40), 'tracks.csv.gz')).rejects.toThrow(
      'unexpected end of file',
    );
  });

  it('reads a corrupted row or names the file', async () => {
    const property = fc.asyncProperty(fc.nat(ROW.length), fc.string(), async (index, text) => {
      const content = `${HEADER}\n${ROW.slice(0, index)}${text}${ROW.slice(index)}`;
      const outcome = await readFileContent(content).then(
        () => 'read',
        (error: Error) => error.message,
      );
      expect(outcome).toMatch(/^read$|^Cannot read .*tracks\.csv: /);
    });
    await fc.assert(property, { seed: 1, numRuns: 60 });
  });
});
