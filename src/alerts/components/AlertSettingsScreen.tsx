import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { MissingSpotState } from '@/spots/components/MissingSpotState';
import { useSpot } from '@/spots/hooks/useSpots';
import { Screen } from '@/ui/Screen';
import { AlertSettings } from './AlertSettings';

export function AlertSettingsScreen(): ReactElement {
  const spot = useSpot(useLocalSearchParams<{ spotId: string }>().spotId);
  return (
    <Screen title={spot ? `Alerts for ${spot.name}` : 'Alerts'}>
      {spot ? <AlertSettings spot={spot} /> : <MissingSpotState />}
    </Screen>
  );
}
