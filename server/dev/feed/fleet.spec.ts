import { describe, expect, it } from 'vitest';
import { HOUR_MS } from '../../src/common/units.js';
import { findCoverageRegion } from '../../src/geography/coverage.js';
import { isOnLand } from '../../src/geography/land.js';
import { parseJsonRecord } from '../../src/vessels/feed/json-record.js';
import { VesselTracker } from '../../src/vessels/vessel-tracker.js';
import { START_TIME_MS } from '../../test/support/manual-clock.js';
import { getFleetRecords } from './fleet.js';

describe('the sample fleet', () => {
  const reports = getFleetRecords(START_TIME_MS - HOUR_MS, START_TIME_MS).map((record) =>
    parseJsonRecord(record)!,
  );
  const fastPositions = reports.map(({ position }) => position!).filter(({ sog }) => sog! >= 10);

  it('makes no impossible jump', () => {
    const tracker = new VesselTracker();
    expect(new Set(reports.map((report) => tracker.applyReport(report)))).toEqual(new Set(['accepted']));
  });

  it('stays on the water at speed', () => {
    expect(fastPositions.filter(isOnLand)).toEqual([]);
  });

  it.each(['puget-sound', 'vancouver', 'san-francisco-bay', 'los-angeles', 'lower-columbia', 'houston'])(
    'has ships under way in %s',
    (regionId) => {
      expect(fastPositions.some((position) => findCoverageRegion(position)?.id === regionId)).toBe(true);
    },
  );

  it('gives each vessel its own name', () => {
    expect(new Set(reports.map(({ details }) => details?.name)).size).toBe(
      new Set(reports.map(({ mmsi }) => mmsi)).size,
    );
  });
});
