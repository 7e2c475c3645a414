import { type Coordinate, getDestination } from '@/geometry/coordinates';
import { SECOND_MS } from '@/time/durations';
import { type Contact, createContact, mayBeMoving } from './geometry/contacts';
import { createProjection, createVector, type Vector, ZERO_VECTOR } from './geometry/vectors';
import { findOpenWaitBands } from './geometry/wait-bands';
import type { BoatFix, Traffic } from './types';

/** Past this age a fix says nothing about the boat's motion, and the boat is shown where it was last seen. */
const MAX_BOAT_ADVANCE_S = 30;
/** As on the server, which stops listing a moving ship at this age. */
const MAX_SHIP_FIX_AGE_S = 20 * 60;

export interface WakeMeeting {
  contact: Contact;
  timeS: number;
  heightM: number;
}

/** The boat and the ships at one instant. Every vector is measured from the boat. */
export interface Situation {
  boat: { position: Coordinate; velocity: Vector; courseDeg: number | null };
  /** Nearest first. */
  contacts: Contact[];
  wakeMeeting: WakeMeeting | null;
  /** The ship whose wake comes next, or else the nearest that makes one, or else the nearest. */
  featuredContact: Contact | null;
  waitBands: Vector[][];
}

function advanceBoat(fix: BoatFix, nowMs: number): Situation['boat'] {
  const ageS = Math.max(0, nowMs - fix.timeMs) / SECOND_MS;
  const { courseDeg, speedMPerS } = fix;
  if (courseDeg === null || ageS > MAX_BOAT_ADVANCE_S) {
    return { position: { lat: fix.lat, lon: fix.lon }, velocity: ZERO_VECTOR, courseDeg };
  }
  return {
    position: getDestination(fix, speedMPerS * ageS, courseDeg),
    velocity: createVector(courseDeg, speedMPerS),
    courseDeg,
  };
}

function findNextWakeMeeting(contacts: Contact[]): WakeMeeting | null {
  const meetings = contacts.flatMap((contact) =>
    contact.wakeCrossing ? [{ contact, ...contact.wakeCrossing }] : [],
  );
  return meetings.sort((first, second) => first.timeS - second.timeS).at(0) ?? null;
}

/** Advances the boat and every ship to `nowMs` and intersects their tracks. This is one on-water update. */
export function computeSituation(fix: BoatFix, traffic: Traffic | null, nowMs: number): Situation {
  const boat = advanceBoat(fix, nowMs);
  const observer = {
    project: createProjection(boat.position),
    velocity: boat.velocity,
    serverTimeMs: nowMs + (traffic?.serverClockOffsetMs ?? 0),
  };
  const contacts = (traffic?.vessels ?? [])
    .map((vessel) => createContact(vessel, observer))
    .filter(({ vessel, fixAgeS }) => fixAgeS < MAX_SHIP_FIX_AGE_S || !mayBeMoving(vessel))
    .sort((first, second) => first.distanceM - second.distanceM);
  const wakeMeeting = findNextWakeMeeting(contacts);
  const featuredContact =
    wakeMeeting?.contact ?? contacts.find(({ vessel }) => vessel.wake) ?? contacts.at(0) ?? null;
  const waitBands = featuredContact ? findOpenWaitBands(featuredContact, contacts) : [];
  return { boat, contacts, wakeMeeting, featuredContact, waitBands };
}
