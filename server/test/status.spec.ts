import { describe, expect, it } from 'vitest';
import { MINUTE_MS } from '../src/common/units.js';
import { signUp } from './support/accounts.js';
import { startTestServerWithFeed } from './support/feed.js';
import { startTestServer } from './support/test-server.js';

const environment = { STATUS_TOKEN: 'operator-token-for-tests' };
const OPERATOR_HEADERS = { authorization: `Bearer ${environment.STATUS_TOKEN}` };

describe.each(['/status', '/metrics'])('GET %s', (path) => {
  it('rejects a request without a token', async () => {
    const { http } = await startTestServer({ environment });
    await http.get(path).expect(401);
  });

  it("rejects a rider's token", async () => {
    const server = await startTestServer({ environment });
    await server.http
      .get(path)
      .set((await signUp(server)).headers)
      .expect(401);
  });

  it('rejects every token while STATUS_TOKEN is unset', async () => {
    const { http } = await startTestServer();
    await http.get(path).set('authorization', 'Bearer undefined').expect(401);
  });
});

describe('the status', () => {
  it('is ok with a working feed', async () => {
    const { http } = await startTestServerWithFeed({ environment });
    const { body } = await http.get('/status').set(OPERATOR_HEADERS).expect(200);
    expect(body).toMatchObject({
      status: 'ok',
      problems: [],
      isLeader: true,
      sources: [{ isConnected: true }],
    });
  });

  it('names a source that cannot be reached', async () => {
    const server = await startTestServer({ environment });
    await server.runCycle();
    const { body } = await server.http.get('/status').set(OPERATOR_HEADERS).expect(200);
    expect(body).toMatchObject({
      status: 'degraded',
      problems: [expect.stringContaining('is not connected')],
    });
  });

  it('names a region that has fallen silent', async () => {
    const server = await startTestServerWithFeed({ environment });
    server.feed.startSilence();
    await server.advanceClock(30 * MINUTE_MS);
    const { body } = await server.http.get('/status').set(OPERATOR_HEADERS).expect(200);
    expect(body.problems).toContainEqual(expect.stringContaining('is no longer heard'));
  });

  it('is reported without the database', async () => {
    const { http, dataSource } = await startTestServerWithFeed({ environment });
    await dataSource.destroy();
    const { body } = await http.get('/status').set(OPERATOR_HEADERS).expect(200);
    expect(body.problems).toEqual(['The database does not respond']);
  });
});

describe('the metrics', () => {
  it('count the rejected records of each source by cause', async () => {
    const { http } = await startTestServerWithFeed({ environment });
    const { text } = await http
      .get('/metrics')
      .set(OPERATOR_HEADERS)
      .expect('content-type', /text\/plain/);
    expect(text).toMatch(/^wakefront_source_rejected_total\{source=".+",cause="invalid"\} 0$/m);
  });

  it('leave out a value that is unknown', async () => {
    const { http } = await startTestServer({ environment });
    const { text } = await http.get('/metrics').set(OPERATOR_HEADERS).expect(200);
    expect(text).not.toContain('wakefront_source_age_seconds');
  });
});
