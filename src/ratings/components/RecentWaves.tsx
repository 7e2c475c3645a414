import { orderBy } from 'es-toolkit';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { toApiError } from '@/api/api-error';
import type { Prediction } from '@/forecast/prediction';
import { changePrompts } from '@/ratings/hooks/usePrompts';
import { type Rating, useRatings } from '@/ratings/hooks/useRatings';
import { useRecentWaves } from '@/ratings/hooks/useRecentWaves';
import { addPrompts } from '@/ratings/prompts';
import { formatMeanScore } from '@/ratings/rating-text';
import { getWaveState, toWave } from '@/ratings/wave';
import type { Spot } from '@/spots/spot';
import { MINUTE_MS } from '@/time/durations';
import { useNow } from '@/time/useNow';
import { Button } from '@/ui/Button';
import { ListGroup } from '@/ui/ListGroup';
import { ListRow } from '@/ui/ListRow';
import { RADII } from '@/ui/metrics';
import { Section } from '@/ui/Section';
import { Skeleton } from '@/ui/Skeleton';
import { Text } from '@/ui/Text';
import { useIsLargeText } from '@/ui/useIsLargeText';
import { WaveRow } from './WaveRow';

const COLLAPSED_ROW_COUNT = 4;

function openRating(spotId: string, prediction: Prediction): void {
  changePrompts((prompts) => addPrompts(prompts, { spotId, predictions: [prediction] }, 'opened'));
  router.push({ pathname: '/rate/[id]', params: { id: prediction.id } });
}

function RatingScore({ rating }: { rating: Rating }): ReactElement {
  const align = useIsLargeText() ? undefined : 'right';
  return (
    <View accessible>
      <Text variant="row" align={align} isTabular>
        {formatMeanScore(rating)}
      </Text>
      <Text variant="footnote" color="labelSecondary" align={align}>
        {'correction' in rating ? 'Your rating' : 'Not sent yet'}
      </Text>
    </View>
  );
}

/** The last day's waves at a spot, and the older ones that the user rated. */
export function RecentWaves({ spot }: { spot: Spot }): ReactElement {
  const nowMs = useNow(MINUTE_MS);
  const { data: predictions = [], isPending, error, refetch } = useRecentWaves(spot);
  const ratings = useRatings().filter((rating) => rating.spotId === spot.id);
  const [isExpanded, setIsExpanded] = useState(false);

  const ratedRows = ratings.map((rating) => ({
    wave: {
      ...rating,
      vesselName: rating.vesselName ?? 'Ship',
      arrivalTimeMs: Date.parse(rating.arrivalTime),
    },
    trailing: <RatingScore rating={rating} />,
  }));
  const unratedRows = predictions.flatMap((prediction) => {
    const wave = toWave(spot.id, prediction);
    const isRated = ratings.some((rating) => rating.predictionId === prediction.id);
    if (isRated || prediction.isUnsafe || getWaveState(wave, nowMs) === 'expired') return [];
    const trailing = (
      <Button
        isCompact
        variant="secondary"
        label="Rate"
        aria-label={`Rate ${wave.vesselName}`}
        onPress={() => openRating(spot.id, prediction)}
      />
    );
    return { wave, trailing };
  });
  const rows = orderBy([...ratedRows, ...unratedRows], [({ wave }) => wave.arrivalTimeMs], ['desc']);

  if (rows.length === 0 && isPending) {
    return (
      <Section title="Recent waves">
        <Skeleton height={68} radius={RADII.card} />
      </Section>
    );
  }
  return (
    <Section title="Recent waves">
      <ListGroup>
        {rows.slice(0, isExpanded ? undefined : COLLAPSED_ROW_COUNT).map((row) => (
          <WaveRow key={row.wave.predictionId} spot={spot} nowMs={nowMs} {...row} />
        ))}
        {rows.length > COLLAPSED_ROW_COUNT && (
          <Button
            variant="plain"
            label={isExpanded ? 'Show fewer' : `Show all ${rows.length}`}
            onPress={() => setIsExpanded(!isExpanded)}
          />
        )}
        {rows.length === 0 && !error && (
          <ListRow
            title="None in the last 24 h"
            subtitle="Waves show up here to rate once they’ve arrived."
          />
        )}
        {rows.length === 0 && error && (
          <ListRow title="Recent waves didn’t load" subtitle={toApiError(error).message} />
        )}
        {rows.length === 0 && error && <Button variant="plain" label="Retry" onPress={() => refetch()} />}
      </ListGroup>
    </Section>
  );
}
