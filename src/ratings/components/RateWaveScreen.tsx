import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { usePrompts } from '@/ratings/hooks/usePrompts';
import { getWaveState } from '@/ratings/wave';
import { useOverflowSpots, useSpot } from '@/spots/hooks/useSpots';
import { isSpotOnDevice } from '@/spots/sync/spot-owner';
import { SECOND_MS } from '@/time/durations';
import { useNow } from '@/time/useNow';
import { EmptyState } from '@/ui/EmptyState';
import { leaveScreen } from '@/ui/leave-screen';
import { Screen } from '@/ui/Screen';
import { RatingForm } from './RatingForm';

const CHECK_INTERVAL_MS = 10 * SECOND_MS;
const CLOSE_ACTION = { label: 'Close', onPress: () => leaveScreen('/') };

export function RateWaveScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const nowMs = useNow(CHECK_INTERVAL_MS);
  const wave = usePrompts().find((prompt) => prompt.predictionId === id);
  const overflowSpot = useOverflowSpots().find((candidate) => candidate.id === wave?.spotId);
  const spot = useSpot(wave?.spotId) ?? overflowSpot;

  function renderContent(): ReactElement {
    if (wave && !spot && isSpotOnDevice(wave.spotId)) {
      return (
        <EmptyState
          icon="lock"
          title="This spot is another account’s"
          message="Sign in to the account that saved it to rate this wave."
          action={CLOSE_ACTION}
        />
      );
    }
    if (!wave || !spot || getWaveState(wave, nowMs) === 'expired') {
      return (
        <EmptyState
          icon="clock"
          title="This wave can’t be rated"
          message="A wave at a saved spot can be rated for 24&nbsp;hours after it arrives."
          action={CLOSE_ACTION}
        />
      );
    }
    if (wave.arrivalTimeMs > nowMs) {
      return (
        <EmptyState
          icon="wave"
          title="Still on its way"
          message={`${wave.vesselName} is running late. We’ll ask again after its wake arrives.`}
          action={CLOSE_ACTION}
        />
      );
    }
    return <RatingForm wave={wave} spot={spot} isAccountFull={overflowSpot !== undefined} nowMs={nowMs} />;
  }

  return <Screen title="Rate wave">{renderContent()}</Screen>;
}
