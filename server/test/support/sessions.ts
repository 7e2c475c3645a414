import { randomUUID } from 'node:crypto';
import { range } from 'es-toolkit';
import { createBatches } from '../../dev/sessions/batches.js';
import { type Coordinate, getDestination } from '../../src/common/geometry.js';
import {
  HOUR_MS,
  METERS_PER_FOOT,
  METERS_PER_SECOND_PER_KNOT,
  MINUTE_MS,
  SECOND_MS,
} from '../../src/common/units.js';
import type { OwnSession, SessionEnd } from '../../src/sessions/sessions.schemas.js';
import type { BoatFix } from '../../src/sessions/track-statistics.js';
import { advanceFix, UNKNOWN_DETAILS, type VesselDetails } from '../../src/vessels/vessel.js';
import type { VesselTrack } from '../../src/vessels/vessel-history.js';
import { VesselRepository } from '../../src/vessels/vessel-repository.js';
import type { TrackPoint } from '../../src/wakes/track.js';
import type { Caller } from './accounts.js';
import { START_TIME_MS } from './manual-clock.js';
import type { TestServer } from './test-server.js';

export { createBatches };

/** In the Strait of Juan de Fuca, far from land. */
export const OPEN_WATER = { lat: 48.25, lon: -123.6 };
export const PASS_TIME_MS = START_TIME_MS - 8 * HOUR_MS;
export const SHIP_MMSI = 366_000_777;
const SHIP_BEAM_M = 42;

interface BoatOptions {
  /** Where the boat is at `PASS_TIME_MS`. */
  position?: Coordinate;
  speedKn?: number;
  courseDeg?: number;
  /** Seconds from `PASS_TIME_MS`. */
  fromS?: number;
  toS?: number;
}

/** Returns a straight track at 1 Hz. By default the boat lies still from 5 min before the pass to 5 min after. */
export function createBoatTrack({
  position = OPEN_WATER,
  speedKn = 0,
  courseDeg = 0,
  fromS = -300,
  toS = 300,
}: BoatOptions = {}): TrackPoint[] {
  return range(fromS, toS + 1).map((offsetS) => ({
    ...getDestination(position, speedKn * METERS_PER_SECOND_PER_KNOT * offsetS, courseDeg),
    timeMs: PASS_TIME_MS + offsetS * SECOND_MS,
    speedKn,
  }));
}

export interface ShipOptions extends Partial<VesselDetails> {
  mmsi?: number;
  /** From the ship's side to `OPEN_WATER`, which lies to its east. */
  clearanceFt?: number;
  sog?: number;
  passTimeMs?: number;
}

/** Returns the recorded track of a northbound ship, by default of 300 m at 18 kn and passing 400 ft off. */
export function createShipTrack({
  clearanceFt = 400,
  sog = 18,
  passTimeMs = PASS_TIME_MS,
  ...details
}: ShipOptions = {}): VesselTrack {
  const passPoint = getDestination(OPEN_WATER, clearanceFt * METERS_PER_FOOT + SHIP_BEAM_M / 2, 270);
  const passFix = { ...passPoint, timeMs: passTimeMs, sog, cog: 0, heading: 0 };
  const fixTimesMs = range(passTimeMs - 15 * MINUTE_MS, passTimeMs + 15 * MINUTE_MS, 30 * SECOND_MS);
  return {
    ...UNKNOWN_DETAILS,
    mmsi: SHIP_MMSI,
    name: 'PACIFIC TRIAL',
    type: 'cargo',
    lengthM: 300,
    beamM: SHIP_BEAM_M,
    ...details,
    fixes: fixTimesMs.map((timeMs) => ({ ...passFix, ...advanceFix(passFix, timeMs), timeMs })),
  };
}

export async function addShipHistory(
  { app }: TestServer,
  { fixes, ...details }: VesselTrack = createShipTrack(),
) {
  await app.get(VesselRepository).saveChanges({
    vessels: [{ ...details, ...fixes.at(-1)! }],
    fixes: fixes.map((fix) => ({ ...fix, mmsi: details.mmsi })),
  });
}

/** Sends every batch of `fixes` and returns the batch count. */
export async function sendBatches(
  { http }: Pick<TestServer, 'http'>,
  user: Caller,
  id: string,
  fixes: BoatFix[],
) {
  const batches = createBatches(id, fixes);
  for (const batch of batches) await http.post('/sessions').set(user.headers).send(batch).expect(200);
  return batches.length;
}

export function endSession({ http }: Pick<TestServer, 'http'>, user: Caller, id: string, batchCount = 1) {
  return http.post(`/sessions/${id}/end`).set(user.headers).send({ batchCount });
}

export async function uploadSession(
  server: TestServer,
  user: Caller,
  fixes: BoatFix[] = createBoatTrack(),
  id: string = randomUUID(),
): Promise<OwnSession> {
  const batchCount = await sendBatches(server, user, id, fixes);
  return (await endSession(server, user, id, batchCount).expect(200)).body;
}

/** Uploads `fixes` with the optional fields of the request that ends a session. */
export async function uploadSessionWith(
  server: TestServer,
  user: Caller,
  fixes: BoatFix[],
  end: Partial<SessionEnd>,
): Promise<OwnSession> {
  const id = randomUUID();
  const batchCount = await sendBatches(server, user, id, fixes);
  const request = server.http.post(`/sessions/${id}/end`).set(user.headers);
  return (await request.send({ batchCount, ...end }).expect(200)).body;
}

/** Uploads a session that lies still while one ship passes. */
export async function addSessionWithWake(server: TestServer, user: Caller, ship: ShipOptions = {}) {
  await addShipHistory(server, createShipTrack(ship));
  const session = await uploadSession(server, user);
  return { session, wake: session.wakes[0]! };
}

export function tickWake(
  { http }: TestServer,
  user: Caller,
  wakeId: string,
  body: object = { rodeIt: true },
) {
  return http.post(`/wakes/${wakeId}/tick`).set(user.headers).send(body);
}

export function setPublic({ http }: TestServer, user: Caller, id: string, isPublic = true) {
  return http.patch(`/sessions/${id}`).set(user.headers).send({ public: isPublic }).expect(200);
}

export async function getRiderCount({ http }: TestServer): Promise<number> {
  return (await http.get(`/vessels/${SHIP_MMSI}/riders`).expect(200)).body.riderCount;
}
