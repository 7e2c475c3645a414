import { Router } from 'express';
import { z } from 'zod';
import type { Clock } from '../../src/common/clock.js';
import type { Environment } from '../../src/settings/settings.js';
import {
  createLatestObservations,
  createOpenMeteoResponse,
  createRealtimeObservations,
  SYNTHETIC_BUOYS,
} from './synthetic-weather.js';

export const weatherModeSchema = z.enum(['normal', 'outage', 'hanging']);

const forecastQuerySchema = z.object({ latitude: z.coerce.number(), longitude: z.coerce.number() });

/** Serves invented weather in the formats of Open-Meteo and NDBC. */
export class FakeWeatherSource {
  readonly router = Router();
  mode: z.infer<typeof weatherModeSchema> = 'normal';
  forecastRequestCount = 0;

  constructor(clock: Clock) {
    this.router.get('/weather/forecast', (_request, _response, next) => {
      this.forecastRequestCount++;
      next();
    });
    this.router.get('/weather/*path', (_request, response, next) => {
      if (this.mode === 'normal') next();
      else if (this.mode === 'outage') response.sendStatus(503);
      else response.write('{');
    });
    this.router.get('/weather/forecast', (request, response) => {
      const { latitude, longitude } = forecastQuerySchema.parse(request.query);
      response.json(createOpenMeteoResponse({ lat: latitude, lon: longitude }, clock.getTimeMs()));
    });
    this.router.get('/weather/latest_obs.txt', (_request, response) => {
      response.type('text').send(createLatestObservations(clock.getTimeMs()));
    });
    for (const buoy of SYNTHETIC_BUOYS) {
      this.router.get(`/weather/realtime2/${buoy.id}.txt`, (_request, response) => {
        response.type('text').send(createRealtimeObservations(buoy, clock.getTimeMs()));
      });
    }
  }

  /** Returns the settings that point a server at `router`, mounted at `baseUrl`. */
  getEnvironment(baseUrl: string): Environment {
    return {
      WIND_FORECAST_URL: `${baseUrl}/weather/forecast`,
      WIND_DAILY_CALL_LIMIT: '1000000',
      BUOY_OBSERVATIONS_URL: `${baseUrl}/weather/latest_obs.txt,${baseUrl}/weather/realtime2/WPOW1.txt`,
    };
  }
}
