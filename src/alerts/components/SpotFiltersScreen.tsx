import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { MissingSpotState } from '@/spots/components/MissingSpotState';
import { useSpot } from '@/spots/hooks/useSpots';
import { Screen } from '@/ui/Screen';
import { SpotFiltersEditor } from './SpotFiltersEditor';

export function SpotFiltersScreen(): ReactElement {
  const spot = useSpot(useLocalSearchParams<{ spotId: string }>().spotId);
  return (
    <Screen title={spot ? `Filters for ${spot.name}` : 'Filters'}>
      {spot ? <SpotFiltersEditor spot={spot} /> : <MissingSpotState />}
    </Screen>
  );
}
