import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useOutlook } from '@/forecast/hooks/usePredictions';
import { getArrivalTimeMs, type Prediction } from '@/forecast/prediction';
import { ARRIVING_NOW_TEXT, describeWake, formatArrivalWindow, formatCountdown } from '@/forecast/wake-text';
import { MAX_OVERLAY_FONT_SCALE } from '@/map/overlay-text';
import { SpotPicker } from '@/spots/components/SpotPicker';
import type { Spot } from '@/spots/spot';
import { formatBareClockTime, formatClockTime, getTimeZone, getZoneLabel } from '@/time/time-zones';
import { FloatingSurface } from '@/ui/FloatingSurface';
import { preventLineBreaks } from '@/ui/line-breaks';
import { Text } from '@/ui/Text';
import { Touchable } from '@/ui/Touchable';
import { useIsLargeText } from '@/ui/useIsLargeText';
import { useUnitFormat } from '@/units/useUnits';
import { NoWakeNotice } from './NoWakeNotice';
import { QualityRing } from './QualityRing';
import { WakeStrip } from './WakeStrip';

const RING_SIZE = 60;
// In a narrower window, or with a longer countdown, the time needs smaller type to stay on one line.
const MIN_REGULAR_WIDTH = 375;
const MAX_REGULAR_COUNTDOWN_LENGTH = 'in 59 min'.length;

interface ArrivalTimeProps {
  timeMs: number;
  timeZone: string;
  countdown: string;
}

function ArrivalTime({ timeMs, timeZone, countdown }: ArrivalTimeProps): ReactElement {
  const zoneLabel = getZoneLabel(timeMs, timeZone);
  const clockTime = (
    <>
      {formatBareClockTime(timeMs, timeZone)}
      {zoneLabel && (
        <Text variant="footnote" weight="semibold" color="labelSecondary">{` ${zoneLabel}`}</Text>
      )}
    </>
  );
  const { width: windowWidth } = useWindowDimensions();
  const isLargeText = useIsLargeText();
  const isCompact =
    zoneLabel !== null || windowWidth < MIN_REGULAR_WIDTH || countdown.length > MAX_REGULAR_COUNTDOWN_LENGTH;
  const timeStyle = [styles.besideRing, isCompact && styles.compactTime];

  if (countdown === ARRIVING_NOW_TEXT) {
    return (
      <Text variant="hero" color="accent" style={timeStyle}>
        {countdown}
      </Text>
    );
  }
  if (isLargeText) {
    return (
      <>
        <Text variant="hero" style={timeStyle}>
          {clockTime}
        </Text>
        <Text variant="row" weight="bold" color="accent">
          {countdown}
        </Text>
      </>
    );
  }
  return (
    <Text variant="hero" style={timeStyle}>
      {clockTime}
      <Text weight="bold" color="accent" style={isCompact ? styles.compactCountdown : styles.countdown}>
        , {preventLineBreaks(countdown)}
      </Text>
    </Text>
  );
}

interface NextWakeProps {
  spot: Spot;
  outlook: { nextWake: Prediction; dueWakes: Prediction[]; nowMs: number; isUpdating: boolean };
}

function NextWake({ spot, outlook: { nextWake, dueWakes, nowMs, isUpdating } }: NextWakeProps): ReactElement {
  const units = useUnitFormat();
  const timeZone = getTimeZone(spot);
  const countdown = formatCountdown(nextWake, nowMs);
  const clockTime = formatClockTime(getArrivalTimeMs(nextWake), timeZone);
  const timing = countdown === ARRIVING_NOW_TEXT ? clockTime : formatArrivalWindow(nextWake, timeZone);
  return (
    <Touchable
      accessibilityHint="Opens this spot’s forecast"
      onPress={() => router.push(`/spots/${spot.id}`)}
    >
      <ArrivalTime timeMs={getArrivalTimeMs(nextWake)} timeZone={timeZone} countdown={countdown} />
      <Text color="labelSecondary" maxFontSizeMultiplier={MAX_OVERLAY_FONT_SCALE} style={styles.description}>
        {describeWake(nextWake, units)} · {isUpdating ? 'Updating…' : preventLineBreaks(timing)}
      </Text>
      <WakeStrip predictions={dueWakes} nowMs={nowMs} timeZone={timeZone} />
      <View style={styles.ring}>
        <QualityRing quality={nextWake.quality} size={RING_SIZE} />
      </View>
    </Touchable>
  );
}

interface HeadlineCardProps {
  spot: Spot;
  /** Shown when there is no wake to show, such as the tide. */
  detail?: string | null;
}

/** The chart's answer: when the next wake reaches the selected spot. */
export function HeadlineCard({ spot, detail }: HeadlineCardProps): ReactElement {
  const outlook = useOutlook(spot);
  // With large text, a last forecast and the banner under it take the room that the detail needs.
  const isDetailHidden = useIsLargeText() && outlook.reason !== 'allFiltered' && outlook.dueWakes.length > 0;
  return (
    <FloatingSurface testID="headline" style={styles.card}>
      <View style={[styles.picker, outlook.nextWake && styles.besideRing]}>
        <SpotPicker spot={spot} variant="inline" />
      </View>
      {outlook.nextWake ? (
        <NextWake spot={spot} outlook={outlook} />
      ) : (
        <NoWakeNotice
          outlook={outlook}
          timeZone={getTimeZone(spot)}
          detail={isDetailHidden ? null : detail}
          maxFontScale={MAX_OVERLAY_FONT_SCALE}
        />
      )}
    </FloatingSurface>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 16, paddingTop: 14, paddingBottom: 12 },
  picker: { zIndex: 1 },
  besideRing: { marginRight: RING_SIZE + 4 },
  countdown: { fontSize: 19, letterSpacing: -0.2 },
  compactTime: { fontSize: 28, lineHeight: 34, marginVertical: 3 },
  compactCountdown: { fontSize: 16, letterSpacing: -0.4 },
  description: { marginTop: 2, marginBottom: 6 },
  ring: { position: 'absolute', top: -21, right: 0 },
});
