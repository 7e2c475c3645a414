import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { EmptyState } from '@/ui/EmptyState';

export function MissingSpotState(): ReactElement {
  return (
    <EmptyState
      icon="pin"
      title="This spot is no longer saved"
      message="It may have been deleted on another device."
      action={{ label: 'See your spots', onPress: () => router.dismissTo('/spots') }}
    />
  );
}
