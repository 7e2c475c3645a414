import { describe, expect, it } from 'vitest';
import { MINUTE_MS } from '../src/common/units.js';
import { shiftFixes } from '../src/sessions/track-statistics.js';
import { signUp } from './support/accounts.js';
import { START_TIME_MS } from './support/manual-clock.js';
import {
  addShipHistory,
  createBoatTrack,
  PASS_TIME_MS,
  uploadSession,
  uploadSessionWith,
} from './support/sessions.js';
import { startTestServer } from './support/test-server.js';

const formatTime = (timeMs: number) => new Date(timeMs).toISOString();

async function startWithUser() {
  const server = await startTestServer();
  return { server, user: await signUp(server) };
}

it('reports nothing missing from a whole track', async () => {
  const { server, user } = await startWithUser();

  expect((await uploadSession(server, user)).completeness).toEqual({
    gaps: [],
    unheardIntervals: [],
    truncationReason: null,
    clockOffsetMs: 0,
  });
});

it('reports a 45 min gap in the track', async () => {
  const { server, user } = await startWithUser();
  const fixes = [...createBoatTrack({ toS: 0 }), ...createBoatTrack({ fromS: 2700, toS: 2800 })];

  expect((await uploadSession(server, user, fixes)).completeness?.gaps).toEqual([
    { startedAt: formatTime(PASS_TIME_MS), endedAt: formatTime(PASS_TIME_MS + 45 * MINUTE_MS) },
  ]);
});

it('keeps the reason for a truncated track', async () => {
  const { server, user } = await startWithUser();

  const session = await uploadSessionWith(server, user, createBoatTrack(), {
    truncationReason: 'time-limit',
  });

  expect(session.completeness?.truncationReason).toBe('time-limit');
});

describe('a track from a clock that is 3 min slow', () => {
  const clockOffsetMs = 3 * MINUTE_MS;

  async function uploadSlowTrack() {
    const { server, user } = await startWithUser();
    await addShipHistory(server);
    const fixes = shiftFixes(createBoatTrack({ fromS: 0, toS: 120 }), -clockOffsetMs);
    return { server, user, session: await uploadSessionWith(server, user, fixes, { clockOffsetMs }) };
  }

  it('meets its wake', async () => {
    expect((await uploadSlowTrack()).session.wakes).toMatchObject([{ failure: null }]);
  });

  it('has the corrected start time', async () => {
    expect((await uploadSlowTrack()).session.startedAt).toBe(formatTime(PASS_TIME_MS));
  });

  it('is exported with the corrected times', async () => {
    const { server, user, session } = await uploadSlowTrack();

    const { body } = await server.http.get(`/sessions/${session.id}/batches/0`).set(user.headers);

    expect(body.points[0].t).toBe(formatTime(PASS_TIME_MS));
  });
});

describe('a 2 min session on water that the feed does not cover', () => {
  const startMs = START_TIME_MS + 15 * MINUTE_MS;

  async function uploadUnheardTrack() {
    const { server, user } = await startWithUser();
    await server.advanceClock(MINUTE_MS);
    await server.advanceClock(20 * MINUTE_MS);
    const fixes = shiftFixes(createBoatTrack({ fromS: 0, toS: 120 }), startMs - PASS_TIME_MS);
    return { server, user, session: await uploadSession(server, user, fixes) };
  }

  it('reports the unheard period', async () => {
    expect((await uploadUnheardTrack()).session.completeness?.unheardIntervals).toEqual([
      { startedAt: formatTime(startMs), endedAt: formatTime(startMs + 2 * MINUTE_MS) },
    ]);
  });

  it('is listed as possibly missing wakes', async () => {
    const { server, user } = await uploadUnheardTrack();

    expect((await server.http.get('/sessions').set(user.headers)).body.sessions).toMatchObject([
      { mayMissWakes: true },
    ]);
  });
});
