import { useSnapshot } from 'valtio';
import { type InferType, number, object, string } from 'yup';
import { createPersistedStore } from '@/storage/persisted-store';

const ownBoatSchema = object({ mmsi: number().integer().required(), name: string().required() });

/** The rider's own boat, if it has a transponder and so appears in the ship feed. */
export type OwnBoat = InferType<typeof ownBoatSchema>;

const ownBoatState = createPersistedStore<{ boat: OwnBoat | null }>({
  key: 'own-boat',
  version: 1,
  schema: object({ boat: ownBoatSchema.nullable().default(null) }),
  initialState: { boat: null },
});

export function useOwnBoat(): OwnBoat | null {
  return useSnapshot(ownBoatState).boat;
}

export function getOwnBoatMmsi(): number | null {
  return ownBoatState.boat?.mmsi ?? null;
}

export function setOwnBoat(boat: OwnBoat | null): void {
  ownBoatState.boat = boat;
}
