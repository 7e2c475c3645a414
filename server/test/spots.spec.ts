import { range } from 'es-toolkit';
import { describe, expect, it } from 'vitest';
import { SpotsService } from '../src/spots/spots.service.js';
import { DEFAULT_SPOT_FILTERS } from '../src/spots/spot-filters.js';
import { addSpot, createSpotInput, signIn, signUp, syncSpots } from './support/accounts.js';
import { startTestServer } from './support/test-server.js';

async function startWithTwoDevices() {
  const server = await startTestServer();
  const phone = await signUp(server);
  return { server, phone, tablet: await signIn(server, { handle: phone.handle }) };
}

const createSpotInputs = (count: number) => range(count).map(() => createSpotInput());

describe('spot sync', () => {
  it('shows a spot from one device on the other', async () => {
    const { server, phone, tablet } = await startWithTwoDevices();
    const spot = await addSpot(server, phone, { name: `Kai's "left" <b>; --` });

    const { body } = await server.http.get('/spots').set(tablet.headers);

    expect(body).toEqual({ spots: [{ ...spot, arrivalOffsetMinutes: 0, travelMinutes: null, order: 0 }] });
  });

  it('keeps edits of different fields from two devices', async () => {
    const { server, phone, tablet } = await startWithTwoDevices();
    const { id } = await addSpot(server, phone);
    const filters = { ...DEFAULT_SPOT_FILTERS, daylightOnly: true };

    await syncSpots(server, phone, { updates: [{ id, name: 'Renamed' }] });
    const { spots } = await syncSpots(server, tablet, { updates: [{ id, filters }] });

    expect(spots).toMatchObject([{ name: 'Renamed', filters }]);
  });

  it('keeps edits of different filters from two devices', async () => {
    const { server, phone, tablet } = await startWithTwoDevices();
    const { id } = await addSpot(server, phone);

    await syncSpots(server, phone, { updates: [{ id, filters: { direction: 'south', minQuality: 4 } }] });
    const { spots } = await syncSpots(server, tablet, { updates: [{ id, filters: { daylightOnly: true } }] });

    expect(spots[0]?.filters).toMatchObject({ direction: 'south', minQuality: 4, daylightOnly: true });
  });

  it('clears the earlier end of a tide range when two devices make the ends cross', async () => {
    const { server, phone, tablet } = await startWithTwoDevices();
    const { id } = await addSpot(server, phone);

    await syncSpots(server, phone, { updates: [{ id, filters: { minTideFt: 6 } }] });
    const { spots } = await syncSpots(server, tablet, { updates: [{ id, filters: { maxTideFt: 2 } }] });

    expect(spots[0]?.filters).toMatchObject({ minTideFt: null, maxTideFt: 2 });
  });

  it('keeps the travel time and minimum quality when an app without them sends its filters', async () => {
    const { server, phone, tablet } = await startWithTwoDevices();
    const spot = await addSpot(server, phone);
    const { id } = spot;
    await syncSpots(server, phone, { updates: [{ id, travelMinutes: 25, filters: { minQuality: 4 } }] });

    const result = await syncSpots(server, tablet, {
      spots: [spot],
      updates: [{ id, filters: spot.filters }],
    });

    expect(result.spots).toMatchObject([{ travelMinutes: 25, filters: { minQuality: 4 } }]);
  });

  it('restores a deleted spot with its id and what it has learned', async () => {
    const { server, phone } = await startWithTwoDevices();
    const spot = await addSpot(server, phone, { correction: 1.4, arrivalOffsetMinutes: -2 });
    await syncSpots(server, phone, { deletedIds: [spot.id] });

    const result = await syncSpots(server, phone, { spots: [spot], restoredIds: [spot.id] });

    expect(result.spots).toMatchObject([spot]);
  });

  it('accepts a name of 40 emoji', async () => {
    const { server, phone } = await startWithTwoDevices();
    const spot = createSpotInput({ name: '🏄🏽‍♀️'.repeat(40) });

    const result = await syncSpots(server, phone, { spots: [spot], supportsLongNames: true });

    expect(result.spots[0]?.name).toBe(spot.name);
  });

  it('cuts a name between emoji for an app that stores only 40 code units', async () => {
    const { server, phone, tablet } = await startWithTwoDevices();
    await addSpot(server, phone, { name: `A${'🌊'.repeat(21)}` });

    expect((await syncSpots(server, tablet)).spots[0]?.name).toBe(`A${'🌊'.repeat(19)}`);
  });

  it('does not undo a rename when the addition is repeated', async () => {
    const { server, phone, tablet } = await startWithTwoDevices();
    const spot = await addSpot(server, phone);
    await syncSpots(server, tablet, { updates: [{ id: spot.id, name: 'Renamed' }] });

    expect((await syncSpots(server, phone, { spots: [spot] })).spots).toMatchObject([{ name: 'Renamed' }]);
  });

  it('does not restore a deleted spot', async () => {
    const { server, phone, tablet } = await startWithTwoDevices();
    const spot = await addSpot(server, phone);
    await syncSpots(server, phone, { deletedIds: [spot.id] });

    const result = await syncSpots(server, tablet, {
      spots: [spot],
      updates: [{ id: spot.id, name: 'Back' }],
    });

    expect(result).toEqual({ spots: [], overflowIds: [], merges: [] });
  });

  it('puts spots that a reorder omits last', async () => {
    const { server, phone, tablet } = await startWithTwoDevices();
    const unseen = await addSpot(server, tablet);
    const first = await addSpot(server, phone);
    const second = await addSpot(server, phone);

    const { spots } = await syncSpots(server, phone, { orderedIds: [second.id, first.id] });

    expect(spots.map(({ id }) => id)).toEqual([second.id, first.id, unseen.id]);
  });

  it('reports the spots past twelve', async () => {
    const { server, phone } = await startWithTwoDevices();
    const spots = createSpotInputs(13);

    expect((await syncSpots(server, phone, { spots })).overflowIds).toEqual([spots[12]!.id]);
  });

  it('replaces a spot of a full account in one request', async () => {
    const { server, phone } = await startWithTwoDevices();
    const spots = createSpotInputs(12);
    await syncSpots(server, phone, { spots });

    const result = await syncSpots(server, phone, { spots: createSpotInputs(1), deletedIds: [spots[0]!.id] });

    expect(result.overflowIds).toEqual([]);
  });

  it('enforces the limit under concurrent requests to two servers', async () => {
    const { server, phone } = await startWithTwoDevices();
    const secondServer = await startTestServer({ databaseUrl: server.databaseUrl });

    await Promise.all(range(30).map((index) => addSpot(index % 2 ? server : secondServer, phone)));

    expect((await syncSpots(server, phone)).spots).toHaveLength(12);
  });

  it('keeps the same spot id separate in two accounts', async () => {
    const { server, phone } = await startWithTwoDevices();
    const spot = await addSpot(server, phone);

    await addSpot(server, await signUp(server), { id: spot.id, name: 'Other account' });

    expect((await syncSpots(server, phone)).spots).toMatchObject([{ name: spot.name }]);
  });

  it.each([
    ['name', { name: ' ' }],
    ['name', { name: 'x'.repeat(41) }],
    ['lat', { lat: 91 }],
    ['correction', { correction: 0 }],
    ['filters.maxTideFt', { filters: { ...DEFAULT_SPOT_FILTERS, minTideFt: 5, maxTideFt: 2 } }],
  ])('rejects an invalid %s', async (field, overrides) => {
    const { server, phone } = await startWithTwoDevices();

    const { body } = await server.http
      .put('/spots')
      .set(phone.headers)
      .send({ spots: [createSpotInput(overrides)] })
      .expect(400);

    expect(Object.keys(body.fieldErrors)).toEqual([`spots.0.${field}`]);
  });
});

