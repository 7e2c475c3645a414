import { router } from 'expo-router';
import type { ReactElement } from 'react';
import type { Coordinate } from '@/geometry/coordinates';
import { MINUTE_MS } from '@/time/durations';
import { formatDayAndTime, getTimeZone } from '@/time/time-zones';
import { useNow } from '@/time/useNow';
import { Banner } from '@/ui/Banner';
import type { Traffic } from '@/vessels/hooks/useTraffic';

interface TrafficBannerProps {
  traffic: Traffic;
  /** The water that the status is about, which gives the time zone and the location of a coverage request. */
  coordinate: Coordinate;
}

/** Says why the ships on the chart are not live. It is absent when they are. */
export function TrafficBanner({ traffic, coordinate }: TrafficBannerProps): ReactElement | null {
  const nowMs = useNow(MINUTE_MS);
  const { status, asOfMs, retry } = traffic;
  const asOf =
    asOfMs === null ? '' : ` · ships as of ${formatDayAndTime(asOfMs, getTimeZone(coordinate), nowMs)}`;

  switch (status) {
    case 'live':
    case 'loading':
      return null;
    case 'delayed':
      return <Banner icon="clock" message="Ship feed delayed" />;
    case 'offline':
      return <Banner icon="offline" message={`Offline${asOf}`} />;
    case 'failed':
      return (
        <Banner
          icon="warning"
          message={`Ships didn’t load${asOf}`}
          action={{ label: 'Retry', onPress: retry }}
        />
      );
    case 'uncovered': {
      const params = { lat: coordinate.lat.toFixed(4), lon: coordinate.lon.toFixed(4) };
      return (
        <Banner
          icon="globe"
          color="label"
          message="Outside ship coverage"
          action={{ label: 'Ask for it', onPress: () => router.push({ pathname: '/feedback', params }) }}
        />
      );
    }
  }
}
