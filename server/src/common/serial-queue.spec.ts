import { setImmediate } from 'node:timers/promises';
import { describe, expect, it } from 'vitest';
import { SerialQueue } from './serial-queue.js';

describe('SerialQueue', () => {
  it('starts a task only after the previous one has ended', async () => {
    const queue = new SerialQueue();
    const events: string[] = [];
    const firstTask = queue.runTask(async () => events.push(await setImmediate('first')));
    await Promise.all([firstTask, queue.runTask(() => events.push('second'))]);
    expect(events).toEqual(['first', 'second']);
  });

  it('runs the next task after a failure', async () => {
    const queue = new SerialQueue();
    await queue.runTask(() => Promise.reject(new Error('failure'))).catch(() => undefined);
    expect(await queue.runTask(() => 1)).toBe(1);
  });
});
