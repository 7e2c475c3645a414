import { router, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { describeFilters } from '@/alerts/alert-text';
import { AlertStatusRow } from '@/alerts/components/AlertStatusRow';
import { ShareWakeButton } from '@/planning/components/ShareWakeButton';
import { SpotReminders } from '@/planning/components/SpotReminders';
import { TravelTimeRow } from '@/planning/components/TravelTimeRow';
import { WeekStrip } from '@/planning/components/WeekStrip';
import { RatingPromptCard } from '@/ratings/components/RatingPromptCard';
import { RecentWaves } from '@/ratings/components/RecentWaves';
import { SpotTuning } from '@/ratings/components/SpotTuning';
import { showSpotOnChart } from '@/spot-detail/show-on-chart';
import { MissingSpotState } from '@/spots/components/MissingSpotState';
import { SpotNameSheet } from '@/spots/components/SpotNameSheet';
import { deleteSpotWithUndo } from '@/spots/delete-with-undo';
import { selectSpot, updateSpot, useSpot } from '@/spots/hooks/useSpots';
import type { Spot } from '@/spots/spot';
import { TideTile } from '@/tides/components/TideTile';
import { useChartDatumFilters } from '@/tides/hooks/useChartDatumFilters';
import { Columns } from '@/ui/Columns';
import { leaveScreen } from '@/ui/leave-screen';
import { ListGroup } from '@/ui/ListGroup';
import { ListRow } from '@/ui/ListRow';
import { RoundButton } from '@/ui/RoundButton';
import { Screen } from '@/ui/Screen';
import { Section } from '@/ui/Section';
import { Touchable } from '@/ui/Touchable';
import { useIsLargeText } from '@/ui/useIsLargeText';
import { useUnitFormat } from '@/units/useUnits';
import { WindTile } from '@/wind/components/WindTile';
import { SpotForecast } from './SpotForecast';

export function SpotDetailScreen(): ReactElement {
  const spot = useSpot(useLocalSearchParams<{ id: string }>().id);
  if (spot) return <SpotDetail spot={spot} />;
  return (
    <Screen title="Spot">
      <MissingSpotState />
    </Screen>
  );
}

function SpotDetail({ spot }: { spot: Spot }): ReactElement {
  const units = useUnitFormat();
  const filters = useChartDatumFilters(spot);
  const isLargeText = useIsLargeText();
  const [isRenaming, setIsRenaming] = useState(false);
  const openAlerts = (): void => router.push(`/alerts/${spot.id}`);

  function openConditions(): void {
    selectSpot(spot.id);
    router.navigate('/conditions');
  }

  function renameSpot(name: string): void {
    updateSpot(spot.id, { name });
    setIsRenaming(false);
  }

  function deleteSpot(): void {
    leaveScreen('/spots');
    deleteSpotWithUndo(spot);
  }

  return (
    <Screen
      hasColumns
      title={spot.name}
      headerRight={
        <View style={styles.headerButtons}>
          <ShareWakeButton spot={spot} />
          <RoundButton variant="plain" icon="bell" label="Alert settings" onPress={openAlerts} />
        </View>
      }
    >
      <RatingPromptCard spotId={spot.id} />
      <Columns
        leading={<SpotForecast spot={spot} />}
        trailing={
          <>
            <WeekStrip spot={spot} />
            <SpotReminders spotId={spot.id} />
            <Touchable
              accessibilityHint="Opens Tide & Wind"
              onPress={openConditions}
              style={[styles.tiles, isLargeText && styles.stackedTiles]}
            >
              <TideTile spot={spot} />
              <WindTile spot={spot} />
            </Touchable>
            <RecentWaves spot={spot} />
            <SpotTuning spot={spot} />
            <Section title="This spot">
              <ListGroup>
                <AlertStatusRow spot={spot} onPress={openAlerts} />
                <ListRow
                  icon="filter"
                  title="Filters"
                  value={describeFilters(filters, units)}
                  onPress={() => router.push(`/filters/${spot.id}`)}
                />
                <TravelTimeRow spot={spot} />
                <ListRow icon="chart" title="Show on the chart" onPress={() => showSpotOnChart(spot.id)} />
                <ListRow icon="edit" title="Rename" trailing={null} onPress={() => setIsRenaming(true)} />
                <ListRow isDestructive icon="delete" title="Delete spot" onPress={deleteSpot} />
              </ListGroup>
            </Section>
          </>
        }
      />
      {isRenaming && (
        <SpotNameSheet
          title="Rename spot"
          initialName={spot.name}
          onSubmit={renameSpot}
          onClose={() => setIsRenaming(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  headerButtons: { flexDirection: 'row' },
  tiles: { flexDirection: 'row', gap: 12 },
  stackedTiles: { flexDirection: 'column' },
});
