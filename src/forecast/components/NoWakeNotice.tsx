import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { toApiError } from '@/api/api-error';
import type { OutlookResult } from '@/forecast/hooks/usePredictions';
import { NO_WAKE_HEADLINES, type NoWakeReason } from '@/forecast/outlook';
import { findNextWake, getArrivalTimeMs } from '@/forecast/prediction';
import { formatShipName } from '@/forecast/wake-text';
import { formatClockTime } from '@/time/time-zones';
import { Button } from '@/ui/Button';
import { Skeleton } from '@/ui/Skeleton';
import { Text } from '@/ui/Text';

interface NoWakeNoticeProps {
  outlook: OutlookResult & { reason: NoWakeReason };
  timeZone: string;
  detail?: string | null;
}

/** Takes the place of the next wake's time, and says why there is none. */
export function NoWakeNotice({ outlook, timeZone, detail }: NoWakeNoticeProps): ReactElement {
  const { reason, dueWakes, nowMs, error, refetch } = outlook;
  if (reason === 'loading') {
    return (
      <View accessible role="progressbar" aria-label={NO_WAKE_HEADLINES.loading} style={styles.skeleton}>
        <Skeleton width="60%" height={32} />
        <Skeleton width="80%" height={16} />
        <Skeleton height={36} />
      </View>
    );
  }

  const lastKnownWake = findNextWake(dueWakes, nowMs);
  return (
    <View style={styles.notice}>
      <Text role="heading" variant="heading">
        {NO_WAKE_HEADLINES[reason]}
      </Text>
      {lastKnownWake && (
        <Text color="labelSecondary">
          Last forecast: {formatShipName(lastKnownWake)} at{' '}
          {formatClockTime(getArrivalTimeMs(lastKnownWake), timeZone)}
        </Text>
      )}
      {reason === 'error' ? (
        <>
          <Text color="labelSecondary">{toApiError(error).message}</Text>
          <Button
            isCompact
            variant="secondary"
            icon="refresh"
            label="Retry"
            onPress={refetch}
            style={styles.retry}
          />
        </>
      ) : (
        detail && <Text color="labelSecondary">{detail}</Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: 10, paddingTop: 6 },
  notice: { gap: 2, paddingTop: 2 },
  retry: { alignSelf: 'flex-start', marginTop: 8 },
});
