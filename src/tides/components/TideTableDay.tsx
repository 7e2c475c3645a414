import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getDayExtremes, type TideDay, type TideTimeline } from '@/tides/tide-timeline';
import { formatBareClockTime, formatLocalTime, getZoneLabel } from '@/time/time-zones';
import { Icon } from '@/ui/Icon';
import { ListGroup } from '@/ui/ListGroup';
import { Text } from '@/ui/Text';
import { useIsLargeText } from '@/ui/useIsLargeText';
import { useUnitFormat } from '@/units/useUnits';
import { AlmanacRow } from './AlmanacRow';

/** The largest scale at which the three columns fit a small phone. */
const MAX_COLUMN_FONT_SCALE = 1.4;

interface TideTableDayProps {
  timeline: TideTimeline;
  day: TideDay;
  isToday: boolean;
}

export function TideTableDay({ timeline, day, isToday }: TideTableDayProps): ReactElement {
  const { formatHeight } = useUnitFormat();
  const isLargeText = useIsLargeText();
  const { timeZone } = timeline;
  const zoneLabel = getZoneLabel((day.startMs + day.endMs) / 2, timeZone);
  const extremes = getDayExtremes(timeline, day);
  return (
    <ListGroup>
      <View style={styles.body}>
        <View accessible role="heading" style={styles.title}>
          <Text variant="row" weight="bold" color={isToday ? 'accent' : 'label'}>
            {isToday ? 'Today' : formatLocalTime(day.startMs, timeZone, 'dddd')}
          </Text>
          <Text color="labelSecondary">
            {formatLocalTime(day.startMs, timeZone, 'MMM D')}
            {zoneLabel && ` · times in ${zoneLabel}`}
          </Text>
        </View>
        {extremes.map(({ timeMs, heightM, isHigh }) => (
          <View key={timeMs} accessible style={styles.extreme}>
            {!isLargeText && (
              <Icon
                name={isHigh ? 'arrowUp' : 'arrowDown'}
                size={16}
                color={isHigh ? 'tide' : 'labelTertiary'}
              />
            )}
            <Text
              color={isHigh ? 'tide' : 'labelSecondary'}
              maxFontSizeMultiplier={MAX_COLUMN_FONT_SCALE}
              style={styles.type}
            >
              {isHigh ? 'High' : 'Low'}
            </Text>
            <Text isTabular align="right" maxFontSizeMultiplier={MAX_COLUMN_FONT_SCALE} style={styles.time}>
              {formatBareClockTime(timeMs, timeZone)}
            </Text>
            <Text
              isTabular
              weight="bold"
              align="right"
              maxFontSizeMultiplier={MAX_COLUMN_FONT_SCALE}
              style={styles.height}
            >
              {formatHeight(heightM).text}
            </Text>
          </View>
        ))}
        {extremes.length === 0 && <Text color="labelSecondary">No high or low on this day</Text>}
      </View>
      <View style={styles.almanac}>
        <AlmanacRow day={day} timeZone={timeZone} />
      </View>
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  body: { gap: 8, paddingHorizontal: 16, paddingVertical: 14 },
  title: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 8,
    alignItems: 'baseline',
    justifyContent: 'space-between',
    marginBottom: 2,
  },
  extreme: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  type: { flex: 3 },
  time: { flex: 6 },
  height: { flex: 5 },
  almanac: { paddingHorizontal: 16, paddingVertical: 10 },
});
