import { BadRequestException, ConflictException, Inject, Injectable } from '@nestjs/common';
import type { Principal } from '../accounts/principal.js';
import { Clock } from '../common/clock.js';
import { addDays, getLocalDate, parseLocalTime } from '../common/time-zones.js';
import { findCoverageRegion } from '../geography/coverage.js';
import { SpotsService } from '../spots/spots.service.js';
import { SubscriptionService } from '../subscription/subscription.service.js';
import type { RuleRow } from './alert-rows.js';
import { AlertsRepository } from './alerts.repository.js';
import type { AlertsResponse, DeviceRequest, RuleChanges, RuleRequest } from './alerts.schemas.js';
import { PushSender } from './push-sender.js';

export const MAX_MUTED_SHIP_COUNT = 500;

/** Reads and changes a rider's alert settings. Every `spotId` parameter is the app's id of the spot. */
@Injectable()
export class AlertsService {
  constructor(
    @Inject(PushSender) private readonly sender: PushSender | null,
    private readonly repository: AlertsRepository,
    private readonly spots: SpotsService,
    private readonly subscriptions: SubscriptionService,
    private readonly clock: Clock,
  ) {}

  async getAlerts(principal: Principal): Promise<AlertsResponse> {
    const rules = await this.repository.findOwnedRules(principal);
    const mutedShips = await this.repository.findMutedShips(principal);
    return {
      canSendPush: this.sender !== null,
      canSaveRules: await this.subscriptions.hasPlanSince(principal, -Infinity),
      rules: await this.toRuleResponses(rules, principal),
      mutedShips,
      alertedWakes: await this.repository.findAlertedWakes(principal),
      installationSpotIds: rules.filter((rule) => rule.isInstallationSpot).map((rule) => rule.spotClientId),
      installationMmsis: mutedShips.filter((ship) => ship.isInstallationRow).map((ship) => ship.mmsi),
    };
  }

  /** Turns alerts on or replaces the rule. A snooze is unchanged. */
  async saveRule(principal: Principal, spotId: string, { spot, ...fields }: RuleRequest): Promise<void> {
    if (!findCoverageRegion(spot)) throw new BadRequestException('Ships are not tracked at this spot');
    const { id } = await this.spots.saveSpot(principal, { ...spot, id: spotId });
    await this.repository.saveRule({ ...fields, spotId: id });
  }

  /** Changes only the given fields, so that changes from two devices merge. Alerts that are off stay off. */
  async updateRule(principal: Principal, spotId: string, changes: RuleChanges): Promise<void> {
    const { id } = await this.spots.getOwnedSpot(principal, spotId);
    await this.repository.updateRule(id, changes);
  }

  async snoozeRule(principal: Principal, spotId: string, snoozeUntil: string | null): Promise<void> {
    const { id } = await this.spots.getOwnedSpot(principal, spotId);
    await this.repository.updateRule(id, { snoozeUntil: snoozeUntil ? new Date(snoozeUntil) : null });
  }

  /** Turns alerts off. The spot of a rider with no account is deleted with its rule. */
  async deleteRule(principal: Principal, spotId: string): Promise<void> {
    await this.spots.releaseInstallationSpot(principal, spotId);
    if (principal.userId) await this.repository.deleteUserRule(principal.userId, spotId);
  }

  async muteShip(principal: Principal, mmsi: number, name: string | null): Promise<void> {
    const otherShips = (await this.repository.findMutedShips(principal)).filter((ship) => ship.mmsi !== mmsi);
    if (otherShips.length >= MAX_MUTED_SHIP_COUNT) {
      throw new ConflictException(`Limit of ${MAX_MUTED_SHIP_COUNT} muted ships; unmute one first`);
    }
    await this.repository.addMutedShip(principal, mmsi, name);
  }

  unmuteShip(principal: Principal, mmsi: number): Promise<void> {
    return this.repository.deleteMutedShip(principal, mmsi);
  }

  registerDevice(installationId: string, request: DeviceRequest): Promise<void> {
    const registeredAt = new Date(this.clock.getTimeMs());
    return this.repository.saveDevice({ ...request, installationId, registeredAt });
  }

  private async toRuleResponses(
    rules: RuleRow[],
    { installationId }: Principal,
  ): Promise<AlertsResponse['rules']> {
    const nowMs = this.clock.getTimeMs();
    const histories = await this.repository.findHistories(
      rules.map(({ spotId, spotClientId, timeZone }) => ({
        spotId,
        spotClientId,
        installationIds: [installationId],
        localDate: getLocalDate(nowMs, timeZone),
        mmsis: [],
      })),
    );
    return rules.map((rule) => ({
      ...rule,
      spotId: rule.spotClientId,
      snoozeUntil: rule.snoozeUntil?.toISOString() ?? null,
      sentToday: {
        count: histories.find(({ spotId }) => spotId === rule.spotId)?.sentTodayCount ?? 0,
        resetTime: getNextMidnight(nowMs, rule.timeZone).toISOString(),
      },
    }));
  }
}

function getNextMidnight(nowMs: number, timeZone: string): Date {
  return new Date(parseLocalTime(addDays(getLocalDate(nowMs, timeZone), 1), '00:00', timeZone));
}
