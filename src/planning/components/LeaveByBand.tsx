import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useOutlook } from '@/forecast/hooks/usePredictions';
import { createRunSubject } from '@/planning/reminders/reminder';
import {
  describeRun,
  findBetterRun,
  findReachableRun,
  getLeaveTimeMs,
  type WakeRun,
} from '@/planning/wake-run';
import type { Spot } from '@/spots/spot';
import { formatDuration, MINUTE_MS } from '@/time/durations';
import { formatClockTime, getTimeZone } from '@/time/time-zones';
import { RADII } from '@/ui/metrics';
import { Text } from '@/ui/Text';
import { applyOpacity, useTheme } from '@/ui/theme';
import { useIsLargeText } from '@/ui/useIsLargeText';
import { RemindButton } from './RemindButton';

interface LeaveByBandProps {
  spot: Spot;
  /** For the chart, where it must leave room for the map: smaller text, and no button. */
  isCompact?: boolean;
}

/** Shows the best run that the rider can reach or, with no travel time, a clearly better one than the next wake. */
export function LeaveByBand({ spot, isCompact }: LeaveByBandProps): ReactElement | null {
  const theme = useTheme();
  const isLargeText = useIsLargeText();
  const { nextWake, dueWakes, nowMs } = useOutlook(spot);
  if (!nextWake) return null;
  const { travelMinutes } = spot;
  const run =
    travelMinutes === null
      ? findBetterRun(dueWakes, nextWake)
      : findReachableRun(dueWakes, nowMs, travelMinutes);
  if (!run && (travelMinutes === null || isCompact)) return null;

  const timeZone = getTimeZone(spot);
  const title = run ? getTitle(run, spot, nowMs) : 'Nothing to leave for yet';
  const detail = run
    ? describeRun(run, timeZone)
    : `No good wake that you can reach in ${formatDuration((travelMinutes ?? 0) * MINUTE_MS)}`;
  const bandStyle = { backgroundColor: applyOpacity(theme.accent, run ? 0.13 : 0.05) };
  if (isCompact) {
    return (
      <View style={[styles.compactBand, bandStyle]}>
        <Text variant="footnote" color="labelSecondary" maxFontSizeMultiplier={1.4}>
          <Text variant="footnote" weight="bold" color="accent">
            {title}
          </Text>{' '}
          · {detail}
        </Text>
      </View>
    );
  }
  return (
    <View style={[styles.band, isLargeText && styles.stackedBand, bandStyle]}>
      <View accessible style={!isLargeText && styles.text}>
        <Text variant="row" weight="bold" color={run ? 'accent' : 'label'}>
          {title}
        </Text>
        <Text color="labelSecondary">{detail}</Text>
      </View>
      {run && <RemindButton isCompact spot={spot} subject={createRunSubject(run)} nowMs={nowMs} />}
    </View>
  );
}

function getTitle({ readyTimeMs }: WakeRun, spot: Spot, nowMs: number): string {
  if (spot.travelMinutes === null) return 'Better is coming';
  const leaveTimeMs = getLeaveTimeMs(readyTimeMs, spot.travelMinutes);
  return leaveTimeMs <= nowMs ? 'Leave now' : `Leave by ${formatClockTime(leaveTimeMs, getTimeZone(spot))}`;
}

const styles = StyleSheet.create({
  band: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingHorizontal: 16, paddingVertical: 12 },
  stackedBand: { flexDirection: 'column', alignItems: 'stretch' },
  compactBand: {
    marginTop: 8,
    marginHorizontal: -4,
    borderRadius: RADII.tile,
    paddingHorizontal: 10,
    paddingVertical: 6,
  },
  text: { flex: 1 },
});
