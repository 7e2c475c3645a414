import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { requestApi } from '@/api/client';
import { updateSpot } from '@/spots/hooks/useSpots';
import type { Spot } from '@/spots/spot';
import { ErrorState } from '@/ui/ErrorState';
import { ListGroup } from '@/ui/ListGroup';
import { ListRow } from '@/ui/ListRow';
import { Sheet } from '@/ui/Sheet';
import { useUnitFormat } from '@/units/useUnits';
import { StationListSkeleton } from './TideSkeletons';

interface StationPickerProps {
  spot: Spot;
  /** The station in use. */
  stationId: string;
  onClose: () => void;
}

export function StationPicker({ spot, stationId, onClose }: StationPickerProps): ReactElement {
  const { formatDistance } = useUnitFormat();
  const query = { lat: spot.lat, lon: spot.lon };
  const { data, error, refetch } = useQuery({
    queryKey: ['tide-stations', query],
    queryFn: ({ signal }) => requestApi('get', '/tides/stations', { query, signal }),
    // A remembered list would let an offline rider swap a saved tide for one that cannot load.
    gcTime: 0,
  });
  return (
    <Sheet title="Tide station" onClose={onClose}>
      {error && <ErrorState title="Can’t list stations" error={error} onRetry={() => void refetch()} />}
      {!error && !data && <StationListSkeleton />}
      {!error && data && (
        <ListGroup>
          {data.stations.map(({ id, name, context, distanceM, isAcrossLand }, index) => (
            <ListRow
              key={id}
              title={name}
              subtitle={[
                formatDistance(distanceM).text,
                index === 0 && 'Best match',
                isAcrossLand && 'Across land',
                context,
              ]
                .filter(Boolean)
                .join(' · ')}
              isSelected={id === stationId}
              onPress={() => {
                onClose();
                updateSpot(spot.id, { tideStationId: index === 0 ? null : id });
              }}
            />
          ))}
        </ListGroup>
      )}
    </Sheet>
  );
}
