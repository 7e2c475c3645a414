import { router, useFocusEffect } from 'expo-router';
import type { ReactElement } from 'react';
import { SpotPicker } from '@/spots/components/SpotPicker';
import { useSelectedSpot } from '@/spots/hooks/useSpots';
import { EmptyState } from '@/ui/EmptyState';
import { TabScreen } from '@/ui/TabScreen';
import { recordUsageEvent } from '@/usage/hooks/useUsage';
import { SpotConditions } from './SpotConditions';

function recordOpening(): void {
  recordUsageEvent('tide_and_wind_opened');
}

export function ConditionsScreen(): ReactElement {
  const spot = useSelectedSpot();
  useFocusEffect(recordOpening);
  return (
    <TabScreen hasColumns title="Tide & Wind" accessory={spot && <SpotPicker spot={spot} variant="pill" />}>
      {spot ? (
        <SpotConditions key={spot.id} spot={spot} />
      ) : (
        <EmptyState
          icon="tide"
          color="tide"
          title="No spots yet"
          message="Save a spot to see its tide, current and wind."
          action={{ label: 'Add a spot', onPress: () => router.push('/new-spot') }}
        />
      )}
    </TabScreen>
  );
}
