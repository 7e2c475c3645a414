import { Module, type OnModuleInit } from '@nestjs/common';
import { GeographyController } from './geography.controller.js';
import { loadLandIndex } from './land.js';
import { getShorelinePolygons, SHORELINE_TOLERANCES_DEG } from './shoreline-data.js';

@Module({ controllers: [GeographyController] })
export class GeographyModule implements OnModuleInit {
  /** Decoding and indexing would block the event loop if they waited for the first request. */
  onModuleInit(): void {
    for (const level of SHORELINE_TOLERANCES_DEG.keys()) getShorelinePolygons(level);
    loadLandIndex();
  }
}
