import { Body, Controller, Delete, Get, HttpCode, HttpStatus, Inject, Param, Put } from '@nestjs/common';
import { CurrentPrincipal, type Principal } from '../accounts/principal.js';
import { ResponseSchema } from '../http/response-schema.decorator.js';
import { RequirePlan } from '../subscription/plan.guard.js';
import { type MmsiParams, mmsiParamsSchema } from '../vessels/vessels.schemas.js';
import { AlertRulesService } from './alert-rules.service.js';
import {
  type AlertsResponse,
  alertsResponseSchema,
  type DeviceRequest,
  deviceRequestSchema,
  type MuteRequest,
  muteRequestSchema,
  type RuleRequest,
  ruleRequestSchema,
  type SnoozeRequest,
  snoozeRequestSchema,
  type SpotParams,
  spotParamsSchema,
} from './alerts.schemas.js';
import { MutedShipsService } from './muted-ships.service.js';
import { PushDevicesService } from './push-devices.service.js';
import { PushSender } from './push-sender.js';

/** A lapse pauses rules but keeps them, so a change that uploads after the lapse is still stored. */
const CURRENT_OR_LAPSED = { graceMs: Infinity };

/** Every change sets an absolute value, so the app's upload queue can repeat it. */
@Controller('alerts')
export class AlertsController {
  constructor(
    private readonly rules: AlertRulesService,
    private readonly mutedShips: MutedShipsService,
    private readonly devices: PushDevicesService,
    @Inject(PushSender) private readonly pushSender: PushSender | null,
  ) {}

  @Get()
  @ResponseSchema(alertsResponseSchema)
  async getAlerts(@CurrentPrincipal() principal: Principal): Promise<AlertsResponse> {
    return {
      canSendPush: this.pushSender !== null,
      rules: await this.rules.listRules(principal),
      mutedShips: await this.mutedShips.listShips(principal),
      alertedWakes: await this.rules.listAlertedWakes(principal),
    };
  }

  @Put('rules/:spotId')
  @RequirePlan(CURRENT_OR_LAPSED)
  @HttpCode(HttpStatus.NO_CONTENT)
  saveRule(
    @CurrentPrincipal() principal: Principal,
    @Param({ schema: spotParamsSchema }) { spotId }: SpotParams,
    @Body({ schema: ruleRequestSchema }) request: RuleRequest,
  ): Promise<void> {
    return this.rules.saveRule(principal, spotId, request);
  }

  @Put('rules/:spotId/snooze')
  @HttpCode(HttpStatus.NO_CONTENT)
  snoozeRule(
    @CurrentPrincipal() principal: Principal,
    @Param({ schema: spotParamsSchema }) { spotId }: SpotParams,
    @Body({ schema: snoozeRequestSchema }) { snoozeUntil }: SnoozeRequest,
  ): Promise<void> {
    return this.rules.snoozeRule(principal, spotId, snoozeUntil);
  }

  @Delete('rules/:spotId')
  @HttpCode(HttpStatus.NO_CONTENT)
  deleteRule(
    @CurrentPrincipal() principal: Principal,
    @Param({ schema: spotParamsSchema }) { spotId }: SpotParams,
  ): Promise<void> {
    return this.rules.deleteRule(principal, spotId);
  }

  @Put('muted-ships/:mmsi')
  @RequirePlan(CURRENT_OR_LAPSED)
  @HttpCode(HttpStatus.NO_CONTENT)
  muteShip(
    @CurrentPrincipal() principal: Principal,
    @Param({ schema: mmsiParamsSchema }) { mmsi }: MmsiParams,
    @Body({ schema: muteRequestSchema }) { name }: MuteRequest,
  ): Promise<void> {
    return this.mutedShips.muteShip(principal, mmsi, name);
  }

  @Delete('muted-ships/:mmsi')
  @HttpCode(HttpStatus.NO_CONTENT)
  unmuteShip(
    @CurrentPrincipal() principal: Principal,
    @Param({ schema: mmsiParamsSchema }) { mmsi }: MmsiParams,
  ): Promise<void> {
    return this.mutedShips.unmuteShip(principal, mmsi);
  }

  @Put('device')
  @HttpCode(HttpStatus.NO_CONTENT)
  registerDevice(
    @CurrentPrincipal() { installationId }: Principal,
    @Body({ schema: deviceRequestSchema }) request: DeviceRequest,
  ): Promise<void> {
    return this.devices.registerDevice(installationId, request);
  }
}
