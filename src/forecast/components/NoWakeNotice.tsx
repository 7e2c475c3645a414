import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { toApiError } from '@/api/api-error';
import type { OutlookResult } from '@/forecast/hooks/usePredictions';
import type { NoWakeReason } from '@/forecast/outlook';
import { describeStaleness, explainNoWake, NO_WAKE_HEADLINES } from '@/forecast/outlook-text';
import { Button } from '@/ui/Button';
import { RADII } from '@/ui/metrics';
import { Skeleton } from '@/ui/Skeleton';
import { MAX_FONT_SCALES, Text } from '@/ui/Text';
import { useUnitFormat } from '@/units/useUnits';
import { StalenessNote } from './StalenessNote';

const SKELETON_RING_SIZE = 56;

interface NoWakeNoticeProps {
  outlook: OutlookResult & { reason: NoWakeReason };
  timeZone: string;
  detail?: string | null;
  /** Limits the system text size of the lines under the heading. */
  maxFontScale?: number;
}

/** Replaces the next wake's time, and says why there is none. */
export function NoWakeNotice({
  outlook,
  timeZone,
  detail,
  maxFontScale = MAX_FONT_SCALES.body,
}: NoWakeNoticeProps): ReactElement {
  const units = useUnitFormat();
  const { reason, error, refetch } = outlook;
  if (reason === 'loading') {
    return (
      <View accessible role="progressbar" aria-label={NO_WAKE_HEADLINES.loading} style={styles.skeleton}>
        <View style={styles.skeletonSummary}>
          <View style={styles.skeletonLines}>
            <Skeleton width="70%" height={30} />
            <Skeleton width="90%" height={16} />
          </View>
          <Skeleton width={SKELETON_RING_SIZE} height={SKELETON_RING_SIZE} radius={RADII.pill} />
        </View>
        <Skeleton height={66} />
      </View>
    );
  }

  const lines = [
    explainNoWake(outlook, timeZone, units),
    reason === 'error' ? toApiError(error).message : detail,
  ];
  return (
    <View style={styles.notice}>
      <Text role="heading" variant="heading">
        {NO_WAKE_HEADLINES[reason]}
      </Text>
      {compact(lines).map((line) => (
        <Text key={line} color="labelSecondary" maxFontSizeMultiplier={maxFontScale}>
          {line}
        </Text>
      ))}
      <StalenessNote message={describeStaleness(outlook)} maxFontScale={maxFontScale} />
      {reason === 'error' && (
        <Button
          isCompact
          variant="secondary"
          icon="refresh"
          label="Retry"
          onPress={refetch}
          style={styles.retry}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: 10, paddingTop: 6, paddingBottom: 2 },
  skeletonSummary: { flexDirection: 'row', gap: 12 },
  skeletonLines: { flex: 1, gap: 10 },
  notice: { gap: 2, paddingTop: 2, paddingBottom: 2 },
  retry: { alignSelf: 'flex-start', marginTop: 8 },
});
