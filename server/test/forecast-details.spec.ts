import { describe, expect, it } from 'vitest';
import { MINUTE_MS, SECOND_MS } from '../src/common/units.js';
import { startTestServerWithFeed } from './support/feed.js';
import { getForecast, getPredictions, PIN, startServerWithShip } from './support/forecast.js';

/** 1 km east of the Houston Ship Channel in mid-bay. */
const BAY_PIN = { lat: 29.5045, lon: -94.861 };
const OFFSHORE_PIN = { lat: 47, lon: -125 };
const TANKER = { ...BAY_PIN, type: 'tanker', lengthM: 250, beamM: 44, sog: 12, cog: 330 };

async function predictTanker(overrides: object) {
  const { server } = await startServerWithShip({ ...TANKER, ...overrides });
  const [prediction] = await getPredictions(server, BAY_PIN);
  return prediction!;
}

describe('a prediction', () => {
  it('ends 464 s after a 300 m ship at 18 kn passes 1 km off', async () => {
    const { server } = await startServerWithShip();
    const [prediction] = await getPredictions(server);
    expect((Date.parse(prediction!.endTime) - Date.parse(prediction!.passTime)) / SECOND_MS).toBe(464);
  });

  it.each([
    { field: 'passTime', shiftMinutes: 0 },
    { field: 'arrivalTime', shiftMinutes: 4 },
    { field: 'latestArrivalTime', shiftMinutes: 4 },
    { field: 'endTime', shiftMinutes: 4 },
  ] as const)(
    'shifts $field by $shiftMinutes min for an offset of 4 min',
    async ({ field, shiftMinutes }) => {
      const { server } = await startServerWithShip();
      const [standard] = await getPredictions(server);
      const [shifted] = await getPredictions(server, { arrivalOffsetMinutes: 4 });
      expect(Date.parse(shifted![field]) - Date.parse(standard![field])).toBe(shiftMinutes * MINUTE_MS);
    },
  );

  it.each([
    { minWakeQuality: 7, filterReason: null },
    { minWakeQuality: 8, filterReason: 'quality' },
  ])('of quality 7 has the reason $filterReason for a minimum of $minWakeQuality', async (row) => {
    const { server } = await startServerWithShip();
    expect(await getPredictions(server, { minWakeQuality: row.minWakeQuality })).toMatchObject([
      { filterReason: row.filterReason },
    ]);
  });

  it('ignores the minQuality that release 1.1.0 copies from a synced spot', async () => {
    const { server } = await startServerWithShip();
    const { body } = await server.http.get('/predictions').query({ ...PIN, minQuality: 9 });
    expect(body.predictions).toMatchObject([{ filterReason: null }]);
  });

  it('is unsafe, with quality 0, when the hull passes within 300 ft', async () => {
    const { server } = await startServerWithShip({ distanceM: 110 });
    expect(await getPredictions(server)).toMatchObject([{ isUnsafe: true, quality: 0 }]);
  });

  it('is safe when the hull passes beyond 300 ft', async () => {
    const { server } = await startServerWithShip({ distanceM: 115 });
    const [prediction] = await getPredictions(server);
    expect(prediction).not.toHaveProperty('isUnsafe');
  });

  it.each([
    { silenceMinutes: 5, isMarked: false },
    { silenceMinutes: 15, isMarked: true },
  ])(
    'has lastSeenTime after $silenceMinutes min of silence: $isMarked',
    async ({ silenceMinutes, isMarked }) => {
      const { server } = await startServerWithShip({ ...OFFSHORE_PIN, passInMinutes: 17 });
      server.feed.removeInjectedShips();
      await server.advanceClock(silenceMinutes * MINUTE_MS);
      const [prediction] = await getPredictions(server, OFFSHORE_PIN);
      expect('lastSeenTime' in prediction!).toBe(isMarked);
    },
  );
});

describe('a prediction in a shallow channel', () => {
  it.each([
    { draughtM: 13, quality: 10 },
    { draughtM: 7.5, quality: 6 },
  ])('has quality $quality for a draught of $draughtM m', async ({ draughtM, quality }) => {
    expect(await predictTanker({ draughtM })).toMatchObject({ quality });
  });

  it('has the direction of the ship', async () => {
    expect(await predictTanker({})).toMatchObject({ channel: { direction: 'inbound' } });
  });

  it('names the dimensions that are estimated', async () => {
    expect(await predictTanker({ beamM: null })).toMatchObject({
      channel: { beamM: 40, draughtM: 11.6, estimatedDimensions: ['beam', 'draught'] },
    });
  });
});

describe('a ship of unknown length', () => {
  it.each(['cargo', 'tanker'])('is listed with its time and no quality when of type %s', async (type) => {
    const { server, ship } = await startServerWithShip({ type, lengthM: null, beamM: null });
    const { unsizedShips } = await getForecast(server);
    expect(unsizedShips).toMatchObject([{ mmsi: ship.mmsi, arrivalTime: '2027-01-10T22:11:24.000Z' }]);
  });

  it('has its direction in a channel', async () => {
    const { server } = await startServerWithShip({ ...TANKER, lengthM: null, beamM: null });
    expect((await getForecast(server, BAY_PIN)).unsizedShips).toMatchObject([
      { channel: { direction: 'inbound' } },
    ]);
  });

  it('is not listed when of another type', async () => {
    const { server } = await startServerWithShip({ type: 'other', lengthM: null, beamM: null });
    expect(await getForecast(server)).not.toHaveProperty('unsizedShips');
  });
});

describe('GET /vessels/:mmsi/voyage', () => {
  it('returns draught, load and destination', async () => {
    const { server, ship } = await startServerWithShip({ draughtM: 12.5, destination: 'SEATTLE' });
    await server.http
      .get(`/vessels/${ship.mmsi}/voyage`)
      .expect(200, { draughtM: 12.5, isDraughtEstimated: false, load: 'loaded', destination: 'SEATTLE' });
  });

  it('returns 404 for a vessel that is not tracked', async () => {
    await (await startTestServerWithFeed()).http.get('/vessels/1/voyage').expect(404);
  });
});

describe('GET /wake-model', () => {
  it('returns the figures that the app draws with', async () => {
    await (await startTestServerWithFeed()).http.get('/wake-model').expect(200, {
      halfAngleDeg: 22.27,
      crestAngleDeg: 55,
      referenceDistanceM: 1000,
      maxQualityHeightM: 0.6,
    });
  });
});
