import { useEffect } from 'react';
import { useAlertedWakes } from '@/alerts/hooks/useAlerts';
import { spotsState } from '@/spots/hooks/useSpots';
import { usePromptTracking } from './usePromptTracking';
import { deleteUnusedRecentWaves } from './useRecentWaves';
import { useReminders } from './useReminders';

export function useRatingEffects(): void {
  usePromptTracking(useAlertedWakes());
  useReminders();
  useEffect(() => void deleteUnusedRecentWaves(spotsState.spots), []);
}
