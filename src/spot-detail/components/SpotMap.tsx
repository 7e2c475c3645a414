import { useIsFocused } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import type { Prediction } from '@/forecast/prediction';
import { Shoreline } from '@/map/components/Shoreline';
import { getZoomForScale, type Viewport } from '@/map/projection';
import { showSpotOnChart } from '@/spot-detail/show-on-chart';
import type { Spot } from '@/spots/spot';
import { useTheme } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';
import { SpotMapShips } from './SpotMapShips';

const MAP_HEIGHT = 148;
/** Half the height of the map spans 3.6 km, where a ship at 18 kn is as its wake arrives 1.5 km from its track. */
const METERS_PER_POINT = 48;

/** The water around the pin, with the ships that are making a wake. It opens the chart. */
export function SpotMap({ spot, wake }: { spot: Spot; wake: Prediction | undefined }): ReactElement {
  const theme = useTheme();
  const isFocused = useIsFocused();
  const [width, setWidth] = useState(0);
  const viewport: Viewport = {
    center: spot,
    zoom: getZoomForScale(spot, METERS_PER_POINT),
    width,
    height: MAP_HEIGHT,
  };
  const center = { cx: width / 2, cy: MAP_HEIGHT / 2 };
  return (
    <Touchable
      aria-label="Map of the pin"
      accessibilityHint="Opens the chart"
      style={[styles.map, { backgroundColor: theme.water }]}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      onPress={() => showSpotOnChart(spot.id)}
    >
      {width > 0 && (
        <Svg width={width} height={MAP_HEIGHT} style={StyleSheet.absoluteFill}>
          <SpotMapShips viewport={viewport} wake={wake} isActive={isFocused}>
            <Shoreline viewport={viewport} shoreBandPt={8} />
          </SpotMapShips>
          <Circle {...center} r={13} fill={theme.accent} fillOpacity={0.25} />
          <Circle {...center} r={6} fill={theme.accent} stroke={theme.background} strokeWidth={1.5} />
        </Svg>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  map: { height: MAP_HEIGHT },
});
