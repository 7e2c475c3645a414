import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { createSpotPins } from '@/chart/chart-pin';
import { ChartMap } from '@/chart/components/ChartMap';
import { DEFAULT_ZOOM, useChart } from '@/chart/hooks/useChart';
import { useHeadlineWake } from '@/chart/hooks/useHeadlineWake';
import { useBoardLayout } from '@/display/hooks/useBoardLayout';
import type { Spot } from '@/spots/spot';
import { useTheme } from '@/ui/theme';

interface DisplayChartProps {
  spot: Spot;
  /** Width of the left edge that fades into the board. */
  fadeWidth?: number;
}

/** A chart that stays on the spot. It fills its parent. */
export function DisplayChart({ spot, fadeWidth = 0 }: DisplayChartProps): ReactElement {
  const theme = useTheme();
  const { scale } = useBoardLayout();
  const wake = useHeadlineWake(spot, true);
  // A small screen shows about as much water as a tablet does.
  const zoom = DEFAULT_ZOOM + Math.log2(Math.min(1, scale));
  const chart = useChart({ center: spot, zoom, insets: { left: fadeWidth / 2 } });

  return (
    <>
      <ChartMap
        chart={chart}
        isInteractive={false}
        coveredLeftWidth={fadeWidth}
        pins={createSpotPins([spot], spot, wake?.quality)}
        headlineMmsi={wake?.mmsi}
        headlinePassDistanceM={wake?.distanceM}
        obstacles={[{ x: 0, y: 0, width: fadeWidth * 0.75, height: Infinity }]}
      />
      {fadeWidth > 0 && (
        <Svg aria-hidden width={fadeWidth} height="100%" style={styles.fade}>
          <Defs>
            <LinearGradient id="displayFade" x1={0} y1={0} x2={1} y2={0}>
              <Stop offset={0.04} stopColor={theme.background} stopOpacity={1} />
              <Stop offset={1} stopColor={theme.background} stopOpacity={0} />
            </LinearGradient>
          </Defs>
          <Rect width="100%" height="100%" fill="url(#displayFade)" />
        </Svg>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  fade: { position: 'absolute', top: 0, bottom: 0, left: -1 },
});
