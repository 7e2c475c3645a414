import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, type TextStyle, useWindowDimensions } from 'react-native';
import { ARRIVING_NOW_TEXT } from '@/forecast/wake-text';
import { formatBareClockTime, getZoneLabel } from '@/time/time-zones';
import { preventLineBreaks } from '@/ui/line-breaks';
import { Text } from '@/ui/Text';
import { useIsLargeText } from '@/ui/useIsLargeText';

// In a narrower window, or with a longer countdown, the time needs smaller type to stay on one line.
const MIN_REGULAR_WIDTH = 375;
const MAX_REGULAR_COUNTDOWN_LENGTH = 'in 59 min'.length;

interface ArrivalTimeProps {
  timeMs: number;
  timeZone: string;
  countdown: string;
  style?: StyleProp<TextStyle>;
}

/** The headline's time and countdown. */
export function ArrivalTime({ timeMs, timeZone, countdown, style }: ArrivalTimeProps): ReactElement {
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
  const timeStyle = [style, isCompact && styles.compactTime];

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

const styles = StyleSheet.create({
  countdown: { fontSize: 19, letterSpacing: -0.2 },
  compactTime: { fontSize: 28, lineHeight: 34, marginVertical: 3 },
  compactCountdown: { fontSize: 16, letterSpacing: -0.4 },
});
