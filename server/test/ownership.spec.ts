import { readFileSync } from 'node:fs';
import { describe, expect, it } from 'vitest';
import { FakeStore } from '../dev/billing/fake-store.js';
import { type Caller, createInstallation, signUp } from './support/accounts.js';
import { muteShip, putRule, snoozeSpot } from './support/alerts.js';
import { ManualClock } from './support/manual-clock.js';
import {
  createAnonymousOwner,
  createUserOwner,
  findRowsContaining,
  MUTED_MMSI,
  PRIVATE_TEXT,
  type UserOwner,
} from './support/owned-data.js';
import { createBatches, createBoatTrack } from './support/sessions.js';
import { addPlan } from './support/subscription.js';
import { startTestServer, type TestServer } from './support/test-server.js';

type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';

interface Scenario {
  server: TestServer;
  store: FakeStore;
  caller: Caller;
  owner: UserOwner;
  /** The user's spot, then the signed-out installation'scenario. */
  spot: UserOwner['spot'];
}

interface RouteCase {
  /** Sends a valid request that names the owner's ids wherever the route takes any. */
  send: (scenario: Scenario) => Promise<{ status: number; text: string }>;
  /** For another user, and for another installation without an account. Both have a plan. */
  statuses: [user: number, anonymous: number];
}

function request({ server, caller }: Scenario, method: Method, path: string, body?: object) {
  return server.http[method](path).set(caller.headers).send(body);
}

/** Routes that need no token and take no id of stored data. */
const OPEN_ROUTES = [
  'POST /installations',
  'POST /auth/signup',
  'POST /auth/signin',
  'POST /usage',
  'GET /health',
  'GET /vessels',
  'GET /predicted-routes/{mmsi}',
  'GET /ferries',
  'GET /ferries/{mmsi}/sailings',
  'GET /shoreline',
  'GET /lanes',
  'GET /places',
  'GET /places/nearest',
  'GET /places/towns',
  'GET /tides',
  'GET /tides/stations',
  'GET /wind',
  'GET /vessels/{mmsi}/riders',
];

const ROUTE_CASES: Record<string, RouteCase> = {
  'POST /auth/signout': {
    send: (scenario) => request(scenario, 'post', '/auth/signout'),
    statuses: [204, 204],
  },
  'GET /account': { send: (scenario) => request(scenario, 'get', '/account'), statuses: [200, 401] },
  'DELETE /account': { send: (scenario) => request(scenario, 'delete', '/account'), statuses: [204, 401] },
  'GET /spots': { send: (scenario) => request(scenario, 'get', '/spots'), statuses: [200, 401] },
  'PUT /spots': {
    async send(scenario) {
      const { id } = scenario.spot;
      await request(scenario, 'put', '/spots', {
        spots: [{ ...scenario.spot, name: 'Mine' }],
        updates: [{ id, name: 'Ours' }],
      });
      return request(scenario, 'put', '/spots', { deletedIds: [id], orderedIds: [id] });
    },
    statuses: [200, 401],
  },
  'GET /predictions': {
    send: (scenario) => request(scenario, 'get', `/predictions?spotId=${scenario.spot.id}`),
    statuses: [404, 404],
  },
  'GET /predictions/recent': {
    send: (scenario) => request(scenario, 'get', `/predictions/recent?spotId=${scenario.spot.id}`),
    statuses: [404, 404],
  },
  'GET /ratings': { send: (scenario) => request(scenario, 'get', '/ratings'), statuses: [200, 401] },
  'POST /ratings': {
    send: (scenario) =>
      request(scenario, 'post', '/ratings', { ...scenario.owner.rating, spotId: scenario.spot.id }),
    statuses: [404, 401],
  },
  'POST /feedback': {
    send: (scenario) =>
      request(scenario, 'post', '/feedback', { id: scenario.owner.feedback.id, text: 'Replaced' }),
    statuses: [204, 204],
  },
  'GET /subscription': {
    send: (scenario) => request(scenario, 'get', '/subscription'),
    statuses: [200, 200],
  },
  'POST /subscription/receipts': {
    send: (scenario) =>
      request(scenario, 'post', '/subscription/receipts', {
        receipt: scenario.store.createReceipt('patron'),
      }),
    statuses: [200, 200],
  },
  'GET /alerts': { send: (scenario) => request(scenario, 'get', '/alerts'), statuses: [200, 200] },
  'PUT /alerts/rules/{spotId}': {
    send: (scenario) =>
      putRule(scenario.server, scenario.caller, { ...scenario.spot, name: 'Mine' }, { minQuality: 10 }),
    statuses: [204, 204],
  },
  'DELETE /alerts/rules/{spotId}': {
    send: (scenario) => request(scenario, 'delete', `/alerts/rules/${scenario.spot.id}`),
    statuses: [204, 204],
  },
  'PUT /alerts/rules/{spotId}/snooze': {
    send: (scenario) => snoozeSpot(scenario.server, scenario.caller, scenario.spot.id, 60_000),
    statuses: [404, 404],
  },
  'PUT /alerts/muted-ships/{mmsi}': {
    send: (scenario) => muteShip(scenario.server, scenario.caller, MUTED_MMSI),
    statuses: [204, 204],
  },
  'DELETE /alerts/muted-ships/{mmsi}': {
    send: (scenario) => request(scenario, 'delete', `/alerts/muted-ships/${MUTED_MMSI}`),
    statuses: [204, 204],
  },
  'PUT /alerts/device': {
    send: (scenario) =>
      request(scenario, 'put', '/alerts/device', { token: 'ExpoPushToken[other]', heightUnit: 'm' }),
    statuses: [204, 204],
  },
  'POST /sessions': {
    send: (scenario) =>
      request(scenario, 'post', '/sessions', {
        ...createBatches(scenario.owner.session.id, createBoatTrack())[0],
        batchIndex: 1,
      }),
    statuses: [404, 401],
  },
  'POST /sessions/{id}/end': {
    send: (scenario) =>
      request(scenario, 'post', `/sessions/${scenario.owner.session.id}/end`, { batchCount: 1 }),
    statuses: [404, 401],
  },
  'GET /sessions': { send: (scenario) => request(scenario, 'get', '/sessions'), statuses: [200, 401] },
  'GET /sessions/{id}': {
    send: (scenario) => request(scenario, 'get', `/sessions/${scenario.owner.session.id}`),
    statuses: [404, 401],
  },
  'GET /sessions/{id}/batches/{batchIndex}': {
    send: (scenario) => request(scenario, 'get', `/sessions/${scenario.owner.session.id}/batches/0`),
    statuses: [404, 401],
  },
  'PATCH /sessions/{id}': {
    send: (scenario) =>
      request(scenario, 'patch', `/sessions/${scenario.owner.session.id}`, { public: true }),
    statuses: [404, 401],
  },
  'DELETE /sessions/{id}': {
    send: (scenario) => request(scenario, 'delete', `/sessions/${scenario.owner.session.id}`),
    statuses: [404, 401],
  },
  'POST /wakes/{id}/tick': {
    send: (scenario) => request(scenario, 'post', `/wakes/${scenario.owner.wake.id}/tick`, { rodeIt: true }),
    statuses: [404, 401],
  },
  'GET /public-sessions': {
    send: (scenario) => request(scenario, 'get', '/public-sessions'),
    statuses: [200, 200],
  },
  'GET /public-sessions/{id}': {
    send: (scenario) => request(scenario, 'get', `/public-sessions/${scenario.owner.session.id}`),
    statuses: [404, 404],
  },
  'GET /on-water/traffic': {
    send: (scenario) => request(scenario, 'get', '/on-water/traffic?lat=48.25&lon=-123.6'),
    statuses: [200, 200],
  },
};

