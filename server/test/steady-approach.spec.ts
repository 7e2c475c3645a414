import { range } from 'es-toolkit';
import { describe, expect, it } from 'vitest';
import { MINUTE_MS } from '../src/common/units.js';
import { startTestServerWithFeed } from './support/feed.js';
import { getPredictions } from './support/forecast.js';

const WEST_POINT = { lat: 47.662, lon: -122.436 };
const POINT_NO_POINT = { lat: 47.912, lon: -122.526 };
const ALKI = { lat: 47.576, lon: -122.421 };
const APPROACH_MINUTES = 14;

describe('a 300 m ship at 18 kn on a steady course near a lane', () => {
  it.each([
    { name: 'West Point', pin: WEST_POINT, cog: 180, distanceM: -1000 },
    { name: 'Point No Point', pin: POINT_NO_POINT, cog: 135, distanceM: 1000 },
    { name: 'Alki', pin: ALKI, cog: 160, distanceM: -1000 },
  ])(
    'has the time of the formula and quality 7 at every minute at $name',
    async ({ pin, cog, distanceM }) => {
      const server = await startTestServerWithFeed();
      const ship = await server.injectShip({ ...pin, cog, distanceM, passInMinutes: APPROACH_MINUTES });

      const wakes = [];
      for (const _ of range(APPROACH_MINUTES + 4)) {
        const [prediction] = await getPredictions(server, pin);
        const errorMs = Math.abs(Date.parse(prediction!.arrivalTime) - ship.arrivalTimeMs);
        wakes.push({
          isOnTime: errorMs < MINUTE_MS,
          quality: prediction!.quality,
          isPossible: prediction!.isPossible,
        });
        await server.advanceClock(MINUTE_MS);
      }

      expect(wakes).toEqual(wakes.map(() => ({ isOnTime: true, quality: 7, isPossible: false })));
    },
  );
});
