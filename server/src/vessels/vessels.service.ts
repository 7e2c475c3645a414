import { Injectable } from '@nestjs/common';
import { ConfigService } from '@nestjs/config';
import { Clock } from '../common/clock.js';
import type { BoundingBox } from '../common/geometry.js';
import type { Settings } from '../settings/settings.js';
import { toVesselResponse } from './vessel-response.js';
import { VesselStore } from './vessel-store.js';
import type { VesselFeed, VesselList } from './vessels.schemas.js';

/** Past this count a box returns its longest vessels. */
export const MAX_LISTED_VESSEL_COUNT = 2000;

@Injectable()
export class VesselsService {
  constructor(
    private readonly store: VesselStore,
    private readonly config: ConfigService<Settings, true>,
    private readonly clock: Clock,
  ) {}

  listVessels(box: BoundingBox): VesselList {
    const nowMs = this.clock.getTimeMs();
    const { feedStatus, asOfMs, isNeverHeard } = this.store.getBoxFeedStatus(box);
    const vessels = this.store
      .findVesselsInBox(box)
      .map((vessel) => toVesselResponse(vessel, nowMs))
      .sort((a, b) => (b.lengthM ?? 0) - (a.lengthM ?? 0))
      .slice(0, MAX_LISTED_VESSEL_COUNT);
    return {
      feedStatus,
      isNeverHeard: isNeverHeard || undefined,
      asOf: asOfMs === null ? null : new Date(asOfMs).toISOString(),
      vessels,
    };
  }

  getFeed(): VesselFeed {
    return { credit: this.config.get('VESSEL_FEED_CREDIT', { infer: true }) ?? null };
  }
}
