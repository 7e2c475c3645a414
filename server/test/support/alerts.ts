import { randomUUID } from 'node:crypto';
import PgBoss from 'pg-boss';
import type { ShipRequest } from '../../dev/feed/injected-ship.js';
import { FakePushSender } from '../../dev/push/fake-push-sender.js';
import type { AlertsResponse, RuleRequest } from '../../src/alerts/alerts.schemas.js';
import { MINUTE_MS } from '../../src/common/units.js';
import type { SpotInput } from '../../src/spots/spots.schemas.js';
import { type Caller, createInstallation, createSpotInput } from './accounts.js';
import { startTestServerWithFeed } from './feed.js';
import { ManualClock } from './manual-clock.js';
import { addPlan } from './subscription.js';
import type { TestServer } from './test-server.js';

/** Mid-strait, so that no land stops a ship that sails east or west for an hour. */
export const OPEN_WATER = { lat: 48.25, lon: -123.6 };

type RuleOverrides = Partial<Omit<RuleRequest, 'spot'>>;

export function putRule(server: TestServer, caller: Caller, spot: SpotInput, overrides: object = {}) {
  return server.http
    .put(`/alerts/rules/${spot.id}`)
    .set(caller.headers)
    .send({
      spot,
      minQuality: 5,
      leadMins: [20],
      quietStart: null,
      quietEnd: null,
      dailyLimit: 6,
      timeZone: 'America/Los_Angeles',
      ...overrides,
    });
}

export function patchRule(server: TestServer, caller: Caller, spotId: string, changes: object) {
  return server.http.patch(`/alerts/rules/${spotId}`).set(caller.headers).send(changes);
}

export function deleteRule(server: TestServer, caller: Caller, spotId: string) {
  return server.http.delete(`/alerts/rules/${spotId}`).set(caller.headers);
}

/** pg-boss expires a fetched job by the database's clock, which tests do not control. */
export async function expirePushJobs({ app, dataSource }: TestServer) {
  await dataSource.query(`UPDATE pgboss.job SET started_on = started_on - interval '1 minute'`);
  await app.get(PgBoss).maintain();
}

export async function addRule(
  server: TestServer,
  caller: Caller,
  rule: RuleOverrides = {},
  spotOverrides: Partial<SpotInput> = {},
) {
  const spot = createSpotInput({ name: 'Race Rocks', ...OPEN_WATER, ...spotOverrides });
  await putRule(server, caller, spot, rule).expect(204);
  return spot;
}

/** Returns the device's push token. */
export async function addDevice(
  server: TestServer,
  caller: Caller,
  token = `ExpoPushToken[${randomUUID()}]`,
) {
  await server.http.put('/alerts/device').set(caller.headers).send({ token, heightUnit: 'ft' }).expect(204);
  return token;
}

export function muteShip(
  server: TestServer,
  caller: Caller,
  mmsi: number,
  name: string | null = 'Gulf Spirit',
) {
  return server.http.put(`/alerts/muted-ships/${mmsi}`).set(caller.headers).send({ name });
}

export function snoozeSpot(server: TestServer, caller: Caller, spotId: string, durationMs: number) {
  const snoozeUntil = new Date(server.clock.timeMs + durationMs).toISOString();
  return server.http.put(`/alerts/rules/${spotId}/snooze`).set(caller.headers).send({ snoozeUntil });
}

export async function getAlerts(server: TestServer, caller: Caller): Promise<AlertsResponse> {
  return (await server.http.get('/alerts').set(caller.headers).expect(200)).body;
}

interface AlertScenarioOptions {
  rule?: RuleOverrides;
  spot?: Partial<SpotInput>;
  /** ISO 8601. */
  startTime?: string;
}

/** Starts a server on a live feed, with one subscriber who has no account, one device and one rule. */
export async function startAlertScenario({
  rule,
  spot: spotOverrides,
  startTime,
}: AlertScenarioOptions = {}) {
  const sender = new FakePushSender();
  const clock = new ManualClock(startTime ? Date.parse(startTime) : undefined);
  const server = await startTestServerWithFeed({ clock, adapters: { pushSender: sender } });
  const caller = await addPlan(server, await createInstallation(server));
  const token = await addDevice(server, caller);
  const spot = await addRule(server, caller, rule, spotOverrides);
  return {
    server,
    sender,
    caller,
    token,
    spot,
    /** Adds an eastbound ship whose wake, of quality 7, reaches the spot after `arrivalInMinutes`. */
    injectShip: (arrivalInMinutes: number, overrides: Partial<ShipRequest> = {}) =>
      server.injectShip({ ...OPEN_WATER, cog: 90, distanceM: 1000, arrivalInMinutes, ...overrides }),
    /** Runs a cycle each minute. */
    async advanceMinutes(minuteCount: number) {
      for (let minute = 0; minute < minuteCount; minute++) await server.advanceClock(MINUTE_MS);
    },
  };
}
