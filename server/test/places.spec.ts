import { describe, expect, it } from 'vitest';
import { startTestServer, type TestServer } from './support/test-server.js';

async function searchPlaces(server: TestServer, query: Record<string, string | number>) {
  return (await server.http.get('/places').query(query).expect(200)).body.places;
}

describe('GET /places', () => {
  it('finds a bundled beach without a token', async () => {
    const places = await searchPlaces(await startTestServer(), { query: 'golden gardens' });
    expect(places[0]).toMatchObject({ name: 'Golden Gardens', kind: 'beach', locality: 'Seattle, WA' });
  });

  it('ranks the match nearest to the given position first', async () => {
    const places = await searchPlaces(await startTestServer(), {
      query: 'fort point',
      lat: 29.3,
      lon: -94.8,
    });
    expect(places[0].locality).toBe('Galveston, TX');
  });

  it('returns typed coordinates unchanged', async () => {
    const places = await searchPlaces(await startTestServer(), { query: '47.66, -122.44' });
    expect(places).toEqual([
      {
        name: '47.6600° N, 122.4400° W',
        kind: 'coordinates',
        lat: 47.66,
        lon: -122.44,
        locality: 'Seattle, WA',
      },
    ]);
  });

  it.each([
    ['a blank query', { query: ' ' }, 'query'],
    ['a query of 201 characters', { query: 'a'.repeat(201) }, 'query'],
    ['a latitude without a longitude', { query: 'alki', lat: 47 }, 'lat'],
  ])('rejects %s', async (_, query, field) => {
    const { http } = await startTestServer();
    const response = await http.get('/places').query(query).expect(400);
    expect(response.body.fieldErrors).toHaveProperty(field);
  });
});

describe('GET /places/nearest', () => {
  it.each([
    ['off a point', 47.662, -122.44, { place: { name: 'West Point' }, isFarInland: false, isCovered: true }],
    ['far inland', 47.4, -122.15, { place: null, isFarInland: true, isCovered: true }],
    ['outside coverage', 25.76, -80.12, { place: null, isFarInland: false, isCovered: false }],
  ])('describes a pin %s', async (_, lat, lon, expected) => {
    const { http } = await startTestServer();
    expect((await http.get('/places/nearest').query({ lat, lon }).expect(200)).body).toMatchObject(expected);
  });
});

describe('GET /places/landmarks', () => {
  async function findNames(bbox: string) {
    const { http } = await startTestServer();
    const response = await http.get(`/places/landmarks?bbox=${bbox}`).expect(200);
    return response.body.places.map(({ name }: { name: string }) => name);
  }

  it('lists the shore features of a box', async () => {
    expect(await findNames('-122.5,47.55,-122.3,47.7')).toContain('West Point');
  });

  it('omits towns', async () => {
    expect(await findNames('-122.5,47.55,-122.3,47.7')).not.toContain('Seattle');
  });
});

describe('GET /places/towns', () => {
  it('lists the most prominent town of a box first', async () => {
    const { http } = await startTestServer();
    const response = await http.get('/places/towns?bbox=-122.7,47.4,-122.2,47.9').expect(200);
    expect(response.body.towns[0].name).toBe('Seattle');
  });
});
