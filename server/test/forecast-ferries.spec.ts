import { describe, expect, it } from 'vitest';
import { MINUTE_MS } from '../src/common/units.js';
import { startHttpServer, startTestServerWithFeed, type TestServerWithFeed } from './support/feed.js';
import { getForecast, getPredictions, getRecentPredictions } from './support/forecast.js';
import { createGtfsZip } from './support/gtfs.js';

/** 1 km south of the middle of the crossing. */
const MID_SOUND_PIN = { lat: 47.596, lon: -122.42 };
const DOCKED_FERRY = {
  mmsi: 366_000_001,
  lat: 47.605,
  lon: -122.345,
  type: 'ferry',
  lengthM: 140,
  sog: 0,
  cog: 270,
} as const;
const DEPARTURE_MS = Date.parse('2027-01-10T22:10:00Z');

/** The clock starts at 14:02. A sailing leaves Seattle at 14:10, and another returns at 15:00. */
async function startFerryServer() {
  const scheduleUrl = await startHttpServer((_request, response) => response.end(createGtfsZip()));
  return startTestServerWithFeed({ environment: { FERRY_SCHEDULE_URLS: scheduleUrl } });
}

async function departFerry(server: TestServerWithFeed, overrides: object = {}) {
  await server.advanceClock(8 * MINUTE_MS);
  await server.injectShip({ ...DOCKED_FERRY, sog: 15, ...overrides });
}

/** Returns the first sailing's prediction before its departure time, and `delayMs` after it with the ferry docked. */
async function predictDelayedSailing(delayMs: number) {
  const server = await startFerryServer();
  await server.injectShip(DOCKED_FERRY);
  const [onTime] = await getPredictions(server, MID_SOUND_PIN);
  await server.advanceClock(DEPARTURE_MS + delayMs - server.clock.timeMs);
  const [delayed] = await getPredictions(server, MID_SOUND_PIN);
  return { onTime: onTime!, delayed: delayed! };
}

describe('scheduled predictions', () => {
  it('come from the sailings that have not departed', async () => {
    const server = await startFerryServer();

    expect(await getPredictions(server, MID_SOUND_PIN)).toMatchObject([
      {
        source: 'schedule',
        mmsi: null,
        vesselName: 'Seattle to Bainbridge',
        vesselType: 'ferry',
        courseDeg: 270,
      },
      { source: 'schedule', mmsi: null, vesselName: 'Bainbridge to Seattle', courseDeg: 90 },
    ]);
  });

  it('name their destination', async () => {
    expect(await getPredictions(await startFerryServer(), MID_SOUND_PIN)).toMatchObject([
      { destination: 'Bainbridge' },
      { destination: 'Seattle' },
    ]);
  });

  it('are found by the passage ids of the docked ferry', async () => {
    const server = await startFerryServer();
    await server.injectShip(DOCKED_FERRY);
    const [outbound] = await getPredictions(server, MID_SOUND_PIN);

    const { body } = await server.http.get(`/ferries/${DOCKED_FERRY.mmsi}/sailings`);

    expect(body.passageIds[0]).toBe(outbound!.passageId);
  });

  it('are filtered with the ferries', async () => {
    const server = await startFerryServer();

    const [first] = await getPredictions(server, { ...MID_SOUND_PIN, includeFerries: false });

    expect(first).toMatchObject({ filterReason: 'ferry' });
  });

  it('move later while the ferry stays at the dock', async () => {
    const { onTime, delayed } = await predictDelayedSailing(12 * MINUTE_MS);

    expect(Date.parse(delayed.arrivalTime) - Date.parse(onTime.arrivalTime)).toBe(12 * MINUTE_MS);
  });

  it('keep their id through a delay', async () => {
    const { onTime, delayed } = await predictDelayedSailing(12 * MINUTE_MS);

    expect(delayed.id).toBe(onTime.id);
  });

  it('end for a sailing that no ferry makes', async () => {
    const server = await startFerryServer();

    await server.advanceClock(DEPARTURE_MS + 11 * MINUTE_MS - server.clock.timeMs);

    expect(await getPredictions(server, MID_SOUND_PIN)).toMatchObject([
      { vesselName: 'Bainbridge to Seattle' },
    ]);
  });
});

