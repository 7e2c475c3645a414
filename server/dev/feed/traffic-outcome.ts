import type { INestApplicationContext } from '@nestjs/common';
import { groupBy, range } from 'es-toolkit';
import { DataSource } from 'typeorm';
import type { Clock } from '../../src/common/clock.js';
import type { Coordinate } from '../../src/common/geometry.js';
import { SECOND_MS } from '../../src/common/units.js';
import { ForecastService } from '../../src/forecast/forecast.service.js';
import { DEFAULT_SPOT_FILTERS } from '../../src/spots/spot-filters.js';
import { FeedIngester } from '../../src/vessels/feed/feed-ingester.js';
import type { JsonFeedRecord } from '../../src/vessels/feed/json-record.js';
import { JobDriver } from '../job-driver.js';
import type { FakePushSender } from '../push/fake-push-sender.js';
import { insertSubscribers } from '../push/insert-subscribers.js';
import type { ReceiverNetwork } from './receiver-network.js';

const STEP_MS = 15 * SECOND_MS;

export interface TrafficRun {
  app: INestApplicationContext;
  /** Stands still unless it is set. */
  clock: Clock & { timeMs: number };
  sender: FakePushSender;
  network: ReceiverNetwork;
}

export interface TrafficOutcome {
  /** The last forecast of each wake, by its id. */
  wakes: Record<string, { arrivalTimeMs: number; quality: number }>;
  /** Each push as its time, title and body. */
  pushes: string[];
}

/** Plays `records` for `durationMs` of simulated time, with a subscriber at each spot. Returns what riders get. */
export async function playTraffic(
  { app, clock, sender, network }: TrafficRun,
  records: JsonFeedRecord[],
  spots: Coordinate[],
  durationMs: number,
): Promise<TrafficOutcome> {
  const [jobs, ingester, forecast] = [new JobDriver(app), app.get(FeedIngester), app.get(ForecastService)];
  const startMs = clock.timeMs;
  const recordsByStep = groupBy(records, ({ updatedAt }) =>
    Math.ceil((Date.parse(updatedAt) - startMs) / STEP_MS),
  );
  await insertSubscribers({ dataSource: app.get(DataSource), clock }, spots);
  await jobs.runCycle();

  const outcome: TrafficOutcome = { wakes: {}, pushes: [] };
  for (const step of range(durationMs / STEP_MS)) {
    clock.timeMs = startMs + step * STEP_MS;
    await network.deliverRecords(recordsByStep[step] ?? [], clock.timeMs, ingester);
    await jobs.runCycle();
    for (const spot of spots) {
      const target = {
        ...spot,
        correction: 1,
        arrivalOffsetMinutes: 0,
        tideStationId: null,
        filters: DEFAULT_SPOT_FILTERS,
      };
      for (const { id, arrivalTimeMs, quality } of forecast.getPredictions(target)) {
        outcome.wakes[id] = { arrivalTimeMs, quality };
      }
    }
    const time = new Date(clock.timeMs).toISOString();
    outcome.pushes.push(
      ...sender.messages
        .splice(0)
        .map(({ title, body }) => `${time} ${title}: ${body}`)
        .sort(),
    );
  }
  return outcome;
}
