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

const CLEARANCE_PT = 8;
const MAX_LANDMARK_LABEL_COUNT = 16;

export interface LandmarkLabel {
  landmark: Landmark;
  /** Centered on the landmark. */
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
  for (const landmark of landmarks) {
    const { width, height } = getLabelSize({ title: landmark.name, color: 'labelSecondary' });
    const frame = createCenteredRect(width, height);
    const area = translateRect(frame, projectCoordinate(viewport, landmark));
    const paddedArea = padRect(area, CLEARANCE_PT);
    if (
      containsRect(getScreenRect(viewport), area) &&
      !areas.some((other) => intersectsRect(other, paddedArea))
    ) {
      areas.push(area);
      labels.push({ landmark, frame });
    }
  }
  return labels.slice(0, MAX_LANDMARK_LABEL_COUNT);
}
