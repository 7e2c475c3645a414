import { Injectable } from '@nestjs/common';
import { LRUCache } from 'lru-cache';
import { Clock } from '../common/clock.js';
import type { Coordinate } from '../common/geometry.js';
import { getLocalDate } from '../common/time-zones.js';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../common/units.js';
import { Job } from '../scheduler/job.decorator.js';
import { ForecastSource } from './forecast-source.js';
import { type GridPoint, toGridPoint } from './grid.js';
import { assignIssueTimes } from './issue-times.js';
import type { CallPurpose } from './wind-call-count.entity.js';
import type { WindPoint } from './wind-point.entity.js';
import { WindRepository } from './wind.repository.js';

/** Points in coverage are never evicted: the grid and the call budget bound their number. */
export const MAX_WORLDWIDE_POINT_COUNT = 500;
const REFRESH_INTERVAL_MS = HOUR_MS;
/** The job refreshes a point for this long after its last request. A later request refreshes it on demand. */
const ACTIVE_PERIOD_MS = 2 * DAY_MS;
const RETENTION_MS = 7 * DAY_MS;
const MAX_POINT_COUNT_PER_RUN = 40;
/** How long a server can miss another server's refresh. */
const CACHE_DURATION_MS = MINUTE_MS;
/** A point takes about 60 KB in memory. */
const MAX_CACHED_POINT_COUNT = 300;

/** Stores one multi-model forecast per grid point that someone has requested. */
@Injectable()
export class WindPointsService {
  private readonly activeDownloads = new Map<string, Promise<WindPoint | null>>();
  private readonly cachedPoints = new LRUCache<string, { point: WindPoint; expiryTimeMs: number }>({
    max: MAX_CACHED_POINT_COUNT,
  });

  constructor(
    private readonly repository: WindRepository,
    private readonly source: ForecastSource,
    private readonly clock: Clock,
  ) {}

  /**
   * Returns the forecast for `coordinate`, and first downloads it if it is missing or two refreshes old.
   * `isCovered` says whether the request is for a spot in coverage.
   */
  async getPoint(coordinate: Coordinate, isCovered: boolean): Promise<WindPoint | null> {
    const gridPoint = toGridPoint(coordinate);
    const stored = await this.findPoint(gridPoint.id);
    if (stored) await this.recordRequest(stored, isCovered);
    if (stored && stored.attemptedAt > this.getPastDate(2 * REFRESH_INTERVAL_MS)) return stored;

    const download =
      this.activeDownloads.get(gridPoint.id) ??
      (stored
        ? this.refreshPoint(stored, isCovered ? 'coverage' : 'worldwide')
        : this.createPoint(gridPoint, isCovered)
      ).finally(() => this.activeDownloads.delete(gridPoint.id));
    this.activeDownloads.set(gridPoint.id, download);
    return download;
  }

  @Job({ name: 'delete-unused-wind-points', intervalMs: HOUR_MS, isLeaderOnly: true })
  async deleteUnusedPoints(): Promise<void> {
    const cutoff = this.getPastDate(RETENTION_MS);
    await this.repository.deletePointsRequestedBefore(cutoff);
    await this.repository.deleteCallCountsBefore(getLocalDate(cutoff.getTime(), 'UTC'));
  }

  /** When the budget is short, the oldest points have priority, so a flood of new ones cannot displace them. */
  @Job({ name: 'refresh-wind-points', intervalMs: MINUTE_MS, isLeaderOnly: true })
  async refreshDuePoints(signal: AbortSignal): Promise<void> {
    const duePoints = await this.repository.findDuePoints({
      requestedAfter: this.getPastDate(ACTIVE_PERIOD_MS),
      attemptedUntil: this.getPastDate(REFRESH_INTERVAL_MS),
      maxRefreshedPointCount: this.source.getMaxRefreshedPointCount(),
      maxResultCount: MAX_POINT_COUNT_PER_RUN,
    });
    for (const point of duePoints) {
      if (signal.aborted) return;
      await this.refreshPoint(point, 'refresh');
    }
  }

  private async findPoint(id: string): Promise<WindPoint | null> {
    const nowMs = this.clock.getTimeMs();
    const cached = this.cachedPoints.get(id);
    if (cached && nowMs < cached.expiryTimeMs) return cached.point;
    const point = await this.repository.findPoint(id);
    if (point) this.cachedPoints.set(id, { point, expiryTimeMs: nowMs + CACHE_DURATION_MS });
    return point;
  }

  private async updatePoint(id: string, changes: Partial<WindPoint>): Promise<void> {
    await this.repository.updatePoint(id, changes);
    this.cachedPoints.delete(id);
  }

  /** Writes at most once an hour for a point, unless the point enters coverage. */
  private async recordRequest(point: WindPoint, isCovered: boolean): Promise<void> {
    const isEnteringCoverage = isCovered && !point.isCovered;
    if (!isEnteringCoverage && point.requestedAt >= this.getPastDate(HOUR_MS)) return;
    await this.updatePoint(point.id, {
      requestedAt: new Date(this.clock.getTimeMs()),
      isCovered: isCovered || point.isCovered,
    });
  }

  private async createPoint(gridPoint: GridPoint, isCovered: boolean): Promise<WindPoint | null> {
    const forecasts = await this.source.downloadForecasts(gridPoint, isCovered ? 'coverage' : 'worldwide');
    if (forecasts === 'skipped' || forecasts === 'failed') return null;

    const now = new Date(this.clock.getTimeMs());
    const models = assignIssueTimes(forecasts, [], now.getTime());
    const point = {
      ...gridPoint,
      isCovered,
      createdAt: now,
      requestedAt: now,
      attemptedAt: now,
      fetchedAt: now,
      models,
    };
    await this.repository.insertPoint(point);
    if (!isCovered) await this.repository.deleteExcessWorldwidePoints(MAX_WORLDWIDE_POINT_COUNT);
    return point;
  }

  /** Resolves to `point` itself when no new forecast was downloaded. */
  private async refreshPoint(point: WindPoint, purpose: CallPurpose): Promise<WindPoint> {
    const forecasts = await this.source.downloadForecasts(point, purpose);
    if (forecasts === 'skipped') return point;

    const now = new Date(this.clock.getTimeMs());
    const changes =
      forecasts === 'failed'
        ? { attemptedAt: now }
        : {
            attemptedAt: now,
            fetchedAt: now,
            models: assignIssueTimes(forecasts, point.models, now.getTime()),
          };
    await this.updatePoint(point.id, changes);
    return { ...point, ...changes };
  }

  private getPastDate(ageMs: number): Date {
    return new Date(this.clock.getTimeMs() - ageMs);
  }
}
