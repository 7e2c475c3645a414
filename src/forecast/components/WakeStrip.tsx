import { clamp, range } from 'es-toolkit';
import type { ReactElement } from 'react';
import { type DimensionValue, StyleSheet, useWindowDimensions, View } from 'react-native';
import { FORECAST_HORIZON_MS, type Prediction } from '@/forecast/prediction';
import { getQualityLevel, MAX_QUALITY } from '@/forecast/quality';
import {
  getStripFraction,
  getTapAreas,
  hasQualityFigure,
  layOutBars,
  type StripBar,
} from '@/forecast/strip-layout';
import { describeWakeStrip } from '@/forecast/wake-text';
import { HOUR_MS, MINUTE_MS } from '@/time/durations';
import { formatLocalTime } from '@/time/time-zones';
import { RADII } from '@/ui/metrics';
import { Text } from '@/ui/Text';
import { useTheme } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';

/** A share of the strip, a little less than the spacing of bars. */
const BAR_WIDTH_FRACTION = 0.02;
const DEFAULT_MAX_BAR_HEIGHT = 42;
/** Keeps a wake of quality 0 visible. */
const MIN_BAR_HEIGHT = 4;
const FIGURE_HEIGHT = 16;
const FIGURE_WIDTH = 24;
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
  /** The height of a bar of quality 10. */
  maxBarHeight?: number;
  /** Enlarges the text. */
  scale?: number;
  /** Receives the wake nearest to a tap. */
  onWakePress?: (prediction: Prediction) => void;
}

function toPercentage(fraction: number): DimensionValue {
  return `${fraction * 100}%`;
}

function getBarHeight(quality: number, maxBarHeight: number): number {
  return MIN_BAR_HEIGHT + ((maxBarHeight - MIN_BAR_HEIGHT) * quality) / MAX_QUALITY;
}

function StripAxis({
  nowMs,
  timeZone,
  scale,
}: Required<Pick<WakeStripProps, 'nowMs' | 'timeZone' | 'scale'>>): ReactElement {
  const theme = useTheme();
  const fontScale = clamp(useWindowDimensions().fontScale, 1, MAX_LABEL_FONT_SCALE);
  const endMs = nowMs + FORECAST_HORIZON_MS;
  const firstHourMs = Math.ceil((nowMs + FIRST_LABEL_LEAD_MS * fontScale) / HOUR_MS) * HOUR_MS;
  const labelWidth = LABEL_WIDTH * scale * fontScale;
  const labelProps = { color: 'labelSecondary', maxFontSizeMultiplier: MAX_LABEL_FONT_SCALE } as const;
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

interface WakeBarProps {
  bar: StripBar;
  hasFigure: boolean;
  maxBarHeight: number;
  scale: number;
}

function WakeBar({ bar, hasFigure, maxBarHeight, scale }: WakeBarProps): ReactElement {
  const theme = useTheme();
  const { quality, filterReason, isPossible, isUnsafe } = bar.prediction;
  const color = isUnsafe ? 'danger' : getQualityLevel(quality).color;
  return (
    <View style={[styles.column, { left: toPercentage(bar.fraction * (1 - BAR_WIDTH_FRACTION)) }]}>
      {hasFigure && (
        <View style={{ width: FIGURE_WIDTH * scale }}>
          <Text
            weight="bold"
            color={color}
            align="center"
            allowFontScaling={false}
            style={{ fontSize: 13 * scale, lineHeight: FIGURE_HEIGHT * scale }}
          >
            {quality}
          </Text>
        </View>
      )}
      <View
        style={[
          styles.bar,
          isPossible && styles.possible,
          filterReason && styles.filtered,
          { height: getBarHeight(quality, maxBarHeight), backgroundColor: theme[color] },
        ]}
      />
    </View>
  );
}

/** The next three hours, with a bar for each wake: its position is the time and its height the quality. */
export function WakeStrip({
  predictions,
  nowMs,
  timeZone,
  maxBarHeight = DEFAULT_MAX_BAR_HEIGHT,
  scale = 1,
  onWakePress,
}: WakeStripProps): ReactElement {
  const bars = layOutBars(predictions, nowMs);
  return (
    <View accessible role="img" aria-label={describeWakeStrip(predictions, timeZone)}>
      <View aria-hidden style={{ height: maxBarHeight + FIGURE_HEIGHT * scale }}>
        {bars.map((bar) => (
          <WakeBar
            key={bar.prediction.id}
            bar={bar}
            hasFigure={hasQualityFigure(bar, bars)}
            maxBarHeight={maxBarHeight}
            scale={scale}
          />
        ))}
      </View>
      <StripAxis nowMs={nowMs} timeZone={timeZone} scale={scale} />
      {/* A screen reader gets the summary here, and each wake from the list on Spot detail. */}
      {onWakePress && (
        <View aria-hidden style={[StyleSheet.absoluteFill, styles.tapAreas]}>
          {getTapAreas(bars).map(({ prediction, width }) => (
            <Touchable
              key={prediction.id}
              testID="wake-tap-area"
              tabIndex={-1}
              style={{ width: toPercentage(width) }}
              onPress={() => onWakePress(prediction)}
            />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { position: 'absolute', bottom: 0, width: toPercentage(BAR_WIDTH_FRACTION), alignItems: 'center' },
  bar: { alignSelf: 'stretch', borderTopLeftRadius: RADII.pill, borderTopRightRadius: RADII.pill },
  possible: { opacity: 0.6 },
  filtered: { opacity: 0.3 },
  axis: { borderTopWidth: 1, paddingTop: 4 },
  hour: { position: 'absolute', top: 4 },
  tapAreas: { flexDirection: 'row' },
});
