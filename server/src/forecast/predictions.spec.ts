import { describe, expect, it } from 'vitest';
import { createReports, DOGLEG, type Leg, OFFSHORE_START } from '../../test/support/route-prediction.js';
import { type Coordinate, getDestination } from '../common/geometry.js';
import { toTrack } from '../route-prediction/route-prediction.js';
import { DEFAULT_SPOT_FILTERS } from '../spots/spot-filters.js';
import { PassFinder } from '../wakes/passes.js';
import { joinTrack } from './forecast-track.js';
import { extendPassages, identifyPassages } from './passages.js';
import { createPredictions } from './predictions.js';

function predictWakes(legs: Leg[], pin: Coordinate, start = OFFSHORE_START) {
  const reports = createReports(legs, { start, lengthM: 250 });
  const points = toTrack(reports);
  const passages = identifyPassages(1, extendPassages(undefined, points, null));
  const track = { ...joinTrack(points, null), mmsi: 1, details: reports[0]!, passages };
  return createPredictions(
    [{ track, passes: new PassFinder(points).findPasses(pin) }],
    { ...pin, correction: 1, filters: DEFAULT_SPOT_FILTERS, tideStationId: null },
    { isPassIncluded: () => true, conditions: { getFilterHeightFt: () => null } },
  );
}

describe('createPredictions', () => {
  it('gives the two passes of one passage around a headland their own ids', () => {
    const insideTurn = getDestination(getDestination(OFFSHORE_START, 5000, 0), 3000, 90);

    const predictions = predictWakes(DOGLEG, insideTurn);

    expect(new Set(predictions.map(({ id }) => id)).size).toBe(2);
  });

  it.each([
    { water: 'open water', start: OFFSHORE_START, heightM: 0.11 },
    { water: 'Galveston Bay', start: { lat: 29.45, lon: -94.85 }, heightM: 0.47 },
  ])('gives $heightM m for a 12 kn ship in $water', ({ start, heightM }) => {
    const pin = getDestination(getDestination(start, 2000, 0), 1000, 90);

    const predictions = predictWakes([{ cog: 0, sog: 12, minutes: 10 }], pin, start);

    expect(predictions).toMatchObject([{ heightM: expect.closeTo(heightM) }]);
  });
});
