import { router, useIsFocused } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { findVesselsInView } from '@/chart/chart-layout';
import { createSpotPins } from '@/chart/chart-pin';
import { useChart } from '@/chart/hooks/useChart';
import { useHeadlineWake } from '@/chart/hooks/useHeadlineWake';
import { useShipSelection } from '@/chart/hooks/useShipSelection';
import type { Coordinate } from '@/geometry/coordinates';
import type { Rect } from '@/services/map';
import { useServices } from '@/services/services';
import { ShipCard } from '@/ship-card/components/ShipCard';
import { useSelectedSpot, useSpots } from '@/spots/hooks/useSpots';
import { ChartCards, useCardInsets } from './ChartCards';
import { ChartControls, getControlRects } from './ChartControls';
import { ChartMap } from './ChartMap';
import { ShipListSheet } from './ShipListSheet';

export function ChartScreen(): ReactElement {
  const { haptics } = useServices();
  const isActive = useIsFocused();
  const safeArea = useSafeAreaInsets();
  const spots = useSpots();
  const spot = useSelectedSpot();
  const wake = useHeadlineWake(spot, isActive);
  const chart = useChart({ center: spot, insets: useCardInsets(), isActive });
  const { selectedShip, selectShip, clearSelection } = useShipSelection(chart);
  const [cardsRect, setCardsRect] = useState<Rect | null>(null);
  const [isShipListOpen, setIsShipListOpen] = useState(false);

  const { viewport, dataBounds, traffic } = chart;
  const controlRects = viewport ? getControlRects(viewport, safeArea) : [];
  const headlineMmsi = wake?.mmsi ?? null;
  const vesselsInView = viewport
    ? findVesselsInView({
        viewport,
        timeMs: traffic.receivedAtMs,
        vessels: traffic.vessels,
        featuredMmsis: [headlineMmsi],
      })
    : [];

  function dropPin({ lat, lon }: Coordinate): void {
    haptics.playEffect('impact');
    router.push({ pathname: '/new-spot', params: { lat: lat.toFixed(5), lon: lon.toFixed(5) } });
  }

  function openSpot(spotId: string): void {
    haptics.playEffect('selection');
    router.push(`/spots/${spotId}`);
  }

  function recenterChart(): void {
    haptics.playEffect('selection');
    chart.recenter();
  }

  function openShipCard(mmsi: number): void {
    haptics.playEffect('selection');
    setIsShipListOpen(false);
    selectShip(mmsi);
  }

  return (
    <View style={styles.screen}>
      <ChartMap
        chart={chart}
        pins={createSpotPins(spots, spot, wake?.quality)}
        headlineMmsi={headlineMmsi}
        headlinePassDistanceM={wake?.distanceM}
        selectedMmsi={selectedShip?.vessel.mmsi}
        obstacles={cardsRect && !selectedShip ? [cardsRect, ...controlRects] : controlRects}
        onPinPress={openSpot}
        onVesselPress={openShipCard}
        onLongPress={dropPin}
      />
      {!selectedShip && <ChartCards spot={spot} chart={chart} onRectChange={setCardsRect} />}
      <ChartControls
        viewport={viewport}
        shipCount={vesselsInView.length}
        onShipListPress={() => setIsShipListOpen(true)}
        onRecenterPress={recenterChart}
      />
      {isShipListOpen && dataBounds && (
        <ShipListSheet
          vessels={vesselsInView}
          bounds={dataBounds}
          isCurrent={traffic.isCurrent}
          onSelect={openShipCard}
          onClose={() => setIsShipListOpen(false)}
        />
      )}
      {selectedShip && <ShipCard {...selectedShip} onClose={clearSelection} />}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
