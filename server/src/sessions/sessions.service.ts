import { Injectable } from '@nestjs/common';
import type { Principal } from '../accounts/principal.js';
import { Clock } from '../common/clock.js';
import { DAY_MS, HOUR_MS } from '../common/units.js';
import { Job } from '../scheduler/job.decorator.js';
import { SessionLogService } from './session-log.service.js';
import { SessionNotFoundException } from './session-not-found.exception.js';
import type { ReportReason } from './session-report.entity.js';
import { toWakeResponse } from './session-responses.js';
import { SessionsRepository } from './sessions.repository.js';
import type { OwnSession, WakeMetResponse } from './sessions.schemas.js';

/** For unfinished uploads, which the device can send again, and for the ids of deleted sessions. */
export const INCOMPLETE_SESSION_RETENTION_MS = 30 * DAY_MS;

/** Changes to a session after its upload. */
@Injectable()
export class SessionsService {
  constructor(
    private readonly repository: SessionsRepository,
    private readonly log: SessionLogService,
    private readonly clock: Clock,
  ) {}

  async setPublic(userId: string, id: string, isPublic: boolean): Promise<OwnSession> {
    await this.repository.updateVisibility(userId, id, isPublic);
    return this.log.getOwnSession(userId, id);
  }

  deleteSession(userId: string, id: string): Promise<void> {
    return this.repository.runInTransaction(async (repository) => {
      if (!(await repository.lockSession(userId, id))) throw new SessionNotFoundException();
      await repository.deleteSessionContent(id);
      const updatedAt = new Date(this.clock.getTimeMs());
      await repository.updateSession(id, {
        state: 'deleted',
        isPublic: false,
        completeness: null,
        updatedAt,
      });
    });
  }

  async tickWake(userId: string, wakeId: string, rodeIt: boolean): Promise<WakeMetResponse> {
    const wake = await this.repository.findWake(wakeId);
    if (!wake || !(await this.repository.findSession(userId, wake.sessionId))) {
      throw new SessionNotFoundException();
    }
    const changes = { rodeIt, verified: rodeIt && wake.failure === null };
    await this.repository.updateWake(wakeId, changes);
    return toWakeResponse(Object.assign(wake, changes));
  }

  async reportSession(reporter: Principal, sessionId: string, reason: ReportReason): Promise<void> {
    if (!(await this.repository.findSummary(null, sessionId))) throw new SessionNotFoundException();
    const reportedAt = new Date(this.clock.getTimeMs());
    await this.repository.upsertReport({ ...reporter, sessionId, reason, reportedAt });
  }

  @Job({ name: 'delete-incomplete-sessions', intervalMs: HOUR_MS, isLeaderOnly: true })
  deleteIncompleteSessions(): Promise<void> {
    const cutoff = new Date(this.clock.getTimeMs() - INCOMPLETE_SESSION_RETENTION_MS);
    return this.repository.deleteIncompleteSessionsBefore(cutoff);
  }
}
