import { countBy } from 'es-toolkit';
import { Expo } from 'expo-server-sdk';
import type { Request, RequestHandler } from 'express';
import { afterAll, beforeEach, describe, expect, it, onTestFinished, vi } from 'vitest';
import { createExpoPushSender, ExpoPushSender } from './expo-push-sender.js';
import type { PushMessage } from './push-sender.js';

// expo-server-sdk reads EXPO_BASE_URL at import, so the loopback gateway starts before the imports above.
const gateway = await vi.hoisted(async () => {
  const { default: express } = await import('express');
  const { once } = await import('node:events');
  const handleRequest = vi.fn<RequestHandler>();
  const server = express().use(express.json(), handleRequest).listen(0, '127.0.0.1');
  await once(server, 'listening');
  vi.stubEnv('EXPO_BASE_URL', `http://127.0.0.1:${(server.address() as { port: number }).port}`);
  return { server, handleRequest };
});

function createMessage(token = 'ExponentPushToken[a]'): PushMessage {
  return { token, title: 'Title', body: 'Body', data: { spotId: 's' }, timeToLiveS: 1200 };
}

function getTokens(request: Request): string[] {
  return request.body.map(({ to }: { to: string }) => to);
}

const acceptMessages: RequestHandler = (request, response) => {
  response.json({ data: getTokens(request).map((token) => ({ status: 'ok', id: `receipt-${token}` })) });
};

function setGatewayResponse(body: object, status = 200) {
  gateway.handleRequest.mockImplementation((_request, response) => void response.status(status).json(body));
}

function getRequests() {
  return gateway.handleRequest.mock.calls.map(([request]) => request);
}

let sender: ExpoPushSender;

beforeEach(() => {
  sender = new ExpoPushSender('secret');
  gateway.handleRequest.mockReset().mockImplementation(acceptMessages);
});

afterAll(() => gateway.server.close().closeAllConnections());

describe('ExpoPushSender', () => {
  it('is not created without an access token', () => {
    expect(createExpoPushSender({})).toBeNull();
  });

  it('authorizes with the access token', async () => {
    await sender.sendMessages([createMessage()]);
    expect(getRequests()[0]?.headers.authorization).toBe('Bearer secret');
  });

  it('posts a message in the format of the gateway', async () => {
    await sender.sendMessages([createMessage()]);
    expect(getRequests()[0]?.body).toMatchObject([
      { to: 'ExponentPushToken[a]', ttl: 1200, channelId: 'wakeAlert', categoryId: 'wakeAlert' },
    ]);
  });

  it('marks a message as time-sensitive', async () => {
    await sender.sendMessages([createMessage()]);
    expect(getRequests()[0]?.body).toMatchObject([{ interruptionLevel: 'time-sensitive' }]);
  });

  it('sends at most 600 messages a second', async () => {
    vi.useFakeTimers();
    onTestFinished(() => void vi.useRealTimers());
    const startMs = Date.now();
    const elapsedTimesMs: number[] = [];
    const post = vi
      .spyOn(Expo.prototype, 'sendPushNotificationsAsync')
      .mockImplementation(async (messages) => {
        elapsedTimesMs.push(...messages.map(() => Date.now() - startMs));
        return [];
      });
    onTestFinished(() => post.mockRestore());

    void sender.sendMessages(Array.from({ length: 1500 }, () => createMessage()));
    await vi.runAllTimersAsync();

    expect(countBy(elapsedTimesMs, (elapsedMs) => elapsedMs)).toEqual({ 0: 600, 1000: 600, 2000: 300 });
  });

  it('sends at most 100 messages a request', async () => {
    await sender.sendMessages(Array.from({ length: 201 }, () => createMessage()));
    const batchSizes = getRequests().map(({ body }) => body.length);
    expect(batchSizes.toSorted((a, b) => a - b)).toEqual([1, 100, 100]);
  });

  it('returns tickets in message order across requests', async () => {
    const tokens = Array.from({ length: 250 }, (_, index) => String(index));
    expect(await sender.sendMessages(tokens.map(createMessage))).toEqual(
      tokens.map((token) => ({ status: 'accepted', receiptId: `receipt-${token}` })),
    );
  });

  it.each([
    ['DeviceNotRegistered', 'unregistered'],
    ['MessageRateExceeded', 'unavailable'],
    ['MessageTooBig', 'rejected'],
    [undefined, 'rejected'],
  ])('reads the ticket error %s as %s', async (error, status) => {
    setGatewayResponse({ data: [{ status: 'error', message: 'Failed', details: { error } }] });
    expect(await sender.sendMessages([createMessage()])).toMatchObject([{ status }]);
  });

  it('reports a server error as unavailable', async () => {
    setGatewayResponse({}, 503);
    expect(await sender.sendMessages([createMessage()])).toMatchObject([{ status: 'unavailable' }]);
  });

  it('reports a request that times out as unavailable', async () => {
    gateway.handleRequest.mockImplementation(() => {});
    const tickets = await new ExpoPushSender('secret', 1).sendMessages([createMessage()]);
    expect(tickets).toMatchObject([{ status: 'unavailable' }]);
  });

  it('delivers the other messages when one token belongs to a foreign project', async () => {
    gateway.handleRequest.mockImplementation((request, response, next) => {
      const tokens = getTokens(request);
      if (!tokens.includes('foreign')) return acceptMessages(request, response, next);
      const details = { '@other/app': ['foreign'], '@wakefront/app': ['a', 'b'] };
      const code = tokens.length > 1 ? 'PUSH_TOO_MANY_EXPERIENCE_IDS' : 'UNAUTHORIZED';
      response.status(400).json({ errors: [{ code, message: code, details }] });
    });
    expect(await sender.sendMessages(['a', 'foreign', 'b'].map(createMessage))).toMatchObject([
      { receiptId: 'receipt-a' },
      { status: 'unavailable' },
      { receiptId: 'receipt-b' },
    ]);
  });

  it('returns only the receipts that are ready', async () => {
    setGatewayResponse({
      data: { a: { status: 'ok' }, b: { status: 'error', details: { error: 'DeviceNotRegistered' } } },
    });
    expect(Object.fromEntries(await sender.getReceipts(['a', 'b', 'c']))).toEqual({
      a: { status: 'delivered' },
      b: { status: 'unregistered' },
    });
  });
});
