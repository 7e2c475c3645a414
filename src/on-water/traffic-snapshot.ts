import { clamp, uniq } from 'es-toolkit';
import { type Coordinate, getDestination } from '@/geometry/coordinates';
import { SECOND_MS } from '@/time/durations';
import { type Contact, createContact, mayBeMoving, WARNING_HORIZON_S } from './geometry/contacts';
import {
  createProjection,
  createVector,
  getVectorLength,
  type Vector,
  ZERO_VECTOR,
} from './geometry/vectors';
import { findOpenWaitBands } from './geometry/wait-bands';
import type { BoatFix, Traffic } from './types';
import { findWakeMeetings, getBestMeeting, type WakeMeeting } from './wake-meetings';

/** Past this age a fix says nothing about the boat's motion, and dead reckoning stops. */
const MAX_BOAT_ADVANCE_S = 30;
/** As on the server, which stops listing a moving ship at this age. */
const MAX_SHIP_FIX_AGE_S = 20 * 60;
/** The wake of a ship at 8 kn takes 50 min to travel 5 km. */
const MAX_HORIZON_S = 3600;
/** A boat is not assumed to keep its course for longer than this distance. */
const MAX_BOAT_TRAVEL_M = 5000;

/** The boat and the ships at one instant. Every vector is measured from the boat. */
export interface TrafficSnapshot {
  boat: { position: Coordinate; velocity: Vector; courseDeg: number | null };
  /** Nearest first. */
  contacts: Contact[];
  /** The next three, soonest first. */
  wakeMeetings: WakeMeeting[];
  /** The bands of the best wake come first. */
  waitBands: Vector[][][];
}

function advanceBoat(fix: BoatFix, nowMs: number): TrafficSnapshot['boat'] {
  const ageS = Math.max(0, nowMs - fix.timeMs) / SECOND_MS;
  const { courseDeg, speedMPerS } = fix;
  if (courseDeg === null)
    return { position: { lat: fix.lat, lon: fix.lon }, velocity: ZERO_VECTOR, courseDeg };
  return {
    position: getDestination(fix, speedMPerS * Math.min(ageS, MAX_BOAT_ADVANCE_S), courseDeg),
    velocity: ageS > MAX_BOAT_ADVANCE_S ? ZERO_VECTOR : createVector(courseDeg, speedMPerS),
    courseDeg,
  };
}

/** Returns the bands of each listed wake, or else of the nearest ship that makes one. */
function findWaitBands(contacts: Contact[], meetings: WakeMeeting[]): Vector[][][] {
  const first = getBestMeeting(meetings)?.contact ?? contacts.find(({ vessel }) => vessel.wake);
  if (!first) return [];
  const sources = uniq([first, ...meetings.map(({ contact }) => contact)]);
  return sources.map((source) => findOpenWaitBands(source, contacts));
}

/** Advances the boat and every ship to `nowMs` and intersects their tracks. This is one on-water update. */
export function computeTrafficSnapshot(
  fix: BoatFix,
  traffic: Traffic | null,
  nowMs: number,
  previous: TrafficSnapshot | null = null,
): TrafficSnapshot {
  const boat = advanceBoat(fix, nowMs);
  const observer = {
    project: createProjection(boat.position),
    velocity: boat.velocity,
    serverTimeMs: nowMs + (traffic?.serverClockOffsetMs ?? 0),
    horizonS: clamp(MAX_BOAT_TRAVEL_M / getVectorLength(boat.velocity), WARNING_HORIZON_S, MAX_HORIZON_S),
  };
  const contacts = (traffic?.vessels ?? [])
    .map((vessel) => createContact(vessel, observer))
    .filter(({ vessel, fixAgeS }) => fixAgeS < MAX_SHIP_FIX_AGE_S || !mayBeMoving(vessel))
    .sort((first, second) => first.distanceM - second.distanceM);
  const wakeMeetings = findWakeMeetings(contacts, previous?.wakeMeetings ?? [], nowMs);
  return { boat, contacts, wakeMeetings, waitBands: findWaitBands(contacts, wakeMeetings) };
}

/** Returns the nearest hull. A small craft at rest counts only when there is no other. */
export function getNearestShip({ contacts }: TrafficSnapshot): Contact | null {
  return contacts.find(({ vessel }) => !vessel.isSmallCraft || mayBeMoving(vessel)) ?? contacts[0] ?? null;
}
