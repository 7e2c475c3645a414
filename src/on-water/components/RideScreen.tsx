import { useKeepAwake } from 'expo-keep-awake';
import { type ReactElement, useState } from 'react';
import { type LayoutRectangle, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useInterruptionGuard } from '@/on-water/hooks/useInterruptionGuard';
import { useRide } from '@/on-water/hooks/useRide';
import { isPositionLost } from '@/on-water/warnings/active-warnings';
import { useTheme } from '@/ui/theme';
import { Plotter } from './plotter/Plotter';
import { RIDE_MARGIN, SPEED_PILL_HEIGHT } from './ride-metrics';
import { RidePanel } from './RidePanel';
import { RideStatus } from './RideStatus';
import { SpeedPill } from './SpeedPill';
import { getViewControlsWidth, ViewControls } from './ViewControls';

const SIDE_COLUMN_WIDTH = 366;
/** In a smaller gap between the panels, the whole text of the speed pill would reach the view controls. */
const MIN_GAP_FOR_WIDE_PILL = { width: 340, height: 240 };

/** The plotter under its panels. Panels and controls share one flex layout, so none can cover a warning. */
export function RideScreen(): ReactElement {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  useInterruptionGuard();
  const theme = useTheme();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const { state: ride, endRide } = useRide();
  const [gap, setGap] = useState<LayoutRectangle | null>(null);

  const { snapshot, warnings } = ride;
  const isLandscape = width > height;
  const padding = {
    paddingTop: insets.top + RIDE_MARGIN,
    paddingRight: insets.right + RIDE_MARGIN,
    paddingBottom: Math.max(insets.bottom, RIDE_MARGIN),
    paddingLeft: insets.left + RIDE_MARGIN,
  };
  // In landscape the panel is at the left, and the warnings and the gap share the rest.
  const sidePadding = isLandscape && { paddingLeft: padding.paddingLeft + SIDE_COLUMN_WIDTH + 8 };
  const sidePanelStyle = isLandscape && [
    styles.sidePanel,
    { left: padding.paddingLeft, bottom: padding.paddingBottom },
  ];

  return (
    <View style={[styles.screen, padding, sidePadding, { backgroundColor: theme.water }]}>
      {snapshot && gap && (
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
              top: gap.y + SPEED_PILL_HEIGHT,
              right: gap.x + gap.width - getViewControlsWidth(gap.height),
              bottom: gap.y + gap.height,
            }}
            snapshot={snapshot}
            zoneWarning={warnings.zoneWarning}
            isPositionLost={isPositionLost(warnings)}
          />
        </View>
      )}
      <RideStatus ride={ride} />
      <View style={styles.gap} onLayout={({ nativeEvent }) => setGap(nativeEvent.layout)}>
        {snapshot && gap && !isPositionLost(warnings) && (
          <SpeedPill
            velocity={snapshot.boat.velocity}
            isCompact={gap.width < MIN_GAP_FOR_WIDE_PILL.width || gap.height < MIN_GAP_FOR_WIDE_PILL.height}
          />
        )}
        {(!gap || getViewControlsWidth(gap.height) > 0) && <ViewControls />}
      </View>
      <View style={sidePanelStyle}>
        <RidePanel ride={ride} onEnd={endRide} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, gap: 8, overflow: 'hidden' },
  sidePanel: { position: 'absolute', width: SIDE_COLUMN_WIDTH },
  gap: { flex: 1, minHeight: 0, pointerEvents: 'box-none' },
});
