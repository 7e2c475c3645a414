import { describe, expect, it } from 'vitest';
import { HOUR_MS, MINUTE_MS } from '../src/common/units.js';
import { DEFAULT_SPOT_FILTERS } from '../src/spots/spot-filters.js';
import { Entitlement } from '../src/subscription/entitlement.entity.js';
import { applyGrant } from '../src/subscription/grant-plan.command.js';
import { createInstallation, signIn, signUp, syncSpots } from './support/accounts.js';
import {
  addDevice,
  addRule,
  deleteRule,
  getAlerts,
  muteShip,
  OPEN_WATER,
  putRule,
  snoozeSpot,
  startAlertScenario,
} from './support/alerts.js';
import { getForecast } from './support/forecast.js';
import { addPlan, lapsePlan } from './support/subscription.js';

const MMSI = 366_000_001;

describe('lead times', () => {
  it('sends one push when the lead is reached', async () => {
    const { sender, injectShip, advanceMinutes } = await startAlertScenario();
    await injectShip(22.9);
    await advanceMinutes(25);
    expect(sender.messages).toMatchObject([
      {
        title: '3:24 PM PDT, in 20 min · Race Rocks',
        body: 'Quality 7 wake, about 1.4 ft, from Pacific Trial',
      },
    ]);
  });

  it('marks a wake that depends on a fork as possible', async () => {
    const { sender, injectShip } = await startAlertScenario({ rule: { leadMins: [45] } });
    await injectShip(44);
    expect(sender.messages).toMatchObject([
      { body: 'Possible · Quality 7 wake, about 1.4 ft, from Pacific Trial' },
    ]);
  });

  it("shifts the time by the spot's arrival offset", async () => {
    const { sender, injectShip } = await startAlertScenario({ spot: { arrivalOffsetMinutes: 4 } });
    await injectShip(15);
    expect(sender.messages).toMatchObject([{ title: expect.stringContaining('in 19 min') }]);
  });

  it('identifies the spot by its client-generated id', async () => {
    const { sender, spot, injectShip } = await startAlertScenario();
    await injectShip(15, { mmsi: MMSI });
    expect(sender.messages).toMatchObject([{ data: { spotId: spot.id, mmsi: MMSI } }]);
  });

  it('sends one push for each chosen lead', async () => {
    const { sender, injectShip, advanceMinutes } = await startAlertScenario({ rule: { leadMins: [5, 10] } });
    await injectShip(11.9);
    await advanceMinutes(12);
    expect(sender.messages.map(({ title }) => /in \d+ min/.exec(title)?.[0])).toEqual([
      'in 10 min',
      'in 5 min',
    ]);
  });

  it('sends one push, with the current countdown, for a ship first seen 12 min out with leads of 20, 30 and 45', async () => {
    const { sender, injectShip, advanceMinutes } = await startAlertScenario({
      rule: { leadMins: [20, 30, 45] },
    });
    await injectShip(12);
    await advanceMinutes(13);
    expect(sender.messages).toMatchObject([{ title: expect.stringContaining('in 12 min') }]);
  });

  it('sends one push for a ship first seen just outside a lead', async () => {
    const { sender, injectShip, advanceMinutes } = await startAlertScenario({ rule: { leadMins: [10, 20] } });
    await injectShip(10.4);
    await advanceMinutes(3);
    expect(sender.messages).toHaveLength(1);
  });

  it('does not repeat a push when the arrival drifts back across the lead', async () => {
    const { server, sender, spot, injectShip, advanceMinutes } = await startAlertScenario();
    const { passTimeMs } = await injectShip(19.5, { mmsi: MMSI });
    // The ship keeps its position and slows from 18 to 16 kn.
    const passInMinutes = (((passTimeMs - server.clock.timeMs) / MINUTE_MS) * 18) / 16;
    await injectShip(0, { mmsi: MMSI, sog: 16, passInMinutes, arrivalInMinutes: undefined });
    await advanceMinutes(1);
    const { body } = await server.http.get('/predictions').query({ lat: spot.lat, lon: spot.lon });
    expect(Date.parse(body.predictions[0].arrivalTime) - server.clock.timeMs).toBeGreaterThan(20 * MINUTE_MS);
    expect(body.predictions[0].quality).toBeGreaterThanOrEqual(5);

    await advanceMinutes(5);
    expect(sender.messages).toHaveLength(1);
  });

  it("sends a push for a ferry's second crossing", async () => {
    const { server, sender, injectShip, advanceMinutes } = await startAlertScenario();
    const ferry = { mmsi: MMSI, type: 'ferry', lengthM: 140, distanceM: 500 } as const;
    const { passTimeMs } = await injectShip(10, ferry);
    await advanceMinutes(20);
    // The ferry turns around where it is, and passes the spot on the other side of its hull.
    const passInMinutes = (server.clock.timeMs - passTimeMs) / MINUTE_MS;
    await injectShip(0, { ...ferry, cog: 270, distanceM: -500, passInMinutes, arrivalInMinutes: undefined });
    await advanceMinutes(15);
    expect(sender.messages).toMatchObject([{ data: { mmsi: MMSI } }, { data: { mmsi: MMSI } }]);
  });
});

