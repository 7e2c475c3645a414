import type { StandIn, StandInContext } from '../stand-in.js';

export function createAccountsStandIn(_context: StandInContext): StandIn {
  return {};
}
