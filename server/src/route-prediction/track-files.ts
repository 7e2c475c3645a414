import { sortBy } from 'es-toolkit';
import { readMarineCadastre } from '../vessels/marine-cadastre.js';
import type { Vessel } from '../vessels/vessel.js';
import { toTrack } from './route-prediction.js';
import type { RecordedTransit } from './transit.js';
import { TransitRecorder } from './transit-recorder.js';

/** Rows are sorted in memory. */
const MAX_REPORT_COUNT = 2_000_000;

/** Reads the included rows of a Marine Cadastre file in time order. The archive's own files are not sorted. */
export async function readReports(
  path: string,
  isIncluded: (report: Vessel) => boolean = () => true,
): Promise<Vessel[]> {
  const reports: Vessel[] = [];
  for await (const report of readMarineCadastre(path)) {
    if (isIncluded(report) && reports.push(report) > MAX_REPORT_COUNT) {
      throw new Error(`${path} has more than ${MAX_REPORT_COUNT} rows to read; split it by date`);
    }
  }
  return reports.sort((a, b) => a.timeMs - b.timeMs);
}

/** Splits reports, which are in time order, into transits. Returns the oldest first. */
export function recordTransits(reports: readonly Vessel[]): RecordedTransit[] {
  const recorder = new TransitRecorder();
  for (const report of reports) {
    for (const point of toTrack([report])) recorder.addPoint(report, point);
  }
  return sortBy(recorder.takeChangedTransits(), [({ track }) => track.startMs]);
}
