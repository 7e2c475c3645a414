import { readFileSync } from 'node:fs';
import { describe, expect, it } from 'vitest';
import { FakeStore } from '../dev/billing/fake-store.js';
import { type Caller, createInstallation, PASSWORD, signUp } from './support/accounts.js';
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
  /** The user's spot, then the signed-out installation's. */
  spot: UserOwner['spot'];
}

interface RouteCase {
  /** Sends a valid request that names the owner's ids wherever the route takes any. */
  sendRequests: (scenario: Scenario) => Promise<{ status: number; text: string }>;
  /** For another user, and for another installation without an account. Both have a plan. */
  statuses: [user: number, anonymous: number];
}

function sendRequest({ server, caller }: Scenario, method: Method, path: string, body?: object) {
  return server.http[method](path).set(caller.headers).send(body);
}

/** Routes that need no token and take no id of stored data. */
const OPEN_ROUTES = [
  'POST /installations',
  'POST /auth/signup',
  'POST /auth/signin',
  'POST /usage',
  'GET /health',
  'GET /health/live',
  'GET /vessels',
  'GET /vessels/feed',
  'GET /vessels/{mmsi}/voyage',
  'GET /wake-model',
  'GET /predicted-routes/{mmsi}',
  'GET /forecast-accuracy',
  'GET /ferries',
  'GET /ferries/{mmsi}/sailings',
  'GET /shoreline',
  'GET /lanes',
  'GET /places',
  'GET /places/nearest',
  'GET /places/landmarks',
  'GET /places/towns',
  'GET /tides',
  'GET /tides/stations',
  'GET /wind',
  'GET /vessels/{mmsi}/riders',
];

