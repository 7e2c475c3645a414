import { encodeNmea } from '../../dev/feed/ais-encoder.js';
import { SECOND_MS } from '../../src/common/units.js';
import type { JsonFeedRecord } from '../../src/vessels/feed/json-record.js';
import { advanceFix } from '../../src/vessels/vessel.js';
import { START_TIME_MS } from './manual-clock.js';
import { createVessel } from './vessels.js';

export { createSentence, encodeNmea } from '../../dev/feed/ais-encoder.js';

/** Returns the record of the vessel of `createVessel`, after `elapsedS` on its course from the start time. */
export function createRecord(
  elapsedS = 0,
  overrides: Parameters<typeof createVessel>[0] = {},
): JsonFeedRecord {
  const vessel = createVessel(overrides);
  const timeMs = START_TIME_MS + elapsedS * SECOND_MS;
  return { ...vessel, ...advanceFix(vessel, timeMs), updatedAt: new Date(timeMs).toISOString() };
}

export function encodeSentence(record = createRecord()) {
  return encodeNmea(record, 'position').join();
}
