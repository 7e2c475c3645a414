import { isToastActionShown, showToast } from '@/ui/Toast';
import { deleteSpot } from './hooks/useSpots';
import { type Spot, SPOT_LIMIT_MESSAGE } from './spot';

/** The deletions that the visible toast can undo, latest first. */
let restorers: (() => boolean)[] = [];

/** Deletes a spot and offers Undo, which also restores the spots whose toast this one replaces. */
export function deleteSpotWithUndo(spot: Spot): void {
  restorers = [deleteSpot(spot.id), ...(isToastActionShown(undoDeletions) ? restorers : [])];
  showToast(`Deleted ${restorers.length > 1 ? `${restorers.length} spots` : spot.name}`, {
    label: 'Undo',
    onPress: undoDeletions,
  });
}

function undoDeletions(): void {
  if (!restorers.splice(0).every((restoreSpot) => restoreSpot())) showToast(SPOT_LIMIT_MESSAGE);
}
