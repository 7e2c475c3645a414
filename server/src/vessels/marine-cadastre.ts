import { createReadStream } from 'node:fs';
import { pipeline } from 'node:stream';
import { createGunzip } from 'node:zlib';
import { type Info, type Options, parse } from 'csv-parse';
import { getErrorMessage } from '../common/errors.js';
import {
  type CadastreRow,
  COLUMN_NAMES,
  type ColumnIndexes,
  findColumnIndexes,
  parseCadastreRow,
} from './marine-cadastre-row.js';
import { type DateOrder, detectDateOrder, needsDateOrder } from './spreadsheet-time.js';
import type { Vessel } from './vessel.js';

const DELIMITERS = [',', ';', '\t'];
/** A spreadsheet can hold a title and notes above the header. */
const MAX_HEADER_LINE_NUMBER = 20;
const MAX_ROW_BYTES = 10_000;

interface Header {
  delimiter: string;
  lineNumber: number;
  columnIndexes: ColumnIndexes;
}

/**
 * Streams a Marine Cadastre AIS file, plain or gzip (`.gz`), as one `Vessel` a row in file order.
 * A row whose position is not available is skipped. A malformed row throws an error that names its line.
 */
export async function* readMarineCadastre(path: string): AsyncGenerator<Vessel> {
  try {
    const header = await findHeader(path);
    const { delimiter, lineNumber, columnIndexes } = header;
    const dateOrder = await findDateOrder(path, header);
    for await (const { record, info } of readRows(path, { delimiter })) {
      if (info.lines <= lineNumber) continue;
      const row: CadastreRow = { cells: record, columnIndexes, lineNumber: info.lines, dateOrder };
      const vessel = parseCadastreRow(row);
      if (vessel) yield vessel;
    }
  } catch (error) {
    throw new Error(`Cannot read ${path}: ${getErrorMessage(error)}`, { cause: error });
  }
}

async function findHeader(path: string): Promise<Header> {
  for (const delimiter of DELIMITERS) {
    for await (const { record, info } of readRows(path, { delimiter, to_line: MAX_HEADER_LINE_NUMBER })) {
      const columnIndexes = findColumnIndexes(record);
      if (columnIndexes) return { delimiter, lineNumber: info.lines, columnIndexes };
    }
  }
  const { mmsi, time, lat, lon } = COLUMN_NAMES;
  throw new Error(`no header with the columns ${[mmsi[0], time[0], lat[0], lon[0]].join(', ')}`);
}

/** Reads ahead to the first date that settles the order. For any other form that is the first row. */
async function findDateOrder(
  path: string,
  { delimiter, lineNumber, columnIndexes }: Header,
): Promise<DateOrder | null> {
  for await (const { record, info } of readRows(path, { delimiter })) {
    if (info.lines <= lineNumber) continue;
    const text = record[columnIndexes.time]?.trim() ?? '';
    const dateOrder = detectDateOrder(text);
    if (dateOrder || !needsDateOrder(text)) return dateOrder;
  }
  return null;
}

function readRows(path: string, options: Options): AsyncIterable<{ record: string[]; info: Info }> {
  const parser = parse({
    ...options,
    bom: true,
    info: true,
    max_record_size: MAX_ROW_BYTES,
    record_delimiter: ['\r\n', '\n', '\r'],
    relax_column_count: true,
    relax_quotes: true,
    skip_records_with_empty_values: true,
  });
  const decompressors = /\.gz$/i.test(path) ? [createGunzip()] : [];
  // pipeline destroys the parser with any error, so the iteration reports it.
  pipeline([createReadStream(path), ...decompressors, parser], () => {});
  return parser;
}
