import { parse } from 'node:path';
import { Injectable, Logger } from '@nestjs/common';
import { ConfigService } from '@nestjs/config';
import { keyBy, minBy, sortBy } from 'es-toolkit';
import { Clock } from '../common/clock.js';
import { downloadBody } from '../common/download.js';
import { getErrorMessage } from '../common/errors.js';
import { type Coordinate, getDestination, getDistanceM } from '../common/geometry.js';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../common/units.js';
import { Job } from '../scheduler/job.decorator.js';
import type { Settings } from '../settings/settings.js';
import type { Buoy } from './buoy.entity.js';
import { MAX_BUOY_DISTANCE_M } from './correction.js';
import { type NdbcObservation, parseNdbcObservations } from './ndbc.js';
import { WindRepository } from './wind.repository.js';

const IMPORT_INTERVAL_MS = 10 * MINUTE_MS;
const DOWNLOAD_TIMEOUT_MS = 10 * SECOND_MS;
/** `latest_obs` has 100 KB, and a station's 45 days of `realtime2` up to 1 MB. */
const MAX_FILE_BYTES = 2_000_000;
const MAX_READING_AGE_MS = 3 * HOUR_MS;
const MAX_CLOCK_SKEW_MS = 10 * MINUTE_MS;
const RETENTION_MS = 7 * DAY_MS;

@Injectable()
export class BuoysService {
  private readonly logger = new Logger(BuoysService.name);

  constructor(
    private readonly repository: WindRepository,
    private readonly config: ConfigService<Settings, true>,
    private readonly clock: Clock,
  ) {}

  /** Returns the nearest buoy in range that has a recent wind reading. */
  async findNearestBuoy(coordinate: Coordinate): Promise<Buoy | null> {
    const candidates = await this.repository.findRecentBuoys(
      getDestination(coordinate, MAX_BUOY_DISTANCE_M, 180).lat,
      getDestination(coordinate, MAX_BUOY_DISTANCE_M, 0).lat,
      new Date(this.clock.getTimeMs() - MAX_READING_AGE_MS),
    );
    const nearest = minBy(candidates, (buoy) => getDistanceM(coordinate, buoy));
    return nearest && getDistanceM(coordinate, nearest) < MAX_BUOY_DISTANCE_M ? nearest : null;
  }

  @Job({ name: 'delete-silent-buoys', intervalMs: DAY_MS, isLeaderOnly: true })
  async deleteSilentBuoys(): Promise<void> {
    await this.repository.deleteBuoysObservedBefore(new Date(this.clock.getTimeMs() - RETENTION_MS));
  }

  @Job({ name: 'import-buoy-readings', intervalMs: IMPORT_INTERVAL_MS, isLeaderOnly: true })
  async importReadings(signal: AbortSignal): Promise<void> {
    const urls = this.config.get('BUOY_OBSERVATIONS_URL', { infer: true });
    const observations = (
      await Promise.all(urls.map((url) => this.downloadObservations(url, signal)))
    ).flat();
    const storedBuoys = new Map((await this.repository.findBuoys()).map((buoy) => [buoy.id, buoy]));
    const positions = new Map<string, Coordinate>(storedBuoys);
    for (const { stationId, position } of observations) {
      if (position) positions.set(stationId, position);
    }

    const maxTimeMs = this.clock.getTimeMs() + MAX_CLOCK_SKEW_MS;
    const readings = sortBy(observations, ['timeMs']).flatMap((observation): Buoy[] => {
      const { stationId: id, timeMs, speedKn, gustKn, directionDeg } = observation;
      const position = positions.get(id);
      const isNew = timeMs > (storedBuoys.get(id)?.observedAt.getTime() ?? -Infinity);
      if (!position || speedKn === null || !isNew || timeMs > maxTimeMs) return [];
      const { lat, lon } = position;
      return [{ id, lat, lon, observedAt: new Date(timeMs), speedKn, gustKn, directionDeg }];
    });
    // keyBy keeps the last reading of each buoy, which is the newest.
    const newestReadings = Object.values(keyBy(readings, ({ id }) => id));
    await this.repository.saveBuoys(newestReadings);

    const unlocatedIds = new Set(
      observations.map(({ stationId }) => stationId).filter((id) => !positions.has(id)),
    );
    if (unlocatedIds.size > 0) {
      this.logger.warn(
        `No position for buoys ${[...unlocatedIds].join(', ')}; add latest_obs to BUOY_OBSERVATIONS_URL`,
      );
    }
  }

  /** Resolves to no observations on failure, so that the other addresses are still imported. */
  private async downloadObservations(url: string, signal: AbortSignal): Promise<NdbcObservation[]> {
    const file = parse(new URL(url).pathname);
    try {
      const body = await downloadBody(url, {
        signal,
        timeoutMs: DOWNLOAD_TIMEOUT_MS,
        maxBytes: MAX_FILE_BYTES,
      });
      return parseNdbcObservations(body.toString(), file.name);
    } catch (error) {
      if (!signal.aborted) this.logger.warn(`Buoy file ${file.base}: ${getErrorMessage(error)}`);
      return [];
    }
  }
}
