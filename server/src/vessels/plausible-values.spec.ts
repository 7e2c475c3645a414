import { describe, expect, it } from 'vitest';
import { createVessel } from '../../test/support/vessels.js';
import { removeImplausibleValues } from './plausible-values.js';

describe('removeImplausibleValues', () => {
  it.each([
    ['a beam of 6 m', { lengthM: 300, beamM: 6 }],
    ['a square hull', { lengthM: 120, beamM: 90 }],
    ["a transponder's factory settings", { aisShipType: 50, lengthM: 220, beamM: 43 }],
    ["a yacht's size in feet", { aisShipType: 37, lengthM: 120, beamM: 28 }],
    ['a sailing boat with no beam', { aisShipType: 36, lengthM: 250, beamM: null }],
  ])('removes the length for %s', (_description, details) => {
    expect(removeImplausibleValues(createVessel(details), false).lengthM).toBeNull();
  });

  it('removes the length of a ship from a class B transmitter', () => {
    expect(removeImplausibleValues(createVessel(), true).lengthM).toBeNull();
  });

  it.each([
    ['a ship of type other', { type: 'other', aisShipType: 90, lengthM: 200, beamM: 32 }],
    ['a tug with its barge', { type: 'other', aisShipType: 31, lengthM: 206, beamM: 23 }],
    ['a factory trawler', { type: 'other', aisShipType: 30, lengthM: 104, beamM: 18 }],
    ['a fast catamaran', { type: 'passenger', lengthM: 112, beamM: 30, sog: 38 }],
    ['a ship with no beam', { beamM: null }],
  ] as const)('keeps %s', (_description, details) => {
    expect(removeImplausibleValues(createVessel(details), false)).toEqual(createVessel(details));
  });

  it('removes a speed that no freighter reaches', () => {
    expect(removeImplausibleValues(createVessel({ sog: 45 }), false).sog).toBeNull();
  });

  it('removes a draught that the beam contradicts', () => {
    expect(removeImplausibleValues(createVessel({ beamM: 30, draughtM: 25.5 }), false).draughtM).toBeNull();
  });
});
