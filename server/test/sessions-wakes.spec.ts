import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { getDestination } from '../src/common/geometry.js';
import { MINUTE_MS, SECOND_MS } from '../src/common/units.js';
import { RIDDEN_BY_WINDOW_MS } from '../src/sessions/session-log.service.js';
import { FIX_RETENTION_MS } from '../src/vessels/vessel-history.js';
import { signUp } from './support/accounts.js';
import {
  addSessionWithWake,
  addShipHistory,
  createBatches,
  createBoatTrack,
  createShipTrack,
  getRiderCount,
  OPEN_WATER,
  PASS_TIME_MS,
  SHIP_MMSI,
  type ShipOptions,
  tickWake,
  uploadSession,
  uploadSessionWith,
} from './support/sessions.js';
import { startTestServer } from './support/test-server.js';

async function startWithWake(ship?: ShipOptions) {
  const server = await startTestServer();
  const user = await signUp(server);
  return { server, user, ...(await addSessionWithWake(server, user, ship)) };
}

async function startWithVerifiedRide() {
  const scenario = await startWithWake();
  await tickWake(scenario.server, scenario.user, scenario.wake.id).expect(200);
  return scenario;
}

describe('wakes met', () => {
  it('come from the recorded ship tracks, unticked', async () => {
    const { session } = await startWithWake();

    expect(session.wakes).toMatchObject([
      { mmsi: SHIP_MMSI, vesselName: 'PACIFIC TRIAL', rodeIt: false, verified: false, failure: null },
    ]);
  });

  it('count once a wake that the boat weaves across', async () => {
    const { server, user } = await startWithWake();
    const weavingTrack = createBoatTrack({ speedKn: 18, fromS: 0, toS: 200 }).map((fix, index) => ({
      ...fix,
      ...getDestination(getDestination(fix, 350, 180), 20 * Math.sin(index / 8), 90),
    }));

    expect((await uploadSession(server, user, weavingTrack)).wakes).toHaveLength(1);
  });

  it('include a wake that arrives between two search periods', async () => {
    const server = await startTestServer();
    // The pass is at 14:02:00 and the wake needs 37.7 s, so this one arrives at 13:59:59.7.
    await addShipHistory(server, createShipTrack({ passTimeMs: PASS_TIME_MS - 2 * MINUTE_MS - 38_000 }));

    expect((await uploadSession(server, await signUp(server))).wakes).toMatchObject([{ failure: null }]);
  });

  it('are reported as unknown once the ship tracks are deleted', async () => {
    const { server, user } = await startWithWake();
    await server.advanceClock(FIX_RETENTION_MS);

    expect(await uploadSession(server, user)).toMatchObject({ wakes: [], isArchiveExpired: true });
  });
});

describe('a meeting with two crossings', () => {
  /** The boat waits 250 m off for the wake, overtakes it at 35 kn from 100 s on, and ends `endOffsetM` off. */
  function createChase(endOffsetM: number) {
    return createBoatTrack({ fromS: -60, toS: 330 }).map((fix) => {
      const chaseS = Math.max(0, (fix.timeMs - PASS_TIME_MS) / SECOND_MS - 100);
      const offsetM = 250 + (endOffsetM - 250) * Math.min(1, chaseS / 30);
      // OPEN_WATER is 122 m from the side of the ship.
      return { ...fix, ...getDestination(getDestination(OPEN_WATER, offsetM - 122, 90), chaseS * 18, 0) };
    });
  }

  async function uploadWakes(fixes: ReturnType<typeof createChase>) {
    const server = await startTestServer();
    await addShipHistory(server);
    return (await uploadSession(server, await signUp(server), fixes)).wakes;
  }

  const isOutsideGap = ({ timeMs }: { timeMs: number }) =>
    timeMs < PASS_TIME_MS + 50 * SECOND_MS || timeMs > PASS_TIME_MS + 75 * SECOND_MS;

  it('fails when the second is beside the hull', async () => {
    expect(await uploadWakes(createChase(30))).toMatchObject([{ inZone: true, failure: 'stand-off-zone' }]);
  });

  it('has the smallest distance of both', async () => {
    expect((await uploadWakes(createChase(30)))[0]!.minDistanceFt).toBeLessThan(110);
  });

  it('passes when the first has a track gap and the second is clean', async () => {
    expect(await uploadWakes(createChase(250).filter(isOutsideGap))).toMatchObject([{ failure: null }]);
  });
});

