import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { findBestDay } from '@/planning/week';
import { describeSources, listMissingData, SCORE_EXPLANATION } from '@/planning/week-text';
import { MissingSpotState } from '@/spots/components/MissingSpotState';
import { useSpot } from '@/spots/hooks/useSpots';
import type { Spot } from '@/spots/spot';
import { Card } from '@/ui/Card';
import { Screen } from '@/ui/Screen';
import { Section } from '@/ui/Section';
import { Text } from '@/ui/Text';
import { BestWindowCard } from './BestWindowCard';
import { MissingDataNotes } from './MissingDataNotes';
import { type LoadedPlan, PlanLoader } from './PlanLoader';
import { WeekTable } from './WeekTable';

export function WeekScreen(): ReactElement {
  const spot = useSpot(useLocalSearchParams<{ spotId: string }>().spotId);
  return (
    <Screen title="This week">
      {spot ? (
        <PlanLoader spot={spot} skeletonHeights={[156, 440]}>
          {(plan) => <Week spot={spot} {...plan} />}
        </PlanLoader>
      ) : (
        <MissingSpotState />
      )}
    </Screen>
  );
}

function Week({ spot, forecast, days, nowMs }: LoadedPlan & { spot: Spot }): ReactElement {
  const { timeZone } = forecast;
  const bestDay = findBestDay(days);
  const hasHistory = forecast.history.endTime !== null;
  return (
    <>
      {bestDay ? (
        <BestWindowCard spot={spot} day={bestDay} nowMs={nowMs} />
      ) : (
        <Card>
          <Text variant="caption" color="labelSecondary">
            {spot.name}
          </Text>
          <Text variant="title">{hasHistory ? 'A poor week' : 'Nothing to plan yet'}</Text>
          <Text color="labelSecondary">
            {hasHistory
              ? 'No hour looks worth the trip. A ship can still turn up, so check the live forecast.'
              : 'No ferry wake scores here, and we haven’t heard ships here long enough to know what’s typical.'}
          </Text>
        </Card>
      )}
      <MissingDataNotes notes={listMissingData(days, timeZone, nowMs)} />
      <Section footer={`${describeSources(forecast)}\n\n${SCORE_EXPLANATION}`}>
        <WeekTable spotId={spot.id} days={days} timeZone={timeZone} nowMs={nowMs} />
      </Section>
    </>
  );
}
