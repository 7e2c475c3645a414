import { Injectable, NotFoundException } from '@nestjs/common';
import { DataSource, LessThan, Not } from 'typeorm';
import { Clock } from '../common/clock.js';
import { DAY_MS, HOUR_MS } from '../common/units.js';
import { Job } from '../scheduler/job.decorator.js';
import { lockOwnedSession, SESSION_NOT_FOUND_MESSAGE } from './owned-session.js';
import { Session, SessionSummary, TrackBatch, WakeMet } from './session.entity.js';
import { toWakeResponse } from './session-log.service.js';
import type { WakeMetResponse } from './sessions.schemas.js';

/** For unfinished uploads, which the device still holds and can send again, and for the ids of deleted sessions. */
export const INCOMPLETE_SESSION_RETENTION_MS = 30 * DAY_MS;

/** The owner's changes to a session. */
@Injectable()
export class SessionsService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
  ) {}

  async setPublic(userId: string, id: string, isPublic: boolean): Promise<void> {
    const { affected } = await this.dataSource.manager.update(
      Session,
      { id, userId, state: 'ended' },
      { isPublic },
    );
    if (!affected) throw new NotFoundException(SESSION_NOT_FOUND_MESSAGE);
  }

  deleteSession(userId: string, sessionId: string): Promise<void> {
    return this.dataSource.transaction(async (manager) => {
      await lockOwnedSession(manager, userId, sessionId);
      for (const entity of [TrackBatch, SessionSummary, WakeMet]) await manager.delete(entity, { sessionId });
      const updatedAt = new Date(this.clock.getTimeMs());
      await manager.update(Session, sessionId, { state: 'deleted', isPublic: false, updatedAt });
    });
  }

  async tickWake(userId: string, wakeId: string, rodeIt: boolean): Promise<WakeMetResponse> {
    const { manager } = this.dataSource;
    const wake = await manager.findOneBy(WakeMet, { id: wakeId });
    if (!wake || !(await manager.existsBy(Session, { id: wake.sessionId, userId }))) {
      throw new NotFoundException(SESSION_NOT_FOUND_MESSAGE);
    }
    const changes = { rodeIt, verified: rodeIt && wake.failure === null };
    await manager.update(WakeMet, wakeId, changes);
    return toWakeResponse(Object.assign(wake, changes));
  }

  @Job({ name: 'delete-incomplete-sessions', intervalMs: HOUR_MS, isLeaderOnly: true })
  async deleteIncompleteSessions(): Promise<void> {
    const cutoff = new Date(this.clock.getTimeMs() - INCOMPLETE_SESSION_RETENTION_MS);
    await this.dataSource.manager.delete(Session, { state: Not('ended'), updatedAt: LessThan(cutoff) });
  }
}
