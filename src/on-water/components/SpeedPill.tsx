import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { getVectorLength, type Vector } from '@/on-water/geometry/vectors';
import { FloatingSurface } from '@/ui/FloatingSurface';
import { Text } from '@/ui/Text';
import { useIsLargeText } from '@/ui/useIsLargeText';
import { METERS_PER_SECOND_PER_KNOT } from '@/units/conversions';
import { useUnitFormat } from '@/units/useUnits';
import { MAX_RIDE_FONT_SCALE, SPEED_PILL_HEIGHT } from './ride-metrics';

/** The boat's speed. Fixes come only from the background task, so having one shows that locking is safe. */
export function SpeedPill({ velocity, isCompact }: { velocity: Vector; isCompact: boolean }): ReactElement {
  const speed = useUnitFormat().formatSpeed(getVectorLength(velocity) / METERS_PER_SECOND_PER_KNOT).text;
  const isLargeText = useIsLargeText();
  return (
    <FloatingSurface style={styles.pill}>
      <Text weight="semibold" isTabular numberOfLines={1} maxFontSizeMultiplier={MAX_RIDE_FONT_SCALE}>
        {isCompact || isLargeText ? speed : `${speed} · warnings stay on when locked`}
      </Text>
    </FloatingSurface>
  );
}

const styles = StyleSheet.create({
  pill: { position: 'absolute', height: SPEED_PILL_HEIGHT, paddingHorizontal: 14, justifyContent: 'center' },
});
