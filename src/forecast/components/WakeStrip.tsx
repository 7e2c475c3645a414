import { clamp, range } from 'es-toolkit';
import type { ReactElement } from 'react';
import { type DimensionValue, StyleSheet, View } from 'react-native';
import { FORECAST_HORIZON_MS, getArrivalTimeMs, type Prediction } from '@/forecast/prediction';
import { getQualityLevel, MAX_QUALITY } from '@/forecast/quality';
import { HOUR_MS, MINUTE_MS } from '@/time/durations';
import { formatLocalTime } from '@/time/time-zones';
import { Text } from '@/ui/Text';
import { useTheme } from '@/ui/theme';
import { formatCount } from '@/units/counts';

const BAR_WIDTH = 7;
const MIN_BAR_HEIGHT = 7;
const MAX_BAR_HEIGHT = 30;
const LABEL_WIDTH = 44;
/** An earlier hour label would touch "Now". */
const FIRST_LABEL_LEAD_MS = 30 * MINUTE_MS;
/** A later hour label would cross the right edge, so it is held back by up to this long. */
const LAST_LABEL_MARGIN_MS = 9 * MINUTE_MS;

interface WakeStripProps {
  predictions: readonly Prediction[];
  nowMs: number;
  timeZone: string;
  /** Enlarges the bars and labels. */
  scale?: number;
}

/** The next three hours, with a bar for each wake: its position is the time and its height the quality. */
export function WakeStrip({ predictions, nowMs, timeZone, scale = 1 }: WakeStripProps): ReactElement {
  const theme = useTheme();
  const getShare = (timeMs: number): number => clamp((timeMs - nowMs) / FORECAST_HORIZON_MS, 0, 1);
  const getOffset = (timeMs: number): DimensionValue => `${getShare(timeMs) * 100}%`;
  const endMs = nowMs + FORECAST_HORIZON_MS;
  const hourTimesMs = range(Math.ceil((nowMs + FIRST_LABEL_LEAD_MS) / HOUR_MS) * HOUR_MS, endMs, HOUR_MS);
  const labelProps = { color: 'labelTertiary', allowFontScaling: false } as const;
  const labelStyle = { fontSize: 12 * scale, lineHeight: 16 * scale };
  const label = `${formatCount(predictions.length, 'wake')} in the next 3 hours`;

  return (
    <View accessible role="img" aria-label={label}>
      <View style={{ height: MAX_BAR_HEIGHT * scale, marginRight: BAR_WIDTH * scale }}>
        {predictions.map((prediction) => (
          <View
            key={prediction.id}
            style={[
              styles.bar,
              prediction.filterReason && styles.filtered,
              {
                left: getOffset(getArrivalTimeMs(prediction)),
                width: BAR_WIDTH * scale,
                height: Math.max(MIN_BAR_HEIGHT, (MAX_BAR_HEIGHT * prediction.quality) / MAX_QUALITY) * scale,
                backgroundColor: theme[getQualityLevel(prediction.quality).color],
              },
            ]}
          />
        ))}
      </View>
      <View style={[styles.axis, { borderColor: theme.separator }]}>
        <Text {...labelProps} style={labelStyle}>
          Now
        </Text>
        {hourTimesMs.map((timeMs) => (
          <Text
            key={timeMs}
            {...labelProps}
            align="center"
            style={[
              labelStyle,
              styles.hour,
              {
                left: getOffset(Math.min(timeMs, endMs - LAST_LABEL_MARGIN_MS)),
                width: LABEL_WIDTH * scale,
                marginLeft: (-LABEL_WIDTH * scale) / 2,
              },
            ]}
          >
            {formatLocalTime(timeMs, timeZone, 'h A')}
          </Text>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { position: 'absolute', bottom: 0, borderRadius: MAX_BAR_HEIGHT },
  filtered: { opacity: 0.3 },
  axis: { borderTopWidth: 1, paddingTop: 4 },
  hour: { position: 'absolute', top: 4 },
});
