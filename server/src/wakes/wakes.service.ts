import { Injectable, NotFoundException } from '@nestjs/common';
import { round } from 'es-toolkit';
import { VesselStore } from '../vessels/vessel-store.js';
import { getShipVoyage } from './ship-voyage.js';
import {
  CUSP_WAVE_ANGLE_DEG,
  MAX_QUALITY_HEIGHT_M,
  WAKE_HALF_ANGLE_DEG,
  WAKE_REFERENCE_DISTANCE_M,
} from './wake-model.js';
import type { ShipVoyage, WakeModelResponse } from './wakes.schemas.js';

/** Serves what the chart and the ship card need of the wake model, which would add to every `/vessels` response. */
@Injectable()
export class WakesService {
  constructor(private readonly vessels: VesselStore) {}

  getWakeModel(): WakeModelResponse {
    return {
      halfAngleDeg: round(WAKE_HALF_ANGLE_DEG, 2),
      // A crest is perpendicular to the direction in which its wave travels.
      crestAngleDeg: 90 - CUSP_WAVE_ANGLE_DEG,
      referenceDistanceM: WAKE_REFERENCE_DISTANCE_M,
      maxQualityHeightM: MAX_QUALITY_HEIGHT_M,
    };
  }

  getVoyage(mmsi: number): ShipVoyage {
    const vessel = this.vessels.getVessel(mmsi);
    if (!vessel) throw new NotFoundException('This ship is no longer tracked');
    return getShipVoyage(vessel);
  }
}
