import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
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
const SHIP_LIST_CORNER_HEIGHT = MIN_TOUCH_SIZE + ATTRIBUTION_HEIGHT;

/** Returns the corners that the controls cover on a chart of `size`. */
export function getControlRects({ width, height }: Size): Rect[] {
  const columnWidth = BUTTON_SIZE + CHART_MARGIN;
  return [
    { x: width - columnWidth, y: height - COLUMN_HEIGHT, width: columnWidth, height: COLUMN_HEIGHT },
    {
      x: 0,
      y: height - SHIP_LIST_CORNER_HEIGHT,
      width: SHIP_LIST_BUTTON_WIDTH + CHART_MARGIN,
      height: SHIP_LIST_CORNER_HEIGHT,
    },
  ];
}

/** Returns the height above the controls, for cards at the top left of a chart of `size`. In landscape they clear the buttons on the right. */
export function getHeightAboveControls({ width, height }: Size): number {
  return height - (width > height ? SHIP_LIST_CORNER_HEIGHT : COLUMN_HEIGHT);
}

interface ChartControlsProps {
  shipCount: number;
  onShipListPress: () => void;
  onRecenterPress: () => void;
}

export function ChartControls({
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
  listButton: {
    minHeight: MIN_TOUCH_SIZE,
    paddingLeft: 14,
    paddingRight: 16,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
});
