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

const RING_SIZE = 60;
// In a narrower window, or with a longer countdown, the time needs smaller type to stay on one line.
const MIN_REGULAR_WIDTH = 375;
const MAX_REGULAR_COUNTDOWN_LENGTH = 'in 59 min'.length;

interface HeadlineCardProps {
  spot: Spot;
  /** Shown when there is no wake to show, such as the tide. */
  detail?: string | null;
}

/** The chart's answer: when the next wake reaches the selected spot. */
export function HeadlineCard({ spot, detail }: HeadlineCardProps): ReactElement {
  const outlook = useOutlook(spot);
  const units = useUnitFormat();
  const { width: windowWidth } = useWindowDimensions();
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
  const timing = isArriving ? clockTime : formatArrivalWindow(nextWake, timeZone);
  const isCompact = windowWidth < MIN_REGULAR_WIDTH || countdown.length > MAX_REGULAR_COUNTDOWN_LENGTH;
  return (
    <FloatingSurface testID="headline" style={styles.card}>
      <View style={[styles.besideRing, styles.picker]}>
        <SpotPicker spot={spot} variant="inline" />
      </View>
      <Touchable
        accessibilityHint="Opens this spot’s forecast"
        onPress={() => router.push(`/spots/${spot.id}`)}
      >
        <Text
          variant="hero"
          color={isArriving ? 'accent' : 'label'}
          style={[styles.besideRing, isCompact && styles.compactTime]}
        >
          {isArriving ? countdown : clockTime}
          {!isArriving && (
            <Text weight="bold" color="accent" style={isCompact ? styles.compactCountdown : styles.countdown}>
              , {countdown.replaceAll(' ', '\u00A0')}
            </Text>
          )}
        </Text>
        <Text color="labelSecondary" numberOfLines={2} style={styles.description}>
          {describeWake(nextWake, units)} · {isUpdating ? 'Updating…' : timing.replaceAll(' ', '\u00A0')}
        </Text>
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
  picker: { zIndex: 1 },
  besideRing: { marginRight: RING_SIZE + 4 },
  countdown: { fontSize: 19, lineHeight: 40 },
  compactTime: { fontSize: 28 },
  compactCountdown: { fontSize: 16, lineHeight: 40 },
  description: { marginBottom: 6 },
  ring: { position: 'absolute', top: -21, right: 0 },
});
