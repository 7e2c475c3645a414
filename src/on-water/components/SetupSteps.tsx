import type { ReactElement } from 'react';
import { useLocationPermission } from '@/on-water/hooks/useLocationPermission';
import { useServices } from '@/services/services';
import { useRecording } from '@/sessions/hooks/useRecording';
import { useSubscription } from '@/subscription/hooks/useSubscription';
import { EmptyState } from '@/ui/EmptyState';
import { Skeleton } from '@/ui/Skeleton';
import { SafetyCard } from './SafetyCard';
import { SubscriptionOffer } from './SubscriptionOffer';

/** Shows the first step that is still open: subscription, location, then the safety card. */
export function SetupSteps({ onComplete }: { onComplete: () => void }): ReactElement {
  const { dialogs } = useServices();
  const { isSubscribed, isLapsed } = useSubscription();
  const recording = useRecording();
  const { status, requestPermission } = useLocationPermission();

  // A ride that is resumed after the app was closed is still the same ride.
  if (!isSubscribed && recording.status !== 'recording') return <SubscriptionOffer isLapsed={isLapsed} />;
  if (status === null) return <Skeleton height={280} />;
  if (status === 'undetermined') {
    return (
      <EmptyState
        icon="location"
        title="Where’s your boat?"
        message="On-water mode uses your precise location to show your boat, time each wake and warn you before you enter a ship’s keep-out zone."
        action={{ label: 'Continue', onPress: requestPermission }}
      />
    );
  }
  if (status === 'denied') {
    return (
      <EmptyState
        icon="locationOff"
        color="warning"
        title="Location is off"
        message="Allow precise location for Wakefront in Settings, so that it can time wakes and warn you about ships."
        action={{ label: 'Open Settings', onPress: () => void dialogs.openAppSettings() }}
      />
    );
  }
  return <SafetyCard onAcknowledge={onComplete} />;
}
