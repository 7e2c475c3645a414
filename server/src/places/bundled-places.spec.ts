import { describe, expect, it } from 'vitest';
import { COVERAGE_REGIONS, findCoverageRegion } from '../geography/coverage.js';
import { isOnLand } from '../geography/land.js';
import { getBundledPlaces } from './bundled-places.js';
import { PlaceIndex } from './place-index.js';

const places = getBundledPlaces();
const index = new PlaceIndex().addPlaces(places);

describe('bundled places', () => {
  it('has every pin on the water', () => {
    expect(places.filter(isOnLand)).toEqual([]);
  });

  it('has a place in every coverage region', () => {
    const regionsWithPlaces = new Set(places.map(findCoverageRegion));
    expect(COVERAGE_REGIONS.filter((region) => !regionsWithPlaces.has(region))).toEqual([]);
  });

  it('has no place outside the coverage', () => {
    expect(places.filter((place) => !findCoverageRegion(place))).toEqual([]);
  });

  it.each([
    ['Golden Gardens', 'Seattle, WA'],
    ['West Point', 'Seattle, WA'],
    ['Alki Beach', 'Seattle, WA'],
    ['Point No Point', 'Hansville, WA'],
    ['Fay Bainbridge', 'Bainbridge Island, WA'],
    ['Shilshole', 'Seattle, WA'],
    ['Ballard', 'Seattle, WA'],
    ['Active Pass', 'Galiano Island, BC'],
  ])('ranks %s first for its name', (query, locality) => {
    expect(index.searchPlaces(query, null)[0]).toMatchObject({
      name: expect.stringContaining(query),
      locality,
    });
  });

  it.each([
    ['Kitsilano Beach, British Columbia', 'Kitsilano Beach', 'Vancouver, BC'],
    ['Ocean Beach San Diego', 'Ocean Beach', 'San Diego, CA'],
    ['Ocean Beach SF', 'Ocean Beach', 'San Francisco, CA'],
    ['Cabrillo Beach San Pedro', 'Cabrillo Beach', 'Los Angeles, CA'],
    ['Edmonds ferry dock', 'Edmonds Ferry Terminal', 'Edmonds, WA'],
  ])('ranks the expected place first for "%s"', (query, name, locality) => {
    expect(index.searchPlaces(query, null)[0]).toMatchObject({ name, locality });
  });

  it('has a state or province in every locality', () => {
    expect(places.filter(({ locality }) => !/(BC|CA|OR|TX|WA)$/.test(locality ?? ''))).toEqual([]);
  });
});
