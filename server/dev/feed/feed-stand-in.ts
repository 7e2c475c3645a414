import type { StandIn, StandInContext } from '../stand-in.js';

export function createFeedStandIn(_context: StandInContext): StandIn {
  return {};
}
