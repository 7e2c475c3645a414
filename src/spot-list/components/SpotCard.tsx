import { router, useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReorderableDrag } from 'react-native-reorderable-list';
import { useAlertStatus } from '@/alerts/hooks/useAlertStatus';
import { QualityBadge } from '@/forecast/components/QualityBadge';
import { StalenessNote } from '@/forecast/components/StalenessNote';
import { type OutlookResult, useOutlook } from '@/forecast/hooks/usePredictions';
import { describeStaleness, NO_WAKE_HEADLINES } from '@/forecast/outlook-text';
import { findNextWake, getArrivalTimeMs } from '@/forecast/prediction';
import { formatCountdown } from '@/forecast/wake-text';
import { SpotThumbnail } from '@/map/components/SpotThumbnail';
import { useServices } from '@/services/services';
import { hasJustSwiped } from '@/spot-list/last-swipe';
import type { Spot } from '@/spots/spot';
import { TideSummary } from '@/tides/components/TideSummary';
import { formatClockTime, getTimeZone } from '@/time/time-zones';
import { Card } from '@/ui/Card';
import { Icon } from '@/ui/Icon';
import { preventLineBreaks } from '@/ui/line-breaks';
import { MIN_TOUCH_SIZE } from '@/ui/metrics';
import { RoundButton } from '@/ui/RoundButton';
import { Skeleton } from '@/ui/Skeleton';
import { Text } from '@/ui/Text';
import { Touchable } from '@/ui/Touchable';
import { useIsLargeText } from '@/ui/useIsLargeText';
import { WindSummary } from '@/wind/components/WindSummary';

const THUMBNAIL_SIZE = 76;

export function SpotCard({ spot, onOpenMenu }: { spot: Spot; onOpenMenu: () => void }): ReactElement {
  const { haptics } = useServices();
  const outlook = useOutlook(spot, { isPolling: useIsFocused() });
  const hasAlerts = useAlertStatus(spot.id).isActive;
  const isLargeText = useIsLargeText();
  const startDrag = useReorderableDrag();
  return (
    <Card testID="spot-card" style={styles.card}>
      <Touchable
        style={styles.content}
        onPress={() => {
          if (!hasJustSwiped()) router.push(`/spots/${spot.id}`);
        }}
        onLongPress={() => {
          haptics.playEffect('impact');
          startDrag();
        }}
      >
        <View style={styles.summary}>
          {!isLargeText && <SpotThumbnail coordinate={spot} size={THUMBNAIL_SIZE} />}
          <View style={styles.text}>
            <View style={styles.nameLine}>
              <Text variant="row" numberOfLines={isLargeText ? undefined : 2} style={styles.name}>
                {spot.name}
              </Text>
              {hasAlerts && (
                <View role="img" aria-label="Alerts on">
                  <Icon name="bell" size={15} color="labelTertiary" />
                </View>
              )}
            </View>
            <NextWakeLines outlook={outlook} timeZone={getTimeZone(spot)} />
          </View>
          {outlook.nextWake && <QualityBadge quality={outlook.nextWake.quality} size={48} />}
        </View>
        <StalenessNote message={describeStaleness(outlook)} />
        <View style={styles.conditions}>
          <TideSummary spot={spot} />
          <WindSummary spot={spot} />
        </View>
      </Touchable>
      <RoundButton
        variant="plain"
        icon="more"
        iconColor="labelSecondary"
        label={`Options for ${spot.name}`}
        onPress={onOpenMenu}
        style={styles.menuButton}
      />
    </Card>
  );
}

function NextWakeLines({ outlook, timeZone }: { outlook: OutlookResult; timeZone: string }): ReactElement {
  if (outlook.reason === 'loading') {
    return (
      <View style={styles.skeleton}>
        <Skeleton width={110} height={22} />
        <Skeleton width={70} height={14} />
      </View>
    );
  }
  const lastKnownWake =
    outlook.nextWake || outlook.reason === 'unheard'
      ? undefined
      : findNextWake(outlook.dueWakes, outlook.nowMs);
  if (lastKnownWake) {
    return (
      <Text color="labelSecondary">
        Last forecast: wake at {preventLineBreaks(formatClockTime(getArrivalTimeMs(lastKnownWake), timeZone))}
      </Text>
    );
  }
  if (!outlook.nextWake) return <Text color="labelSecondary">{NO_WAKE_HEADLINES[outlook.reason]}</Text>;
  return (
    <>
      <Text variant="heading">{formatClockTime(getArrivalTimeMs(outlook.nextWake), timeZone)}</Text>
      <Text color="accent">
        {formatCountdown(outlook.nextWake, outlook.nowMs)}
        {outlook.nextWake.isPossible && <Text color="labelSecondary"> · Possible</Text>}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  content: { padding: 14, gap: 10 },
  summary: { flexDirection: 'row', alignItems: 'center', gap: 14 },
  text: { flex: 1, gap: 1 },
  nameLine: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  name: { flexShrink: 1 },
  skeleton: { gap: 6, paddingTop: 4 },
  conditions: {
    minHeight: 20,
    marginRight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 18,
    rowGap: 4,
  },
  menuButton: { position: 'absolute', right: 16, bottom: 2 },
});