describe('a transmitter beside the boat', () => {
  const BOAT_MMSI = 338_000_001;

  it.each([
    ['another small boat', 'stand-off-zone', { mmsi: BOAT_MMSI, lengthM: 7 }, undefined],
    ['the own boat', null, { mmsi: BOAT_MMSI, lengthM: 7 }, BOAT_MMSI],
    ['a ship claimed as the own boat', 'stand-off-zone', { mmsi: BOAT_MMSI, lengthM: 200 }, BOAT_MMSI],
    ['a distress beacon', null, { mmsi: 972_000_001, lengthM: null }, undefined],
    ['a buoy', null, { mmsi: 993_660_001, lengthM: null }, undefined],
  ])('that is %s gives the failure %s', async (_name, expected, details, ownBoatMmsi) => {
    const server = await startTestServer();
    await addShipHistory(server);
    await addShipHistory(server, createShipTrack({ type: 'other', clearanceFt: 0, sog: 0, ...details }));

    const { wakes } = await uploadSessionWith(server, await signUp(server), createBoatTrack(), {
      ownBoatMmsi,
    });

    expect(wakes).toMatchObject([{ failure: expected }]);
  });
});

describe('a tick', () => {
  it('is verified outside every zone', async () => {
    const { server, user, wake } = await startWithWake();

    expect((await tickWake(server, user, wake.id)).body).toMatchObject({ rodeIt: true, verified: true });
  });

  it('needs no body', async () => {
    const { server, user, wake } = await startWithWake();

    expect((await server.http.post(`/wakes/${wake.id}/tick`).set(user.headers)).body.rodeIt).toBe(true);
  });

  it('is still verified after the ship tracks are deleted', async () => {
    const { server, user, wake } = await startWithWake();
    await server.advanceClock(FIX_RETENTION_MS);

    expect((await tickWake(server, user, wake.id)).body.verified).toBe(true);
  });

  it('inside a zone is kept with the reason why it is not verified', async () => {
    const { server, user, wake } = await startWithWake({ clearanceFt: 200 });

    expect((await tickWake(server, user, wake.id)).body).toMatchObject({
      rodeIt: true,
      verified: false,
      failure: 'stand-off-zone',
    });
  });

  it('ignores verified: true from a client', async () => {
    const { server, user } = await startWithWake({ clearanceFt: 200 });
    const claim = { rodeIt: true, verified: true, inZone: false, failure: null };
    const claims = { ...claim, wakes: [{ ...claim, mmsi: SHIP_MMSI }] };
    const id = randomUUID();
    const [batch] = createBatches(id, createBoatTrack());

    await server.http
      .post('/sessions')
      .set(user.headers)
      .send({ ...batch, ...claims })
      .expect(200);
    const ended = await server.http
      .post(`/sessions/${id}/end`)
      .set(user.headers)
      .send({ batchCount: 1, ...claims });
    await tickWake(server, user, ended.body.wakes[0].id, claim).expect(200);
    const { body } = await server.http
      .patch(`/sessions/${id}`)
      .set(user.headers)
      .send({ public: true, ...claims });

    expect(body.wakes).toMatchObject([{ verified: false, inZone: true }]);
    expect(await getRiderCount(server)).toBe(0);
  });
});

describe('the rider count of a vessel', () => {
  it('counts each rider once', async () => {
    const { server, user } = await startWithVerifiedRide();

    for (const rider of [user, await signUp(server)]) {
      await tickWake(server, rider, (await uploadSession(server, rider)).wakes[0]!.id).expect(200);
    }

    expect(await getRiderCount(server)).toBe(2);
  });

  type Scenario = Awaited<ReturnType<typeof startWithVerifiedRide>>;
  it.each<[string, (scenario: Scenario) => Promise<unknown>]>([
    ['an untick', ({ server, user, wake }) => tickWake(server, user, wake.id, { rodeIt: false })],
    [
      'deleting the session',
      ({ server, user, session }) => server.http.delete(`/sessions/${session.id}`).set(user.headers),
    ],
    ['deleting the account', ({ server, user }) => server.http.delete('/account').set(user.headers)],
    ['30 days', ({ server }) => server.advanceClock(RIDDEN_BY_WINDOW_MS)],
  ])('decreases after %s', async (_name, applyChange) => {
    const scenario = await startWithVerifiedRide();
    const countBefore = await getRiderCount(scenario.server);

    await applyChange(scenario);

    expect([countBefore, await getRiderCount(scenario.server)]).toEqual([1, 0]);
  });
});
