import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { MINUTE_MS } from '../common/units.js';
import {
  type AlertConditions,
  type AlertHistory,
  type AlertInput,
  decideAlerts,
  getReadyTimeMs,
  type DecidedLead,
  LEAD_MINUTES,
  type UpcomingWake,
} from './alert-decision.js';

const NOW_MS = Date.parse('2027-01-10T22:00:00Z');

function createRule(overrides: Partial<AlertConditions> = {}): AlertConditions {
  return {
    minQuality: 5,
    leadMins: [20],
    snoozeUntil: null,
    quietStart: null,
    quietEnd: null,
    dailyLimit: 6,
    timeZone: 'America/Los_Angeles',
    ...overrides,
  };
}

function createWake(remainingMin: number, overrides: Partial<UpcomingWake> = {}): UpcomingWake {
  return {
    mmsi: 1,
    passageId: 'a',
    arrivalTimeMs: NOW_MS + remainingMin * MINUTE_MS,
    leaveTimeMs: null,
    quality: 7,
    ...overrides,
  };
}

function createDecidedLead(overrides: Partial<DecidedLead>): DecidedLead {
  return { mmsi: 1, passageId: 'a', leadMin: 20, outcome: 'sent', remainingMin: 20, ...overrides };
}

function createHistory(...leadMins: number[]): AlertHistory {
  return {
    sentTodayCount: leadMins.length,
    decidedLeads: leadMins.map((leadMin) => createDecidedLead({ leadMin, remainingMin: leadMin })),
  };
}

function getDecisions(overrides: Partial<AlertInput<UpcomingWake>>, nowMs = NOW_MS) {
  const defaults = { rule: createRule(), wakes: [createWake(20)], history: createHistory() };
  return decideAlerts({ ...defaults, mutedMmsis: [], ...overrides }, nowMs);
}

