import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { HOUR_MS } from '../src/common/units.js';
import { Session, TrackBatch } from '../src/sessions/session.entity.js';
import { MAX_SESSION_COUNT } from '../src/sessions/session-upload.service.js';
import { MAX_BATCH_COUNT, MAX_BATCH_POINT_COUNT } from '../src/sessions/sessions.schemas.js';
import { INCOMPLETE_SESSION_RETENTION_MS } from '../src/sessions/sessions.service.js';
import { signUp } from './support/accounts.js';
import {
  addShipHistory,
  createBatches,
  createBoatTrack,
  endSession,
  sendBatches,
  uploadSession,
} from './support/sessions.js';
import { startTestServer } from './support/test-server.js';

const THREE_BATCH_TRACK = createBoatTrack({ speedKn: 1, fromS: -1000, toS: 1500 });
const TRACK_WITH_GAP = [...createShiftedTrack(-HOUR_MS), ...createShiftedTrack(0)];

async function startWithUser() {
  const server = await startTestServer();
  const user = await signUp(server);
  const sendBatch = (batch: object) => server.http.post('/sessions').set(user.headers).send(batch);
  return { server, user, sendBatch, id: randomUUID() };
}

function createShiftedTrack(offsetMs: number) {
  return createBoatTrack().map((fix) => ({ ...fix, timeMs: fix.timeMs + offsetMs }));
}

describe('an upload', () => {
  it('summarizes 25,200 points', async () => {
    const { server, user } = await startWithUser();

    const session = await uploadSession(server, user, createBoatTrack({ speedKn: 1, fromS: 0, toS: 25_199 }));

    expect(session).toMatchObject({
      durationS: 25_199,
      batchCount: 26,
      avgKn: expect.closeTo(1),
      topKn: 1,
    });
  });

  it('ignores a (0, 0) fix', async () => {
    const { server, user } = await startWithUser();
    const fixes = createBoatTrack({ speedKn: 10, fromS: 0, toS: 60 });

    const session = await uploadSession(server, user, fixes.with(30, { ...fixes[30]!, lat: 0, lon: 0 }));

    expect(session).toMatchObject({ distanceM: expect.closeTo(309, 0), topKn: 10 });
  });

  it('excludes a long gap from the duration', async () => {
    const { server, user } = await startWithUser();

    expect((await uploadSession(server, user, TRACK_WITH_GAP)).durationS).toBe(1200);
  });

  it('splits the line at a long gap', async () => {
    const { server, user } = await startWithUser();

    expect((await uploadSession(server, user, TRACK_WITH_GAP)).lines).toHaveLength(2);
  });

  it('stores once the batches that arrive twice, concurrently and out of order', async () => {
    const { server, user, sendBatch, id } = await startWithUser();
    const batches = createBatches(id, THREE_BATCH_TRACK);

    await Promise.all([...batches.toReversed(), ...batches].map((batch) => sendBatch(batch).expect(200)));

    expect((await endSession(server, user, id, 3)).body).toMatchObject({ batchCount: 3, durationS: 2500 });
  });

  it('responds to a batch with the ones that are stored, so that a retry can skip them', async () => {
    const { sendBatch, id } = await startWithUser();
    const batches = createBatches(id, THREE_BATCH_TRACK);
    await sendBatch(batches[2]!);

    expect((await sendBatch(batches[0]!)).body.storedBatchIndexes).toEqual([0, 2]);
  });

  it('gives two simultaneous ends the same single wake', async () => {
    const { server, user, id } = await startWithUser();
    await addShipHistory(server);
    await sendBatches(server, user, id, createBoatTrack());

    const [first, second] = await Promise.all([endSession(server, user, id), endSession(server, user, id)]);

    expect([first.body.wakes.length, second.body]).toEqual([1, first.body]);
  });

  it('stores no further batch after the end', async () => {
    const { server, user, sendBatch, id } = await startWithUser();
    await uploadSession(server, user, createBoatTrack(), id);

    expect((await sendBatch(createBatches(id, THREE_BATCH_TRACK)[1]!)).body.storedBatchIndexes).toEqual([0]);
  });

  it('does not restore a deleted session', async () => {
    const { server, user, sendBatch, id } = await startWithUser();
    await uploadSession(server, user, createBoatTrack(), id);
    await server.http.delete(`/sessions/${id}`).set(user.headers).expect(204);

    await sendBatch(createBatches(id, createBoatTrack())[0]!).expect(404);

    expect(await server.dataSource.manager.count(TrackBatch)).toBe(0);
  });

  it('is deleted when it stays incomplete', async () => {
    const { server, user, id } = await startWithUser();
    await sendBatches(server, user, id, createBoatTrack());

    await server.advanceClock(INCOMPLETE_SESSION_RETENTION_MS + 1);

    expect(await server.dataSource.manager.find(Session)).toEqual([]);
  });

  it('is kept once it has ended', async () => {
    const { server, user } = await startWithUser();
    const { id } = await uploadSession(server, user);

    await server.advanceClock(INCOMPLETE_SESSION_RETENTION_MS + 1);

    expect(await server.dataSource.manager.find(Session)).toMatchObject([{ id }]);
  });
});

describe('the server rejects', () => {
  it('to end a session with a missing batch', async () => {
    const { server, user, sendBatch, id } = await startWithUser();
    await sendBatch(createBatches(id, THREE_BATCH_TRACK)[0]!);

    const { body } = await endSession(server, user, id, 3).expect(409);

    expect(body.message).toContain('batch 1, 2');
  });

  it.each([
    ['one point', createBoatTrack({ fromS: 0, toS: 0 }), 'two GPS positions'],
    ['a date in the future', createShiftedTrack(24 * HOUR_MS), 'wrong date'],
    ['a date in 1970', createShiftedTrack(-createBoatTrack()[0]!.timeMs), 'wrong date'],
    ['14 hours', [...createShiftedTrack(-14 * HOUR_MS), ...createShiftedTrack(0)], 'at most 13 hours'],
  ])('a session of %s', async (_name, fixes, expectedMessage) => {
    const { server, user, id } = await startWithUser();
    const batchCount = await sendBatches(server, user, id, fixes);

    const { body } = await endSession(server, user, id, batchCount).expect(422);

    expect(body.message).toContain(expectedMessage);
  });

  const [batch] = createBatches(randomUUID(), createBoatTrack());
  it.each([
    ['too many points', { points: Array(MAX_BATCH_POINT_COUNT + 1).fill(batch!.points[0]) }],
    ['no points', { points: [] }],
    ['an index past the limit', { batchIndex: MAX_BATCH_COUNT }],
    ['a latitude out of range', { points: [{ ...batch!.points[0], lat: 91 }] }],
  ])('a batch with %s', async (_name, changes) => {
    const { sendBatch } = await startWithUser();

    expect((await sendBatch({ ...batch, ...changes })).status).toBe(400);
  });

  it('a session past the limit of an account', async () => {
    const { server, user, sendBatch } = await startWithUser();
    await server.dataSource.query(
      `INSERT INTO sessions (id, user_id, state, updated_at)
       SELECT gen_random_uuid(), $1, 'ended', $2 FROM generate_series(1, $3)`,
      [user.userId, new Date(server.clock.timeMs), MAX_SESSION_COUNT],
    );

    expect((await sendBatch(batch!)).body.message).toContain('delete one first');
  });
});
