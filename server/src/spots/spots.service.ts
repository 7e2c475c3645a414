import { ConflictException, Injectable, NotFoundException } from '@nestjs/common';
import type { Principal } from '../accounts/principal.js';
import { SpotSyncService } from './spot-sync.service.js';
import type { Spot } from './spot.entity.js';
import { SpotsRepository } from './spots.repository.js';
import { MAX_SPOT_COUNT, SPOT_LIMIT_MESSAGE, type SpotInput } from './spots.schemas.js';

export const SPOT_NOT_FOUND_MESSAGE = 'This spot is no longer saved';

/** Gives other modules a caller's spots, whether or not the caller has an account. */
@Injectable()
export class SpotsService {
  constructor(
    private readonly repository: SpotsRepository,
    private readonly spotSync: SpotSyncService,
  ) {}

  /** Prefers the user's row to the installation's copy. Responds with 404 for a missing spot and for another caller's alike. */
  async getOwnedSpot({ userId, installationId }: Principal, clientId: string): Promise<Spot> {
    const spot =
      (userId ? await this.repository.findUserSpot(userId, clientId) : null) ??
      (await this.repository.findInstallationSpot(installationId, clientId));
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
    await this.repository.deleteSpots({ installationId }, [clientId]);
  }

  private saveInstallationSpot(installationId: string, input: SpotInput): Promise<void> {
    return this.repository.runWithOwnerLock({ installationId }, async (repository) => {
      const otherSpotCount = await repository.countOtherSpots({ installationId }, input.id);
      if (otherSpotCount >= MAX_SPOT_COUNT) throw new ConflictException(SPOT_LIMIT_MESSAGE);
      await repository.upsertSpot({ installationId }, input, 0);
    });
  }
}
