import { createHash } from 'node:crypto';
import { readFile, stat } from 'node:fs/promises';
import { sumBy } from 'es-toolkit';
import type { Repository } from 'typeorm';
import { downloadBody, redactUrl } from '../common/download.js';
import { getErrorMessage } from '../common/errors.js';
import { getLocalDate } from '../common/time-zones.js';
import { MINUTE_MS } from '../common/units.js';
import type { TimetableEntity } from './ferry.entity.js';
import { MAX_ARCHIVE_BYTES } from './gtfs/gtfs-archive.js';
import { parseTimetable } from './gtfs/parse-timetable.js';
import { getLastServiceDate, getRouteId, type Timetable } from './timetable.js';

const DOWNLOAD_TIMEOUT_MS = 2 * MINUTE_MS;

export interface ImportResult {
  /** One line that names the feed and what it holds. */
  summary: string;
  isExpired: boolean;
}

/**
 * Imports the GTFS zip at `source`, a path or an HTTP address, in place of its operator's earlier timetable.
 * A broken feed throws an error that names `source`, and replaces nothing.
 */
export async function importTimetable(
  repository: Repository<TimetableEntity>,
  source: string,
  nowMs: number,
  signal?: AbortSignal,
): Promise<ImportResult> {
  const isUrl = /^https?:\/\//i.test(source) && URL.canParse(source);
  const sourceName = isUrl ? redactUrl(source) : source;
  try {
    const zip = isUrl
      ? await downloadBody(source, { maxBytes: MAX_ARCHIVE_BYTES, timeoutMs: DOWNLOAD_TIMEOUT_MS, signal })
      : await readArchiveFile(source);
    const { timetable, invalidTripIds } = await parseTimetable(zip);
    const checksum = createHash('sha256').update(zip).digest('hex');
    await repository.upsert({ agencyName: timetable.agencyName, checksum, timetable }, ['agencyName']);
    const { summary, isExpired } = describeTimetable(timetable, nowMs);
    return { summary: `${sourceName}: ${summary}${describeInvalidTrips(invalidTripIds)}`, isExpired };
  } catch (error) {
    throw new Error(`${sourceName} was not imported: ${getErrorMessage(error)}`, { cause: error });
  }
}

async function readArchiveFile(path: string): Promise<Buffer> {
  if ((await stat(path)).size > MAX_ARCHIVE_BYTES)
    throw new Error(`file size exceeds ${MAX_ARCHIVE_BYTES} bytes`);
  return readFile(path);
}

function describeTimetable(timetable: Timetable, nowMs: number): ImportResult {
  const { agencyName, timeZone, crossings, services } = timetable;
  const routeCount = new Set(crossings.map(getRouteId)).size;
  const departureCount = sumBy(services, ({ departures }) => departures.length);
  const lastDate = getLastServiceDate(timetable);
  const isExpired = lastDate === null || lastDate < getLocalDate(nowMs, timeZone);
  const validity = isExpired
    ? `expired${lastDate ? ` on ${lastDate}` : ''}, so it gives no sailings today`
    : `valid until ${lastDate}`;
  return {
    summary: `${agencyName} (${timeZone}), routes: ${routeCount}, departures: ${departureCount}, ${validity}`,
    isExpired,
  };
}

function describeInvalidTrips(tripIds: string[]): string {
  if (tripIds.length === 0) return '';
  return `. Trips with impossible times, left out: ${tripIds.length} (first: ${tripIds[0]})`;
}
