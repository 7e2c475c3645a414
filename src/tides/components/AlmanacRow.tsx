import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { describeMoon } from '@/tides/moon';
import type { TideDay } from '@/tides/tide-timeline';
import { formatClockTime } from '@/time/time-zones';
import { Icon } from '@/ui/Icon';
import { InlineReading } from '@/ui/InlineReading';
import { MoonIcon } from './MoonIcon';

/** A day's sunrise, sunset and moon. */
export function AlmanacRow({ day, timeZone }: { day: TideDay; timeZone: string }): ReactElement {
  const sunrise = day.sunriseMs === null ? 'None' : formatClockTime(day.sunriseMs, timeZone);
  const sunset = day.sunsetMs === null ? 'None' : formatClockTime(day.sunsetMs, timeZone);
  const moon = describeMoon(day);
  return (
    <View accessible aria-label={`Sunrise ${sunrise}, sunset ${sunset}, moon: ${moon}`} style={styles.row}>
      <InlineReading icon={<Icon name="sunrise" size={18} color="warning" />} text={sunrise} />
      <InlineReading icon={<Icon name="sunset" size={18} color="warning" />} text={sunset} />
      <InlineReading icon={<MoonIcon day={day} />} text={moon} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: 8, rowGap: 4 },
});
