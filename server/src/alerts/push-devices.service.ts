import { Injectable } from '@nestjs/common';
import { DataSource, type EntityManager, Not } from 'typeorm';
import { Clock } from '../common/clock.js';
import type { DeviceRequest } from './alerts.schemas.js';
import type { PendingReceipt } from './pending-receipt.entity.js';
import { PushDevice } from './push-device.entity.js';

@Injectable()
export class PushDevicesService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
  ) {}

  /** A reinstalled app can keep its token, which then moves to the new installation. */
  registerDevice(installationId: string, { token, heightUnit }: DeviceRequest): Promise<void> {
    const registeredAt = new Date(this.clock.getTimeMs());
    return this.dataSource.transaction(async (manager) => {
      await manager.delete(PushDevice, { token, installationId: Not(installationId) });
      await manager.upsert(PushDevice, { installationId, token, heightUnit, registeredAt }, [
        'installationId',
      ]);
    });
  }

  /** Deletes the devices that refused a push as unregistered, except those that have registered again since. */
  async deleteUnregistered(manager: EntityManager, pushes: Omit<PendingReceipt, 'id'>[]): Promise<void> {
    if (pushes.length === 0) return;
    await manager.query(
      `DELETE FROM push_devices USING unnest($1::text[], $2::timestamptz[]) AS push (token, sent_at)
       WHERE push_devices.token = push.token AND registered_at <= sent_at`,
      [pushes.map(({ token }) => token), pushes.map(({ sentAt }) => sentAt)],
    );
  }
}
