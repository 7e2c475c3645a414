import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useAccount } from '@/account/hooks/useAccount';
import { toApiError } from '@/api/api-error';
import { dismissPromptsUntil } from '@/ratings/hooks/usePrompts';
import { submitRating, useRatings } from '@/ratings/hooks/useRatings';
import { SCORE_SCALES, type Scores } from '@/ratings/rating-text';
import type { Wave } from '@/ratings/wave';
import { useServices } from '@/services/services';
import type { Spot } from '@/spots/spot';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { leaveScreen } from '@/ui/leave-screen';
import { ListGroup } from '@/ui/ListGroup';
import { Section } from '@/ui/Section';
import { RatingResult } from './RatingResult';
import { ScoreSlider } from './ScoreSlider';
import { WaveRow } from './WaveRow';

/** The middle of the scale, not the forecast, which would bias the rating toward it. */
const INITIAL_SCORES: Scores = { size: 5, shape: 5, length: 5 };

interface RatingFormProps {
  wave: Wave;
  spot: Spot;
  nowMs: number;
}

export function RatingForm({ wave, spot, nowMs }: RatingFormProps): ReactElement {
  const { haptics } = useServices();
  const account = useAccount();
  const rating = useRatings().find(({ predictionId }) => predictionId === wave.predictionId);
  const [scores, setScores] = useState(INITIAL_SCORES);
  const submission = useMutation({
    mutationFn: () => submitRating(wave, spot.name, scores),
    onSuccess: () => haptics.playEffect('success'),
    onError: () => haptics.playEffect('warning'),
  });

  function dismissPrompt(): void {
    dismissPromptsUntil(wave.arrivalTimeMs);
    leaveScreen('/');
  }

  // A rating is in the upload queue from the start of its submission, before it is known to be accepted.
  if (rating && !submission.isPending) return <RatingResult rating={rating} spot={spot} />;
  return (
    <>
      <Section title={`Forecast for ${spot.name}`}>
        <ListGroup>
          <WaveRow wave={wave} spot={spot} nowMs={nowMs} />
        </ListGroup>
      </Section>
      <Section title="How was it?" footer="Each rating tunes the forecast for this spot.">
        <ListGroup>
          {SCORE_SCALES.map(({ key, ...labels }) => (
            <ScoreSlider
              key={key}
              {...labels}
              value={scores[key]}
              onChange={(value) => setScores((current) => ({ ...current, [key]: value }))}
            />
          ))}
        </ListGroup>
      </Section>
      {submission.error && <Banner icon="warning" message={toApiError(submission.error).message} />}
      {account ? (
        <Button label="Submit rating" isLoading={submission.isPending} onPress={() => submission.mutate()} />
      ) : (
        <Button label="Sign in to rate" onPress={() => router.push('/sign-in')} />
      )}
      <Button variant="plain" label="I didn’t see this one" onPress={dismissPrompt} />
    </>
  );
}
