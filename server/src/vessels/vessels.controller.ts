import { Controller, Get, Query, Req, Res } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import type { Request, Response } from 'express';
import { type BoxQuery, boxQuerySchema } from '../common/schemas.js';
import { Public } from '../http/public.decorator.js';
import { vesselListSchema } from './vessels.schemas.js';
import { VesselsService } from './vessels.service.js';

@Controller('vessels')
export class VesselsController {
  constructor(private readonly vesselsService: VesselsService) {}

  /** Writes the cached body itself: the serializer and compression would redo that work for each request. */
  @Get()
  @Public()
  @ApiOkResponse({ standardSchema: vesselListSchema })
  async listVessels(
    @Query({ schema: boxQuerySchema }) { bbox }: BoxQuery,
    @Req() request: Request,
    @Res() response: Response,
  ): Promise<void> {
    const body = this.vesselsService.getVesselListBody(bbox);
    response.type('json').vary('Accept-Encoding');
    if (request.acceptsEncodings('gzip')) response.set('Content-Encoding', 'gzip').send(await body.gzip);
    else response.send(body.json);
  }
}
