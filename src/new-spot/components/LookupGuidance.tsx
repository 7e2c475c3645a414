import type { ReactElement } from 'react';
import type { LookupFailure } from '@/new-spot/hooks/usePinLookup';
import { useServices } from '@/services/services';
import { Banner, type LabeledAction } from '@/ui/Banner';

const MESSAGES: Record<LookupFailure, string> = {
  locationDenied: 'Location is off. Turn it on, or search instead.',
  locationUnavailable: 'Couldn’t find your position. Check that Location Services are on, then try again.',
  addressNeedsPermission: 'This phone looks up addresses only when Wakefront may use your location.',
  addressNotFound: 'No such address. Add the town and try again.',
  addressUnavailable: 'Couldn’t look up that address. Check your connection and try again.',
};

interface LookupGuidanceProps {
  failure: LookupFailure;
  onAllowLocation: () => void;
}

export function LookupGuidance({ failure, onAllowLocation }: LookupGuidanceProps): ReactElement {
  const { dialogs } = useServices();
  const actions: Partial<Record<LookupFailure, LabeledAction>> = {
    locationDenied: { label: 'Settings', onPress: () => void dialogs.openAppSettings() },
    addressNeedsPermission: { label: 'Allow', onPress: onAllowLocation },
  };
  return <Banner icon="info" message={MESSAGES[failure]} action={actions[failure]} />;
}
