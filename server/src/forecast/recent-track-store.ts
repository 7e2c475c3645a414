import { Injectable, type OnApplicationBootstrap } from '@nestjs/common';
import { chunk, groupBy, partition } from 'es-toolkit';
import { Clock } from '../common/clock.js';
import type { BoundingBox } from '../common/geometry.js';
import { DAY_MS, SECOND_MS } from '../common/units.js';
import { toTrack } from '../route-prediction/route-prediction.js';
import { Job } from '../scheduler/job.decorator.js';
import type { Vessel } from '../vessels/vessel.js';
import { isRelevantVessel } from '../vessels/vessel-classes.js';
import { VesselRepository } from '../vessels/vessel-repository.js';
import { MAX_FIX_GAP_MS, MAX_WAKE_DELAY_MS } from '../wakes/passes.js';
import type { TrackPoint } from '../wakes/track.js';
import { PassageStore } from './passage-store.js';
import { SegmentedTrack } from './segmented-track.js';

export const RECENT_DURATION_MS = DAY_MS;
const RETENTION_MS = RECENT_DURATION_MS + MAX_WAKE_DELAY_MS + MAX_FIX_GAP_MS;
const LOAD_INTERVAL_MS = 5 * SECOND_MS;
/** The first load of a vessel reads up to 3,000 fixes, and a later one a few. */
const NEW_VESSEL_BATCH_SIZE = 5;
const KNOWN_VESSEL_BATCH_SIZE = 200;

interface StoredTrack {
  vessel: Vessel;
  track: SegmentedTrack;
  lastFixTimeMs: number;
}

/** The last day's track of each vessel that makes wakes, in memory on every server, so that a request needs no query. */
@Injectable()
export class RecentTrackStore implements OnApplicationBootstrap {
  private readonly storedTracks = new Map<number, StoredTrack>();
  private revision = 0;

  constructor(
    private readonly repository: VesselRepository,
    private readonly passageStore: PassageStore,
    private readonly clock: Clock,
  ) {}

  /** Runs before the server listens, so that a restart never returns an incomplete day. */
  onApplicationBootstrap(): Promise<void> {
    return this.loadChanges();
  }

  /** Returns the vessels that were in `box`, each with its points there in time order. */
  findTracksInBox(box: BoundingBox): { vessel: Vessel; points: TrackPoint[] }[] {
    return [...this.storedTracks.values()]
      .map(({ vessel, track }) => ({ vessel, points: track.findPointsInBox(box) }))
      .filter(({ points }) => points.length > 0);
  }

  @Job({ name: 'load-recent-tracks', intervalMs: LOAD_INTERVAL_MS, isLeaderOnly: false })
  async loadChanges(): Promise<void> {
    const startMs = this.clock.getTimeMs() - RETENTION_MS;
    const { vessels, revision } = await this.repository.findChangedVessels(this.revision);
    const [knownVessels, newVessels] = partition(
      vessels.filter((vessel) => vessel.timeMs >= startMs && this.isWakeMaker(vessel)),
      ({ mmsi }) => this.storedTracks.has(mmsi),
    );
    const batches = [
      ...chunk(knownVessels, KNOWN_VESSEL_BATCH_SIZE),
      ...chunk(newVessels, NEW_VESSEL_BATCH_SIZE),
    ];
    for (const batch of batches) await this.loadFixes(batch, startMs);
    this.revision = revision;

    for (const [mmsi, { vessel, track }] of this.storedTracks) {
      if (vessel.timeMs < startMs) this.storedTracks.delete(mmsi);
      else track.deleteSegmentsBefore(startMs);
    }
  }

  /** A small vessel has passages only if it made a timetabled sailing. */
  private isWakeMaker(vessel: Vessel): boolean {
    return isRelevantVessel(vessel) || this.passageStore.getLog(vessel.mmsi) !== undefined;
  }

  private async loadFixes(vessels: Vessel[], startMs: number): Promise<void> {
    const getCursorMs = (mmsi: number): number => this.storedTracks.get(mmsi)?.lastFixTimeMs ?? startMs;
    const fixesByMmsi = groupBy(
      await this.repository.findNewFixes(vessels.map(({ mmsi }) => ({ mmsi, afterMs: getCursorMs(mmsi) }))),
      ({ mmsi }) => mmsi,
    );
    for (const vessel of vessels) {
      const fixes = fixesByMmsi[vessel.mmsi] ?? [];
      const track = this.storedTracks.get(vessel.mmsi)?.track ?? new SegmentedTrack();
      track.appendPoints(toTrack(fixes));
      const lastFixTimeMs = fixes.at(-1)?.timeMs ?? getCursorMs(vessel.mmsi);
      this.storedTracks.set(vessel.mmsi, { vessel, track, lastFixTimeMs });
    }
  }
}
