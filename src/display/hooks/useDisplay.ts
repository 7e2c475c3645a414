import { useSnapshot } from 'valtio';
import { array, boolean, object, string } from 'yup';
import { createPersistedStore } from '@/storage/persisted-store';

const BOARDS = ['combined', 'boat', 'tide', 'wind'] as const;
export type Board = (typeof BOARDS)[number];

interface DisplayState {
  board: Board;
  /** Still true at launch when the app was killed or the tablet restarted with the display open. */
  isRunning: boolean;
  /** The spots that the board rotates through. It can contain deleted spots. */
  rotationSpotIds: string[];
}

const displayState = createPersistedStore<DisplayState>({
  key: 'display',
  version: 1,
  schema: object({
    board: string().oneOf(BOARDS).required(),
    isRunning: boolean().required(),
    rotationSpotIds: array(string().required()).default([]),
  }),
  initialState: { board: 'combined', isRunning: false, rotationSpotIds: [] },
});

export function useBoard(): Board {
  return useSnapshot(displayState).board;
}

export function selectBoard(board: Board): void {
  displayState.board = board;
}

export function useRotationSpotIds(): readonly string[] {
  return useSnapshot(displayState).rotationSpotIds;
}

export function setSpotInRotation(spotId: string, isIncluded: boolean): void {
  const otherIds = displayState.rotationSpotIds.filter((id) => id !== spotId);
  displayState.rotationSpotIds = isIncluded ? [...otherIds, spotId] : otherIds;
}

export function isDisplayRunning(): boolean {
  return displayState.isRunning;
}

export function setDisplayRunning(isRunning: boolean): void {
  displayState.isRunning = isRunning;
}
