import { range } from 'es-toolkit';
import { describe, expect, it } from 'vitest';
import { createVessel } from '../../test/support/vessels.js';
import type { VesselPosition } from './vessel.js';
import { VesselTracker } from './vessel-tracker.js';

const MMSI = 366000001;
const FAR_LAT = 48.5;

function createReport(timeS: number, overrides: Partial<VesselPosition> = {}) {
  const position = { timeMs: timeS * 1000, lat: 47.66, lon: -122.46, sog: 18, cog: 0, heading: 0 };
  return { mmsi: MMSI, position: { ...position, ...overrides } };
}

function applyReports(reports: ReturnType<typeof createReport>[]) {
  const tracker = new VesselTracker();
  const outcomes = reports.map((report) => tracker.applyReport(report));
  return { outcomes, ...tracker.takeChanges() };
}

describe('VesselTracker', () => {
  it('reports no change until the vessel has a position', () => {
    const tracker = new VesselTracker();
    tracker.applyReport({ mmsi: MMSI, details: { name: 'ALDER' } });
    expect(tracker.takeChanges().vessels).toEqual([]);
  });

  it('joins earlier details to a position', () => {
    const tracker = new VesselTracker();
    tracker.applyReport({ mmsi: MMSI, details: { name: 'ALDER' } });
    tracker.applyReport(createReport(0));
    expect(tracker.takeChanges().vessels).toMatchObject([{ name: 'ALDER', lengthM: null, sog: 18 }]);
  });

  it('keeps a known length when a later report lacks it', () => {
    const tracker = new VesselTracker([createVessel()]);
    tracker.applyReport({ mmsi: MMSI, details: { name: 'ALDER', lengthM: null } });
    expect(tracker.takeChanges().vessels).toMatchObject([{ lengthM: 300 }]);
  });

  it('ignores a fix that is older than the latest', () => {
    expect(applyReports([createReport(10), createReport(5, { sog: 3 })]).vessels).toMatchObject([
      { sog: 18 },
    ]);
  });

  it('rejects an impossible jump', () => {
    const { vessels } = applyReports([createReport(0), createReport(10, { lat: FAR_LAT })]);
    expect(vessels).toMatchObject([{ lat: 47.66 }]);
  });

  it('recovers on the third consistent fix', () => {
    const farReports = [10, 20, 30].map((timeS) => createReport(timeS, { lat: FAR_LAT }));
    expect(applyReports([createReport(0), ...farReports]).outcomes).toEqual([
      'accepted',
      'jump',
      'jump',
      'accepted',
    ]);
  });

  it('does not recover on one outlier that is delivered three times', () => {
    const repeats = range(3).map(() => createReport(10, { lat: FAR_LAT }));
    expect(applyReports([createReport(0), ...repeats]).outcomes.at(-1)).toBe('jump');
  });

  it('does not recover on outliers that contradict each other', () => {
    const scattered = [1, 2, 3].map((index) => createReport(index * 10, { lat: FAR_LAT + index }));
    expect(applyReports([createReport(0), ...scattered]).outcomes.at(-1)).toBe('jump');
  });

  it.each([
    { motion: 'under way', sog: 18, turnDegPerS: 0, expectedCount: 20 },
    { motion: 'turning', sog: 18, turnDegPerS: 2, expectedCount: 60 },
    { motion: 'at rest', sog: 0, turnDegPerS: 2, expectedCount: 2 },
  ])('records $expectedCount fixes in 10 min $motion', ({ sog, turnDegPerS, expectedCount }) => {
    const reports = range(0, 600, 2).map((timeS) =>
      createReport(timeS, { sog, cog: (timeS * turnDegPerS) % 360 }),
    );
    expect(applyReports(reports).fixes).toHaveLength(expectedCount);
  });

  it('returns restored changes again', () => {
    const tracker = new VesselTracker();
    tracker.applyReport(createReport(0));
    const changes = tracker.takeChanges();
    tracker.restoreChanges(changes);
    expect(tracker.takeChanges()).toEqual(changes);
  });
});
