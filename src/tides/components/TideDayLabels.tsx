import { range } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { PLOT_HEIGHT } from '@/tides/chart-layout';
import { getY } from '@/tides/curve-geometry';
import { getDayExtremes } from '@/tides/tide-timeline';
import { HOUR_MS } from '@/time/durations';
import { formatBareClockTime, formatLocalTime } from '@/time/time-zones';
import { Text } from '@/ui/Text';
import { useUnitFormat } from '@/units/useUnits';
import { CurveLabel, type CurveViewport } from './CurveLabel';
import type { TideDayProps } from './TideDayPlot';

const EXTREME_LABEL_HEIGHT = 28;
const LABEL_GAP = 9;
const AXIS_LABELS: Record<string, string> = { '6': '6 AM', '12': 'Noon', '18': '6 PM' };

/** The text of one day. It is apart from the plot so that a label can cross midnight. */
export function TideDayLabels({
  timeline,
  day,
  scale,
  viewport,
}: TideDayProps & { viewport: CurveViewport }): ReactElement {
  const { formatHeight } = useUnitFormat();
  const { timeZone } = timeline;
  return (
    <>
      {getDayExtremes(timeline, day).map(({ timeMs, heightM, isHigh }) => {
        const top = getY(scale, heightM) + (isHigh ? -LABEL_GAP - EXTREME_LABEL_HEIGHT : LABEL_GAP);
        return (
          <CurveLabel key={timeMs} timeMs={timeMs} top={top} scale={scale} viewport={viewport}>
            <Text weight="bold" allowFontScaling={false} style={styles.text}>
              {formatHeight(heightM).text}
            </Text>
            <Text color="labelSecondary" allowFontScaling={false} style={styles.text}>
              {formatBareClockTime(timeMs, timeZone)}
            </Text>
          </CurveLabel>
        );
      })}
      {range(day.startMs, day.endMs, HOUR_MS).map((timeMs) => {
        const isMidnight = timeMs === day.startMs;
        const label = isMidnight
          ? formatLocalTime(timeMs, timeZone, 'ddd D')
          : AXIS_LABELS[formatLocalTime(timeMs, timeZone, 'H')];
        return (
          label !== undefined && (
            <CurveLabel key={timeMs} timeMs={timeMs} top={PLOT_HEIGHT + 12} scale={scale} viewport={viewport}>
              <Text
                color={isMidnight ? 'label' : 'labelTertiary'}
                weight={isMidnight ? 'semibold' : 'regular'}
                allowFontScaling={false}
                style={styles.text}
              >
                {label}
              </Text>
            </CurveLabel>
          )
        );
      })}
    </>
  );
}

const styles = StyleSheet.create({
  text: { fontSize: 12, lineHeight: EXTREME_LABEL_HEIGHT / 2, textAlign: 'center' },
});
