import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { PlaceIndex } from './place-index.js';
import type { Place } from './places.schemas.js';

function createPlace(name: string, overrides: Partial<Place> = {}): Place {
  return { name, kind: 'beach', lat: 47.6, lon: -122.4, locality: 'Seattle, WA', ...overrides };
}

const index = new PlaceIndex().addPlaces([
  createPlace('Golden Gate Point'),
  createPlace('Golden Gardens'),
  createPlace('Alki Beach'),
  createPlace('Point No Point'),
  createPlace('Cañada Cove'),
  createPlace("Ebey's Landing"),
  createPlace('Kitsilano Beach', { lat: 49.27, lon: -123.15, locality: 'Vancouver, BC' }),
  createPlace('Ballard', { kind: 'town', lat: 47.67 }),
  createPlace('Seattle', { kind: 'town', locality: 'WA' }),
]);

describe('PlaceIndex.searchPlaces', () => {
  it.each([
    ['capitals', 'GOLDEN GARDENS', 'Golden Gardens'],
    ['an unfinished word', 'golden gar', 'Golden Gardens'],
    ['a missing letter', 'goldn gardens', 'Golden Gardens'],
    ['a missing space', 'goldengardens', 'Golden Gardens'],
    ['swapped letters', 'akli', 'Alki Beach'],
    ['a typo in an unfinished word', 'lamdi', "Ebey's Landing"],
    ['an omitted accent', 'canada cove', 'Cañada Cove'],
    ['an added accent', 'álki', 'Alki Beach'],
    ['an omitted apostrophe', 'ebeys', "Ebey's Landing"],
    ['an abbreviation', 'pt no pt', 'Point No Point'],
    ['an added generic word', 'golden gardens park', 'Golden Gardens'],
    ['an added locality', 'alki, seattle washington', 'Alki Beach'],
    ['an added province', 'Kitsilano Beach, British Columbia', 'Kitsilano Beach'],
    ['an unfinished province', 'kitsilano, brit', 'Kitsilano Beach'],
    ['a province code with periods', 'Kitsilano B.C.', 'Kitsilano Beach'],
    ['an added nearby town', 'Golden Gardens, Ballard, WA', 'Golden Gardens'],
    ['a town that is also a locality', 'seattle', 'Seattle'],
  ])('matches %s', (_, query, expectedName) => {
    expect(index.searchPlaces(query, null)[0]?.name).toBe(expectedName);
  });

  it.each(['zanzibar', 'golden zanzibar', 'zanzibar beach', '%', 'kitsilano ballard', 'kitsilano texas'])(
    'finds nothing for "%s"',
    (query) => {
      expect(index.searchPlaces(query, null)).toEqual([]);
    },
  );

  it('ranks the nearer of two places with one name first', () => {
    const places = new PlaceIndex().addPlaces([
      createPlace('North Beach'),
      createPlace('North Beach', { lat: 48.1 }),
    ]);
    expect(places.searchPlaces('north beach', { lat: 48.2, lon: -122.4 })[0]?.lat).toBe(48.1);
  });

  it('ranks a distant exact match above a nearby typo', () => {
    const places = new PlaceIndex().addPlaces([createPlace('Baker'), createPlace('Biker', { lat: 33 })]);
    expect(places.searchPlaces('biker', { lat: 47.6, lon: -122.4 })[0]?.name).toBe('Biker');
  });

  it('ranks an exact part of a long name above a short name with a typo', () => {
    const places = new PlaceIndex().addPlaces([
      createPlace('Point Dume', { kind: 'point' }),
      createPlace('Duke Point Ferry Terminal', { kind: 'landmark' }),
    ]);
    expect(places.searchPlaces('duke point', null)[0]?.name).toBe('Duke Point Ferry Terminal');
  });

  it('keeps the first of two nearby places with one name', () => {
    const places = new PlaceIndex().addPlaces([createPlace('Alki'), createPlace('ALKI', { lat: 47.61 })]);
    expect(places.searchPlaces('alki', null)).toEqual([createPlace('Alki')]);
  });

  it('accepts any text', () => {
    fc.assert(
      fc.property(fc.fullUnicodeString(), (query) => {
        expect(() => index.searchPlaces(query, null)).not.toThrow();
      }),
      { seed: 1 },
    );
  });
});
