import type { Clock } from '../../src/common/clock.js';
import type { Coordinate } from '../../src/common/geometry.js';
import { SECOND_MS } from '../../src/common/units.js';
import { findCoverageRegion } from '../../src/geography/coverage.js';
import type { JsonFeedRecord } from '../../src/vessels/feed/json-record.js';
import { Buoys } from './buoys.js';
import { createInjectedShip, type InjectedShip, type ShipRequest } from './injected-ship.js';
import type { RecordSource } from './record-source.js';

const FIRST_INJECTED_MMSI = 999_000_001;
const INJECTED_MMSI_COUNT = 90_000;

/** The state of the fake vessel feed. */
export class FakeFeed {
  private readonly injectedShips = new Map<number, InjectedShip>();
  private readonly buoys = new Buoys();
  private nextMmsi: number;
  private lastPollTimeMs = 0;
  private isSilenced: (position: Coordinate) => boolean = () => false;

  /** `getTrafficRecords` supplies the background traffic: the sample fleet or a replay. */
  constructor(
    private readonly clock: Clock,
    public getTrafficRecords: RecordSource = () => [],
  ) {
    // An MMSI that the dev database remembers from before a restart would be rejected as a jump.
    this.nextMmsi = FIRST_INJECTED_MMSI + (Math.floor(clock.getTimeMs() / SECOND_MS) % INJECTED_MMSI_COUNT);
  }

  /** Makes the water at the requested point heard. A second request with the same `mmsi` replaces the ship. */
  injectShip(request: ShipRequest): InjectedShip {
    const ship = createInjectedShip(request, this.nextMmsi++, this.clock.getTimeMs());
    this.injectedShips.set(ship.mmsi, ship);
    this.buoys.addBuoy(request);
    return ship;
  }

  /** Stops the reports of the injected ships. The server drops each when its last fix expires. */
  removeInjectedShips(): void {
    this.injectedShips.clear();
  }

  /** Withholds the reports of one coverage region, or of all. */
  startSilence(regionId?: string): void {
    this.isSilenced = (position) => !regionId || findCoverageRegion(position)?.id === regionId;
  }

  endSilence(): void {
    this.isSilenced = () => false;
    this.lastPollTimeMs = this.clock.getTimeMs();
  }

  /** Returns the reports since the previous call. */
  takeRecords(): JsonFeedRecord[] {
    const fromMs = this.lastPollTimeMs;
    const toMs = this.clock.getTimeMs();
    this.lastPollTimeMs = toMs;
    const shipSources = Array.from(this.injectedShips.values(), (ship) => ship.getRecords);
    return [this.buoys.getRecords, this.getTrafficRecords, ...shipSources]
      .flatMap((getRecords) => getRecords(fromMs, toMs))
      .filter(({ lat, lon }) => lat === null || lon === null || !this.isSilenced({ lat, lon }));
  }
}
