import { useAlertedWakes } from '@/alerts/hooks/useAlerts';
import { usePromptTracking } from './usePromptTracking';
import { useReminders } from './useReminders';

export function useRatingEffects(): void {
  usePromptTracking(useAlertedWakes());
  useReminders();
}
