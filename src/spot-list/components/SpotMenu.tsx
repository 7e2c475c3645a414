import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { SpotNameSheet } from '@/spots/components/SpotNameSheet';
import { deleteSpotWithUndo } from '@/spots/delete-with-undo';
import { moveSpot, updateSpot, useSpots } from '@/spots/hooks/useSpots';
import type { Spot } from '@/spots/spot';
import { ListGroup } from '@/ui/ListGroup';
import { ListRow } from '@/ui/ListRow';
import { Sheet } from '@/ui/Sheet';

/** Everything that the list's gestures do, and renaming, as plain buttons. */
export function SpotMenu({ spot, onClose }: { spot: Spot; onClose: () => void }): ReactElement {
  const spots = useSpots();
  const [isRenaming, setIsRenaming] = useState(false);
  const index = spots.findIndex(({ id }) => id === spot.id);

  function closeAndRun(action: () => void): void {
    onClose();
    action();
  }

  if (isRenaming) {
    return (
      <SpotNameSheet
        title="Rename spot"
        initialName={spot.name}
        onSubmit={(name) => closeAndRun(() => updateSpot(spot.id, { name }))}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet title={spot.name} onClose={onClose}>
      <ListGroup>
        <ListRow
          icon="bell"
          title="Alerts"
          onPress={() => closeAndRun(() => router.push(`/alerts/${spot.id}`))}
        />
        <ListRow
          icon="filter"
          title="Filters"
          onPress={() => closeAndRun(() => router.push(`/filters/${spot.id}`))}
        />
        <ListRow icon="edit" title="Rename" trailing={null} onPress={() => setIsRenaming(true)} />
        {index > 0 && (
          <ListRow
            icon="arrowUp"
            title="Move up"
            trailing={null}
            onPress={() => closeAndRun(() => moveSpot(index, index - 1))}
          />
        )}
        {index < spots.length - 1 && (
          <ListRow
            icon="arrowDown"
            title="Move down"
            trailing={null}
            onPress={() => closeAndRun(() => moveSpot(index, index + 1))}
          />
        )}
      </ListGroup>
      <ListGroup>
        <ListRow
          isDestructive
          icon="delete"
          title="Delete spot"
          onPress={() => closeAndRun(() => deleteSpotWithUndo(spot))}
        />
      </ListGroup>
    </Sheet>
  );
}
