import { randomUUID } from 'node:crypto';
import { TokenService } from '../../src/accounts/token.service.js';
import { DEFAULT_SPOT_FILTERS } from '../../src/spots/spot-filters.js';
import type { SpotChanges, SpotInput, SpotSyncResult } from '../../src/spots/spots.schemas.js';
import type { TestServer } from './test-server.js';

export const PASSWORD = 'correct horse battery';

async function createCaller({ app }: TestServer, token: string) {
  const headers = { authorization: `Bearer ${token}` };
  const principal = await app.get(TokenService).getPrincipal(headers.authorization);
  return { ...principal, principal, token, headers };
}

/** A device with a token. Send a request as it with `.set(caller.headers)`. */
export type Caller = Awaited<ReturnType<typeof createCaller>>;

export async function createInstallation(server: TestServer) {
  const { body } = await server.http.post('/installations').expect(201);
  return createCaller(server, body.token);
}

interface SignInOptions {
  handle?: string;
  /** The device to sign in on. The default is a new one. */
  installation?: Caller;
}

async function authenticate(server: TestServer, path: string, options: SignInOptions) {
  const { handle = `rider_${randomUUID().slice(0, 8)}`, installation } = options;
  const response = await server.http
    .post(path)
    .set(installation?.headers ?? {})
    .send({ handle, password: PASSWORD });
  if (!response.ok) throw new Error(`POST ${path} returned ${response.status}: ${response.text}`);
  return {
    ...(await createCaller(server, response.body.token)),
    userId: String(response.body.user.id),
    handle,
  };
}

export function signUp(server: TestServer, options: SignInOptions = {}) {
  return authenticate(server, '/auth/signup', options);
}

export function signIn(server: TestServer, options: SignInOptions & { handle: string }) {
  return authenticate(server, '/auth/signin', options);
}

export function createSpotInput(overrides: Partial<SpotInput> = {}): SpotInput {
  return {
    id: randomUUID(),
    name: 'Meadow Point',
    lat: 47.694,
    lon: -122.406,
    source: 'pin',
    tideStationId: null,
    correction: 1,
    filters: DEFAULT_SPOT_FILTERS,
    ...overrides,
  };
}

export async function syncSpots(
  server: TestServer,
  user: Caller,
  changes: SpotChanges = {},
): Promise<SpotSyncResult> {
  return (await server.http.put('/spots').set(user.headers).send(changes).expect(200)).body;
}

/** Adds a spot to a signed-in user's account. */
export async function addSpot(server: TestServer, user: Caller, overrides: Partial<SpotInput> = {}) {
  const spot = createSpotInput(overrides);
  await syncSpots(server, user, { spots: [spot] });
  return spot;
}
