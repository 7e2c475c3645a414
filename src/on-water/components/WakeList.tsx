import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { RideState } from '@/on-water/ride/ride-monitor';
import { formatCountdown } from '@/on-water/wake-countdown';
import { getBestMeeting, type WakeMeeting } from '@/on-water/wake-meetings';
import { isPositionLost } from '@/on-water/warnings/active-warnings';
import { Text } from '@/ui/Text';
import { useTheme } from '@/ui/theme';
import { useIsNarrow } from '@/ui/useIsNarrow';
import { useUnitFormat } from '@/units/useUnits';
import { formatVesselName } from '@/vessels/vessel-labels';
import { BestWake } from './BestWake';
import { MAX_RIDE_FONT_SCALE } from './ride-metrics';
import { WakeNumber } from './WakeNumber';

function getEmptyText({ snapshot, hasTraffic, warnings }: RideState): string {
  if (!snapshot || isPositionLost(warnings)) return 'Waiting for GPS';
  if (warnings.zoneWarning) return 'Get clear first';
  // Without current data, an empty list does not mean that no wake is coming.
  if (!hasTraffic || warnings.dataWarnings.length > 0) return 'Waiting for ships';
  return 'None on this course';
}

function WakeRow({ meeting, number }: { meeting: WakeMeeting; number: number }): ReactElement {
  const theme = useTheme();
  const { vessel } = meeting.contact;
  const name = formatVesselName(vessel.name, vessel.type);
  const height = useUnitFormat().formatHeight(meeting.heightM).text;
  const countdown = formatCountdown(meeting.timeS);
  const variant = useIsNarrow() ? 'body' : 'row';
  const textProps = {
    variant,
    weight: 'semibold',
    isTabular: true,
    maxFontSizeMultiplier: MAX_RIDE_FONT_SCALE,
  } as const;
  return (
    <View
      accessible
      role="group"
      aria-label={`Wake ${number}: ${name}, ${height}, ${countdown}`}
      style={[styles.row, { borderColor: theme.separator }]}
    >
      <WakeNumber number={number} isBest={false} />
      <Text {...textProps} numberOfLines={1} style={styles.name}>
        {name}
      </Text>
      <Text {...textProps} color="labelSecondary">
        {height}
      </Text>
      <Text
        {...textProps}
        align="right"
        style={variant === 'row' ? styles.countdown : styles.narrowCountdown}
      >
        {countdown}
      </Text>
    </View>
  );
}

/** The next wakes, with the best one large. `isCompact` leaves out the others, to make room for warnings. */
export function WakeList({ ride, isCompact }: { ride: RideState; isCompact: boolean }): ReactElement {
  const meetings = isPositionLost(ride.warnings) ? [] : (ride.snapshot?.wakeMeetings ?? []);
  const best = getBestMeeting(meetings);
  if (!best) {
    return (
      <View accessible>
        <Text variant="caption" color="labelSecondary" maxFontSizeMultiplier={MAX_RIDE_FONT_SCALE}>
          Next wake
        </Text>
        <Text variant="heading" maxFontSizeMultiplier={MAX_RIDE_FONT_SCALE}>
          {getEmptyText(ride)}
        </Text>
      </View>
    );
  }
  return (
    <View>
      <BestWake meeting={best} number={meetings.indexOf(best) + 1} isOnlyWake={meetings.length === 1} />
      {meetings.map(
        (meeting, index) =>
          meeting !== best &&
          !isCompact && <WakeRow key={meeting.contact.vessel.mmsi} meeting={meeting} number={index + 1} />,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 36, borderTopWidth: 1, flexDirection: 'row', alignItems: 'center', gap: 8 },
  name: { flex: 1 },
  countdown: { minWidth: 112 },
  narrowCountdown: { minWidth: 96 },
});
