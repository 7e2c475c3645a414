import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Schemas } from '@/api/client';
import { HOUR_MS } from '@/time/durations';
import { formatClockHour, formatLocalTime } from '@/time/time-zones';
import { Text } from '@/ui/Text';
import { UNCORRECTED_NOTE } from '@/wind/buoy-text';
import { useWindView } from '@/wind/hooks/useWindView';
import { getWindHours, type WindCursor, type WindForecast, type WindHour } from '@/wind/wind-hours';
import { BeginnerWind } from './BeginnerWind';
import { ExpertWind } from './ExpertWind';

interface WindCardBodyProps {
  forecast: WindForecast;
  buoy: Schemas['BuoyReading'] | null;
  /** From the present hour on. */
  hours: WindHour[];
  cursor: WindCursor;
  timeZone: string;
  nowMs: number;
}

/** The wind under the cursor, in the rider's view. */
export function WindCardBody({
  forecast,
  buoy,
  hours,
  cursor,
  timeZone,
  nowMs,
}: WindCardBodyProps): ReactElement {
  const view = useWindView();
  const { hourMs } = cursor;
  const isPast = hourMs !== null && hourMs + HOUR_MS <= nowMs;
  const isFuture = hourMs !== null && hourMs > nowMs;
  const cursorHours = isFuture ? getWindHours(forecast, hourMs) : hours;
  const [firstHour] = cursorHours;
  const formatHour = (timeMs: number): string =>
    `${formatLocalTime(timeMs, timeZone, 'ddd, MMM D')} · ${formatClockHour(timeMs, timeZone)}`;

  if (isPast || !firstHour) {
    return (
      <View accessible style={styles.notice}>
        <Text variant="row" align="center">
          No wind for {formatHour(hourMs ?? nowMs)}
        </Text>
        <Text color="labelSecondary" align="center">
          The forecast runs from now to{' '}
          {formatLocalTime(hours.at(-1)?.timeMs ?? nowMs, timeZone, 'ddd, MMM D')}.
        </Text>
      </View>
    );
  }
  if (view === 'expert') {
    return (
      <ExpertWind
        forecast={forecast}
        buoy={buoy}
        hours={hours}
        cursor={cursor}
        timeZone={timeZone}
        nowMs={nowMs}
      />
    );
  }
  return (
    <>
      <BeginnerWind
        firstHour={firstHour}
        hours={cursorHours}
        caption={isFuture ? formatHour(hourMs) : null}
        timeZone={timeZone}
      />
      {!isFuture && !firstHour.isCorrected && (
        <Text variant="footnote" color="labelTertiary">
          {UNCORRECTED_NOTE}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // About the height of the forecast, so that the page does not jump when the cursor leaves it.
  notice: { minHeight: 156, justifyContent: 'center', gap: 4 },
});
