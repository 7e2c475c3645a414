import { maxBy, range } from 'es-toolkit';
import { describe, expect, it } from 'vitest';
import { START_TIME_MS } from '../../test/support/manual-clock.js';
import type { Coordinate } from '../common/geometry.js';
import { HOUR_MS } from '../common/units.js';
import { predictCurrent } from '../tides/current-prediction.js';
import { findCurrentStation } from '../tides/stations.js';
import { createWakeSource, estimateHull } from './wake-source.js';

const HULL = { lengthM: 250, beamM: 44, draughtM: 13 };
const GOLDEN_GATE = { lat: 37.82, lon: -122.48 };

function createSource(position: Coordinate, courseDeg: number | null = 0, timeMs = START_TIME_MS) {
  return createWakeSource(HULL, { ...position, timeMs, speedKn: 15, courseDeg });
}

function findStrongestFlood() {
  const station = findCurrentStation(GOLDEN_GATE)!;
  const { events } = predictCurrent(station, { startMs: START_TIME_MS, endMs: START_TIME_MS + 24 * HOUR_MS });
  return { ...maxBy(events, ({ value }) => value)!, directionDeg: station.current!.flood_direction! };
}

describe('estimateHull', () => {
  it('keeps reported dimensions', () => expect(estimateHull(HULL)).toEqual(HULL));

  it('estimates beam and draught from the length', () => {
    expect(estimateHull({ lengthM: 250, beamM: null, draughtM: null })).toEqual({
      lengthM: 250,
      beamM: 40,
      draughtM: expect.closeTo(11.6),
    });
  });
});

describe('createWakeSource', () => {
  it.each([
    { water: 'Galveston Bay', lat: 29.5, lon: -94.87, isShallowChannel: true },
    { water: 'the Columbia', lat: 46.1, lon: -122.96, isShallowChannel: true },
    { water: 'Puget Sound', lat: 47.66, lon: -122.46, isShallowChannel: false },
  ])('sets isShallowChannel to $isShallowChannel in $water', ({ lat, lon, isShallowChannel }) => {
    expect(createSource({ lat, lon })).toMatchObject({ isShallowChannel });
  });

  it.each([
    { effect: 'subtracts a following', offsetDeg: 0, sign: -1 },
    { effect: 'adds an opposing', offsetDeg: 180, sign: 1 },
    { effect: 'ignores a crossing', offsetDeg: 90, sign: 0 },
  ])('$effect current', ({ offsetDeg, sign }) => {
    const { timeMs, value, directionDeg } = findStrongestFlood();
    const { waterSpeedKn } = createSource(GOLDEN_GATE, directionDeg + offsetDeg, timeMs);
    expect(waterSpeedKn).toBeCloseTo(15 + sign * value, 1);
  });

  it('uses the speed over ground far from any current station', () => {
    const speedsKn = range(12).map(
      (hour) => createSource({ lat: 47, lon: -125.2 }, 0, START_TIME_MS + hour * HOUR_MS).waterSpeedKn,
    );
    expect(new Set(speedsKn)).toEqual(new Set([15]));
  });
});
