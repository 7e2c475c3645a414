import { Controller, Get, Header, UseGuards } from '@nestjs/common';
import { ApiExcludeController } from '@nestjs/swagger';
import { prometheusContentType } from 'prom-client';
import { Public } from '../http/public.decorator.js';
import { ResponseSchema } from '../http/response-schema.decorator.js';
import { formatMetrics } from './metrics.js';
import { type ServerStatus, serverStatusSchema } from './status.schemas.js';
import { StatusService } from './status.service.js';
import { StatusTokenGuard } from './status-token.guard.js';

/** For the operator, whose token replaces a rider's. It is no part of the app's API. */
@Controller()
@Public()
@UseGuards(StatusTokenGuard)
@ApiExcludeController()
export class StatusController {
  constructor(private readonly statusService: StatusService) {}

  @Get('status')
  @ResponseSchema(serverStatusSchema)
  getStatus(): Promise<ServerStatus> {
    return this.statusService.getStatus();
  }

  @Get('metrics')
  @Header('Content-Type', prometheusContentType)
  async getMetrics(): Promise<string> {
    return formatMetrics(await this.statusService.getStatus());
  }
}
