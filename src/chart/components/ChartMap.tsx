import { type ReactElement, useState } from 'react';
import { type LayoutChangeEvent, StyleSheet, View } from 'react-native';
import { FerryRoutesLayer } from '@/ferries/components/FerryRoutesLayer';
import type { Coordinate } from '@/geometry/coordinates';
import { getMetersPerPoint, getViewportBounds, type Viewport } from '@/map/projection';
import type { BoundingBox } from '@/services/map';
import { useServices } from '@/services/services';
import { useTheme } from '@/ui/theme';
import { LanesLayer } from './LanesLayer';
import { PredictedRouteLayer } from './PredictedRouteLayer';
import { SymbolsLayer, type SymbolsProps } from './SymbolsLayer';

interface ChartMapProps extends SymbolsProps {
  isInteractive?: boolean;
  coveredLeftWidth?: number;
  onLongPress?: (coordinate: Coordinate) => void;
}

/** The map with its lanes, ferry routes, ships and pins. It fills its parent, and `chart` comes from `useChart`. */
export function ChartMap(props: ChartMapProps): ReactElement {
  const theme = useTheme();
  const { viewport, dataBounds, setSize } = props.chart;

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A screen behind another can report no size.
    if (layout.width > 0 && layout.height > 0) setSize({ width: layout.width, height: layout.height });
  }

  return (
    <View
      testID="chart"
      style={[StyleSheet.absoluteFill, { backgroundColor: theme.water }]}
      onLayout={handleLayout}
    >
      {viewport && dataBounds && <SizedChartMap {...props} viewport={viewport} dataBounds={dataBounds} />}
    </View>
  );
}

function SizedChartMap({
  isInteractive = true,
  coveredLeftWidth = 0,
  onLongPress,
  ...symbolsProps
}: ChartMapProps & { viewport: Viewport; dataBounds: BoundingBox }): ReactElement {
  const { MapView } = useServices().map;
  const { chart, viewport, dataBounds, selectedMmsi, headlineMmsi } = symbolsProps;
  const { setMap, setVisibleBounds, traffic, isActive } = chart;
  const [initialBounds] = useState(() => getViewportBounds(viewport));
  const routeMmsi = traffic.isCurrent ? (selectedMmsi ?? headlineMmsi) : null;

  return (
    <MapView
      ref={setMap}
      initialBounds={initialBounds}
      isInteractive={isInteractive}
      size={viewport}
      coveredLeftWidth={coveredLeftWidth}
      onBoundsChange={setVisibleBounds}
      onLongPress={onLongPress}
    >
      <LanesLayer bounds={dataBounds} metersPerPoint={getMetersPerPoint(viewport)} />
      <FerryRoutesLayer bounds={dataBounds} />
      {typeof routeMmsi === 'number' && <PredictedRouteLayer mmsi={routeMmsi} isActive={isActive} />}
      <SymbolsLayer {...symbolsProps} />
    </MapView>
  );
}
