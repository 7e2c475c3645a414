import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  changeZoomLevel,
  MAX_ZOOM_LEVEL,
  MIN_ZOOM_LEVEL,
  toggleCourseUp,
  usePlotterSettings,
} from '@/on-water/hooks/usePlotterSettings';
import { useServices } from '@/services/services';
import { FloatingSurface } from '@/ui/FloatingSurface';
import { Icon } from '@/ui/Icon';
import { RoundButton } from '@/ui/RoundButton';
import { Text } from '@/ui/Text';
import { Touchable } from '@/ui/Touchable';
import { RIDE_TOUCH_SIZE } from './ride-metrics';

const BUTTON_GAP = 8;

/** Returns the width of the controls once they wrap into `height`, or 0 where they would cover the boat. */
export function getViewControlsWidth(height: number): number {
  if (height >= 3 * RIDE_TOUCH_SIZE + 2 * BUTTON_GAP) return RIDE_TOUCH_SIZE;
  return height >= 2 * RIDE_TOUCH_SIZE + BUTTON_GAP ? 2 * RIDE_TOUCH_SIZE + BUTTON_GAP : 0;
}

/** Orientation and zoom. They are buttons, because a pinch fails with one wet hand. */
export function ViewControls(): ReactElement {
  const { haptics } = useServices();
  const { isCourseUp, zoomLevel } = usePlotterSettings();

  function toggleOrientation(): void {
    haptics.playEffect('selection');
    toggleCourseUp();
  }

  function stepZoom(step: 1 | -1): void {
    haptics.playEffect('selection');
    changeZoomLevel(step);
  }

  return (
    <View style={styles.controls}>
      <FloatingSurface style={styles.round}>
        <Touchable
          role="switch"
          aria-label="Course up"
          aria-checked={isCourseUp}
          onPress={toggleOrientation}
          style={styles.orientation}
        >
          <Icon name={isCourseUp ? 'direction' : 'compass'} size={20} />
          {/* The caption is part of the icon, and already spans its fixed circle. */}
          <Text variant="caption" allowFontScaling={false}>
            {isCourseUp ? 'C up' : 'N up'}
          </Text>
        </Touchable>
      </FloatingSurface>
      <RoundButton
        icon="add"
        label="Zoom in"
        variant="floating"
        size={RIDE_TOUCH_SIZE}
        disabled={zoomLevel === MAX_ZOOM_LEVEL}
        onPress={() => stepZoom(1)}
      />
      <RoundButton
        icon="remove"
        label="Zoom out"
        variant="floating"
        size={RIDE_TOUCH_SIZE}
        disabled={zoomLevel === MIN_ZOOM_LEVEL}
        onPress={() => stepZoom(-1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // The column wraps, so that on a short screen it stays below the warnings.
  controls: {
    flex: 1,
    flexWrap: 'wrap-reverse',
    justifyContent: 'flex-end',
    gap: BUTTON_GAP,
    pointerEvents: 'box-none',
  },
  round: { width: RIDE_TOUCH_SIZE, height: RIDE_TOUCH_SIZE, borderRadius: RIDE_TOUCH_SIZE / 2 },
  orientation: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
