import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { requestApi } from '@/api/client';
import { updateSpot } from '@/spots/hooks/useSpots';
import type { Spot } from '@/spots/spot';
import { createTidesQuery } from '@/tides/hooks/useTides';
import { Banner } from '@/ui/Banner';
import { ErrorState } from '@/ui/ErrorState';
import { ListGroup } from '@/ui/ListGroup';
import { ListRow } from '@/ui/ListRow';
import { Sheet } from '@/ui/Sheet';
import { useTheme } from '@/ui/theme';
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
  const theme = useTheme();
  const queryClient = useQueryClient();
  const query = { lat: spot.lat, lon: spot.lon };
  const { data, error, refetch } = useQuery({
    queryKey: ['tide-stations', query],
    queryFn: ({ signal }) => requestApi('get', '/tides/stations', { query, signal }),
  });
  // The spot changes only once the new tide is on the device, so a failure leaves the saved tide in use.
  const download = useMutation({
    mutationFn: (tideStationId: string | null) =>
      queryClient.fetchQuery(createTidesQuery({ ...query, tideStationId })),
  });

  function selectStation(tideStationId: string | null): void {
    download.mutate(tideStationId, {
      onSuccess() {
        onClose();
        updateSpot(spot.id, { tideStationId });
      },
    });
  }

  return (
    <Sheet title="Tide station" onClose={onClose}>
      {download.isError && (
        <Banner icon="offline" message="Couldn’t load that station’s tide. The station wasn’t changed." />
      )}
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
              trailing={
                download.isPending &&
                download.variables === (index === 0 ? null : id) && (
                  <ActivityIndicator aria-label="Loading tide" color={theme.labelSecondary} />
                )
              }
              onPress={() => selectStation(index === 0 ? null : id)}
            />
          ))}
        </ListGroup>
      )}
    </Sheet>
  );
}
