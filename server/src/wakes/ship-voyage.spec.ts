import { describe, expect, it } from 'vitest';
import { createVessel } from '../../test/support/vessels.js';
import { getShipVoyage } from './ship-voyage.js';

const TANKER = { type: 'tanker', lengthM: 250, beamM: 44 } as const;

describe('getShipVoyage', () => {
  it.each([
    { draughtM: 13, load: 'loaded' },
    { draughtM: 7.5, load: 'light' },
  ])('calls a tanker that draws $draughtM m $load', ({ draughtM, load }) => {
    expect(getShipVoyage(createVessel({ ...TANKER, draughtM }))).toMatchObject({ draughtM, load });
  });

  it('marks an estimated draught, and derives no load from it', () => {
    expect(getShipVoyage(createVessel({ ...TANKER, draughtM: null }))).toMatchObject({
      draughtM: 12.8,
      isDraughtEstimated: true,
      load: null,
    });
  });

  it('estimates no draught for a ship of unknown size', () => {
    const vessel = createVessel({ lengthM: null, beamM: null, draughtM: null });
    expect(getShipVoyage(vessel)).toMatchObject({ draughtM: null, isDraughtEstimated: false });
  });

  it('gives a ferry no load', () => {
    expect(getShipVoyage(createVessel({ type: 'ferry', draughtM: 5 })).load).toBeNull();
  });
});
