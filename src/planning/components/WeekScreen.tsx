import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { findBestDay } from '@/planning/week';
import { describeSources, getPoorWeekTitle, listMissingData, SCORE_EXPLANATION } from '@/planning/week-text';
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
  const poorWeekTitle = getPoorWeekTitle(forecast, days);
  return (
    <>
      {bestDay ? (
        <BestWindowCard spot={spot} day={bestDay} poorWeekTitle={poorWeekTitle} nowMs={nowMs} />
      ) : (
        <Card>
          <Text variant="caption" color="labelSecondary">
            {spot.name}
          </Text>
          <Text variant="title">{poorWeekTitle}</Text>
          <Text color="labelSecondary">
            No hour scores from what we know here. A ship can still turn up, so check the live forecast.
          </Text>
        </Card>
      )}
      <MissingDataNotes notes={listMissingData(forecast, days, nowMs)} />
      <Section footer={`${describeSources(forecast)}\n\n${SCORE_EXPLANATION}`}>
        <WeekTable spotId={spot.id} days={days} timeZone={timeZone} nowMs={nowMs} />
      </Section>
    </>
  );
}
