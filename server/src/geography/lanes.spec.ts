import { windowed } from 'es-toolkit';
import { describe, expect, it } from 'vitest';
import { toCoordinate } from '../common/geometry.js';
import { findCoverageRegion } from './coverage.js';
import { findLandfall, isOnLand } from './land.js';
import { getLanes } from './lanes.js';

describe.each(getLanes())('lane $id', (lane) => {
  const waypoints = lane.waypoints.map(toCoordinate);

  it('has every waypoint on covered water', () => {
    expect(waypoints.filter((waypoint) => isOnLand(waypoint) || !findCoverageRegion(waypoint))).toEqual([]);
  });

  it('crosses no land', () => {
    expect(windowed(waypoints, 2).filter(([from, to]) => findLandfall(from!, to!))).toEqual([]);
  });

  it('has its port in its region', () => {
    const port = waypoints.at(lane.id.endsWith('-outbound') ? 0 : -1)!;
    expect(findCoverageRegion(port)?.id).toBe(lane.regionId);
  });
});
