import type { StandIn, StandInContext } from '../stand-in.js';

export function createWeatherStandIn(_context: StandInContext): StandIn {
  return {};
}