describe('leads that count from the time to leave', () => {
  const rule = { countsFromLeaveTime: true, leadMins: [10] };

  it('sends one push, a lead before the travel time and the arrival window', async () => {
    const { sender, injectShip, advanceMinutes } = await startAlertScenario({
      rule,
      spot: { travelMinutes: 15 },
    });
    await injectShip(35);
    await advanceMinutes(30);
    expect(sender.messages).toMatchObject([
      {
        title: expect.stringMatching(/^Leave by 3:1\d PM PDT, in (9|10) min · Race Rocks$/),
        body: expect.stringMatching(/Quality 7 wake at 3:37 PM/),
      },
    ]);
  });

  it('sends nothing for a wake that the rider cannot reach', async () => {
    const { sender, injectShip } = await startAlertScenario({ rule, spot: { travelMinutes: 15 } });
    await injectShip(9);
    expect(sender.messages).toEqual([]);
  });

  it('counts from the arrival at a spot with no travel time', async () => {
    const { sender, injectShip } = await startAlertScenario({ rule });
    await injectShip(9);
    expect(sender.messages).toMatchObject([{ title: '3:11 PM PDT, in 9 min · Race Rocks' }]);
  });
});

describe('quiet hours', () => {
  it.each([
    ['before midnight', '2027-01-10T23:30-08:00', 'America/Los_Angeles', 0],
    ['after midnight', '2027-01-11T00:30-08:00', 'America/Los_Angeles', 0],
    ['after their end', '2027-01-11T06:31-08:00', 'America/Los_Angeles', 1],
    ['at 6:45 on the morning that clocks go forward', '2027-03-14T13:45Z', 'America/Los_Angeles', 1],
    ['at 5:45 on the morning that clocks go back', '2026-11-01T13:45Z', 'America/Los_Angeles', 0],
    ['at 9:30 PM in Vancouver in January', '2027-01-11T04:30Z', 'America/Vancouver', 0],
    ['at 6:45 AM in Vancouver in January', '2027-01-11T13:45Z', 'America/Vancouver', 1],
  ])('from 21:00 to 06:30, %s (%s, %s), allow %i pushes', async (_name, startTime, timeZone, pushCount) => {
    const rule = { quietStart: '21:00', quietEnd: '06:30', timeZone };
    const { sender, injectShip } = await startAlertScenario({ rule, startTime });
    await injectShip(15);
    expect(sender.messages).toHaveLength(pushCount);
  });

  it('replays nothing when they end', async () => {
    const { sender, injectShip, advanceMinutes } = await startAlertScenario({
      rule: { quietStart: '21:00', quietEnd: '06:30', leadMins: [5, 20] },
      startTime: '2027-01-11T06:28-08:00',
    });
    await injectShip(9.9);
    await advanceMinutes(10);
    expect(sender.messages).toMatchObject([{ title: expect.stringContaining('in 5 min') }]);
  });
});

describe('daily limit', () => {
  it('sends no push for a second ship', async () => {
    const { sender, injectShip } = await startAlertScenario({ rule: { dailyLimit: 1 } });
    await injectShip(15);
    await injectShip(18);
    expect(sender.messages).toHaveLength(1);
  });

  it("resets at midnight in the rule's zone", async () => {
    const { sender, injectShip, advanceMinutes } = await startAlertScenario({
      rule: { dailyLimit: 1, timeZone: 'America/Vancouver' },
      startTime: '2027-01-10T23:59-07:00',
    });
    await injectShip(15);
    await advanceMinutes(1);
    await injectShip(18);
    expect(sender.messages).toHaveLength(2);
  });

  it('counts each spot separately', async () => {
    const { server, sender, caller, injectShip } = await startAlertScenario({ rule: { dailyLimit: 1 } });
    await addRule(server, caller, { dailyLimit: 1 });
    await injectShip(15);
    expect(sender.messages).toHaveLength(2);
  });
});

