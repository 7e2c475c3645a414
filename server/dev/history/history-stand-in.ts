import { range } from 'es-toolkit';
import { Router } from 'express';
import { DAY_MS, MINUTE_MS } from '../../src/common/units.js';
import { PackedTrack } from '../../src/route-prediction/packed-track.js';
import type { RecordedTransit } from '../../src/route-prediction/transit.js';
import { getCell } from '../../src/ship-history/history-grid.js';
import { ShipHistoryRepository } from '../../src/ship-history/ship-history.repository.js';
import { HISTORY_DAY_COUNT } from '../../src/weekly-forecast/heard-hours.js';
import { createFleetShips } from '../feed/fleet-ships.js';
import { type FleetVessel, getFleetRecord } from '../feed/fleet-vessel.js';
import type { StandIn, StandInContext } from '../stand-in.js';

const POINT_INTERVAL_MS = 5 * MINUTE_MS;

/** Gives the weekly forecast the last four weeks of the sample fleet's ships. */
export function createHistoryStandIn({ clock, getApp, hasSampleHistory }: StandInContext): StandIn {
  async function seedHistory(): Promise<void> {
    const repository = getApp().get(ShipHistoryRepository);
    const nowMs = clock.getTimeMs();
    const transits = createFleetShips().flatMap((ship) => createPastTransits(ship, nowMs));
    const cells = transits.slice(0, 1).map(({ track }) => getCell(track.getPoint(0)));
    const intervals = await repository.findImportedIntervals(cells);
    if (intervals.some(({ endMs }) => nowMs - endMs < DAY_MS)) return;
    await repository.saveImportedTransits(transits, nowMs);
  }

  const router = Router().post('/history/seed', async (_request, response) => {
    await seedHistory();
    response.end();
  });
  return {
    router,
    async seedData() {
      if (hasSampleHistory) await seedHistory();
      return [];
    },
  };
}

/** A ship repeats one cycle, so its transits share their points. */
function createPastTransits(ship: FleetVessel, nowMs: number): RecordedTransit[] {
  const { mmsi, type, lengthM = null, beamM = null, draughtM = null } = ship.details;
  const lastStartMs = nowMs - ((nowMs - ship.cycleStartMs) % ship.cycleMs) - ship.cycleMs;
  const points = range(lastStartMs, lastStartMs + ship.cycleMs, POINT_INTERVAL_MS).flatMap((timeMs) => {
    const { lat = null, lon = null, sog } = getFleetRecord(ship, timeMs) ?? {};
    return lat === null || lon === null ? [] : { timeMs, lat, lon, speedKn: sog ?? 0 };
  });
  const { bytes } = PackedTrack.fromPoints(points);
  return range(lastStartMs, nowMs - HISTORY_DAY_COUNT * DAY_MS, -ship.cycleMs).map((startMs) => ({
    id: `${mmsi}-${startMs}`,
    mmsi,
    type: type ?? 'cargo',
    lengthM,
    beamM,
    draughtM,
    track: new PackedTrack(startMs, bytes),
  }));
}
