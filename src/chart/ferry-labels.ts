import { orderBy } from 'es-toolkit';
import type { NextSailingsByMmsi } from '@/ferries/hooks/useNextSailings';
import { isPointVisible } from '@/map/label-placement';
import { projectCoordinate } from '@/map/projection';
import { getScreenRect } from '@/map/rects';
import type { Point } from '@/services/map';
import { MINUTE_MS } from '@/time/durations';
import { getVesselCoordinate, isMoving } from '@/vessels/vessel';
import { type ChartLayoutInput, padObstacles } from './chart-layout';

/** Two sailing labels closer than this read as one pile, and neither clearly belongs to its ferry. */
const MIN_LABEL_SPACING_PT = 140;
/** A departing ferry gives way only to another at the same terminal. */
const MIN_DEPARTING_LABEL_SPACING_PT = 60;
const DEPARTURE_NOTICE_MS = 20 * MINUTE_MS;

export interface LabeledFerry {
  mmsi: number;
  point: Point;
  departureMs: number;
  /** Docked, and due to sail within `DEPARTURE_NOTICE_MS`. */
  isDeparting: boolean;
}

/** Returns the visible ferries that show their next sailing. Of those close together one does: a departing one, then the soonest. */
export function selectLabeledFerries(
  nextSailings: NextSailingsByMmsi,
  {
    vessels,
    viewport,
    timeMs,
    obstacles,
  }: Pick<ChartLayoutInput, 'vessels' | 'viewport' | 'timeMs' | 'obstacles'>,
): LabeledFerry[] {
  const ferries = vessels.flatMap((vessel): LabeledFerry[] => {
    const departureMs = nextSailings[vessel.mmsi]?.departureMs;
    if (departureMs === undefined || vessel.isStale) return [];
    const point = projectCoordinate(viewport, getVesselCoordinate(vessel, timeMs));
    if (!isPointVisible(point, getScreenRect(viewport), padObstacles(obstacles))) return [];
    const isDeparting = !isMoving(vessel) && departureMs - timeMs <= DEPARTURE_NOTICE_MS;
    return [{ mmsi: vessel.mmsi, point, departureMs, isDeparting }];
  });
  const selectedFerries: LabeledFerry[] = [];
  for (const ferry of orderBy(ferries, ['isDeparting', 'departureMs'], ['desc', 'asc'])) {
    const spacingPt = ferry.isDeparting ? MIN_DEPARTING_LABEL_SPACING_PT : MIN_LABEL_SPACING_PT;
    const isClear = selectedFerries.every(
      ({ point }) => Math.hypot(point.x - ferry.point.x, point.y - ferry.point.y) >= spacingPt,
    );
    if (isClear) selectedFerries.push(ferry);
  }
  return selectedFerries;
}
