import { sumBy } from 'es-toolkit';
import { findCoverageRegion } from '../geography/coverage.js';
import type { ShipHistoryRepository } from '../ship-history/ship-history.repository.js';
import { readReports, recordTransits } from './track-files.js';
import { isRecordedVessel } from './transit-recorder.js';
import { MAX_LIBRARY_POINT_COUNT, type TransitRepository } from './transit-repository.js';

/** Saves the transits of one Marine Cadastre file, and returns a summary for the operator. */
export async function importTracks(
  repository: TransitRepository,
  historyRepository: ShipHistoryRepository,
  path: string,
  nowMs: number,
): Promise<string> {
  const reports = await readReports(
    path,
    (report) => isRecordedVessel(report) && findCoverageRegion(report) !== null,
  );
  const transits = recordTransits(reports);
  if (transits.length === 0) {
    throw new Error(
      `${path} has no transit of a large ship or passenger vessel inside the coverage, with SOG`,
    );
  }
  await repository.saveTransits(transits, nowMs);
  await historyRepository.saveImportedTransits(transits, nowMs);
  const deletedCount = await repository.deleteOldTransits(nowMs);

  const pointCount = sumBy(transits, ({ track }) => track.length);
  const summary = `${path}: imported ${transits.length} transits with ${pointCount} points from ${reports.length} rows`;
  return deletedCount === 0
    ? summary
    : `${summary}; deleted the ${deletedCount} oldest to stay within 30 days and ${MAX_LIBRARY_POINT_COUNT} points`;
}
