import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { DETAIL_ZOOM } from '@/chart/hooks/useChart';
import { SCALE_BAR_MAX_SIZE, ScaleBar } from '@/map/components/ScaleBar';
import { getMetersPerPoint, type Insets, type Viewport } from '@/map/projection';
import type { Rect, Size } from '@/services/map';
import { FloatingSurface } from '@/ui/FloatingSurface';
import { Icon } from '@/ui/Icon';
import { MIN_TOUCH_SIZE } from '@/ui/metrics';
import { RoundButton } from '@/ui/RoundButton';
import { Text } from '@/ui/Text';
import { Touchable } from '@/ui/Touchable';
import { formatCount } from '@/units/counts';

export const CHART_MARGIN = 12;
const BUTTON_SIZE = 48;
const BUTTON_GAP = 8;
const BUTTON_COUNT = 3;
/** The map provider's logo and legal link sit in the bottom left corner and must stay visible. */
const ATTRIBUTION_HEIGHT = 34;
const SHIP_LIST_BUTTON_WIDTH = 130;
/** A larger label would cover the chart and outgrow the corner that map labels avoid. */
const MAX_LABEL_FONT_SCALE = 1.3;
const COLUMN_HEIGHT = BUTTON_COUNT * (BUTTON_SIZE + BUTTON_GAP) + CHART_MARGIN;
const COLUMN_WIDTH = BUTTON_SIZE + CHART_MARGIN;
const SCALE_BAR_RIGHT = COLUMN_WIDTH + BUTTON_GAP;
const SHIP_LIST_CORNER_HEIGHT = MIN_TOUCH_SIZE + ATTRIBUTION_HEIGHT;

/** Returns the areas that the status bar, a notch, the controls and the scale cover. */
export function getControlRects({ width, height, zoom }: Viewport, safeArea: Insets): Rect[] {
  function getBottomRightRect(rectWidth: number, rectHeight: number): Rect {
    return {
      x: width - safeArea.right - rectWidth,
      y: height - rectHeight,
      width: rectWidth,
      height: rectHeight,
    };
  }

  const scaleRect = getBottomRightRect(
    SCALE_BAR_RIGHT + SCALE_BAR_MAX_SIZE.width,
    ATTRIBUTION_HEIGHT + SCALE_BAR_MAX_SIZE.height,
  );
  return [
    { x: 0, y: 0, width, height: safeArea.top },
    { x: 0, y: 0, width: safeArea.left, height },
    { x: width - safeArea.right, y: 0, width: safeArea.right, height },
    getBottomRightRect(COLUMN_WIDTH, COLUMN_HEIGHT),
    {
      x: safeArea.left,
      y: height - SHIP_LIST_CORNER_HEIGHT,
      width: SHIP_LIST_BUTTON_WIDTH + CHART_MARGIN,
      height: SHIP_LIST_CORNER_HEIGHT,
    },
    ...(zoom >= DETAIL_ZOOM ? [scaleRect] : []),
  ];
}

/** Returns the height above the controls, for cards at the top left of a chart of `size`. In landscape they clear the buttons on the right. */
export function getHeightAboveControls({ width, height }: Size): number {
  return height - (width > height ? SHIP_LIST_CORNER_HEIGHT : COLUMN_HEIGHT);
}

interface ChartControlsProps {
  viewport: Viewport | null;
  shipCount: number;
  onShipListPress: () => void;
  onRecenterPress: () => void;
}

export function ChartControls({
  viewport,
  shipCount,
  onShipListPress,
  onRecenterPress,
}: ChartControlsProps): ReactElement {
  const insets = useSafeAreaInsets();
  const shipCountText = formatCount(shipCount, 'ship');
  return (
    <>
      {shipCount > 0 && (
        <FloatingSurface style={[styles.list, { left: insets.left + CHART_MARGIN }]}>
          <Touchable
            aria-label={`List the ${shipCountText} in view`}
            onPress={onShipListPress}
            style={styles.listButton}
          >
            <Icon name="list" size={18} color="labelSecondary" />
            <Text weight="semibold" maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}>
              {shipCountText}
            </Text>
          </Touchable>
        </FloatingSurface>
      )}
      {viewport && viewport.zoom >= DETAIL_ZOOM && (
        <View style={[styles.scale, { right: insets.right + SCALE_BAR_RIGHT }]}>
          <ScaleBar metersPerPoint={getMetersPerPoint(viewport)} />
        </View>
      )}
      <View style={[styles.column, { right: insets.right + CHART_MARGIN }]}>
        <RoundButton
          variant="floating"
          size={BUTTON_SIZE}
          icon="ship"
          label="On-water mode"
          onPress={() => router.push('/on-water')}
        />
        <RoundButton
          variant="floating"
          size={BUTTON_SIZE}
          icon="recenter"
          label="Recenter the chart"
          onPress={onRecenterPress}
        />
        <RoundButton
          variant="accent"
          size={BUTTON_SIZE}
          icon="add"
          label="New pin"
          onPress={() => router.push('/new-spot')}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  column: { position: 'absolute', bottom: CHART_MARGIN + 4, gap: BUTTON_GAP },
  list: { position: 'absolute', bottom: ATTRIBUTION_HEIGHT },
  scale: { position: 'absolute', bottom: ATTRIBUTION_HEIGHT, pointerEvents: 'none' },
  listButton: {
    minHeight: MIN_TOUCH_SIZE,
    paddingLeft: 14,
    paddingRight: 16,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
});
