import { maxBy } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { StalenessNote } from '@/forecast/components/StalenessNote';
import { TimeRowsSkeleton } from '@/forecast/components/TimeRowsSkeleton';
import { WakeRow } from '@/forecast/components/WakeRow';
import { describeForecastAge } from '@/forecast/outlook-text';
import { useShipArrivals } from '@/ship-card/hooks/useShipArrivals';
import { getTimeZone } from '@/time/time-zones';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { ListGroup } from '@/ui/ListGroup';
import { Text } from '@/ui/Text';
import type { Vessel } from '@/vessels/vessel';

const EMPTY_MESSAGES = {
  noSpots: 'Save a spot to see when this ship’s wake gets there.',
  complete: 'No wake from this ship is due at your spots in the next 3 h.',
  unknown: 'Arrival times will be back when ship positions are live.',
};

interface ShipArrivalListProps {
  vessel: Vessel;
  onSpotPress: (spotId: string) => void;
  onFindSpotPress: () => void;
}

export function ShipArrivalList({
  vessel,
  onSpotPress,
  onFindSpotPress,
}: ShipArrivalListProps): ReactElement {
  const { state, arrivals } = useShipArrivals(vessel);

  if (arrivals.length === 0) {
    if (state === 'loading') return <TimeRowsSkeleton label="Loading arrival times" rowCount={1} />;
    return (
      <Card>
        <Text color="labelSecondary">{EMPTY_MESSAGES[state]}</Text>
        {state === 'noSpots' && (
          <Button
            isCompact
            icon="search"
            label="Find a spot"
            onPress={onFindSpotPress}
            style={styles.button}
          />
        )}
      </Card>
    );
  }

  const oldest = maxBy(arrivals, ({ outlook }) => outlook.staleAgeMs ?? -1);
  return (
    <>
      <StalenessNote message={oldest ? describeForecastAge(oldest.outlook) : null} />
      <ListGroup>
        {arrivals.map(({ spot, outlook, wake }) => (
          <WakeRow
            key={`${spot.id}/${wake.id}`}
            wake={wake}
            nowMs={outlook.nowMs}
            timeZone={getTimeZone(spot)}
            spotName={spot.name}
            onPress={() => onSpotPress(spot.id)}
          />
        ))}
      </ListGroup>
    </>
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'flex-start', marginTop: 12 },
});
