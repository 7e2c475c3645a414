import { describe, expect, it } from 'vitest';
import { getDistanceM, toCoordinate } from '../src/common/geometry.js';
import { decodePolyline } from '../src/geography/polyline.js';
import { PAGE_SIZE } from '../src/sessions/session-log.service.js';
import type { ListedSession } from '../src/sessions/sessions.schemas.js';
import { signUp } from './support/accounts.js';
import {
  addSessionWithWake,
  addShipHistory,
  createBatches,
  createBoatTrack,
  setPublic,
  tickWake,
  uploadSession,
} from './support/sessions.js';
import { startTestServer } from './support/test-server.js';

/** Southbound for 3 km, meeting the ship's wake halfway. */
const LONG_TRACK = createBoatTrack({ speedKn: 10, courseDeg: 180 });

async function startWithPublicSession(fixes = LONG_TRACK) {
  const server = await startTestServer();
  const user = await signUp(server);
  await addShipHistory(server);
  const session = await uploadSession(server, user, fixes);
  await setPublic(server, user, session.id);
  const getPublicList = async (): Promise<ListedSession[]> =>
    (await server.http.get('/public-sessions').expect(200)).body.sessions;
  const getPublicSession = () => server.http.get(`/public-sessions/${session.id}`);
  return { server, user, session, getPublicList, getPublicSession };
}

describe('the log', () => {
  it('has totals over every session', async () => {
    const server = await startTestServer();
    const user = await signUp(server);
    const { wake } = await addSessionWithWake(server, user);
    await tickWake(server, user, wake.id);
    const moving = await uploadSession(server, user, LONG_TRACK);

    const { body } = await server.http.get('/sessions').set(user.headers).expect(200);

    expect(body.totals).toEqual({
      sessionCount: 2,
      durationS: 1200,
      distanceM: moving.distanceM,
      onWaveSec: moving.onWaveSec,
      wakeCount: 2,
      verifiedCount: 1,
    });
  });

  async function listTwoPages() {
    const server = await startTestServer();
    const user = await signUp(server);
    const ids: string[] = [];
    while (ids.length <= PAGE_SIZE)
      ids.push((await uploadSession(server, user, createBoatTrack({ toS: -290 }))).id);
    const first = (await server.http.get('/sessions').set(user.headers)).body;
    const second = (await server.http.get('/sessions').query({ cursor: first.nextCursor }).set(user.headers))
      .body;
    return { ids, first, second };
  }

  it('pages through sessions with the same start time', async () => {
    const { ids, first, second } = await listTwoPages();

    expect([...first.sessions, ...second.sessions].map(({ id }) => id).toSorted()).toEqual(ids.toSorted());
  });

  it('gives no cursor on the last page', async () => {
    expect((await listTwoPages()).second.nextCursor).toBeNull();
  });

  it.each(['', 'x', '0000-01-01T00:00:00Z_5e551000-0000-4000-8000-000000000001'])(
    'rejects the cursor "%s"',
    async (cursor) => {
      const { http } = await startTestServer();

      expect((await http.get('/public-sessions').query({ cursor })).status).toBe(400);
    },
  );

  it('returns the uploaded points to their owner', async () => {
    const { server, user, session } = await startWithPublicSession();

    const { body } = await server.http.get(`/sessions/${session.id}/batches/0`).set(user.headers).expect(200);

    expect(body.points).toEqual(createBatches(session.id, LONG_TRACK)[0]!.points);
  });
});

describe('a public session', () => {
  it('is listed with its rider', async () => {
    const { user, session, getPublicList } = await startWithPublicSession();

    expect(await getPublicList()).toMatchObject([{ id: session.id, handle: user.handle, wakeCount: 1 }]);
  });

  it('shows no position within 500 m of either end', async () => {
    const { getPublicList, getPublicSession } = await startWithPublicSession();
    const { body } = await getPublicSession().expect(200);
    const lines = [...body.lines, ...body.onWaveLines, ...(await getPublicList())[0]!.thumbnailLines];

    const positions = [body, ...body.wakes, ...lines.flatMap(decodePolyline).map(toCoordinate)];

    const distancesM = [LONG_TRACK[0]!, LONG_TRACK.at(-1)!].flatMap((end) =>
      positions.map((position) => getDistanceM(end, position)),
    );
    expect(Math.min(...distancesM)).toBeGreaterThan(499);
  });

  it('has the top speed of its visible part only', async () => {
    const fastStart = LONG_TRACK.map((fix, index) => ({ ...fix, speedKn: index < 30 ? 25 : 10 }));
    const { session, getPublicSession } = await startWithPublicSession(fastStart);

    const { body } = await getPublicSession();

    expect([session.topKn, body.topKn]).toEqual([25, 10]);
  });

  it('has the distance of its visible part only', async () => {
    const { session, getPublicSession } = await startWithPublicSession();

    const { body } = await getPublicSession();

    expect(session.distanceM - body.distanceM).toBeGreaterThan(1000);
  });

  it('has the start and end times of its visible part', async () => {
    const { getPublicSession } = await startWithPublicSession();

    const { body } = await getPublicSession();

    expect(Date.parse(body.endedAt) - Date.parse(body.startedAt)).toBe(body.durationS * 1000);
  });

  describe('with a wake that was met near an end', () => {
    const fixes = createBoatTrack({ speedKn: 10, courseDeg: 180, fromS: -10, toS: 600 });

    it('omits the wake from its detail', async () => {
      const { session, getPublicSession } = await startWithPublicSession(fixes);

      expect(session.wakes).toHaveLength(1);
      expect((await getPublicSession()).body).toMatchObject({ wakes: [], onWaveSec: 0, onWaveLines: [] });
    });

    it('omits the wake from its count in the list', async () => {
      const { getPublicList } = await startWithPublicSession(fixes);

      expect(await getPublicList()).toMatchObject([{ wakeCount: 0 }]);
    });
  });

  it('keeps the zone checks of its wakes private', async () => {
    const { getPublicSession } = await startWithPublicSession();

    expect((await getPublicSession()).text).not.toMatch(/inZone|failure|minDistanceFt|rodeIt/);
  });

  it('is not listed when its whole track is hidden', async () => {
    const { getPublicList } = await startWithPublicSession(createBoatTrack());

    expect(await getPublicList()).toEqual([]);
  });

  it('reports to its owner that its whole track is hidden', async () => {
    const { session } = await startWithPublicSession(createBoatTrack());

    expect(session.hasPublicTrack).toBe(false);
  });

  type Scenario = Awaited<ReturnType<typeof startWithPublicSession>>;
  describe.each<[string, (scenario: Scenario) => Promise<unknown>]>([
    ['made private', ({ server, user, session }) => setPublic(server, user, session.id, false)],
    [
      'deleted',
      ({ server, user, session }) => server.http.delete(`/sessions/${session.id}`).set(user.headers),
    ],
    ['its account is deleted', ({ server, user }) => server.http.delete('/account').set(user.headers)],
    [
      'hidden by the operator, even if the owner publishes it again',
      async ({ server, user, session }) => {
        await server.dataSource.query('UPDATE sessions SET is_hidden = true WHERE id = $1', [session.id]);
        await setPublic(server, user, session.id);
      },
    ],
  ])('once %s', (_name, applyChange) => {
    it('is not listed', async () => {
      const scenario = await startWithPublicSession();

      await applyChange(scenario);

      expect(await scenario.getPublicList()).toEqual([]);
    });

    it('is not found by its id', async () => {
      const scenario = await startWithPublicSession();

      await applyChange(scenario);

      await scenario.getPublicSession().expect(404);
    });
  });
});
