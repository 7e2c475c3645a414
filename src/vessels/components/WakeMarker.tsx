import { clamp } from 'es-toolkit';
import { type ReactElement, useId } from 'react';
import Svg, { ClipPath, Defs, G, LinearGradient, Path, Stop } from 'react-native-svg';
import { MARKER_Z_INDEXES } from '@/map/marker-layers';
import { getEnclosingRect, padRect, rotatePoint, toViewBox } from '@/map/rects';
import { createWaterPath, type ShorelinePath } from '@/map/shoreline-path';
import { getVesselCoordinate } from '@/vessels/vessel';
import { createWakeShape, type WakeModel } from '@/vessels/wake-shape';
import { GlidingMarker, type VesselMotion } from './GlidingMarker';

const CREST_SPACING_PT = 9;
const MAX_CREST_COUNT = 11;
const ARM_WIDTH_PT = 1.6;

interface WakeMarkerProps {
  motion: VesselMotion;
  model: WakeModel;
  lengthPt: number;
  color: string;
  shoreline: ShorelinePath | null;
  zoom: number;
}

/** The V that a ship trails, from its position and along its course. It is clipped to the water. */
export function WakeMarker({
  motion,
  model,
  lengthPt,
  color,
  shoreline,
  zoom,
}: WakeMarkerProps): ReactElement {
  const gradientId = useId();
  const clipId = useId();
  const paint = `url(#${gradientId})`;
  const courseDeg = motion.vessel.cog ?? 0;
  const crestCount = clamp(Math.round(lengthPt / CREST_SPACING_PT), 1, MAX_CREST_COUNT);
  const { portTip, starboardTip, crests } = createWakeShape(model, lengthPt, crestCount);
  const corners = [{ x: 0, y: 0 }, portTip, starboardTip].map((corner) => rotatePoint(corner, courseDeg));
  const frame = padRect(getEnclosingRect(corners), 2);
  // The clip glides with the ship, so it is off by at most the distance of one poll interval.
  const waterPath = createWaterPath(
    shoreline,
    getVesselCoordinate(motion.vessel, motion.timeMs),
    zoom,
    frame,
  );

  return (
    <GlidingMarker motion={motion} frame={frame} zIndex={MARKER_Z_INDEXES.wake}>
      <Svg width={frame.width} height={frame.height} viewBox={toViewBox(frame)}>
        <Defs>
          <LinearGradient id={gradientId} gradientUnits="userSpaceOnUse" x1={0} y1={0} x2={0} y2={lengthPt}>
            <Stop offset={0} stopColor={color} stopOpacity={1} />
            <Stop offset={0.6} stopColor={color} stopOpacity={0.5} />
            <Stop offset={1} stopColor={color} stopOpacity={0} />
          </LinearGradient>
          {/* Android caches a clip's first shape, so a new shape needs a new element. */}
          <ClipPath key={waterPath} id={clipId}>
            <Path d={waterPath} clipRule="evenodd" />
          </ClipPath>
        </Defs>
        {/* Native code reads the rule from the clipped element, and a browser from the clipping path. */}
        <G clipPath={`url(#${clipId})`} clipRule="evenodd">
          <G transform={`rotate(${courseDeg})`} stroke={paint} strokeLinecap="round">
            <Path
              d={`M${portTip.x} ${portTip.y}L0 0L${starboardTip.x} ${starboardTip.y}`}
              fill={paint}
              fillOpacity={0.2}
              strokeWidth={ARM_WIDTH_PT}
            />
            <Path
              d={crests.map(({ from, to }) => `M${from.x} ${from.y}L${to.x} ${to.y}`).join('')}
              fill="none"
              strokeOpacity={0.8}
            />
          </G>
        </G>
      </Svg>
    </GlidingMarker>
  );
}
