import type { ReactElement } from 'react';
import { WakeRow } from '@/forecast/components/WakeRow';
import { useShipArrivals } from '@/ship-card/hooks/useShipArrivals';
import { useSpots } from '@/spots/hooks/useSpots';
import { getTimeZone } from '@/time/time-zones';
import { COUNTDOWN_INTERVAL_MS, useNow } from '@/time/useNow';
import { Card } from '@/ui/Card';
import { ListGroup } from '@/ui/ListGroup';
import { RADII } from '@/ui/metrics';
import { Skeleton } from '@/ui/Skeleton';
import { Text } from '@/ui/Text';
import { useUnitFormat } from '@/units/useUnits';

const ROW_HEIGHT = 68;

const EMPTY_MESSAGES = {
  noSpots: 'Save a spot to see when this ship’s wake gets there.',
  complete: 'No wake from this ship is due at your spots in the next 3 h.',
  unknown: 'Arrival times will be back when ship positions are live.',
};

interface ShipArrivalListProps {
  mmsi: number;
  onSpotPress: (spotId: string) => void;
}

export function ShipArrivalList({ mmsi, onSpotPress }: ShipArrivalListProps): ReactElement {
  const spots = useSpots();
  const nowMs = useNow(COUNTDOWN_INTERVAL_MS);
  const { formatHeight, formatDistance } = useUnitFormat();
  const { state, arrivals } = useShipArrivals(mmsi, spots, nowMs);

  if (arrivals.length === 0) {
    if (state === 'loading') return <Skeleton height={ROW_HEIGHT} radius={RADII.card} />;
    return (
      <Card>
        <Text color="labelSecondary">{EMPTY_MESSAGES[spots.length === 0 ? 'noSpots' : state]}</Text>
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
          subtitle={`${formatHeight(prediction.heightM).text} · ${formatDistance(prediction.distanceM).text} off`}
          onPress={() => onSpotPress(spot.id)}
        />
      ))}
    </ListGroup>
  );
}
