import type { ReactElement } from 'react';
import { useNextSailings } from '@/ferries/hooks/useNextSailings';
import type { BoundingBox } from '@/services/map';
import { ListGroup } from '@/ui/ListGroup';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import type { Vessel } from '@/vessels/vessel';
import { ShipRow } from './ShipRow';

const MAX_LISTED_SHIP_COUNT = 50;

interface ShipListSheetProps {
  vessels: readonly Vessel[];
  /** The chart's data bounds, which contain `vessels`. */
  bounds: BoundingBox;
  /** False when `vessels` are last known positions. */
  isCurrent: boolean;
  onSelect: (mmsi: number) => void;
  onClose: () => void;
}

/** The chart's ships as a list. Android draws markers as bitmaps, so this is how TalkBack reaches a ship. */
export function ShipListSheet({
  vessels,
  bounds,
  isCurrent,
  onSelect,
  onClose,
}: ShipListSheetProps): ReactElement {
  const nextSailings = useNextSailings(bounds, true);
  const unlistedCount = vessels.length - MAX_LISTED_SHIP_COUNT;
  return (
    <Sheet title="Ships in view" onClose={onClose}>
      <ListGroup>
        {vessels.slice(0, MAX_LISTED_SHIP_COUNT).map((vessel) => (
          <ShipRow
            key={vessel.mmsi}
            vessel={vessel}
            nextSailing={isCurrent ? nextSailings[vessel.mmsi] : undefined}
            isGrayed={!isCurrent || vessel.isStale}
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
