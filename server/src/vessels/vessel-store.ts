import { Injectable, type OnModuleInit } from '@nestjs/common';
import { at, chunk } from 'es-toolkit';
import { Clock } from '../common/clock.js';
import type { BoundingBox, Coordinate } from '../common/geometry.js';
import { HOUR_MS } from '../common/units.js';
import { BoxIndex } from '../geography/box-index.js';
import type { FeedState } from '../reception/reception.js';
import { ReceptionStore } from '../reception/reception-store.js';
import { isImpossibleJump } from './tracking/track-speed.js';
import { isFixExpired, type Vessel, type VesselFix } from './vessel.js';
import { VesselRepository } from './vessel-repository.js';

export const RECENT_TRACK_DURATION_MS = HOUR_MS;
/** Bounds the rows of one query at start, when each vessel brings an hour of fixes. */
const LOAD_BATCH_VESSEL_COUNT = 200;

interface StoredVessel {
  vessel: Vessel;
  historyFixes: VesselFix[];
}

interface PositionIndex {
  vessels: Vessel[];
  boxIndex: BoxIndex;
}

/** The current vessels, in memory on every server and refreshed from the database each second. */
@Injectable()
export class VesselStore implements OnModuleInit {
  private readonly storedVessels = new Map<number, StoredVessel>();
  private revision = 0;
  /** Built by the first search after a change. */
  private positionIndex: PositionIndex | null = null;

  constructor(
    private readonly repository: VesselRepository,
    private readonly reception: ReceptionStore,
    private readonly clock: Clock,
  ) {}

  async onModuleInit(): Promise<void> {
    await this.loadChanges();
  }

  /** Returns the vessels whose fix has not expired. A vessel object is replaced on change, never mutated. */
  getVessels(): Vessel[] {
    const nowMs = this.clock.getTimeMs();
    return Array.from(this.storedVessels.values(), ({ vessel }) => vessel).filter(
      (vessel) => !isFixExpired(vessel, nowMs),
    );
  }

  /** Returns those of `getVessels` that lie in `box`, in the same order. */
  findVesselsInBox(box: BoundingBox): Vessel[] {
    const nowMs = this.clock.getTimeMs();
    this.positionIndex ??= createPositionIndex(
      Array.from(this.storedVessels.values(), ({ vessel }) => vessel),
    );
    const { vessels, boxIndex } = this.positionIndex;
    const indexes = boxIndex.findIndexes(box).sort((a, b) => a - b);
    return at(vessels, indexes).filter((vessel) => !isFixExpired(vessel, nowMs));
  }

  getVessel(mmsi: number): Vessel | null {
    const vessel = this.storedVessels.get(mmsi)?.vessel;
    return vessel && !isFixExpired(vessel, this.clock.getTimeMs()) ? vessel : null;
  }

  /** Returns the last hour's fixes in time order, ending with the latest. It contains no impossible jump. */
  getRecentTrack(mmsi: number): VesselFix[] {
    const stored = this.storedVessels.get(mmsi);
    if (!stored) return [];
    const { timeMs, lat, lon, sog, cog } = stored.vessel;
    const earlierFixes = stored.historyFixes.filter((fix) => fix.timeMs < timeMs);
    return appendFix(earlierFixes, { timeMs, lat, lon, sog, cog });
  }

  /** Returns whether the vessels around `coordinate` are being heard. */
  getFeedStatus(coordinate: Coordinate): FeedState {
    return this.reception.getFeedStatus(coordinate);
  }

  getBoxFeedStatus(box: BoundingBox): FeedState {
    return this.reception.getBoxFeedStatus(box);
  }

  async loadChanges(): Promise<void> {
    const { vessels, revision } = await this.repository.findChangedVessels(this.revision);
    const trackStartMs = this.clock.getTimeMs() - RECENT_TRACK_DURATION_MS;
    const recentVessels = vessels.filter(({ timeMs }) => timeMs >= trackStartMs);
    for (const batch of chunk(recentVessels, LOAD_BATCH_VESSEL_COUNT))
      await this.loadTracks(batch, trackStartMs);
    await this.reception.loadChanges(vessels);
    for (const [mmsi, { vessel }] of this.storedVessels) {
      if (vessel.timeMs >= trackStartMs) continue;
      this.storedVessels.delete(mmsi);
      this.positionIndex = null;
    }
    this.revision = revision;
  }

  private async loadTracks(vessels: Vessel[], trackStartMs: number): Promise<void> {
    const getHistoryFixes = (mmsi: number): VesselFix[] => this.storedVessels.get(mmsi)?.historyFixes ?? [];
    const newFixes = await this.repository.findNewFixes(
      vessels.map(({ mmsi }) => ({
        mmsi,
        afterMs: Math.max(trackStartMs - 1, getHistoryFixes(mmsi).at(-1)?.timeMs ?? 0),
      })),
    );
    for (const vessel of vessels) {
      const historyFixes = getHistoryFixes(vessel.mmsi).filter(({ timeMs }) => timeMs >= trackStartMs);
      this.storedVessels.set(vessel.mmsi, { vessel, historyFixes });
    }
    this.positionIndex = null;
    for (const { mmsi, timeMs, lat, lon, sog, cog } of newFixes) {
      appendFix(getHistoryFixes(mmsi), { timeMs, lat, lon, sog, cog });
    }
  }
}

function createPositionIndex(vessels: Vessel[]): PositionIndex {
  return { vessels, boxIndex: new BoxIndex(vessels.map(({ lat, lon }) => [lon, lat, lon, lat])) };
}

/** Appends in place. A jump that the tracker accepted proves the earlier fixes wrong, so they are dropped. */
function appendFix(track: VesselFix[], fix: VesselFix): VesselFix[] {
  const last = track.at(-1);
  if (last && isImpossibleJump(last, fix)) track.length = 0;
  track.push(fix);
  return track;
}
