// A step-by-step model of one boat and one ship, written from the zone rules alone. It shares no geometry with
// the app or the server, so that it serves as a test oracle.

// Reading a global is slow in Jest's sandbox, and the simulation takes millions of steps.
const { abs, cos, hypot, max, min, PI, sin, tan } = Math;

const STEP_S = 0.1;
const STAND_OFF_M = 91.44;
const RADIANS_PER_DEGREE = PI / 180;
const BOW_ZONE_SLOPE = tan(12 * RADIANS_PER_DEGREE);

export interface Turn {
  startS: number;
  durationS: number;
  rateDegPerS: number;
}

export interface MotionState {
  eastM: number;
  northM: number;
  courseDeg: number;
  speedMPerS: number;
}

/** A vessel at time 0, which keeps its speed, and its course except during `turn`. */
export interface Motion extends MotionState {
  turn?: Turn;
}

export interface Encounter {
  boat: Motion;
  /** `driftDeg` is the heading minus the course. */
  ship: Motion & { lengthM: number; beamM: number; driftDeg: number };
}

function moveStraight({ eastM, northM, courseDeg, speedMPerS }: MotionState, durationS: number): MotionState {
  const courseRad = courseDeg * RADIANS_PER_DEGREE;
  const distanceM = speedMPerS * durationS;
  return {
    eastM: eastM + sin(courseRad) * distanceM,
    northM: northM + cos(courseRad) * distanceM,
    courseDeg,
    speedMPerS,
  };
}

function moveOnCircle(
  { eastM, northM, courseDeg, speedMPerS }: MotionState,
  rateDegPerS: number,
  durationS: number,
): MotionState {
  const radiusM = speedMPerS / (rateDegPerS * RADIANS_PER_DEGREE);
  const endCourseDeg = courseDeg + rateDegPerS * durationS;
  const [startRad, endRad] = [courseDeg * RADIANS_PER_DEGREE, endCourseDeg * RADIANS_PER_DEGREE];
  return {
    eastM: eastM + radiusM * (cos(startRad) - cos(endRad)),
    northM: northM + radiusM * (sin(endRad) - sin(startRad)),
    courseDeg: (endCourseDeg + 720) % 360,
    speedMPerS,
  };
}

/** `timeS` can be negative. */
export function getStateAt(motion: Motion, timeS: number): MotionState {
  const { turn } = motion;
  if (!turn || timeS <= turn.startS) return moveStraight(motion, timeS);
  const turningS = min(timeS - turn.startS, turn.durationS);
  const afterTurn = moveOnCircle(moveStraight(motion, turn.startS), turn.rateDegPerS, turningS);
  return moveStraight(afterTurn, timeS - turn.startS - turningS);
}

/** `abeamM` and `forwardM` are measured from the center of the hull. */
function isInZone(ship: Encounter['ship'], abeamM: number, forwardM: number, paddingM: number): boolean {
  const hullDistanceM = hypot(max(0, abeamM - ship.beamM / 2), max(0, abs(forwardM) - ship.lengthM / 2));
  if (hullDistanceM <= STAND_OFF_M + paddingM) return true;
  if (ship.lengthM < 50 && ship.speedMPerS === 0) return false;

  const aheadM = forwardM - ship.lengthM / 2;
  const widthAtBowM = ship.beamM / 2 + STAND_OFF_M;
  const apexM = widthAtBowM / BOW_ZONE_SLOPE;
  return (
    aheadM >= -paddingM &&
    abeamM <= widthAtBowM + aheadM * BOW_ZONE_SLOPE + paddingM &&
    hypot(abeamM, aheadM + apexM) <= apexM + max(500, 60 * ship.speedMPerS) + paddingM
  );
}

/** Returns the time of the first step at which the boat is in a zone grown by `paddingM`, or null. */
export function simulateEntryTimeS(
  { boat, ship }: Encounter,
  durationS: number,
  paddingM = 0,
): number | null {
  for (let timeS = 0; timeS <= durationS; timeS += STEP_S) {
    const boatState = getStateAt(boat, timeS);
    const shipState = getStateAt(ship, timeS);
    const eastM = boatState.eastM - shipState.eastM;
    const northM = boatState.northM - shipState.northM;
    const headingRad = (shipState.courseDeg + ship.driftDeg) * RADIANS_PER_DEGREE;
    const abeamM = abs(eastM * cos(headingRad) - northM * sin(headingRad));
    const forwardM = eastM * sin(headingRad) + northM * cos(headingRad);
    if (isInZone(ship, abeamM, forwardM, paddingM)) return timeS;
  }
  return null;
}
