import type { ReactElement } from 'react';
import Svg, { G, Line, Rect, Text as SvgText } from 'react-native-svg';
import { getQualityLevel, MAX_QUALITY } from '@/forecast/quality';
import {
  type ForecastDay,
  type ForecastHour,
  getHourSpan,
  getSpanOfHours,
  getWakesInSpan,
  getWindowSpan,
} from '@/planning/week';
import { CurveShape } from '@/tides/components/CurveShape';
import { fitHeights, sliceCurve } from '@/tides/curve-geometry';
import type { TideTimeline } from '@/tides/tide-timeline';
import { formatLocalTime } from '@/time/time-zones';
import { applyOpacity, useTheme } from '@/ui/theme';
import { FONTS } from '@/ui/typography';
import { useUnitFormat } from '@/units/useUnits';
import { getWindLevel } from '@/wind/wind-verdict';

// Vertical positions, in points.
const WAKES_BASE_Y = 74;
const TIDE_BASE_Y = 152;
const WIND_BASE_Y = 220;
export const DAY_PLOT_HEIGHT = 242;
const MAX_WAKE_BAR_HEIGHT = 54;
const MAX_WIND_BAR_HEIGHT = 32;
const FULL_BAR_WIND_KN = 20;
/** A narrower hour leaves no room for a two-digit speed on each. */
const MIN_LABELED_HOUR_WIDTH = 18;
const AXIS_STEP_HOUR_COUNT = 3;

interface DayPlotProps {
  day: ForecastDay;
  /** The hours to draw. */
  hours: ForecastHour[];
  tide: TideTimeline | null | undefined;
  timeZone: string;
  width: number;
}

/** Wakes, tide and wind on one time axis. */
export function DayPlot({ day, hours, tide, timeZone, width }: DayPlotProps): ReactElement {
  const theme = useTheme();
  const units = useUnitFormat();
  const span = getSpanOfHours(hours);
  const pointsPerMs = width / (span.endMs - span.startMs);
  const hourWidth = width / hours.length;
  const getX = (timeMs: number): number => (timeMs - span.startMs) * pointsPerMs;
  const tideCurve = tide && sliceCurve(tide.heightsM, span.startMs, span.endMs);
  const windowSpan = day.bestWindow && getWindowSpan(day.bestWindow);
  const labelProps = { fill: theme.labelSecondary, fontFamily: FONTS.semibold, fontSize: 11 };

  return (
    <Svg width={width} height={DAY_PLOT_HEIGHT}>
      {hours.map(
        ({ time, isDaylight }, index) =>
          !isDaylight && (
            <Rect
              key={time}
              x={index * hourWidth}
              width={hourWidth + 0.5}
              height={WIND_BASE_Y}
              fill={theme.background}
              opacity={0.5}
            />
          ),
      )}
      {windowSpan && (
        <Rect
          x={getX(windowSpan.startMs)}
          width={getX(windowSpan.endMs) - getX(windowSpan.startMs)}
          height={WIND_BASE_Y}
          rx={8}
          fill={theme.accent}
          opacity={0.13}
        />
      )}
      {tideCurve && tideCurve.values.length > 1 && (
        <CurveShape
          curve={tideCurve}
          scale={{
            startMs: span.startMs,
            pointsPerMs,
            ...fitHeights(tideCurve.values, WAKES_BASE_Y + 12, TIDE_BASE_Y - 18),
          }}
          baselineY={TIDE_BASE_Y}
          strokeWidth={2}
        />
      )}
      {[WAKES_BASE_Y, TIDE_BASE_Y].map((y) => (
        <Line key={y} x2={width} y1={y} y2={y} stroke={theme.separator} />
      ))}
      {hours.map((hour, index) => {
        const x = index * hourWidth;
        const shipHeight = Math.min(1, (hour.typicalShips?.count ?? 0) / 4) * MAX_WAKE_BAR_HEIGHT;
        const windHeight = Math.max(
          4,
          Math.min(1, (hour.windKn ?? 0) / FULL_BAR_WIND_KN) * MAX_WIND_BAR_HEIGHT,
        );
        const hasSpeedLabel = hourWidth >= MIN_LABELED_HOUR_WIDTH || index % 2 === 0;
        const { startMs } = getHourSpan(hour);
        const hasAxisLabel =
          index > 0 && Number(formatLocalTime(startMs, timeZone, 'H')) % AXIS_STEP_HOUR_COUNT === 0;
        return (
          <G key={hour.time}>
            <Rect
              x={x + 1}
              y={WAKES_BASE_Y - shipHeight}
              width={hourWidth - 2}
              height={shipHeight}
              rx={3}
              fill={applyOpacity(theme.labelSecondary, 0.16)}
            />
            {hour.windKn !== null && (
              <Rect
                x={x + 2}
                y={WIND_BASE_Y - windHeight}
                width={hourWidth - 4}
                height={windHeight}
                rx={3}
                fill={theme[getWindLevel(hour.windKn).color]}
              />
            )}
            {hour.windKn !== null && hasSpeedLabel && (
              <SvgText
                {...labelProps}
                x={x + hourWidth / 2}
                y={WIND_BASE_Y - windHeight - 4}
                textAnchor="middle"
              >
                {units.formatSpeed(hour.windKn, 0).value}
              </SvgText>
            )}
            {hasAxisLabel && (
              <SvgText {...labelProps} x={x} y={DAY_PLOT_HEIGHT - 4} textAnchor="middle">
                {formatLocalTime(startMs, timeZone, 'h A')}
              </SvgText>
            )}
          </G>
        );
      })}
      {getWakesInSpan(day, span).map(({ passageId, arrivalTime, quality, filterReason }) => {
        const height = Math.max(5, (quality / MAX_QUALITY) * MAX_WAKE_BAR_HEIGHT);
        const fill = theme[filterReason ? 'separator' : getQualityLevel(quality).color];
        return (
          <Rect
            key={passageId}
            x={getX(Date.parse(arrivalTime)) - 2.5}
            y={WAKES_BASE_Y - height}
            width={5}
            height={height}
            rx={2.5}
            fill={fill}
          />
        );
      })}
      <SvgText {...labelProps} x={4} y={13}>
        WAKES
      </SvgText>
      <SvgText {...labelProps} x={4} y={TIDE_BASE_Y - 5}>
        TIDE
      </SvgText>
      <SvgText {...labelProps} x={4} y={TIDE_BASE_Y + 15}>
        WIND
      </SvgText>
    </Svg>
  );
}
