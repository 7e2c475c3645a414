import { Controller, Get, Query, Req, Res } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import type { Request, Response } from 'express';
import { type BoxQuery, boxQuerySchema } from '../common/schemas.js';
import { sendEncodedBody } from '../http/encoded-body.js';
import { Public } from '../http/public.decorator.js';
import { vesselListSchema } from './vessels.schemas.js';
import { VesselsService } from './vessels.service.js';

@Controller('vessels')
export class VesselsController {
  constructor(private readonly vesselsService: VesselsService) {}

  @Get()
  @Public()
  @ApiOkResponse({ standardSchema: vesselListSchema })
  async listVessels(
    @Query({ schema: boxQuerySchema }) { bbox }: BoxQuery,
    @Req() request: Request,
    @Res() response: Response,
  ): Promise<void> {
    await sendEncodedBody(request, response, this.vesselsService.getVesselListBody(bbox));
  }
}
