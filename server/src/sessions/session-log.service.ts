import { Injectable } from '@nestjs/common';
import { Clock } from '../common/clock.js';
import { DAY_MS } from '../common/units.js';
import { SessionNotFoundException } from './session-not-found.exception.js';
import { formatPeriod, toApiPoint, toCompletenessResponse, toWakeResponse } from './session-responses.js';
import { SessionsRepository } from './sessions.repository.js';
import type {
  Batch,
  LogPage,
  OwnSession,
  PageQuery,
  PublicSession,
  RiderCount,
  SessionPage,
} from './sessions.schemas.js';
import { shiftFixes } from './track-statistics.js';

export const PAGE_SIZE = 20;
export const RIDDEN_BY_WINDOW_MS = 30 * DAY_MS;

/** Reads ended sessions, for their owner or for the public. */
@Injectable()
export class SessionLogService {
  constructor(
    private readonly repository: SessionsRepository,
    private readonly clock: Clock,
  ) {}

  async listOwnSessions(userId: string, query: PageQuery): Promise<LogPage> {
    return { ...(await this.listSessions(userId, query)), totals: await this.repository.getTotals(userId) };
  }

  listPublicSessions(query: PageQuery): Promise<SessionPage> {
    return this.listSessions(null, query);
  }

  async getOwnSession(userId: string, sessionId: string): Promise<OwnSession> {
    const session = await this.repository.findSession(userId, sessionId);
    const summary = await this.repository.findSummary(userId, sessionId);
    if (!session || !summary) throw new SessionNotFoundException();
    const { isHidden, isArchiveExpired, completeness } = session;
    return {
      ...summary,
      ...formatPeriod(summary),
      isHidden,
      isArchiveExpired,
      completeness: completeness ? toCompletenessResponse(completeness) : undefined,
      wakes: (await this.repository.listWakes(sessionId)).map(toWakeResponse),
      batchCount: (await this.repository.listBatchIndexes(sessionId)).length,
      hasPublicTrack: await this.repository.hasPublicSummary(sessionId),
    };
  }

  async getPublicSession(sessionId: string): Promise<PublicSession> {
    const summary = await this.repository.findSummary(null, sessionId);
    if (!summary) throw new SessionNotFoundException();
    const wakes = (await this.repository.listWakes(sessionId)).filter((wake) => wake.isOnPublicTrack);
    return { ...summary, ...formatPeriod(summary), wakes: wakes.map(toWakeResponse) };
  }

  /** The times are corrected like those of the summary. */
  async getBatch(userId: string, sessionId: string, batchIndex: number): Promise<Batch> {
    const session = await this.repository.findSession(userId, sessionId);
    const batch = session && (await this.repository.findBatch(sessionId, batchIndex));
    if (!session || !batch) throw new SessionNotFoundException();
    return { points: shiftFixes(batch.fixes, session.completeness?.clockOffsetMs ?? 0).map(toApiPoint) };
  }

  async countRiders(mmsi: number): Promise<RiderCount> {
    const since = new Date(this.clock.getTimeMs() - RIDDEN_BY_WINDOW_MS);
    return { riderCount: await this.repository.countVerifiedRiders(mmsi, since) };
  }

  private async listSessions(ownerId: string | null, { cursor }: PageQuery): Promise<SessionPage> {
    const rows = await this.repository.listSummaries(ownerId, cursor, PAGE_SIZE + 1);
    const sessions = rows.slice(0, PAGE_SIZE).map((row) => ({ ...row, ...formatPeriod(row) }));
    const last = sessions.at(-1);
    return { sessions, nextCursor: last && rows.length > PAGE_SIZE ? `${last.startedAt}_${last.id}` : null };
  }
}
