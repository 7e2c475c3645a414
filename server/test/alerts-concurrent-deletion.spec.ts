import { describe, expect, it, vi } from 'vitest';
import { addRule, startAlertScenario } from './support/alerts.js';
import { WAIT_OPTIONS } from './support/server-process.js';

const BLOCKED_SESSIONS_SQL = `SELECT FROM pg_stat_activity
  WHERE datname = current_database() AND wait_event_type = 'Lock'`;

describe('a spot that is deleted while its alert is recorded', () => {
  it('does not delay the alerts of other spots', async () => {
    const { server, sender, caller, spot, injectShip } = await startAlertScenario();
    const deletedSpot = await addRule(server, caller);

    let cycle: Promise<unknown> | undefined;
    await server.dataSource.transaction(async (manager) => {
      await manager.query('DELETE FROM spots WHERE client_id = $1', [deletedSpot.id]);
      cycle = injectShip(15);
      await vi.waitUntil(
        async () => (await server.dataSource.query(BLOCKED_SESSIONS_SQL)).length > 0,
        WAIT_OPTIONS,
      );
    });
    await cycle;

    expect(sender.messages.map(({ data }) => data.spotId)).toEqual([spot.id]);
  });
});
