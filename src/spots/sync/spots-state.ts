import { array, mixed, object, string } from 'yup';
import type { Schemas } from '@/api/client';
import { type Spot, spotSchema } from '@/spots/spot';
import { createPersistedStore } from '@/storage/persisted-store';

export type SpotChanges = Pick<
  Schemas['SpotChanges'],
  'updates' | 'deletedIds' | 'restoredIds' | 'orderedIds'
>;
export type SpotUpdate = NonNullable<SpotChanges['updates']>[number];

/** The spots of one account, as this device has them. */
export interface SpotSet {
  /** In the user's order. */
  spots: Spot[];
  selectedSpotId: string | null;
  /** Spots that did not fit in the account. They stay on the device until the user chooses. */
  overflowSpots: Spot[];
  /** Spots that joined at sign-in and have not synced. The account can have one at the same position. */
  mergeableIds: string[];
  /** Sent at sign-in, or the account's older values would replace them. */
  signedOutChanges: SpotChanges;
}

/** The fields of `SpotSet` are the visible spots: those of `ownerId`, and those with no owner. */
interface SpotsState extends SpotSet {
  /** The account that is signed in or last was. When it is null, no visible spot has an owner. */
  ownerId: string | null;
  /** The spots saved since `ownerId` signed out. */
  unownedIds: string[];
  hiddenSets: (SpotSet & { ownerId: string })[];
}

type SpotsStateV1 = Pick<SpotSet, 'spots' | 'selectedSpotId' | 'overflowSpots'> & {
  signedOutUpdates?: SpotUpdate[];
};

const idsSchema = array(string().required()).default([]);

const spotSetSchema = object({
  spots: array(spotSchema).required(),
  selectedSpotId: string().nullable().defined(),
  overflowSpots: array(spotSchema).default([]),
  mergeableIds: idsSchema,
  signedOutChanges: mixed<SpotChanges>().required(),
});

export function createEmptySpotSet(): SpotSet {
  return { spots: [], selectedSpotId: null, overflowSpots: [], mergeableIds: [], signedOutChanges: {} };
}

export const spotsState = createPersistedStore<SpotsState>({
  key: 'spots',
  version: 2,
  migrations: {
    1: ({ signedOutUpdates = [], ...state }: SpotsStateV1) => ({
      ...state,
      signedOutChanges: signedOutUpdates.length > 0 ? { updates: signedOutUpdates } : {},
    }),
  },
  schema: spotSetSchema.shape({
    ownerId: string().nullable().default(null),
    unownedIds: idsSchema,
    hiddenSets: array(spotSetSchema.shape({ ownerId: string().required() })).default([]),
  }),
  initialState: { ...createEmptySpotSet(), ownerId: null, unownedIds: [], hiddenSets: [] },
  hasBackup: true,
});

export function listSpotsWithOverflow({ spots, overflowSpots }: SpotSet): Spot[] {
  return [...spots, ...overflowSpots];
}
