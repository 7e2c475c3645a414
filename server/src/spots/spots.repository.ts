import { Injectable } from '@nestjs/common';
import { EntityManager, In, IsNull, Not } from 'typeorm';
import { Installation } from '../accounts/installation.entity.js';
import { User } from '../accounts/user.entity.js';
import { DeletedSpot } from './deleted-spot.entity.js';
import { Spot } from './spot.entity.js';
import type { SpotInput } from './spots.schemas.js';

export type SpotOwner = { userId: string } | { installationId: string };

/** Another module joins its own transaction with `new SpotsRepository(manager)`. */
@Injectable()
export class SpotsRepository {
  constructor(private readonly manager: EntityManager) {}

  /** Runs `work` in a transaction that is serialized with the others for `owner`, on every server. */
  runWithOwnerLock<Result>(
    owner: SpotOwner,
    work: (repository: SpotsRepository) => Promise<Result>,
  ): Promise<Result> {
    return this.manager.transaction(async (manager) => {
      const repository = new SpotsRepository(manager);
      await repository.lockOwner(owner);
      return work(repository);
    });
  }

  async lockOwner(owner: SpotOwner): Promise<void> {
    const lock = { mode: 'for_no_key_update' } as const;
    if ('userId' in owner) await this.manager.findOne(User, { where: { id: owner.userId }, lock });
    else await this.manager.findOne(Installation, { where: { id: owner.installationId }, lock });
  }

  listSpots(owner: SpotOwner): Promise<Spot[]> {
    return this.manager.find(Spot, { where: owner, order: { order: 'ASC' } });
  }

  findInstallationSpot(installationId: string, clientId: string): Promise<Spot | null> {
    return this.manager.findOneBy(Spot, { installationId, clientId });
  }

  /** The id of a merged duplicate finds the spot that was kept. */
  async findUserSpot(userId: string, clientId: string): Promise<Spot | null> {
    const spot = await this.manager.findOneBy(Spot, { userId, clientId });
    if (spot) return spot;
    const [tombstone] = await this.listTombstones(userId, [clientId]);
    return tombstone?.keptClientId
      ? this.manager.findOneBy(Spot, { userId, clientId: tombstone.keptClientId })
      : null;
  }

  countOtherSpots(owner: SpotOwner, clientId: string): Promise<number> {
    return this.manager.countBy(Spot, { ...owner, clientId: Not(clientId) });
  }

  async upsertSpot(owner: SpotOwner, { id: clientId, ...fields }: SpotInput, order: number): Promise<void> {
    await this.manager.upsert(Spot, { ...fields, ...owner, clientId, order }, [
      ...Object.keys(owner),
      'clientId',
    ]);
  }

  async updateSpot(id: string, fields: Partial<Omit<Spot, 'id'>>): Promise<void> {
    await this.manager.update(Spot, id, fields);
  }

  async deleteSpots(owner: SpotOwner, clientIds: string[]): Promise<void> {
    if (clientIds.length > 0) await this.manager.delete(Spot, { ...owner, clientId: In(clientIds) });
  }

  listTombstones(userId: string, clientIds: string[]): Promise<DeletedSpot[]> {
    return this.manager.findBy(DeletedSpot, { userId, clientId: In(clientIds) });
  }

  async insertTombstones(tombstones: DeletedSpot[]): Promise<void> {
    if (tombstones.length === 0) return;
    await this.manager
      .createQueryBuilder()
      .insert()
      .into(DeletedSpot)
      .values(tombstones)
      .orIgnore()
      .execute();
  }

  /** The tombstone of a merged duplicate stays, or Undo would add the duplicate. */
  async deleteTombstones(userId: string, clientIds: string[]): Promise<void> {
    if (clientIds.length === 0) return;
    await this.manager.delete(DeletedSpot, { userId, clientId: In(clientIds), keptClientId: IsNull() });
  }
}
