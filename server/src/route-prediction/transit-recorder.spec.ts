import { describe, expect, it } from 'vitest';
import { createReports, DOGLEG } from '../../test/support/route-prediction.js';
import { getDistanceM } from '../common/geometry.js';
import { toTrack } from './route-prediction.js';
import { recordTransits } from './track-files.js';
import { isRecordedVessel, TransitRecorder } from './transit-recorder.js';

const RUN = { cog: 0, sog: 15, minutes: 10 };
const createStop = (minutes: number) => ({ cog: 0, sog: 0, minutes });

function recordLastPoint() {
  const reports = createReports(DOGLEG, { startMs: Date.parse('2027-01-10T00:00:00Z') });
  return { report: reports[50]!, point: recordTransits(reports)[0]!.track.getPoint(50) };
}

/** Adds the first `reportCount` reports of a voyage, and returns the transits that changed. */
function recordReports(recorder: TransitRecorder, reportCount: number) {
  const reports = createReports(DOGLEG).slice(0, reportCount);
  for (const point of toTrack(reports)) recorder.addPoint(reports[0]!, point);
  return recorder.takeChangedTransits();
}

describe('TransitRecorder', () => {
  it('stores the time and speed of a report', () => {
    const { report, point } = recordLastPoint();

    expect(point).toMatchObject({ timeMs: report.timeMs, speedKn: 15 });
  });

  it('stores a position to within a meter', () => {
    const { report, point } = recordLastPoint();

    expect(getDistanceM(point, report)).toBeLessThan(1);
  });

  it.each([
    { name: 'a short stop', reports: createReports([RUN, createStop(30), RUN]), transitCount: 1 },
    { name: 'a stop of over an hour', reports: createReports([RUN, createStop(70), RUN]), transitCount: 2 },
    { name: 'a gap of over 20 min', reports: createReports(DOGLEG).toSpliced(10, 25), transitCount: 2 },
    {
      name: 'an impossible jump',
      reports: createReports(DOGLEG).map((report, index) => ({
        ...report,
        lat: report.lat + Number(index > 20),
      })),
      transitCount: 2,
    },
    { name: 'a run of over 12 h', reports: createReports([{ ...RUN, minutes: 800 }]), transitCount: 2 },
    { name: 'a day at anchor', reports: createReports([createStop(1440)]), transitCount: 0 },
    {
      name: 'a shift between berths',
      reports: createReports([{ cog: 0, sog: 3, minutes: 5 }]),
      transitCount: 0,
    },
  ])('makes $transitCount transits of $name', ({ reports, transitCount }) => {
    expect(recordTransits(reports)).toHaveLength(transitCount);
  });

  it('keeps only the ends of a stop', () => {
    expect(recordTransits(createReports([RUN, createStop(30), RUN]))[0]!.track).toHaveLength(23);
  });

  it('does not return an unchanged transit again', () => {
    const recorder = new TransitRecorder();
    recordReports(recorder, 10);

    expect(recordReports(recorder, 10)).toEqual([]);
  });

  it('returns a growing transit again under the same id', () => {
    const recorder = new TransitRecorder();
    const [first] = recordReports(recorder, 10);

    expect(recordReports(recorder, 20)).toMatchObject([{ id: first!.id, track: { length: 20 } }]);
  });
});

describe('isRecordedVessel', () => {
  it.each([
    { type: 'cargo', lengthM: 100, expected: true },
    { type: 'tanker', lengthM: null, expected: true },
    { type: 'passenger', lengthM: 30, expected: true },
    { type: 'cargo', lengthM: 99, expected: false },
    { type: 'other', lengthM: null, expected: false },
  ] as const)('is $expected for $type of length $lengthM', ({ expected, ...kind }) => {
    expect(isRecordedVessel(kind)).toBe(expected);
  });
});
