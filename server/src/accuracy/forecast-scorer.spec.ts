import { describe, expect, it } from 'vitest';
import { createReports, type Leg } from '../../test/support/route-prediction.js';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../common/units.js';
import { joinTrack } from '../forecast/forecast-track.js';
import { RouteLibrary } from '../route-prediction/route-library.js';
import { toTrack } from '../route-prediction/route-prediction.js';
import { RoutePredictor } from '../route-prediction/route-predictor.js';
import { AccuracyRecord } from './accuracy-record.js';
import { ForecastScorer } from './forecast-scorer.js';

const RECORD = new AccuracyRecord([], 0);
const FIRST_LEG = { cog: 0, sog: 15, minutes: 5 };

/** Returns a scorer with the dead-reckoned forecast of a ship's first report, and then its track along `legs`. */
function createScorer(legs: Leg[]) {
  const reports = createReports(legs);
  const track = toTrack(reports);
  const route = new RoutePredictor(new RouteLibrary(), () => null).predictRoute(
    reports[0]!,
    track.slice(0, 1),
    null,
  );
  const scorer = new ForecastScorer();
  scorer.addTrack(1, joinTrack(track.slice(0, 1), route), RECORD);
  scorer.addTrack(1, joinTrack(track, null), RECORD);
  return scorer;
}

function getErrorMs(legs: Leg[]) {
  return createScorer(legs)
    .takeOutcomes(2 * HOUR_MS)
    .find(({ leadMin }) => leadMin === 20)?.errorMs;
}

describe('ForecastScorer', () => {
  it('scores each lead in the region of its sample point', () => {
    expect(createScorer([{ ...FIRST_LEG, minutes: 60 }]).takeOutcomes(2 * HOUR_MS)).toMatchObject(
      [10, 20, 45].map((leadMin) => ({ leadMin, regionId: 'washington-coast' })),
    );
  });

  it('finds no error for a ship that keeps its course and speed', () => {
    expect(getErrorMs([{ ...FIRST_LEG, minutes: 60 }])).toBeLessThan(5 * SECOND_MS);
  });

  it('measures the delay of a ship that stops for 4 min', () => {
    const legs = [FIRST_LEG, { cog: 0, sog: 0, minutes: 4 }, { ...FIRST_LEG, minutes: 50 }];

    expect(getErrorMs(legs)! / MINUTE_MS).toBeCloseTo(4, 1);
  });

  it('scores a ship that anchors before the pass as a miss', () => {
    expect(getErrorMs([FIRST_LEG, { cog: 0, sog: 0, minutes: 50 }])).toBe(Infinity);
  });

  it('does not score a ship that left the feed before the pass', () => {
    expect(createScorer([FIRST_LEG]).takeOutcomes(2 * HOUR_MS)).toEqual([]);
  });

  it('does not score a ship that was not heard around the pass', () => {
    const scorer = createScorer([FIRST_LEG]);
    const laterTrack = toTrack(createReports([{ ...FIRST_LEG, minutes: 90 }]).slice(80));
    scorer.addTrack(1, joinTrack(laterTrack, null), RECORD);

    expect(scorer.takeOutcomes(2 * HOUR_MS)).toEqual([]);
  });

  it('does not score a pass while a late ship could still make it', () => {
    expect(createScorer([{ ...FIRST_LEG, minutes: 30 }]).takeOutcomes(30 * MINUTE_MS)).toEqual([]);
  });

  it('scores a forecast once', () => {
    const scorer = createScorer([{ ...FIRST_LEG, minutes: 60 }]);
    scorer.takeOutcomes(2 * HOUR_MS);

    expect(scorer.takeOutcomes(2 * HOUR_MS)).toEqual([]);
  });
});
