import { BadRequestException, Injectable } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import { Repository } from 'typeorm';
import type { Principal } from '../accounts/principal.js';
import { findCoverageRegion } from '../geography/coverage.js';
import { SpotsService } from '../spots/spots.service.js';
import { AlertRule } from './alert-rule.entity.js';
import { RULE_COLUMNS_SQL } from './alert-sql.js';
import type { AlertsResponse, RuleRequest } from './alerts.schemas.js';

/** Every `spotId` here is the app's id of the spot. */
@Injectable()
export class AlertRulesService {
  constructor(
    @InjectRepository(AlertRule) private readonly rules: Repository<AlertRule>,
    private readonly spots: SpotsService,
  ) {}

  async listRules({ userId, installationId }: Principal): Promise<AlertsResponse['rules']> {
    const rules = await this.rules.query<AlertRule[]>(
      `SELECT spots.client_id AS "spotId", ${RULE_COLUMNS_SQL}
       FROM alert_rules JOIN spots ON spots.id = spot_id
       WHERE spots.user_id = $1 OR spots.installation_id = $2`,
      [userId, installationId],
    );
    return rules.map((rule) => ({ ...rule, snoozeUntil: rule.snoozeUntil?.toISOString() ?? null }));
  }

  listAlertedWakes({ userId, installationId }: Principal): Promise<AlertsResponse['alertedWakes']> {
    return this.rules.query(
      `SELECT DISTINCT spots.client_id AS "spotId", prediction_id AS "predictionId"
       FROM alert_records JOIN spots ON spots.id = spot_id
       WHERE outcome = 'sent' AND (spots.user_id = $1 OR spots.installation_id = $2)`,
      [userId, installationId],
    );
  }

  /** Turns alerts on or changes the rule. A snooze stays as it is. */
  async saveRule(principal: Principal, spotId: string, { spot, ...fields }: RuleRequest): Promise<void> {
    if (!findCoverageRegion(spot)) throw new BadRequestException('Ships are not tracked at this spot');
    const { id } = await this.spots.saveSpot(principal, { ...spot, id: spotId });
    await this.rules.upsert({ ...fields, spotId: id }, ['spotId']);
  }

  async snoozeRule(principal: Principal, spotId: string, snoozeUntil: string | null): Promise<void> {
    const { id } = await this.spots.getOwnedSpot(principal, spotId);
    await this.rules.update(id, { snoozeUntil: snoozeUntil ? new Date(snoozeUntil) : null });
  }

  /** Turns alerts off. The spot of a rider with no account leaves the server with its rule. */
  async deleteRule(principal: Principal, spotId: string): Promise<void> {
    await this.spots.releaseInstallationSpot(principal, spotId);
    await this.rules.query(
      'DELETE FROM alert_rules USING spots WHERE spots.id = spot_id AND user_id = $1 AND client_id = $2',
      [principal.userId, spotId],
    );
  }
}
