import { Injectable, type OnModuleInit } from '@nestjs/common';
import { difference } from 'es-toolkit';
import { Clock } from '../common/clock.js';
import { forEachInSlices } from '../common/event-loop.js';
import { MINUTE_MS } from '../common/units.js';
import { Job } from '../scheduler/job.decorator.js';
import { ShipHistoryRepository } from '../ship-history/ship-history.repository.js';
import { VesselStore } from '../vessels/vessel-store.js';
import { createLaneTransits } from './lane-transits.js';
import { RouteLibrary } from './route-library.js';
import { toTrack } from './route-prediction.js';
import type { RecordedTransit } from './transit.js';
import { isRecordedVessel, RECORDING_INTERVAL_MS, TransitRecorder } from './transit-recorder.js';
import { TransitRepository } from './transit-repository.js';

const LOAD_INTERVAL_MS = MINUTE_MS;

/** Keeps the route library in memory. The leader records transits, and every server loads them. */
@Injectable()
export class RouteLibraryService implements OnModuleInit {
  readonly library = new RouteLibrary();
  private readonly recorder = new TransitRecorder();
  private readonly unsavedTransits = new Map<string, RecordedTransit>();
  private readonly loadedIds = new Set<string>();
  private revision = '0';

  constructor(
    private readonly repository: TransitRepository,
    private readonly historyRepository: ShipHistoryRepository,
    private readonly vessels: VesselStore,
    private readonly clock: Clock,
  ) {}

  async onModuleInit(): Promise<void> {
    for (const transit of createLaneTransits()) this.library.addTransit(transit);
    await this.loadChanges();
  }

  @Job({ name: 'record-transits', intervalMs: RECORDING_INTERVAL_MS, isLeaderOnly: true })
  async recordTransits(): Promise<void> {
    await forEachInSlices(this.vessels.getVessels().filter(isRecordedVessel), (vessel) => {
      for (const point of toTrack(this.vessels.getRecentTrack(vessel.mmsi)))
        this.recorder.addPoint(vessel, point);
      for (const transit of this.recorder.takeChangedTransits())
        this.unsavedTransits.set(transit.id, transit);
    });
    const nowMs = this.clock.getTimeMs();
    this.recorder.deleteIdleVessels(nowMs);
    const transits = [...this.unsavedTransits.values()];
    await this.repository.saveTransits(transits, nowMs);
    await this.historyRepository.saveTransits(transits, nowMs);
    this.unsavedTransits.clear();
    await this.repository.deleteOldTransits(nowMs);
  }

  @Job({ name: 'load-transits', intervalMs: LOAD_INTERVAL_MS, isLeaderOnly: false })
  async loadChanges(): Promise<void> {
    for (;;) {
      const { transits, revision } = await this.repository.findChangedTransits(this.revision);
      if (transits.length === 0) return;
      await forEachInSlices(transits, (transit) => {
        this.library.addTransit(transit);
        this.loadedIds.add(transit.id);
      });
      this.revision = revision;
    }
  }

  @Job({ name: 'unload-deleted-transits', intervalMs: RECORDING_INTERVAL_MS, isLeaderOnly: false })
  async unloadDeletedTransits(): Promise<void> {
    const deletedIds = difference([...this.loadedIds], await this.repository.findTransitIds());
    await forEachInSlices(deletedIds, (id) => {
      this.library.deleteTransit(id);
      this.loadedIds.delete(id);
    });
  }
}
