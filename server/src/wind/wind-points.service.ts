import { HttpStatus, Injectable, Logger } from '@nestjs/common';
import { ConfigService } from '@nestjs/config';
import { InjectRepository } from '@nestjs/typeorm';
import { chunk, round } from 'es-toolkit';
import { LRUCache } from 'lru-cache';
import { LessThan, LessThanOrEqual, MoreThan, type Repository } from 'typeorm';
import { Clock } from '../common/clock.js';
import { downloadBody, HttpStatusError } from '../common/download.js';
import { getErrorMessage } from '../common/errors.js';
import type { Coordinate } from '../common/geometry.js';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../common/units.js';
import { Job } from '../scheduler/job.decorator.js';
import type { Settings } from '../settings/settings.js';
import { assignIssueTimes } from './issue-times.js';
import { createForecastUrl, type ModelForecast, parseOpenMeteoForecast } from './open-meteo.js';
import { WindPoint } from './wind-point.entity.js';

/** About 5 km, close to the grid of the finest model. */
const GRID_STEP_DEG = 0.05;
export const MAX_POINT_COUNT = 2000;
const FORECAST_REFRESH_INTERVAL_MS = HOUR_MS;
/** The job refreshes a point for this long after its last request. A later request refreshes it on demand. */
const ACTIVE_PERIOD_MS = 2 * DAY_MS;
const RETENTION_MS = 7 * DAY_MS;
/** At one run a minute, this refreshes `MAX_POINT_COUNT` points within the hour. */
const POINTS_PER_RUN = 40;
const CONCURRENT_REFRESH_COUNT = 4;
const MAX_CONCURRENT_DOWNLOAD_COUNT = 32;
const DOWNLOAD_TIMEOUT_MS = 4 * SECOND_MS;
const MAX_RESPONSE_BYTES = 1_000_000;
/** After a failure, requests get what is stored without waiting for the source. */
const FAILURE_BACKOFF_MS = 30 * SECOND_MS;

type GridPoint = Pick<WindPoint, 'id' | 'lat' | 'lon'>;

/** Stores one multi-model forecast per grid point that someone has asked for. */
@Injectable()
export class WindPointsService {
  private readonly logger = new Logger(WindPointsService.name);
  private readonly activeDownloads = new Map<string, Promise<WindPoint | null>>();
  private readonly pointBackoffEndsMs = new LRUCache<string, number>({ max: MAX_POINT_COUNT });
  private sourceBackoffEndMs = -Infinity;

  constructor(
    @InjectRepository(WindPoint) private readonly points: Repository<WindPoint>,
    private readonly config: ConfigService<Settings, true>,
    private readonly clock: Clock,
  ) {}

  /** Returns the forecast for `coordinate`. Downloads it first if the point is new or the job has left it behind. */
  async getPoint(coordinate: Coordinate): Promise<WindPoint | null> {
    const gridPoint = toGridPoint(coordinate);
    const stored = await this.points.findOneBy({ id: gridPoint.id });
    if (stored && stored.requestedAt < this.getPastDate(HOUR_MS)) {
      stored.requestedAt = new Date(this.clock.getTimeMs());
      await this.points.update(stored.id, { requestedAt: stored.requestedAt });
    }
    if (stored && stored.attemptedAt > this.getPastDate(2 * FORECAST_REFRESH_INTERVAL_MS)) return stored;
    return (await this.refreshPoint(gridPoint, stored)) ?? stored;
  }

  @Job({ name: 'delete-unused-wind-points', intervalMs: HOUR_MS, isLeaderOnly: true })
  async deleteUnusedPoints(): Promise<void> {
    await this.points.delete({ requestedAt: LessThan(this.getPastDate(RETENTION_MS)) });
  }

  @Job({ name: 'refresh-wind-points', intervalMs: MINUTE_MS, isLeaderOnly: true })
  async refreshDuePoints(signal: AbortSignal): Promise<void> {
    const duePoints = await this.points.find({
      where: {
        attemptedAt: LessThanOrEqual(this.getPastDate(FORECAST_REFRESH_INTERVAL_MS)),
        requestedAt: MoreThan(this.getPastDate(ACTIVE_PERIOD_MS)),
      },
      order: { attemptedAt: 'ASC' },
      take: POINTS_PER_RUN,
    });
    for (const batch of chunk(duePoints, CONCURRENT_REFRESH_COUNT)) {
      if (signal.aborted) return;
      await Promise.all(batch.map((point) => this.refreshPoint(point, point)));
    }
  }

