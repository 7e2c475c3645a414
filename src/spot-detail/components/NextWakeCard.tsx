import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ArrivalTime } from '@/forecast/components/ArrivalTime';
import { NextWakeDetails } from '@/forecast/components/NextWakeDetails';
import { NoWakeNotice } from '@/forecast/components/NoWakeNotice';
import { QualityRing } from '@/forecast/components/QualityRing';
import { SpotWakeStrip } from '@/forecast/components/SpotWakeStrip';
import type { OutlookResult } from '@/forecast/hooks/usePredictions';
import { getArrivalTimeMs } from '@/forecast/prediction';
import { formatCountdown } from '@/forecast/wake-text';
import { LeaveByBand } from '@/planning/components/LeaveByBand';
import type { Spot } from '@/spots/spot';
import { getTimeZone } from '@/time/time-zones';
import { Card } from '@/ui/Card';
import { Text } from '@/ui/Text';
import { SpotMap } from './SpotMap';

const RING_SIZE = 56;

export function NextWakeCard({ spot, outlook }: { spot: Spot; outlook: OutlookResult }): ReactElement {
  const timeZone = getTimeZone(spot);
  const caption = (
    <Text variant="caption" color="labelSecondary">
      Next wake
    </Text>
  );
  return (
    <Card style={styles.card}>
      <SpotMap spot={spot} wake={outlook.nextWake} />
      {outlook.nextWake ? (
        <View style={styles.content}>
          <View style={styles.summary}>
            <View accessible style={styles.time}>
              {caption}
              <ArrivalTime
                timeMs={getArrivalTimeMs(outlook.nextWake)}
                timeZone={timeZone}
                countdown={formatCountdown(outlook.nextWake, outlook.nowMs)}
              />
            </View>
            <QualityRing quality={outlook.nextWake.quality} size={RING_SIZE} />
          </View>
          <NextWakeDetails outlook={outlook} timeZone={timeZone} />
          <SpotWakeStrip spot={spot} outlook={outlook} />
        </View>
      ) : (
        <View style={styles.content}>
          {caption}
          <NoWakeNotice outlook={outlook} timeZone={timeZone} />
        </View>
      )}
      <LeaveByBand spot={spot} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  content: { paddingHorizontal: 16, paddingVertical: 12 },
  summary: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  time: { flex: 1 },
});
