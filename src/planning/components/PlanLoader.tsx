import type { ReactElement, ReactNode } from 'react';
import { openCoverageRequest } from '@/feedback/open-coverage-request';
import { useWeeklyForecast } from '@/planning/hooks/useWeeklyForecast';
import { type ForecastDay, getComingDays, type WeeklyForecast } from '@/planning/week';
import { describePlanAge } from '@/planning/week-text';
import type { Spot } from '@/spots/spot';
import { MINUTE_MS } from '@/time/durations';
import { useNow } from '@/time/useNow';
import { Banner } from '@/ui/Banner';
import { EmptyState } from '@/ui/EmptyState';
import { ErrorState } from '@/ui/ErrorState';
import { RADII } from '@/ui/metrics';
import { Skeleton } from '@/ui/Skeleton';

export interface LoadedPlan {
  forecast: WeeklyForecast;
  /** Not empty. */
  days: ForecastDay[];
  nowMs: number;
}

interface PlanLoaderProps {
  spot: Spot;
  /** The heights of the cards that the screen is about to show. */
  skeletonHeights: number[];
  children: (plan: LoadedPlan) => ReactNode;
}

/** Shows the loading, error, uncovered and outdated states of a spot's week. */
export function PlanLoader({ spot, skeletonHeights, children }: PlanLoaderProps): ReactElement {
  const { forecast, error, refetch } = useWeeklyForecast(spot);
  const nowMs = useNow(MINUTE_MS);
  const days = forecast ? getComingDays(forecast, nowMs) : [];
  if (!forecast || days.length === 0) {
    if (error) return <ErrorState title="No plan for this week" error={error} onRetry={refetch} />;
    return (
      <>
        {skeletonHeights.map((height) => (
          <Skeleton key={height} height={height} radius={RADII.card} />
        ))}
      </>
    );
  }
  if (!forecast.isCovered) {
    return (
      <EmptyState
        icon="globe"
        title="Ships aren’t tracked here"
        message="We can plan a week only inside ship coverage."
        action={{ label: 'Request it', onPress: () => openCoverageRequest(spot) }}
      />
    );
  }
  const age = describePlanAge(forecast, nowMs);
  return (
    <>
      {age && <Banner icon="clock" message={age} action={{ label: 'Refresh', onPress: refetch }} />}
      {children({ forecast, days, nowMs })}
    </>
  );
}
