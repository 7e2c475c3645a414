import { range, sortBy } from 'es-toolkit';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { createVessel } from '../../test/support/vessels.js';
import { advanceFix, type VesselPosition, type VesselReport } from './vessel.js';
import { MAX_UNLOCATED_VESSEL_COUNT, VesselTracker } from './vessel-tracker.js';

const MMSI = 366000001;
const FAR_LAT = 48.5;
const MOORED_FAR_AWAY = { lat: FAR_LAT, sog: 0 };
const SHIP_DETAILS = { name: 'ALDER', type: 'cargo', lengthM: 300, beamM: 42 } as const;
const BOAT_DETAILS = { name: 'WREN', lengthM: 20, beamM: 6 };

/** Returns the fix of a vessel that has kept the course and speed of `start` for `timeS`. */
function createReport(
  timeS: number,
  start: Partial<VesselPosition> = {},
  reported: Partial<VesselPosition> = {},
): VesselReport {
  const startFix = { timeMs: 0, lat: 47.66, lon: -122.46, sog: 18, cog: 0, heading: 0, ...start };
  const timeMs = timeS * 1000;
  return { mmsi: MMSI, position: { ...startFix, ...advanceFix(startFix, timeMs), timeMs, ...reported } };
}

function createReports(fromS: number, toS: number, ...starts: Partial<VesselPosition>[]) {
  return range(fromS, toS, 10).flatMap((timeS) => starts.map((start) => createReport(timeS, start)));
}

