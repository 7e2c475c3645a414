import type { INestApplicationContext } from '@nestjs/common';
import type { Router } from 'express';
import type { Adapters } from '../src/adapters.module.js';
import type { Clock } from '../src/common/clock.js';
import type { Environment } from '../src/settings/settings.js';

export interface StandInContext {
  clock: Clock;
  /** Address of the control server, on which each stand-in's router is mounted. */
  controlUrl: string;
  /** Whether to start with the sample fleet, timetable and logins. Most end-to-end tests start without. */
  hasSampleData: boolean;
  hasSampleHistory: boolean;
  /** The running API application. Available once it has started. */
  getApp: () => INestApplicationContext;
  /** Runs the feed, forecast and alert jobs now, so that a change shows without waiting for their intervals. */
  runCycle: () => Promise<void>;
}

/** One replaced outside service, or one set of sample data. */
export interface StandIn {
  router?: Router;
  /** Mounted on the API under /dev, where the app's dev entries reach it, also from a phone. */
  appRouter?: Router;
  /** Settings that point the server's real clients at `router`. */
  environment?: Environment;
  adapters?: Partial<Adapters>;
  /** HTML for the control page. Each form in it is posted to its action as JSON, with string values. */
  controlSection?: string;
  /** Runs at every start, so it must be idempotent. Returns lines to print, such as test logins. */
  seedData?: () => Promise<string[]>;
}
