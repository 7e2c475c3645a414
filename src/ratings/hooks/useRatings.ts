import { skipToken, useQuery } from '@tanstack/react-query';
import { uniqBy } from 'es-toolkit';
import { useAccount } from '@/account/hooks/useAccount';
import { requestApi, type Schemas } from '@/api/client';
import { queryClient, queryPersister } from '@/api/query-client';
import { registerUploadKind, submitUpload, useUploadsOfKind } from '@/api/uploads/upload-queue';
import type { Scores } from '@/ratings/rating-text';
import type { Wave } from '@/ratings/wave';
import { updateSpot } from '@/spots/hooks/useSpots';
import { requestSpotSync, spotsUpload } from '@/spots/sync/spot-sync';
import { recordUsageEvent } from '@/usage/hooks/useUsage';
import { dismissPromptsUntil } from './usePrompts';

/** A rating that is still waiting to upload has no correction yet. */
export type Rating = Schemas['Rating'] | Schemas['RatingInput'];

const getQueryKey = (userId: string | null): unknown[] => ['ratings', userId];

const ratingUpload = registerUploadKind<Schemas['RatingInput']>({
  name: 'rating',
  // The server refuses a rating for a spot that it does not have yet.
  orderingKey: spotsUpload.name,
  async send(body, { ownerId, signal }) {
    const rating = await requestApi('post', '/ratings', { body, signal });
    const queryKey = getQueryKey(ownerId);
    queryClient.setQueryData<Schemas['Rating'][]>(queryKey, (ratings = []) => [rating, ...ratings]);
    void queryClient.invalidateQueries({ queryKey });
    updateSpot(rating.spotId, { correction: rating.correction });
    // Another device's ratings can have moved the correction further.
    requestSpotSync();
  },
});

/** Returns the signed-in user's ratings, including those that are waiting to upload. */
export function useRatings(): Rating[] {
  const userId = useAccount()?.id ?? null;
  const uploads = useUploadsOfKind(ratingUpload).filter((upload) => !upload.rejection);
  const { data = [] } = useQuery({
    queryKey: getQueryKey(userId),
    queryFn: userId
      ? async ({ signal }) => (await requestApi('get', '/ratings', { signal })).ratings
      : skipToken,
    persister: queryPersister.persisterFn,
  });
  return uniqBy<Rating, string>(
    [...data, ...uploads.map(({ payload }) => payload)],
    (rating) => rating.predictionId,
  );
}

export async function submitRating(wave: Wave, spotName: string, scores: Scores): Promise<void> {
  const { spotId, predictionId, vesselName, heightM, predictedQuality } = wave;
  const rating = {
    ...scores,
    spotId,
    predictionId,
    vesselName,
    heightM,
    predictedQuality,
    arrivalTime: new Date(wave.arrivalTimeMs).toISOString(),
    createdAt: new Date().toISOString(),
  };
  await submitUpload(ratingUpload, rating, { label: `Rating for ${spotName}` });
  dismissPromptsUntil(wave.arrivalTimeMs);
  recordUsageEvent('wave_rated');
}
