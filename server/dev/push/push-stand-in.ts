import type { StandIn, StandInContext } from '../stand-in.js';

export function createPushStandIn(_context: StandInContext): StandIn {
  return {};
}
