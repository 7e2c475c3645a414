import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelectedSpot } from '@/spots/hooks/useSpots';
import { describeDatum } from '@/tides/station-text';
import { getDayIndex } from '@/tides/tide-timeline';
import { Banner } from '@/ui/Banner';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { useRowLimit } from '@/ui/useRowLimit';
import { formatCount } from '@/units/counts';
import { TideLoader } from './TideLoader';
import { TideTableSkeleton } from './TideSkeletons';
import { TideTableDay } from './TideTableDay';

const DAY_COUNT = 30;
/** Fills a tablet's screen. */
const INITIAL_DAY_COUNT = 6;

export function TideTableScreen(): ReactElement {
  const spot = useSelectedSpot();
  const dayCount = Math.min(DAY_COUNT, useRowLimit(INITIAL_DAY_COUNT));
  if (!spot) return <Redirect href="/conditions" />;
  return (
    <Screen title="Tide table">
      <TideLoader spot={spot} skeleton={<TideTableSkeleton />}>
        {(timeline, nowMs) => {
          const todayIndex = getDayIndex(timeline, nowMs);
          const remainingDays = timeline.days.slice(todayIndex);
          return (
            <>
              <View style={styles.header}>
                <Text variant="heading">{spot.name}</Text>
                <Text color="labelSecondary">
                  {timeline.station.name} station · heights above {describeDatum(timeline.station.datum)}
                </Text>
              </View>
              {remainingDays.length < DAY_COUNT && (
                <Banner
                  icon="offline"
                  message={`Only ${formatCount(remainingDays.length, 'day')} saved for offline use`}
                />
              )}
              {remainingDays.slice(0, dayCount).map((day, index) => (
                <TideTableDay key={day.startMs} timeline={timeline} day={day} isToday={index === 0} />
              ))}
            </>
          );
        }}
      </TideLoader>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: 2, paddingHorizontal: 4 },
});
