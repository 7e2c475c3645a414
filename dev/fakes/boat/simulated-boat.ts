import { proxy } from 'valtio';
import { type Coordinate, getDestination } from '@/geometry/coordinates';
import type { PositionFix } from '@/services/location';
import type { FixListener } from '@/services/tracking';
import { SECOND_MS } from '@/time/durations';
import { METERS_PER_SECOND_PER_KNOT } from '@/units/conversions';
import { setSystemInterval } from './phone-lock';

const FIX_ACCURACY_M = 5;

export interface Helm {
  courseDeg: number;
  speedKn: number;
}

/** One part of a scripted ride. */
export interface Leg extends Helm {
  durationS: number;
}

export interface BoatChanges extends Partial<Coordinate & Helm> {
  hasSignal?: boolean;
}

/** The boat starts at rest off West Point, Seattle, inshore of the shipping lane. */
export const boatState = proxy({
  lat: 47.672,
  lon: -122.444,
  courseDeg: 270,
  speedKn: 0,
  hasSignal: true,
  isTracked: false,
});

let fixListener: FixListener | null = null;
let timer: ReturnType<typeof setInterval> | undefined;
let simulatedUntilMs = 0;
let remainingLegs: Leg[] = [];

function followScript(): void {
  const leg = remainingLegs[0];
  if (!leg) return;
  Object.assign(boatState, { courseDeg: leg.courseDeg, speedKn: leg.speedKn });
  leg.durationS -= 1;
  if (leg.durationS <= 0) remainingLegs.shift();
}

/** Moves the boat in steps of 1 s up to the present. A test that jumps the clock still gets every fix. */
function simulateUntilNow(): void {
  if (!fixListener) return;
  const fixes: PositionFix[] = [];
  while (simulatedUntilMs + SECOND_MS <= Date.now()) {
    simulatedUntilMs += SECOND_MS;
    followScript();
    const { courseDeg, speedKn } = boatState;
    const position = getDestination(boatState, speedKn * METERS_PER_SECOND_PER_KNOT, courseDeg);
    Object.assign(boatState, position);
    if (!boatState.hasSignal) continue;
    fixes.push({ ...position, timeMs: simulatedUntilMs, courseDeg, speedKn, accuracyM: FIX_ACCURACY_M });
  }
  if (fixes.length > 0) fixListener(fixes);
}

/** Changes the boat from now on, and takes the helm from any script. */
export function steerBoat(changes: BoatChanges): void {
  simulateUntilNow();
  remainingLegs = [];
  Object.assign(boatState, changes);
}

export function startScript(start: Coordinate, legs: Leg[]): void {
  steerBoat({ ...start, hasSignal: true });
  remainingLegs = legs.map((leg) => ({ ...leg }));
}

/** The boat moves only while it has a listener. */
export function setFixListener(listener: FixListener | null): void {
  if (!fixListener) simulatedUntilMs = Date.now() - SECOND_MS;
  fixListener = listener;
  boatState.isTracked = listener !== null;
  clearInterval(timer);
  if (listener) timer = setSystemInterval(simulateUntilNow, SECOND_MS / 4);
}
