import { describe, expect, it } from 'vitest';
import { HOUR_MS, MINUTE_MS } from '../src/common/units.js';
import { addSpot, signUp } from './support/accounts.js';
import {
  getForecast,
  getPredictions,
  getRecentPredictions,
  PIN,
  startServerWithShip,
} from './support/forecast.js';
import { startTestServer } from './support/test-server.js';

describe('prediction ids', () => {
  it('stay the same after the ship has passed', async () => {
    const { server } = await startServerWithShip();
    const [first] = await getPredictions(server);

    await server.advanceClock(7 * MINUTE_MS);

    expect(await getPredictions(server)).toMatchObject([{ id: first!.id }]);
  });

  it('stay the same in the recent list', async () => {
    const { server } = await startServerWithShip();
    const [first] = await getPredictions(server);

    await server.advanceClock(7 * MINUTE_MS);
    await server.advanceClock(10 * MINUTE_MS);

    expect(await getRecentPredictions(server)).toMatchObject([{ id: first!.id }]);
  });

  it('differ between pins on one passage', async () => {
    const { server } = await startServerWithShip();

    const [first] = await getPredictions(server);
    const [second] = await getPredictions(server, { lat: PIN.lat + 0.001 });

    expect(second!.passageId).toBe(first!.passageId);
    expect(second!.id).not.toBe(first!.id);
  });

  it('agree on a server that starts after the first fix has left the recent track', async () => {
    const offshorePin = { lat: 47.5, lon: -124.9 };
    const { server } = await startServerWithShip({ ...offshorePin, passInMinutes: 100 });
    const [first] = await getPredictions(server, offshorePin);
    for (let count = 0; count < 8; count++) await server.advanceClock(10 * MINUTE_MS);

    const secondServer = await startTestServer({ databaseUrl: server.databaseUrl, clock: server.clock });

    expect(await getPredictions(secondServer, offshorePin)).toMatchObject([{ id: first!.id }]);
  });
});

describe('GET /predictions?spotId=', () => {
  it('equals the forecast of a pin with the stored settings', async () => {
    const { server } = await startServerWithShip();
    const owner = await signUp(server);
    const spot = await addSpot(server, owner, { ...PIN, correction: 0.5 });

    const { body } = await server.http
      .get('/predictions')
      .query({ spotId: spot.id })
      .set(owner.headers)
      .expect(200);

    expect(body.predictions).toHaveLength(1);
    expect(body).toEqual(await getForecast(server, { correction: 0.5 }));
  });

  describe.each(['/predictions', '/predictions/recent'])('at %s', (path) => {
    it('rejects a request with no token', async () => {
      const server = await startTestServer();
      const spot = await addSpot(server, await signUp(server));

      await server.http.get(path).query({ spotId: spot.id }).expect(401);
    });

    it("does not find another user's spot", async () => {
      const server = await startTestServer();
      const spot = await addSpot(server, await signUp(server));
      const otherUser = await signUp(server);

      await server.http.get(path).query({ spotId: spot.id }).set(otherUser.headers).expect(404);
    });
  });
});

describe('GET /predictions/recent', () => {
  it.each([
    { elapsedMs: 8 * MINUTE_MS, states: [] },
    { elapsedMs: 14 * MINUTE_MS, states: ['upcoming'] },
    { elapsedMs: 25 * MINUTE_MS, states: ['passed'] },
    { elapsedMs: 24 * HOUR_MS, states: ['passed'] },
    { elapsedMs: 24 * HOUR_MS + 10 * MINUTE_MS, states: [] },
  ])('lists $states after $elapsedMs ms', async ({ elapsedMs, states }) => {
    const { server } = await startServerWithShip();
    await server.advanceClock(7 * MINUTE_MS);
    server.feed.removeInjectedShips();

    await server.advanceClock(elapsedMs - 7 * MINUTE_MS);

    expect((await getRecentPredictions(server)).map(({ state }) => state)).toEqual(states);
  });
});
