import { z } from 'zod';
import type { StandIn, StandInContext } from '../stand-in.js';
import { FakeWeatherSource, weatherModeSchema } from './fake-weather-source.js';

const modeBodySchema = z.object({ mode: weatherModeSchema });

const CONTROL_SECTION = `<h2>Weather</h2>
<p>Invented wind models and buoy readings. Stored forecasts stay in use while the source is down.</p>
<form action="/weather/mode">
  <button name="mode" value="normal">Respond normally</button>
  <button name="mode" value="outage">Respond 503</button>
  <button name="mode" value="hanging">Hang</button>
</form>`;

export function createWeatherStandIn({ clock, controlUrl }: StandInContext): StandIn {
  const source = new FakeWeatherSource(clock);
  source.router.post('/weather/mode', (request, response) => {
    source.mode = modeBodySchema.parse(request.body).mode;
    response.end();
  });
  return {
    router: source.router,
    environment: source.getEnvironment(controlUrl),
    controlSection: CONTROL_SECTION,
  };
}
