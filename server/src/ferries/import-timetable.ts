import { readFile, stat } from 'node:fs/promises';
import { groupBy } from 'es-toolkit';
import { downloadBody, redactUrl } from '../common/download.js';
import { getErrorMessage } from '../common/errors.js';
import { MINUTE_MS } from '../common/units.js';
import type { FerriesRepository } from './ferries.repository.js';
import { MAX_ARCHIVE_BYTES } from './gtfs/gtfs-archive.js';
import { type InvalidTrip, parseTimetables } from './gtfs/parse-timetable.js';
import { SailingCalendar } from './scheduled-sailings.js';
import { formatTimetableStatus, getTimetableStatus } from './timetable-status.js';

const DOWNLOAD_TIMEOUT_MS = 2 * MINUTE_MS;

export interface ImportResult {
  /** Names the feed, its agencies, their gaps and the trips that were left out. */
  summary: string;
  /** Whether a timetable has expired or has a gap, or a trip was left out. */
  hasWarning: boolean;
}

/**
 * Imports the GTFS zip at `source`, a path or an HTTP address, in place of its agencies' earlier timetables.
 * An invalid feed throws an error that names `source`, and replaces nothing.
 */
export async function importTimetable(
  repository: FerriesRepository,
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
    const { timetables, invalidTrips } = await parseTimetables(zip);
    await repository.saveTimetables(timetables);
    const reports = timetables.map((timetable) => {
      const calendar = new SailingCalendar(timetable);
      const status = getTimetableStatus(calendar, nowMs);
      return { status, text: `${sourceName}: ${formatTimetableStatus(calendar, status)}` };
    });
    return {
      summary: [...reports.map(({ text }) => text), ...formatInvalidTrips(invalidTrips)].join('\n'),
      hasWarning:
        invalidTrips.length > 0 ||
        reports.some(({ status }) => status.expiresInS <= 0 || status.gaps.length > 0),
    };
  } catch (error) {
    throw new Error(`${sourceName} was not imported: ${getErrorMessage(error)}`, { cause: error });
  }
}

async function readArchiveFile(path: string): Promise<Buffer> {
  if ((await stat(path)).size > MAX_ARCHIVE_BYTES)
    throw new Error(`file size exceeds ${MAX_ARCHIVE_BYTES} bytes`);
  return readFile(path);
}

function formatInvalidTrips(trips: InvalidTrip[]): string[] {
  return Object.entries(groupBy(trips, ({ cause }) => cause)).map(
    ([cause, group]) => `  Trips left out because of ${cause}: ${group.length} (first: ${group[0]?.id})`,
  );
}
