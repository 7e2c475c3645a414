import { type ReactElement, useEffect, useRef } from 'react';
import type { MarkerHandle, MarkerProps } from '@/services/map';
import { useServices } from '@/services/services';
import { SECOND_MS } from '@/time/durations';
import { getSpeedMPerS, getVesselCoordinate, type Vessel } from '@/vessels/vessel';

/** A step this small reads as continuous motion, and on a wide view it comes only every few seconds. */
const GLIDE_STEP_PT = 0.35;
const MIN_GLIDE_INTERVAL_MS = 50;

export interface VesselMotion {
  vessel: Vessel;
  /** The time of the position that is rendered. Gliding goes on from it. */
  timeMs: number;
  metersPerPoint: number;
  isGliding: boolean;
}

interface GlidingMarkerProps extends Omit<MarkerProps, 'ref' | 'coordinate'> {
  motion: VesselMotion;
}

/** A marker that follows a ship between updates, without rendering. */
export function GlidingMarker({ motion, ...markerProps }: GlidingMarkerProps): ReactElement {
  const { Marker } = useServices().map;
  const markerRef = useRef<MarkerHandle>(null);

  useEffect(() => {
    const speedMPerS = getSpeedMPerS(motion.vessel);
    if (!motion.isGliding || speedMPerS === 0) return;
    const moveMarker = (): void =>
      markerRef.current?.setCoordinate(getVesselCoordinate(motion.vessel, Date.now()));
    const stepMs = (GLIDE_STEP_PT * motion.metersPerPoint * SECOND_MS) / speedMPerS;
    moveMarker();
    const intervalId = setInterval(moveMarker, Math.max(MIN_GLIDE_INTERVAL_MS, stepMs));
    return () => clearInterval(intervalId);
  }, [motion]);

  return (
    <Marker ref={markerRef} coordinate={getVesselCoordinate(motion.vessel, motion.timeMs)} {...markerProps} />
  );
}
