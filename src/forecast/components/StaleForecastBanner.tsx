import type { ReactElement } from 'react';
import type { Forecast } from '@/forecast/outlook';
import { formatDayAndTime } from '@/time/time-zones';
import { Banner } from '@/ui/Banner';
import { preventLineBreaks } from '@/ui/line-breaks';

interface StaleForecastBannerProps {
  forecast: Pick<Forecast, 'state' | 'receivedTimeMs'>;
  timeZone: string;
  nowMs: number;
}

/** Renders when the feed is delayed or the device is offline, and then gives the age of the cached forecast. */
export function StaleForecastBanner({
  forecast,
  timeZone,
  nowMs,
}: StaleForecastBannerProps): ReactElement | null {
  if (forecast.state === 'delayed') return <Banner icon="warning" message="Ship feed delayed" />;
  if (forecast.state !== 'offline') return null;
  if (forecast.receivedTimeMs === 0) return <Banner icon="offline" message="Offline" />;
  const receivedTime = preventLineBreaks(formatDayAndTime(forecast.receivedTimeMs, timeZone, nowMs));
  return <Banner icon="offline" message={`Offline · forecast as of ${receivedTime}`} />;
}
