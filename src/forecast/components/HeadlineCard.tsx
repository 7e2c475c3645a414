import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useOutlook } from '@/forecast/hooks/usePredictions';
import { getArrivalTimeMs } from '@/forecast/prediction';
import { ARRIVING_NOW_TEXT, describeWake, formatArrivalWindow, formatCountdown } from '@/forecast/wake-text';
import { SpotPicker } from '@/spots/components/SpotPicker';
import type { Spot } from '@/spots/spot';
import { formatClockTime, getTimeZone } from '@/time/time-zones';
import { FloatingSurface } from '@/ui/FloatingSurface';
import { Text } from '@/ui/Text';
import { Touchable } from '@/ui/Touchable';
import { useUnitFormat } from '@/units/useUnits';
import { NoWakeNotice } from './NoWakeNotice';
import { QualityRing } from './QualityRing';
import { WakeStrip } from './WakeStrip';

const RING_SIZE = 62;
/** Below this window width the time and its countdown need smaller type to share a line. */
const MIN_REGULAR_WIDTH = 375;

interface HeadlineCardProps {
  spot: Spot;
  /** Shown when there is no wake to show, such as the tide. */
  detail?: string | null;
}

/** The chart's answer: when the next wake reaches the selected spot. */
export function HeadlineCard({ spot, detail }: HeadlineCardProps): ReactElement {
  const outlook = useOutlook(spot);
  const units = useUnitFormat();
  const isNarrow = useWindowDimensions().width < MIN_REGULAR_WIDTH;
  const timeZone = getTimeZone(spot);

  if (!outlook.nextWake) {
    return (
      <FloatingSurface testID="headline" style={styles.card}>
        <SpotPicker spot={spot} variant="inline" />
        <NoWakeNotice outlook={outlook} timeZone={timeZone} detail={detail} />
      </FloatingSurface>
    );
  }

  const { nextWake, dueWakes, nowMs, isUpdating } = outlook;
  const countdown = formatCountdown(nextWake, nowMs);
  const isArriving = countdown === ARRIVING_NOW_TEXT;
  const clockTime = formatClockTime(getArrivalTimeMs(nextWake), timeZone);
  return (
    <FloatingSurface testID="headline" style={styles.card}>
      <View style={styles.topLine}>
        <SpotPicker spot={spot} variant="inline" />
        <Text color="labelTertiary">
          {isUpdating ? 'Updating…' : isArriving ? clockTime : formatArrivalWindow(nextWake, timeZone)}
        </Text>
      </View>
      <Touchable
        accessibilityHint="Opens this spot’s forecast"
        onPress={() => router.push(`/spots/${spot.id}`)}
        style={styles.body}
      >
        <View style={styles.besideRing}>
          <Text variant="hero" color={isArriving ? 'accent' : 'label'} style={isNarrow && styles.narrowTime}>
            {isArriving ? countdown : clockTime}
            {!isArriving && (
              <Text
                variant="row"
                weight="bold"
                color="accent"
                style={isNarrow ? styles.narrowCountdown : styles.countdown}
              >
                , {countdown.replaceAll(' ', '\u00A0')}
              </Text>
            )}
          </Text>
          <Text color="labelSecondary" numberOfLines={2}>
            {describeWake(nextWake, units)}
          </Text>
        </View>
        <WakeStrip predictions={dueWakes} nowMs={nowMs} timeZone={timeZone} />
        <View style={styles.ring}>
          <QualityRing quality={nextWake.quality} size={RING_SIZE} />
        </View>
      </Touchable>
    </FloatingSurface>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 16, paddingTop: 14, paddingBottom: 12 },
  topLine: { flexDirection: 'row', alignItems: 'center', gap: 8, marginRight: RING_SIZE + 4, zIndex: 1 },
  body: { gap: 6 },
  besideRing: { marginRight: RING_SIZE + 4 },
  countdown: { fontSize: 19, lineHeight: 40 },
  narrowTime: { fontSize: 27, lineHeight: 32 },
  narrowCountdown: { fontSize: 15, lineHeight: 32 },
  ring: { position: 'absolute', top: -10, right: 0 },
});
