import { range } from 'es-toolkit';
import { describe, expect, it } from 'vitest';
import { START_TIME_MS } from '../../../test/support/manual-clock.js';
import { createVessel } from '../../../test/support/vessels.js';
import { estimateClockLeadMs, FixTimer } from './fix-timer.js';

/** Times are seconds from a whole minute. */
function getFixTimeS(timer: FixTimer, receiptS: number, utcSecond: number, { mmsi = 1, lat = 47.66 } = {}) {
  const position = createVessel({ timeMs: START_TIME_MS + receiptS * 1000, lat });
  return (timer.getFixTimeMs(mmsi, position, utcSecond) - START_TIME_MS) / 1000;
}

function createPromptTimer() {
  const timer = new FixTimer();
  for (const mmsi of range(100, 400)) getFixTimeS(timer, 0, 0, { mmsi });
  return timer;
}

describe('FixTimer', () => {
  it.each([
    { receiptS: 20.7, utcSecond: 20, expectedS: 20 },
    { receiptS: 65, utcSecond: 20, expectedS: 20 },
    { receiptS: 58, utcSecond: 1, expectedS: 61 },
  ])(
    'dates second $utcSecond received at $receiptS s as $expectedS s',
    ({ receiptS, utcSecond, expectedS }) => {
      expect(getFixTimeS(new FixTimer(), receiptS, utcSecond)).toBe(expectedS);
    },
  );

  it("ignores a vessel's wrong clock when the source is prompt", () => {
    expect(getFixTimeS(createPromptTimer(), 50, 9)).toBe(50);
  });

  it('trusts a vessel whose clock was right, although the source is mostly prompt', () => {
    const timer = createPromptTimer();
    getFixTimeS(timer, 0, 0);
    expect(getFixTimeS(timer, 50, 9)).toBe(9);
  });

  it('ignores a second that stays the same while the vessel moves', () => {
    const timer = new FixTimer();
    getFixTimeS(timer, 0, 0);
    expect(getFixTimeS(timer, 10, 0, { lat: 47.661 })).toBe(10);
  });
});

describe('estimateClockLeadMs', () => {
  it.each([
    ['a clock that is 90 s fast', [90, 90, 90, 20, -80], 90],
    ['one vessel with a wrong date', [300, 0, -5, -10, -100], 0],
    ['a date that is an hour ahead', [3600], 0],
    ['no report', [], 0],
  ])('handles %s', (_description, leadsS, expectedS) => {
    const reports = leadsS.map((leadS, mmsi) => ({ mmsi, position: createVessel({ timeMs: leadS * 1000 }) }));
    expect(estimateClockLeadMs(reports, 0)).toBe(expectedS * 1000);
  });
});
