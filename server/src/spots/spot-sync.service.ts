import { Injectable } from '@nestjs/common';
import { minBy, omit, sortBy } from 'es-toolkit';
import { getDistanceM } from '../common/geometry.js';
import { mergeFilters } from './spot-filters.js';
import { truncateToCodeUnits } from './spot-name.js';
import type { Spot } from './spot.entity.js';
import { SpotsRepository } from './spots.repository.js';
import {
  MAX_SPOT_COUNT,
  type SpotChanges,
  type SpotInput,
  type SpotList,
  type SpotSyncResult,
  type SpotUpdate,
} from './spots.schemas.js';

/** Two pins this close have the same forecast. */
const SAME_POSITION_DISTANCE_M = 50;

interface SignedInPrincipal {
  userId: string;
  installationId: string;
}

/** One request's transaction. */
interface SyncContext extends SignedInPrincipal {
  repository: SpotsRepository;
}

/** Applies each device's changes in the order in which they arrive. Every change is idempotent. */
@Injectable()
export class SpotSyncService {
  constructor(private readonly repository: SpotsRepository) {}

  async listSpots(userId: string): Promise<SpotList> {
    return { spots: (await this.repository.listSpots({ userId })).map(toResponse) };
  }

  applyChanges({ userId, installationId }: SignedInPrincipal, changes: SpotChanges): Promise<SpotSyncResult> {
    return this.repository.runWithOwnerLock({ userId }, async (repository) => {
      const context = { repository, userId, installationId };
      // Deletions come first, so that one request can replace a spot in a full account.
      await deleteSpots(context, changes.deletedIds ?? []);
      await repository.deleteTombstones(userId, changes.restoredIds ?? []);
      const outcome = await addSpots(context, changes);
      for (const update of changes.updates ?? []) await updateSpot(context, update);
      if (changes.orderedIds) await reorderSpots(context, changes.orderedIds);

      const spots = (await repository.listSpots({ userId })).map(toResponse);
      if (!changes.supportsLongNames) for (const spot of spots) spot.name = truncateToCodeUnits(spot.name);
      return { spots, ...outcome };
    });
  }
}

function toResponse(spot: Spot, order: number): SpotList['spots'][number] {
  return { ...spot, id: spot.clientId, order };
}

async function deleteSpots(
  { repository, userId, installationId }: SyncContext,
  ids: string[],
): Promise<void> {
  await repository.insertTombstones(ids.map((clientId) => ({ userId, clientId, keptClientId: null })));
  await repository.deleteSpots({ userId }, ids);
  await repository.deleteSpots({ installationId }, ids);
}

/** A device offers all of its spots in every request, and usually the account has each of them already. */
async function addSpots(
  context: SyncContext,
  { spots = [], mergeableIds }: SpotChanges,
): Promise<Omit<SpotSyncResult, 'spots'>> {
  const { repository, userId, installationId } = context;
  const offeredIds = spots.map(({ id }) => id);
  const tombstones = await repository.listTombstones(userId, offeredIds);
  const installationSpots = await repository.listSpots({ installationId });
  let userSpots = await repository.listSpots({ userId });
  const overflowIds: string[] = [];
  const merges: SpotSyncResult['merges'] = [];

  for (const input of spots) {
    const tombstone = tombstones.find(({ clientId }) => clientId === input.id);
    if (tombstone) {
      await repository.deleteSpots({ installationId }, [input.id]);
      if (tombstone.keptClientId) merges.push({ duplicateId: input.id, keptId: tombstone.keptClientId });
      continue;
    }

    const installationSpot = installationSpots.find(({ clientId }) => clientId === input.id);
    const storedSpot = userSpots.find(({ clientId }) => clientId === input.id);
    if (storedSpot && !installationSpot) continue;
    if (storedSpot && mergeableIds?.includes(input.id) === false) {
      // The installation's row only continued the account's alerts after a sign-out, and its rule can be outdated.
      await repository.deleteSpots({ installationId }, [input.id]);
      continue;
    }

    const userSpot = storedSpot ?? findSpotAtSamePosition(input, userSpots, mergeableIds ?? []);
    if (!userSpot && userSpots.length >= MAX_SPOT_COUNT) {
      overflowIds.push(input.id);
      continue;
    }
    if (!userSpot) {
      await repository.upsertSpot({ userId }, input, (userSpots.at(-1)?.order ?? -1) + 1);
    } else if (!storedSpot) {
      await repository.insertTombstones([{ userId, clientId: input.id, keptClientId: userSpot.clientId }]);
      merges.push({ duplicateId: input.id, keptId: userSpot.clientId });
    }
    if (installationSpot) await moveIntoAccount(context, installationSpot);
    userSpots = await repository.listSpots({ userId });
  }
  return { overflowIds, merges };
}

/** The mergeable spots of one device are not merged with each other, since the rider chose to save each. */
function findSpotAtSamePosition(input: SpotInput, spots: Spot[], mergeableIds: string[]): Spot | undefined {
  if (!mergeableIds.includes(input.id)) return undefined;
  const candidates = spots.filter(
    (spot) => !mergeableIds.includes(spot.clientId) && getDistanceM(spot, input) <= SAME_POSITION_DISTANCE_M,
  );
  return minBy(candidates, (spot) => getDistanceM(spot, input));
}

/** Keeps the installation's row with the account's values, because the alert rule set while signed out refers to it. */
async function moveIntoAccount({ repository, userId }: SyncContext, installationSpot: Spot): Promise<void> {
  const userSpot = await repository.findUserSpot(userId, installationSpot.clientId);
  if (!userSpot) return;
  await repository.deleteSpots({ userId }, [userSpot.clientId]);
  await repository.updateSpot(installationSpot.id, omit(userSpot, ['id']));
}

async function updateSpot(
  { repository, userId, installationId }: SyncContext,
  { id, filters, ...fields }: SpotUpdate,
): Promise<void> {
  const spot =
    (await repository.findUserSpot(userId, id)) ??
    (await repository.findInstallationSpot(installationId, id));
  // The edits of a merged duplicate must not replace the values of the spot that was kept.
  if (spot?.clientId !== id) return;
  await repository.updateSpot(spot.id, { ...fields, filters: mergeFilters(spot.filters, filters) });
}

async function reorderSpots({ repository, userId }: SyncContext, orderedIds: string[]): Promise<void> {
  const getRank = ({ clientId }: Spot): number =>
    orderedIds.includes(clientId) ? orderedIds.indexOf(clientId) : orderedIds.length;
  for (const [order, spot] of sortBy(await repository.listSpots({ userId }), [getRank]).entries()) {
    await repository.updateSpot(spot.id, { order });
  }
}
