import { useEffect } from 'react';
import { useSnapshot } from 'valtio';
import { useAlertedWakes } from '@/alerts/hooks/useAlerts';
import { spotsState } from '@/spots/hooks/useSpots';
import { subscribeToSpotMerge } from '@/spots/sync/spot-owner';
import { movePrompts } from './usePrompts';
import { usePromptTracking } from './usePromptTracking';
import { deleteUnusedRecentWaves } from './useRecentWaves';
import { useReminders } from './useReminders';

export function useRatingEffects(): void {
  const { ownerId } = useSnapshot(spotsState);
  usePromptTracking(useAlertedWakes());
  useReminders();
  useEffect(() => subscribeToSpotMerge(movePrompts), []);
  useEffect(() => void deleteUnusedRecentWaves(spotsState.spots), [ownerId]);
}
