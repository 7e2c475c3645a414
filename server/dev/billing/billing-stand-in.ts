import type { StandIn, StandInContext } from '../stand-in.js';

export function createBillingStandIn(_context: StandInContext): StandIn {
  return {};
}
