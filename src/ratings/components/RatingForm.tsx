import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useAccount } from '@/account/hooks/useAccount';
import { toApiError } from '@/api/api-error';
import { dismissPromptsUntil } from '@/ratings/hooks/usePrompts';
import { useRatings } from '@/ratings/hooks/useRatings';
import { SCORE_SCALES } from '@/ratings/rating-text';
import { ACCOUNT_FULL_MESSAGE, submitRating } from '@/ratings/rating-uploads';
import { getNeutralScores, type Scores } from '@/ratings/scores';
import type { Wave } from '@/ratings/wave';
import { useServices } from '@/services/services';
import type { Spot } from '@/spots/spot';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { leaveScreen } from '@/ui/leave-screen';
import { ListGroup } from '@/ui/ListGroup';
import { Section } from '@/ui/Section';
import { ForecastRow } from './ForecastRow';
import { RatingResult } from './RatingResult';
import { ScoreSlider } from './ScoreSlider';
import { TimingRow } from './TimingRow';

interface RatingFormProps {
  wave: Wave;
  spot: Spot;
  /** Whether `spot` did not fit in the account at sign-in. */
  isAccountFull: boolean;
  nowMs: number;
}

export function RatingForm({ wave, spot, isAccountFull, nowMs }: RatingFormProps): ReactElement {
  const { haptics } = useServices();
  const account = useAccount();
  const rating = useRatings().find(({ predictionId }) => predictionId === wave.predictionId);
  const [chosenScores, setChosenScores] = useState<Scores | null>(null);
  const [lateMinutes, setLateMinutes] = useState<number | null>(null);
  const scores = chosenScores ?? getNeutralScores(wave.predictedQuality, spot.correction);
  const submission = useMutation({
    mutationFn: () => submitRating(wave, spot.name, { ...scores, lateMinutes }),
    onSuccess: () => haptics.playEffect('success'),
    onError: () => haptics.playEffect('warning'),
  });

  function dismissPrompt(): void {
    dismissPromptsUntil(wave.arrivalTimeMs);
    leaveScreen('/');
  }

  function renderAction(): ReactElement {
    if (!account) return <Button label="Sign in to rate" onPress={() => router.push('/sign-in')} />;
    if (isAccountFull) {
      return (
        <>
          <Banner icon="info" message={ACCOUNT_FULL_MESSAGE} />
          <Button label="Choose spots to keep" onPress={() => router.push('/settings/choose-spots')} />
        </>
      );
    }
    const errorMessage = submission.error && toApiError(submission.error).message;
    return (
      <>
        {errorMessage && errorMessage !== ACCOUNT_FULL_MESSAGE && (
          <Banner icon="warning" message={errorMessage} />
        )}
        <Button label="Submit rating" isLoading={submission.isPending} onPress={() => submission.mutate()} />
      </>
    );
  }

  // A rating is in the upload queue from the start of its submission, before it is known to be accepted.
  if (rating && !submission.isPending) return <RatingResult rating={rating} spot={spot} />;
  return (
    <>
      <Section title={`Forecast for ${spot.name}`}>
        <ListGroup>
          <ForecastRow wave={wave} spot={spot} nowMs={nowMs} />
        </ListGroup>
      </Section>
      <Section footer="Each rating tunes the forecast for this spot.">
        <ListGroup>
          {SCORE_SCALES.map(({ key, ...labels }) => (
            <ScoreSlider
              key={key}
              {...labels}
              value={scores[key]}
              onChange={(value) => setChosenScores((current) => ({ ...(current ?? scores), [key]: value }))}
            />
          ))}
          {wave.pass && <TimingRow lateMinutes={lateMinutes} onChange={setLateMinutes} />}
        </ListGroup>
      </Section>
      {renderAction()}
      <Button variant="plain" label="I didn’t see this one" onPress={dismissPrompt} />
    </>
  );
}
