import { isEqual } from 'es-toolkit';
import { memo, type ReactElement } from 'react';
import { MapLabel } from '@/map/components/MapLabel';
import { getLabelFrame, type LabelSide } from '@/map/label-placement';
import { getLabelSize, type LabelText } from '@/map/label-text';
import { MARKER_Z_INDEXES } from '@/map/marker-layers';
import { createCenteredRect } from '@/map/rects';
import type { ShorelinePath } from '@/map/shoreline-path';
import { MIN_TOUCH_SIZE } from '@/ui/metrics';
import { applyOpacity, useTheme } from '@/ui/theme';
import { useUnitFormat } from '@/units/useUnits';
import { getHeadingDeg, isMoving, VESSEL_COLORS } from '@/vessels/vessel';
import { describeVessel, formatVesselName } from '@/vessels/vessel-labels';
import { getHullFrame, getHullSize, getWakeLengthPt } from '@/vessels/vessel-symbol';
import type { WakeModel } from '@/vessels/wake-shape';
import { GlidingMarker, type VesselMotion } from './GlidingMarker';
import { HullSymbol } from './HullSymbol';
import { WakeMarker } from './WakeMarker';

const STOPPED_OPACITY = 0.55;
const HULL_MARGIN_PT = 4;

interface VesselMarkerProps {
  motion: VesselMotion;
  /** The land that the wake ends at. */
  shoreline: ShorelinePath | null;
  wakeModel: WakeModel | null;
  zoom: number;
  isGrayed: boolean;
  /** Null for every ship but the one whose wake is the headline. */
  headlinePassDistanceM: number | null;
  isSelected: boolean;
  label: { text: LabelText; side: LabelSide } | null;
  onPress?: (mmsi: number) => void;
}

function VesselMarkerContent({
  motion,
  shoreline,
  wakeModel,
  zoom,
  isGrayed,
  headlinePassDistanceM,
  isSelected,
  label,
  onPress,
}: VesselMarkerProps): ReactElement {
  const theme = useTheme();
  const unitFormat = useUnitFormat();
  const { vessel, metersPerPoint } = motion;

  const typeColor = theme[VESSEL_COLORS[vessel.type]];
  const liveColor = isMoving(vessel) ? typeColor : applyOpacity(typeColor, STOPPED_OPACITY);
  const hullSize = getHullSize(vessel, metersPerPoint);
  const touchSize = Math.max(MIN_TOUCH_SIZE, Math.ceil(hullSize.height) + HULL_MARGIN_PT);
  const touchFrame = createCenteredRect(touchSize, touchSize);
  const wakeLengthPt =
    isGrayed || !wakeModel
      ? 0
      : getWakeLengthPt(wakeModel, vessel, metersPerPoint, headlinePassDistanceM ?? 0);
  const description = `${formatVesselName(vessel.name, vessel.type)}. ${describeVessel(vessel, unitFormat)}`;
  const handlePress = onPress && (() => onPress(vessel.mmsi));

  return (
    <>
      {wakeModel && wakeLengthPt > 0 && (
        <WakeMarker
          motion={motion}
          model={wakeModel}
          lengthPt={wakeLengthPt}
          shoreline={shoreline}
          zoom={zoom}
          color={headlinePassDistanceM === null ? typeColor : theme.accent}
        />
      )}
      <GlidingMarker
        motion={motion}
        frame={touchFrame}
        zIndex={isGrayed || !isMoving(vessel) ? MARKER_Z_INDEXES.inactiveVessel : MARKER_Z_INDEXES.vessel}
        accessibilityLabel={isGrayed ? `${description}. Last known position` : description}
        onPress={handlePress}
      >
        <HullSymbol
          frame={touchFrame}
          hullSize={hullSize}
          headingDeg={getHeadingDeg(vessel)}
          color={isGrayed ? theme.inactiveVessel : liveColor}
          isSelected={isSelected}
        />
      </GlidingMarker>
      {label && (
        <GlidingMarker
          motion={motion}
          frame={getLabelFrame(getHullFrame(vessel, metersPerPoint), getLabelSize(label.text), label.side)}
          zIndex={MARKER_Z_INDEXES.label}
          onPress={handlePress}
        >
          <MapLabel text={label.text} side={label.side} />
        </GlidingMarker>
      )}
    </>
  );
}

/** A ship's wake, hull and label. Each layout creates new props, so they are compared by value. */
export const VesselMarker = memo(VesselMarkerContent, isEqual);
