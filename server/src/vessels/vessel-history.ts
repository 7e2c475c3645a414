import { Injectable } from '@nestjs/common';
import { Clock } from '../common/clock.js';
import type { BoundingBox } from '../common/geometry.js';
import { DAY_MS, MINUTE_MS } from '../common/units.js';
import { Job } from '../scheduler/job.decorator.js';
import type { VesselDetails, VesselPosition } from './vessel.js';
import { VesselRepository } from './vessel-repository.js';

/** A session that is uploaded within this time can still be verified. */
export const FIX_RETENTION_MS = 14 * DAY_MS;
/** Longer than the fixes, so that a ship on a regular service has its name and size when it returns. */
const VESSEL_RETENTION_MS = 60 * DAY_MS;
const CLEANUP_INTERVAL_MS = 10 * MINUTE_MS;

export interface VesselTrack extends VesselDetails {
  mmsi: number;
  /** In time order. Consecutive fixes can lie far apart in time or space: check before interpolating. */
  fixes: VesselPosition[];
}

/** Reads recorded fixes: one every 30 s under way, every 10 s in a turn, and every 5 min at rest. */
@Injectable()
export class VesselHistory {
  constructor(
    private readonly repository: VesselRepository,
    private readonly clock: Clock,
  ) {}

  /** Returns the fixes from `fromMs` to `toMs` inclusive that lie in `box`, grouped by vessel. */
  async findTracksInBox(fromMs: number, toMs: number, box: BoundingBox): Promise<VesselTrack[]> {
    const fixes = await this.repository.findFixesInBox(fromMs, toMs, box);
    const vessels = await this.repository.findDetails([...new Set(fixes.map(({ mmsi }) => mmsi))]);
    const tracks = new Map<number, VesselTrack>(
      vessels.map((vessel) => [vessel.mmsi, { ...vessel, fixes: [] }]),
    );
    for (const { mmsi, ...fix } of fixes) tracks.get(mmsi)?.fixes.push(fix);
    return [...tracks.values()];
  }

  @Job({ name: 'delete-old-vessel-history', intervalMs: CLEANUP_INTERVAL_MS, isLeaderOnly: true })
  async deleteOldRows(): Promise<void> {
    const nowMs = this.clock.getTimeMs();
    await this.repository.deleteFixesBefore(nowMs - FIX_RETENTION_MS);
    await this.repository.deleteVesselsBefore(nowMs - VESSEL_RETENTION_MS);
  }
}
