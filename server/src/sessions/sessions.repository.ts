import { Injectable } from '@nestjs/common';
import { EntityManager, LessThan, Not } from 'typeorm';
import { Session, SessionSummary, TrackBatch, WakeMet } from './session.entity.js';
import { SessionReport } from './session-report.entity.js';
import type { ListedSession, PageQuery, PublicSession, SessionTotals } from './sessions.schemas.js';

type WithDates<Response> = Omit<Response, 'startedAt' | 'endedAt'> & { startedAt: Date; endedAt: Date };
export type ListedSessionRow = WithDates<ListedSession>;
export type SummaryRow = WithDates<Omit<PublicSession, 'wakes'>>;

const SUMMARIES_SQL = `
  session_summaries summary
  JOIN sessions session ON session.id = summary.session_id
  JOIN users owner ON owner.id = session.user_id AND owner.deleted_at IS NULL`;

/** Selects the owner's summaries for the user id in $1, and the public ones when $1 is null. */
const VISIBLE_SQL = `(
  $1::uuid IS NULL AND summary.audience = 'public' AND session.is_public AND NOT session.is_hidden
  OR session.user_id = $1 AND summary.audience = 'owner'
)`;

const WAKE_COUNTS_SQL = `LATERAL (
  SELECT count(*)::integer AS "wakeCount", (count(*) FILTER (WHERE verified))::integer AS "verifiedCount"
  FROM wakes_met WHERE session_id = session.id AND (summary.audience = 'owner' OR is_on_public_track)
) AS counts`;

const OVERVIEW_COLUMNS = `
  session.id, session.is_public AS "public", owner.handle, started_at AS "startedAt", ended_at AS "endedAt",
  place_name AS "placeName", lat, lon, duration_s AS "durationS", distance_m AS "distanceM",
  average_kn AS "avgKn", top_kn AS "topKn", on_wave_s AS "onWaveSec"`;

/** A method with an `ownerId` reads that user's own summaries, or the public ones if it is null. */
@Injectable()
export class SessionsRepository {
  constructor(private readonly manager: EntityManager) {}

  runInTransaction<Result>(work: (repository: SessionsRepository) => Promise<Result>): Promise<Result> {
    return this.manager.transaction((manager) => work(new SessionsRepository(manager)));
  }

  hasSession(id: string): Promise<boolean> {
    return this.manager.existsBy(Session, { id });
  }

  findSession(userId: string, id: string): Promise<Session | null> {
    return this.manager.findOneBy(Session, { id, userId });
  }

  /** Locks the row until the transaction ends. */
  lockSession(userId: string, id: string): Promise<Session | null> {
    return this.manager.findOne(Session, { where: { id, userId }, lock: { mode: 'pessimistic_write' } });
  }

  countSessions(userId: string): Promise<number> {
    return this.manager.countBy(Session, { userId, state: Not('deleted') });
  }

  /** Ignores a row whose id is already stored. */
  async insertSession(session: Pick<Session, 'id' | 'userId' | 'state' | 'updatedAt'>): Promise<void> {
    await this.manager.createQueryBuilder().insert().into(Session).values(session).orIgnore().execute();
  }

  async updateSession(id: string, changes: Partial<Session>): Promise<void> {
    await this.manager.update(Session, id, changes);
  }

  /** Has no effect unless `userId` has an ended session with this id. */
  async updateVisibility(userId: string, id: string, isPublic: boolean): Promise<void> {
    await this.manager.update(Session, { id, userId, state: 'ended' }, { isPublic });
  }

  /** Deletes every row that refers to the session, and keeps the session's own row. */
  async deleteSessionContent(sessionId: string): Promise<void> {
    for (const entity of [TrackBatch, SessionSummary, WakeMet, SessionReport])
      await this.manager.delete(entity, { sessionId });
  }

  async deleteIncompleteSessionsBefore(time: Date): Promise<void> {
    await this.manager.delete(Session, { state: Not('ended'), updatedAt: LessThan(time) });
  }

  /** Ignores a batch whose index is already stored. */
  async insertBatch(batch: TrackBatch): Promise<void> {
    await this.manager.createQueryBuilder().insert().into(TrackBatch).values(batch).orIgnore().execute();
  }

  findBatch(sessionId: string, batchIndex: number): Promise<TrackBatch | null> {
    return this.manager.findOneBy(TrackBatch, { sessionId, batchIndex });
  }