const { paths }: { paths: Record<string, Record<Method, { security?: object[] }>> } = JSON.parse(
  readFileSync(new URL('../openapi.json', import.meta.url), 'utf8'),
);
const DOCUMENTED_ROUTES = Object.entries(paths).flatMap(([path, operations]) =>
  Object.entries(operations).map(([method, { security }]) => ({
    name: `${method.toUpperCase()} ${path}`,
    method: method as Method,
    path,
    isPublic: security !== undefined,
  })),
);

async function startWithOwners() {
  const clock = new ManualClock();
  const store = new FakeStore(clock);
  const server = await startTestServer({ clock, adapters: { receiptVerifier: store } });
  const owner = await createUserOwner(server);
  const anonymousOwner = await createAnonymousOwner(server);
  const rowKeys = [...owner.rowKeys, owner.installationId, ...anonymousOwner.rowKeys];
  return { server, store, owner, spots: [owner.spot, anonymousOwner.spot], rowKeys };
}

describe('the route table', () => {
  it('has every route of the OpenAPI file', () => {
    const listedNames = [...OPEN_ROUTES, ...Object.keys(ROUTE_CASES)];

    expect(listedNames.toSorted()).toEqual(DOCUMENTED_ROUTES.map(({ name }) => name).toSorted());
  });

  it('lists only public routes as open', () => {
    expect(DOCUMENTED_ROUTES.filter(({ name, isPublic }) => OPEN_ROUTES.includes(name) && !isPublic)).toEqual(
      [],
    );
  });
});

it.each([
  ['no token', {}],
  ['an unknown token', { authorization: 'Bearer unknown' }],
])('answers 401 to %s on every route that is not public', async (_name, headers) => {
  const { http } = await startTestServer();

  for (const { name, method, path } of DOCUMENTED_ROUTES.filter(({ isPublic }) => !isPublic)) {
    const { status } = await http[method](path.replaceAll(/{\w+}/g, '1')).set(headers);
    expect({ name, status }).toEqual({ name, status: 401 });
  }
});

it.each(Object.entries(ROUTE_CASES))(
  "%s neither reads nor changes another caller's data",
  async (_name, route) => {
    const { server, store, owner, spots, rowKeys } = await startWithOwners();
    const rowsBefore = await findRowsContaining(server, rowKeys);

    for (const spot of spots) {
      const callers = [await signUp(server), await createInstallation(server)];
      for (const [index, caller] of callers.entries()) {
        const { status, text } = await route.send({
          server,
          store,
          owner,
          spot,
          caller: await addPlan(server, caller),
        });
        expect({ status, text }).toEqual({
          status: route.statuses[index],
          text: expect.not.stringContaining(PRIVATE_TEXT),
        });
        expect([owner.spot.id, ...rowKeys].filter((key) => text.includes(key))).toEqual([]);
      }
    }

    expect(await findRowsContaining(server, rowKeys)).toEqual(rowsBefore);
  },
);
