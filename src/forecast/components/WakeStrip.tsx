import { clamp, range } from 'es-toolkit';
import type { ReactElement } from 'react';
import { type DimensionValue, StyleSheet, useWindowDimensions, View } from 'react-native';
import { FORECAST_HORIZON_MS, type Prediction } from '@/forecast/prediction';
import { getQualityLevel, MAX_QUALITY } from '@/forecast/quality';
import { getStripFraction, layOutBars } from '@/forecast/strip-layout';
import { describeWakeStrip } from '@/forecast/wake-text';
import { HOUR_MS, MINUTE_MS } from '@/time/durations';
import { formatLocalTime } from '@/time/time-zones';
import { Text } from '@/ui/Text';
import { useTheme } from '@/ui/theme';

const BAR_WIDTH = 6;
const MIN_BAR_HEIGHT = 6;
const MAX_BAR_HEIGHT = 30;
const LABEL_WIDTH = 44;
/** Larger hour labels would touch each other on a 320 pt screen. */
const MAX_LABEL_FONT_SCALE = 1.3;
/** An earlier hour label would touch "Now". */
const FIRST_LABEL_LEAD_MS = 32 * MINUTE_MS;
/** A later hour label would cross the right edge, so it moves left by up to this long. */
const LAST_LABEL_MARGIN_MS = 10 * MINUTE_MS;

interface WakeStripProps {
  predictions: readonly Prediction[];
  nowMs: number;
  timeZone: string;
  /** Enlarges the bars and labels. */
  scale?: number;
}

function toPercentage(fraction: number): DimensionValue {
  return `${fraction * 100}%`;
}

function getBarHeight(quality: number): number {
  return MIN_BAR_HEIGHT + ((MAX_BAR_HEIGHT - MIN_BAR_HEIGHT) * quality) / MAX_QUALITY;
}

function StripAxis({ nowMs, timeZone, scale }: Required<Omit<WakeStripProps, 'predictions'>>): ReactElement {
  const theme = useTheme();
  const fontScale = clamp(useWindowDimensions().fontScale, 1, MAX_LABEL_FONT_SCALE);
  const endMs = nowMs + FORECAST_HORIZON_MS;
  const firstHourMs = Math.ceil((nowMs + FIRST_LABEL_LEAD_MS * fontScale) / HOUR_MS) * HOUR_MS;
  const labelWidth = LABEL_WIDTH * scale * fontScale;
  const labelProps = { color: 'labelTertiary', maxFontSizeMultiplier: MAX_LABEL_FONT_SCALE } as const;
  const labelStyle = { fontSize: 12 * scale, lineHeight: 16 * scale };

  function getLabelOffset(timeMs: number): DimensionValue {
    return toPercentage(getStripFraction(Math.min(timeMs, endMs - LAST_LABEL_MARGIN_MS * fontScale), nowMs));
  }

  return (
    <View style={[styles.axis, { borderColor: theme.separator }]}>
      <Text {...labelProps} style={labelStyle}>
        Now
      </Text>
      {range(firstHourMs, endMs, HOUR_MS).map((timeMs) => (
        <Text
          key={timeMs}
          {...labelProps}
          align="center"
          style={[
            labelStyle,
            styles.hour,
            { left: getLabelOffset(timeMs), width: labelWidth, marginLeft: -labelWidth / 2 },
          ]}
        >
          {formatLocalTime(timeMs, timeZone, 'h A')}
        </Text>
      ))}
    </View>
  );
}

/** The next three hours, with a bar for each wake: its position is the time and its height the quality. */
export function WakeStrip({ predictions, nowMs, timeZone, scale = 1 }: WakeStripProps): ReactElement {
  const theme = useTheme();
  return (
    <View accessible role="img" aria-label={describeWakeStrip(predictions, timeZone)}>
      <View style={{ height: MAX_BAR_HEIGHT * scale, marginRight: BAR_WIDTH * scale }}>
        {layOutBars(predictions, nowMs).map(
          ({ prediction: { id, quality, filterReason, isPossible, isUnsafe }, fraction }) => (
            <View
              key={id}
              style={[
                styles.bar,
                isPossible && styles.possible,
                filterReason && styles.filtered,
                {
                  left: toPercentage(fraction),
                  width: BAR_WIDTH * scale,
                  height: getBarHeight(quality) * scale,
                  backgroundColor: theme[isUnsafe ? 'danger' : getQualityLevel(quality).color],
                },
              ]}
            />
          ),
        )}
      </View>
      <StripAxis nowMs={nowMs} timeZone={timeZone} scale={scale} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { position: 'absolute', bottom: 0, borderRadius: MAX_BAR_HEIGHT },
  possible: { opacity: 0.6 },
  filtered: { opacity: 0.3 },
  axis: { borderTopWidth: 1, paddingTop: 4 },
  hour: { position: 'absolute', top: 4 },
});
