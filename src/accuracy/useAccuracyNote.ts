import { useQuery } from '@tanstack/react-query';
import { requestApi, type Schemas } from '@/api/client';
import type { Coordinate } from '@/geometry/coordinates';
import { HOUR_MS } from '@/time/durations';

type Accuracy = NonNullable<Schemas['LocalAccuracy']['accuracy']>;

/** Returns how accurate this week's forecasts were around a spot, or undefined while that is unknown. */
export function useAccuracyNote({ lat, lon }: Coordinate): string | undefined {
  const query = { lat, lon };
  const { data } = useQuery({
    queryKey: ['forecast-accuracy', query],
    queryFn: ({ signal }) => requestApi('get', '/forecast-accuracy', { query, signal, tokenKind: 'none' }),
    staleTime: HOUR_MS,
  });
  return data?.accuracy ? describeAccuracy(data.accuracy) : undefined;
}

export function describeAccuracy({
  leadMinutes,
  toleranceMinutes,
  forecastCount,
  accurateCount,
}: Accuracy): string {
  // "10 of 10" would claim that no forecast missed.
  const maxTenths = accurateCount < forecastCount ? 9 : 10;
  const tenths = Math.min(Math.round((10 * accurateCount) / forecastCount), maxTenths);
  return (
    `Here, ${tenths} of 10 forecasts made ${leadMinutes} min ahead were within ${toleranceMinutes} min this week. ` +
    'It measures ships, not waves.'
  );
}
