import { once } from 'es-toolkit';
import { MINUTE_MS } from '../../src/common/units.js';
import { createFleetFerries } from './fleet-ferries.js';
import { createFleetShips } from './fleet-ships.js';
import { getFleetRecord } from './fleet-vessel.js';
import { getReportTimes, type RecordSource } from './record-source.js';

/** Gives a server that has just started the tracks of wakes that are still traveling or have just passed. */
const MAX_BACKLOG_MS = 90 * MINUTE_MS;

const getFleet = once(() => [...createFleetShips(), ...createFleetFerries()]);

/** The sample fleet of invented ships and ferries. */
export const getFleetRecords: RecordSource = (fromMs, toMs) =>
  getReportTimes(Math.max(fromMs, toMs - MAX_BACKLOG_MS), toMs).flatMap((timeMs) =>
    getFleet().flatMap((vessel) => getFleetRecord(vessel, timeMs) ?? []),
  );
