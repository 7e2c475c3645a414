import type { ReactElement } from 'react';
import { useSnapshot } from 'valtio';
import { isOfflineError } from '@/api/api-error';
import type { Spot } from '@/spots/spot';
import { StationSection } from '@/tides/components/StationSection';
import { TideCard } from '@/tides/components/TideCard';
import { TideLoader } from '@/tides/components/TideLoader';
import { TideCardSkeleton } from '@/tides/components/TideSkeletons';
import { type TideCursor, useTideCursor } from '@/tides/hooks/useTideCursor';
import { useTides } from '@/tides/hooks/useTides';
import { formatDayAndTime } from '@/time/time-zones';
import { Banner } from '@/ui/Banner';
import { Columns } from '@/ui/Columns';
import { Section } from '@/ui/Section';
import { WindCard } from '@/wind/components/WindCard';
import { useWind } from '@/wind/hooks/useWind';

export function SpotConditions({ spot }: { spot: Spot }): ReactElement {
  const cursor = useTideCursor(useTides(spot).timeline ?? null);
  return (
    <>
      <OfflineBanner spot={spot} />
      <Columns
        leading={
          <TideLoader spot={spot} skeleton={<TideCardSkeleton />}>
            {(timeline) => <TideCard spot={spot} timeline={timeline} cursor={cursor} />}
          </TideLoader>
        }
        trailing={
          <>
            <Section footer="Wind: Open-Meteo (CC BY 4.0), adjusted with NOAA NDBC readings.">
              <CursorWindCard spot={spot} cursor={cursor} />
            </Section>
            <StationSection spot={spot} />
          </>
        }
      />
    </>
  );
}

/** Re-renders only when the cursor enters another hour. */
function CursorWindCard({ spot, cursor }: { spot: Spot; cursor: TideCursor }): ReactElement {
  const { scrubbedHourMs } = useSnapshot(cursor.state);
  const selectHour = (hourMs: number | null): void =>
    hourMs === null ? cursor.followClock() : cursor.jumpTo(hourMs);
  return <WindCard spot={spot} cursor={{ hourMs: scrubbedHourMs, selectHour }} />;
}

/** Follows the wind request, which repeats within minutes. The tide's repeats only after hours. */
function OfflineBanner({ spot }: { spot: Spot }): ReactElement | null {
  const { wind, error, receivedTimeMs, timeZone, nowMs } = useWind(spot);
  if (!wind || !isOfflineError(error)) return null;
  return (
    <Banner icon="offline" message={`Offline · saved ${formatDayAndTime(receivedTimeMs, timeZone, nowMs)}`} />
  );
}