const ROUTE_CASES: Record<string, RouteCase> = {
  'POST /auth/signout': {
    sendRequests: (scenario) => sendRequest(scenario, 'post', '/auth/signout'),
    statuses: [204, 204],
  },
  'GET /account': {
    sendRequests: (scenario) => sendRequest(scenario, 'get', '/account'),
    statuses: [200, 401],
  },
  'GET /accounts/{id}/status': {
    sendRequests: (scenario) => sendRequest(scenario, 'get', `/accounts/${scenario.owner.userId}/status`),
    statuses: [200, 200],
  },
  'PUT /account/password': {
    sendRequests: (scenario) =>
      sendRequest(scenario, 'put', '/account/password', {
        currentPassword: PASSWORD,
        newPassword: 'another one',
      }),
    statuses: [204, 401],
  },
  'DELETE /account': {
    sendRequests: (scenario) => sendRequest(scenario, 'delete', '/account'),
    statuses: [204, 401],
  },
  'GET /spots': { sendRequests: (scenario) => sendRequest(scenario, 'get', '/spots'), statuses: [200, 401] },
  'PUT /spots': {
    async sendRequests(scenario) {
      const { id } = scenario.spot;
      await sendRequest(scenario, 'put', '/spots', {
        spots: [{ ...scenario.spot, name: 'Mine' }],
        updates: [{ id, name: 'Ours' }],
      });
      return sendRequest(scenario, 'put', '/spots', { deletedIds: [id], orderedIds: [id] });
    },
    statuses: [200, 401],
  },
  'GET /predictions': {
    sendRequests: (scenario) => sendRequest(scenario, 'get', `/predictions?spotId=${scenario.spot.id}`),
    statuses: [404, 404],
  },
  'GET /predictions/recent': {
    sendRequests: (scenario) =>
      sendRequest(scenario, 'get', `/predictions/recent?spotId=${scenario.spot.id}`),
    statuses: [404, 404],
  },
  'GET /weekly-forecast': {
    sendRequests: (scenario) => sendRequest(scenario, 'get', `/weekly-forecast?spotId=${scenario.spot.id}`),
    statuses: [404, 404],
  },
  'GET /ratings': {
    sendRequests: (scenario) => sendRequest(scenario, 'get', '/ratings'),
    statuses: [200, 401],
  },
  'GET /ratings/patterns': {
    sendRequests: (scenario) => sendRequest(scenario, 'get', '/ratings/patterns'),
    statuses: [200, 401],
  },
  'POST /ratings/resets': {
    sendRequests: (scenario) =>
      sendRequest(scenario, 'post', '/ratings/resets', {
        spotId: scenario.spot.id,
        field: 'correction',
        createdAt: scenario.owner.rating.createdAt,
      }),
    statuses: [404, 401],
  },
  'POST /ratings': {
    sendRequests: (scenario) =>
      sendRequest(scenario, 'post', '/ratings', { ...scenario.owner.rating, spotId: scenario.spot.id }),
    statuses: [404, 401],
  },
  'POST /feedback': {
    sendRequests: (scenario) =>
      sendRequest(scenario, 'post', '/feedback', { id: scenario.owner.feedback.id, text: 'Replaced' }),
    statuses: [204, 204],
  },
  'GET /subscription': {
    sendRequests: (scenario) => sendRequest(scenario, 'get', '/subscription'),
    statuses: [200, 200],
  },
  'POST /subscription/receipts': {
    sendRequests: (scenario) =>
      sendRequest(scenario, 'post', '/subscription/receipts', {
        receipt: scenario.store.createReceipt('patron'),
      }),
    statuses: [200, 200],
  },
  'GET /alerts': {
    sendRequests: (scenario) => sendRequest(scenario, 'get', '/alerts'),
    statuses: [200, 200],
  },
  'PUT /alerts/rules/{spotId}': {
    sendRequests: (scenario) =>
      putRule(scenario.server, scenario.caller, { ...scenario.spot, name: 'Mine' }, { minQuality: 10 }),
    statuses: [204, 204],
  },
  'PATCH /alerts/rules/{spotId}': {
    sendRequests: (scenario) =>
      sendRequest(scenario, 'patch', `/alerts/rules/${scenario.spot.id}`, { minQuality: 10 }),
    statuses: [404, 404],
  },
  'DELETE /alerts/rules/{spotId}': {
    sendRequests: (scenario) => sendRequest(scenario, 'delete', `/alerts/rules/${scenario.spot.id}`),
    statuses: [204, 204],
  },
  'PUT /alerts/rules/{spotId}/snooze': {
    sendRequests: (scenario) => snoozeSpot(scenario.server, scenario.caller, scenario.spot.id, 60_000),
    statuses: [404, 404],
  },
  'PUT /alerts/muted-ships/{mmsi}': {
    sendRequests: (scenario) => muteShip(scenario.server, scenario.caller, MUTED_MMSI),
    statuses: [204, 204],
  },
  'DELETE /alerts/muted-ships/{mmsi}': {
    sendRequests: (scenario) => sendRequest(scenario, 'delete', `/alerts/muted-ships/${MUTED_MMSI}`),
    statuses: [204, 204],
  },
  'PUT /alerts/device': {
    sendRequests: (scenario) =>
      sendRequest(scenario, 'put', '/alerts/device', { token: 'ExpoPushToken[other]', heightUnit: 'm' }),
    statuses: [204, 204],
  },
  'POST /sessions': {
    sendRequests: (scenario) =>
      sendRequest(scenario, 'post', '/sessions', {
        ...createBatches(scenario.owner.session.id, createBoatTrack())[0],
        batchIndex: 1,
      }),
    statuses: [404, 401],
  },
  'POST /sessions/{id}/end': {
    sendRequests: (scenario) =>
      sendRequest(scenario, 'post', `/sessions/${scenario.owner.session.id}/end`, { batchCount: 1 }),
    statuses: [404, 401],
  },
  'GET /sessions': {
    sendRequests: (scenario) => sendRequest(scenario, 'get', '/sessions'),
    statuses: [200, 401],
  },
  'GET /sessions/{id}': {
    sendRequests: (scenario) => sendRequest(scenario, 'get', `/sessions/${scenario.owner.session.id}`),
    statuses: [404, 401],
  },
  'GET /sessions/{id}/batches/{batchIndex}': {
    sendRequests: (scenario) =>
      sendRequest(scenario, 'get', `/sessions/${scenario.owner.session.id}/batches/0`),
    statuses: [404, 401],
  },
  'PATCH /sessions/{id}': {
    sendRequests: (scenario) =>
      sendRequest(scenario, 'patch', `/sessions/${scenario.owner.session.id}`, { public: true }),
    statuses: [404, 401],
  },
  'DELETE /sessions/{id}': {
    sendRequests: (scenario) => sendRequest(scenario, 'delete', `/sessions/${scenario.owner.session.id}`),
    statuses: [404, 401],
  },
  'POST /wakes/{id}/tick': {
    sendRequests: (scenario) =>
      sendRequest(scenario, 'post', `/wakes/${scenario.owner.wake.id}/tick`, { rodeIt: true }),
    statuses: [404, 401],
  },
  'GET /public-sessions': {
    sendRequests: (scenario) => sendRequest(scenario, 'get', '/public-sessions'),
    statuses: [200, 200],
  },
  'GET /public-sessions/{id}': {
    sendRequests: (scenario) => sendRequest(scenario, 'get', `/public-sessions/${scenario.owner.session.id}`),
    statuses: [404, 404],
  },
  'POST /public-sessions/{id}/reports': {
    sendRequests: (scenario) =>
      sendRequest(scenario, 'post', `/public-sessions/${scenario.owner.session.id}/reports`, {
        reason: 'fake',
      }),
    statuses: [404, 404],
  },
  'GET /on-water/traffic': {
    sendRequests: (scenario) => sendRequest(scenario, 'get', '/on-water/traffic?lat=48.25&lon=-123.6'),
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

describe.each(Object.entries(ROUTE_CASES))('%s, called by others', (_name, route) => {
  /** Calls the route for each of the owners' spots, as a new user and as a new installation. */
  async function callAsOthers({ server, store, owner, spots }: Awaited<ReturnType<typeof startWithOwners>>) {
    const responses = [];
    for (const spot of spots) {
      for (const caller of [await signUp(server), await createInstallation(server)]) {
        await addPlan(server, caller);
        responses.push(await route.sendRequests({ server, store, owner, spot, caller }));
      }
    }
    return responses;
  }

  it("reveals none of the owner's data", async () => {
    const owners = await startWithOwners();

    const responses = await callAsOthers(owners);

    const privateTexts = [PRIVATE_TEXT, owners.owner.spot.id, ...owners.rowKeys];
    expect(responses.map(({ status }) => status)).toEqual([...route.statuses, ...route.statuses]);
    expect(privateTexts.filter((key) => responses.some(({ text }) => text.includes(key)))).toEqual([]);
  });

  it("changes none of the owner's rows", async () => {
    const owners = await startWithOwners();
    const rowsBefore = await findRowsContaining(owners.server, owners.rowKeys);

    await callAsOthers(owners);

    expect(await findRowsContaining(owners.server, owners.rowKeys)).toEqual(rowsBefore);
  });
});
