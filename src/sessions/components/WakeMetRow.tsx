import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Schemas } from '@/api/client';
import { formatClockTime } from '@/time/time-zones';
import { joinDetails } from '@/ui/line-breaks';
import { Text } from '@/ui/Text';
import { useIsLargeText } from '@/ui/useIsLargeText';
import { METERS_PER_FOOT } from '@/units/conversions';
import { useUnitFormat } from '@/units/useUnits';
import { formatVesselName } from '@/vessels/vessel-labels';

/** Past this a range reads better in the unit for distances. */
const MAX_SHORT_RANGE_M = 900;

/** Fills a tablet's screen under the summary's map. */
export const INITIAL_WAKE_ROW_COUNT = 12;

interface WakeMetRowProps {
  wake: Schemas['PublicWake'] & { minDistanceFt?: number | null };
  /** The session's zone, also for a wake that was met across a border. */
  timeZone: string;
  trailing: ReactNode;
  note?: ReactNode;
}

export function WakeMetRow({ wake, timeZone, trailing, note }: WakeMetRowProps): ReactElement {
  const { formatHeight, formatLength, formatDistance } = useUnitFormat();
  const isLargeText = useIsLargeText();
  const { minDistanceFt = null } = wake;
  const details = [formatClockTime(Date.parse(wake.time), timeZone), formatHeight(wake.heightM).text];
  if (minDistanceFt !== null) {
    const minDistanceM = minDistanceFt * METERS_PER_FOOT;
    details.push(
      `${(minDistanceM > MAX_SHORT_RANGE_M ? formatDistance : formatLength)(minDistanceM).text} off`,
    );
  }
  return (
    <View style={styles.container}>
      <View style={isLargeText ? styles.column : styles.row}>
        <View style={!isLargeText && styles.text}>
          <Text variant="row">{formatVesselName(wake.vesselName, wake.vesselType)}</Text>
          <Text color="labelSecondary">{joinDetails(details)}</Text>
        </View>
        {trailing}
      </View>
      {note}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingLeft: 16, paddingRight: 12, paddingVertical: 10, gap: 4 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  column: { alignItems: 'flex-start', gap: 4 },
  text: { flex: 1 },
});
