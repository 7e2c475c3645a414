import { getDistanceM } from '@/geometry/coordinates';
import { MINUTE_MS } from '@/time/durations';
import { createUnitFormat } from '@/units/measurements';
import { getHeadingDeg, getVesselCoordinate } from '@/vessels/vessel';
import { describeVessel, formatTypeAndSpeed, formatVesselName } from '@/vessels/vessel-labels';
import { getHullSize, getWakeLengthPt } from '@/vessels/vessel-symbol';
import { createWakeShape, getWakeSpread } from '@/vessels/wake-shape';
import { createVessel, WAKE_MODEL } from '../support/chart';
import { NOW_MS } from '../support/predictions';

const unitFormat = createUnitFormat({ height: 'ft', speed: 'kn', distance: 'nm' });

describe('getVesselCoordinate', () => {
  it.each([
    ['advances 18 kn by 556 m in a minute', {}, MINUTE_MS, 556],
    ['stops advancing a fix after 6 min', {}, 30 * MINUTE_MS, 3334],
    ['does not advance a fix from the future of a slow device clock', {}, -MINUTE_MS, 0],
    ['does not advance a ship with no course', { cog: null }, MINUTE_MS, 0],
    ['does not advance a moored ship despite its GPS noise', { sog: 0.3 }, MINUTE_MS, 0],
  ])('%s', (_name, overrides, ageMs, expectedDistanceM) => {
    const vessel = createVessel(overrides);
    expect(getDistanceM(vessel, getVesselCoordinate(vessel, NOW_MS + ageMs))).toBeCloseTo(
      expectedDistanceM,
      0,
    );
  });
});

it.each([
  ['its heading', { heading: 175, cog: 180 }, 175],
  ['its course when it reports no heading', { heading: null, cog: 180 }, 180],
  ['nowhere when stopped with no heading', { heading: null, sog: 0 }, null],
])('points a ship along %s', (_name, overrides, expectedDeg) => {
  expect(getHeadingDeg(createVessel(overrides))).toBe(expectedDeg);
});

describe('hull symbol', () => {
  it('is longer for a longer ship', () => {
    expect(getHullSize(createVessel(), 50).height).toBeGreaterThan(
      getHullSize(createVessel({ lengthM: 140 }), 50).height,
    );
  });

  it('is true to scale close up', () => {
    expect(getHullSize(createVessel(), 2)).toEqual({ width: 21, height: 150 });
  });

  it('has a visible size when the length is unknown', () => {
    expect(getHullSize(createVessel({ lengthM: null, beamM: null }), 50)).toEqual({ width: 6, height: 11 });
  });
});

describe('wake', () => {
  it('is 1 km wide of the track 264 s behind an 18 kn ship, as the model has it', () => {
    const distanceAsternM = 264 * 9.26;
    expect(Math.abs(createWakeShape(WAKE_MODEL, distanceAsternM, 0).starboardTip.x - 1000)).toBeLessThan(3);
  });

  it('keeps every crest inside the V', () => {
    const crestEnds = createWakeShape(WAKE_MODEL, 100, 11).crests.map(({ to }) => to);
    expect(crestEnds.filter(({ x, y }) => Math.abs(x) > y * getWakeSpread(WAKE_MODEL))).toEqual([]);
  });

  it('is not drawn for a ship too slow to make one', () => {
    expect(getWakeLengthPt(WAKE_MODEL, createVessel({ sog: 6, wakeHeightM: 0 }), 50)).toBe(0);
  });

  it('is drawn long enough to reach a distant spot', () => {
    expect(
      getWakeLengthPt(WAKE_MODEL, createVessel(), 50, 3000) * 50 * getWakeSpread(WAKE_MODEL),
    ).toBeGreaterThan(3000);
  });
});

it.each([
  ['PACIFIC MERIDIAN', 'Pacific Meridian'],
  ['MSC ANNA II', 'MSC Anna II'],
  ['QUEEN OF THE NORTH', 'Queen of the North'],
  ["ST. MARY'S", "St. Mary's"],
  ['McAllister Boys', 'McAllister Boys'],
  [null, 'Unnamed ship'],
])('formats the name %s as %s', (name, expectedName) => {
  expect(formatVesselName(name)).toBe(expectedName);
});

it.each([
  [{}, 'Cargo, 18.0 kn, heading south'],
  [{ heading: 350 }, 'Cargo, 18.0 kn, heading north'],
  [{ sog: 0.1 }, 'Cargo, stopped'],
  [{ sog: null }, 'Cargo'],
])('describes a ship with %j as "%s"', (overrides, expectedText) => {
  expect(describeVessel(createVessel(overrides), unitFormat)).toBe(expectedText);
});

it.each([
  [{}, 'Cargo · 18.0\u00A0kn'],
  [{ sog: 0.1 }, 'Cargo · stopped'],
  [{ sog: null }, 'Cargo'],
])('summarizes a ship with %j as "%s"', (overrides, expectedText) => {
  expect(formatTypeAndSpeed(createVessel(overrides), unitFormat)).toBe(expectedText);
});
