import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePredictions } from '@/forecast/hooks/usePredictions';
import { getCurrentWakes } from '@/forecast/outlook';
import { getArrivalTimeMs } from '@/forecast/prediction';
import type { Spot } from '@/spots/spot';
import { type CurveScale, getX, getY } from '@/tides/curve-geometry';
import { getCurveValue, type TideTimeline } from '@/tides/tide-timeline';
import { selectMarkedWakes } from '@/tides/wake-marks';
import { MINUTE_MS } from '@/time/durations';
import { useNow } from '@/time/useNow';
import { useTheme } from '@/ui/theme';

const DOT_SIZE = 10;
const MIN_DOT_SPACING = DOT_SIZE + 2;
const POINTER_SIZE = 5;

interface TideMarksProps {
  spot: Spot;
  timeline: TideTimeline;
  scale: CurveScale;
}

/** Marks the present, and the wakes that are due at the spot, on the curve. */
export function TideMarks({ spot, timeline, scale }: TideMarksProps): ReactElement {
  const theme = useTheme();
  const nowMs = useNow(MINUTE_MS);
  const forecast = usePredictions(spot);
  const wakes = selectMarkedWakes(getCurrentWakes(forecast, nowMs), MIN_DOT_SPACING / scale.pointsPerMs);
  return (
    <>
      <View
        style={[styles.nowPointer, { left: getX(scale, nowMs) - POINTER_SIZE, borderTopColor: theme.accent }]}
      />
      {wakes.map((wake) => {
        const timeMs = getArrivalTimeMs(wake);
        const heightM = getCurveValue(timeline.heightsM, timeMs);
        if (heightM === null) return null;
        const position = {
          left: getX(scale, timeMs) - DOT_SIZE / 2,
          top: getY(scale, heightM) - DOT_SIZE / 2,
        };
        return (
          <View
            key={wake.id}
            style={[styles.dot, position, { backgroundColor: theme.accent, borderColor: theme.background }]}
          />
        );
      })}
    </>
  );
}

const styles = StyleSheet.create({
  nowPointer: { position: 'absolute', top: 0, borderWidth: POINTER_SIZE, borderColor: 'transparent' },
  dot: {
    position: 'absolute',
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: DOT_SIZE / 2,
    borderWidth: 1.5,
  },
});
