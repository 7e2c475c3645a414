import { describe, expect, it } from 'vitest';
import { DAY_MS } from '../src/common/units.js';
import { UsageTotal } from '../src/usage/usage-total.entity.js';
import { USAGE_RETENTION_MS } from '../src/usage/usage.service.js';
import { startTestServer } from './support/test-server.js';

const REPORT = { counts: [{ event: 'app_opened', count: 2 }] };

describe('POST /usage', () => {
  it('adds reports to one total for the day', async () => {
    const { http, dataSource } = await startTestServer();

    await http.post('/usage').send(REPORT).expect(204);
    await http.post('/usage').send(REPORT).expect(204);

    expect(await dataSource.manager.find(UsageTotal)).toEqual([
      { date: '2027-01-10', event: 'app_opened', eventCount: '4' },
    ]);
  });

  it.each([
    ['an event outside the list', { counts: [{ event: 'searched_for_home', count: 1 }] }],
    ['an identifier', { ...REPORT, deviceId: 'a' }],
  ])('rejects %s', async (_name, report) => {
    const { http } = await startTestServer();

    await http.post('/usage').send(report).expect(400);
  });

  it('deletes totals after the retention period', async () => {
    const { http, dataSource, advanceClock } = await startTestServer();
    await http.post('/usage').send(REPORT).expect(204);

    await advanceClock(USAGE_RETENTION_MS + DAY_MS);

    expect(await dataSource.manager.count(UsageTotal)).toBe(0);
  });
});
