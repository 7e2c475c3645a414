import { describe, expect, it } from 'vitest';
import { createFerryTimetableZip } from '../dev/feed/ferry-timetable.js';
import { getFleetRecords } from '../dev/feed/fleet.js';
import { FerrySchedule } from '../src/ferries/ferry-schedule.js';
import { startHttpServer, startTestServerWithFeed } from './support/feed.js';
import { getPredictions } from './support/forecast.js';
import { ManualClock } from './support/manual-clock.js';

const WEST_POINT = { lat: 47.662, lon: -122.437 };

async function startSampleServer(time: string) {
  const scheduleUrl = await startHttpServer((_request, response) => response.end(createFerryTimetableZip()));
  return startTestServerWithFeed(
    {
      clock: new ManualClock(Date.parse(time)),
      environment: { FERRY_SCHEDULE_URLS: scheduleUrl },
    },
    getFleetRecords,
  );
}

describe('the sample fleet', () => {
  it.each(['2027-01-10T11:47Z', '2027-07-04T02:15Z'])(
    'has wakes of mixed quality due at West Point at %s',
    async (time) => {
      const server = await startSampleServer(time);
      const predictions = await getPredictions(server, WEST_POINT);
      const qualities = new Set(predictions.map(({ quality }) => quality));
      expect(qualities.size).toBeGreaterThanOrEqual(3);
    },
  );

  it('has a ferry on each sailing at sea', async () => {
    const { app, clock } = await startSampleServer('2027-01-10T22:27Z');
    const sailings = app.get(FerrySchedule).getSailings(clock.timeMs, clock.timeMs);
    expect(new Set(sailings.map(({ isUnderWay }) => isUnderWay))).toEqual(new Set([true]));
  });
});
