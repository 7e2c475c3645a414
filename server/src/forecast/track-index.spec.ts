import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { createReports, type Leg, OFFSHORE_START } from '../../test/support/route-prediction.js';
import { getDestination } from '../common/geometry.js';
import { toTrack } from '../route-prediction/route-prediction.js';
import { PassFinder } from '../wakes/passes.js';
import { type ForecastTrack, joinTrack } from './forecast-track.js';
import { TrackIndex } from './track-index.js';

function createTrack(legs: Leg[]): ForecastTrack {
  const reports = createReports(legs);
  return { ...joinTrack(toTrack(reports), null), mmsi: 1, details: reports[0]!, passages: [] };
}

describe('TrackIndex', () => {
  it('finds nothing when there are no tracks', () => {
    expect(new TrackIndex([]).findPasses(OFFSHORE_START)).toEqual([]);
  });

  it.each([
    { untilMinute: 30, trackCount: 0 },
    { untilMinute: 80, trackCount: 1 },
  ])(
    'finds $trackCount tracks until minute $untilMinute for a pass at minute 80',
    ({ untilMinute, trackCount }) => {
      const track = createTrack([{ cog: 0, sog: 15, minutes: 90 }]);
      const untilMs = track.points[untilMinute]!.timeMs;

      expect(new TrackIndex([track]).findPasses(track.points[80]!, untilMs)).toHaveLength(trackCount);
    },
  );

  it.each([
    { passageMinutes: [0], passCount: 3 },
    { passageMinutes: [0, 60, 120], passCount: 1 },
  ])(
    'finds $passCount of 3 passes until the first when passages start at minutes $passageMinutes',
    ({ passageMinutes, passCount }) => {
      const track = createTrack([0, 180, 0].map((cog) => ({ cog, sog: 15, minutes: 60 })));
      const getTimeMs = (minute: number) => track.points[minute]!.timeMs;
      const passages = passageMinutes.map((minute) => ({ id: String(minute), startMs: getTimeMs(minute) }));
      const spot = getDestination(track.points[20]!, 1000, 90);

      const [found] = new TrackIndex([{ ...track, passages }]).findPasses(spot, getTimeMs(30));

      expect(found!.passes).toHaveLength(passCount);
    },
  );

  it('finds the same passes as a search of every whole track', () => {
    const bearing = fc.integer({ min: 0, max: 359 });
    const leg = fc.record({
      cog: bearing,
      sog: fc.integer({ min: 0, max: 30 }),
      minutes: fc.integer({ min: 1, max: 40 }),
    });
    const voyages = fc.array(fc.array(leg, { minLength: 1, maxLength: 6 }), { minLength: 1, maxLength: 5 });
    let passCount = 0;
    fc.assert(
      fc.property(
        voyages,
        bearing,
        fc.integer({ min: 0, max: 12_000 }),
        (legLists, bearingDeg, distanceM) => {
          const tracks = legLists.map(createTrack);
          const spot = getDestination(OFFSHORE_START, distanceM, bearingDeg);
          const found = new TrackIndex(tracks).findPasses(spot);
          for (const track of tracks) {
            const expected = new PassFinder(track.points).findPasses(spot);
            expect(found.find((entry) => entry.track === track)?.passes ?? []).toEqual(expected);
            passCount += expected.length;
          }
        },
      ),
      { seed: 1, numRuns: 300 },
    );
    expect(passCount).toBeGreaterThan(100);
  });
});
