// A step-by-step model of one boat and one ship, written from the zone rules alone. It shares no geometry with
// the app or the server, so that it serves as a test oracle.

// Reading a global is slow in Jest's sandbox, and the simulation takes millions of steps.
const { abs, cos, hypot, max, PI, sin, tan } = Math;

const STEP_S = 0.1;
const STAND_OFF_M = 91.44;
const BOW_ZONE_SLOPE = tan((12 * PI) / 180);

export interface MotionState {
  eastM: number;
  northM: number;
  courseDeg: number;
  speedMPerS: number;
}

export interface Encounter {
  boat: MotionState;
  ship: MotionState & { lengthM: number; beamM: number; headingDeg: number };
}

export function advanceMotion<T extends MotionState>(state: T, durationS: number): T {
  const courseRad = (state.courseDeg * PI) / 180;
  return {
    ...state,
    eastM: state.eastM + sin(courseRad) * state.speedMPerS * durationS,
    northM: state.northM + cos(courseRad) * state.speedMPerS * durationS,
  };
}

/** `abeamM` and `forwardM` are measured from the center of the hull. */
function isInZone(ship: Encounter['ship'], abeamM: number, forwardM: number, paddingM: number): boolean {
  const hullDistanceM = hypot(max(0, abeamM - ship.beamM / 2), max(0, abs(forwardM) - ship.lengthM / 2));
  if (hullDistanceM <= STAND_OFF_M + paddingM) return true;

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
  const boatStep = advanceMotion({ ...boat, eastM: 0, northM: 0 }, STEP_S);
  const shipStep = advanceMotion({ ...ship, eastM: 0, northM: 0 }, STEP_S);
  const headingRad = (ship.headingDeg * PI) / 180;
  let eastM = boat.eastM - ship.eastM;
  let northM = boat.northM - ship.northM;
  for (let timeS = 0; timeS <= durationS; timeS += STEP_S) {
    const abeamM = abs(eastM * cos(headingRad) - northM * sin(headingRad));
    const forwardM = eastM * sin(headingRad) + northM * cos(headingRad);
    if (isInZone(ship, abeamM, forwardM, paddingM)) return timeS;
    eastM += boatStep.eastM - shipStep.eastM;
    northM += boatStep.northM - shipStep.northM;
  }
  return null;
}
