import type { Landmark } from '@/map/hooks/useLandmarks';
import { getLabelSize } from '@/map/label-text';
import { projectCoordinate, type Viewport } from '@/map/projection';
import {
  containsRect,
  createCenteredRect,
  getScreenRect,
  intersectsRect,
  padRect,
  translateRect,
} from '@/map/rects';
import type { Rect } from '@/services/map';

const CLEARANCE_PT = 4;
/** A name moves sideways by these shares of its width, in order of preference, and so stays over its landmark. */
const SHIFT_FRACTIONS = [0, 0.2, -0.2, 0.5, -0.5];
const MAX_LANDMARK_LABEL_COUNT = 16;

export interface LandmarkLabel {
  landmark: Landmark;
  /** Relative to the landmark. */
  frame: Rect;
}

/** Returns a label for each landmark, in order, whose name fits on screen clear of `occupiedAreas` and earlier names. */
export function layOutLandmarks(
  landmarks: readonly Landmark[],
  viewport: Viewport,
  occupiedAreas: readonly Rect[],
): LandmarkLabel[] {
  const areas = [...occupiedAreas];
  const labels: LandmarkLabel[] = [];

  function isFree(area: Rect): boolean {
    const paddedArea = padRect(area, CLEARANCE_PT);
    return (
      containsRect(getScreenRect(viewport), area) && !areas.some((other) => intersectsRect(other, paddedArea))
    );
  }

  for (const landmark of landmarks) {
    const { width, height } = getLabelSize({ title: landmark.name, color: 'labelSecondary' });
    const point = projectCoordinate(viewport, landmark);
    const frame = SHIFT_FRACTIONS.map((fraction) =>
      translateRect(createCenteredRect(width, height), { x: fraction * width, y: 0 }),
    ).find((candidate) => isFree(translateRect(candidate, point)));
    if (!frame) continue;
    areas.push(translateRect(frame, point));
    labels.push({ landmark, frame });
  }
  return labels.slice(0, MAX_LANDMARK_LABEL_COUNT);
}
