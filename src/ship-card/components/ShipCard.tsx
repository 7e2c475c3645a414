import { router } from 'expo-router';
import { type ReactElement, useEffect } from 'react';
import { MuteShipButton } from '@/alerts/components/MuteShipButton';
import { FerrySailings } from '@/ferries/components/FerrySailings';
import { RiddenBy } from '@/sessions/components/RiddenBy';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { useUnitFormat } from '@/units/useUnits';
import { recordUsageEvent } from '@/usage/hooks/useUsage';
import { hasWake, type Vessel } from '@/vessels/vessel';
import { formatVesselName } from '@/vessels/vessel-labels';
import { HullView } from './HullView';
import { ShipArrivalList } from './ShipArrivalList';
import { ShipStats } from './ShipStats';
import { ShipStatusLine } from './ShipStatusLine';

/** The distance from the track at which the server states a ship's `wakeHeightM`. */
const WAKE_REFERENCE_DISTANCE_M = 1000;
/** Leaves the ship visible on the chart above the card. */
const BACKDROP_OPACITY = 0.1;

interface ShipCardProps {
  vessel: Vessel;
  /** Whether `vessel` is a last known position. */
  isGrayed: boolean;
  onClose: () => void;
}

export function ShipCard({ vessel, isGrayed, onClose }: ShipCardProps): ReactElement {
  const { formatDistance } = useUnitFormat();
  useEffect(() => recordUsageEvent('ship_card_opened'), []);

  function openSpot(spotId: string): void {
    onClose();
    router.push(`/spots/${spotId}`);
  }

  return (
    <Sheet
      title={formatVesselName(vessel.name, vessel.type)}
      subtitle={<ShipStatusLine vessel={vessel} isGrayed={isGrayed} />}
      backdropOpacity={BACKDROP_OPACITY}
      onClose={onClose}
    >
      <HullView vessel={vessel} />
      <ShipStats vessel={vessel} />
      <RiddenBy mmsi={vessel.mmsi} />
      <ShipArrivalList mmsi={vessel.mmsi} onSpotPress={openSpot} />
      {vessel.type === 'ferry' && <FerrySailings mmsi={vessel.mmsi} />}
      <MuteShipButton mmsi={vessel.mmsi} name={vessel.name} />
      {hasWake(vessel) && (
        <Text variant="footnote" color="labelSecondary" align="center">
          Wake is an estimate for {formatDistance(WAKE_REFERENCE_DISTANCE_M).text} off the ship’s track.
        </Text>
      )}
    </Sheet>
  );
}
