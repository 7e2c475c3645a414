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
  /** Length of the vessel that usually sails the route. Null until one has been seen or the operator states it. */
  lengthM: number | null;
  /** The live vessel that is assigned to the sailing, from its departure on. */
  mmsi: number | null;
  /** Whether that vessel has yet to arrive. */
  isUnderWay: boolean;
  /** The positions of an on-time ferry, from departure to arrival. The same array on every call. */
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
  getSailings(fromMs: number, toMs: number, crossings?: ReadonlySet<Crossing>): Sailing[] {
    const ferries = this.vesselStore.getVessels().filter(({ type }) => type === 'ferry');
    const getLengthM = memoize((crossing: Crossing) => this.findUsualLengthM(crossing, ferries));
    return this.timetableStore.getSailings(fromMs - MAX_LATENESS_MS, toMs, crossings).flatMap((sailing) => {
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

  /** Whether the timetable says nothing about `vessel`, because its route is in a gap. */
  isOnUntimetabledRoute(vessel: Vessel): boolean {
    return this.sailingTracker.isOnUntimetabledRoute(vessel);
  }

  /** A route with no observed or stated length takes that of a ferry that is docked at one of its terminals. */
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
