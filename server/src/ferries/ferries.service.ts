import { Injectable } from '@nestjs/common';
import { groupBy, partition, uniqBy } from 'es-toolkit';
import { Clock } from '../common/clock.js';
import type { BoundingBox } from '../common/geometry.js';
import { getTimeZone } from '../common/time-zones.js';
import { DAY_MS, SECOND_MS } from '../common/units.js';
import { createSailingPassageId } from '../forecast/passages.js';
import { hasBoxOverlap, isInBox } from '../geography/boxes.js';
import { encodePolyline } from '../geography/polyline.js';
import type { Vessel } from '../vessels/vessel.js';
import { isShuttle } from '../vessels/vessel-classes.js';
import { VesselStore } from '../vessels/vessel-store.js';
import { getCrossingGeometry } from './crossing-geometry.js';
import type { FerryMap, FerrySailings, SailingResponse } from './ferries.schemas.js';
import { findNextSailing, listOnwardSailings, MAX_OVERDUE_MS } from './next-sailing.js';
import { MAX_LATENESS_MS } from './sailing-matcher.js';
import { SailingTracker } from './sailing-tracker.js';
import type { ScheduledSailing } from './scheduled-sailings.js';
import { getRouteId } from './timetable.js';
import { TimetableStore } from './timetable-store.js';

const LISTED_SAILING_COUNT = 4;
const SNAPSHOT_DURATION_MS = 5 * SECOND_MS;

interface Itinerary {
  current: ScheduledSailing | null;
  next: ScheduledSailing | null;
}

/** The coming day's sailings, which all requests share for a few seconds. */
interface SailingSnapshot {
  timeMs: number;
  assignedSailings: ScheduledSailing[];
  availableSailings: ScheduledSailing[];
  availableSailingsByRouteId: Record<string, ScheduledSailing[]>;
  itinerariesByMmsi: Map<number, Itinerary>;
}

@Injectable()
export class FerriesService {
  private snapshot: SailingSnapshot | null = null;

  constructor(
    private readonly timetableStore: TimetableStore,
    private readonly sailingTracker: SailingTracker,
    private readonly vesselStore: VesselStore,
    private readonly clock: Clock,
  ) {}

  getFerryMap(box: BoundingBox): FerryMap {
    const crossings = this.timetableStore
      .getCrossings()
      .filter((crossing) => hasBoxOverlap(getCrossingGeometry(crossing).corridorBox, box));
    const routes = uniqBy(crossings, getRouteId).map((crossing) => ({
      id: getRouteId(crossing),
      name: crossing.routeName,
      polyline: encodePolyline(crossing.waypoints),
      sailings: this.listRouteSailings(getRouteId(crossing)),
    }));
    const ferries = this.vesselStore
      .getVessels()
      .filter((vessel) => isInBox(vessel, box))
      .flatMap((vessel) => {
        const { next } = this.getItinerary(vessel);
        return next ? { mmsi: vessel.mmsi, nextSailing: toSailingResponse(next) } : [];
      });
    return { routes, ferries };
  }

  getFerrySailings(mmsi: number): FerrySailings {
    const vessel = this.vesselStore.getVessel(mmsi);
    const { current, next } = vessel ? this.getItinerary(vessel) : { current: null, next: null };
    const sailings = listOnwardSailings(next, this.getSnapshot().availableSailings, LISTED_SAILING_COUNT);
    return {
      agencyName: (current ?? next)?.crossing.agencyName ?? null,
      currentSailing: current && toSailingResponse(current),
      sailings: sailings.map(toSailingResponse),
      passageIds: sailings.map(({ id }) => createSailingPassageId(id)),
    };
  }

  private listRouteSailings(routeId: string): SailingResponse[] {
    return (this.getSnapshot().availableSailingsByRouteId[routeId] ?? [])
      .filter(({ departureMs }) => departureMs >= this.clock.getTimeMs())
      .slice(0, LISTED_SAILING_COUNT)
      .map(toSailingResponse);
  }

  private getItinerary(vessel: Vessel): Itinerary {
    if (!isShuttle(vessel)) return { current: null, next: null };
    const { itinerariesByMmsi } = this.getSnapshot();
    const itinerary = itinerariesByMmsi.get(vessel.mmsi) ?? this.findItinerary(vessel);
    itinerariesByMmsi.set(vessel.mmsi, itinerary);
    return itinerary;
  }

  private findItinerary(vessel: Vessel): Itinerary {
    const { assignedSailings, availableSailings } = this.getSnapshot();
    const assignment = this.sailingTracker.findLatestAssignment(vessel.mmsi);
    // A tour boat can be docked next to a ferry terminal.
    const isTourBoat = !assignment && vessel.type !== 'ferry';
    if (isTourBoat || this.sailingTracker.isOnUntimetabledRoute(vessel)) return { current: null, next: null };
    const current =
      assignedSailings.find(({ id }) => assignment?.isUnderWay && id === assignment.sailingId) ?? null;
    return {
      current,
      next: findNextSailing(vessel, current, assignment?.routeId ?? null, availableSailings),
    };
  }

  private getSnapshot(): SailingSnapshot {
    const timeMs = this.clock.getTimeMs();
    if (this.snapshot && timeMs - this.snapshot.timeMs < SNAPSHOT_DURATION_MS) return this.snapshot;
    const [assignedSailings, unassignedSailings] = partition(
      this.timetableStore.getSailings(timeMs - MAX_LATENESS_MS, timeMs + DAY_MS),
      ({ id }) => this.sailingTracker.getAssignment(id) !== null,
    );
    const availableSailings = unassignedSailings.filter(
      ({ departureMs }) => departureMs >= timeMs - MAX_OVERDUE_MS,
    );
    const availableSailingsByRouteId = groupBy(availableSailings, ({ crossing }) => getRouteId(crossing));
    this.snapshot = {
      timeMs,
      assignedSailings,
      availableSailings,
      availableSailingsByRouteId,
      itinerariesByMmsi: new Map(),
    };
    return this.snapshot;
  }
}

function toSailingResponse({ crossing, departureMs, arrivalMs }: ScheduledSailing): SailingResponse {
  return {
    origin: crossing.origin.name,
    destination: crossing.destination.name,
    departureTime: new Date(departureMs).toISOString(),
    arrivalTime: new Date(arrivalMs).toISOString(),
    timeZone: getTimeZone(crossing.origin),
  };
}
