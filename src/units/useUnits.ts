import { useSnapshot } from 'valtio';
import { object, string } from 'yup';
import { createPersistedStore } from '@/storage/persisted-store';
import {
  createUnitFormat,
  DISTANCE_UNITS,
  HEIGHT_UNITS,
  SPEED_UNITS,
  type UnitFormat,
  type UnitPreferences,
} from './measurements';

const unitsState = createPersistedStore<UnitPreferences>({
  key: 'units',
  version: 1,
  schema: object({
    height: string().oneOf(HEIGHT_UNITS).required(),
    speed: string().oneOf(SPEED_UNITS).required(),
    distance: string().oneOf(DISTANCE_UNITS).required(),
  }),
  initialState: { height: 'ft', speed: 'kn', distance: 'nm' },
});

export function useUnits(): UnitPreferences {
  return useSnapshot(unitsState);
}

export function useUnitFormat(): UnitFormat {
  const { height, speed, distance } = useUnits();
  return createUnitFormat({ height, speed, distance });
}

export function getUnitFormat(): UnitFormat {
  return createUnitFormat(unitsState);
}

export function setUnits(changes: Partial<UnitPreferences>): void {
  Object.assign(unitsState, changes);
}
