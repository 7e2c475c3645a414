import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { describeMoon } from '@/tides/moon';
import type { TideDay } from '@/tides/tide-timeline';
import { formatBareClockTime } from '@/time/time-zones';
import { Icon } from '@/ui/Icon';
import { InlineReading } from '@/ui/InlineReading';
import { useIsLargeText } from '@/ui/useIsLargeText';
import { MoonIcon } from './MoonIcon';

const MIN_FULL_TEXT_WIDTH = 375;

/** A day's sunrise, sunset and moon. */
export function AlmanacRow({ day, timeZone }: { day: TideDay; timeZone: string }): ReactElement {
  const sunrise = day.sunriseMs === null ? 'None' : formatBareClockTime(day.sunriseMs, timeZone);
  const sunset = day.sunsetMs === null ? 'None' : formatBareClockTime(day.sunsetMs, timeZone);
  const { width, fontScale } = useWindowDimensions();
  // With large text the row wraps, which leaves room for the full text again.
  const isLargeText = useIsLargeText();
  const isNarrow = !isLargeText && width / fontScale < MIN_FULL_TEXT_WIDTH;
  const moon = describeMoon(day);
  return (
    <View
      accessible
      aria-label={`Sunrise ${sunrise}, sunset ${sunset}, moon: ${moon.text}`}
      style={styles.row}
    >
      <InlineReading icon={<Icon name="sunrise" size={18} color="warning" />} text={sunrise} />
      <InlineReading icon={<Icon name="sunset" size={18} color="warning" />} text={sunset} />
      <InlineReading icon={<MoonIcon day={day} />} text={isNarrow ? moon.shortText : moon.text} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: 8, rowGap: 4 },
});
