import { DAY_MS } from '../../src/common/units.js';
import { getCell } from '../../src/ship-history/history-grid.js';
import { ShipHistoryRepository } from '../../src/ship-history/ship-history.repository.js';
import { createFleetShips } from '../feed/fleet-ships.js';
import type { StandIn, StandInContext } from '../stand-in.js';
import { createPastTransits } from './past-transits.js';

/** Gives the weekly forecast the last four weeks of the sample fleet's ships. */
export function createHistoryStandIn({ clock, getApp, hasSampleHistory }: StandInContext): StandIn {
  async function seedData(): Promise<string[]> {
    const repository = getApp().get(ShipHistoryRepository);
    const nowMs = clock.getTimeMs();
    const transits = createFleetShips().flatMap((ship) => createPastTransits(ship, nowMs));
    const cells = transits.slice(0, 1).map(({ track }) => getCell(track.getPoint(0)));
    const intervals = await repository.findImportedIntervals(cells);
    if (intervals.some(({ endMs }) => nowMs - endMs < DAY_MS)) return [];
    await repository.saveImportedTransits(transits, nowMs);
    return [];
  }

  return hasSampleHistory ? { seedData } : {};
}
