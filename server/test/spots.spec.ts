import { range } from 'es-toolkit';
import { describe, expect, it } from 'vitest';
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

    expect(body).toEqual({ spots: [{ ...spot, order: 0 }] });
  });

  it('keeps edits of different fields from two devices', async () => {
    const { server, phone, tablet } = await startWithTwoDevices();
    const { id } = await addSpot(server, phone);
    const filters = { ...DEFAULT_SPOT_FILTERS, daylightOnly: true };

    await syncSpots(server, phone, { updates: [{ id, name: 'Renamed' }] });
    const { spots } = await syncSpots(server, tablet, { updates: [{ id, filters }] });

    expect(spots).toMatchObject([{ name: 'Renamed', filters }]);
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

    expect(result).toEqual({ spots: [], overflowIds: [] });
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
  ])('refuses an invalid %s', async (field, overrides) => {
    const { server, phone } = await startWithTwoDevices();

    const { body } = await server.http
      .put('/spots')
      .set(phone.headers)
      .send({ spots: [createSpotInput(overrides)] })
      .expect(400);

    expect(Object.keys(body.fieldErrors)).toEqual([`spots.0.${field}`]);
  });
});
