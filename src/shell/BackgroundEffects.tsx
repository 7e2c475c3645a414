import { useAccountEffects } from '@/account/hooks/useAccountEffects';
import { useAlertEffects } from '@/alerts/hooks/useAlertEffects';
import { useConditionsEffects } from '@/conditions/hooks/useConditionsEffects';
import { useDisplayEffects } from '@/display/hooks/useDisplayEffects';
import { useFeedbackEffects } from '@/feedback/hooks/useFeedback';
import { useForecastEffects } from '@/forecast/hooks/useForecastEffects';
import { usePlanningEffects } from '@/planning/hooks/usePlanningEffects';
import { useRatingEffects } from '@/ratings/hooks/useRatingEffects';
import { useSessionEffects } from '@/sessions/hooks/useSessionEffects';
import { useSubscriptionEffects } from '@/subscription/hooks/useSubscriptionEffects';
import { useUsageEffects } from '@/usage/hooks/useUsageEffects';
import { useWidgetEffects } from '@/widgets/hooks/useWidgetEffects';
import './upload-kinds';

/** Runs the work that goes on whichever screen is open: sync, uploads, notifications and cache refreshes. */
export function BackgroundEffects(): null {
  useAccountEffects();
  useAlertEffects();
  useConditionsEffects();
  useDisplayEffects();
  useFeedbackEffects();
  useForecastEffects();
  usePlanningEffects();
  useRatingEffects();
  useSessionEffects();
  useSubscriptionEffects();
  useUsageEffects();
  useWidgetEffects();
  return null;
}
