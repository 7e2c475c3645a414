import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { SessionOverview } from '@/sessions/session';
import {
  formatElapsedTime,
  formatPeriod,
  formatSessionDate,
  formatSessionTitle,
} from '@/sessions/session-text';
import { HOUR_MS } from '@/time/durations';
import { getTimeZone } from '@/time/time-zones';
import { useNow } from '@/time/useNow';
import { StatGrid } from '@/ui/StatGrid';
import { Text } from '@/ui/Text';
import { useUnitFormat } from '@/units/useUnits';

const UNKNOWN = { value: '–' };

interface SummaryHeaderProps {
  /** The last two fields come from the server. */
  session: SessionOverview & { onWaveSec?: number; wakes?: unknown[] };
  riderHandle?: string;
  /** Replaces the figures that depend on ship tracks with a dash. */
  areWakesUnknown?: boolean;
}

export function SummaryHeader({ session, riderHandle, areWakesUnknown }: SummaryHeaderProps): ReactElement {
  const { formatDistance, formatSpeed } = useUnitFormat();
  const nowMs = useNow(HOUR_MS);
  const { onWaveSec, wakes } = session;
  return (
    <>
      <View>
        <Text role="heading" variant="heading">
          {formatSessionTitle(session)}
        </Text>
        <Text color="labelSecondary">
          {riderHandle && `${riderHandle} · `}
          {formatSessionDate(session, nowMs)} · {formatPeriod(session, getTimeZone(session))}
        </Text>
      </View>
      <StatGrid
        stats={{
          Time: formatElapsedTime(session.durationS),
          Distance: formatDistance(session.distanceM),
          'On wave': onWaveSec === undefined || areWakesUnknown ? UNKNOWN : formatElapsedTime(onWaveSec),
          Average: formatSpeed(session.avgKn),
          Top: formatSpeed(session.topKn),
          Wakes: wakes && !areWakesUnknown ? { value: String(wakes.length) } : UNKNOWN,
        }}
      />
    </>
  );
}
