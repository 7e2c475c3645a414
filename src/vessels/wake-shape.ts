import type { Schemas } from '@/api/client';
import type { Point } from '@/services/map';
import { RADIANS_PER_DEGREE } from '@/units/conversions';

export type WakeModel = Schemas['WakeModel'];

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

/** Returns the distance from the track that the wake has reached, for each unit of distance astern. */
export function getWakeSpread({ halfAngleDeg }: WakeModel): number {
  return Math.tan(halfAngleDeg * RADIANS_PER_DEGREE);
}

/** `length` is measured along the track, in any unit. */
export function createWakeShape(model: WakeModel, length: number, crestCount: number): WakeShape {
  const starboardTip = { x: length * getWakeSpread(model), y: length };
  const crestSlope = 1 / Math.tan(model.crestAngleDeg * RADIANS_PER_DEGREE);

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
