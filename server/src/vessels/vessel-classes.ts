import { MIN_RELEVANT_LENGTH_M } from '../wakes/wake-model.js';
import type { VesselDetails } from './vessel.js';

/** A longer passenger vessel is a cruise ship, which uses the shipping lanes. */
const MAX_FERRY_LENGTH_M = 200;

export type VesselKind = Pick<VesselDetails, 'type' | 'lengthM'>;

/** Whether the vessel's wake is forecast. */
export function isRelevantVessel({ type, lengthM }: VesselKind): boolean {
  return type === 'ferry' || (lengthM !== null && lengthM >= MIN_RELEVANT_LENGTH_M);
}

/** Whether the vessel is listed with a time but no height, because its type is a large one and its length is unknown. */
export function isUnsizedShip({ type, lengthM }: VesselKind): boolean {
  return lengthM === null && (type === 'cargo' || type === 'tanker');
}

/** Whether the vessel is a ferry or can be one. These run between terminals, and ships between the sea and a berth. */
export function isShuttle({ type, lengthM }: VesselKind): boolean {
  return type === 'ferry' || (type === 'passenger' && (lengthM ?? 0) <= MAX_FERRY_LENGTH_M);
}
