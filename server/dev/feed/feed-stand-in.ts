import { Router } from 'express';
import { z } from 'zod';
import { COVERAGE_REGIONS } from '../../src/geography/coverage.js';
import { readDevOptions } from '../options.js';
import type { StandIn, StandInContext } from '../stand-in.js';
import { FakeFeed } from './fake-feed.js';
import { FakeReceivers } from './fake-receivers.js';
import { FEED_CONTROL_SECTION } from './feed-control-section.js';
import { createFerryTimetableZip } from './ferry-timetable.js';
import { getFleetRecords } from './fleet.js';
import { shipRequestSchema } from './injected-ship.js';
import { loadReplay } from './replay.js';

const silenceSchema = z.object({
  regionId: z.enum(['', ...COVERAGE_REGIONS.map(({ id }) => id)]).optional(),
});
const replaySchema = z.object({ path: z.string().min(1), skipMinutes: z.coerce.number().min(0).default(0) });

export function createFeedStandIn({ clock, controlUrl, hasSampleData, runCycle }: StandInContext): StandIn {
  const feed = new FakeFeed(clock, hasSampleData ? getFleetRecords : undefined);
  const { getTrafficRecords } = feed;
  const receivers = new FakeReceivers(readDevOptions().DEV_FEED, feed, clock, controlUrl);
  const router = Router();

  router.get('/feed/vessels', (request, response) => {
    response.json(receivers.takePolledRecords(Number(request.query.receiver ?? 0)));
  });
  router.get('/feed/ferries.zip', (_request, response) => {
    response.type('zip').send(createFerryTimetableZip());
  });
  router.post('/feed/ships', async (request, response) => {
    const { mmsi, passTimeMs, arrivalTimeMs } = feed.injectShip(shipRequestSchema.parse(request.body));
    await runCycle();
    response.json({
      mmsi,
      passTime: new Date(passTimeMs).toISOString(),
      arrivalTime: new Date(arrivalTimeMs).toISOString(),
    });
  });
  router.post('/feed/silence', async (request, response) => {
    const { regionId } = silenceSchema.parse(request.body ?? {});
    // A last poll makes the silence start now, not at the previous poll.
    await runCycle();
    feed.startSilence(regionId);
    response.end();
  });
  router.post('/feed/resume', async (_request, response) => {
    feed.endSilence();
    await runCycle();
    response.end();
  });
  router.post('/feed/replay', async (request, response) => {
    const { path, skipMinutes } = replaySchema.parse(request.body);
    const { getRecords, ...counts } = await loadReplay(path, skipMinutes, clock.getTimeMs());
    feed.getTrafficRecords = getRecords;
    await runCycle();
    response.json(counts);
  });
  router.post('/feed/reset', async (_request, response) => {
    feed.removeInjectedShips();
    feed.getTrafficRecords = getTrafficRecords;
    await runCycle();
    response.end();
  });

  return {
    router,
    environment: {
      VESSEL_FEED_URL: receivers.listUrls().join(),
      VESSEL_FEED_CREDIT: 'Invented ships from the development feed.',
      FERRY_SCHEDULE_URLS: hasSampleData ? `${controlUrl}/feed/ferries.zip` : undefined,
    },
    controlSection: FEED_CONTROL_SECTION,
    seedData: () => receivers.startStreams(),
  };
}