  /** Resolves to `null` when the source is unset, busy or failing. Concurrent calls for a point share one download. */
  private async refreshPoint(gridPoint: GridPoint, stored: WindPoint | null): Promise<WindPoint | null> {
    const activeDownload = this.activeDownloads.get(gridPoint.id);
    if (activeDownload) return activeDownload;
    const baseUrl = this.config.get('WIND_FORECAST_URL', { infer: true });
    const isBusy = this.activeDownloads.size >= MAX_CONCURRENT_DOWNLOAD_COUNT;
    const backoffEndMs = Math.max(
      this.sourceBackoffEndMs,
      this.pointBackoffEndsMs.get(gridPoint.id) ?? -Infinity,
    );
    if (!baseUrl || isBusy || this.clock.getTimeMs() < backoffEndMs) return null;

    const download = this.downloadPoint(baseUrl, gridPoint, stored);
    this.activeDownloads.set(gridPoint.id, download);
    return download.finally(() => this.activeDownloads.delete(gridPoint.id));
  }

  private async downloadPoint(
    baseUrl: string,
    { id, lat, lon }: GridPoint,
    stored: WindPoint | null,
  ): Promise<WindPoint | null> {
    const now = new Date(this.clock.getTimeMs());
    const forecasts = await this.downloadForecasts(baseUrl, { id, lat, lon });
    if (!forecasts) {
      await this.points.update(id, { attemptedAt: now });
      return null;
    }

    const models = assignIssueTimes(forecasts, stored?.models ?? [], now.getTime());
    const requestedAt = stored?.requestedAt ?? now;
    const point = { id, lat, lon, requestedAt, attemptedAt: now, fetchedAt: now, models };
    await this.points.upsert(point, ['id']);
    if (!stored) await this.deleteExcessPoints();
    return point;
  }

  /** Resolves to `null` after a failure, and starts a backoff for the point or for the whole source. */
  private async downloadForecasts(baseUrl: string, gridPoint: GridPoint): Promise<ModelForecast[] | null> {
    let body: Buffer | undefined;
    try {
      body = await downloadBody(createForecastUrl(baseUrl, gridPoint), {
        timeoutMs: DOWNLOAD_TIMEOUT_MS,
        maxBytes: MAX_RESPONSE_BYTES,
      });
      return parseOpenMeteoForecast(JSON.parse(body.toString()));
    } catch (error) {
      this.logger.warn(`Wind forecast download failed: ${getErrorMessage(error)}`);
      // For a location outside its grids, Open-Meteo answers with status 400 or with a body that has no values.
      const isBadRequest = error instanceof HttpStatusError && error.status === HttpStatus.BAD_REQUEST;
      const backoffEndMs = this.clock.getTimeMs() + FAILURE_BACKOFF_MS;
      if (isBadRequest || body) this.pointBackoffEndsMs.set(gridPoint.id, backoffEndMs);
      else this.sourceBackoffEndMs = backoffEndMs;
      return null;
    }
  }

  private async deleteExcessPoints(): Promise<void> {
    await this.points.query(
      'DELETE FROM wind_points WHERE id IN (SELECT id FROM wind_points ORDER BY requested_at DESC OFFSET $1)',
      [MAX_POINT_COUNT],
    );
  }

  private getPastDate(ageMs: number): Date {
    return new Date(this.clock.getTimeMs() - ageMs);
  }
}

function toGridPoint(coordinate: Coordinate): GridPoint {
  const [lat, lon] = [snapToGrid(coordinate.lat), snapToGrid(coordinate.lon)];
  return { id: `${lat},${lon}`, lat, lon };
}

function snapToGrid(degrees: number): number {
  return round(Math.round(degrees / GRID_STEP_DEG) * GRID_STEP_DEG, 2);
}
