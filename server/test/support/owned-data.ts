import { randomUUID } from 'node:crypto';
import { SpotsService } from '../../src/spots/spots.service.js';
import { type Caller, createInstallation, signUp } from './accounts.js';
import { addDevice, addRule, muteShip } from './alerts.js';
import { createRatingInput } from './ratings.js';
import { addSessionWithWake } from './sessions.js';
import { addPlan } from './subscription.js';
import type { TestServer } from './test-server.js';

/** Part of every name and text that the owners store, so that a leak shows in a response. */
export const PRIVATE_TEXT = 'Confidential';
export const MUTED_MMSI = 366_000_123;

async function addAlerts(server: TestServer, caller: Caller) {
  await addPlan(server, caller);
  await addDevice(server, caller);
  await muteShip(server, caller, MUTED_MMSI, `${PRIVATE_TEXT} Star`).expect(204);
  const spot = await addRule(server, caller, {}, { name: `${PRIVATE_TEXT} Cove` });
  const spotRow = await server.app.get(SpotsService).getOwnedSpot(caller, spot.id);
  return { ...caller, spot, spotRowId: spotRow.id };
}

/** Returns a signed-out installation that has stored everything it can. */
export async function createAnonymousOwner(server: TestServer) {
  const owner = await addAlerts(server, await createInstallation(server));
  return { ...owner, rowKeys: [owner.installationId, owner.spotRowId] };
}

/** Returns a user who has stored everything a user can. `rowKeys` are the ids by which rows refer to them. */
export async function createUserOwner(server: TestServer) {
  const user = await signUp(server, { handle: `${PRIVATE_TEXT}_kai` });
  const owner = await addAlerts(server, user);
  const rating = createRatingInput(owner.spot.id, { vesselName: `${PRIVATE_TEXT} Star` });
  const feedback = { id: randomUUID(), text: `${PRIVATE_TEXT} remark` };
  await server.http.post('/ratings').set(user.headers).send(rating).expect(201);
  await server.http.post('/feedback').set(user.headers).send(feedback).expect(204);
  await server.http
    .put('/spots')
    .set(user.headers)
    .send({ deletedIds: [randomUUID()] })
    .expect(200);
  const { session, wake } = await addSessionWithWake(server, user);
  return { ...owner, rating, feedback, session, wake, rowKeys: [user.userId, owner.spotRowId, session.id] };
}

export type UserOwner = Awaited<ReturnType<typeof createUserOwner>>;

/** Searches every table, so that a new one is covered without being listed here. */
export async function findRowsContaining({ dataSource }: TestServer, texts: string[]) {
  const patterns = texts.map((text) => `%${text}%`);
  const rows: string[] = [];
  for (const { tableName } of dataSource.entityMetadatas) {
    const matches: { row: string }[] = await dataSource.query(
      `SELECT entry::text AS row FROM "${tableName}" entry WHERE entry::text LIKE ANY($1) ORDER BY 1`,
      [patterns],
    );
    rows.push(...matches.map(({ row }) => `${tableName} ${row}`));
  }
  return rows;
}
