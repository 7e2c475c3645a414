import type { ReactElement } from 'react';
import { isOfflineError } from '@/api/api-error';
import type { Spot } from '@/spots/spot';
import { StationSection } from '@/tides/components/StationSection';
import { TideCard } from '@/tides/components/TideCard';
import { TideGate } from '@/tides/components/TideGate';
import { TideCardSkeleton } from '@/tides/components/TideSkeletons';
import { formatDayAndTime } from '@/time/time-zones';
import { Banner } from '@/ui/Banner';
import { Columns } from '@/ui/Columns';
import { Section } from '@/ui/Section';
import { WindCard } from '@/wind/components/WindCard';
import { useWind } from '@/wind/hooks/useWind';

export function SpotConditions({ spot }: { spot: Spot }): ReactElement {
  return (
    <>
      <OfflineBanner spot={spot} />
      <Columns
        leading={
          <TideGate spot={spot} skeleton={<TideCardSkeleton />}>
            {(timeline) => <TideCard spot={spot} timeline={timeline} />}
          </TideGate>
        }
        trailing={
          <>
            <Section footer="Wind: Open-Meteo (CC BY 4.0), adjusted with NOAA NDBC readings.">
              <WindCard spot={spot} />
            </Section>
            <StationSection spot={spot} />
          </>
        }
      />
    </>
  );
}

/** Follows the wind request, which repeats within minutes. The tide's repeats only after hours. */
function OfflineBanner({ spot }: { spot: Spot }): ReactElement | null {
  const { wind, error, receivedTimeMs, timeZone, nowMs } = useWind(spot);
  if (!wind || !isOfflineError(error)) return null;
  return (
    <Banner icon="offline" message={`Offline · saved ${formatDayAndTime(receivedTimeMs, timeZone, nowMs)}`} />
  );
}
