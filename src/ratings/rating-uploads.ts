import { ApiError, ignoreNotFoundError } from '@/api/api-error';
import { requestApi, type Schemas } from '@/api/client';
import { queryClient } from '@/api/query-client';
import { enqueueUpload, registerUploadKind, submitUpload } from '@/api/uploads/upload-queue';
import { spotsState, updateSpot } from '@/spots/hooks/useSpots';
import { MAX_SPOT_COUNT, type Spot } from '@/spots/spot';
import { getSpotOwnerId } from '@/spots/sync/spot-owner';
import { spotsUpload } from '@/spots/sync/spot-sync';
import { recordUsageEvent } from '@/usage/hooks/useUsage';
import { dismissPromptsUntil } from './hooks/usePrompts';
import type { Scores } from './scores';
import type { Wave } from './wave';

export type TuningField = keyof Schemas['SpotTuning'];

export const DEFAULT_TUNING: Schemas['SpotTuning'] = { correction: 1, arrivalOffsetMinutes: 0 };
export const ACCOUNT_FULL_MESSAGE = `Your account already has ${MAX_SPOT_COUNT} spots. Keep this spot to rate its waves.`;

/** Also the prefix of the key of the user's patterns. */
export function getRatingsQueryKey(userId: string | null): unknown[] {
  return ['ratings', userId];
}

export const ratingUpload = registerUploadKind<Schemas['RatingInput']>({
  name: 'rating',
  // The server rejects a rating for a spot that it does not have yet.
  orderingKey: spotsUpload.name,
  async send(body, { ownerId, signal }) {
    if (spotsState.overflowSpots.some(({ id }) => id === body.spotId)) {
      throw new ApiError('rejected', ACCOUNT_FULL_MESSAGE);
    }
    const { tuning, ...rating } = await requestApi('post', '/ratings', { body, signal });
    const queryKey = getRatingsQueryKey(ownerId);
    queryClient.setQueryData<Schemas['Rating'][]>(queryKey, (ratings = []) => [rating, ...ratings]);
    void queryClient.invalidateQueries({ queryKey });
    updateSpot(rating.spotId, tuning);
  },
});

const resetUpload = registerUploadKind<Schemas['TuningReset']>({
  name: 'tuning-reset',
  orderingKey: spotsUpload.name,
  async send(body, { signal }) {
    const tuning = await requestApi('post', '/ratings/resets', { body, signal }).catch(ignoreNotFoundError);
    if (tuning) updateSpot(body.spotId, tuning);
  },
});

/** `lateMinutes` is null if the rider did not say when the first wave came. */
export async function submitRating(
  wave: Wave,
  spotName: string,
  { lateMinutes, ...scores }: Scores & { lateMinutes: number | null },
): Promise<void> {
  const { spotId, predictionId, vesselName, heightM, predictedQuality, pass } = wave;
  const rating = {
    ...scores,
    spotId,
    predictionId,
    vesselName,
    heightM,
    predictedQuality,
    pass: pass ?? undefined,
    lateMinutes: lateMinutes ?? undefined,
    arrivalTime: new Date(wave.arrivalTimeMs).toISOString(),
    createdAt: new Date().toISOString(),
  };
  await submitUpload(ratingUpload, rating, { label: `Rating for ${spotName}` });
  dismissPromptsUntil(wave.arrivalTimeMs);
  recordUsageEvent('wave_rated');
}

/** Applies on the device at once. While signed out, the reset waits for the next sign-in of the spot's owner. */
export function resetTuning({ id: spotId, name }: Spot, field: TuningField): void {
  updateSpot(spotId, { [field]: DEFAULT_TUNING[field] });
  const ownerId = getSpotOwnerId(spotId);
  if (ownerId === null) return;
  enqueueUpload(
    resetUpload,
    { spotId, field, createdAt: new Date().toISOString() },
    { ownerId, key: `${spotId}/${field}`, label: `Reset for ${name}` },
  );
}
