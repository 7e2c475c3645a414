import { Injectable } from '@nestjs/common';
import { groupBy, partition, uniqBy } from 'es-toolkit';
import { Clock } from '../common/clock.js';
import type { BoundingBox } from '../common/geometry.js';
import { getTimeZone } from '../common/time-zones.js';
import { DAY_MS, SECOND_MS } from '../common/units.js';
import { hasBoxOverlap, isInBox } from '../geography/boxes.js';
import { encodePolyline } from '../geography/polyline.js';
import type { Vessel } from '../vessels/vessel.js';
import { isShuttle } from '../vessels/vessel-classes.js';
import { VesselStore } from '../vessels/vessel-store.js';
import { getCrossingGeometry } from './crossing-geometry.js';
import type { FerryMap, FerrySailings, SailingResponse } from './ferries.schemas.js';
import { findNextSailing, listOnwardChain, MAX_OVERDUE_MS } from './next-sailing.js';
import { MAX_LATENESS_MS } from './sailing-matcher.js';
import { SailingTracker } from './sailing-tracker.js';
import type { ScheduledSailing } from './scheduled-sailings.js';
import { getRouteId } from './timetable.js';
import { TimetableStore } from './timetable-store.js';

const LISTED_SAILING_COUNT = 4;
const BOARD_DURATION_MS = 5 * SECOND_MS;

interface Itinerary {
  current: ScheduledSailing | null;
  next: ScheduledSailing | null;
}

/** The coming day's sailings, which all requests share for a few seconds. */
interface DepartureBoard {
  timeMs: number;
  assignedSailings: ScheduledSailing[];
  freeSailings: ScheduledSailing[];
  freeSailingsByRouteId: Record<string, ScheduledSailing[]>;
  itinerariesByMmsi: Map<number, Itinerary>;
}

@Injectable()
export class FerriesService {
  private board: DepartureBoard | null = null;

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
    return {
      agencyName: (current ?? next)?.crossing.agencyName ?? null,
      currentSailing: current && toSailingResponse(current),
      sailings: listOnwardChain(next, this.getBoard().freeSailings, LISTED_SAILING_COUNT).map(
        toSailingResponse,
      ),
    };
  }

  private listRouteSailings(routeId: string): SailingResponse[] {
    return (this.getBoard().freeSailingsByRouteId[routeId] ?? [])
      .filter(({ departureMs }) => departureMs >= this.clock.getTimeMs())
      .slice(0, LISTED_SAILING_COUNT)
      .map(toSailingResponse);
  }

  private getItinerary(vessel: Vessel): Itinerary {
    if (!isShuttle(vessel)) return { current: null, next: null };
    const { itinerariesByMmsi } = this.getBoard();
    const itinerary = itinerariesByMmsi.get(vessel.mmsi) ?? this.findItinerary(vessel);
    itinerariesByMmsi.set(vessel.mmsi, itinerary);
    return itinerary;
  }

  private findItinerary(vessel: Vessel): Itinerary {
    const { assignedSailings, freeSailings } = this.getBoard();
    const assignment = this.sailingTracker.findLatestAssignment(vessel.mmsi);
    // A tour boat that lies next to a ferry terminal makes none of its sailings.
    if (!assignment && vessel.type !== 'ferry') return { current: null, next: null };
    const current =
      assignedSailings.find(({ id }) => assignment?.isUnderWay && id === assignment.sailingId) ?? null;
    return { current, next: findNextSailing(vessel, current, assignment?.routeId ?? null, freeSailings) };
  }

  private getBoard(): DepartureBoard {
    const timeMs = this.clock.getTimeMs();
    if (this.board && timeMs - this.board.timeMs < BOARD_DURATION_MS) return this.board;
    const [assignedSailings, unassignedSailings] = partition(
      this.timetableStore.getSailings(timeMs - MAX_LATENESS_MS, timeMs + DAY_MS),
      ({ id }) => this.sailingTracker.getAssignment(id) !== null,
    );
    const freeSailings = unassignedSailings.filter(
      ({ departureMs }) => departureMs >= timeMs - MAX_OVERDUE_MS,
    );
    const freeSailingsByRouteId = groupBy(freeSailings, ({ crossing }) => getRouteId(crossing));
    this.board = {
      timeMs,
      assignedSailings,
      freeSailings,
      freeSailingsByRouteId,
      itinerariesByMmsi: new Map(),
    };
    return this.board;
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
