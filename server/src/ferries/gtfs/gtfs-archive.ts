import { basename } from 'node:path/posix';
import { Readable } from 'node:stream';
import { setImmediate } from 'node:timers/promises';
import { promisify } from 'node:util';
import { type Info, parse } from 'csv-parse';
import { type AsyncUnzipOptions, unzip, type Unzipped } from 'fflate';
import { z } from 'zod';
import { getErrorMessage } from '../../common/errors.js';

export const MAX_ARCHIVE_BYTES = 100_000_000;
const MAX_UNPACKED_BYTES = 300_000_000;
const MAX_ROW_BYTES = 100_000;
/** The parser yields to the event loop between chunks. */
const PARSE_CHUNK_BYTES = 32_768;

const unzipArchive = promisify<Uint8Array, AsyncUnzipOptions, Unzipped>(unzip);

/** A GTFS file: its name, and the schema of one row. */
export interface GtfsTable<Row> {
  fileName: string;
  isRequired: boolean;
  rowSchema: z.ZodType<Row>;
}

type RawRow = Record<string, string | undefined>;

/** The text files of a GTFS zip, which can lie in a subdirectory. */
export class GtfsArchive {
  private constructor(private readonly files: Map<string, Uint8Array>) {}

  static async fromZip(zip: Uint8Array): Promise<GtfsArchive> {
    let unpackedBytes = 0;
    const entries = await unzipArchive(zip, {
      filter: ({ name, originalSize }) => {
        if (!/\.txt$/i.test(name)) return false;
        unpackedBytes += originalSize;
        return unpackedBytes <= MAX_UNPACKED_BYTES;
      },
    }).catch((error: unknown) => {
      throw new Error(`not a readable zip archive (${getErrorMessage(error)})`, { cause: error });
    });
    if (unpackedBytes > MAX_UNPACKED_BYTES)
      throw new Error(`unpacked size exceeds ${MAX_UNPACKED_BYTES} bytes`);
    return new GtfsArchive(
      new Map(Object.entries(entries).map(([path, bytes]) => [basename(path).toLowerCase(), bytes])),
    );
  }

  /** Validates only the rows that `isNeeded` selects, so that a fault in a bus route does not block the ferries. */
  async readRows<Row>(
    table: GtfsTable<Row>,
    isNeeded: (row: RawRow) => boolean = () => true,
  ): Promise<Row[]> {
    const { fileName, isRequired, rowSchema } = table;
    const bytes = this.files.get(fileName);
    if (!bytes && isRequired) throw new Error(`${fileName} is missing`);
    const rows: Row[] = [];
    try {
      for await (const { record, info } of parseCsv(bytes ?? new Uint8Array())) {
        if (!isNeeded(record)) continue;
        const result = rowSchema.safeParse(record);
        if (!result.success) throw new Error(`line ${info.lines}: ${describeIssue(result.error, record)}`);
        rows.push(result.data);
      }
    } catch (error) {
      throw new Error(`${fileName}: ${getErrorMessage(error)}`, { cause: error });
    }
    return rows;
  }
}

function parseCsv(bytes: Uint8Array): AsyncIterable<{ record: RawRow; info: Info }> {
  return Readable.from(splitIntoChunks(bytes)).pipe(
    parse({
      bom: true,
      columns: true,
      info: true,
      max_record_size: MAX_ROW_BYTES,
      record_delimiter: ['\r\n', '\n', '\r'],
      relax_column_count: true,
      relax_quotes: true,
      skip_empty_lines: true,
      skip_records_with_empty_values: true,
      trim: true,
    }),
  );
}

async function* splitIntoChunks(bytes: Uint8Array): AsyncGenerator<Uint8Array> {
  for (let start = 0; start < bytes.length; start += PARSE_CHUNK_BYTES) {
    yield bytes.subarray(start, start + PARSE_CHUNK_BYTES);
    await setImmediate();
  }
}

function describeIssue({ issues: [issue] }: z.ZodError, record: RawRow): string {
  const column = String(issue?.path[0]);
  const value = record[column];
  return value === undefined ? `${column} is missing` : `${column} "${value}" is invalid: ${issue?.message}`;
}
