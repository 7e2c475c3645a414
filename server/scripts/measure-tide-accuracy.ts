// Compares a running server's GET /tides with NOAA's own predictions. docs/tides.md describes the files.
import { readFileSync } from 'node:fs';
import { stationsById } from '@neaps/tide-database';
import { Command } from 'commander';
import { parse } from 'csv-parse/sync';
import { groupBy, median, minBy, range, round, uniqBy } from 'es-toolkit';
import { exitWithError } from '../src/common/errors.js';
import { DAY_MS, METERS_PER_FOOT, MINUTE_MS } from '../src/common/units.js';
import { type TidesResponse, tidesSchema } from '../src/tides/tides.schemas.js';

const REQUEST_SPAN_MS = 28 * DAY_MS;
/** A NOAA event with no prediction of its type this close counts as missed. */
const MAX_MATCH_ERROR_MIN = 180;

type Row = Record<'station_id' | 'time_utc' | 'type' | 'height_m' | 'speed_kn', string>;

interface Comparison {
  group: string;
  timeErrorMin: number;
  valueError: number;
}

interface PredictedEvent {
  time: string;
  type: string;
  value: number;
}

async function fetchTides(apiUrl: string, query: string, rows: Row[]): Promise<TidesResponse[]> {
  const timesMs = rows.map((row) => Date.parse(row.time_utc));
  const responses: TidesResponse[] = [];
  for (const startMs of range(Math.min(...timesMs) - DAY_MS, Math.max(...timesMs), REQUEST_SPAN_MS)) {
    const response = await fetch(`${apiUrl}/tides?${query}&start=${new Date(startMs).toISOString()}`);
    if (response.ok) responses.push(tidesSchema.parse(await response.json()));
  }
  return responses;
}

function compareEvent(group: string, row: Row, value: number, events: PredictedEvent[]): Comparison {
  const comparisons = events
    .filter(({ type }) => type === row.type)
    .map((event) => ({
      group,
      timeErrorMin: Math.abs(Date.parse(event.time) - Date.parse(row.time_utc)) / MINUTE_MS,
      valueError: Math.abs(event.value - value),
    }));
  const missed = { group, timeErrorMin: Infinity, valueError: Infinity };
  return minBy(comparisons, ({ timeErrorMin }) => timeErrorMin) ?? missed;
}

async function compareStation(apiUrl: string, stationId: string, rows: Row[]): Promise<Comparison[]> {
  const station = stationsById.get(`noaa/${stationId}`);
  if (!station) throw new Error(`station_id ${stationId} is not in the tide database`);

  if (station.kind === 'current') {
    const responses = await fetchTides(apiUrl, `lat=${station.latitude}&lon=${station.longitude}`, rows);
    const events = responses
      .flatMap(({ current }) => (current?.station.id === station.id ? current.events : []))
      .map((event) => ({ ...event, value: event.speedKn }));
    return rows.map((row) => compareEvent(`${row.type} (kn)`, row, Number(row.speed_kn), events));
  }
  const extremes = (await fetchTides(apiUrl, `stationId=${station.id}`, rows)).flatMap(
    (tides) => tides.extremes,
  );
  const events = uniqBy(extremes, ({ time }) => time).map((extreme) => ({
    ...extreme,
    value: extreme.heightFt * METERS_PER_FOOT * 100,
  }));
  const group = `${station.region_code ?? station.country_code} (cm)`;
  return rows.map((row) => compareEvent(group, row, Number(row.height_m) * 100, events));
}

function summarizeComparisons(comparisons: Comparison[]): Record<string, number> {
  const timeErrorsMin = comparisons.map(({ timeErrorMin }) => timeErrorMin).sort((a, b) => a - b);
  return {
    events: comparisons.length,
    missed: timeErrorsMin.filter((errorMin) => errorMin > MAX_MATCH_ERROR_MIN).length,
    'median min': median(timeErrorsMin),
    'p95 min': timeErrorsMin[Math.floor(0.95 * timeErrorsMin.length)] ?? NaN,
    'median value': round(median(comparisons.map(({ valueError }) => valueError)), 2),
  };
}

await new Command('measure-tide-accuracy')
  .argument('<api-url>')
  .argument('<events>', 'CSV: station_id, time_utc, type, and height_m or speed_kn')
  .action(async (apiUrl: string, path: string) => {
    const rows = parse<Row>(readFileSync(path), { columns: true, bom: true });
    const comparisons: Comparison[] = [];
    for (const [stationId, stationRows] of Object.entries(groupBy(rows, (row) => row.station_id))) {
      comparisons.push(...(await compareStation(apiUrl, stationId, stationRows)));
    }
    const groups = Object.entries({ ...groupBy(comparisons, ({ group }) => group), all: comparisons });
    console.table(
      Object.fromEntries(groups.map(([group, members]) => [group, summarizeComparisons(members)])),
    );
  })
  .parseAsync()
  .catch(exitWithError);
