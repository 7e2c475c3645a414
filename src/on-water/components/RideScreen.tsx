import { useKeepAwake } from 'expo-keep-awake';
import { type ReactElement, useState } from 'react';
import { type LayoutRectangle, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useInterruptionGuard } from '@/on-water/hooks/useInterruptionGuard';
import { useRide } from '@/on-water/hooks/useRide';
import { isPositionLost } from '@/on-water/warnings/hold-warnings';
import { FloatingSurface } from '@/ui/FloatingSurface';
import { useTheme } from '@/ui/theme';
import { Plotter } from './plotter/Plotter';
import { RIDE_MARGIN, RIDE_TOUCH_SIZE } from './ride-metrics';
import { RideActions } from './RideActions';
import { RideReadouts } from './RideReadouts';
import { RideStatus } from './RideStatus';
import { ViewControls } from './ViewControls';

const SIDE_COLUMN_WIDTH = 366;

/** The plotter under its panels. Panels and controls share one flex layout, so none can cover a warning. */
export function RideScreen(): ReactElement {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  useInterruptionGuard();
  const theme = useTheme();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const ride = useRide();
  const [gap, setGap] = useState<LayoutRectangle | null>(null);

  const { situation, warnings } = ride;
  const isLandscape = width > height;
  const padding = {
    paddingTop: insets.top + RIDE_MARGIN,
    paddingRight: insets.right + RIDE_MARGIN,
    paddingBottom: Math.max(insets.bottom, RIDE_MARGIN),
    paddingLeft: insets.left + RIDE_MARGIN,
  };
  const status = <RideStatus ride={ride} />;
  const panel = (
    <FloatingSurface style={styles.panel}>
      <RideReadouts situation={isPositionLost(warnings) ? null : situation} />
      <RideActions />
    </FloatingSurface>
  );

  return (
    <View style={[styles.screen, isLandscape && styles.row, padding, { backgroundColor: theme.water }]}>
      {situation && gap && (
        <View
          accessible
          role="img"
          aria-label="Plotter of your boat and nearby ships"
          style={StyleSheet.absoluteFill}
        >
          <Plotter
            size={{ width, height }}
            clearArea={{
              left: gap.x,
              top: gap.y,
              right: gap.x + gap.width - RIDE_TOUCH_SIZE,
              bottom: gap.y + gap.height,
            }}
            situation={situation}
            zoneWarning={warnings.zoneWarning}
            isPositionLost={isPositionLost(warnings)}
          />
        </View>
      )}
      {isLandscape ? (
        <View style={styles.sideColumn}>
          {status}
          {panel}
        </View>
      ) : (
        status
      )}
      <View style={styles.gap} onLayout={({ nativeEvent }) => setGap(nativeEvent.layout)}>
        <ViewControls />
      </View>
      {!isLandscape && panel}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, gap: 8, overflow: 'hidden' },
  row: { flexDirection: 'row' },
  sideColumn: { width: SIDE_COLUMN_WIDTH, gap: 8, justifyContent: 'space-between' },
  gap: { flex: 1, minHeight: 0, pointerEvents: 'box-none' },
  panel: { padding: 16, gap: 10 },
});
