import { skipToken, useQuery, type UseQueryOptions } from '@tanstack/react-query';
import { uniqBy } from 'es-toolkit';
import { useAccount } from '@/account/hooks/useAccount';
import { getUserId } from '@/api/auth-state';
import { requestApi, type Schemas } from '@/api/client';
import { queryClient, queryPersister } from '@/api/query-client';
import { useUploadsOfKind } from '@/api/uploads/upload-queue';
import { getRatingsQueryKey, ratingUpload } from '@/ratings/rating-uploads';

/** A rating that is still waiting to upload has no correction yet. */
export type Rating = Schemas['Rating'] | Schemas['RatingInput'];

function createRatingsQuery(userId: string | null): UseQueryOptions<Schemas['Rating'][]> {
  return {
    queryKey: getRatingsQueryKey(userId),
    queryFn: userId
      ? async ({ signal }) => (await requestApi('get', '/ratings', { signal })).ratings
      : skipToken,
    persister: queryPersister.persisterFn,
  };
}

/** Returns the signed-in user's ratings, including those that are waiting to upload. */
export function useRatings(): Rating[] {
  const uploads = useUploadsOfKind(ratingUpload).filter((upload) => !upload.rejection);
  const { data = [] } = useQuery(createRatingsQuery(useAccount()?.id ?? null));
  return uniqBy<Rating, string>(
    [...data, ...uploads.map(({ payload }) => payload)],
    (rating) => rating.predictionId,
  );
}

/** Resolves with the ratings that the server has applied, from the cache if it has them. */
export async function loadAppliedRatings(): Promise<Schemas['Rating'][]> {
  const userId = getUserId();
  return userId ? queryClient.ensureQueryData(createRatingsQuery(userId)) : [];
}

/** Returns the clear pattern in the signed-in user's ratings of the spot, if there is one. */
export function useRatingPattern(spotId: string): Schemas['RatingPattern'] | undefined {
  const userId = useAccount()?.id ?? null;
  const hasRatings = useRatings().some((rating) => rating.spotId === spotId);
  const { data } = useQuery({
    queryKey: [...getRatingsQueryKey(userId), 'patterns'],
    queryFn: ({ signal }) => requestApi('get', '/ratings/patterns', { signal }),
    persister: queryPersister.persisterFn,
    enabled: userId !== null && hasRatings,
  });
  return data?.patterns.find((pattern) => pattern.spotId === spotId);
}
