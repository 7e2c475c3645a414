import type { ReactElement } from 'react';
import { ListGroup } from '@/ui/ListGroup';
import { ListRow } from '@/ui/ListRow';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { useUnitFormat } from '@/units/useUnits';
import type { Vessel } from '@/vessels/vessel';
import { describeVessel, formatVesselName } from '@/vessels/vessel-labels';

const MAX_LISTED_SHIP_COUNT = 50;

interface ShipListSheetProps {
  vessels: readonly Vessel[];
  onSelect: (mmsi: number) => void;
  onClose: () => void;
}

/** The chart's ships as a list. Android draws markers as bitmaps, so this is how TalkBack reaches a ship. */
export function ShipListSheet({ vessels, onSelect, onClose }: ShipListSheetProps): ReactElement {
  const unitFormat = useUnitFormat();
  const unlistedCount = vessels.length - MAX_LISTED_SHIP_COUNT;
  return (
    <Sheet title="Ships in view" onClose={onClose}>
      <ListGroup>
        {vessels.slice(0, MAX_LISTED_SHIP_COUNT).map((vessel) => (
          <ListRow
            key={vessel.mmsi}
            title={formatVesselName(vessel.name, vessel.type)}
            subtitle={describeVessel(vessel, unitFormat)}
            value={vessel.wakeHeightM ? unitFormat.formatHeight(vessel.wakeHeightM).text : undefined}
            onPress={() => onSelect(vessel.mmsi)}
          />
        ))}
      </ListGroup>
      {unlistedCount > 0 && (
        <Text color="labelSecondary" align="center">
          Zoom in to see {unlistedCount} more.
        </Text>
      )}
    </Sheet>
  );
}
