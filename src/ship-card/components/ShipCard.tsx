import { type Href, router } from 'expo-router';
import { type ReactElement, useEffect } from 'react';
import { MuteShipButton } from '@/alerts/components/MuteShipButton';
import { FerrySailings } from '@/ferries/components/FerrySailings';
import { RiddenBy } from '@/sessions/components/RiddenBy';
import { Sheet } from '@/ui/Sheet';
import { useIsLargeText } from '@/ui/useIsLargeText';
import { recordUsageEvent } from '@/usage/hooks/useUsage';
import type { Vessel } from '@/vessels/vessel';
import { formatVesselName } from '@/vessels/vessel-labels';
import { HullView } from './HullView';
import { ShipArrivalList } from './ShipArrivalList';
import { ShipStats } from './ShipStats';
import { ShipStatusLine } from './ShipStatusLine';
import { ShipVoyage } from './ShipVoyage';

/** Leaves the ship visible on the chart above the card. */
const BACKDROP_OPACITY = 0.1;

interface ShipCardProps {
  vessel: Vessel;
  /** Whether `vessel` is a last known position. */
  isGrayed: boolean;
  onClose: () => void;
}

export function ShipCard({ vessel, isGrayed, onClose }: ShipCardProps): ReactElement {
  const isLargeText = useIsLargeText();
  useEffect(() => recordUsageEvent('ship_card_opened'), []);

  function openScreen(href: Href): void {
    onClose();
    router.push(href);
  }

  // The header does not scroll, so with large text the status moves into the content.
  const statusLine = <ShipStatusLine vessel={vessel} isGrayed={isGrayed} />;
  return (
    <Sheet
      title={formatVesselName(vessel.name, vessel.type)}
      subtitle={!isLargeText && statusLine}
      backdropOpacity={BACKDROP_OPACITY}
      onClose={onClose}
    >
      {isLargeText && statusLine}
      <HullView vessel={vessel} />
      <ShipStats vessel={vessel} />
      <RiddenBy mmsi={vessel.mmsi} />
      <ShipArrivalList
        vessel={vessel}
        onSpotPress={(spotId) => openScreen(`/spots/${spotId}`)}
        onFindSpotPress={() => openScreen('/new-spot')}
      />
      {vessel.type === 'ferry' && <FerrySailings mmsi={vessel.mmsi} />}
      <ShipVoyage mmsi={vessel.mmsi} />
      <MuteShipButton mmsi={vessel.mmsi} name={vessel.name} />
    </Sheet>
  );
}
