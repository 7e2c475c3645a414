import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { TimeRowsSkeleton } from '@/forecast/components/TimeRowsSkeleton';
import { WakeRow } from '@/forecast/components/WakeRow';
import { useShipArrivals } from '@/ship-card/hooks/useShipArrivals';
import { useSpots } from '@/spots/hooks/useSpots';
import { getTimeZone } from '@/time/time-zones';
import { COUNTDOWN_INTERVAL_MS, useNow } from '@/time/useNow';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { preventLineBreaks } from '@/ui/line-breaks';
import { ListGroup } from '@/ui/ListGroup';
import { Text } from '@/ui/Text';
import { useUnitFormat } from '@/units/useUnits';

const EMPTY_MESSAGES = {
  noSpots: 'Save a spot to see when this ship’s wake gets there.',
  complete: 'No wake from this ship is due at your spots in the next 3 h.',
  unknown: 'Arrival times will be back when ship positions are live.',
};

interface ShipArrivalListProps {
  mmsi: number;
  onSpotPress: (spotId: string) => void;
  onFindSpotPress: () => void;
}

export function ShipArrivalList({ mmsi, onSpotPress, onFindSpotPress }: ShipArrivalListProps): ReactElement {
  const spots = useSpots();
  const nowMs = useNow(COUNTDOWN_INTERVAL_MS);
  const { formatHeight, formatDistance } = useUnitFormat();
  const { state, arrivals } = useShipArrivals(mmsi, spots, nowMs);

  if (arrivals.length === 0) {
    if (state === 'loading') return <TimeRowsSkeleton label="Loading arrival times" rowCount={1} />;
    return (
      <Card>
        <Text color="labelSecondary">{EMPTY_MESSAGES[spots.length === 0 ? 'noSpots' : state]}</Text>
        {spots.length === 0 && (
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

  return (
    <ListGroup>
      {arrivals.map(({ spot, prediction }) => (
        <WakeRow
          key={`${spot.id}/${prediction.id}`}
          prediction={prediction}
          nowMs={nowMs}
          timeZone={getTimeZone(spot)}
          title={spot.name}
          subtitle={`${formatHeight(prediction.heightM).text} · ${preventLineBreaks(`${formatDistance(prediction.distanceM).text} off`)}`}
          onPress={() => onSpotPress(spot.id)}
        />
      ))}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'flex-start', marginTop: 12 },
});
