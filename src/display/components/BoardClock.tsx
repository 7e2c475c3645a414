import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useBoardLayout } from '@/display/hooks/useBoardLayout';
import { MINUTE_MS } from '@/time/durations';
import { formatClockTime, getDeviceTimeZone } from '@/time/time-zones';
import { useNow } from '@/time/useNow';
import { Icon } from '@/ui/Icon';
import { RADII } from '@/ui/metrics';
import { useTheme } from '@/ui/theme';
import { BoardText } from './BoardText';

/** The time in the room, since the display hides the status bar. */
export function BoardClock(): ReactElement {
  const theme = useTheme();
  const { scale } = useBoardLayout();
  const time = formatClockTime(useNow(MINUTE_MS), getDeviceTimeZone());
  const spacing = { gap: 8 * scale, paddingHorizontal: 14 * scale, paddingVertical: 4 * scale };
  return (
    <View
      accessible
      role="timer"
      aria-label={`Now ${time}`}
      style={[styles.clock, spacing, { backgroundColor: theme.surfaceRaised }]}
    >
      <Icon name="clock" size={24 * scale} color="labelSecondary" />
      <BoardText isTabular size={26} weight="semibold">
        {time}
      </BoardText>
    </View>
  );
}

const styles = StyleSheet.create({
  clock: { flexDirection: 'row', alignItems: 'center', borderRadius: RADII.pill },
});
