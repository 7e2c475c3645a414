import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Schemas } from '@/api/client';
import { formatCompassPoint } from '@/geometry/compass';
import { formatDayAndTime, formatLocalTime } from '@/time/time-zones';
import { Button } from '@/ui/Button';
import { Text } from '@/ui/Text';
import type { UnitFormat } from '@/units/measurements';
import { useUnitFormat } from '@/units/useUnits';
import type { WindForecast, WindHour } from '@/wind/wind-hours';
import { WindTable } from './WindTable';

interface ExpertWindProps {
  forecast: WindForecast;
  buoy: Schemas['BuoyReading'] | null;
  hours: WindHour[];
  timeZone: string;
  nowMs: number;
}

export function ExpertWind({ forecast, buoy, hours, timeZone, nowMs }: ExpertWindProps): ReactElement {
  const format = useUnitFormat();
  const [hasDetails, setHasDetails] = useState(false);
  const formatTime = (time: string): string => formatDayAndTime(Date.parse(time), timeZone, nowMs);
  const lastCorrectedHour = hours.findLast(({ isCorrected }) => isCorrected);
  const issueTimes = forecast.models.map(({ name, issuedAt }) =>
    `${name} ${formatTime(issuedAt)}`.replaceAll(' ', '\u00A0'),
  );
  return (
    <>
      <WindTable forecast={forecast} hours={hours} hasDetails={hasDetails} timeZone={timeZone} />
      <View style={styles.notes}>
        {buoy && <Text color="labelSecondary">{describeReading(buoy, formatTime(buoy.time), format)}</Text>}
        <Text variant="footnote" color="labelTertiary">
          {lastCorrectedHour && buoy
            ? `It is ${format.formatDistance(buoy.distanceM).text} away and corrects the models through ${formatLocalTime(lastCorrectedHour.timeMs, timeZone, 'h\u00A0A')}. Outlined hours are uncorrected.`
            : 'Uncorrected: no recent buoy reading nearby.'}
        </Text>
        {hasDetails && (
          <Text variant="footnote" color="labelTertiary">
            Issued: {issueTimes.join(' · ')}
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

/** Returns "Buoy WPOW1 read 6 kn SW, gusts 8, at 1:50 PM". */
function describeReading(
  buoy: Schemas['BuoyReading'],
  timeText: string,
  { formatSpeed }: UnitFormat,
): string {
  const direction = buoy.directionDeg === null ? '' : ` ${formatCompassPoint(buoy.directionDeg)}`;
  const gusts = buoy.gustKn === null ? '' : `, gusts ${formatSpeed(buoy.gustKn, 0).value},`;
  return `Buoy ${buoy.id} read ${formatSpeed(buoy.speedKn, 0).text}${direction}${gusts} at ${timeText.replaceAll(' ', '\u00A0')}`;
}

const styles = StyleSheet.create({
  notes: { gap: 4 },
});
