import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { toApiError } from '@/api/api-error';
import { describePlace, type Place, PLACE_KINDS } from '@/new-spot/draft-pin';
import { FloatingSurface } from '@/ui/FloatingSurface';
import { ListGroup } from '@/ui/ListGroup';
import { ListRow } from '@/ui/ListRow';
import { Skeleton } from '@/ui/Skeleton';

interface SearchResultsProps {
  search: UseQueryResult<Place[]>;
  onSelectPlace: (place: Place) => void;
  onSearchAddress: () => void;
}

export function SearchResults({ search, onSelectPlace, onSearchAddress }: SearchResultsProps): ReactElement {
  const { data: places, error, isPending, refetch } = search;
  return (
    <FloatingSurface style={styles.surface}>
      <ScrollView keyboardShouldPersistTaps="handled">
        <ListGroup>
          {isPending && (
            <View style={styles.skeleton}>
              <Skeleton width="55%" height={18} />
              <Skeleton width="35%" height={14} />
            </View>
          )}
          {error && (
            <ListRow
              icon="refresh"
              title="Retry search"
              subtitle={toApiError(error).message}
              trailing={null}
              onPress={() => void refetch()}
            />
          )}
          {places?.length === 0 && (
            <ListRow
              icon="search"
              title="No places by that name"
              subtitle="Try a nearby town, or press and hold on the water."
            />
          )}
          {places?.map((place) => (
            <ListRow
              key={`${place.name},${place.lat},${place.lon}`}
              icon={PLACE_KINDS[place.kind].icon}
              title={place.name}
              subtitle={describePlace(place)}
              trailing={null}
              onPress={() => onSelectPlace(place)}
            />
          ))}
          <ListRow icon="home" title="Search as an address" onPress={onSearchAddress} />
        </ListGroup>
      </ScrollView>
    </FloatingSurface>
  );
}

const styles = StyleSheet.create({
  surface: { flexShrink: 1, overflow: 'hidden' },
  skeleton: { padding: 16, gap: 8 },
});
