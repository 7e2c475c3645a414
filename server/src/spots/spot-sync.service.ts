import { Injectable } from '@nestjs/common';
import { sortBy } from 'es-toolkit';
import { DataSource, type EntityManager, In } from 'typeorm';
import { User } from '../accounts/user.entity.js';
import { DeletedSpot } from './deleted-spot.entity.js';
import { Spot } from './spot.entity.js';
import {
  MAX_SPOT_COUNT,
  type SpotChanges,
  type SpotInput,
  type SpotList,
  type SpotSyncResult,
} from './spots.schemas.js';

interface SignedInPrincipal {
  userId: string;
  installationId: string;
}

/** Serializes the transactions that change one user's spots, on every server. */
export async function lockUserSpots(manager: EntityManager, userId: string): Promise<void> {
  await manager.findOne(User, { where: { id: userId }, lock: { mode: 'for_no_key_update' } });
}

/** Applies each device's changes in the order in which they arrive. Every change can be repeated. */
@Injectable()
export class SpotSyncService {
  constructor(private readonly dataSource: DataSource) {}

  listSpots(userId: string): Promise<SpotList> {
    return listSpots(this.dataSource.manager, userId);
  }

  applyChanges(principal: SignedInPrincipal, changes: SpotChanges): Promise<SpotSyncResult> {
    const { userId, installationId } = principal;
    const { spots = [], updates = [], deletedIds = [], orderedIds } = changes;
    return this.dataSource.transaction(async (manager) => {
      await lockUserSpots(manager, userId);

      // Deletions come first, so that one request can replace a spot in a full account.
      await deleteSpots(manager, principal, deletedIds);
      const overflowIds: string[] = [];
      for (const spot of await filterUnsyncedSpots(manager, principal, spots)) {
        if ((await addSpot(manager, principal, spot)) === 'overflow') overflowIds.push(spot.id);
      }
      for (const { id: clientId, ...fields } of updates) {
        const owners = [
          { userId, clientId },
          { installationId, clientId },
        ];
        await manager.update(Spot, owners, { clientId, ...fields });
      }
      if (orderedIds) await reorderSpots(manager, userId, orderedIds);

      return { ...(await listSpots(manager, userId)), overflowIds };
    });
  }
}

function findSpots(manager: EntityManager, userId: string): Promise<Spot[]> {
  return manager.find(Spot, { where: { userId }, order: { order: 'ASC' } });
}

async function listSpots(manager: EntityManager, userId: string): Promise<SpotList> {
  const spots = await findSpots(manager, userId);
  return { spots: spots.map((spot, order) => ({ ...spot, id: spot.clientId, order })) };
}

async function deleteSpots(
  manager: EntityManager,
  { userId, installationId }: SignedInPrincipal,
  clientIds: string[],
): Promise<void> {
  if (clientIds.length === 0) return;
  const tombstones = clientIds.map((clientId) => ({ userId, clientId }));
  await manager.createQueryBuilder().insert().into(DeletedSpot).values(tombstones).orIgnore().execute();
  await manager.delete(Spot, [
    { userId, clientId: In(clientIds) },
    { installationId, clientId: In(clientIds) },
  ]);
}

/** A device offers all of its spots in every request, and usually the account has each of them already. */
async function filterUnsyncedSpots(
  manager: EntityManager,
  { userId, installationId }: SignedInPrincipal,
  spots: SpotInput[],
): Promise<SpotInput[]> {
  const rows = await manager.findBy(Spot, [{ userId }, { installationId }]);
  return spots.filter(({ id }) => {
    const copies = rows.filter(({ clientId }) => clientId === id);
    return copies.length === 0 || copies.some((copy) => copy.installationId !== null);
  });
}

async function addSpot(
  manager: EntityManager,
  { userId, installationId }: SignedInPrincipal,
  { id: clientId, ...fields }: SpotInput,
): Promise<'stored' | 'deleted' | 'overflow'> {
  if (await manager.existsBy(DeletedSpot, { userId, clientId })) {
    await manager.delete(Spot, { installationId, clientId });
    return 'deleted';
  }

  const userSpots = await findSpots(manager, userId);
  const userSpot = userSpots.find((spot) => spot.clientId === clientId);
  if (!userSpot && userSpots.length >= MAX_SPOT_COUNT) return 'overflow';

  const row = userSpot ?? { ...fields, clientId, userId, order: (userSpots.at(-1)?.order ?? -1) + 1 };
  const installationSpot = await manager.findOneBy(Spot, { installationId, clientId });
  if (installationSpot) {
    // The installation's row is the one kept, because the alert rule set while signed out refers to it.
    if (userSpot) await manager.delete(Spot, userSpot.id);
    await manager.update(Spot, installationSpot.id, {
      ...row,
      id: installationSpot.id,
      installationId: null,
    });
  } else if (!userSpot) {
    await manager.insert(Spot, row);
  }
  return 'stored';
}

async function reorderSpots(manager: EntityManager, userId: string, orderedIds: string[]): Promise<void> {
  const getRank = ({ clientId }: Spot): number =>
    orderedIds.includes(clientId) ? orderedIds.indexOf(clientId) : orderedIds.length;
  for (const [order, spot] of sortBy(await findSpots(manager, userId), [getRank]).entries()) {
    await manager.update(Spot, spot.id, { order });
  }
}
