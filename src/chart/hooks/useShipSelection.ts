import { useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createViewport, type Viewport } from '@/map/projection';
import { getVesselCoordinate, type Vessel } from '@/vessels/vessel';
import type { Chart } from './useChart';

/** How much of the chart the ship card usually covers. */
const SHIP_CARD_HEIGHT_PT = 640;
const MIN_UNCOVERED_HEIGHT_PT = 60;

interface Selection {
  /** As it was when tapped. The card keeps it if the ship drops out of the feed. */
  vessel: Vessel;
  previousViewport: Viewport;
}

interface ShipSelection {
  selectedShip: { vessel: Vessel; isGrayed: boolean } | null;
  selectShip: (mmsi: number) => void;
  clearSelection: () => void;
}

/** Stores the ship whose card is open. The camera brings it above the card, and goes back afterwards. */
export function useShipSelection({ traffic, viewport, showViewport }: Chart): ShipSelection {
  const safeArea = useSafeAreaInsets();
  const [selection, setSelection] = useState<Selection | null>(null);
  const findVessel = (mmsi: number): Vessel | undefined =>
    traffic.vessels.find((vessel) => vessel.mmsi === mmsi);

  function selectShip(mmsi: number): void {
    const vessel = findVessel(mmsi);
    if (!vessel || !viewport) return;
    setSelection({ vessel, previousViewport: viewport });
    const center = getVesselCoordinate(vessel, traffic.receivedAtMs);
    const bottom = Math.min(SHIP_CARD_HEIGHT_PT, viewport.height - safeArea.top - MIN_UNCOVERED_HEIGHT_PT);
    showViewport(
      createViewport({ center, zoom: viewport.zoom }, viewport, {
        top: safeArea.top,
        right: 0,
        bottom,
        left: 0,
      }),
    );
  }

  function clearSelection(): void {
    if (selection) showViewport(selection.previousViewport);
    setSelection(null);
  }

  const trackedVessel = selection && findVessel(selection.vessel.mmsi);
  const selectedShip = selection && {
    vessel: trackedVessel ?? selection.vessel,
    isGrayed: !trackedVessel || trackedVessel.isStale || !traffic.isCurrent,
  };
  return { selectedShip, selectShip, clearSelection };
}