describe('after alerts are turned off and on without an account', () => {
  async function startRestartedScenario(dailyLimit: number) {
    const scenario = await startAlertScenario({ rule: { dailyLimit } });
    const { server, caller, spot } = scenario;
    await scenario.injectShip(15);
    await deleteRule(server, caller, spot.id).expect(204);
    await putRule(server, caller, spot, { dailyLimit }).expect(204);
    return scenario;
  }

  it('does not repeat a push', async () => {
    const { sender, advanceMinutes } = await startRestartedScenario(6);
    await advanceMinutes(1);
    expect(sender.messages).toHaveLength(1);
  });

  it("keeps the day's count", async () => {
    const { sender, injectShip } = await startRestartedScenario(1);
    await injectShip(18);
    expect(sender.messages).toHaveLength(1);
  });

  it('sends to another rider whose spot has the same id', async () => {
    const { server, sender, spot, advanceMinutes } = await startRestartedScenario(1);
    const otherRider = await addPlan(server, await createInstallation(server));
    const token = await addDevice(server, otherRider);
    await addRule(server, otherRider, {}, { ...OPEN_WATER, id: spot.id });
    await advanceMinutes(1);
    expect(sender.messages[1]?.token).toBe(token);
  });
});

describe('suppression', () => {
  it('sends nothing for a wake below the minimum quality', async () => {
    const { sender, injectShip } = await startAlertScenario({ rule: { minQuality: 8 } });
    await injectShip(15);
    expect(sender.messages).toEqual([]);
  });

  it.each([
    ['an unsafe pass', { distanceM: 50 }],
    ['a ship of unknown size', { lengthM: null }],
  ])('sends nothing for %s', async (_name, ship) => {
    const { sender, injectShip } = await startAlertScenario({ rule: { minQuality: 1 } });
    await injectShip(15, ship);
    expect(sender.messages).toEqual([]);
  });

  it("applies the spot's filters", async () => {
    const filters = { ...DEFAULT_SPOT_FILTERS, direction: 'west' } as const;
    const { sender, injectShip } = await startAlertScenario({ spot: { filters } });
    await injectShip(15);
    await injectShip(15, { mmsi: MMSI, cog: 270 });
    expect(sender.messages).toMatchObject([{ data: { mmsi: MMSI } }]);
  });

  it('replays nothing when a snooze ends', async () => {
    const { server, sender, caller, spot, injectShip, advanceMinutes } = await startAlertScenario();
    await snoozeSpot(server, caller, spot.id, 2 * MINUTE_MS).expect(204);
    await injectShip(15);
    await injectShip(23, { mmsi: MMSI });
    await advanceMinutes(5);
    expect(sender.messages).toMatchObject([{ data: { mmsi: MMSI } }]);
  });

  it('mutes a ship at every spot of the rider', async () => {
    const { server, sender, caller, injectShip } = await startAlertScenario();
    await addRule(server, caller);
    await muteShip(server, caller, MMSI).expect(204);
    await injectShip(15, { mmsi: MMSI });
    expect(sender.messages).toEqual([]);
  });

  describe("while the spot's feed is delayed", () => {
    async function startDelayedScenario() {
      const scenario = await startAlertScenario();
      await scenario.injectShip(28);
      scenario.server.feed.startSilence();
      await scenario.advanceMinutes(10);
      return scenario;
    }

    it('sends nothing', async () => {
      expect((await startDelayedScenario()).sender.messages).toEqual([]);
    });

    it('defers the push until the feed resumes', async () => {
      const { server, sender, advanceMinutes } = await startDelayedScenario();
      server.feed.endSilence();
      await advanceMinutes(1);
      expect(sender.messages).toMatchObject([{ title: expect.stringContaining('in 17 min') }]);
    });
  });

  it('sends nothing for a wake that is due on water that was never heard', async () => {
    const { server, sender, caller, injectShip } = await startAlertScenario();
    // 11 km ahead of the ship, and far from the lanes, along which the fake feed has buoys.
    const unheardWater = { lat: 47, lon: -124.6 };
    await addRule(server, caller, { leadMins: [30] }, unheardWater);
    await injectShip(4, { lat: 46.9, lon: -124.6, cog: 0 });
    expect(await getForecast(server, unheardWater)).toMatchObject({
      isNeverHeard: true,
      predictions: [{ quality: 7 }],
    });
    expect(sender.messages).toEqual([]);
  });

  it('sends during a store outage over the end of the period', async () => {
    const { server, sender, injectShip } = await startAlertScenario();
    const periodEnd = new Date(server.clock.timeMs - MINUTE_MS);
    await server.dataSource.manager.updateAll(Entitlement, { expiresAt: periodEnd, verifyAt: periodEnd });
    await injectShip(15);
    expect(sender.messages).toHaveLength(1);
  });

  describe('during a lapse', () => {
    async function startLapsedScenario() {
      const scenario = await startAlertScenario();
      await lapsePlan(scenario.server, scenario.caller);
      await scenario.injectShip(15);
      await scenario.advanceMinutes(2);
      return scenario;
    }

    it('sends nothing', async () => {
      expect((await startLapsedScenario()).sender.messages).toEqual([]);
    });

    it('defers the push until a new plan starts', async () => {
      const { server, sender, caller, advanceMinutes } = await startLapsedScenario();
      await addPlan(server, caller, HOUR_MS);
      await advanceMinutes(1);
      expect(sender.messages).toMatchObject([{ title: expect.stringContaining('in 12 min') }]);
    });
  });
});

