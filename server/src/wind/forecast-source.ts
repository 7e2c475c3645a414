import { HttpStatus, Injectable, Logger } from '@nestjs/common';
import { ConfigService } from '@nestjs/config';
import { Semaphore } from 'es-toolkit';
import { LRUCache } from 'lru-cache';
import { Clock } from '../common/clock.js';
import { downloadBody, HttpStatusError } from '../common/download.js';
import { getErrorMessage } from '../common/errors.js';
import { getLocalDate } from '../common/time-zones.js';
import { MINUTE_MS, SECOND_MS } from '../common/units.js';
import type { Settings } from '../settings/settings.js';
import { getCallAllowance, getMaxRefreshedPointCount } from './call-budget.js';
import type { GridPoint } from './grid.js';
import {
  createForecastUrl,
  getCallWeight,
  getRequestedModelIds,
  type ModelForecast,
  parseOpenMeteoForecast,
} from './open-meteo.js';
import type { CallPurpose } from './wind-call-count.entity.js';
import { WindRepository } from './wind.repository.js';

/** Open-Meteo rejects a sixth queued request from one address, which two servers can share. */
export const MAX_CONCURRENT_DOWNLOAD_COUNT = 2;
/** Twelve new spots with their buoys fit. The refresh job has at most one, and is never rejected. */
const MAX_PENDING_COUNTS: Record<CallPurpose, number> = { refresh: Infinity, coverage: 32, worldwide: 12 };
const DOWNLOAD_TIMEOUT_MS = 4 * SECOND_MS;
const MAX_RESPONSE_BYTES = 1_000_000;
/** After a failure or a used-up allowance, requests get what is stored without waiting. */
const BACKOFF_MS = 30 * SECOND_MS;
const OVER_BUDGET_REPORT_MS = 15 * MINUTE_MS;
const MAX_BACKOFF_COUNT = 2000;
const SOURCE_BACKOFF_KEY = 'source';

/** `skipped` means that no call was made: the source is unset, busy, in backoff or over budget. */
export type DownloadResult = ModelForecast[] | 'failed' | 'skipped';

/** Calls the Open-Meteo server within its daily budget and its limit on concurrent requests. */
@Injectable()
export class ForecastSource {
  /** The message of the last download's failure, or `null` after a success. */
  lastError: string | null = null;
  readonly dailyCallLimit: number;
  readonly baseUrl: string | undefined;

  private lastOverBudgetTimeMs = -Infinity;
  private readonly logger = new Logger(ForecastSource.name);
  private readonly downloadSlots = new Semaphore(MAX_CONCURRENT_DOWNLOAD_COUNT);
  private readonly pendingCounts: Record<CallPurpose, number> = { refresh: 0, coverage: 0, worldwide: 0 };
  /** Keyed by a grid point's id, a `CallPurpose` or `SOURCE_BACKOFF_KEY`. */
  private readonly backoffEndsMs = new LRUCache<string, number>({ max: MAX_BACKOFF_COUNT });

  constructor(
    private readonly repository: WindRepository,
    private readonly clock: Clock,
    config: ConfigService<Settings, true>,
  ) {
    this.baseUrl = config.get('WIND_FORECAST_URL', { infer: true });
    this.dailyCallLimit = config.get('WIND_DAILY_CALL_LIMIT', { infer: true });
  }

  getMaxRefreshedPointCount(): number {
    return this.baseUrl ? getMaxRefreshedPointCount(this.dailyCallLimit, getCallWeight(this.baseUrl)) : 0;
  }

  /** Whether the budget has recently prevented a download inside coverage. */
  isOverBudget(): boolean {
    return this.clock.getTimeMs() - this.lastOverBudgetTimeMs <= OVER_BUDGET_REPORT_MS;
  }

  async downloadForecasts(point: GridPoint, purpose: CallPurpose): Promise<DownloadResult> {
    const isBusy = this.pendingCounts[purpose] >= MAX_PENDING_COUNTS[purpose];
    if (!this.baseUrl || isBusy || this.isInBackoff(point, purpose)) return 'skipped';

    this.pendingCounts[purpose]++;
    await this.downloadSlots.acquire();
    try {
      // An earlier download can have started a backoff during the wait.
      const isAllowed = !this.isInBackoff(point, purpose) && (await this.reserveCall(this.baseUrl, purpose));
      return isAllowed ? await this.callSource(this.baseUrl, point) : 'skipped';
    } finally {
      this.downloadSlots.release();
      this.pendingCounts[purpose]--;
    }
  }

  private async reserveCall(baseUrl: string, purpose: CallPurpose): Promise<boolean> {
    const nowMs = this.clock.getTimeMs();
    const allowance = getCallAllowance(purpose, this.dailyCallLimit, nowMs);
    const day = getLocalDate(nowMs, 'UTC');
    const isReserved = await this.repository.tryAddCall(day, purpose, getCallWeight(baseUrl), allowance);
    if (!isReserved) this.startBackoff(purpose);
    if (!isReserved && purpose !== 'worldwide') this.lastOverBudgetTimeMs = nowMs;
    return isReserved;
  }

  private async callSource(baseUrl: string, point: GridPoint): Promise<DownloadResult> {
    let body: Buffer | undefined;
    try {
      body = await downloadBody(createForecastUrl(baseUrl, point), {
        timeoutMs: DOWNLOAD_TIMEOUT_MS,
        maxBytes: MAX_RESPONSE_BYTES,
      });
      const forecasts = parseOpenMeteoForecast(JSON.parse(body.toString()), getRequestedModelIds(baseUrl)[0]);
      this.lastError = null;
      return forecasts;
    } catch (error) {
      this.lastError = getErrorMessage(error);
      this.logger.warn(`Wind forecast download failed: ${this.lastError}`);
      // For a location outside its grids, Open-Meteo responds with status 400 or with a body that has no values.
      const isBadRequest = error instanceof HttpStatusError && error.status === HttpStatus.BAD_REQUEST;
      this.startBackoff(isBadRequest || body ? point.id : SOURCE_BACKOFF_KEY);
      return 'failed';
    }
  }

  private startBackoff(key: string): void {
    this.backoffEndsMs.set(key, this.clock.getTimeMs() + BACKOFF_MS);
  }

  private isInBackoff(point: GridPoint, purpose: CallPurpose): boolean {
    const nowMs = this.clock.getTimeMs();
    return [SOURCE_BACKOFF_KEY, purpose, point.id].some((key) => nowMs < (this.backoffEndsMs.get(key) ?? 0));
  }
}
