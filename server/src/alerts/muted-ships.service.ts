import { ConflictException, Injectable } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import { Repository } from 'typeorm';
import type { Principal } from '../accounts/principal.js';
import { createOwnedBySql, PRINCIPAL_SQL } from '../subscription/ownership-sql.js';
import type { AlertsResponse } from './alerts.schemas.js';
import { MutedShip } from './muted-ship.entity.js';

export const MAX_MUTED_SHIP_COUNT = 500;

const IS_OWNED_SQL = createOwnedBySql('muted_ships', PRINCIPAL_SQL);

@Injectable()
export class MutedShipsService {
  constructor(@InjectRepository(MutedShip) private readonly mutedShips: Repository<MutedShip>) {}

  listShips({ userId, installationId }: Principal): Promise<AlertsResponse['mutedShips']> {
    return this.mutedShips.query(
      `SELECT mmsi, max(name) AS name FROM muted_ships WHERE ${IS_OWNED_SQL} GROUP BY mmsi ORDER BY 2, 1`,
      [userId, installationId],
    );
  }

  async muteShip(principal: Principal, mmsi: number, name: string | null): Promise<void> {
    const otherShips = (await this.listShips(principal)).filter((ship) => ship.mmsi !== mmsi);
    if (otherShips.length >= MAX_MUTED_SHIP_COUNT) {
      throw new ConflictException(`Limit of ${MAX_MUTED_SHIP_COUNT} muted ships; unmute one first`);
    }
    const { userId, installationId } = principal;
    const owner = userId ? { userId } : { installationId };
    await this.mutedShips
      .createQueryBuilder()
      .insert()
      .values({ ...owner, mmsi, name })
      .orIgnore()
      .execute();
  }

  async unmuteShip({ userId, installationId }: Principal, mmsi: number): Promise<void> {
    await this.mutedShips.query(`DELETE FROM muted_ships WHERE ${IS_OWNED_SQL} AND mmsi = $3`, [
      userId,
      installationId,
      mmsi,
    ]);
  }
}
