import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Schemas } from '@/api/client';
import { formatDayAndTime } from '@/time/time-zones';
import { Button } from '@/ui/Button';
import { joinDetails } from '@/ui/line-breaks';
import { Text } from '@/ui/Text';
import { useUnitFormat } from '@/units/useUnits';
import { describeBuoyReading, describeCorrection } from '@/wind/buoy-text';
import type { WindCursor, WindForecast, WindHour } from '@/wind/wind-hours';
import { WindTable } from './WindTable';

interface ExpertWindProps {
  forecast: WindForecast;
  buoy: Schemas['BuoyReading'] | null;
  hours: WindHour[];
  cursor: WindCursor;
  timeZone: string;
  nowMs: number;
}

export function ExpertWind({
  forecast,
  buoy,
  hours,
  cursor,
  timeZone,
  nowMs,
}: ExpertWindProps): ReactElement {
  const format = useUnitFormat();
  const [hasDetails, setHasDetails] = useState(false);
  const formatTime = (time: string): string => formatDayAndTime(Date.parse(time), timeZone, nowMs);
  const issueTimes = forecast.models.map(({ name, issuedAt }) => `${name} ${formatTime(issuedAt)}`);
  return (
    <>
      <WindTable
        forecast={forecast}
        hours={hours}
        cursor={cursor}
        hasDetails={hasDetails}
        timeZone={timeZone}
      />
      <View style={styles.notes}>
        {buoy && (
          <Text color="labelSecondary">{describeBuoyReading(buoy, formatTime(buoy.time), format)}</Text>
        )}
        <Text variant="footnote" color="labelTertiary">
          {describeCorrection(buoy, hours, timeZone, format)}
        </Text>
        {hasDetails && (
          <Text variant="footnote" color="labelTertiary">
            Issued: {joinDetails(issueTimes)}
          </Text>
        )}
      </View>
      <Button
        isCompact
        variant="secondary"
        icon={hasDetails ? 'chevronUp' : 'chevronDown'}
        label={hasDetails ? 'Hide model details' : 'Show model details'}
        onPress={() => setHasDetails(!hasDetails)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  notes: { gap: 4 },
});
