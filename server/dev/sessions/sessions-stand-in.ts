import type { StandIn, StandInContext } from '../stand-in.js';

export function createSessionsStandIn(_context: StandInContext): StandIn {
  return {};
}
