import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import { LinearTransition } from 'react-native-reanimated';
import ReorderableList from 'react-native-reorderable-list';
import { BestOfWeekCard } from '@/planning/components/BestOfWeekCard';
import { moveSpot, useSpot, useSpots } from '@/spots/hooks/useSpots';
import { MAX_SPOT_COUNT } from '@/spots/spot';
import { EmptyState } from '@/ui/EmptyState';
import { RoundButton } from '@/ui/RoundButton';
import { TabScreen } from '@/ui/TabScreen';
import { Text } from '@/ui/Text';
import { usePageStyle } from '@/ui/usePageStyle';
import { ForecastBanner } from './ForecastBanner';
import { SpotCard } from './SpotCard';
import { SpotMenu } from './SpotMenu';
import { SwipeToAlerts } from './SwipeToAlerts';

/** Just over a card's own long press, so that an earlier sideways move goes to the swipe and not to the list. */
const DRAG_ACTIVATION_DELAY_MS = 520;
/** Fills the screen of a tablet. Each card makes requests, so the rest wait for the next batch. */
const INITIAL_CARD_COUNT = 7;

function openNewSpot(): void {
  router.push('/new-spot');
}

export function SpotListScreen(): ReactElement {
  const spots = useSpots();
  const pageStyle = usePageStyle();
  const [dragGesture] = useState(() => Gesture.Pan().activateAfterLongPress(DRAG_ACTIVATION_DELAY_MS));
  const [menuSpotId, setMenuSpotId] = useState<string>();
  const menuSpot = useSpot(menuSpotId);

  const accessory = (
    <View style={styles.accessory}>
      <Text color="labelSecondary">
        {spots.length} of {MAX_SPOT_COUNT}
      </Text>
      <RoundButton variant="accent" icon="add" label="New pin" onPress={openNewSpot} />
    </View>
  );
  return (
    <TabScreen title="Spots" accessory={accessory} hasOwnList={spots.length > 0}>
      {spots.length === 0 ? (
        <EmptyState
          icon="pin"
          title="No spots yet"
          message="Save a beach to see when the next wake reaches it."
          action={{ label: 'Find a spot', onPress: openNewSpot }}
        />
      ) : (
        <ReorderableList
          data={[...spots]}
          keyExtractor={(spot) => spot.id}
          initialNumToRender={INITIAL_CARD_COUNT}
          itemLayoutAnimation={LinearTransition}
          panGesture={dragGesture}
          contentContainerStyle={[pageStyle, styles.list]}
          onReorder={({ from, to }) => moveSpot(from, to)}
          renderItem={({ item: spot }) => (
            <View style={styles.item}>
              <SwipeToAlerts spotId={spot.id}>
                <SpotCard spot={spot} onOpenMenu={() => setMenuSpotId(spot.id)} />
              </SwipeToAlerts>
            </View>
          )}
          ListHeaderComponent={
            <>
              <ForecastBanner spots={spots} />
              <BestOfWeekCard spots={spots} />
            </>
          }
          ListFooterComponent={
            <Text variant="footnote" color="labelTertiary" align="center">
              Swipe a spot for alerts. Hold and drag to reorder.
            </Text>
          }
        />
      )}
      {menuSpot && <SpotMenu spot={menuSpot} onClose={() => setMenuSpotId(undefined)} />}
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  accessory: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  // The list measures its items to place a dragged one, so the spacing belongs to each item.
  list: { gap: 0 },
  item: { paddingBottom: 12 },
});
