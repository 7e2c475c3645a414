import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { MINUTE_MS } from '../src/common/units.js';
import { type PeriodicTask, TaskScheduler } from '../src/scheduler/task-scheduler.js';
import { startTestServer, type TestServer } from './support/test-server.js';

function registerTask(server: TestServer, overrides: Partial<PeriodicTask> = {}) {
  const run = vi.fn();
  server.app.get(TaskScheduler).registerTask({
    name: 'test',
    stage: 'cleanup',
    intervalMs: 1000,
    isLeaderOnly: true,
    run,
    ...overrides,
  });
  return run;
}

describe('TaskScheduler', () => {
  it('runs a task once per interval', async () => {
    const server = await startTestServer();
    const run = registerTask(server);
    for (const durationMs of [0, 999, 1]) await server.advanceClock(durationMs);
    expect(run).toHaveBeenCalledTimes(2);
  });

  it('runs later tasks after one fails', async () => {
    const server = await startTestServer();
    registerTask(server, { stage: 'ingest', run: () => Promise.reject(new Error('Source unreachable')) });
    const run = registerTask(server);
    await server.advanceClock(0);
    expect(run).toHaveBeenCalledOnce();
  });

  it('keeps the stage order when the timer ticks during an ordered run', async () => {
    const { app } = await startTestServer();
    const scheduler = app.get(TaskScheduler);
    const finishedStages: string[] = [];
    const task = { name: 'test', intervalMs: MINUTE_MS, isLeaderOnly: false };
    scheduler.registerTask({ ...task, stage: 'load', run: () => void finishedStages.push('load') });
    scheduler.registerTask({
      ...task,
      stage: 'ingest',
      async run() {
        await vi.advanceTimersToNextTimerAsync();
        finishedStages.push('ingest');
      },
    });
    vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
    onTestFinished(() => void vi.useRealTimers());
    scheduler.startTimer();

    await scheduler.runDueTasks();

    expect(finishedStages).toEqual(['ingest', 'load']);
  });

  it('skips a leader-only task on a second server', async () => {
    const leader = await startTestServer();
    const follower = await startTestServer({ databaseUrl: leader.databaseUrl });
    const run = registerTask(follower);
    await leader.advanceClock(0);
    await follower.advanceClock(0);
    expect(run).not.toHaveBeenCalled();
  });

  it('moves leader-only tasks to the second server when the leader stops', async () => {
    const leader = await startTestServer();
    const follower = await startTestServer({ databaseUrl: leader.databaseUrl });
    const run = registerTask(follower);
    await leader.advanceClock(0);
    await leader.stop();
    await follower.advanceClock(0);
    expect(run).toHaveBeenCalledOnce();
  });
});
