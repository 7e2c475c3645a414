import { usePromptTracking } from './usePromptTracking';

export function useRatingEffects(): void {
  usePromptTracking([]);
}
