import { describe, expect, it } from 'vitest';
import { createSpotInput, PASSWORD } from './support/accounts.js';
import { PROCESS_TEST_TIMEOUT_MS, spawnServerWithUser } from './support/server-process.js';

const SPOT = createSpotInput({ lat: 47.612345, lon: -122.454321 });

/** Sends private data in requests that succeed, are rejected and fail, and returns the process's whole log. */
async function captureLog() {
  const { observer, user, child, http, log } = await spawnServerWithUser({ LOG_LEVEL: 'debug' });
  const pinQuery = `lat=${SPOT.lat}&lon=${SPOT.lon}`;
  await http.get(`/predictions?${pinQuery}`).set(user.headers).expect(200);
  await http.get(`/predictions?${pinQuery}&direction=up`).expect(400);
  await http.get(`/unknown/${SPOT.lat}?${pinQuery}`).expect(404);
  await http.post('/auth/signin').send({ handle: user.handle, password: PASSWORD }).expect(200);
  await http.put('/spots').set(user.headers).type('json').send(`{"lat":${SPOT.lat},`).expect(400);
  await observer.dataSource.query('ALTER TABLE spots ADD CHECK (false)');
  await http
    .put('/spots')
    .set(user.headers)
    .send({ spots: [SPOT] })
    .expect(500);
  child.kill('SIGTERM');
  return { logText: await log, token: user.token };
}

describe('the log', { timeout: PROCESS_TEST_TIMEOUT_MS }, () => {
  it('names the route of a request', async () => {
    expect((await captureLog()).logText).toContain('"route":"/predictions","status":200');
  });

  it('names the cause of a server error', async () => {
    expect((await captureLog()).logText).toContain('violates check constraint');
  });

  it('contains no query string, coordinate, token or password', async () => {
    const { logText, token } = await captureLog();

    const privateTexts = ['lat=', String(SPOT.lat), String(SPOT.lon), token, PASSWORD];
    expect(privateTexts.filter((text) => logText.includes(text))).toEqual([]);
  });
});
