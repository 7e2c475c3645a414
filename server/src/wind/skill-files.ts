import { z } from 'zod';
import { parseSpreadsheetTime } from '../common/spreadsheet-time.js';
import { createDecimalCellSchema, readValidRows } from '../common/table-records.js';
import type { ArchivedForecast, ArchivedObservation } from './wind-backtest.js';

/** A time without an offset is UTC, as the column names say. */
const timeCellSchema = z
  .string()
  .transform((text) => parseSpreadsheetTime(text, null))
  .pipe(z.number('must be a time such as 2027-01-10 22:00'));

/** An empty cell is a missing value. */
const speedCellSchema = z.preprocess(
  (text) => text || null,
  createDecimalCellSchema(z.number().min(0)).nullable(),
);

const forecastRowSchema = z.object({
  station_id: z.string(),
  model: z.string(),
  run_time_utc: timeCellSchema,
  available_time_utc: timeCellSchema,
  valid_time_utc: timeCellSchema,
  speed_10m_kn: speedCellSchema,
});

const observationRowSchema = z.object({
  station_id: z.string(),
  time_utc: timeCellSchema,
  speed_10m_kn: speedCellSchema,
});

export async function readArchivedForecasts(path: string): Promise<ArchivedForecast[]> {
  return (await readValidRows(path, forecastRowSchema)).flatMap((row) =>
    row.speed_10m_kn === null
      ? []
      : {
          stationId: row.station_id,
          model: row.model,
          runTimeMs: row.run_time_utc,
          availableTimeMs: row.available_time_utc,
          validTimeMs: row.valid_time_utc,
          speedKn: row.speed_10m_kn,
        },
  );
}

export async function readArchivedObservations(path: string): Promise<ArchivedObservation[]> {
  return (await readValidRows(path, observationRowSchema)).flatMap((row) =>
    row.speed_10m_kn === null
      ? []
      : { stationId: row.station_id, timeMs: row.time_utc, speedKn: row.speed_10m_kn },
  );
}
