import { describe, expect, it } from 'vitest';
import { PIN, startServerWithShip } from './support/forecast.js';
import { startTestServer } from './support/test-server.js';

describe('GET /predicted-routes/:mmsi', () => {
  async function getRouteFromPin() {
    const { server, ship } = await startServerWithShip({ distanceM: 0, passInMinutes: 0 });
    return (await server.http.get(`/predicted-routes/${ship.mmsi}`).expect(200)).body.points;
  }

  it('starts at the ship', async () => {
    const [start] = await getRouteFromPin();

    expect(start).toEqual({ lat: expect.closeTo(PIN.lat, 5), lon: expect.closeTo(PIN.lon, 5) });
  });

  it('follows the course of the ship', async () => {
    expect((await getRouteFromPin()).at(-1).lat).toBeGreaterThan(PIN.lat);
  });

  it('is empty for an unknown vessel', async () => {
    const server = await startTestServer();

    await server.http.get('/predicted-routes/123456789').expect(200, { points: [] });
  });
});
