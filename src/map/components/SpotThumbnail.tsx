import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import type { Coordinate } from '@/geometry/coordinates';
import { getZoomForScale } from '@/map/projection';
import { RADII } from '@/ui/metrics';
import { useTheme } from '@/ui/theme';
import { Shoreline } from './Shoreline';

const THUMBNAIL_SPAN_M = 5000;

/** A small square chart of the shore around `coordinate`. */
export function SpotThumbnail({ coordinate, size }: { coordinate: Coordinate; size: number }): ReactElement {
  const theme = useTheme();
  const zoom = getZoomForScale(coordinate, THUMBNAIL_SPAN_M / size);
  return (
    <View aria-hidden style={[styles.frame, { width: size, height: size, backgroundColor: theme.water }]}>
      <Svg width={size} height={size}>
        <Shoreline viewport={{ center: coordinate, zoom, width: size, height: size }} shoreBandPt={6} />
        <Circle
          cx={size / 2}
          cy={size / 2}
          r={5.5}
          fill={theme.label}
          stroke={theme.background}
          strokeWidth={2}
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: RADII.tile, overflow: 'hidden' },
});
