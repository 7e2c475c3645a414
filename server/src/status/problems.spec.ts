import { describe, expect, it } from 'vitest';
import { findProblems } from './problems.js';
import type { StatusReport } from './status.schemas.js';

const SOURCE = { name: 'pier', isConnected: true, lastError: null, ageS: 5 };
const WIND = { isOverBudget: false, lastError: null };
const ALERTS = { lastCycleAgeS: 10, maxDeliveryDelayS: 2 };

function createReport(overrides: object = {}) {
  const regions = [{ id: 'texas', status: 'uncovered' }];
  return {
    sources: [SOURCE],
    regions,
    timetables: [],
    wind: WIND,
    alerts: ALERTS,
    ...overrides,
  } as unknown as StatusReport;
}

describe('findProblems', () => {
  it('finds none on a working server that does not cover every region', () => {
    expect(findProblems(createReport())).toEqual([]);
  });

  it.each([
    ['pier is not connected: reset', { sources: [{ ...SOURCE, isConnected: false, lastError: 'reset' }] }],
    ['pier has sent no position', { sources: [{ ...SOURCE, ageS: null }] }],
    ['pier has sent no position', { sources: [{ ...SOURCE, ageS: 301 }] }],
    ['texas is no longer heard', { regions: [{ id: 'texas', status: 'delayed' }] }],
    ['Ferries has expired', { timetables: [{ agencyName: 'Ferries', expiresInS: 0 }] }],
    ['Ferries expires within 7 days', { timetables: [{ agencyName: 'Ferries', expiresInS: 3600 }] }],
    ['wind source fails: 429', { wind: { ...WIND, lastError: '429' } }],
    ['wind budget is spent', { wind: { ...WIND, isOverBudget: true } }],
    ['push gateway fails: 401', { alerts: { ...ALERTS, gatewayError: '401' } }],
    ['No alert cycle', { alerts: { ...ALERTS, lastCycleAgeS: 61 } }],
    ['A push took over 60 s', { alerts: { ...ALERTS, maxDeliveryDelayS: 61 } }],
  ])('reports "%s"', (text, overrides) => {
    expect(findProblems(createReport(overrides))).toEqual([expect.stringContaining(text)]);
  });
});