describe('a spot that joins an account', () => {
  async function offerNearbySpot(latOffsetDeg: number, otherSpotCount = 0) {
    const { server, phone, tablet } = await startWithTwoDevices();
    const keptSpot = await addSpot(server, phone, { correction: 1.4 });
    await syncSpots(server, phone, { spots: range(otherSpotCount).map(() => createSpotInput({ lat: 48 })) });
    const { id, ...fields } = createSpotInput({ name: 'Copy', lat: keptSpot.lat + latOffsetDeg });
    const changes = { spots: [{ id, ...fields }], mergeableIds: [id], updates: [{ id, name: 'Copy' }] };
    const result = await syncSpots(server, tablet, changes);
    return { server, tablet, keptSpot, changes, result, merge: { duplicateId: id, keptId: keptSpot.id } };
  }

  it("is merged into the account's spot 33 m away, which keeps its values", async () => {
    const { result, keptSpot, merge } = await offerNearbySpot(0.0003);

    expect(result).toMatchObject({ spots: [keptSpot], merges: [merge] });
  });

  it('is added beside a spot 67 m away', async () => {
    expect((await offerNearbySpot(0.0006)).result.spots).toHaveLength(2);
  });

  it('is merged when the account is full', async () => {
    const { result, merge } = await offerNearbySpot(0, 11);

    expect(result).toMatchObject({ overflowIds: [], merges: [merge] });
  });

  it('is reported as merged again when the request is repeated', async () => {
    const { server, tablet, changes, result } = await offerNearbySpot(0);

    expect(await syncSpots(server, tablet, changes)).toEqual(result);
  });

  it("resolves by its own id to the account's spot after a merge", async () => {
    const { server, tablet, merge } = await offerNearbySpot(0);

    const spot = await server.app.get(SpotsService).getOwnedSpot(tablet, merge.duplicateId);

    expect(spot.clientId).toBe(merge.keptId);
  });

  it('is not merged with another spot from the same device', async () => {
    const { server, phone } = await startWithTwoDevices();
    const spots = createSpotInputs(2);

    const result = await syncSpots(server, phone, { spots, mergeableIds: spots.map(({ id }) => id) });

    expect(result.spots).toHaveLength(2);
  });
});
