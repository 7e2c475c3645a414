import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { NoWakeNotice } from '@/forecast/components/NoWakeNotice';
import { QualityRing } from '@/forecast/components/QualityRing';
import { WakeStrip } from '@/forecast/components/WakeStrip';
import type { OutlookResult } from '@/forecast/hooks/usePredictions';
import { getArrivalTimeMs } from '@/forecast/prediction';
import { formatArrivalWindow, formatCountdown } from '@/forecast/wake-text';
import { formatClockTime } from '@/time/time-zones';
import { Card } from '@/ui/Card';
import { Text } from '@/ui/Text';

export function NextWakeCard({
  outlook,
  timeZone,
}: {
  outlook: OutlookResult;
  timeZone: string;
}): ReactElement {
  const caption = (
    <Text variant="caption" color="labelSecondary">
      Next wake
    </Text>
  );
  if (!outlook.nextWake) {
    return (
      <Card>
        {caption}
        <NoWakeNotice outlook={outlook} timeZone={timeZone} />
      </Card>
    );
  }

  const { nextWake, dueWakes, nowMs, isUpdating } = outlook;
  return (
    <Card style={styles.card}>
      <View style={styles.summary}>
        <View accessible style={styles.text}>
          {caption}
          <Text variant="hero" numberOfLines={1} adjustsFontSizeToFit style={styles.time}>
            {formatClockTime(getArrivalTimeMs(nextWake), timeZone)}
          </Text>
          <View style={styles.countdown}>
            <Text variant="row" weight="bold" color="accent">
              {formatCountdown(nextWake, nowMs)}
            </Text>
            <Text variant="row" weight="regular" color="labelSecondary">
              {isUpdating ? 'Updating…' : formatArrivalWindow(nextWake, timeZone)}
            </Text>
          </View>
        </View>
        <QualityRing quality={nextWake.quality} size={80} />
      </View>
      <WakeStrip predictions={dueWakes} nowMs={nowMs} timeZone={timeZone} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8, paddingBottom: 12 },
  summary: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  text: { flex: 1 },
  time: { fontSize: 38, lineHeight: 48 },
  countdown: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
});