describe('decideAlerts', () => {
  it('sends when the lead is reached', () => {
    expect(getDecisions({})).toMatchObject([{ leadMin: 20, outcome: 'sent' }]);
  });

  it('sends a wake of exactly the minimum quality', () => {
    expect(getDecisions({ wakes: [createWake(20, { quality: 5 })] })).toMatchObject([{ outcome: 'sent' }]);
  });

  it.each([
    ['before the lead', { wakes: [createWake(20.1)] }],
    ['after the time to leave', { wakes: [createWake(20, { leaveTimeMs: NOW_MS })] }],
    ['at arrival', { wakes: [createWake(0)] }],
    ['below the minimum quality', { wakes: [createWake(20, { quality: 4 })] }],
    ['for a lead that was already decided', { history: createHistory(20) }],
  ])('decides nothing %s', (_name, input) => {
    expect(getDecisions(input)).toEqual([]);
  });

  it('sends only the shortest lead for a ship first seen inside several', () => {
    const rule = createRule({ leadMins: [20, 30, 45] });
    expect(getDecisions({ rule, wakes: [createWake(12)] })).toMatchObject([{ leadMin: 20 }]);
  });

  it('sends a shorter lead after a longer one', () => {
    const rule = createRule({ leadMins: [10, 20] });
    expect(getDecisions({ rule, wakes: [createWake(10)], history: createHistory(20) })).toMatchObject([
      { leadMin: 10, outcome: 'sent' },
    ]);
  });

  it.each([
    ['skips a lead that a push preceded by 30 s', { remainingMin: 10.5 }, 0],
    ['sends a lead that a push preceded by 3 min', { remainingMin: 13 }, 1],
    ['sends a lead that a suppressed one preceded by 30 s', { remainingMin: 10.5, outcome: 'snoozed' }, 1],
  ] as const)('%s', (_name, decidedLead, decisionCount) => {
    const rule = createRule({ leadMins: [10, 20] });
    const history = { sentTodayCount: 0, decidedLeads: [createDecidedLead(decidedLead)] };
    expect(getDecisions({ rule, wakes: [createWake(10)], history })).toHaveLength(decisionCount);
  });

  it('sends no longer lead when the arrival drifts later', () => {
    const rule = createRule({ leadMins: [20, 30] });
    expect(getDecisions({ rule, wakes: [createWake(24)], history: createHistory(20) })).toEqual([]);
  });

  it('treats the next passage of a ship as new', () => {
    expect(
      getDecisions({ wakes: [createWake(20, { passageId: 'b' })], history: createHistory(20) }),
    ).toMatchObject([{ outcome: 'sent' }]);
  });

  it.each([
    ['snoozed', { rule: createRule({ snoozeUntil: new Date(NOW_MS + 1) }) }],
    ['sent', { rule: createRule({ snoozeUntil: new Date(NOW_MS) }) }],
    ['muted', { mutedMmsis: [1] }],
    ['sent', { mutedMmsis: [2] }],
    ['daily-limit', { history: { sentTodayCount: 6, decidedLeads: [] } }],
  ])('gives the outcome %s for %j', (outcome, input) => {
    expect(getDecisions(input)).toMatchObject([{ outcome }]);
  });

  it('gives the last alert of the day to the better of two wakes', () => {
    const wakes = [createWake(15), createWake(20, { mmsi: 2, quality: 9 })];
    expect(getDecisions({ rule: createRule({ dailyLimit: 1 }), wakes })).toMatchObject([
      { wake: { mmsi: 2 }, outcome: 'sent' },
      { wake: { mmsi: 1 }, outcome: 'daily-limit' },
    ]);
  });

  it.each([
    ['21:00', '06:30', '2027-01-10T20:59-08:00', 'sent'],
    ['21:00', '06:30', '2027-01-10T21:00-08:00', 'quiet-hours'],
    ['21:00', '06:30', '2027-01-11T00:00-08:00', 'quiet-hours'],
    ['21:00', '06:30', '2027-01-11T06:29-08:00', 'quiet-hours'],
    ['21:00', '06:30', '2027-01-11T06:30-08:00', 'sent'],
    ['09:00', '17:00', '2027-01-11T08:59-08:00', 'sent'],
    ['09:00', '17:00', '2027-01-11T12:00-08:00', 'quiet-hours'],
    ['09:00', '17:00', '2027-01-11T17:00-08:00', 'sent'],
    ['01:00', '02:00', '2026-11-01T01:30-07:00', 'quiet-hours'],
    ['01:00', '02:00', '2026-11-01T01:30-08:00', 'quiet-hours'],
    ['21:00', '02:30', '2027-03-14T03:00-07:00', 'sent'],
  ])('with quiet hours from %s to %s, at %s gives %s', (quietStart, quietEnd, time, outcome) => {
    const nowMs = Date.parse(time);
    const wakes = [createWake(0, { arrivalTimeMs: nowMs + MINUTE_MS })];
    expect(getDecisions({ rule: createRule({ quietStart, quietEnd }), wakes }, nowMs)).toMatchObject([
      { outcome },
    ]);
  });

  it('sends strictly shortening leads within the daily limit, however the arrival drifts', () => {
    const leadMinsArbitrary = fc.subarray([...LEAD_MINUTES], { minLength: 1 });
    const driftArbitrary = fc.array(fc.integer({ min: -5, max: 60 }), { maxLength: 40 });
    fc.assert(
      fc.property(
        leadMinsArbitrary,
        fc.integer({ min: 1, max: 5 }),
        driftArbitrary,
        (leadMins, dailyLimit, drift) => {
          const sentLeadMins: number[] = [];
          for (const remainingMin of drift) {
            const [decision] = getDecisions({
              rule: createRule({ leadMins, dailyLimit }),
              wakes: [createWake(remainingMin)],
              history: createHistory(...sentLeadMins),
            });
            if (decision?.outcome === 'sent') sentLeadMins.push(decision.leadMin);
          }
          expect(sentLeadMins).toEqual(
            [...new Set(sentLeadMins)].toSorted((a, b) => b - a).slice(0, dailyLimit),
          );
        },
      ),
      { seed: 6 },
    );
  });
});

describe('getReadyTimeMs', () => {
  const wake = { passTimeMs: 0, earliestArrivalTimeMs: 5 * MINUTE_MS };

  it('is the early edge of the arrival window in open water', () => {
    expect(getReadyTimeMs(wake)).toBe(5 * MINUTE_MS);
  });

  it("is the ship's pass in a channel", () => {
    expect(getReadyTimeMs({ ...wake, channel: {} })).toBe(0);
  });
});
