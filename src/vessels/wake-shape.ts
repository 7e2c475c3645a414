import type { Point } from '@/services/map';
import { RADIANS_PER_DEGREE } from '@/units/conversions';

/**
 * Angle between a ship's track and each arm of its wake, as the server's model has it at every speed: atan(cos 35° / 2).
 * The chart needs only this one figure of the model.
 */
const WAKE_HALF_ANGLE_DEG = 22.27;
/** Distance from the track that the wake has reached, for each unit of distance astern. */
export const WAKE_SPREAD = Math.tan(WAKE_HALF_ANGLE_DEG * RADIANS_PER_DEGREE);
/** A crest lies across the direction in which the wave travels, which is 35° off the course. */
const CREST_ANGLE_DEG = 90 - 35;
const CREST_LENGTH_RATIO = 0.42;

export interface Segment {
  from: Point;
  to: Point;
}

/** A wake whose apex is the origin, behind a ship that heads toward negative y. */
export interface WakeShape {
  portTip: Point;
  starboardTip: Point;
  crests: Segment[];
}

function mirrorPoint({ x, y }: Point): Point {
  return { x: -x, y };
}

/** `length` is measured along the track, in any unit. */
export function createWakeShape(length: number, crestCount: number): WakeShape {
  const starboardTip = { x: length * WAKE_SPREAD, y: length };
  const crestSlope = 1 / Math.tan(CREST_ANGLE_DEG * RADIANS_PER_DEGREE);

  const starboardCrests = Array.from({ length: crestCount }, (_, index): Segment => {
    const progress = (index + 1.5) / (crestCount + 1);
    const from = { x: starboardTip.x * progress, y: starboardTip.y * progress };
    const width = starboardTip.x * CREST_LENGTH_RATIO * Math.sqrt(progress);
    return { from, to: { x: from.x - width, y: from.y - width * crestSlope } };
  });
  const portCrests = starboardCrests.map(({ from, to }) => ({
    from: mirrorPoint(from),
    to: mirrorPoint(to),
  }));

  return { portTip: mirrorPoint(starboardTip), starboardTip, crests: [...starboardCrests, ...portCrests] };
}
