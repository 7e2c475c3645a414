import { Injectable } from '@nestjs/common';
import { partition, sortBy } from 'es-toolkit';
import { Clock } from '../common/clock.js';
import { type Coordinate, getBearingDeg, getDestination, getDistanceM } from '../common/geometry.js';
import { METERS_PER_SECOND_PER_KNOT, RADIANS_PER_DEGREE, SECOND_MS } from '../common/units.js';
import { findLandfall, isWakeBlocked } from '../geography/land.js';
import { advanceFix, isMoving, type Vessel } from '../vessels/vessel.js';
import { isRelevantVessel } from '../vessels/vessel-classes.js';
import { VesselStore } from '../vessels/vessel-store.js';
import { MIN_WAKE_SPEED_KN, type WakeSource } from '../wakes/wake-model.js';
import { createWakeSource } from '../wakes/wake-source.js';
import { isHullMmsi } from './hull.js';
import type { OnWaterTraffic } from './on-water.schemas.js';
import { getVesselShapes } from './vessel-shapes.js';

/** Covers ten minutes of a fast ship's approach, so that warnings outlast a gap in the network. */
const MOVING_VESSEL_RANGE_M = 12_000;
/** When a wake arrives 5 km from the track, its ship is already 13 km away. */
const WAKE_SOURCE_RANGE_M = 20_000;
const STATIONARY_VESSEL_RANGE_M = 5_000;
/** Bounds the response beside a large marina. The farthest are left out, and never a moving vessel. */
export const MAX_STATIONARY_VESSEL_COUNT = 60;

/** Returns how far ahead of the ship its track is abeam of `position`. Negative once the ship has passed. */
function getDistanceToPassM(ship: Coordinate, courseDeg: number, position: Coordinate): number {
  const relativeBearingRad = (getBearingDeg(ship, position) - courseDeg) * RADIANS_PER_DEGREE;
  return getDistanceM(ship, position) * Math.cos(relativeBearingRad);
}

/** Returns null unless `vessel` makes a wake that can reach `position`. */
function findWakeSource(vessel: Vessel, position: Coordinate): WakeSource | null {
  const { sog, cog } = vessel;
  if (sog === null || cog === null || sog < MIN_WAKE_SPEED_KN) return null;
  if (!isRelevantVessel(vessel)) return null;
  const distanceToPassM = getDistanceToPassM(vessel, cog, position);
  const abeamPoint = getDestination(vessel, distanceToPassM, cog);
  if (isWakeBlocked(abeamPoint, position)) return null;
  // A ship whose straight course meets land first will turn or stop before it passes.
  if (findLandfall(vessel, abeamPoint)) return null;
  // The wake that reaches `position` starts at the pass, so the channel and the current there set its height.
  const timeMs = vessel.timeMs + (distanceToPassM / (sog * METERS_PER_SECOND_PER_KNOT)) * SECOND_MS;
  return createWakeSource(vessel, { ...abeamPoint, timeMs, speedKn: sog, courseDeg: cog });
}

function getRangeM(vessel: Vessel): number {
  if (!isMoving(vessel)) return STATIONARY_VESSEL_RANGE_M;
  const hasWake = isRelevantVessel(vessel) && (vessel.sog ?? 0) >= MIN_WAKE_SPEED_KN;
  return hasWake ? WAKE_SOURCE_RANGE_M : MOVING_VESSEL_RANGE_M;
}

@Injectable()
export class OnWaterService {
  constructor(
    private readonly vesselStore: VesselStore,
    private readonly clock: Clock,
  ) {}

  /** Returns every hull near `position`, whatever its size or speed, with the shapes around it. */
  getTraffic(position: Coordinate): OnWaterTraffic {
    const nowMs = this.clock.getTimeMs();
    const { feedStatus, isNeverHeard } = this.vesselStore.getFeedStatus(position);
    return {
      feedStatus,
      isNeverHeard: isNeverHeard || undefined,
      serverTime: new Date(nowMs).toISOString(),
      vessels: this.findNearbyVessels(position, nowMs).map((vessel) =>
        getVesselShapes(
          vessel,
          findWakeSource(vessel, position),
          this.vesselStore.getRecentTrack(vessel.mmsi),
        ),
      ),
    };
  }

  private findNearbyVessels(position: Coordinate, nowMs: number): Vessel[] {
    const nearby = this.vesselStore
      .getVessels()
      .map((vessel) => ({ vessel, distanceM: getDistanceM(position, advanceFix(vessel, nowMs)) }))
      .filter(({ vessel, distanceM }) => distanceM <= getRangeM(vessel) && isHullMmsi(vessel.mmsi));
    const [moving, stationary] = partition(sortBy(nearby, ['distanceM']), ({ vessel }) => isMoving(vessel));
    return [...moving, ...stationary.slice(0, MAX_STATIONARY_VESSEL_COUNT)].map(({ vessel }) => vessel);
  }
}
