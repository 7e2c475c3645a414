import { stationsById } from '@neaps/tide-database';
import { describe, expect, it } from 'vitest';
import { getDatumOffsetM } from './chart-datum.js';

describe('getDatumOffsetM', () => {
  it.each([
    ["the gauge's zero", 'ticon/victoria_harbour_bc-7120-can-meds', 1.92],
    ['0.11 m above LAT without observations', 'ticon/sooke_bc-7020-can-meds', 1.89],
    ["0.11 m above LAT where the gauge's zero is implausible", 'ticon/welcome_bay_bc-7990-can-meds', 3.24],
  ])('takes as Canadian chart datum %s', (_name, stationId, expectedM) => {
    expect(getDatumOffsetM(stationsById.get(stationId)!)).toBeCloseTo(expectedM, 1);
  });
});
