import { Controller, Get, Query } from '@nestjs/common';
import { type BoxQuery, boxQuerySchema } from '../common/schemas.js';
import { Public } from '../http/public.decorator.js';
import { ResponseSchema } from '../http/response-schema.decorator.js';
import { type LaneLines, laneLinesSchema, type Shoreline, shorelineSchema } from './geography.schemas.js';
import { encodeLaneLine, findLaneLinesInBox } from './lane-lines.js';
import { encodePolyline } from './polyline.js';
import { getShoreline } from './shoreline.js';

@Controller()
@Public()
export class GeographyController {
  @Get('shoreline')
  @ResponseSchema(shorelineSchema)
  getShoreline(@Query({ schema: boxQuerySchema }) { bbox }: BoxQuery): Shoreline {
    return { polygons: getShoreline(bbox).map((rings) => rings.map(encodePolyline)) };
  }

  @Get('lanes')
  @ResponseSchema(laneLinesSchema)
  getLanes(@Query({ schema: boxQuerySchema }) { bbox }: BoxQuery): LaneLines {
    return { lanes: findLaneLinesInBox(bbox).map(encodeLaneLine) };
  }
}
