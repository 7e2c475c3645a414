import { range } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { PLOT_HEIGHT } from '@/tides/chart-layout';
import { getX, getY } from '@/tides/curve-geometry';
import { getDayExtremes } from '@/tides/tide-timeline';
import { HOUR_MS } from '@/time/durations';
import { formatBareClockTime, formatLocalTime } from '@/time/time-zones';
import { Text } from '@/ui/Text';
import { useUnitFormat } from '@/units/useUnits';
import type { TideDayProps } from './TideDayPlot';

const LABEL_WIDTH = 72;
const EXTREME_LABEL_HEIGHT = 28;
const LABEL_GAP = 9;
const AXIS_LABELS: Record<string, string> = { '6': '6 AM', '12': 'Noon', '18': '6 PM' };

/** The text of one day. It is apart from the plot so that a label can cross midnight. */
export function TideDayLabels({ timeline, day, scale }: TideDayProps): ReactElement {
  const { formatHeight } = useUnitFormat();
  const { timeZone } = timeline;
  const getLeft = (timeMs: number): number => getX(scale, timeMs) - LABEL_WIDTH / 2;
  return (
    <>
      {getDayExtremes(timeline, day).map(({ timeMs, heightM, isHigh }) => {
        const top = getY(scale, heightM) + (isHigh ? -LABEL_GAP - EXTREME_LABEL_HEIGHT : LABEL_GAP);
        return (
          <View key={timeMs} style={[styles.label, { left: getLeft(timeMs), top }]}>
            <Text weight="bold" allowFontScaling={false} style={styles.text}>
              {formatHeight(heightM).text}
            </Text>
            <Text color="labelSecondary" allowFontScaling={false} style={styles.text}>
              {formatBareClockTime(timeMs, timeZone)}
            </Text>
          </View>
        );
      })}
      {range(day.startMs, day.endMs, HOUR_MS).map((timeMs) => {
        const isMidnight = timeMs === day.startMs;
        const label = isMidnight
          ? formatLocalTime(timeMs, timeZone, 'ddd D')
          : AXIS_LABELS[formatLocalTime(timeMs, timeZone, 'H')];
        return (
          label !== undefined && (
            <Text
              key={timeMs}
              color={isMidnight ? 'label' : 'labelTertiary'}
              weight={isMidnight ? 'semibold' : 'regular'}
              allowFontScaling={false}
              style={[styles.label, styles.text, { left: getLeft(timeMs), top: PLOT_HEIGHT + 12 }]}
            >
              {label}
            </Text>
          )
        );
      })}
    </>
  );
}

const styles = StyleSheet.create({
  label: { position: 'absolute', width: LABEL_WIDTH },
  text: { fontSize: 12, lineHeight: EXTREME_LABEL_HEIGHT / 2, textAlign: 'center' },
});
