import { createReadStream } from 'node:fs';
import { pipeline } from 'node:stream';
import { createGunzip } from 'node:zlib';
import { type Info, type Options, parse } from 'csv-parse';
import { mapValues, noop } from 'es-toolkit';

const DELIMITERS = [',', ';', '\t', '|'];
/** A spreadsheet can contain a title and notes above the header. */
const MAX_HEADER_LINE_NUMBER = 20;
const MAX_ROW_BYTES = 10_000;
/** The forms in which the archives publish their tables, and in which spreadsheets save by default. */
const BINARY_EXTENSION_PATTERN = /\.(zip|zst|xlsx?|ods|numbers)$/i;

export interface TableRow {
  cells: string[];
  lineNumber: number;
}

/** A delimited text file, plain or gzip (`.gz`), as a program or a spreadsheet saves it. */
export interface TableFile<Column extends string> {
  /** -1 for an optional column that the file lacks. */
  columnIndexes: Record<Column, number>;
  columnCount: number;
  /** Streams the rows below the header, without blank rows and repeats of the header. */
  readRows(): AsyncGenerator<TableRow>;
}

/**
 * Finds the delimiter and header of the file at `path`. `columnNames` lists the accepted names of each column, in
 * which case, spaces and underscores are ignored. Throws when no row names all of `requiredColumns`.
 */
export async function openTableFile<Column extends string>(
  path: string,
  columnNames: Record<Column, string[]>,
  requiredColumns: NoInfer<Column>[],
): Promise<TableFile<Column>> {
  if (BINARY_EXTENSION_PATTERN.test(path)) throw new Error('not a text file; extract it, or save it as CSV');
  let fewestMissingColumns = requiredColumns;
  for (const delimiter of DELIMITERS) {
    for await (const { record, info } of parseFile(path, { delimiter, to_line: MAX_HEADER_LINE_NUMBER })) {
      const names = record.map(normalizeName);
      const columnIndexes = mapValues(columnNames, (aliases) =>
        names.findIndex((name) => aliases.map(normalizeName).includes(name)),
      );
      const missingColumns = requiredColumns.filter((column) => columnIndexes[column] < 0);
      if (missingColumns.length === 0) {
        const header = { cells: record, lineNumber: info.lines };
        return {
          columnIndexes,
          columnCount: record.length,
          readRows: () => readRows(path, delimiter, header),
        };
      }
      if (missingColumns.length < fewestMissingColumns.length) fewestMissingColumns = missingColumns;
    }
  }
  throw new Error(
    `no header with the columns ${fewestMissingColumns.map((column) => columnNames[column][0]).join(', ')}`,
  );
}

function normalizeName(name: string): string {
  return name.replaceAll(/[\s_]/g, '').toLowerCase();
}

async function* readRows(path: string, delimiter: string, header: TableRow): AsyncGenerator<TableRow> {
  for await (const { record, info } of parseFile(path, { delimiter })) {
    const isHeaderRepeat = record.every((cell, index) => cell === header.cells[index]);
    if (info.lines > header.lineNumber && !isHeaderRepeat) yield { cells: record, lineNumber: info.lines };
  }
}

function parseFile(path: string, options: Options): AsyncIterable<{ record: string[]; info: Info }> {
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
  pipeline([createReadStream(path), ...decompressors, parser], noop);
  return parser;
}
