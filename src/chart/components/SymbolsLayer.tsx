import { round } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { layOutChart } from '@/chart/chart-layout';
import type { ChartPin } from '@/chart/chart-pin';
import { selectLabeledFerries } from '@/chart/ferry-labels';
import { type Chart, DETAIL_ZOOM } from '@/chart/hooks/useChart';
import { createVesselLabel } from '@/chart/ship-label-text';
import { useNextSailings } from '@/ferries/hooks/useNextSailings';
import { useShoreline } from '@/map/hooks/useShoreline';
import { getMetersPerPoint, getViewportBounds, type Viewport } from '@/map/projection';
import type { BoundingBox, Rect } from '@/services/map';
import { useUnitFormat } from '@/units/useUnits';
import { VesselMarker } from '@/vessels/components/VesselMarker';
import { useWakeModel } from '@/vessels/hooks/useWakeModel';
import { LandmarksLayer } from './LandmarksLayer';
import { PinMarker } from './PinMarker';

export interface SymbolsProps {
  chart: Chart;
  pins?: readonly ChartPin[];
  /** The ship whose wake is the headline. It is named, and shows its predicted route. */
  headlineMmsi?: number | null;
  /** How far from the spot that ship passes. Its wake is drawn at least that wide, so that it is seen to arrive. */
  headlinePassDistanceM?: number;
  /** The ship whose card is open. */
  selectedMmsi?: number | null;
  /** The cards and controls over the chart, which labels stay clear of. */
  obstacles?: readonly Rect[];
  onPinPress?: (id: string) => void;
  onVesselPress?: (mmsi: number) => void;
}

interface SymbolsLayerProps extends SymbolsProps {
  viewport: Viewport;
  dataBounds: BoundingBox;
}

/** Ships, pins and place names, which share one layout so that their labels avoid each other. */
export function SymbolsLayer({
  chart,
  viewport,
  dataBounds,
  pins = [],
  headlineMmsi = null,
  headlinePassDistanceM = 0,
  selectedMmsi = null,
  obstacles = [],
  onPinPress,
  onVesselPress,
}: SymbolsLayerProps): ReactElement {
  const unitFormat = useUnitFormat();
  const nextSailings = useNextSailings(dataBounds, chart.isActive);
  const shoreline = useShoreline(getViewportBounds(viewport));
  const wakeModel = useWakeModel();
  const isMotionReduced = useReducedMotion();
  const { vessels, isCurrent, receivedAtMs: timeMs } = chart.traffic;
  const ferries = selectLabeledFerries(nextSailings, { vessels, viewport, timeMs, obstacles });
  const departingMmsis = ferries.filter(({ isDeparting }) => isDeparting).map(({ mmsi }) => mmsi);
  // Rounding keeps a pan, which changes the scale a little, from rendering every marker.
  const metersPerPoint = Number(getMetersPerPoint(viewport).toPrecision(2));
  const zoom = round(viewport.zoom, 2);
  const canGlide = isCurrent && chart.isActive && !isMotionReduced;

  const layout = layOutChart({
    viewport,
    timeMs,
    vessels,
    pins,
    featuredMmsis: [selectedMmsi, headlineMmsi, ...departingMmsis],
    obstacles,
    getVesselLabel(vessel) {
      const isGrayed = !isCurrent || vessel.isStale;
      if (isGrayed && vessel.mmsi !== selectedMmsi) return null;
      const isFeatured = vessel.mmsi === selectedMmsi || vessel.mmsi === headlineMmsi;
      const sailing = isFeatured
        ? nextSailings[vessel.mmsi]
        : ferries.find(({ mmsi }) => mmsi === vessel.mmsi);
      return createVesselLabel(vessel, {
        zoom: viewport.zoom,
        isFeatured,
        nextSailingMs: sailing?.departureMs,
        unitFormat,
      });
    },
  });

  return (
    <>
      {viewport.zoom >= DETAIL_ZOOM && (
        <LandmarksLayer viewport={viewport} dataBounds={dataBounds} occupiedAreas={layout.occupiedAreas} />
      )}
      {layout.vessels.map(({ vessel, label }) => (
        <VesselMarker
          key={vessel.mmsi}
          motion={{ vessel, timeMs, metersPerPoint, isGliding: canGlide && !vessel.isStale }}
          shoreline={shoreline}
          wakeModel={wakeModel}
          zoom={zoom}
          isGrayed={!isCurrent || vessel.isStale}
          headlinePassDistanceM={vessel.mmsi === headlineMmsi ? headlinePassDistanceM : null}
          isSelected={vessel.mmsi === selectedMmsi}
          label={label}
          onPress={onVesselPress}
        />
      ))}
      {layout.pins.map(({ pin, label }) => (
        <PinMarker key={pin.id} pin={pin} label={label} onPress={onPinPress} />
      ))}
    </>
  );
}
