import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { RouteQueue } from './route-queue.js';

/** Returns a function that queues a request whose handler takes `durationMs` on a fake clock. */
function createQueue(events: string[], durationMs: number) {
  vi.useFakeTimers({ toFake: ['performance'] });
  onTestFinished(() => void vi.useRealTimers());
  const queue = new RouteQueue();
  return async (client: string) => {
    await queue.waitForTurn(client);
    vi.advanceTimersByTime(durationMs);
    events.push(client);
  };
}

describe('RouteQueue', () => {
  it('starts the requests round-robin by client', async () => {
    const events: string[] = [];
    await Promise.all(['a', 'a', 'a', 'b', 'c', 'b'].map(createQueue(events, 0)));
    expect(events).toEqual(['a', 'b', 'c', 'a', 'b', 'a']);
  });

  it('lets other work run between two slow requests', async () => {
    const events: string[] = [];
    const requests = ['a', 'a'].map(createQueue(events, 10));
    setImmediate(() => events.push('other'));
    await Promise.all(requests);
    expect(events).toEqual(['a', 'other', 'a']);
  });

  it('starts fast requests in one turn of the event loop', async () => {
    const events: string[] = [];
    const requests = ['a', 'a'].map(createQueue(events, 1));
    await new Promise((resolve) => setImmediate(resolve));
    events.push('other');
    await Promise.all(requests);
    expect(events).toEqual(['a', 'a', 'other']);
  });
});
