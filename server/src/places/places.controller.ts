import { Controller, Get, Query } from '@nestjs/common';
import type { Coordinate } from '../common/geometry.js';
import { type BoxQuery, boxQuerySchema, coordinateQuerySchema } from '../common/schemas.js';
import { Public } from '../http/public.decorator.js';
import { ResponseSchema } from '../http/response-schema.decorator.js';
import { findLandmarks } from './landmarks.js';
import {
  type PinDescription,
  pinDescriptionSchema,
  type PlaceList,
  placeListSchema,
  type PlaceSearchQuery,
  placeSearchQuerySchema,
  type TownList,
  townListSchema,
} from './places.schemas.js';
import { PlacesService } from './places.service.js';
import { findTownLabels } from './towns.js';

@Controller('places')
@Public()
export class PlacesController {
  constructor(private readonly places: PlacesService) {}

  @Get()
  @ResponseSchema(placeListSchema)
  searchPlaces(@Query({ schema: placeSearchQuerySchema }) query: PlaceSearchQuery): PlaceList {
    return { places: this.places.searchPlaces(query) };
  }

  @Get('nearest')
  @ResponseSchema(pinDescriptionSchema)
  describePin(@Query({ schema: coordinateQuerySchema }) coordinate: Coordinate): PinDescription {
    return this.places.describePin(coordinate);
  }

  @Get('landmarks')
  @ResponseSchema(placeListSchema)
  getLandmarks(@Query({ schema: boxQuerySchema }) { bbox }: BoxQuery): PlaceList {
    return { places: findLandmarks(bbox) };
  }

  @Get('towns')
  @ResponseSchema(townListSchema)
  getTowns(@Query({ schema: boxQuerySchema }) { bbox }: BoxQuery): TownList {
    return { towns: findTownLabels(bbox) };
  }
}
