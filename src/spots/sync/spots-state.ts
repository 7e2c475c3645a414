import { array, mixed, object, string } from 'yup';
import type { Schemas } from '@/api/client';
import { type Spot, spotSchema } from '@/spots/spot';
import { createPersistedStore } from '@/storage/persisted-store';

export type SpotUpdate = NonNullable<Schemas['SpotChanges']['updates']>[number];

interface SpotsState {
  /** In the user's order. */
  spots: Spot[];
  selectedSpotId: string | null;
  /** Spots that did not fit in the account. They stay on the device until the user chooses. */
  overflowSpots: Spot[];
  /** At most one per spot. Sent at sign-in, or the account's older values would replace them. */
  signedOutUpdates: SpotUpdate[];
}

export const spotsState = createPersistedStore<SpotsState>({
  key: 'spots',
  version: 1,
  schema: object({
    spots: array(spotSchema).required(),
    selectedSpotId: string().nullable().defined(),
    overflowSpots: array(spotSchema).default([]),
    signedOutUpdates: array(mixed<SpotUpdate>().required()).default([]),
  }),
  initialState: { spots: [], selectedSpotId: null, overflowSpots: [], signedOutUpdates: [] },
  hasBackup: true,
});
