import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { writeTemporaryFile } from '../../test/support/temporary-files.js';
import { type GnisRecord, readGnisRecords } from './gnis.js';

const HEADER = 'feature_id|feature_name|feature_class|state_name|county_name|prim_lat_dec|prim_long_dec';
const ROW = '7|West Point|Cape|Washington|King|47.662|-122.435';
const EXPECTED_RECORD = {
  status: 'place',
  featureId: 7,
  place: { name: 'West Point', kind: 'point', lat: 47.662, lon: -122.435, locality: 'King County, WA' },
};

async function readRecords(content: string | Buffer) {
  const records: GnisRecord[] = [];
  for await (const record of readGnisRecords(await writeTemporaryFile('names.txt', content)))
    records.push(record);
  return records;
}

describe('readGnisRecords', () => {
  it.each([
    ['a byte order mark and CRLF', `\uFEFF${HEADER}\r\n${ROW}\r\n`],
    ['an uppercase header', `${HEADER.toUpperCase()}\n${ROW}`],
    ['a title and blank rows', `Domestic Names\n\n${HEADER}\n||||||\n${ROW}\n\n`],
    ['commas', `${HEADER}\n${ROW}`.replaceAll('|', ',')],
    ['semicolons and decimal commas', `${HEADER}\n${ROW}`.replaceAll('|', ';').replaceAll('.', ',')],
    ['an id with a decimal point', `${HEADER}\n${ROW.replace('7|', '7.0|')}`],
    ['a repeated header', `${HEADER}\n${ROW}\n${HEADER}`],
    ['quoted fields', `${HEADER}\n"${ROW.replaceAll('|', '"|"')}"`],
  ])('reads a file with %s', async (_, text) => {
    expect(await readRecords(text)).toEqual([EXPECTED_RECORD]);
  });

  it.each([
    ['a stream', ROW.replace('Cape', 'Stream')],
    ['a historical name', ROW.replace('West Point', 'West Point (historical)')],
  ])('ignores %s', async (_, row) => {
    expect(await readRecords(`${HEADER}\n${row}`)).toEqual([{ status: 'ignored' }]);
  });

  it('names the line, column and value of an invalid row', async () => {
    expect(await readRecords(`${HEADER}\n${ROW.replace('47.662', '147')}`)).toEqual([
      { status: 'invalid', reason: expect.stringContaining('line 2: prim_lat_dec "147" is invalid') },
    ]);
  });

  it('reports a row whose columns are shifted', async () => {
    expect(await readRecords(`${HEADER}\n${ROW.replace('King', 'King|33')}`)).toEqual([
      { status: 'invalid', reason: 'line 2: 8 fields, expected 7' },
    ]);
  });

  it('reports a name that is not UTF-8', async () => {
    const content = Buffer.from(`${HEADER}\n${ROW.replace('West', 'Cañada')}`, 'latin1');

    expect(await readRecords(content)).toEqual([
      { status: 'invalid', reason: expect.stringContaining('save the file as UTF-8') },
    ]);
  });

  it('rejects a file without a header', async () => {
    await expect(readRecords(ROW)).rejects.toThrow('header with the columns feature_id');
  });

  it('names the columns that a header lacks', async () => {
    await expect(readRecords(HEADER.replace('|prim_lat_dec', ''))).rejects.toThrow(
      'no header with the columns prim_lat_dec',
    );
  });

  it('reads the row after any unquoted line', async () => {
    const line = fc.fullUnicodeString().filter((text) => !text.includes('"'));
    await fc.assert(
      fc.asyncProperty(line, async (text) => {
        expect((await readRecords(`${HEADER}\n${text}\n${ROW}`)).at(-1)).toEqual(EXPECTED_RECORD);
      }),
      { seed: 1 },
    );
  });
});
