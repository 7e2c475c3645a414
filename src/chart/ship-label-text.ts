import type { LabelText } from '@/map/label-text';
import { formatClockTime, getTimeZone } from '@/time/time-zones';
import type { UnitFormat } from '@/units/measurements';
import { hasWake, isMoving, type Vessel } from '@/vessels/vessel';
import { formatVesselName } from '@/vessels/vessel-labels';

// The zoom from which each kind of ship is named.
const WAKE_MAKER_LABEL_ZOOM = 9.5;
const UNDER_WAY_LABEL_ZOOM = 12;
const STOPPED_LABEL_ZOOM = 13.5;

interface VesselLabelContext {
  zoom: number;
  isFeatured: boolean;
  /** A ferry's next departure. */
  nextSailingMs: number | undefined;
  unitFormat: UnitFormat;
}

function getMinLabelZoom(vessel: Vessel): number {
  if (hasWake(vessel)) return WAKE_MAKER_LABEL_ZOOM;
  return isMoving(vessel) ? UNDER_WAY_LABEL_ZOOM : STOPPED_LABEL_ZOOM;
}

/** Returns what the chart writes beside a ship, which is more as the ship matters more or the view closes in. */
export function createVesselLabel(
  vessel: Vessel,
  { zoom, isFeatured, nextSailingMs, unitFormat }: VesselLabelContext,
): LabelText | null {
  const title = formatVesselName(vessel.name, vessel.type).toUpperCase();
  const nextSailing =
    nextSailingMs === undefined ? null : `next ${formatClockTime(nextSailingMs, getTimeZone(vessel))}`;

  if (isFeatured) {
    const speed = vessel.sog === null || !isMoving(vessel) ? null : unitFormat.formatSpeed(vessel.sog).text;
    const subtitle = [speed, nextSailing].filter((part) => part !== null).join(' · ');
    return { title, subtitle: subtitle || undefined, color: 'label' };
  }
  if (nextSailing && zoom >= WAKE_MAKER_LABEL_ZOOM)
    return { title: `Ferry · ${nextSailing}`, color: 'ferry' };
  return vessel.name && zoom >= getMinLabelZoom(vessel) ? { title, color: 'labelSecondary' } : null;
}