describe('a live ferry', () => {
  it.each([
    { name: 'at full speed', sog: 15 },
    { name: 'while still too slow for a wake', sog: 4 },
    { name: 'as a small passenger vessel', type: 'passenger', lengthM: 60 },
  ])('replaces the prediction of its sailing $name', async (overrides) => {
    const server = await startFerryServer();
    const [outbound, inbound] = await getPredictions(server, MID_SOUND_PIN);

    await departFerry(server, overrides);

    expect(await getPredictions(server, MID_SOUND_PIN)).toMatchObject([
      { id: outbound!.id, mmsi: DOCKED_FERRY.mmsi, vesselType: 'ferry', source: 'route' },
      { id: inbound!.id, mmsi: null, source: 'schedule' },
    ]);
  });

  it('keeps the id of its sailing after the wake has passed', async () => {
    const server = await startFerryServer();
    const [outbound] = await getPredictions(server, MID_SOUND_PIN);
    await departFerry(server);

    await server.advanceClock(20 * MINUTE_MS);

    expect(await getRecentPredictions(server, MID_SOUND_PIN)).toMatchObject([{ id: outbound!.id }]);
  });
});

describe('pinHazard', () => {
  it.each([
    { position: '13 m from the ferry route', pin: { lat: 47.60512, lon: -122.475 }, pinHazard: 'ferryRoute' },
    { position: '300 m from the ferry route', pin: { lat: 47.6077, lon: -122.475 }, pinHazard: undefined },
    { position: 'in the shipping lane', pin: { lat: 47.662, lon: -122.469 }, pinHazard: 'lane' },
  ])('is $pinHazard for a pin $position', async ({ pin, pinHazard }) => {
    expect((await getForecast(await startFerryServer(), pin)).pinHazard).toBe(pinHazard);
  });
});

describe('noWakeHint', () => {
  async function getHint(server: TestServerWithFeed, query: typeof MID_SOUND_PIN & object) {
    // A moving boat makes the feed live at the pin.
    await server.injectShip({ lat: query.lat, lon: query.lon, type: 'other', lengthM: 12, beamM: 4, sog: 5 });
    return (await getForecast(server, query)).noWakeHint;
  }

  it('is absent while a wake is due', async () => {
    expect(await getHint(await startFerryServer(), MID_SOUND_PIN)).toBeUndefined();
  });

  it('gives the next timetabled wake beyond the forecast', async () => {
    const server = await startFerryServer();
    await server.advanceClock(120 * MINUTE_MS);

    expect(await getHint(server, MID_SOUND_PIN)).toEqual({
      kind: 'laterWake',
      destination: 'Bainbridge',
      arrivalTime: expect.stringMatching(/^2027-01-11T22:2/),
    });
  });

  it.each([
    { cause: 'speed', pin: { lat: 47.6065, lon: -122.3435 } },
    { cause: 'distance', pin: { lat: 47.662, lon: -122.44 } },
  ])('says that the next sailing makes no wake because of its $cause', async ({ cause, pin }) => {
    expect(await getHint(await startFerryServer(), pin)).toMatchObject({
      kind: 'ferryWithoutWake',
      cause,
      departureTime: new Date(DEPARTURE_MS).toISOString(),
    });
  });

  it('counts the ships at a berth nearby', async () => {
    const server = await startTestServerWithFeed();
    await server.injectShip({ lat: 47.585, lon: -122.36, sog: 0 });

    expect(await getHint(server, MID_SOUND_PIN)).toEqual({ kind: 'stoppedShips', shipCount: 1 });
  });
});
