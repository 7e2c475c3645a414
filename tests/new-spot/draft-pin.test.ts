import { isStreetAddress, parsePinParameters } from '@/new-spot/draft-pin';

describe('parsePinParameters', () => {
  it('parses a coordinate', () => {
    expect(parsePinParameters({ lat: '47.6620001', lon: '-122.4375' })).toEqual({
      lat: 47.662,
      lon: -122.4375,
      source: 'pin',
    });
  });

  it.each([{}, { lat: '47' }, { lat: 'north', lon: '-122' }, { lat: '91', lon: '-122' }])(
    'ignores %j',
    (parameters) => {
      expect(parsePinParameters(parameters)).toBeNull();
    },
  );
});

describe('isStreetAddress', () => {
  it.each([
    ['8498 Seaview Pl NW', true],
    ['120 5th Ave', true],
    ['Golden Gardens', false],
    ['47.66, -122.43', false],
    ['47 39.7 N 122 26.2 W', false],
  ])('classifies "%s" as %s', (text, expected) => {
    expect(isStreetAddress(text)).toBe(expected);
  });
});
