import { describe, expect, it } from 'vitest';
import { toCoordinate } from '../common/geometry.js';
import { findChannelDirection, isInLane } from './lane-segments.js';
import { getLaneLegs } from './lanes.js';

const MID_GALVESTON_BAY = { lat: 29.5, lon: -94.87 };

describe('isInLane', () => {
  it('is true at every waypoint of every lane', () => {
    const waypoints = getLaneLegs().flatMap((leg) => leg.waypoints.map(toCoordinate));
    expect(waypoints.filter((waypoint) => !isInLane(waypoint))).toEqual([]);
  });

  it.each([
    { name: 'West Point', lat: 47.662, lon: -122.44 },
    { name: 'Fort Point, beside the Golden Gate lane', lat: 37.8112, lon: -122.477 },
    { name: 'Redfish Island', lat: 29.512, lon: -94.887 },
  ])('is false at $name', (position) => expect(isInLane(position)).toBe(false));
});

describe('findChannelDirection', () => {
  it.each([
    { courseDeg: 330, direction: 'inbound' },
    { courseDeg: 150, direction: 'outbound' },
    { courseDeg: 60, direction: null },
  ])('is $direction on a course of $courseDeg° in Galveston Bay', ({ courseDeg, direction }) => {
    expect(findChannelDirection(MID_GALVESTON_BAY, courseDeg)).toBe(direction);
  });

  it('is null far from any lane', () => {
    expect(findChannelDirection({ lat: 28.9, lon: -94.5 }, 330)).toBeNull();
  });
});