describe('accounts', () => {
  async function startSignedInScenario() {
    const scenario = await startAlertScenario();
    const user = await signUp(scenario.server, { installation: scenario.caller });
    await syncSpots(scenario.server, user, { spots: [scenario.spot] });
    return { ...scenario, user };
  }

  it('sends to every device on which the rider is signed in', async () => {
    const { server, sender, token, user, injectShip } = await startSignedInScenario();
    const tabletToken = await addDevice(server, await signIn(server, { handle: user.handle }));
    await injectShip(15);
    expect(sender.messages.map((message) => message.token).toSorted()).toEqual(
      [token, tabletToken].toSorted(),
    );
  });

  it("sends an installation's spot to that device only, under the plan of the account signed in there", async () => {
    const { server, sender, caller, token, injectShip } = await startAlertScenario();
    const { handle } = await signUp(server, { installation: caller });
    await addDevice(server, await addPlan(server, await signIn(server, { handle })));
    await lapsePlan(server, caller);
    await injectShip(15);
    expect(sender.messages).toMatchObject([{ token }]);
  });

  it("applies the account's grant", async () => {
    const { server, sender, caller, user, injectShip } = await startSignedInScenario();
    await lapsePlan(server, caller);
    await applyGrant(server.dataSource, server.clock, { handle: user.handle, plan: 'basic', dayCount: 1 });
    await injectShip(15);
    expect(sender.messages).toHaveLength(1);
  });

  it("applies the account's muted ships", async () => {
    const { server, sender, user, injectShip } = await startSignedInScenario();
    await muteShip(server, user, MMSI).expect(204);
    await injectShip(15, { mmsi: MMSI });
    expect(sender.messages).toEqual([]);
  });

  it('keeps a ship muted after sign-in', async () => {
    const { server, sender, caller, injectShip } = await startSignedInScenario();
    await muteShip(server, caller, MMSI).expect(204);
    await injectShip(15, { mmsi: MMSI });
    expect(sender.messages).toEqual([]);
  });

  it.each([
    ['sign-out', 'post', '/auth/signout'],
    ['deletion of the account', 'delete', '/account'],
  ] as const)("sends nothing for the account's rule after %s", async (_name, method, path) => {
    const { server, sender, user, injectShip } = await startSignedInScenario();
    await server.http[method](path).set(user.headers).expect(204);
    await injectShip(15);
    expect(sender.messages).toEqual([]);
  });
});

describe('after sign-out, with the rule stored again for the installation', () => {
  it('sends a push for the next ship only', async () => {
    const { server, sender, caller, spot, injectShip } = await startAlertScenario();
    const user = await signUp(server, { installation: caller });
    await syncSpots(server, user, { spots: [spot] });
    await injectShip(15, { mmsi: MMSI });
    await server.http.post('/auth/signout').set(user.headers).expect(204);
    await putRule(server, caller, spot).expect(204);
    await injectShip(18, { mmsi: MMSI + 1 });
    expect(sender.messages.map(({ data }) => data.mmsi)).toEqual([MMSI, MMSI + 1]);
  });
});

describe('GET /alerts', () => {
  it("reports the day's count, which resets at midnight in the rule's zone", async () => {
    const { server, caller, injectShip } = await startAlertScenario({ startTime: '2027-01-10T14:00-08:00' });
    await injectShip(15);
    expect((await getAlerts(server, caller)).rules).toMatchObject([
      { sentToday: { count: 1, resetTime: '2027-01-11T08:00:00.000Z' } },
    ]);
  });

  it('lists the wakes that an alert announced', async () => {
    const { server, sender, caller, spot, injectShip } = await startAlertScenario({
      rule: { dailyLimit: 1 },
    });
    await injectShip(15);
    await injectShip(18);
    expect((await getAlerts(server, caller)).alertedWakes).toEqual([
      { spotId: spot.id, predictionId: sender.messages[0]?.data.predictionId },
    ]);
  });
});
