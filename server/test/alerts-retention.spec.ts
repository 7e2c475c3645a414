import { describe, expect, it, vi } from 'vitest';
import { AlertRecord } from '../src/alerts/alert-record.entity.js';
import { RECEIPT_DELAY_MS, RECEIPT_RETENTION_MS, RECORD_RETENTION_MS } from '../src/alerts/alerts-cleanup.js';
import { PendingReceipt } from '../src/alerts/pending-receipt.entity.js';
import { HOUR_MS } from '../src/common/units.js';
import { startAlertScenario } from './support/alerts.js';

describe('retention', () => {
  it('deletes a job when its push is accepted', async () => {
    const { server, injectShip } = await startAlertScenario();
    await injectShip(15);
    expect(await server.dataSource.query('SELECT FROM pgboss.job')).toEqual([]);
  });

  it('deletes a pending receipt when it has been read', async () => {
    const { server, injectShip } = await startAlertScenario();
    await injectShip(15);
    await server.advanceClock(RECEIPT_DELAY_MS);
    expect(await server.dataSource.manager.count(PendingReceipt)).toBe(0);
  });

  describe.each([
    { entity: PendingReceipt, retentionMs: RECEIPT_RETENTION_MS },
    { entity: AlertRecord, retentionMs: RECORD_RETENTION_MS },
  ])('of $entity.name', ({ entity, retentionMs }) => {
    async function startServerAtEndOfRetention() {
      const { server, sender, injectShip } = await startAlertScenario();
      vi.spyOn(sender, 'getReceipts').mockResolvedValue(new Map());
      await injectShip(15);
      server.feed.removeInjectedShips();
      await server.advanceClock(retentionMs);
      return server;
    }

    it(`keeps a row for ${retentionMs} ms`, async () => {
      const server = await startServerAtEndOfRetention();
      expect(await server.dataSource.manager.count(entity)).toBe(1);
    });

    it('deletes the row within the next hour', async () => {
      const server = await startServerAtEndOfRetention();
      await server.advanceClock(HOUR_MS);
      expect(await server.dataSource.manager.count(entity)).toBe(0);
    });
  });
});
