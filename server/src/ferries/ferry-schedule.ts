import { Injectable } from '@nestjs/common';
import { memoize } from 'es-toolkit';
import type { Vessel } from '../vessels/vessel.js';
import { VesselStore } from '../vessels/vessel-store.js';
import type { TrackPoint } from '../wakes/track.js';
import { createSailingPath } from './crossing-geometry.js';
import { isDockedAt, MAX_LATENESS_MS } from './sailing-matcher.js';
import { SailingTracker } from './sailing-tracker.js';
import type { ScheduledSailing } from './scheduled-sailings.js';
import { type Crossing, getRouteId } from './timetable.js';
import { TimetableStore } from './timetable-store.js';

export interface Sailing extends ScheduledSailing {
  /** For riders, such as "Seattle to Bainbridge Island". */
  name: string;
  /** Length of the vessel that usually sails the route. Null until one has been seen. */
  lengthM: number | null;
  /** The live vessel that has taken the sailing over, from when it leaves the dock. */
  mmsi: number | null;
  /** Whether that vessel has yet to arrive. */
  isUnderWay: boolean;
  /** Where a punctual ferry is, from departure to arrival. The same array on every call. */
  path: TrackPoint[];
}

/** The timetabled sailings, joined with the live vessels that make them. */
@Injectable()
export class FerrySchedule {
  private readonly paths = new WeakMap<ScheduledSailing, TrackPoint[]>();

  constructor(
    private readonly timetableStore: TimetableStore,
    private readonly sailingTracker: SailingTracker,
    private readonly vesselStore: VesselStore,
  ) {}

  /** Returns the sailings timetabled to be at sea between the two times, and late ones still under way, by departure. */
  getSailings(fromMs: number, toMs: number): Sailing[] {
    const ferries = this.vesselStore.getVessels().filter(({ type }) => type === 'ferry');
    const getLengthM = memoize((crossing: Crossing) => this.findUsualLengthM(crossing, ferries));
    return this.timetableStore.getSailings(fromMs - MAX_LATENESS_MS, toMs).flatMap((sailing) => {
      const { id, crossing, arrivalMs } = sailing;
      const assignment = this.sailingTracker.getAssignment(id);
      const isUnderWay = assignment?.isUnderWay ?? false;
      if (arrivalMs < fromMs && !isUnderWay) return [];
      return {
        ...sailing,
        name: `${crossing.origin.name} to ${crossing.destination.name}`,
        lengthM: getLengthM(crossing),
        mmsi: assignment?.mmsi ?? null,
        isUnderWay,
        path: this.getPath(sailing),
      };
    });
  }

  /** Before any sailing of the route has been seen, a ferry at one of its terminals stands for its vessels. */
  private findUsualLengthM(crossing: Crossing, ferries: Vessel[]): number | null {
    const isDocked = (ferry: Vessel): boolean =>
      isDockedAt(ferry, crossing, 'origin') || isDockedAt(ferry, crossing, 'destination');
    return (
      this.sailingTracker.getUsualLengthM(getRouteId(crossing)) ?? ferries.find(isDocked)?.lengthM ?? null
    );
  }

  private getPath(sailing: ScheduledSailing): TrackPoint[] {
    const path = this.paths.get(sailing) ?? createSailingPath(sailing);
    this.paths.set(sailing, path);
    return path;
  }
}
