import { Body, Controller, Delete, Get, HttpCode, HttpStatus, Param, Patch, Put } from '@nestjs/common';
import { CurrentPrincipal, type Principal } from '../accounts/principal.js';
import { ResponseSchema } from '../http/response-schema.decorator.js';
import { RequirePlan } from '../subscription/plan.guard.js';
import { type MmsiParams, mmsiParamsSchema } from '../vessels/vessels.schemas.js';
import {
  type AlertsResponse,
  alertsResponseSchema,
  type DeviceRequest,
  deviceRequestSchema,
  type MuteRequest,
  muteRequestSchema,
  type RuleChanges,
  ruleChangesSchema,
  type RuleRequest,
  ruleRequestSchema,
  type SnoozeRequest,
  snoozeRequestSchema,
  type SpotParams,
  spotParamsSchema,
} from './alerts.schemas.js';
import { AlertsService } from './alerts.service.js';

/** A lapse pauses rules but keeps them, so a change that uploads after the lapse is still stored. */
const CURRENT_OR_LAPSED = { graceMs: Infinity };

/** Every change sets an absolute value, so the app's upload queue can repeat it. */
@Controller('alerts')
export class AlertsController {
  constructor(private readonly alerts: AlertsService) {}

  @Get()
  @ResponseSchema(alertsResponseSchema)
  getAlerts(@CurrentPrincipal() principal: Principal): Promise<AlertsResponse> {
    return this.alerts.getAlerts(principal);
  }

  @Put('rules/:spotId')
  @RequirePlan(CURRENT_OR_LAPSED)
  @HttpCode(HttpStatus.NO_CONTENT)
  saveRule(
    @CurrentPrincipal() principal: Principal,
    @Param({ schema: spotParamsSchema }) { spotId }: SpotParams,
    @Body({ schema: ruleRequestSchema }) request: RuleRequest,
  ): Promise<void> {
    return this.alerts.saveRule(principal, spotId, request);
  }

  @Patch('rules/:spotId')
  @HttpCode(HttpStatus.NO_CONTENT)
  updateRule(
    @CurrentPrincipal() principal: Principal,
    @Param({ schema: spotParamsSchema }) { spotId }: SpotParams,
    @Body({ schema: ruleChangesSchema }) changes: RuleChanges,
  ): Promise<void> {
    return this.alerts.updateRule(principal, spotId, changes);
  }

  @Put('rules/:spotId/snooze')
  @HttpCode(HttpStatus.NO_CONTENT)
  snoozeRule(
    @CurrentPrincipal() principal: Principal,
    @Param({ schema: spotParamsSchema }) { spotId }: SpotParams,
    @Body({ schema: snoozeRequestSchema }) { snoozeUntil }: SnoozeRequest,
  ): Promise<void> {
    return this.alerts.snoozeRule(principal, spotId, snoozeUntil);
  }

  @Delete('rules/:spotId')
  @HttpCode(HttpStatus.NO_CONTENT)
  deleteRule(
    @CurrentPrincipal() principal: Principal,
    @Param({ schema: spotParamsSchema }) { spotId }: SpotParams,
  ): Promise<void> {
    return this.alerts.deleteRule(principal, spotId);
  }

  @Put('muted-ships/:mmsi')
  @RequirePlan(CURRENT_OR_LAPSED)
  @HttpCode(HttpStatus.NO_CONTENT)
  muteShip(
    @CurrentPrincipal() principal: Principal,
    @Param({ schema: mmsiParamsSchema }) { mmsi }: MmsiParams,
    @Body({ schema: muteRequestSchema }) { name }: MuteRequest,
  ): Promise<void> {
    return this.alerts.muteShip(principal, mmsi, name);
  }

  @Delete('muted-ships/:mmsi')
  @HttpCode(HttpStatus.NO_CONTENT)
  unmuteShip(
    @CurrentPrincipal() principal: Principal,
    @Param({ schema: mmsiParamsSchema }) { mmsi }: MmsiParams,
  ): Promise<void> {
    return this.alerts.unmuteShip(principal, mmsi);
  }

  @Put('device')
  @HttpCode(HttpStatus.NO_CONTENT)
  registerDevice(
    @CurrentPrincipal() { installationId }: Principal,
    @Body({ schema: deviceRequestSchema }) request: DeviceRequest,
  ): Promise<void> {
    return this.alerts.registerDevice(installationId, request);
  }
}