function applyReports(reports: VesselReport[]) {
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

  it('keeps known details through a flood of static reports from outside coverage', () => {
    const tracker = new VesselTracker([createVessel({ timeMs: 0 })]);
    for (const mmsi of range(1, 2 * MAX_UNLOCATED_VESSEL_COUNT))
      tracker.applyReport({ mmsi, details: BOAT_DETAILS });
    tracker.applyReport(createReport(10));
    expect(tracker.takeChanges().vessels).toMatchObject([{ lengthM: 300 }]);
  });

  it.each([
    ['ferry', 'passenger'],
    ['cargo', 'other'],
  ] as const)('keeps the type %s when another source says %s', (type, vagueType) => {
    const tracker = new VesselTracker([createVessel({ type })]);
    tracker.applyReport({ mmsi: MMSI, details: { type: vagueType } });
    expect(tracker.takeChanges().vessels).toMatchObject([{ type }]);
  });

  it('clears a navigational status that the transmitter withdraws', () => {
    const reports = [
      { ...createReport(0), navigationalStatus: 5 },
      { ...createReport(10), navigationalStatus: null },
    ];
    expect(applyReports(reports).vessels).toMatchObject([{ navigationalStatus: null }]);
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
    expect(applyReports([createReport(0), ...repeats]).vessels).toMatchObject([{ lat: 47.66 }]);
  });

  it('does not recover on outliers that contradict each other', () => {
    const scattered = [1, 2, 3].map((index) => createReport(index * 10, { lat: FAR_LAT - index / 10 }));
    expect(applyReports([createReport(0), ...scattered]).outcomes.at(-1)).toBe('jump');
  });

  it.each([
    { motion: 'under way', sog: 18, turnDegPerS: 0, expectedCount: 20 },
    { motion: 'turning', sog: 18, turnDegPerS: 2, expectedCount: 60 },
    { motion: 'at rest', sog: 0, turnDegPerS: 2, expectedCount: 2 },
  ])('records $expectedCount fixes in 10 min $motion', ({ sog, turnDegPerS, expectedCount }) => {
    const reports = range(0, 600, 2).map((timeS) =>
      createReport(timeS, { sog }, { cog: (timeS * turnDegPerS) % 90 }),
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

describe('a late relay', () => {
  const relay = (timeS: number, relayTimeS: number) => createReport(timeS, {}, { timeMs: relayTimeS * 1000 });

  it.each([
    ['the latest fix', relay(20, 65), 'duplicate'],
    ['an earlier fix', relay(0, 45), 'duplicate'],
    ['a fix that no other receiver heard', relay(5, 45), 'outdated'],
  ])('of %s under a later time is rejected', (_description, report, outcome) => {
    expect(applyReports([...createReports(0, 30, {}), report]).outcomes.at(-1)).toBe(outcome);
  });

  it('is not suspected of a moored vessel that repeats its position', () => {
    expect(applyReports(createReports(0, 20, { sog: 0 })).outcomes).toEqual(['accepted', 'accepted']);
  });

  it('never moves a ship backward', () => {
    const delaysS = fc.array(fc.tuple(fc.nat(45), fc.nat(45)), { minLength: 2, maxLength: 30 });
    const property = fc.property(delaysS, (pairs) => {
      const reports = pairs.flatMap((pair, index) =>
        pair.map((delayS) => relay(10 * index, 10 * index + delayS)),
      );
      const tracker = new VesselTracker();
      const lats = sortBy(reports, [({ position }) => position!.timeMs]).flatMap((report) => {
        tracker.applyReport(report);
        return tracker.takeChanges().vessels.map(({ lat }) => lat);
      });
      expect(lats).toEqual(lats.toSorted((a, b) => a - b));
    });
    fc.assert(property, { seed: 1, numRuns: 200 });
  });
});

describe('two transmitters with one MMSI', () => {
  const shipStatic = { mmsi: MMSI, details: SHIP_DETAILS };
  const boatStatic = { mmsi: MMSI, details: BOAT_DETAILS };

  it('show the one that is under way', () => {
    expect(applyReports(createReports(0, 60, MOORED_FAR_AWAY, {})).vessels).toMatchObject([{ sog: 18 }]);
  });

  it('show the one under way although the other reports more often', () => {
    const reports = [createReport(0), ...createReports(10, 60, MOORED_FAR_AWAY)];
    expect(applyReports(reports).vessels).toMatchObject([{ sog: 18 }]);
  });

  it('give no size when a static report could come from either', () => {
    const reports = [shipStatic, ...createReports(0, 60, MOORED_FAR_AWAY, {}), boatStatic];
    expect(applyReports(reports).vessels).toMatchObject([{ sog: 18, lengthM: null }]);
  });

  it.each([
    ['inside', MOORED_FAR_AWAY],
    ['outside', { lat: 10, sog: 0 }],
  ])('keep the size of a known ship when the other appears %s coverage', (_location, other) => {
    const reports = [
      shipStatic,
      ...createReports(0, 300, {}),
      boatStatic,
      ...createReports(300, 360, other, {}),
    ];
    expect(applyReports(reports).vessels).toMatchObject([{ sog: 18, ...SHIP_DETAILS }]);
  });

  it('give a ship its own size when the other was known before', () => {
    const reports = [
      boatStatic,
      ...createReports(0, 300, MOORED_FAR_AWAY),
      ...createReports(300, 360, {}, MOORED_FAR_AWAY),
      shipStatic,
      boatStatic,
    ];
    expect(applyReports(reports).vessels).toMatchObject([{ sog: 18, ...SHIP_DETAILS }]);
  });

  it('give each the size that comes with its position', () => {
    const reports = createReports(0, 60, {}, MOORED_FAR_AWAY).map((report) => ({
      ...report,
      details: report.position!.sog === 0 ? BOAT_DETAILS : SHIP_DETAILS,
    }));
    expect(applyReports(reports).vessels).toMatchObject([SHIP_DETAILS]);
  });
});

describe('a reported speed', () => {
  it.each([
    { trueKn: 0, reportedKn: 18 },
    { trueKn: 9, reportedKn: 22 },
    { trueKn: 18, reportedKn: 0 },
  ])('of $reportedKn kn yields to a track of $trueKn kn', ({ trueKn, reportedKn }) => {
    const reports = range(0, 40, 10).map((timeS) => ({
      ...createReport(timeS, { sog: trueKn }, { sog: reportedKn }),
      utcSecond: timeS,
    }));
    expect(applyReports(reports).vessels).toMatchObject([{ sog: trueKn }]);
  });

  it('yields to a position that stays the same in a feed without seconds', () => {
    const reports = range(0, 150, 10).map((timeS) => createReport(timeS, { sog: 0 }, { sog: 18 }));
    expect(applyReports(reports).vessels).toMatchObject([{ sog: 0 }]);
  });

  it('yields to the track for a single spike', () => {
    const reports = [...createReports(0, 60, { sog: 9 }), createReport(60, { sog: 9 }, { sog: 28 })];
    expect(applyReports(reports).vessels).toMatchObject([{ sog: 9 }]);
  });

  it('yields to the track for a moored ship that reports every 3 min', () => {
    const reports = [createReport(0, { sog: 0 }), createReport(180, { sog: 0 }, { sog: 18 })];
    expect(applyReports(reports).vessels).toMatchObject([{ sog: 0 }]);
  });

  it('is kept for a ferry that departs shortly before its next report', () => {
    const reports = [
      createReport(0, { sog: 0 }),
      createReport(180, { sog: 6, timeMs: 140_000 }, { sog: 12 }),
    ];
    expect(applyReports(reports).vessels).toMatchObject([{ sog: 12 }]);
  });

  it('is kept for a ferry that accelerates from its berth', () => {
    const reports = [
      ...createReports(0, 120, { sog: 0 }),
      createReport(170, { sog: 8, timeMs: 110_000 }, { sog: 16 }),
    ];
    expect(applyReports(reports).vessels).toMatchObject([{ sog: 16 }]);
  });
});
