import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useWeeklyForecast } from '@/planning/hooks/useWeeklyForecast';
import { openWeek } from '@/planning/open-plan';
import { getComingDays, getSpanOfHours } from '@/planning/week';
import { MissingSpotState } from '@/spots/components/MissingSpotState';
import { useSpot } from '@/spots/hooks/useSpots';
import type { Spot } from '@/spots/spot';
import { MINUTE_MS } from '@/time/durations';
import { formatLocalTime, getTimeZone } from '@/time/time-zones';
import { useNow } from '@/time/useNow';
import { EmptyState } from '@/ui/EmptyState';
import { Screen } from '@/ui/Screen';
import { useIsLargeText } from '@/ui/useIsLargeText';
import { DayPlan } from './DayPlan';
import { PlanLoader } from './PlanLoader';
import { ShareWindowButton } from './WindowActions';

export function DayScreen(): ReactElement {
  const { spotId, date } = useLocalSearchParams<{ spotId: string; date: string }>();
  const spot = useSpot(spotId);
  if (spot) return <SpotDay spot={spot} date={date} />;
  return (
    <Screen title="Day">
      <MissingSpotState />
    </Screen>
  );
}

function SpotDay({ spot, date }: { spot: Spot; date: string }): ReactElement {
  const { forecast } = useWeeklyForecast(spot);
  const nowMs = useNow(MINUTE_MS);
  const isLargeText = useIsLargeText();
  const day = forecast && getComingDays(forecast, nowMs).find((comingDay) => comingDay.date === date);
  return (
    <Screen
      hasColumns
      title={
        day
          ? formatLocalTime(
              getSpanOfHours(day.hours).startMs,
              getTimeZone(spot),
              isLargeText ? 'ddd, MMM D' : 'dddd, MMM D',
            )
          : spot.name
      }
      headerRight={
        day?.bestWindow && <ShareWindowButton spot={spot} day={{ ...day, bestWindow: day.bestWindow }} />
      }
    >
      <PlanLoader spot={spot} skeletonHeights={[340, 200]}>
        {(plan) =>
          day ? (
            <DayPlan spot={spot} forecast={plan.forecast} day={day} nowMs={nowMs} />
          ) : (
            <EmptyState
              icon="clock"
              title="That day isn’t in the plan"
              message="The plan covers today and the next six days."
              action={{ label: 'See this week', onPress: () => openWeek(spot.id) }}
            />
          )
        }
      </PlanLoader>
    </Screen>
  );
}
