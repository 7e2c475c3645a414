/** The only source of the current time in the server, so that an entry point can supply its own. */
export abstract class Clock {
  abstract getTimeMs(): number;
}

export class SystemClock extends Clock {
  getTimeMs(): number {
    return Date.now();
  }
}
