import { readFile } from 'node:fs/promises';
import { parse } from 'csv-parse/sync';
import { z } from 'zod';
import { getErrorMessage } from '../common/errors.js';
import type { ArchivedForecast, ArchivedObservation } from './wind-backtest.js';

/** A time without an offset is UTC, as the column names say. */
const utcTimeSchema = z
  .string()
  .transform((text) => text.replace(' ', 'T') + (/(Z|[+-]\d\d:\d\d)$/.test(text) ? '' : 'Z'))
  .pipe(
    z.union(
      [z.iso.datetime({ offset: true }), z.iso.datetime({ offset: true, precision: z.TimePrecision.Minute })],
      'must be an ISO 8601 time, such as 2027-01-10T22:00Z',
    ),
  )
  .transform(Date.parse);

const speedSchema = z
  .string()
  .transform(Number)
  .pipe(z.number('must be a number with a decimal point').min(0));

const forecastRowSchema = z
  .object({
    station_id: z.string(),
    model: z.string(),
    run_time_utc: utcTimeSchema,
    available_time_utc: utcTimeSchema,
    valid_time_utc: utcTimeSchema,
    speed_10m_kn: speedSchema,
  })
  .transform((row): ArchivedForecast => ({
    stationId: row.station_id,
    model: row.model,
    runTimeMs: row.run_time_utc,
    availableTimeMs: row.available_time_utc,
    validTimeMs: row.valid_time_utc,
    speedKn: row.speed_10m_kn,
  }));

const observationRowSchema = z
  .object({ station_id: z.string(), time_utc: utcTimeSchema, speed_10m_kn: speedSchema })
  .transform((row): ArchivedObservation => ({
    stationId: row.station_id,
    timeMs: row.time_utc,
    speedKn: row.speed_10m_kn,
  }));

export function readArchivedForecasts(path: string): Promise<ArchivedForecast[]> {
  return readRows(path, forecastRowSchema);
}

export function readArchivedObservations(path: string): Promise<ArchivedObservation[]> {
  return readRows(path, observationRowSchema);
}

/** Skips rows with an empty speed, which are missing values. */
async function readRows<Row>(path: string, schema: z.ZodType<Row>): Promise<Row[]> {
  try {
    return parse<Row, Record<string, string>>(await readFile(path), {
      bom: true,
      columns: (names: string[]) => names.map((name) => name.toLowerCase()),
      delimiter: [',', ';', '\t'],
      record_delimiter: ['\r\n', '\n', '\r'],
      trim: true,
      skip_empty_lines: true,
      skip_records_with_empty_values: true,
      on_record: (record, { lines }) => {
        if (record.speed_10m_kn === '') return null;
        const result = schema.safeParse(record);
        if (result.success) return result.data;
        const [issue] = result.error.issues;
        const column = String(issue?.path[0]);
        throw new Error(
          column in record
            ? `line ${lines}: ${column} "${record[column]}": ${issue?.message}`
            : `the header on the first line has no column ${column}`,
        );
      },
    });
  } catch (error) {
    throw new Error(`${path}: ${getErrorMessage(error)}`, { cause: error });
  }
}
