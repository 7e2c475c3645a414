import { range } from 'es-toolkit';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { MAX_CLIENT_REQUEST_COUNT, MAX_ROUTE_REQUEST_COUNT } from '../src/http/admission.guard.js';
import { TokenService } from '../src/accounts/token.service.js';
import { startTestServer } from './support/test-server.js';

const FIRST_ADDRESS = '203.0.113.0';
const WAIT_OPTIONS = { timeout: 30_000 };

/** Leaves `requestCount` requests to `/account` waiting in their token lookup, as many an address as it may have. */
async function startBlockedServer(requestCount: number) {
  const { app, http } = await startTestServer({ environment: { TRUSTED_PROXY_COUNT: '1' } });
  const controller = new AbortController();
  const release = new Promise((resolve) => controller.signal.addEventListener('abort', resolve));
  const tokens = app.get(TokenService);
  const getPrincipal = tokens.getPrincipal.bind(tokens);
  const lookup = vi
    .spyOn(tokens, 'getPrincipal')
    .mockImplementation((header) => release.then(() => getPrincipal(header)));
  const sendRequest = (address: string, path = '/account') => http.get(path).set('X-Forwarded-For', address);
  const responses = range(requestCount).map((index) =>
    sendRequest(`203.0.113.${Math.floor(index / MAX_CLIENT_REQUEST_COUNT)}`).then(),
  );
  async function releaseRequests() {
    controller.abort();
    await Promise.all(responses);
  }
  onTestFinished(releaseRequests);
  await vi.waitFor(() => expect(lookup).toHaveBeenCalledTimes(requestCount), WAIT_OPTIONS);
  lookup.mockRestore();
  return { sendRequest, releaseRequests };
}

describe('a client at its limit of concurrent requests', () => {
  it('gets 429 with a retry delay', async () => {
    const { sendRequest } = await startBlockedServer(MAX_CLIENT_REQUEST_COUNT);
    await sendRequest(FIRST_ADDRESS).expect(429).expect('retry-after', '1');
  });

  it('can use another route', async () => {
    const { sendRequest } = await startBlockedServer(MAX_CLIENT_REQUEST_COUNT);
    await sendRequest(FIRST_ADDRESS, '/health').expect(200);
  });

  it('does not block another client', async () => {
    const { sendRequest } = await startBlockedServer(MAX_CLIENT_REQUEST_COUNT);
    await sendRequest('198.51.100.1').expect(401);
  });

  it('is admitted again once its requests have finished', async () => {
    const { sendRequest, releaseRequests } = await startBlockedServer(MAX_CLIENT_REQUEST_COUNT);
    await releaseRequests();
    await sendRequest(FIRST_ADDRESS).expect(401);
  });
});

describe('a route at its limit of concurrent requests', () => {
  it('responds with 503 to a further client', async () => {
    const { sendRequest } = await startBlockedServer(MAX_ROUTE_REQUEST_COUNT);
    await sendRequest('198.51.100.1').expect(503);
  });
});
