import { createReadStream } from 'node:fs';
import { createInterface } from 'node:readline';
import { minBy, sortBy } from 'es-toolkit';
import { MINUTE_MS } from '../../src/common/units.js';
import { getStationKind } from '../../src/vessels/ais-values.js';
import type { JsonFeedRecord } from '../../src/vessels/feed/json-record.js';
import { NmeaDecoder } from '../../src/vessels/feed/nmea-decoder.js';
import { readMarineCadastre } from '../../src/vessels/marine-cadastre.js';
import type { Vessel, VesselReport } from '../../src/vessels/vessel.js';
import { VesselTracker } from '../../src/vessels/vessel-tracker.js';
import type { RecordSource } from './record-source.js';

/** The pace of a log whose lines carry no time. */
const UNTIMED_LINE_INTERVAL_MS = 100;
/** Keeps one poll well below the server's body limit. */
const MAX_POLL_RECORD_COUNT = 30_000;

export interface Replay {
  fixCount: number;
  vesselCount: number;
  getRecords: RecordSource;
}

/** Loads a Marine Cadastre CSV or an NMEA log, shifted so that `skipMinutes` into the recording is `nowMs`. */
export async function loadReplay(path: string, skipMinutes: number, nowMs: number): Promise<Replay> {
  const vessels = /\.csv(\.gz)?$/i.test(path) ? await readCsvVessels(path) : await readNmeaVessels(path);
  const firstTimeMs = minBy(vessels, ({ timeMs }) => timeMs)?.timeMs;
  if (firstTimeMs === undefined) throw new Error(`${path} contains no vessel position`);
  const shiftMs = nowMs - firstTimeMs - skipMinutes * MINUTE_MS;
  const sortedVessels = sortBy(vessels, ['timeMs']);
  let sentUntilMs = -Infinity;

  const getRecords: RecordSource = (_fromMs, toMs) => {
    const dueVessels = sortedVessels.filter(({ timeMs }) => timeMs > sentUntilMs && timeMs <= toMs - shiftMs);
    sentUntilMs = toMs - shiftMs;
    return dueVessels.slice(-MAX_POLL_RECORD_COUNT).map((vessel) => toRecord(vessel, shiftMs));
  };
  return { fixCount: vessels.length, vesselCount: new Set(vessels.map(({ mmsi }) => mmsi)).size, getRecords };
}

function toRecord(
  { timeMs, antennaToBowM: _bow, antennaToPortM: _port, ...vessel }: Vessel,
  shiftMs: number,
): JsonFeedRecord {
  return { ...vessel, updatedAt: new Date(timeMs + shiftMs).toISOString() };
}

async function readCsvVessels(path: string): Promise<Vessel[]> {
  const vessels: Vessel[] = [];
  for await (const vessel of readMarineCadastre(path)) vessels.push(vessel);
  return vessels;
}

async function readNmeaVessels(path: string): Promise<Vessel[]> {
  const decoder = new NmeaDecoder();
  const reports: VesselReport[] = [];
  let lineTimeMs = 0;
  for await (const line of createInterface(createReadStream(path))) {
    const result = decoder.decodeLine(line, lineTimeMs);
    if (typeof result === 'string' || getStationKind(result.mmsi) !== 'vessel') continue;
    reports.push(result);
    lineTimeMs = (result.position?.timeMs ?? lineTimeMs) + UNTIMED_LINE_INTERVAL_MS;
  }
  // Details are applied first, as a server that had been running for a while would know them.
  const tracker = new VesselTracker();
  for (const { mmsi, details } of reports) tracker.applyReport({ mmsi, details });
  return reports.flatMap((report) => {
    tracker.applyReport(report);
    return tracker.takeChanges().vessels;
  });
}
