import type { Schemas } from '@/api/client';

/** `unheard` is covered water that no receiver has ever heard. */
export type FeedState = Schemas['FeedStatus'] | 'unheard';

export function getFeedState(response: {
  feedStatus: Schemas['FeedStatus'];
  isNeverHeard?: boolean;
}): FeedState {
  return response.isNeverHeard ? 'unheard' : response.feedStatus;
}
