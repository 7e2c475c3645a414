import { Injectable } from '@nestjs/common';
import { TokenService } from '../accounts/token.service.js';
import { Clock } from '../common/clock.js';
import { FieldErrorException } from '../http/field-error.exception.js';
import { SpotsService } from '../spots/spots.service.js';
import { VesselStore } from '../vessels/vessel-store.js';
import type {
  PredictionsQuery,
  PredictionsResponse,
  RecentPredictionsQuery,
  RecentPredictionsResponse,
} from './forecast.schemas.js';
import { ForecastService } from './forecast.service.js';
import { applyPastCorrections } from './past-corrections.js';
import { PinAdviceService } from './pin-advice.service.js';
import { toPredictionResponse, toUnsizedShipResponse } from './prediction-response.js';
import type { ForecastTarget } from './predictions.js';
import { RecentWakesService } from './recent-wakes.service.js';

/** Builds the responses of `/predictions`, for a stored spot or for a pin that the query describes. */
@Injectable()
export class PredictionsService {
  constructor(
    private readonly forecast: ForecastService,
    private readonly recentWakes: RecentWakesService,
    private readonly pinAdvice: PinAdviceService,
    private readonly vessels: VesselStore,
    private readonly spots: SpotsService,
    private readonly tokens: TokenService,
    private readonly clock: Clock,
  ) {}

  async getForecast(
    query: PredictionsQuery,
    authorization: string | undefined,
  ): Promise<PredictionsResponse> {
    const target = await this.resolveTarget(query, authorization);
    const { feedStatus, asOfMs, isNeverHeard } = this.vessels.getFeedStatus(target);
    const { predictions, unsizedShips } = this.forecast.getWakes(target);
    const nowMs = this.clock.getTimeMs();
    const isWakeDue = predictions.some(({ arrivalTimeMs }) => arrivalTimeMs > nowMs);
    return {
      feedStatus,
      isNeverHeard: isNeverHeard || undefined,
      asOf: asOfMs === null ? null : new Date(asOfMs).toISOString(),
      predictions: predictions.map((prediction) => toPredictionResponse(prediction, nowMs)),
      unsizedShips: unsizedShips.length > 0 ? unsizedShips.map(toUnsizedShipResponse) : undefined,
      noWakeHint: feedStatus === 'live' && !isWakeDue ? this.pinAdvice.findNoWakeHint(target) : undefined,
      pinHazard: this.pinAdvice.findHazard(target),
    };
  }

  async getRecentWakes(
    query: RecentPredictionsQuery,
    authorization: string | undefined,
  ): Promise<RecentPredictionsResponse> {
    const target = await this.resolveTarget(query, authorization);
    const wakes = this.recentWakes.getRecentWakes(target);
    const predictions = applyPastCorrections(wakes, target.correction, query.pastCorrections ?? []);
    const nowMs = this.clock.getTimeMs();
    return { predictions: predictions.map((prediction) => toPredictionResponse(prediction, nowMs)) };
  }

  async resolveTarget(query: PredictionsQuery, authorization: string | undefined): Promise<ForecastTarget> {
    const { spotId, lat, lon, correction, arrivalOffsetMinutes, tideStationId = null } = query;
    if (spotId !== undefined) {
      return this.spots.getOwnedSpot(await this.tokens.getPrincipal(authorization), spotId);
    }
    if (lat === undefined || lon === undefined) {
      throw new FieldErrorException({ [lat === undefined ? 'lat' : 'lon']: 'is required without spotId' });
    }
    const { direction, includeFerries, minTideFt = null, maxTideFt = null, daylightOnly } = query;
    const minQuality = query.minWakeQuality;
    const filters = { direction, includeFerries, minTideFt, maxTideFt, daylightOnly, minQuality };
    return { lat, lon, correction, arrivalOffsetMinutes, tideStationId, filters };
  }
}