  listBatches(sessionId: string): Promise<TrackBatch[]> {
    return this.manager.findBy(TrackBatch, { sessionId });
  }

  async listBatchIndexes(sessionId: string): Promise<number[]> {
    const batches = await this.manager.find(TrackBatch, {
      select: { batchIndex: true },
      where: { sessionId },
      order: { batchIndex: 'ASC' },
    });
    return batches.map(({ batchIndex }) => batchIndex);
  }

  async insertSummaries(summaries: SessionSummary[]): Promise<void> {
    await this.manager.insert(SessionSummary, summaries);
  }

  hasPublicSummary(sessionId: string): Promise<boolean> {
    return this.manager.existsBy(SessionSummary, { sessionId, audience: 'public' });
  }

  async findSummary(ownerId: string | null, sessionId: string): Promise<SummaryRow | null> {
    const [row] = await this.manager.query<SummaryRow[]>(
      `SELECT ${OVERVIEW_COLUMNS}, lines, on_wave_lines AS "onWaveLines"
       FROM ${SUMMARIES_SQL} WHERE ${VISIBLE_SQL} AND session.id = $2`,
      [ownerId, sessionId],
    );
    return row ?? null;
  }

  /** Returns at most `limit` rows that follow `cursor`, newest first. */
  listSummaries(
    ownerId: string | null,
    cursor: PageQuery['cursor'],
    limit: number,
  ): Promise<ListedSessionRow[]> {
    return this.manager.query(
      `SELECT ${OVERVIEW_COLUMNS}, thumbnail_lines AS "thumbnailLines", counts.*,
         is_archive_expired OR coalesce(completeness -> 'unheardIntervals', '[]') <> '[]' AS "mayMissWakes"
       FROM ${SUMMARIES_SQL}, ${WAKE_COUNTS_SQL}
       WHERE ${VISIBLE_SQL} AND ($2::timestamptz IS NULL OR (started_at, summary.session_id) < ($2, $3::uuid))
       ORDER BY started_at DESC, summary.session_id DESC LIMIT $4`,
      [ownerId, ...(cursor ?? [null, null]), limit],
    );
  }

  async getTotals(userId: string): Promise<SessionTotals> {
    const [totals] = await this.manager.query<[SessionTotals]>(
      `SELECT count(*)::integer AS "sessionCount", coalesce(sum(duration_s), 0) AS "durationS",
         coalesce(sum(distance_m), 0) AS "distanceM", coalesce(sum(on_wave_s), 0) AS "onWaveSec",
         coalesce(sum("wakeCount"), 0)::integer AS "wakeCount",
         coalesce(sum("verifiedCount"), 0)::integer AS "verifiedCount"
       FROM ${SUMMARIES_SQL}, ${WAKE_COUNTS_SQL} WHERE ${VISIBLE_SQL}`,
      [userId],
    );
    return totals;
  }

  async insertWakes(wakes: Omit<WakeMet, 'id' | 'rodeIt' | 'verified'>[]): Promise<void> {
    await this.manager.insert(WakeMet, wakes);
  }

  findWake(id: string): Promise<WakeMet | null> {
    return this.manager.findOneBy(WakeMet, { id });
  }

  listWakes(sessionId: string): Promise<WakeMet[]> {
    return this.manager.find(WakeMet, { where: { sessionId }, order: { time: 'ASC' } });
  }

  async updateWake(id: string, changes: Pick<WakeMet, 'rodeIt' | 'verified'>): Promise<void> {
    await this.manager.update(WakeMet, id, changes);
  }

  async countVerifiedRiders(mmsi: number, since: Date): Promise<number> {
    const [{ count }] = await this.manager.query<[{ count: number }]>(
      `SELECT count(DISTINCT owner.id)::integer FROM wakes_met wake
       JOIN sessions session ON session.id = wake.session_id
       JOIN users owner ON owner.id = session.user_id AND owner.deleted_at IS NULL
       WHERE wake.mmsi = $1 AND wake.verified AND wake.time > $2`,
      [mmsi, since],
    );
    return count;
  }

  /** Replaces the installation's earlier report of the same session. */
  async upsertReport(report: SessionReport): Promise<void> {
    await this.manager.upsert(SessionReport, report, ['sessionId', 'installationId']);
  }
}
