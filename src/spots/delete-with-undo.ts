import { showToast } from '@/ui/Toast';
import { deleteSpot } from './hooks/useSpots';
import { type Spot, SPOT_LIMIT_MESSAGE } from './spot';

export function deleteSpotWithUndo(spot: Spot): void {
  const restoreSpot = deleteSpot(spot.id);
  showToast(`Deleted ${spot.name}`, {
    label: 'Undo',
    onPress: () => {
      if (!restoreSpot()) showToast(SPOT_LIMIT_MESSAGE);
    },
  });
}
