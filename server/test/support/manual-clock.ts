import { Clock } from '../../src/common/clock.js';

export const START_TIME_MS = Date.parse('2027-01-10T22:02:00Z');

/** Stands still until a test moves it. */
export class ManualClock extends Clock {
  constructor(public timeMs = START_TIME_MS) {
    super();
  }

  getTimeMs() {
    return this.timeMs;
  }
}
