import { ConflictException, Injectable, NotFoundException } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import { Not, Repository } from 'typeorm';
import { Installation } from '../accounts/installation.entity.js';
import type { Principal } from '../accounts/principal.js';
import { SpotSyncService } from './spot-sync.service.js';
import { Spot } from './spot.entity.js';
import { MAX_SPOT_COUNT, SPOT_LIMIT_MESSAGE, type SpotInput } from './spots.schemas.js';

export const SPOT_NOT_FOUND_MESSAGE = 'This spot is no longer saved';

/** Gives other modules a caller's spots, whether or not the caller has an account. */
@Injectable()
export class SpotsService {
  constructor(
    @InjectRepository(Spot) private readonly spots: Repository<Spot>,
    private readonly spotSync: SpotSyncService,
  ) {}

  /** Answers 404 for a missing spot and for another caller's alike. */
  async getOwnedSpot({ userId, installationId }: Principal, clientId: string): Promise<Spot> {
    const spot =
      (await this.spots.findOneBy({ installationId, clientId })) ??
      (userId ? await this.spots.findOneBy({ userId, clientId }) : null);
    if (!spot) throw new NotFoundException(SPOT_NOT_FOUND_MESSAGE);
    return spot;
  }

  /**
   * Makes sure that the spot is stored. An installation's copy takes the values of `input`. A user's stored
   * spot keeps its own, because it changes only through sync.
   */
  async saveSpot(principal: Principal, input: SpotInput): Promise<Spot> {
    const { userId, installationId } = principal;
    if (userId) {
      const { overflowIds } = await this.spotSync.applyChanges(
        { userId, installationId },
        { spots: [input] },
      );
      if (overflowIds.length > 0) throw new ConflictException(SPOT_LIMIT_MESSAGE);
    } else {
      await this.saveInstallationSpot(installationId, input);
    }
    return this.getOwnedSpot(principal, input.id);
  }

  /** Deletes an installation's copy when its alerts go off. A user's spot stays. */
  async releaseInstallationSpot({ installationId }: Principal, clientId: string): Promise<void> {
    await this.spots.delete({ installationId, clientId });
  }

  private saveInstallationSpot(
    installationId: string,
    { id: clientId, ...fields }: SpotInput,
  ): Promise<void> {
    return this.spots.manager.transaction(async (manager) => {
      await manager.findOne(Installation, {
        where: { id: installationId },
        lock: { mode: 'for_no_key_update' },
      });
      const otherSpotCount = await manager.countBy(Spot, { installationId, clientId: Not(clientId) });
      if (otherSpotCount >= MAX_SPOT_COUNT) throw new ConflictException(SPOT_LIMIT_MESSAGE);
      await manager.upsert(Spot, { ...fields, clientId, installationId, order: 0 }, [
        'installationId',
        'clientId',
      ]);
    });
  }
}
