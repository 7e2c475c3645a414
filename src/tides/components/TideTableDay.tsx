import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getDayExtremes, type TideDay, type TideTimeline } from '@/tides/tide-timeline';
import { formatClockTime, formatLocalTime } from '@/time/time-zones';
import { Icon } from '@/ui/Icon';
import { ListGroup } from '@/ui/ListGroup';
import { Text } from '@/ui/Text';
import { useUnitFormat } from '@/units/useUnits';
import { AlmanacRow } from './AlmanacRow';

interface TideTableDayProps {
  timeline: TideTimeline;
  day: TideDay;
  isToday: boolean;
}

export function TideTableDay({ timeline, day, isToday }: TideTableDayProps): ReactElement {
  const { formatHeight } = useUnitFormat();
  const { timeZone } = timeline;
  const extremes = getDayExtremes(timeline, day);
  return (
    <ListGroup>
      <View style={styles.body}>
        <View accessible role="heading" style={styles.title}>
          <Text variant="row" weight="bold" color={isToday ? 'accent' : 'label'}>
            {isToday ? 'Today' : formatLocalTime(day.startMs, timeZone, 'dddd')}
          </Text>
          <Text color="labelSecondary">{formatLocalTime(day.startMs, timeZone, 'MMM D')}</Text>
        </View>
        {extremes.map(({ timeMs, heightM, isHigh }) => (
          <View key={timeMs} accessible style={styles.extreme}>
            <Icon
              name={isHigh ? 'arrowUp' : 'arrowDown'}
              size={16}
              color={isHigh ? 'tide' : 'labelTertiary'}
            />
            <Text color={isHigh ? 'tide' : 'labelSecondary'} style={styles.type}>
              {isHigh ? 'High' : 'Low'}
            </Text>
            <Text isTabular align="right" style={styles.time}>
              {formatClockTime(timeMs, timeZone)}
            </Text>
            <Text isTabular weight="bold" align="right" style={styles.height}>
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
  title: { flexDirection: 'row', alignItems: 'baseline', justifyContent: 'space-between', marginBottom: 2 },
  extreme: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  type: { flex: 2 },
  time: { flex: 4 },
  height: { flex: 4 },
  almanac: { paddingHorizontal: 16, paddingVertical: 10 },
});
