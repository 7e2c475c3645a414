import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { DAY_MS, SECOND_MS } from '../src/common/units.js';
import { ForecastService } from '../src/forecast/forecast.service.js';
import { type DiscoveredJob, JobRunner } from '../src/scheduler/job-runner.js';
import { VesselStore } from '../src/vessels/vessel-store.js';
import { startTestServer, type TestServer } from './support/test-server.js';

function addJob(server: TestServer, overrides: Partial<DiscoveredJob> = {}) {
  const handler = vi.fn(overrides.handler);
  const job = { name: 'test', intervalMs: SECOND_MS, isLeaderOnly: true, ...overrides, handler };
  server.app.get(JobRunner).jobs.push(job);
  return handler;
}

function startJobsOnFakeTimers({ app }: TestServer) {
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
  onTestFinished(() => void vi.useRealTimers());
  app.get(JobRunner).startJobs();
}

const waitForAbort = (signal: AbortSignal) =>
  new Promise<void>((resolve) => signal.addEventListener('abort', () => resolve()));

describe('a job', () => {
  it('runs at start and once per interval', async () => {
    const server = await startTestServer();
    const handler = addJob(server, { isLeaderOnly: false });
    startJobsOnFakeTimers(server);
    await vi.advanceTimersByTimeAsync(2 * SECOND_MS);
    expect(handler).toHaveBeenCalledTimes(3);
  });

  it('runs again after a failure', async () => {
    const server = await startTestServer();
    const handler = addJob(server, {
      isLeaderOnly: false,
      handler: () => Promise.reject(new Error('Failed')),
    });
    startJobsOnFakeTimers(server);
    await vi.advanceTimersByTimeAsync(SECOND_MS);
    expect(handler).toHaveBeenCalledTimes(2);
  });

  it('never overlaps itself', async () => {
    const server = await startTestServer();
    const handler = addJob(server, { isLeaderOnly: false, handler: waitForAbort });
    startJobsOnFakeTimers(server);
    await vi.advanceTimersByTimeAsync(3 * SECOND_MS);
    expect(handler).toHaveBeenCalledOnce();
  });
});

describe('a leader-only job', () => {
  it('runs when the server becomes the leader, before its interval has elapsed', async () => {
    const server = await startTestServer();
    const handler = addJob(server, { intervalMs: DAY_MS });
    startJobsOnFakeTimers(server);
    await vi.advanceTimersByTimeAsync(SECOND_MS);
    await vi.waitFor(() => expect(handler).toHaveBeenCalledOnce(), { timeout: 30_000 });
  });

  it('does not run on a second server', async () => {
    const leader = await startTestServer();
    const follower = await startTestServer({ databaseUrl: leader.databaseUrl });
    const handler = addJob(follower);
    await leader.advanceClock(0);
    await follower.advanceClock(0);
    expect(handler).not.toHaveBeenCalled();
  });

  it('moves to the second server when the leader stops', async () => {
    const leader = await startTestServer();
    const follower = await startTestServer({ databaseUrl: leader.databaseUrl });
    const handler = addJob(follower);
    await leader.advanceClock(0);
    await leader.stop();
    await follower.advanceClock(0);
    expect(handler).toHaveBeenCalledOnce();
  });
});

describe('the forecast cycle', () => {
  it('refreshes the forecasts after an earlier step fails', async () => {
    const server = await startTestServer();
    vi.spyOn(server.app.get(VesselStore), 'loadChanges').mockRejectedValue(new Error('Connection lost'));
    const refreshForecasts = vi.spyOn(server.app.get(ForecastService), 'refreshForecasts');
    await server.runCycle();
    expect(refreshForecasts).toHaveBeenCalledOnce();
  });
});
