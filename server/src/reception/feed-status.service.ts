import { Injectable } from '@nestjs/common';
import { ConfigService } from '@nestjs/config';
import { Clock } from '../common/clock.js';
import { MINUTE_MS, SECOND_MS } from '../common/units.js';
import { COVERAGE_REGIONS, findCoverageRegion } from '../geography/coverage.js';
import type { Settings } from '../settings/settings.js';
import { SourceMonitor } from '../vessels/feed/source-monitor.js';
import { getCellCenter } from './cells.js';
import type { FeedReport } from './feed-status.schemas.js';
import { type FeedStatus, MAX_LIVE_AGE_MS } from './reception.js';
import { ReceptionStore } from './reception-store.js';

/** The leader writes the state of each source every second. */
const MAX_HEALTH_AGE_MS = MINUTE_MS;

/** Reports the vessel sources and the coverage regions to the operator, on any server. */
@Injectable()
export class FeedStatusService {
  constructor(
    private readonly store: ReceptionStore,
    private readonly config: ConfigService<Settings, true>,
    private readonly clock: Clock,
  ) {}

  getStatus(): FeedReport {
    const nowMs = this.clock.getTimeMs();
    return { sources: this.listSources(nowMs), regions: this.listRegions(nowMs) };
  }

  private listSources(nowMs: number): FeedReport['sources'] {
    return this.config.get('VESSEL_FEED_URL', { infer: true }).map(({ name }) => {
      const source = this.store.findSource(name);
      const isRead = source !== undefined && nowMs - source.updatedAtMs <= MAX_HEALTH_AGE_MS;
      return {
        name,
        ageS: getAgeS(source?.activity?.heardMs, nowMs),
        ...(source?.health ?? new SourceMonitor().getHealth(nowMs)),
        ...(!isRead && { isConnected: false, lastError: 'no server is reading this source' }),
      };
    });
  }

  private listRegions(nowMs: number): FeedReport['regions'] {
    const heardMsByRegionId = new Map<string | undefined, number>();
    for (const { cell, waterHeardMs } of this.store.map.listWaterCells(nowMs)) {
      const regionId = findCoverageRegion(getCellCenter(cell))?.id;
      heardMsByRegionId.set(regionId, Math.max(waterHeardMs, heardMsByRegionId.get(regionId) ?? 0));
    }
    return COVERAGE_REGIONS.map(({ id }) => {
      const heardMs = heardMsByRegionId.get(id);
      return { id, status: getRegionStatus(heardMs, nowMs), ageS: getAgeS(heardMs, nowMs) };
    });
  }
}

function getRegionStatus(heardMs: number | undefined, nowMs: number): FeedStatus {
  if (heardMs === undefined) return 'uncovered';
  return nowMs - heardMs <= MAX_LIVE_AGE_MS ? 'live' : 'delayed';
}

function getAgeS(timeMs: number | undefined, nowMs: number): number | null {
  return timeMs === undefined ? null : Math.round((nowMs - timeMs) / SECOND_MS);
}
